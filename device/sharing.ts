import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** A `uri` is a file:// URI whose last segment is the name that the recipient sees. */
export interface Sharing {
  /** Also resolves when the user cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Lets the user choose a destination. Resolves to true only if the file is known to be saved. */
  saveFile(uri: string, mimeType: string): Promise<boolean>;
}

export const sharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareText(message) {
    await Share.share({ message });
  },

  async saveFile(uri, mimeType) {
    if (Platform.OS === 'ios') {
      // The share sheet offers Save to Files, and does not report the outcome.
      await shareAsync(uri, { mimeType });
      return false;
    }
    // Cancelling the picker rejects.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return false;
    const sourceFile = new File(uri);
    directory.createFile(sourceFile.name, mimeType).write(await sourceFile.bytes());
    return true;
  },
};
