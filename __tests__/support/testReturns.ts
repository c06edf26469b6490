/** Returns one event a day from February 1, 2027, at 6 PM in Los Angeles (the next day in UTC). */
export function buildStatusHistory(...statuses) {
  return statuses.map((status, index) => ({ status, at: `2027-02-0${index + 1}T18:00:00-08:00` }));
}

/** Returns the back-office request body of an accepted 2026 return with a $4,200 refund. */
export function buildReturnDetails(overrides = {}) {
  return {
    taxYear: 2026,
    statusHistory: buildStatusHistory('submitted', 'accepted'),
    refundCents: 4_200_00,
    owedCents: 0,
    ...overrides,
  };
}

export const REJECTION_DETAILS = {
  statusHistory: buildStatusHistory('submitted', 'rejected'),
  rejectCode: 'IND-031-04',
  rejectReason: 'The prior-year AGI does not match IRS records.',
};

export const DEDUCTION_DETAILS = {
  preparationFeeCents: 240_00,
  advanceRepaymentCents: 500_00,
  depositReference: 'RF-2026',
};

/** Returns the $3,460 card deposit that `DEDUCTION_DETAILS` leads to. */
export function buildRefundDeposit(overrides = {}) {
  return {
    id: 'TX1',
    accountId: 'account-1',
    postedAt: '2027-02-26T18:00:00Z',
    description: 'Tax refund',
    amountCents: 3_460_00,
    type: 'deposit',
    pending: false,
    reference: DEDUCTION_DETAILS.depositReference,
    ...overrides,
  };
}

/** Returns bytes with a PDF header. They hold no document. */
export function createPdfBytes(content = 'return') {
  return Buffer.from(`%PDF-1.7\n${content}`);
}
