import {
  type EstimateInput,
  type SavedEstimate,
  savedEstimateSchema,
} from '@/domain/estimates/estimate';
import { z } from '@/domain/zod';

import type { ApiClient } from './apiClient';

const taxParametersResponseSchema = z.object({ parameterSets: z.array(z.unknown()) });
const estimatesResponseSchema = z.object({ estimates: z.array(savedEstimateSchema) });

/** Returns one unvalidated value per tax year. `mergeTaxParameters` validates each. */
export async function fetchTaxParameters(apiClient: ApiClient): Promise<unknown[]> {
  const response = await apiClient.requestJson(
    { path: '/tax-parameters' },
    taxParametersResponseSchema,
  );
  return response.parameterSets;
}

export async function fetchEstimates(apiClient: ApiClient): Promise<SavedEstimate[]> {
  return (await apiClient.requestJson({ path: '/estimates' }, estimatesResponseSchema)).estimates;
}

export function saveEstimate(apiClient: ApiClient, input: EstimateInput): Promise<SavedEstimate> {
  return apiClient.requestJson(
    { method: 'POST', path: '/estimates', json: input },
    savedEstimateSchema,
  );
}

export function deleteEstimate(apiClient: ApiClient, estimateId: string): Promise<void> {
  return apiClient.sendRequest({ method: 'DELETE', path: `/estimates/${estimateId}` });
}
