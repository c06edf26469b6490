import { createTextSchema } from './validation';
import { z } from './zod';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const profileSchema = z.object({
  email: z.string(),
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  biometricEnabled: z.boolean(),
  homeZip: z.nullable(z.string()),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;
