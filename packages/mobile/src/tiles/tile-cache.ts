import { publish, type FileStore } from "../files/file-store";
import { keyOf, type Tile } from "./tile-grid";

const CAPACITY_BYTES = 500_000_000;
/** A full cache is cut back this far, so that it is not sorted again for every new tile. */
const TRIM_TO = 0.9;
const FILE_NAME = /^(\d+_\d+_\d+)-(\d+)-(\d+)$/;

export interface CachedTile {
  readonly bytes: Uint8Array;
  readonly fetchedAt: number;
}

/** `source` is the address template, so that tiles of different sources never mix. */
export interface TileCache {
  get(source: string, tile: Tile): Promise<CachedTile | undefined>;
  put(source: string, tile: Tile, cached: CachedTile): Promise<void>;
  sizeBytes(): Promise<number>;
  clear(): Promise<void>;
}

interface Entry {
  readonly path: string;
  readonly fetchedAt: number;
  readonly size: number;
}

/** A block of 16 by 16 tiles shares a folder. */
function folderOf(source: string, { z, x, y }: Tile): string {
  const hash = [...source].reduce(
    (sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16777619),
    2166136261,
  );
  return `${(hash >>> 0).toString(36)}-${keyOf({ z, x: x >> 4, y: y >> 4 })}`;
}

/**
 * A tile's file is named `<key>-<fetchedAt>-<bytes>`. So a folder's listing is its index, and a
 * refreshed tile is never renamed onto the old one. Only a full cache drops tiles, oldest first.
 */
export function createTileCache(files: FileStore, capacityBytes = CAPACITY_BYTES): TileCache {
  const folders = new Map<string, Promise<Map<string, Entry>>>();
  let listedBytes = 0;
  let wholeListing: Promise<void> | undefined;

  async function list(folder: string): Promise<Map<string, Entry>> {
    const entries = new Map<string, Entry>();
    for (const name of (await files.list(folder)).sort().reverse()) {
      const [, key, fetchedAt, size] = FILE_NAME.exec(name) ?? [];
      const path = `${folder}/${name}`;
      if (key === undefined || entries.has(key)) {
        await files.remove(path);
        continue;
      }
      entries.set(key, { path, fetchedAt: Number(fetchedAt), size: Number(size) });
      listedBytes += Number(size);
    }
    return entries;
  }

  function entriesIn(folder: string): Promise<Map<string, Entry>> {
    const entries = folders.get(folder) ?? list(folder);
    folders.set(folder, entries);
    return entries;
  }

  async function listAll(): Promise<void> {
    for (const folder of await files.list("")) {
      // Listing blocks a tablet's JS thread, so the app gets a turn between folders.
      if (!folders.has(folder)) await new Promise((resume) => setTimeout(resume));
      await entriesIn(folder);
    }
  }

  async function sizeBytes(): Promise<number> {
    await (wholeListing ??= listAll());
    return listedBytes;
  }

  /** Puts `next` in place of what a folder holds under a key. */
  async function replace(
    entries: Map<string, Entry>,
    key: string,
    next: Entry | undefined,
  ): Promise<void> {
    const old = entries.get(key);
    if (next) entries.set(key, next);
    else entries.delete(key);
    listedBytes += (next?.size ?? 0) - (old?.size ?? 0);
    if (old) await files.remove(old.path);
  }

  async function trim(): Promise<void> {
    const all = (await Promise.all(folders.values())).flatMap((entries) =>
      Array.from(entries, ([key, { fetchedAt }]) => ({ entries, key, fetchedAt })),
    );
    for (const { entries, key } of all.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
      if (listedBytes <= capacityBytes * TRIM_TO) return;
      await replace(entries, key, undefined);
    }
  }

  return {
    async get(source, tile) {
      const entry = (await entriesIn(folderOf(source, tile))).get(keyOf(tile));
      if (!entry) return undefined;
      const bytes = await files.readBytes(entry.path);
      return bytes.length === entry.size ? { bytes, fetchedAt: entry.fetchedAt } : undefined;
    },
    async put(source, tile, { bytes, fetchedAt }) {
      const folder = folderOf(source, tile);
      const entries = await entriesIn(folder);
      const path = `${folder}/${keyOf(tile)}-${fetchedAt}-${bytes.length}`;
      await publish(files, path, bytes);
      await replace(entries, keyOf(tile), { path, fetchedAt, size: bytes.length });
      if ((await sizeBytes()) > capacityBytes) await trim();
    },
    sizeBytes,
    async clear() {
      await wholeListing;
      await files.remove("");
      folders.clear();
      listedBytes = 0;
    },
  };
}
