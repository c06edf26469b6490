/** What an overtime amount is: the whole pay at one of two rates, or the premium on a W-2. */
export const OVERTIME_PAY_TYPES = ['timeAndAHalf', 'doubleTime', 'reportedPremium'] as const;
export type OvertimePayType = (typeof OVERTIME_PAY_TYPES)[number];

/** The deductible premium is half the regular rate: 0.5 of 1.5, or 0.5 of 2. */
const PREMIUM_DIVISORS: Record<OvertimePayType, number> = {
  timeAndAHalf: 3,
  doubleTime: 4,
  reportedPremium: 1,
};

export function calculateOvertimePremium(payCents: number, payType: OvertimePayType): number {
  return Math.round(payCents / PREMIUM_DIVISORS[payType]);
}
