import BigNumber from 'bignumber.js';

/** Multiplies in decimal and rounds to the nearest cent, half up. */
export function applyRate(amountCents: number, rate: number): number {
  return new BigNumber(amountCents).times(rate).integerValue(BigNumber.ROUND_HALF_UP).toNumber();
}

/** Returns the part of `amountCents` above `thresholdCents`, or 0. */
export function calculateExcess(amountCents: number, thresholdCents: number): number {
  return Math.max(0, amountCents - thresholdCents);
}
