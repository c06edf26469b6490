import { screen } from '@testing-library/react-native';

import {
  findResult,
  queryResult,
  renderEstimator,
} from '@/__tests__/support/estimatorInteractions';
import { enterText, pressButton, selectOption } from '@/__tests__/support/interactions';
import { restartSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { BUNDLED_TAX_PARAMETERS, getTaxParameters } from '@/domain/tax';

const UNBUNDLED_YEAR = BUNDLED_TAX_PARAMETERS.at(-1).taxYear + 1;

const createUnbundledYearClock = () => createFakeClock(`${UNBUNDLED_YEAR}-06-01T12:00:00`);

function createParametersFetch(fetchParameters) {
  return (url, init) => (url.endsWith('/tax-parameters') ? fetchParameters() : fetch(url, init));
}

test('recalculates for the selected tax year', async () => {
  await renderEstimator();
  await enterText('Wages', '40000');

  await selectOption('Tax year', '2023');

  expect(await findResult('$2,918.00 owed')).toBeOnTheScreen();
});

test('uses the bundled parameters when their request fails', async () => {
  await renderEstimator({
    fetch: createParametersFetch(() => Promise.reject(new Error('The connection failed'))),
  });

  await enterText('Wages', '40000');

  expect(await findResult('$2,620.00 owed')).toBeOnTheScreen();
});

test('flags a default tax year that has no parameters', async () => {
  await renderEstimator({ clock: createUnbundledYearClock() });

  await enterText('Wages', '40000');

  expect(await screen.findByRole('alert', { name: /this year's tax figures/ })).toBeOnTheScreen();
  expect(queryResult()).not.toBeOnTheScreen();
});

test('keeps a served year that is not bundled across an offline restart', async () => {
  const parameterSets = [{ ...getTaxParameters(2026), taxYear: UNBUNDLED_YEAR }];
  const fetchParameters = jest.fn(async () => Response.json({ parameterSets }));
  const app = await renderEstimator({
    clock: createUnbundledYearClock(),
    fetch: createParametersFetch(fetchParameters),
  });
  await enterText('Wages', '0');
  await findResult('No refund, nothing owed');
  await setNetworkState(app, false);

  await restartSignedInApp(app);
  await pressButton('Estimate');
  await enterText('Wages', '40000');

  expect(await findResult('$2,620.00 owed')).toBeOnTheScreen();
  expect(fetchParameters).toHaveBeenCalledTimes(1);
});
