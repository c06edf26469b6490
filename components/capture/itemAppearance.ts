import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import { getKnownCategory, type ItemCategory } from '@/domain/items/categories';
import type { ItemFields, ItemKind, ItemState } from '@/domain/items/item';

export const APPEARANCE_BY_KIND: Record<ItemKind, { icon: IconName; tone: Tone }> = {
  donation: { icon: 'volunteer-activism', tone: 'success' },
  receipt: { icon: 'receipt-long', tone: 'primary' },
  document: { icon: 'description', tone: 'warning' },
};

export const APPEARANCE_BY_STATE: Record<ItemState, { icon: IconName; tone: Tone }> = {
  saved: { icon: 'cloud-done', tone: 'success' },
  pending_upload: { icon: 'cloud-upload', tone: 'warning' },
  failed: { icon: 'error-outline', tone: 'error' },
};

export const ICONS_BY_CATEGORY: Record<ItemCategory, IconName> = {
  money: 'volunteer-activism',
  goods: 'checkroom',
  medical: 'medical-services',
  child_care: 'child-care',
  work: 'work',
  education: 'school',
  home: 'home',
  vehicle: 'directions-car',
  taxes_paid: 'account-balance',
  w2: 'badge',
  form_1099: 'request-quote',
  form_1098: 'real-estate-agent',
  form_1095: 'health-and-safety',
  irs_letter: 'mail',
  other: 'more-horiz',
};

export function getItemAppearance(item: ItemFields): { icon: IconName; tone: Tone } {
  const category = getKnownCategory(item);
  const { icon, tone } = APPEARANCE_BY_KIND[item.kind];
  return { icon: category ? ICONS_BY_CATEGORY[category] : icon, tone };
}
