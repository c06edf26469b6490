import { screen, waitFor } from '@testing-library/react-native';

import { saveReceipt, waitForStoredItems } from '@/__tests__/support/captureInteractions';
import {
  confirmPayment,
  enterBankCard,
  listServerPayments,
  openPayScreen,
} from '@/__tests__/support/creditInteractions';
import { enterText, openTab, pressButton } from '@/__tests__/support/interactions';
import {
  openAppointments,
  openBooking,
  selectSlot,
  setPosition,
} from '@/__tests__/support/locationInteractions';
import { renderApp, renderSignedInApp, submitCredentials } from '@/__tests__/support/renderApp';
import { openReturnList } from '@/__tests__/support/renderReturnApp';
import { prepareOpenDay } from '@/__tests__/support/testSlots';
import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
import { createBorrower } from '@/dev/seed/creditLines';
import { createTestUser } from '@/dev/seed/users';
import { createHttpCardTokenizer } from '@/services/credit/cardTokenizer';

const buildErrorBody = (code) => JSON.stringify({ error: { code, message: 'Technical detail' } });

const FAULTS = {
  'a 500': { status: 500, body: buildErrorBody('internal'), text: /^Something went wrong/ },
  'a 503': { status: 503, body: buildErrorBody('server_busy'), text: /^We're busy right now/ },
  'an HTML 200': { status: 200, body: '<html>', text: /^We got an unexpected answer/ },
  'an HTML 504': { status: 504, body: '<html>', text: /^We got an unexpected answer/ },
  'a processor error': {
    status: 502,
    body: buildErrorBody('processor_unavailable'),
    text: /^The card service isn't answering/,
  },
};

/** Returns a `fetch` that answers `request`, such as "GET /card", with the fault. */
function createFaultyFetch(request, faultName) {
  const { status, body } = FAULTS[faultName];
  return jest.fn(async (url, init) =>
    `${init.method} ${new URL(url).pathname}` === request
      ? new Response(body, { status })
      : fetch(url, init),
  );
}

async function openCardDetails() {
  await openTab('Card');
  await pressButton('Manage card');
}

async function openSavedEstimates() {
  await pressButton('Estimate');
  await pressButton(/^Saved estimates/);
}

async function openLocations(app) {
  setPosition(app, { lat: 40.75, lng: -73.99 });
  await pressButton('ATMs');
}

async function openLinkForm() {
  await pressButton('Settings');
  await pressButton(/^Enter a link code/);
}

async function openBookingForm(app, user) {
  const { office, slots } = await prepareOpenDay(user);
  await openBooking(app, office);
  await selectSlot(slots[0]);
}

test.each([
  ['GET /card', 'a processor error', () => openTab('Card')],
  ['GET /card/transactions', 'a processor error', () => openTab('Card')],
  ['GET /card/fees', 'an HTML 504', openCardDetails],
  ['GET /credit', 'a 500', () => openTab('Credit')],
  ['GET /returns', 'an HTML 200', openReturnList],
  ['GET /appointments', 'an HTML 200', openAppointments],
  ['GET /estimates', 'a 503', openSavedEstimates],
  ['POST /locations/search', 'a 500', openLocations],
])('the screen of %s explains %s and offers Retry', async (request, faultName, openScreen) => {
  const app = await renderSignedInApp(await createBorrower(), {
    fetch: createFaultyFetch(request, faultName),
  });

  await openScreen(app);

  expect(await screen.findByText(FAULTS[faultName].text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test.each([
  ['POST /estimates', 'an HTML 200', () => pressButton('Estimate'), 'Wages', '400', 'Save'],
  ['POST /link', 'an HTML 504', openLinkForm, 'Link code', '7K2M-9QXD-41TB', 'Link account'],
  [
    'POST /appointments',
    'a 500',
    openBookingForm,
    'Note for the office (optional)',
    'Two W-2s',
    'Confirm appointment',
  ],
])(
  'the form of %s explains %s and keeps its text',
  async (request, faultName, openForm, fieldLabel, text, buttonName) => {
    const user = await createTestUser();
    const app = await renderSignedInApp(user, { fetch: createFaultyFetch(request, faultName) });
    await openForm(app, user);
    await enterText(fieldLabel, text);

    await pressButton(buttonName);

    expect(await screen.findByText(FAULTS[faultName].text)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(text);
  },
);

test('Sign in explains a 503 and keeps the e-mail', async () => {
  const user = await createTestUser();
  renderApp({ fetch: createFaultyFetch('POST /sign-in-attempts', 'a 503') });

  await submitCredentials(user);

  expect(await screen.findByText(FAULTS['a 503'].text)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});

test.each(['a 500', 'an HTML 200'])(
  'a receipt is stored after its upload gets %s',
  async (faultName) => {
    const user = await createTestUser();
    const faultyFetch = createFaultyFetch('POST /pages', faultName);
    await saveReceipt(await renderSignedInApp(user, { fetch: faultyFetch }), 'Pharmacy');
    await waitFor(() =>
      expect(faultyFetch).toHaveBeenCalledWith(
        expect.stringContaining('/pages?'),
        expect.anything(),
      ),
    );

    faultyFetch.mockImplementation(fetch);

    await waitForStoredItems(user, [{ payee: 'Pharmacy', pageIds: [expect.any(String)] }]);
  },
);

test('a prepaid-card payment that gets a processor error ends as not charged', async () => {
  const user = await createBorrower();
  await renderSignedInApp(user, {
    fetch: createFaultyFetch('POST /credit/payments', 'a processor error'),
  });

  await confirmPayment();

  expect(await screen.findByText(/You weren't charged/)).toBeOnTheScreen();
  expect(await listServerPayments(user)).toMatchObject([{ state: 'failed' }]);
});

test('Pay explains a tokenizer outage and keeps the bank card', async () => {
  const cardTokenizer = createHttpCardTokenizer({
    baseUrl: 'https://tokenizer.invalid',
    publishableKey: 'key',
    fetch: async () => new Response('<html>', { status: 503 }),
  });
  await renderSignedInApp(await createBorrower(), { cardTokenizer });
  await openPayScreen();
  await enterText('Amount', '50');
  await enterBankCard(TEST_CARD_NUMBERS.valid);

  await pressButton('Review and confirm');

  expect(await screen.findByText(FAULTS['a processor error'].text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
});
