import { screen } from '@testing-library/react-native';

import {
  enterFields,
  findResult,
  queryResult,
  renderEstimator,
} from '@/__tests__/support/estimatorInteractions';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
} from '@/__tests__/support/interactions';

const toggleOptionalFields = () => pressButton('More details (optional)');

beforeEach(() => renderEstimator());

test('shows no result until an amount is entered', async () => {
  expect(await screen.findByText('Enter your income to see your estimate.')).toBeOnTheScreen();
  expect(queryResult()).not.toBeOnTheScreen();
});

test.each([
  ['Head of household', '28000', '800', '$10,650.43 refund', '$800.00 refund'],
  ['Married filing jointly', '80000', '5000', '$4,160.00 refund', '$3,760.00 refund'],
])(
  'shows both results for %s with two children',
  async (filingStatus, wages, withheld, expectedResult, expectedBasicResult) => {
    await selectOption('Filing status', filingStatus);
    await enterFields({ Dependents: '2', Wages: wages, 'Federal tax withheld': withheld });

    expect(await findResult(expectedResult)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Basic estimate, ${expectedBasicResult}`)).toBeOnTheScreen();
  },
);

test('explains an amount owed that the basic formula shows as a refund', async () => {
  await toggleOptionalFields();
  await enterFields({
    Wages: '30000',
    'Federal tax withheld': '3000',
    'Self-employment profit': '12000',
  });

  expect(await findResult('$1,186.16 owed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Basic estimate, $140.00 refund')).toBeOnTheScreen();
  expect(screen.getByText(/Medicare tax on your self-employment profit/)).toBeOnTheScreen();
});

test('omits the basic estimate when it equals the detailed one', async () => {
  await enterText('Wages', '40000');

  expect(await findResult('$2,620.00 owed')).toBeOnTheScreen();
  expect(screen.queryByText('Basic estimate')).not.toBeOnTheScreen();
});

test('labels a result of 0 as neither a refund nor owed', async () => {
  await enterText('Wages', '0');

  expect(await findResult('No refund, nothing owed')).toBeOnTheScreen();
});

test('states the age assumption while the age is blank', async () => {
  await enterText('Wages', '10000');

  expect(await screen.findByText('A blank age counts as 25 to 64.')).toBeOnTheScreen();
});

test("uses the spouse's age on a joint return", async () => {
  await selectOption('Filing status', 'Married filing jointly');
  await toggleOptionalFields();
  await enterFields({ Wages: '60000', "Your spouse's age": '65' });

  expect(await screen.findByLabelText('Senior deduction, −$6,000.00')).toBeOnTheScreen();
});

test('deducts a third of overtime pay by default', async () => {
  await toggleOptionalFields();
  await enterFields({ Wages: '40000', 'Total overtime pay': '3000' });

  expect(await screen.findByLabelText('Overtime deduction, −$1,000.00')).toBeOnTheScreen();
});

test('deducts a quarter of double-time pay', async () => {
  await toggleOptionalFields();
  await enterFields({ Wages: '40000', 'Total overtime pay': '3000' });
  await selectOption('That overtime amount is', 'Pay at double time');

  expect(await screen.findByLabelText('Overtime deduction, −$750.00')).toBeOnTheScreen();
});

test.each([
  ['9000', /^The standard deduction wins: you deduct \$16,100.00/],
  ['20000', /^Itemizing wins: you deduct \$20,000.00/],
])('names the larger deduction for itemized deductions of %s', async (itemized, expectedText) => {
  await pressControl('radio', 'Itemized');
  await enterFields({ Wages: '40000', 'Itemized deductions': itemized });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Other income', '10,000,001', 'Enter $10,000,000 or less.'],
  ['Dependents', '16', 'Enter a whole number from 0 to 15.'],
])('flags %s of %s, hides the result and keeps the text', async (label, text, expectedError) => {
  await enterFields({ Wages: '40000', [label]: text });

  expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(queryResult()).not.toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('names the invalid field in place of the result', async () => {
  await enterText('Dependents', '16');

  expect(await screen.findByText('Check “Dependents” to see your estimate.')).toBeOnTheScreen();
});

test('expands the optional fields when wages fall below the tips', async () => {
  await toggleOptionalFields();
  await enterFields({ Wages: '40000', Tips: '5000' });
  await toggleOptionalFields();

  await enterText('Wages', '4000');

  expect(await screen.findByRole('alert', { name: /can't be more than Wages/ })).toBeOnTheScreen();
});
