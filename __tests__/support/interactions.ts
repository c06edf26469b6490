import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits until the control exists and is enabled. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Selects an option of a `Select` through the platform's native picker event. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  const picker = await screen.findByLabelText(label);
  const { items } = picker.props;
  const index = items.findIndex((item) => item.label === optionLabel);
  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', { nativeEvent: { newValue: items[index].value, newIndex: index } });
    await pressButton('Done');
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}
