import {
  calculateBasicRefund,
  calculateDetailedRefund,
  type RefundBreakdown,
  type TaxInput,
  type TaxParameters,
} from '@/domain/tax';

import { type EstimateInput, toTaxInput } from './estimate';

/** Both results, with the input and the parameters that produced them. */
export interface EstimateResult {
  input: TaxInput;
  parameters: TaxParameters;
  breakdown: RefundBreakdown;
  basicResultCents: number;
}

export type Outcome = 'refund' | 'owed' | 'zero';

export function calculateEstimate(
  estimateInput: EstimateInput,
  parameters: TaxParameters,
): EstimateResult {
  const input = toTaxInput(estimateInput);
  return {
    input,
    parameters,
    breakdown: calculateDetailedRefund(input, parameters),
    basicResultCents: calculateBasicRefund(input, parameters),
  };
}

export function getOutcome(resultCents: number): Outcome {
  if (resultCents === 0) return 'zero';
  return resultCents > 0 ? 'refund' : 'owed';
}
