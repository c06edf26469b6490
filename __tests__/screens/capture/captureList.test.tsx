import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItem } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';

test('shows only the items of the selected kind', async () => {
  const user = await createTestUser();
  await createTestItem(user, { kind: 'receipt', payee: 'Pharmacy' }, [createTestJpeg()]);
  await createTestItem(user, { kind: 'document', payee: 'Employer' }, [createTestJpeg()]);
  await renderSignedInApp(user);
  await pressButton(/^Captured items, 2 items/);

  await selectOption('Filter by kind', 'Receipts');

  expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
  expect(screen.queryByText('Employer')).not.toBeOnTheScreen();
});
