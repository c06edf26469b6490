import type { CapturedItem } from '@/domain/items/item';
import type { ItemPrefill } from '@/domain/items/itemForm';
import type { ItemPages } from '@/domain/items/page';
import type { ScreenMap } from '@/navigation/types';
import { CaptureItemScreen } from '@/screens/capture/CaptureItemScreen';
import { CaptureListScreen } from '@/screens/capture/CaptureListScreen';
import { DeleteCapturedDataScreen } from '@/screens/capture/DeleteCapturedDataScreen';
import { EditItemScreen } from '@/screens/capture/EditItemScreen';
import { ItemDetailScreen } from '@/screens/capture/ItemDetailScreen';
import { ItemPagesScreen } from '@/screens/capture/ItemPagesScreen';
import { YearSummaryScreen } from '@/screens/capture/YearSummaryScreen';

export type CaptureParamList = {
  CaptureList: undefined;
  /** With `prefill`, saving returns to the calling screen instead of the list. */
  CaptureItem: { prefill?: ItemPrefill } | undefined;
  ItemDetail: { itemId: string };
  /** `item` is a snapshot, so a refetch cannot change what the edit is based on. */
  EditItem: { item: CapturedItem };
  ItemPages: ItemPages & { pageIndex: number };
  YearSummary: { taxYear: number };
  DeleteCapturedData: undefined;
};

export const CAPTURE_SCREENS: ScreenMap<keyof CaptureParamList> = {
  CaptureList: CaptureListScreen,
  CaptureItem: CaptureItemScreen,
  ItemDetail: ItemDetailScreen,
  EditItem: EditItemScreen,
  ItemPages: ItemPagesScreen,
  YearSummary: YearSummaryScreen,
  DeleteCapturedData: DeleteCapturedDataScreen,
};
