import { screen } from '@testing-library/react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { renderComponent } from './renderComponent';

test('a skeleton is one busy progress indicator', async () => {
  await renderComponent(<Skeleton />);

  expect(screen.getByRole('progressbar', { name: /Loading/ })).toBeBusy();
});

test('a switch has its label under the native name', async () => {
  await renderComponent(<SwitchRow title="Reminders" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Reminders');
});
