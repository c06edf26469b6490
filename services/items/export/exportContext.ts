import type { Printer } from '@/device/printer';
import type { ItemServices } from '@/services/items/itemServices';
import type { ItemFormatter } from '@/utils/formatItem';

export interface ExportContext extends Pick<
  ItemServices,
  'exportFiles' | 'readPageBytes' | 'retainPages'
> {
  printer: Printer;
  formatter: ItemFormatter;
}
