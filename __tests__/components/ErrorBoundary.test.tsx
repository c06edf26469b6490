import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/app/ErrorBoundary';

import { renderComponent } from './renderComponent';

const getText = jest.fn();

function Content() {
  return <Text>{getText()}</Text>;
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  getText.mockImplementation(() => {
    throw new Error('balanceCents is undefined');
  });
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});
afterEach(() => console.error.mockRestore());

test('offers Retry without the technical message', () => {
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/balanceCents/)).toBeNull();
});

test('renders its children again after Retry', async () => {
  getText.mockReturnValue('Home');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
