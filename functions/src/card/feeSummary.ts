import { mergeTransactionPages, type TransactionPage } from '@/domain/card';
import { type FeeSummary, isPostedSince, summarizeFees } from '@/domain/cardFees';
import { createProcessorError } from '@/functions/src/processors/processorClient';

import type { CardProcessor } from './cardProcessor';

const MAX_FEE_PAGE_COUNT = 40;

/** Reads every page of fees back to the instant `since`. Throws rather than return a partial total. */
export async function getFeeSummary(
  cardProcessor: CardProcessor,
  accountId: string,
  since: string,
): Promise<FeeSummary> {
  const pages: TransactionPage[] = [];
  let cursor: string | undefined;
  while (pages.length < MAX_FEE_PAGE_COUNT) {
    const page = await cardProcessor.listTransactions(accountId, { type: 'fee', cursor });
    pages.push(page);
    const hasOlderFee = page.transactions.some((fee) => !isPostedSince(fee, since));
    if (page.nextCursor === null || hasOlderFee) {
      return summarizeFees(mergeTransactionPages(pages), since);
    }
    cursor = page.nextCursor;
  }
  throw createProcessorError(`the fees since ${since} exceed ${MAX_FEE_PAGE_COUNT} pages`);
}
