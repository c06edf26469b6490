import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createLinkedTestUser } from '@/dev/seed/customers';

import { openTab, pressButton } from './interactions';
import { renderSignedInApp } from './renderApp';

/** Signs in a new cardholder on January 7, 2027. `overrides` replace the app's dependencies. */
export async function renderCardTab(cardOptions = {}, overrides = {}) {
  const user = await createLinkedTestUser(cardOptions);
  const clock = createFakeClock('2027-01-07T12:00:00-08:00');
  const app = await renderSignedInApp(user, { clock, ...overrides });
  await openTab('Card');
  return { app, user };
}

export async function renderCardDetails(cardOptions = {}, overrides = {}) {
  const rendered = await renderCardTab(cardOptions, overrides);
  await pressButton('Manage card');
  return rendered;
}
