const dollarFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Returns "1,234.50". US Spanish uses the same separators as English. */
export function formatAmountInput(amountCents: number): string {
  return dollarFormat.format(Math.abs(amountCents) / 100);
}

/** Returns "$1,234.50" or "−$1,234.50". */
export function formatMoney(amountCents: number): string {
  return `${amountCents < 0 ? '−' : ''}$${formatAmountInput(amountCents)}`;
}

/** Returns "+$1,234.50" or "−$1,234.50". */
export function formatSignedMoney(amountCents: number): string {
  return `${amountCents > 0 ? '+' : ''}${formatMoney(amountCents)}`;
}
