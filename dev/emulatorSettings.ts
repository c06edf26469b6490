/** The `demo-` prefix makes the Firebase tools refuse to reach a real project. */
export const PROJECT_ID = 'demo-taxwren';
export const API_KEY = 'emulator-api-key';
export const BACK_OFFICE_KEY = 'emulator-back-office-key';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;

export const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
export const IDENTITY_TOOLKIT_URL = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com`;

/** EXPO_PUBLIC_DEV_API_URL selects an API that runs outside the Functions emulator. */
export function getDevApiUrl(host = LOOPBACK_HOST): string {
  return (
    process.env.EXPO_PUBLIC_DEV_API_URL ??
    `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1/api`
  );
}
