import type { EstimateInput, SavedEstimate } from '@/domain/estimates/estimate';
import { createEmptyEstimateForm, toEstimateInput } from '@/domain/estimates/estimateForm';
import { saveEstimate } from '@/services/estimateService';

import { createBearerClient } from './seedClients';
import type { TestUser } from './users';

/** Defaults to a single filer in 2026 with wages of $40,000 and $5,000 withheld. */
export function buildEstimateInput(overrides: Partial<EstimateInput> = {}): EstimateInput {
  return {
    ...toEstimateInput(createEmptyEstimateForm(2026)),
    wagesCents: 40_000_00,
    withheldCents: 5_000_00,
    ...overrides,
  };
}

export function createTestEstimate(
  user: TestUser,
  overrides?: Partial<EstimateInput>,
): Promise<SavedEstimate> {
  return saveEstimate(createBearerClient(user.idToken), buildEstimateInput(overrides));
}
