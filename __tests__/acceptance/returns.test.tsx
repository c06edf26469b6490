import { screen } from '@testing-library/react-native';

import { openReturnStatus, renderReturnApp } from '@/__tests__/support/renderReturnApp';
import { REJECTION_DETAILS } from '@/__tests__/support/testReturns';

test('check 10: a rejected return shows a timeline ending in Rejected, with the reason', async () => {
  await renderReturnApp({ details: REJECTION_DETAILS });

  await openReturnStatus();

  expect(await screen.findByLabelText('Step 1 of 2: Submitted, Feb 1, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 2: Rejected, Feb 2, 2027')).toBeOnTheScreen();
  expect(screen.getByText(REJECTION_DETAILS.rejectReason)).toBeOnTheScreen();
});
