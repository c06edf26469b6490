import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';

import { renderComponent } from './renderComponent';

const TOPS_BY_LABEL = { name: 100, amount: 400, note: 700 };
const FIELD_HEIGHT = 80;
const FIELD_MARGIN = 12;
const { scrollTo } = ScrollView.prototype;

function TestForm() {
  const form = useForm({
    initialValues: { name: 'Ana', amount: '', note: '' },
    validate: ({ amount, note }) => ({ amount: !amount && 'required', note: !note && 'required' }),
    onSubmit: async () => undefined,
  });
  return (
    <ScrollContent>
      {Object.keys(TOPS_BY_LABEL).map((label) => (
        <TextField key={label} label={label} {...form.getTextFieldProps(label)} />
      ))}
      <Button label="Save" onPress={form.submit} />
    </ScrollContent>
  );
}

function fireScrollViewEvent(eventName, nativeEvent) {
  return fireEventAsync(screen.UNSAFE_getByType(ScrollView), eventName, { nativeEvent });
}

const setViewportHeight = (height) => fireScrollViewEvent('layout', { layout: { height } });
const setScrollOffset = (y) => fireScrollViewEvent('scroll', { contentOffset: { y } });
const focusField = (label) => fireEventAsync(screen.getByLabelText(label), 'focus');
const submitForm = () => fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

beforeEach(async () => {
  await renderComponent(<TestForm />);
  // The test renderer has no layout.
  for (const field of screen.UNSAFE_getAllByType(Field)) {
    field.findByType(View).instance.measureLayout = (_content, onSuccess) =>
      onSuccess(0, TOPS_BY_LABEL[field.props.label], 320, FIELD_HEIGHT);
  }
  await setViewportHeight(600);
  scrollTo.mockClear();
});

test('does not scroll to a focused field that is visible', async () => {
  await focusField('amount');

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls to a focused field below the viewport', async () => {
  await focusField('note');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 700 + FIELD_HEIGHT + FIELD_MARGIN - 600 });
});

test('keeps the focused field visible when the keyboard shrinks the viewport', async () => {
  await focusField('amount');

  await setViewportHeight(250);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 400 + FIELD_HEIGHT + FIELD_MARGIN - 250 });
});

test('shows the top of a field that is taller than the viewport', async () => {
  await focusField('amount');

  await setViewportHeight(60);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 400 - FIELD_MARGIN });
});

test('scrolls to the first invalid field on every blocked submit', async () => {
  await submitForm();
  await setScrollOffset(650);

  await submitForm();

  expect(scrollTo.mock.calls).toEqual([[{ y: 400 - FIELD_MARGIN }]]);
});

test('skips a field that has been corrected', async () => {
  await submitForm();
  await fireEventAsync.changeText(screen.getByLabelText('amount'), '12');

  await submitForm();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 700 + FIELD_HEIGHT + FIELD_MARGIN - 600 });
});
