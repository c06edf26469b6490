// Each parser throws the cause as a predicate. The caller prefixes the column and the value.
import { LOCATION_KINDS, type LocationKind } from '@/domain/locations/location';
import { idSchema } from '@/domain/validation';

const MAX_TEXT_LENGTH = 200;

export function parseId(text: string): string {
  if (!idSchema.safeParse(text).success) {
    throw new Error('is not 1 to 128 letters, digits, "-" or "_", starting with a letter or digit');
  }
  return text;
}

export function parseText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) throw new Error(`exceeds ${MAX_TEXT_LENGTH} characters`);
  return text;
}

export function parseKind(text: string): LocationKind {
  const kind = LOCATION_KINDS.find((candidate) => candidate === text.toLowerCase());
  if (!kind) throw new Error(`is not one of ${LOCATION_KINDS.join(', ')}`);
  return kind;
}

export function parseBoolean(text: string): boolean {
  if (/^(yes|y|true|1)$/i.test(text)) return true;
  if (/^(no|n|false|0)$/i.test(text)) return false;
  throw new Error('is not yes or no');
}

/** Degrees have no thousands, so a comma can only be the decimal separator. */
function parseDegrees(text: string): number {
  const decimalText = text.replace(',', '.').replace(/^[−–]/, '-');
  if (!/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(decimalText))
    throw new Error('is not a decimal number');
  return Number(decimalText);
}

/** The range runs from American Samoa to Alaska, so it also rejects swapped coordinates. */
export function parseLatitude(text: string): number {
  const latitude = parseDegrees(text);
  if (latitude < -15 || latitude > 72) throw new Error('is outside the US and its territories');
  return latitude;
}

/** The ranges run west from the Virgin Islands to Guam, so they also reject a lost minus sign. */
export function parseLongitude(text: string): number {
  const longitude = parseDegrees(text);
  if (Math.abs(longitude) > 180 || (longitude > -64 && longitude < 144)) {
    throw new Error('is outside the US and its territories; western longitudes are negative');
  }
  return longitude;
}

/** Returns the number in E.164 format. */
export function parsePhone(text: string): string {
  const nationalNumber = /^(?:\+?1)?([2-9]\d{9})$/.exec(text.replace(/[ ().–-]/g, ''))?.[1];
  if (!nationalNumber) throw new Error('is not a 10-digit US number');
  return `+1${nationalNumber}`;
}

export function parseTimeZone(text: string): string {
  const cause = 'is not an IANA time zone such as America/New_York';
  // Intl also accepts "EST" and "-05:00", which have no daylight saving time.
  if (!text.includes('/')) throw new Error(cause);
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new Error(cause);
  }
}
