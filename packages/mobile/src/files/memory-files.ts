import type { FileStore } from "./file-store";
import { createFlatFiles, type FlatContent } from "./flat-files";

export function createMemoryFiles(contents = new Map<string, FlatContent>()): FileStore {
  const files = createFlatFiles({
    keysStartingWith: async (prefix) =>
      [...contents.keys()].filter((key) => key.startsWith(prefix)),
    has: async (path) => contents.has(path),
    get: async (path) => contents.get(path),
    put: async (path, content) => void contents.set(path, content),
    async move(from, to) {
      const content = contents.get(from);
      if (content === undefined || contents.has(to))
        throw new Error(`Cannot rename ${from} to ${to}`);
      contents.set(to, content).delete(from);
    },
    delete: async (paths) => paths.forEach((path) => contents.delete(path)),
  });
  return { ...files, addressOf: async (path) => ({ uri: `memory:${path}`, release() {} }) };
}
