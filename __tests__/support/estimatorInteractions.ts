import { screen } from '@testing-library/react-native';

import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestUser } from '@/dev/seed/users';

import { enterText, pressButton } from './interactions';
import { renderSignedInApp } from './renderApp';

/** Opens the estimator from Home. With the default clock, the tax year is 2026. */
export async function renderEstimator({ user = undefined, ...overrides } = {}) {
  const app = await renderSignedInApp(user ?? (await createTestUser()), {
    clock: createFakeClock('2027-02-01T12:00:00'),
    ...overrides,
  });
  await pressButton('Estimate');
  return app;
}

export async function enterFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

/** Finds the result that is pinned below the form. */
export function findResult(text) {
  return screen.findByLabelText(`${text}, estimate only`);
}

export function queryResult() {
  return screen.queryByLabelText(/, estimate only$/);
}
