import { removeAccents } from '@/domain/items/itemSearch';

/** Whitespace, ASCII and Latin-1 punctuation, and Unicode's General Punctuation block. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00A1-\u00BF\u2000-\u206F]+/;
/** Matches the last words of a name. An initialism such as "L.L.C." is one word per letter. */
const LEGAL_SUFFIX_PATTERN =
  / (inc|incorporated|corp|corporation|co|company|ltd|limited|(p ?)?l ?l ?c|(l ?)?l ?p|p ?c|n ?a|s ?a)$/;
const IGNORED_WORDS = ['', 'the', 'and'];

function normalizeName(name: string): string {
  return removeAccents(name)
    .toLowerCase()
    .split(SEPARATOR_PATTERN)
    .filter((word) => !IGNORED_WORDS.includes(word))
    .join(' ');
}

/** Keeps a key for each suffix removal, so that "Pet Co" matches both "Petco" and "Pet". */
function listNameKeys(normalizedName: string): string[] {
  const key = normalizedName.replace(/ /g, '');
  const shortenedName = normalizedName.replace(LEGAL_SUFFIX_PATTERN, '');
  return shortenedName === normalizedName ? [key] : [key, ...listNameKeys(shortenedName)];
}

/** Ignores case, accents, spacing, punctuation and legal suffixes. */
export function isSameIssuerName(firstName: string, secondName: string): boolean {
  const firstKeys = listNameKeys(normalizeName(firstName));
  return listNameKeys(normalizeName(secondName)).some((key) => firstKeys.includes(key));
}
