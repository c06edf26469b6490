import { NavigationContext } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { AppError } from '@/services/appError';

import { renderComponent } from './renderComponent';

beforeEach(() => jest.clearAllMocks());

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

test("announces a field's error with its label", async () => {
  await renderComponent(<TextField label="Amount" error="Enter an amount." />);

  expect(getAnnouncements()).toEqual(['Amount: Enter an amount.']);
});

test('announces a countdown once', async () => {
  await renderComponent(<Banner tone="error" message="Try again in 15:00" />);

  await screen.rerenderAsync(<Banner tone="error" message="Try again in 14:59" />);

  expect(getAnnouncements()).toEqual(['Try again in 15:00']);
  expect(screen.getByRole('alert')).not.toHaveProp('aria-live');
});

test('announces an error that replaces another', async () => {
  await renderComponent(<ErrorBanner error={new AppError('network', 'The request failed')} />);

  await screen.rerenderAsync(<ErrorBanner error={new Error('The response is invalid')} />);

  expect(getAnnouncements()).toHaveLength(2);
});

test('does not announce an informational banner', async () => {
  await renderComponent(<Banner tone="primary" message="Draft restored" />);

  expect(getAnnouncements()).toEqual([]);
});

test('does not announce a banner on a screen that is not focused', async () => {
  await renderComponent(
    <NavigationContext value={{ isFocused: () => false }}>
      <Banner tone="warning" message="Offline" />
    </NavigationContext>,
  );

  expect(getAnnouncements()).toEqual([]);
});

test('announces on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await renderComponent(<Banner tone="warning" message="Offline" />);
  platform.restore();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline');
});

test("passes a text's live region under its native name", async () => {
  await renderComponent(<AppText aria-live="polite">2 of 5 pages</AppText>);

  expect(screen.getByText('2 of 5 pages')).toHaveProp('accessibilityLiveRegion', 'polite');
});
