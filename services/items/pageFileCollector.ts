import type { KeyValueStore } from '@/device/keyValueStore';
import type { PageReference } from '@/domain/items/page';
import { reportError } from '@/services/appError';

import { type DraftStore, getDraftsPath } from './draftStore';
import type { PageFiles } from './pageFiles';
import { getQueuePath, type UploadQueue } from './uploadQueue';

/** Deletes a page file when its last reference disappears. No other code deletes page files. */
export interface PageFileCollector {
  /** Keeps the files of `pages`, even if their upload ends, until the result is called. */
  retainPages(pages: readonly PageReference[]): () => void;
}

export function startPageFileCollector(
  pageFiles: PageFiles,
  uploadQueue: UploadQueue,
  draftStore: DraftStore,
): PageFileCollector {
  const retainers = new Set<{ pages: readonly PageReference[] }>();
  let referencedFileNames = listReferencedFileNames();

  function listReferencedFileNames(): Set<string> {
    const pages = [
      ...uploadQueue
        .getState()
        .flatMap(({ change }) => (change.type === 'delete' ? [] : change.pages)),
      ...draftStore.getState().flatMap((draft) => draft.values.pages),
      ...[...retainers].flatMap((retainer) => retainer.pages),
    ];
    return new Set(pages.filter(({ location }) => location === 'device').map(({ id }) => id));
  }

  function deleteReleasedFiles(): void {
    const previousFileNames = [...referencedFileNames];
    referencedFileNames = listReferencedFileNames();
    const releasedFileNames = previousFileNames.filter((name) => !referencedFileNames.has(name));
    pageFiles.deleteFiles(releasedFileNames).catch(reportError);
  }

  uploadQueue.subscribe(deleteReleasedFiles);
  draftStore.subscribe(deleteReleasedFiles);

  return {
    retainPages(pages) {
      const retainer = { pages };
      retainers.add(retainer);
      return () => {
        retainers.delete(retainer);
        deleteReleasedFiles();
      };
    },
  };
}

/**
 * Deletes the page files that process death left without a queue entry or a draft. It searches the
 * unparsed records, so a record that this app version cannot read keeps its files.
 */
export async function deleteOrphanPageFiles(
  pageFiles: PageFiles,
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<void> {
  const fileNames = await pageFiles.listFileNames();
  if (fileNames.length === 0) return;
  const recordKeys = (await keyValueStore.getAllKeys()).filter(
    (key) => key.startsWith(getQueuePath(userId)) || key.startsWith(getDraftsPath(userId)),
  );
  const recordsText = (
    await Promise.all(recordKeys.map((key) => keyValueStore.getItem(key)))
  ).join();
  await pageFiles.deleteFiles(fileNames.filter((fileName) => !recordsText.includes(fileName)));
}
