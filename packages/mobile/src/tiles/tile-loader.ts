import type { CachedTile, TileCache } from "./tile-cache";
import { childrenOf, keyOf, lineageOf, type Tile } from "./tile-grid";
import { createTileRequests } from "./tile-requests";
import type { MapStyle, TileSource } from "./tile-source";

const FRESH_FOR_MS = 7 * 24 * 60 * 60 * 1000;
/** Decoded tiles kept beyond those on screen. Each is a quarter of a megabyte. */
const SPARE_IMAGES = 48;

export interface LoadedTile<Image> extends Tile {
  readonly image: Image;
  readonly fetchedAt: number;
}

export interface TileLoaderOptions<Image> {
  readonly source: TileSource;
  readonly cache: TileCache;
  readonly style: MapStyle;
  readonly template: string;
  readonly decode: (bytes: Uint8Array) => Image | null;
  readonly dispose: (image: Image) => void;
  /** Gets what to draw, coarsest first, whenever that changes. */
  readonly onTiles: (tiles: readonly LoadedTile<Image>[]) => void;
  readonly onOfflineChange: (isOffline: boolean) => void;
}

export interface TileLoader {
  /** Names the tiles in view, the most wanted first. */
  show(tiles: readonly Tile[]): void;
  retry(): void;
  close(): void;
}

/** Shows the best that the cache has at once, and fetches what it lacks or has had for too long. */
export function createTileLoader<Image>(options: TileLoaderOptions<Image>): TileLoader {
  const { source, cache, style, template, decode, dispose, onTiles, onOfflineChange } = options;
  /** Least recently drawn first. */
  const loaded = new Map<string, LoadedTile<Image>>();
  const notOnServer = new Set<string>();
  /** The tiles in view that the cache has been asked for, and whether it has answered. */
  let lookups = new Map<string, { isDone: boolean }>();
  let inView: readonly Tile[] = [];
  let drawn: readonly LoadedTile<Image>[] = [];
  let spareImages = SPARE_IMAGES;

  const loadedOf = (tiles: readonly Tile[]) =>
    tiles.flatMap((tile) => loaded.get(keyOf(tile)) ?? []);

  function redraw(): void {
    const best = inView.flatMap((tile) => {
      const nearest = loadedOf(lineageOf(tile)).slice(0, 1);
      return nearest[0]?.z === tile.z ? nearest : [...nearest, ...loadedOf(childrenOf(tile))];
    });
    const next = [...new Set(best)].sort((a, b) => a.z - b.z);
    if (next.length !== drawn.length || next.some((tile) => !drawn.includes(tile)))
      onTiles((drawn = next));

    for (const tile of drawn) {
      loaded.delete(keyOf(tile));
      loaded.set(keyOf(tile), tile);
    }
    for (const [key, { image }] of loaded) {
      if (loaded.size <= drawn.length + spareImages) break;
      loaded.delete(key);
      dispose(image);
    }
  }

  function keep(tile: Tile, { bytes, fetchedAt }: CachedTile): boolean {
    const older = loaded.get(keyOf(tile));
    if (older && older.fetchedAt >= fetchedAt) return true;
    const image = decode(bytes);
    if (image === null) return false;
    loaded.set(keyOf(tile), { ...tile, image, fetchedAt });
    redraw();
    if (older) dispose(older.image);
    return true;
  }

  async function loadNearestCached(tile: Tile): Promise<void> {
    for (const candidate of lineageOf(tile)) {
      if (loaded.has(keyOf(candidate))) return;
      // A cache that cannot be read is a cache without the tile.
      const cached = await cache.get(template, candidate).catch(() => undefined);
      if (cached && keep(candidate, cached)) return;
    }
  }

  const requests = createTileRequests({
    async download(tile, signal) {
      const fetched = {
        bytes: await source.getTile(style, tile.z, tile.x, tile.y, signal),
        fetchedAt: Date.now(),
      };
      if (!keep(tile, fetched)) throw new Error("The tile is not a picture");
      // On a full disk the tile still shows, and is fetched again next time.
      cache.put(template, tile, fetched).catch(() => {});
    },
    onNoSuchTile(tile) {
      notOnServer.add(keyOf(tile));
      seek();
    },
    onOfflineChange,
  });

  function lookUp(tile: Tile) {
    const lookup = { isDone: false };
    void loadNearestCached(tile).then(() => {
      lookup.isDone = true;
      // Waiting for all the answers lets the requests start from the middle of the view.
      if ([...lookups.values()].every(({ isDone }) => isDone)) seek();
    });
    return lookup;
  }

  function seek(): void {
    const sought = inView.flatMap(
      (tile) => lineageOf(tile).find((each) => !notOnServer.has(keyOf(each))) ?? [],
    );
    const earlier = lookups;
    lookups = new Map();
    for (const tile of sought) {
      const key = keyOf(tile);
      lookups.set(key, lookups.get(key) ?? earlier.get(key) ?? lookUp(tile));
    }
    const isFresh = (key: string) =>
      Date.now() - (loaded.get(key)?.fetchedAt ?? -Infinity) < FRESH_FOR_MS;
    requests.want(
      sought.filter((tile) => lookups.get(keyOf(tile))?.isDone && !isFresh(keyOf(tile))),
    );
  }

  function show(tiles: readonly Tile[]): void {
    inView = tiles;
    redraw();
    seek();
  }

  return {
    show,
    retry: requests.retry,
    close() {
      spareImages = 0;
      show([]);
    },
  };
}
