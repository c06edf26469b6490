import { buildEstimateInput } from '@/dev/seed/estimates';
import { buildItemFields } from '@/dev/seed/items';
import { calculateDonationEffect, sumDonationCents } from '@/domain/estimates/donationEffect';
import { getTaxParameters } from '@/domain/tax';

function calculateEffect(capturedCents, overrides = {}) {
  const input = buildEstimateInput(overrides);
  return calculateDonationEffect(input, getTaxParameters(input.taxYear), capturedCents);
}

test('sums only the donations of the tax year and category', () => {
  const gift = { kind: 'donation', category: 'money', taxYear: 2026, amountCents: 50_00 };
  const items = [
    gift,
    gift,
    { ...gift, taxYear: 2025 },
    { ...gift, category: 'goods' },
    { ...gift, kind: 'receipt' },
  ].map(buildItemFields);

  expect(sumDonationCents(items, 2026, 'money')).toBe(100_00);
});

test('adds $6.00 for a $50 gift by a single filer with wages of $40,000 in 2026', () => {
  expect(calculateEffect(50_00)).toMatchObject({
    resultWithoutCents: 2_380_00,
    resultWithCents: 2_386_00,
    changeCents: 6_00,
    noEffectReason: null,
  });
});

test('does not add a gift that the estimate includes a second time', () => {
  expect(calculateEffect(50_00, { cashDonationCents: 50_00 })).toMatchObject({
    isIncluded: true,
    resultWithCents: 2_386_00,
    changeCents: 6_00,
  });
});

test('adds only the part that the estimate lacks', () => {
  expect(calculateEffect(150_00, { cashDonationCents: 50_00 })).toMatchObject({
    isIncluded: false,
    donationCents: 100_00,
    resultWithCents: 2_398_00,
    changeCents: 12_00,
  });
});

test('keeps the result of an estimate whose donations exceed the captured total', () => {
  expect(calculateEffect(50_00, { cashDonationCents: 200_00 }).resultWithCents).toBe(2_404_00);
});

test('reports that only a part of the donations is deductible', () => {
  expect(calculateEffect(1_500_00)).toMatchObject({
    changeCents: 120_00,
    exceedsNonItemizerLimit: true,
  });
});

test.each([
  ['noTaxableIncome', 50_00, { wagesCents: 12_000_00 }],
  ['itemizersOnly', 50_00, { taxYear: 2025 }],
  ['itemizersOnly', 50_00, { taxYear: 2025, itemizedCents: 5_000_00 }],
  ['nonItemizerLimit', 1_050_00, { cashDonationCents: 1_000_00 }],
  ['nonItemizerLimit', 50_00, { cashDonationCents: 2_000_00 }],
  ['itemizerFloor', 50_00, { itemizedCents: 20_000_00 }],
  ['itemizerCeiling', 30_050_00, { cashDonationCents: 30_000_00 }],
  ['rounding', 1, {}],
  [
    'creditsCoverTax',
    50_00,
    { filingStatus: 'hoh', wagesCents: 28_000_00, childrenUnder17Count: 2 },
  ],
  ['creditsCoverTax', 50_00, { wagesCents: 20_000_00, otherDependentCount: 1 }],
])('gives the reason %s for %i cents and %j', (expectedReason, capturedCents, overrides) => {
  expect(calculateEffect(capturedCents, overrides)).toMatchObject({
    changeCents: 0,
    noEffectReason: expectedReason,
  });
});
