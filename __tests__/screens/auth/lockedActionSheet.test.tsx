import { ActionSheetIOS } from 'react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { suspendApp } from '@/__tests__/support/sessionInteractions';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestUser } from '@/dev/seed/users';

let app;
let dismissActionSheet;

beforeEach(async () => {
  app = await renderSignedInApp(await createTestUser());
  dismissActionSheet = jest.spyOn(app.device.nativeControls, 'dismissActionSheet');
});

test('dismisses an open action sheet when the app locks', async () => {
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  app.device.gallery.images.push(createTestJpeg());
  await pressButton('Capture item');
  await pressButton('Gallery');
  await pressButton('Page 1');

  await suspendApp(app, 16);

  expect(dismissActionSheet).toHaveBeenCalledTimes(1);
});

test('dismisses nothing when no action sheet is open', async () => {
  await suspendApp(app, 16);

  expect(dismissActionSheet).not.toHaveBeenCalled();
});
