import { readFileSync } from 'node:fs';

const mockRegisterApp = jest.fn();
const SETTING_NAMES = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

jest.mock('@/app/registerApp', () => ({ registerApp: mockRegisterApp }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
// These packages throw on import without their native modules.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function loadEntryPoint() {
  jest.isolateModules(() => jest.requireActual('@/index'));
}

beforeEach(() => {
  for (const name of SETTING_NAMES) process.env[name] = `value-of-${name}`;
});
afterEach(() => {
  for (const name of SETTING_NAMES) delete process.env[name];
});

test('registers the app with the settings that .env.example lists', () => {
  loadEntryPoint();

  expect(mockRegisterApp.mock.lastCall[0].apiUrl).toBe('value-of-EXPO_PUBLIC_API_URL');
});

test('names a missing setting', () => {
  process.env.EXPO_PUBLIC_TOKENIZER_KEY = '';

  expect(loadEntryPoint).toThrow('EXPO_PUBLIC_TOKENIZER_KEY is missing');
});
