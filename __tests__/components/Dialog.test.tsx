import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';

import { renderComponent } from './renderComponent';

function TestDialog({ title = 'Review', onDismiss = jest.fn(), onConfirm = jest.fn() }) {
  return (
    <Dialog
      icon="info"
      tone="primary"
      title={title}
      message="Message"
      onDismiss={onDismiss}
      actions={[{ label: 'Confirm', onPress: onConfirm }]}
    />
  );
}

function Dialogs({ titles }) {
  return titles.map((title) => <TestDialog key={title} title={title} />);
}

test('runs the pressed action', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<TestDialog onConfirm={onConfirm} />);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test.each(['requestClose', 'accessibilityEscape'])('calls onDismiss on %s', async (eventName) => {
  const onDismiss = jest.fn();
  await renderComponent(<TestDialog onDismiss={onDismiss} />);

  await fireEventAsync(screen.getByRole('heading'), eventName);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderComponent(<TestDialog />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('does not open while another dialog is open', async () => {
  await renderComponent(<Dialogs titles={['Discard']} />);

  await screen.rerenderAsync(<Dialogs titles={['Review', 'Discard']} />);

  expect(screen.getByRole('heading', { includeHiddenElements: true })).toHaveTextContent('Discard');
});

test('opens after the previous dialog closes', async () => {
  await renderComponent(<Dialogs titles={['Discard', 'Review']} />);

  await screen.rerenderAsync(<Dialogs titles={['Review']} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Review');
});
