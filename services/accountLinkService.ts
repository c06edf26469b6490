import { type AccountLink, accountLinkSchema } from '@/domain/accountLink';

import type { ApiClient } from './apiClient';

export function fetchAccountLink(apiClient: ApiClient): Promise<AccountLink> {
  return apiClient.requestJson({ path: '/link' }, accountLinkSchema);
}

export function submitLinkCode(apiClient: ApiClient, code: string): Promise<void> {
  return apiClient.sendRequest({ method: 'POST', path: '/link', json: { code } });
}

export function unlinkCard(apiClient: ApiClient): Promise<AccountLink> {
  return apiClient.requestJson({ method: 'DELETE', path: '/link/card' }, accountLinkSchema);
}
