import { createTextSchema, type FieldErrors, validateOptionalText } from './validation';
import { parseZipCode, validateZipCode } from './zipCode';
import { z } from './zod';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const profileSchema = z.object({
  email: z.string(),
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  /** A copy of the last used device's flag. It unlocks nothing. */
  biometricEnabled: z.boolean(),
  homeZip: z.nullable(z.string()),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that the user edits. */
export type ProfileDetails = Pick<Profile, 'displayName' | 'homeZip'>;
export type ProfileFormValues = Record<keyof ProfileDetails, string>;

export function createProfile(email: string, details: ProfileDetails, createdAt: string): Profile {
  return { ...details, email, biometricEnabled: false, createdAt };
}

export function validateDisplayName(text: string): string | undefined {
  return text.trim() === '' ? 'name_required' : validateOptionalText(text, MAX_DISPLAY_NAME_LENGTH);
}

export function validateProfileForm(values: ProfileFormValues): FieldErrors<ProfileFormValues> {
  return {
    displayName: validateDisplayName(values.displayName),
    homeZip: values.homeZip.trim() === '' ? undefined : validateZipCode(values.homeZip),
  };
}

/** Requires `values` that passed `validateProfileForm`. */
export function parseProfileForm(values: ProfileFormValues): ProfileDetails {
  return { displayName: values.displayName.trim(), homeZip: parseZipCode(values.homeZip) };
}
