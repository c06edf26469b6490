import { z } from './zod';

/** Crockford's base 32, which omits the letters that resemble digits. */
export const LINK_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LINK_CODE_LENGTH = 12;

/** A taxpayer reads the customer's returns. A cardholder also has the card and the credit line. */
export const roleSchema = z.enum(['taxpayer', 'cardholder']);
export type Role = z.infer<typeof roleSchema>;

/** `role` is null for a user who is not linked to a customer. */
export const accountLinkSchema = z.object({ role: z.nullable(roleSchema) });
export type AccountLink = z.infer<typeof accountLinkSchema>;

export const linkRequestSchema = z.object({ code: z.string().check(z.maxLength(100)) });

export function normalizeLinkCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function validateLinkCode(text: string): string | undefined {
  return normalizeLinkCode(text).length === LINK_CODE_LENGTH ? undefined : 'link_code_length';
}
