import { failureReasonSchema, validatePaymentAmount } from '@/domain/credit/payment';
import { createPaymentValues, validatePaymentValues } from '@/domain/credit/paymentForm';
import { buildTranslation } from '@/locales/i18n';

test.each([
  [100, { payableCents: 20000 }, undefined],
  [99, { payableCents: 20000 }, 'payment_below_minimum'],
  [20000, { payableCents: 20000 }, undefined],
  [20001, { payableCents: 20000 }, 'payment_exceeds_balance'],
  [60, { payableCents: 60 }, undefined],
  [59, { payableCents: 60 }, 'payment_below_minimum'],
  [0, { payableCents: 0 }, 'payment_below_minimum'],
  [500, { payableCents: 20000, availableCents: 500 }, undefined],
  [501, { payableCents: 20000, availableCents: 500 }, 'payment_exceeds_available'],
])('validates amountCents %d against %j as %s', (amountCents, limits, expectedCode) => {
  expect(validatePaymentAmount(amountCents, limits)).toBe(expectedCode);
});

test.each([
  ['card', '', 'payment_amount_required'],
  ['card', '-5', 'amount_negative'],
  ['card', ' $4,50 ', undefined],
  ['card', '50', 'payment_exceeds_available'],
  ['bank_card', '50', undefined],
])(
  'with $5 on the prepaid card, validates source %s and amount "%s" as %s',
  (source, amount, expectedCode) => {
    const values = { ...createPaymentValues(source), amount };
    const limits = { payableCents: 20000, availableCents: 500 };

    expect(validatePaymentValues(values, limits, '2027-01-07').amount).toBe(expectedCode);
  },
);

test.each(failureReasonSchema.options)('the failure reason %s has a translation', (reason) => {
  expect(buildTranslation('en').errors).toHaveProperty(`payment_${reason}`);
});

test('flags the prepaid card as the source while it is locked', () => {
  const limits = { payableCents: 20000, availableCents: 500, isCardLocked: true };

  const errors = validatePaymentValues(createPaymentValues('card'), limits, '2027-01-07');

  expect(errors.source).toBe('payment_card_locked');
});
