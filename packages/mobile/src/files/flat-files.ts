import type { FileStore } from "./file-store";

export type FlatContent = string | Uint8Array;

/** A key-value store whose keys are whole paths. */
export interface FlatStore {
  keysStartingWith(prefix: string): Promise<string[]>;
  has(path: string): Promise<boolean>;
  get(path: string): Promise<FlatContent | undefined>;
  put(path: string, content: FlatContent): Promise<void>;
  /** In one step. Throws if `to` is taken. */
  move(from: string, to: string): Promise<void>;
  delete(paths: readonly string[]): Promise<void>;
}

/** Folders and files on top of a store that has neither. */
export function createFlatFiles(store: FlatStore): Omit<FileStore, "addressOf"> {
  async function read(path: string): Promise<FlatContent> {
    const content = await store.get(path);
    if (content === undefined) throw new Error(`${path} does not exist`);
    return content;
  }
  async function readBytes(path: string): Promise<Uint8Array> {
    const content = await read(path);
    return typeof content === "string" ? new TextEncoder().encode(content) : content;
  }
  const prefixOf = (folder: string) => (folder === "" ? "" : `${folder}/`);

  return {
    async list(folder) {
      const prefix = prefixOf(folder);
      const paths = await store.keysStartingWith(prefix);
      return [...new Set(paths.map((path) => path.slice(prefix.length).replace(/\/.*/, "")))];
    },
    exists: store.has,
    sizeOf: async (path) => ((await store.has(path)) ? (await readBytes(path)).length : undefined),
    async readText(path) {
      const content = await read(path);
      return typeof content === "string" ? content : new TextDecoder().decode(content);
    },
    readBytes,
    write: store.put,
    async copyIn(sourceUri, path) {
      const source = await fetch(sourceUri);
      await store.put(path, new Uint8Array(await source.arrayBuffer()));
    },
    rename: store.move,
    async remove(path) {
      await store.delete([path, ...(await store.keysStartingWith(prefixOf(path)))]);
    },
  };
}
