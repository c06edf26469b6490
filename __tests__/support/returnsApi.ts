import { createLinkedTestUser } from '@/dev/seed/customers';
import { getOfficeReturnPath } from '@/dev/seed/returns';

import { startTestApi } from './testApi';
import { buildReturnDetails, createPdfBytes } from './testReturns';

export const RETURN_PATH = '/returns/federal-2026';
export const RETURN_PDF_PATH = `${RETURN_PATH}/pdf`;

/** Starts the API and links a user. `putReturn` and `putPdf` store that customer's 2026 return. */
export async function setUpReturnsApi() {
  const [api, user] = await Promise.all([startTestApi(), createLinkedTestUser()]);
  const officePath = getOfficeReturnPath(user.customerId, 2026);
  return {
    api,
    user,
    officePath,
    client: api.createUserClient(user),
    putReturn: (overrides = {}) => api.backOffice.put(officePath, buildReturnDetails(overrides)),
    putPdf: (bytes = createPdfBytes()) =>
      api.backOffice.put(`${officePath}/pdf`, bytes, 'application/pdf'),
  };
}
