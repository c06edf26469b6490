import { AppState } from 'react-native';

import { appState } from '@/device/appState';

test("returns React Native's current status", () => {
  AppState.currentState = 'inactive';

  expect(appState.getStatus()).toBe('inactive');
});

test('removes the change listener on unsubscribe', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(listener);

  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
