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
