import { act, screen } from '@testing-library/react-native';

import {
  addGalleryPages,
  openCaptureForm,
  openItemList,
  waitForStoredItems,
} from '@/__tests__/support/captureInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { restartSignedInApp } from '@/__tests__/support/renderApp';
import { TabNavigator } from '@/navigation/TabNavigator';

const PREFILL = {
  kind: 'receipt',
  payee: 'Pharmacy',
  date: '2026-11-03',
  amountCents: 12_50,
  transactionId: 'TX1',
};

function openPrefilledForm() {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  return act(async () => navigation.navigate('CaptureItem', { prefill: PREFILL }));
}

test('saves the prefilled fields and the transaction id', async () => {
  const { app, user } = await openItemList([]);

  await openPrefilledForm();
  await addGalleryPages(app, 1);
  await pressButton('Save');

  await waitForStoredItems(user, [PREFILL]);
});

test('leaving an unchanged prefilled form leaves no draft', async () => {
  await openItemList([]);
  await openPrefilledForm();

  await pressButton('Back');
  await pressButton('Capture item');

  expect(await screen.findByLabelText('Charity')).toHaveDisplayValue('');
});

test.each([
  ['Finish it first', 'Food Pantry'],
  ['Discard it and start the new item', 'Pharmacy'],
])('with an existing draft, "%s" opens the form for %s', async (buttonName, expectedName) => {
  const { app } = await openCaptureForm();
  await enterText('Charity', 'Food Pantry');
  await restartSignedInApp(app);

  await openPrefilledForm();
  await pressButton(buttonName);

  expect(await screen.findByDisplayValue(expectedName)).toBeOnTheScreen();
});

test('resumes the draft of the same transaction without a prompt', async () => {
  const { app } = await openItemList([]);
  await openPrefilledForm();
  await addGalleryPages(app, 2);
  await restartSignedInApp(app);

  await openPrefilledForm();

  expect(await screen.findByText('2 of 5 pages')).toBeOnTheScreen();
});
