import type { BaseMap } from "./base-map";
import type { ViewFit } from "./base-map-banner";
import {
  childrenOf,
  FINER_ZOOMS,
  keyOf,
  lineageOf,
  MOST_TILES_SHOWN,
  rangeWithin,
  tileCountOf,
  tilesIn,
  type Tile,
  type TileRange,
} from "./tile-grid";
import { createTileImages, type TileImageOptions } from "./tile-images";
import { createTileRequests, type TileRequestOptions } from "./tile-requests";

export interface TileLoader {
  show(inView: TileRange): void;
  retry(): void;
  close(): void;
}

interface TileLoaderOptions<Image> extends TileImageOptions<Image> {
  readonly onFit: (fit: ViewFit) => void;
  readonly onTrouble: TileRequestOptions["onTrouble"];
}

function fitOf(tileCount: number): ViewFit {
  if (tileCount === 0) return "outside";
  return tileCount > MOST_TILES_SHOWN ? "too-far-out" : "covered";
}

/** Shows the best that is cached at once, and asks the source for what is lacking or stale. */
export function createTileLoader<Image>(
  { source, style, bounds }: BaseMap,
  options: TileLoaderOptions<Image>,
): TileLoader {
  const images = createTileImages(options);
  /** The tiles in view that the cache has been asked for, and whether it has answered. */
  let lookups = new Map<string, { isDone: boolean }>();
  let inView: readonly Tile[] = [];

  const requests = createTileRequests({
    async load(tile, signal) {
      const bytes = await source.getTile(style, tile.z, tile.x, tile.y, signal);
      if (!images.add(tile, { bytes, fetchedAt: Date.now() }))
        throw new Error("A tile is not a picture that the map can draw.");
    },
    onAnswer: seek,
    onTrouble: options.onTrouble,
  });

  async function loadCached(tile: Tile): Promise<boolean> {
    const cached = images.get(tile) ? undefined : await source.cache?.get(style, tile);
    return images.get(tile) !== undefined || (cached !== undefined && images.add(tile, cached));
  }

  async function loadNearestCached(tile: Tile): Promise<void> {
    for (const candidate of lineageOf(tile)) if (await loadCached(candidate)) return;
  }

  /** Goes on for as long as `lacking` is in view and has not arrived. */
  async function loadFinerCached(lacking: Tile, part = lacking): Promise<void> {
    for (const child of childrenOf(part)) {
      if (images.get(lacking) || !lookups.has(keyOf(lacking))) return;
      if (images.drawnCount() >= MOST_TILES_SHOWN) return;
      if (!(await loadCached(child)) && child.z < lacking.z + FINER_ZOOMS)
        await loadFinerCached(lacking, child);
    }
  }

  function lookUp(tile: Tile) {
    const lookup = { isDone: false };
    void loadNearestCached(tile).then(() => {
      lookup.isDone = true;
      if (hasCacheAnswered()) seek();
      return loadFinerCached(tile);
    });
    return lookup;
  }

  const hasCacheAnswered = () => [...lookups.values()].every(({ isDone }) => isDone);

  function isNeeded(tile: Tile): boolean {
    const loaded = images.get(tile);
    return !loaded || source.cache?.isFresh(loaded.fetchedAt) === false;
  }

  function seek(): void {
    const sought = inView.flatMap((tile) => requests.standInFor(tile) ?? []);
    const earlier = lookups;
    lookups = new Map();
    for (const tile of sought) {
      const key = keyOf(tile);
      lookups.set(key, lookups.get(key) ?? earlier.get(key) ?? lookUp(tile));
    }
    // Waiting for all the answers lets the requests start from the middle of the view.
    if (hasCacheAnswered()) requests.want(sought.filter(isNeeded), inView);
  }

  function show(tiles: readonly Tile[]): void {
    inView = tiles;
    images.show(tiles);
    seek();
  }

  return {
    show(range) {
      const covered = rangeWithin(range, bounds);
      const fit = bounds ? fitOf(tileCountOf(covered)) : "covered";
      options.onFit(fit);
      show(fit === "covered" ? tilesIn(covered) : []);
    },
    retry: requests.retry,
    close() {
      show([]);
      images.close();
    },
  };
}
