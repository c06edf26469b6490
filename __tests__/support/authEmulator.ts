import { AUTH_EMULATOR_URL, PROJECT_ID } from '@/dev/emulatorSettings';
import { authAdminClient } from '@/dev/seed/users';

/** Returns the reset and verification e-mails that the Auth emulator holds for `email`. */
export async function listSentEmails(email) {
  const response = await fetch(`${AUTH_EMULATOR_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.filter((message) => message.email === email);
}

/** Opens the link in the latest e-mail to `email`. */
export async function openVerificationLink(email) {
  await fetch((await listSentEmails(email)).at(-1).oobLink);
}

/** Changes an account as an administrator. `changes` are fields of `accounts:update`. */
export function updateAccount(user, changes) {
  return authAdminClient.sendRequest({
    method: 'POST',
    path: `/projects/${PROJECT_ID}/accounts:update`,
    json: { localId: user.id, ...changes },
  });
}
