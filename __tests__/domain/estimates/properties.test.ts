import fc from 'fast-check';

import { buildBreakdownSections } from '@/domain/estimates/breakdownSections';
import { sumAmountCents } from '@/domain/collections';
import { areTipsAndOvertimeWithinWages } from '@/domain/estimates/estimate';
import { toEstimateInput } from '@/domain/estimates/estimateForm';
import { calculateEstimate } from '@/domain/estimates/estimateResult';
import { listDifferenceReasons } from '@/domain/estimates/explanations';
import { OVERTIME_PAY_TYPES } from '@/domain/estimates/overtime';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import { BUNDLED_TAX_PARAMETERS, getTaxParameters } from '@/domain/tax';
import { refundBreakdownSchema } from '@/domain/tax/refundBreakdown';
import { FILING_STATUSES } from '@/domain/tax/taxInput';
import { formatEstimateForm } from '@/utils/formatEstimateForm';

const amounts = fc.oneof(
  fc.constant(0),
  fc.nat(5_000_00),
  fc.nat(60_000_00),
  fc.nat(MAX_AMOUNT_CENTS),
);
const ages = fc.option(fc.integer({ min: 16, max: 90 }));
const estimateInputs = fc
  .record({
    taxYear: fc.constantFrom(...BUNDLED_TAX_PARAMETERS.map(({ taxYear }) => taxYear)),
    filingStatus: fc.constantFrom(...FILING_STATUSES),
    taxpayerAge: ages,
    spouseAge: ages,
    childrenUnder17Count: fc.nat(5),
    olderQualifyingChildCount: fc.nat(2),
    otherDependentCount: fc.nat(2),
    wagesCents: amounts,
    withheldCents: amounts,
    otherIncomeCents: amounts,
    itemizedCents: fc.option(amounts),
    qualifiedTipsCents: amounts,
    overtimePayCents: amounts,
    overtimePayType: fc.constantFrom(...OVERTIME_PAY_TYPES),
    selfEmploymentIncomeCents: amounts,
    socialSecurityBenefitsCents: amounts,
    cashDonationCents: amounts,
  })
  .filter(areTipsAndOvertimeWithinWages);

const calculateResult = (input) => calculateEstimate(input, getTaxParameters(input.taxYear));

function assertForAllInputs(assertProperty) {
  fc.assert(fc.property(estimateInputs, assertProperty), { seed: 1, numRuns: 500 });
}

test('every amount in the breakdown is an integer', () => {
  assertForAllInputs((input) => {
    expect(refundBreakdownSchema.safeParse(calculateResult(input).breakdown).success).toBe(true);
  });
});

test('a donation never lowers the result', () => {
  assertForAllInputs((input) => {
    const baseline = calculateResult({ ...input, cashDonationCents: 0 }).breakdown;

    expect(calculateResult(input).breakdown.resultCents).toBeGreaterThanOrEqual(
      baseline.resultCents,
    );
  });
});

test('a difference from the basic result always has a reason', () => {
  assertForAllInputs((input) => {
    const result = calculateResult(input);
    fc.pre(result.basicResultCents !== result.breakdown.resultCents);

    expect(listDifferenceReasons(result)).not.toEqual([]);
  });
});

test('the lines of each breakdown section produce its total', () => {
  assertForAllInputs((input) => {
    const [income, deductions, taxes, payments] = buildBreakdownSections(calculateResult(input));
    const remainingIncomeCents = income.total.amountCents + sumAmountCents(deductions.lines);

    expect(sumAmountCents(income.lines)).toBe(income.total.amountCents);
    expect(Math.max(0, remainingIncomeCents)).toBe(deductions.total.amountCents);
    expect(sumAmountCents(taxes.lines)).toBe(taxes.total.amountCents);
    expect(sumAmountCents(payments.lines)).toBe(payments.total.amountCents);
  });
});

test('an input that is formatted for the form and parsed again has the same breakdown', () => {
  assertForAllInputs((input) => {
    const parsedInput = toEstimateInput(formatEstimateForm(input));

    expect(calculateResult(parsedInput).breakdown).toEqual(calculateResult(input).breakdown);
  });
});
