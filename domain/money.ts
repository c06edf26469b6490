import { z } from './zod';

export const MAX_AMOUNT_CENTS = 10_000_000_00;

export const amountCentsSchema = z.int().check(z.gte(0), z.lte(MAX_AMOUNT_CENTS));

const CURRENCY_MARK_PATTERN = /^(?:US\$|USD ?\$?|\$) ?| ?(?:USD|\$)$/gi;

/**
 * Each pattern captures the dollars and the decimals. A group has exactly three digits and the
 * decimals at most two, so no text has two readings. "1.234" is ambiguous and matches none.
 */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1234.56 and 1234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,56
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.234,56
];

function normalizeAmountText(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '') // Invisible marks in pasted text.
    .replace(/[\uFF01-\uFF5E]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_MARK_PATTERN, '');
}

/** Returns the cents in a typed or pasted amount, or null if `text` is not exactly one amount. */
export function parseAmountCents(text: string): number | null {
  const amountText = normalizeAmountText(text);
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match || !/\d/.test(amountText)) return null;

  const [, dollars = '', decimals = ''] = match;
  const amountCents = Number(dollars.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(amountCents) ? amountCents : null;
}

/** Returns the error code of an amount field. Blank `text` is valid. */
export function validateAmountText(text: string): string | undefined {
  if (text.trim() === '') return undefined;
  const amountCents = parseAmountCents(text);
  if (amountCents !== null) return amountCents > MAX_AMOUNT_CENTS ? 'amount_too_large' : undefined;

  const amountText = normalizeAmountText(text);
  if (/^[-−–(]/.test(amountText)) return 'amount_negative';
  if (/^\d+$/.test(amountText)) return 'amount_too_large';
  if (/^[\d,]*\.\d{3,}$/.test(amountText)) return 'amount_too_many_decimals';
  return /^[\d., ]+$/.test(amountText) ? 'amount_separators_invalid' : 'amount_invalid';
}
