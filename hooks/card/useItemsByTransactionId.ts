import { useMemo } from 'react';

import type { CapturedItem } from '@/domain/items/item';
import { indexItemsByTransactionId } from '@/domain/transactionRecords';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';

/** Includes the items that are still queued for upload. */
export function useItemsByTransactionId(): Map<string, CapturedItem> {
  const { items } = useCapturedItems();
  return useMemo(() => indexItemsByTransactionId(items ?? []), [items]);
}
