import type { FieldErrors } from './validation';
import { z } from './zod';

/** The error code of a locked account. The blocking function puts it in its error message. */
export const SIGN_IN_LOCKED_CODE = 'sign_in_locked';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 4096;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

const emailSchema = z
  .string()
  .check(
    z.overwrite(normalizeEmail),
    z.maxLength(MAX_EMAIL_LENGTH, { abort: true }),
    z.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
  );

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1), z.maxLength(MAX_PASSWORD_LENGTH)),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export function validateEmail(text: string): string | undefined {
  if (text.trim() === '') return 'email_required';
  return emailSchema.safeParse(text).success ? undefined : 'email_invalid';
}

export function validateCredentials({ email, password }: Credentials): FieldErrors<Credentials> {
  return {
    email: validateEmail(email),
    password: password === '' ? 'password_required' : undefined,
  };
}
