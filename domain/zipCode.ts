const ZIP_CODE_PATTERN = /^(\d{5})(?:-?\d{4})?$/;

function normalizeZipText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '') // Spaces and invisible marks.
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Returns the five digits of a typed or pasted ZIP or ZIP+4 code, or null for any other `text`. */
export function parseZipCode(text: string): string | null {
  return ZIP_CODE_PATTERN.exec(normalizeZipText(text))?.[1] ?? null;
}

/** Returns the error code of a required ZIP code field. */
export function validateZipCode(text: string): string | undefined {
  if (parseZipCode(text) !== null) return undefined;
  const zipText = normalizeZipText(text);
  if (zipText === '') return 'zip_required';
  return /^\d{1,4}(?:-\d{4})?$/.test(zipText) ? 'zip_too_short' : 'zip_invalid';
}
