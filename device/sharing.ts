import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/**
 * A `uri` is a file:// URI whose last segment is the name that the recipient sees. Android rejects
 * a share while another is open, so callers start these through `useAction`.
 */
export interface Sharing {
  /** Also resolves when the user cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Lets the user choose a destination. Resolves to true only if the file is known to be saved. */
  saveFile(uri: string, mimeType: string): Promise<boolean>;
}

/** Returns null if the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function copyToDirectory(uri: string, mimeType: string, directory: Directory): Promise<void> {
  const sourceFile = new File(uri);
  const bytes = await sourceFile.bytes();
  const outputFile = directory.createFile(sourceFile.name, mimeType);
  try {
    outputFile.write(bytes);
  } catch (error) {
    // A partial file would look like a saved copy.
    outputFile.delete();
    throw error;
  }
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
    const directory = await pickDirectory();
    if (!directory) return false;
    await copyToDirectory(uri, mimeType, directory);
    return true;
  },
};
