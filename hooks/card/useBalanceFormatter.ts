import { usePreferences } from '@/contexts/PreferencesContext';
import { formatMoney } from '@/utils/formatMoney';

/** Returns `formatMoney`, or a mask while the user hides the balance. */
export function useBalanceFormatter(): (amountCents: number) => string {
  return usePreferences().preferences.isBalanceHidden ? () => '••••••' : formatMoney;
}
