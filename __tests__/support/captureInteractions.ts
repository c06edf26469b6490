import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { createTestJpeg } from './testJpeg';

export async function addGalleryPages(app, pageCount) {
  app.device.gallery.images = Array.from({ length: pageCount }, (_, pageIndex) =>
    createTestJpeg(`page ${pageIndex}`),
  );
  await pressButton('Gallery');
  await screen.findByText(/^[1-5] of 5 pages$/);
}
