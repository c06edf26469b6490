import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

export interface Gallery {
  /** Returns the URIs of the chosen images. Some Android pickers ignore `selectionLimit`. */
  pickImages(selectionLimit: number): Promise<string[]>;
  /** Returns, once, the images chosen while Android destroyed the app's activity. */
  takePendingImages(): Promise<string[]>;
}

export const gallery: Gallery = {
  async pickImages(selectionLimit) {
    // The system picker needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },

  async takePendingImages() {
    const result = await getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
