import { getToday, getYear } from '@/domain/calendarDate';
import { systemClock } from '@/domain/clock';
import type { EstimateInput } from '@/domain/estimates/estimate';
import { BUNDLED_TAX_PARAMETERS } from '@/domain/tax';

import type { LinkedTestUser } from './customers';
import { createTestEstimate } from './estimates';

/** It has taxable income, so from 2026 a cash donation raises its refund. */
const SAMPLE_HOUSEHOLD: Partial<EstimateInput> = {
  filingStatus: 'hoh',
  taxpayerAge: 34,
  childrenUnder17Count: 1,
  wagesCents: 46_500_00,
  withheldCents: 2_150_00,
};

/** Saves estimates for the last and the current year, or for the two latest supported years. */
export async function seedSampleEstimates(user: LinkedTestUser): Promise<void> {
  const currentYear = getYear(getToday(systemClock));
  const parameterSets = BUNDLED_TAX_PARAMETERS.filter(({ taxYear }) => taxYear <= currentYear);
  for (const { taxYear } of parameterSets.slice(-2)) {
    await createTestEstimate(user, { ...SAMPLE_HOUSEHOLD, taxYear });
  }
}
