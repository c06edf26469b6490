import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { openAppointments } from '@/__tests__/support/locationInteractions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { storeAppointment } from '@/__tests__/support/storedAppointments';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestItem } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';
import * as itemRepositoryModule from '@/services/items/itemRepository';

async function renderAppointment({ documents = [], state = 'booked' } = {}) {
  const user = await createTestUser();
  await storeAppointment(user, '2027-03-15T13:00:00Z', { state });
  for (const fields of documents) {
    await createTestItem(user, { kind: 'document', category: 'w2', ...fields }, [createTestJpeg()]);
  }
  const app = await renderSignedInApp(user, { clock: createFakeClock('2027-03-12T15:00:00Z') });
  await openAppointments();
  await pressButton(/Chelsea Tax Office/);
  await screen.findByLabelText('Office, Chelsea Tax Office');
  return app;
}

function mockFailingItemList() {
  const { createItemRepository } = itemRepositoryModule;
  const listItems = jest.fn().mockRejectedValue(new Error('Firestore is unavailable'));
  const repositorySpy = jest
    .spyOn(itemRepositoryModule, 'createItemRepository')
    .mockImplementation((...parameters) => {
      repositorySpy.mockRestore();
      return { ...createItemRepository(...parameters), listItems };
    });
  return listItems;
}

test('lists the missing W-2 before the standard items', async () => {
  await renderAppointment({
    documents: [
      { date: '2025-12-31', payee: 'Harbor Foods, Inc.' },
      { date: '2025-12-31', payee: 'Lakeview Cleaning' },
      { date: '2026-12-31', payee: 'harbor foods' },
    ],
  });
  await screen.findByText('W-2 from Lakeview Cleaning');

  const titles = screen.getAllByText(/^(W-2 from|Photo ID|Social Security cards)/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'W-2 from Lakeview Cleaning',
    'Photo ID',
    'Social Security cards',
  ]);
});

test('lists a missing document that has neither a name nor a category', async () => {
  await renderAppointment({ documents: [{ date: '2025-12-31', category: null }] });

  expect(
    await screen.findByLabelText('Document, You captured this for 2025, but not yet for 2026.'),
  ).toBeOnTheScreen();
});

test('omits the checklist from a cancelled appointment', async () => {
  await renderAppointment({ state: 'cancelled' });

  expect(screen.queryByText('What to bring')).not.toBeOnTheScreen();
});

test('retries after the items fail to load', async () => {
  const listItems = mockFailingItemList();
  await renderAppointment();
  await screen.findByText(/^We couldn't check/);
  listItems.mockReturnValue(new Promise(() => undefined));

  await pressButton('Retry');

  expect(await screen.findByText('Checking your captured documents…')).toBeOnTheScreen();
});

test('explains offline that the items have never loaded', async () => {
  mockFailingItemList();
  const app = await renderAppointment();

  await setNetworkState(app, false);

  expect(await screen.findByText(/^Go online to see which/)).toBeOnTheScreen();
});
