import { screen } from '@testing-library/react-native';

import { findResult, renderEstimator } from '@/__tests__/support/estimatorInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { restartSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createTestEstimate } from '@/dev/seed/estimates';
import { createTestUser } from '@/dev/seed/users';

async function renderListWithEstimate(overrides?) {
  const user = await createTestUser();
  await createTestEstimate(user, overrides);
  const app = await renderEstimator({ user });
  await pressButton('Saved estimates, 1');
  return app;
}

async function renderUnsavedEstimate() {
  const app = await renderEstimator();
  await enterText('Wages', '40000');
  return app;
}

test('shows the empty state without saved estimates', async () => {
  await renderEstimator();

  await pressButton(/^Saved estimates/);

  expect(await screen.findByText('No saved estimates yet')).toBeOnTheScreen();
});

test('lists an estimate after it is saved', async () => {
  await renderUnsavedEstimate();

  await pressButton('Save');
  await pressButton('Saved estimates, 1');

  expect(await screen.findByRole('button', { name: /^\$2,620.00 owed, Single/ })).toBeOnTheScreen();
});

test('disables the button once the values are saved', async () => {
  await renderUnsavedEstimate();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('reports a failed save and keeps the values', async () => {
  await setNetworkState(await renderUnsavedEstimate(), false);

  await pressButton('Save');

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wages')).toHaveDisplayValue('40000');
});

test('reopens an estimate with its optional fields', async () => {
  await renderListWithEstimate({ overtimePayCents: 3_000_00 });

  await pressButton(/^\$2,500.00 refund/);

  expect(await findResult('$2,500.00 refund')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total overtime pay')).toHaveDisplayValue('3,000.00');
});

test('keeps the original when a reopened estimate is changed and saved', async () => {
  await renderListWithEstimate();
  await pressButton(/^\$2,380.00 refund/);

  await enterText('Federal tax withheld', '6000');
  await pressButton('Save');
  await screen.findByText('Estimate saved');
  await pressButton('Back');

  expect(await screen.findByText('$3,380.00 refund')).toBeOnTheScreen();
  expect(screen.getByText('$2,380.00 refund')).toBeOnTheScreen();
});

test('deletes an estimate after confirmation', async () => {
  await renderListWithEstimate();

  await pressButton('Delete the 2026 estimate, $2,380.00 refund');
  await pressButton('Delete');

  expect(await screen.findByText('No saved estimates yet')).toBeOnTheScreen();
});

test('enables Save again after the estimate in the form is deleted', async () => {
  await renderUnsavedEstimate();
  await pressButton('Save');
  await pressButton('Saved estimates, 1');

  await pressButton(/^Delete the 2026 estimate/);
  await pressButton('Delete');
  await pressButton('Make an estimate');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
});

test('keeps an estimate whose deletion fails', async () => {
  await setNetworkState(await renderListWithEstimate(), false);

  await pressButton(/^Delete the 2026 estimate/);
  await pressButton('Delete');
  await screen.findByText(/We couldn't connect/);
  await pressButton('Cancel');

  expect(await screen.findByText('$2,380.00 refund')).toBeOnTheScreen();
});

test('shows the cached list with its age after an offline restart', async () => {
  const app = await renderListWithEstimate();
  await setNetworkState(app, false);

  await restartSignedInApp(app);
  await pressButton('Estimate');
  await pressButton('Saved estimates, 1');

  expect(await screen.findByText('$2,380.00 refund')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline. Shown as of/)).toBeOnTheScreen();
});

test('restores unsaved values after a restart', async () => {
  await restartSignedInApp(await renderUnsavedEstimate());

  await pressButton('Estimate');

  expect(await screen.findByLabelText('Wages')).toHaveDisplayValue('40000');
});

test('clears restored values with Start over', async () => {
  await restartSignedInApp(await renderUnsavedEstimate());
  await pressButton('Estimate');

  await pressButton('Start over');

  expect(screen.getByLabelText('Wages')).toHaveDisplayValue('');
});

test('does not restore values that the user discarded', async () => {
  await renderUnsavedEstimate();

  await pressButton('Back');
  await pressButton('Discard');
  await pressButton('Estimate');

  expect(await screen.findByLabelText('Wages')).toHaveDisplayValue('');
});
