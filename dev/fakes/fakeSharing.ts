import type { Sharing } from '@/device/sharing';

interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
  savedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    savedFiles: [],
    sharedTexts: [],
    shareFile: async (uri, mimeType) => void sharing.sharedFiles.push({ uri, mimeType }),
    shareText: async (message) => void sharing.sharedTexts.push(message),
    async saveFile(uri, mimeType) {
      sharing.savedFiles.push({ uri, mimeType });
      return true;
    },
  };
  return sharing;
}
