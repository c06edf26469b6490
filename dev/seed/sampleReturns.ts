import { DAY_MS } from '@/domain/clock';
import type { StatusEvent } from '@/domain/returns/taxReturn';

import type { LinkedTestUser } from './customers';
import { storeTestReturn } from './returns';
import { buildReturnPages, type SampleReturn } from './sampleReturnPages';
import { renderFormPdf } from './sampleFormPdf';

const CURRENT_YEAR = new Date().getFullYear();

/** The card deposit of the refund for the tax year before last: $4,200 - $240 - $500. */
export const SAMPLE_REFUND_DEPOSIT = {
  reference: `RF${CURRENT_YEAR - 2}-48213`,
  amountCents: 3_460_00,
  postedAt: `${CURRENT_YEAR - 1}-02-27T18:00:00Z`,
};

const COMMON_DETAILS = {
  owedCents: 0,
  advanceRepaymentCents: 0,
  hasEarnedIncomeCredit: true,
  hasRefundableChildCredit: true,
  officePhone: '(212) 555-0142',
};

/** Returns an instant `dayCount` days ago, but not before the current year began. */
function getRecentTime(dayCount: number): string {
  const yearStartMs = new Date(CURRENT_YEAR, 0, 1).getTime();
  return new Date(Math.max(Date.now() - dayCount * DAY_MS, yearStartMs)).toISOString();
}

function buildRefundHistory(filingYear: number): StatusEvent[] {
  return [
    { status: 'submitted', at: `${filingYear}-02-03T17:00:00Z` },
    { status: 'accepted', at: `${filingYear}-02-04T17:00:00Z` },
    { status: 'approved', at: `${filingYear}-02-21T17:00:00Z` },
    { status: 'refund_sent', at: `${filingYear}-02-27T17:00:00Z` },
  ];
}

function buildSampleReturns(): SampleReturn[] {
  return [
    {
      ...COMMON_DETAILS,
      taxYear: CURRENT_YEAR - 1,
      statusHistory: [
        { status: 'submitted', at: getRecentTime(2) },
        { status: 'rejected', at: getRecentTime(1) },
      ],
      rejectCode: 'IND-031-04',
      rejectReason: "The primary taxpayer's prior-year AGI does not match IRS records.",
      refundCents: 3_985_00,
      preparationFeeCents: 255_00,
    },
    {
      ...COMMON_DETAILS,
      taxYear: CURRENT_YEAR - 2,
      statusHistory: buildRefundHistory(CURRENT_YEAR - 1),
      refundCents: 4_200_00,
      preparationFeeCents: 240_00,
      advanceRepaymentCents: 500_00,
      depositReference: SAMPLE_REFUND_DEPOSIT.reference,
    },
    {
      ...COMMON_DETAILS,
      taxYear: CURRENT_YEAR - 3,
      statusHistory: buildRefundHistory(CURRENT_YEAR - 2),
      refundCents: 3_712_00,
      preparationFeeCents: 225_00,
    },
  ];
}

export async function seedSampleReturns(user: LinkedTestUser): Promise<void> {
  for (const sampleReturn of buildSampleReturns()) {
    const pdfBytes = await renderFormPdf(buildReturnPages(user.displayName, sampleReturn));
    await storeTestReturn(user.customerId, sampleReturn, pdfBytes);
  }
}
