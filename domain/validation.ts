import { z } from './zod';

/** Error codes by field name. The app shows the translation `errors.<code>`. */
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** An id that is safe as a Firestore document id, a URL segment and a file name. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,127}$/));

export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.minLength(1), z.maxLength(maxLength));
}

export function validateOptionalText(text: string, maxLength: number): string | undefined {
  return text.trim().length > maxLength ? 'text_too_long' : undefined;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
