import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/colors';
import { getOutcome, type Outcome } from '@/domain/estimates/estimateResult';
import { formatMoney } from '@/utils/formatMoney';

export const TONES_BY_OUTCOME: Record<Outcome, Tone> = {
  refund: 'success',
  owed: 'error',
  zero: 'primary',
};

/** Returns "$2,380.00 refund" or "$1,186.16 owed". */
export function formatResult(t: TFunction, resultCents: number): string {
  return t(`estimates.outcomeAmounts.${getOutcome(resultCents)}`, {
    amount: formatMoney(Math.abs(resultCents)),
  });
}
