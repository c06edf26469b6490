import {
  enterFields,
  findResult,
  renderEstimator,
} from '@/__tests__/support/estimatorInteractions';
import { selectOption } from '@/__tests__/support/interactions';

test('check 5: the estimate of a single filer matches the formula to the cent', async () => {
  await renderEstimator();

  await selectOption('Filing status', 'Single');
  await enterFields({ Dependents: '0', Wages: '$40,000', 'Federal tax withheld': '$5,000' });

  // Taxable income is 40,000 − 16,100. The tax is 10% of 12,400 plus 12% of 11,500, or 2,620.
  expect(await findResult('$2,380.00 refund')).toBeOnTheScreen();
});
