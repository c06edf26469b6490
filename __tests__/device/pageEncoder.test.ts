import { createPageEncoder } from '@/device/pageEncoder';
import { MAX_PAGE_BYTES } from '@/domain/items/page';

// An image's URI is its upright size. Like the native module, the mock enlarges when asked to.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.split('x').map(Number);
      return {
        resize(size) {
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale];
          return this;
        },
        renderAsync: async () => ({
          width,
          height,
          saveAsync: async ({ compress }) => ({ uri: `${width}x${height}@${compress}` }),
          release: jest.fn(),
        }),
        release: jest.fn(),
      };
    },
  },
}));

test.each([
  ['3000x4000', '1500x2000@0.7'],
  ['4000x3000', '2000x1500@0.7'],
  ['600x800', '600x800@0.7'],
])('encodes %s as %s', async (imageUri, expectedContent) => {
  const bytes = await createPageEncoder(async (uri) => Buffer.from(uri)).encodePage(imageUri);

  expect(bytes.toString()).toBe(expectedContent);
});

test('lowers the quality until the page fits in 3 MB', async () => {
  const consumeFile = async (uri) =>
    uri.endsWith('@0.7') ? Buffer.alloc(MAX_PAGE_BYTES + 1) : Buffer.from(uri);

  expect((await createPageEncoder(consumeFile).encodePage('2000x2000')).toString()).toBe(
    '2000x2000@0.5',
  );
});
