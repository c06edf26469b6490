import { AUTH_EMULATOR_URL, PROJECT_ID } from '@/dev/emulatorSettings';

/** Returns the reset and verification e-mails that the Auth emulator holds for `email`. */
export async function listSentEmails(email) {
  const response = await fetch(`${AUTH_EMULATOR_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.filter((message) => message.email === email);
}
