import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ToastProvider } from '@/components/ui/Toast';
import { useShowToast } from '@/contexts/ToastContext';

import { renderComponent } from './renderComponent';

function SaveButton() {
  const showToast = useShowToast();
  return <Button label="Save" onPress={() => showToast({ tone: 'success', message: 'Saved' })} />;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await renderComponent(
    <ToastProvider>
      <SaveButton />
    </ToastProvider>,
  );
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
});
afterEach(() => jest.useRealTimers());

test('shows the message', () => {
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
});

test('announces the message once', () => {
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Saved', { queue: true }],
  ]);
});

test('closes after 4 seconds', async () => {
  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('closes when Dismiss is pressed', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByRole('alert')).toBeNull();
});
