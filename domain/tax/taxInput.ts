export const FILING_STATUSES = ['single', 'mfj', 'mfs', 'hoh'] as const;
export type FilingStatus = (typeof FILING_STATUSES)[number];

export interface DependentGroups {
  childrenUnder17Count: number;
  /** Children aged 17 or 18, and students under 24. */
  olderQualifyingChildCount: number;
  otherDependentCount: number;
}

export interface TaxInput extends DependentGroups {
  taxYear: number;
  filingStatus: FilingStatus;
  /** At the end of the tax year. An undefined age counts as 25 to 64. */
  taxpayerAge?: number;
  /** Read only on a joint return. */
  spouseAge?: number;
  /** W-2 box 1, with tips and overtime. Also used as Social Security and Medicare wages. */
  wagesCents: number;
  qualifiedTipsCents: number;
  /** Only the premium above the regular rate. */
  qualifiedOvertimeCents: number;
  /** Net profit. */
  selfEmploymentIncomeCents: number;
  socialSecurityBenefitsCents: number;
  /** Ordinary income that is neither earned nor from investments. */
  otherIncomeCents: number;
  cashDonationCents: number;
  /** Excludes `cashDonationCents`. */
  itemizedCents: number;
  /** Includes Additional Medicare tax that an employer withheld. */
  withheldCents: number;
}

/** Returns one age per filer: two on a joint return, otherwise one. */
export function listFilerAges(input: TaxInput): (number | undefined)[] {
  return input.filingStatus === 'mfj' ? [input.taxpayerAge, input.spouseAge] : [input.taxpayerAge];
}

export function countFilersAtLeastAge(input: TaxInput, minimumAge: number): number {
  return listFilerAges(input).filter((age) => age !== undefined && age >= minimumAge).length;
}

export function countDependents(groups: DependentGroups): number {
  return (
    groups.childrenUnder17Count + groups.olderQualifyingChildCount + groups.otherDependentCount
  );
}
