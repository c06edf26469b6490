/** Returns `count` purchases, newest first, 12 hours apart. */
export function buildTransactions(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `TX${index}`,
    postedAt: new Date(
      Date.parse('2027-01-06T20:00:00-08:00') - index * 12 * 3_600_000,
    ).toISOString(),
    description: `Merchant ${index}`,
    amountCents: -1250,
    type: 'purchase',
    pending: false,
  }));
}

/** Returns a posted $12.50 purchase on January 6, 2027, with `overrides` applied. */
export function buildTransaction(overrides = {}) {
  return { ...buildTransactions(1)[0], ...overrides };
}

/** Returns `count` fees of $2.50, newest first, one minute apart on January 2, 2027. */
export function buildFees(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTransaction({
      id: `FEE${index}`,
      postedAt: new Date(Date.parse('2027-01-02T12:00:00-08:00') - index * 60_000).toISOString(),
      description: 'ATM fee',
      amountCents: -2_50,
      type: 'fee',
    }),
  );
}
