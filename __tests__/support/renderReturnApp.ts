import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { storeTestReturn } from '@/dev/seed/returns';

import { openTab, pressButton } from './interactions';
import { renderSignedInApp } from './renderApp';
import { buildReturnDetails, createPdfBytes } from './testReturns';

/** Signs in a user with one return. Other options replace the app's dependencies. */
export async function renderReturnApp({
  details = {},
  pdfBytes = createPdfBytes(),
  today = '2027-02-10',
  transactions = [],
  ...overrides
} = {}) {
  const user = await createLinkedTestUser({ transactions });
  await storeTestReturn(user.customerId, buildReturnDetails(details), pdfBytes);
  const clock = createFakeClock(`${today}T12:00:00-08:00`);
  return { user, app: await renderSignedInApp(user, { clock, ...overrides }) };
}

/** Presses Home's tile. */
export function openReturnStatus() {
  return pressButton(/^2026 tax return/);
}

export async function openReturnList() {
  await openTab('Taxes');
  await pressButton(/^Returns,/);
}

export async function openReturnPdf() {
  await openReturnList();
  await pressButton(/^2026 tax return, Expected refund/);
}
