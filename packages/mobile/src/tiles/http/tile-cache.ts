import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { publish, type FileStore } from "../../files/file-store";
import type { CachedTile } from "../base-map";
import { keyOf, type Tile } from "../tile-grid";

const CAPACITY_BYTES = 500_000_000;
/** A full cache is cut back this far, so that it is not sorted again for every new tile. */
const TRIM_TO = 0.9;
const FILE_NAME = /^(\d+_\d+_\d+)-(\d+)-(\d+)(?:-((?:[\da-f]{2})+))?$/;
/** A longer one would not fit in a file's name. */
const LONGEST_ETAG = 90;

/** `address` keeps the tiles of different servers apart. */
export interface TileCache {
  get(address: string, tile: Tile): Promise<CachedTile | undefined>;
  put(address: string, tile: Tile, cached: CachedTile): Promise<void>;
  sizeBytes(): Promise<number>;
  clear(): Promise<void>;
  /** When it was last cleared in this run of the app, or 0. */
  clearedAt(): number;
}

interface TileFile {
  readonly path: string;
  readonly fetchedAt: number;
  readonly size: number;
  readonly etagHex?: string;
}

/** A folder's files, by their tiles' keys. */
type Listing = Map<string, TileFile>;

/** A block of 16 by 16 tiles shares a folder. */
function folderOf(address: string, { z, x, y }: Tile): string {
  const hash = [...address].reduce(
    (sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16777619),
    2166136261,
  );
  return `${(hash >>> 0).toString(36)}-${keyOf({ z, x: x >> 4, y: y >> 4 })}`;
}

/**
 * A tile's file is named `<key>-<fetchedAt>-<bytes>-<ETag in hex>`. So a folder's listing is its
 * index, and a refreshed tile is never renamed onto the old one. Only a full cache drops tiles,
 * oldest first. A listing that fails is not remembered, so the next call tries it again.
 */
export function createTileCache(files: FileStore, capacityBytes = CAPACITY_BYTES): TileCache {
  const listings = new Map<string, Promise<Listing>>();
  let listedBytes = 0;
  let wholeListing: Promise<void> | undefined;
  let clearedAt = 0;

  async function list(folder: string): Promise<Listing> {
    const listing: Listing = new Map();
    for (const name of (await files.list(folder)).sort().reverse()) {
      const [, key, fetchedAt, size, etagHex] = FILE_NAME.exec(name) ?? [];
      const path = `${folder}/${name}`;
      if (key === undefined || listing.has(key)) await files.remove(path);
      else listing.set(key, { path, fetchedAt: Number(fetchedAt), size: Number(size), etagHex });
    }
    for (const { size } of listing.values()) listedBytes += size;
    return listing;
  }

  function listingOf(folder: string): Promise<Listing> {
    const listing =
      listings.get(folder) ??
      list(folder).catch((error) => {
        listings.delete(folder);
        throw error;
      });
    listings.set(folder, listing);
    return listing;
  }

  async function listAll(): Promise<void> {
    for (const folder of await files.list("")) {
      // Listing blocks a tablet's JS thread, so the app gets a turn between folders.
      if (!listings.has(folder)) await new Promise((resume) => setTimeout(resume));
      await listingOf(folder);
    }
  }

  async function sizeBytes(): Promise<number> {
    wholeListing ??= listAll().catch((error) => {
      wholeListing = undefined;
      throw error;
    });
    await wholeListing;
    return listedBytes;
  }

  /** Puts `next` in place of what a folder holds under a key. */
  async function replace(listing: Listing, key: string, next?: TileFile): Promise<void> {
    const old = listing.get(key);
    if (next) listing.set(key, next);
    else listing.delete(key);
    listedBytes += (next?.size ?? 0) - (old?.size ?? 0);
    if (old) await files.remove(old.path);
  }

  async function trim(): Promise<void> {
    const all = (await Promise.all(listings.values())).flatMap((listing) =>
      Array.from(listing, ([key, { fetchedAt }]) => ({ listing, key, fetchedAt })),
    );
    for (const { listing, key } of all.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
      if (listedBytes <= capacityBytes * TRIM_TO) return;
      await replace(listing, key);
    }
  }

  return {
    async get(address, tile) {
      const file = (await listingOf(folderOf(address, tile))).get(keyOf(tile));
      if (!file) return undefined;
      const bytes = await files.readBytes(file.path);
      const etag = file.etagHex && new TextDecoder().decode(fromHex(file.etagHex));
      return bytes.length === file.size ? { bytes, fetchedAt: file.fetchedAt, etag } : undefined;
    },
    async put(address, tile, { bytes, fetchedAt, etag }) {
      const folder = folderOf(address, tile);
      const listing = await listingOf(folder);
      const etagHex =
        etag && etag.length <= LONGEST_ETAG ? toHex(new TextEncoder().encode(etag)) : undefined;
      const path = `${folder}/${keyOf(tile)}-${fetchedAt}-${bytes.length}${etagHex ? `-${etagHex}` : ""}`;
      await publish(files, path, bytes);
      await replace(listing, keyOf(tile), { path, fetchedAt, size: bytes.length, etagHex });
      if ((await sizeBytes()) > capacityBytes) await trim();
    },
    sizeBytes,
    async clear() {
      await Promise.allSettled([wholeListing, ...listings.values()]);
      try {
        await files.remove("");
      } finally {
        listings.clear();
        wholeListing = undefined;
        listedBytes = 0;
        clearedAt = Date.now();
      }
    },
    clearedAt: () => clearedAt,
  };
}
