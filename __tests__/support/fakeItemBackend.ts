import { createFakeMediaStore } from '@/dev/fakeMediaStore';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { AppError } from '@/services/appError';

/**
 * An in-memory server. Each call waits in `pendingRequests` until the test settles it, so a test
 * chooses what happens while a request is in flight.
 */
export function createFakeItemBackend() {
  const pageFiles = createFakeFileStore('server');
  const pages = createFakeMediaStore({ device: { documentFiles: pageFiles }, userId: 'user' });
  const itemsById = new Map();
  const tombstones = new Set();
  const pendingRequests = [];
  const requestNames = [];

  function rejectDeletedItem(itemId) {
    if (tombstones.has(itemId))
      throw new AppError('item_deleted', `itemId (${itemId}) was deleted`);
  }

  async function mergeItem(item) {
    rejectDeletedItem(item.id);
    itemsById.set(item.id, { ...itemsById.get(item.id), ...item });
  }

  const server = {
    storeItem: mergeItem,
    updateItemFields: mergeItem,
    listItems: async () => [...itemsById.values()],
    findItem: async (itemId) => itemsById.get(itemId) ?? null,
    readBytes: pages.readBytes,
    listPageIds: pages.listPageIds,
    delete: pages.delete,
    async put(itemId, bytes) {
      rejectDeletedItem(itemId);
      return pages.put(itemId, bytes);
    },
    async deleteItem(itemId) {
      tombstones.add(itemId);
      itemsById.delete(itemId);
      for (const pageId of await pages.listPageIds(itemId)) await pages.delete(pageId);
    },
    async deleteAllItems() {
      for (const itemId of itemsById.keys()) await server.deleteItem(itemId);
    },
  };

  function deferRequest(name, requestArguments) {
    requestNames.push(name);
    return new Promise((resolve, reject) => {
      pendingRequests.push({
        name,
        execute: () => server[name](...requestArguments),
        resolve,
        reject,
      });
    });
  }

  return {
    server,
    pendingRequests,
    requestNames,
    /** Implements both `ItemRepository` and `MediaStore`. */
    client: {
      ...Object.fromEntries(
        Object.keys(server).map((name) => [name, (...values) => deferRequest(name, values)]),
      ),
      deleteLocalFiles: async () => undefined,
    },
    countPages: () => pageFiles.bytesByPath.size,
    /** Returns `{ [itemId]: { note, pageTexts } }`. */
    async readContents() {
      const contents = {};
      for (const { id, note, pageIds } of itemsById.values()) {
        const pageContents = await Promise.all(pageIds.map(pages.readBytes));
        contents[id] = { note, pageTexts: pageContents.map(String) };
      }
      return contents;
    },
  };
}
