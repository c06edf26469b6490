import { getExpectedDepositCents } from '@/domain/returns/refundDeposit';
import { type ReturnDetails, returnDetailsSchema } from '@/domain/returns/taxReturn';
import { z } from '@/domain/zod';
import { HttpError } from '@/functions/src/http/httpError';
import { parseRequest } from '@/functions/src/http/parseRequest';

// Strict, because a misspelled fee field would default to 0 and overstate the deposit.
const returnRequestSchema = z.strictObject(returnDetailsSchema.shape);

/** Names no amount, because a caller may log the message. */
function describeInconsistency(details: ReturnDetails): string | undefined {
  const { refundCents, owedCents } = details;
  const status = details.statusHistory.at(-1)?.status;
  if (refundCents > 0 && owedCents > 0) {
    return 'refundCents and owedCents are both positive';
  }
  if (getExpectedDepositCents(details) < 0) {
    return 'preparationFeeCents plus advanceRepaymentCents exceeds refundCents';
  }
  if (status === 'refund_sent' && refundCents === 0) {
    return 'The status refund_sent requires a positive refundCents';
  }
  if (status === 'rejected' && details.rejectReason === null) {
    return 'The status rejected requires rejectReason';
  }
  return undefined;
}

/** Returns the details in `body`, with `statusHistory` oldest first. Throws a 400 if invalid. */
export function parseReturnRequest(body: unknown): ReturnDetails {
  const details = parseRequest(returnRequestSchema, body);
  details.statusHistory.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const inconsistency = describeInconsistency(details);
  if (inconsistency) throw new HttpError(400, 'invalid_request', inconsistency);
  return details;
}
