import { openDB } from "idb";
import type { FileStore } from "./file-store";
import { createFlatFiles, type FlatContent } from "./flat-files";

const FILES = "files";

/** expo-file-system has no browser build, so here a folder is an IndexedDB database. */
export function openDeviceFiles(rootName: string): FileStore {
  const database = openDB<{ [FILES]: { key: string; value: FlatContent } }>(rootName, 1, {
    upgrade: (created) => void created.createObjectStore(FILES),
  });
  const transact = async () => (await database).transaction(FILES, "readwrite");

  const files = createFlatFiles({
    keysStartingWith: async (prefix) =>
      (await database).getAllKeys(FILES, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    has: async (path) => (await (await database).count(FILES, path)) > 0,
    get: async (path) => (await database).get(FILES, path),
    put: async (path, content) => void (await (await database).put(FILES, content, path)),
    async move(from, to) {
      const { store, done } = await transact();
      const content = await store.get(from);
      if (content === undefined) throw new Error(`${from} does not exist`);
      await Promise.all([store.add(content, to), store.delete(from), done]);
    },
    async delete(paths) {
      const { store, done } = await transact();
      await Promise.all([...paths.map((path) => store.delete(path)), done]);
    },
  });

  return {
    ...files,
    async addressOf(path) {
      const uri = URL.createObjectURL(new Blob([(await files.readBytes(path)) as BlobPart]));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
