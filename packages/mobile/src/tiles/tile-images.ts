import type { CachedTile } from "./base-map";
import { childrenOf, FINER_ZOOMS, firstInLineage, keyOf, type Tile } from "./tile-grid";

/** Decoded tiles kept beyond those on screen. */
const SPARE_IMAGES = 48;

export interface LoadedTile<Image> extends Tile {
  readonly image: Image;
  readonly fetchedAt: number;
}

export interface TileImageOptions<Image> {
  readonly decode: (bytes: Uint8Array) => Image | null;
  readonly dispose: (image: Image) => void;
  /** Gets what to draw, coarsest first, whenever that changes. */
  readonly onTiles: (tiles: readonly LoadedTile<Image>[]) => void;
}

/** The decoded tiles, and which of them best cover the view. */
export function createTileImages<Image>({ decode, dispose, onTiles }: TileImageOptions<Image>) {
  /** Least recently drawn first. */
  const loaded = new Map<string, LoadedTile<Image>>();
  let inView: readonly Tile[] = [];
  let drawn: readonly LoadedTile<Image>[] = [];
  let spareImages = SPARE_IMAGES;

  const get = (tile: Tile) => loaded.get(keyOf(tile));

  function finerThan(tile: Tile, zooms: number): LoadedTile<Image>[] {
    if (zooms === 0) return [];
    return childrenOf(tile).flatMap((child) => get(child) ?? finerThan(child, zooms - 1));
  }

  function standInsFor(tile: Tile): LoadedTile<Image>[] {
    return finerThan(tile, FINER_ZOOMS).concat(firstInLineage(tile, get) ?? []);
  }

  function redraw(): void {
    const best = new Set(inView.flatMap((tile) => get(tile) ?? standInsFor(tile)));
    if (best.size !== drawn.length || drawn.some((tile) => !best.has(tile)))
      onTiles((drawn = [...best].sort((a, b) => a.z - b.z)));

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

  return {
    get,
    drawnCount: () => drawn.length,
    show(tiles: readonly Tile[]): void {
      inView = tiles;
      redraw();
    },
    /** Says whether the bytes were a picture. */
    add(tile: Tile, { bytes, fetchedAt }: CachedTile): boolean {
      const older = get(tile);
      const image = decode(bytes);
      if (image === null) return false;
      loaded.set(keyOf(tile), { ...tile, image, fetchedAt });
      redraw();
      if (older) dispose(older.image);
      return true;
    },
    /** Frees every image, and any that is added later. */
    close(): void {
      spareImages = 0;
      inView = [];
      redraw();
    },
  };
}
