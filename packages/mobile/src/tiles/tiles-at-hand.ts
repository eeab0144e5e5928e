import type { OnProgress } from "@outcrop/geology";
import type { Camera, Viewport } from "../map/camera";
import { NoSuchTileError, type BaseMap } from "./base-map";
import {
  childrenOf,
  FINER_ZOOMS,
  keyOf,
  lineageOf,
  rangeWithin,
  tileCountOf,
  tileRangeOf,
  tilesIn,
  tileZoomOf,
  type Tile,
} from "./tile-grid";

/** Paper is sharper than a screen, so it takes tiles this many zooms deeper. */
const PRINT_ZOOMS = 0.75;
/** Past either of these the next coarser zoom is taken, since all the tiles are in memory at once. */
const MOST_TILES = 500;
const MOST_BYTES = 30_000_000;

export interface EncodedTile extends Tile {
  readonly bytes: Uint8Array;
}

async function readAtHand({ source, style }: BaseMap, tile: Tile): Promise<Uint8Array | undefined> {
  if (source.cache) return (await source.cache.get(style, tile))?.bytes;
  try {
    return await source.getTile(style, tile.z, tile.x, tile.y);
  } catch (error) {
    if (error instanceof NoSuchTileError) return undefined;
    throw error;
  }
}

/** As on the screen, coarser and finer tiles stand in for one that is lacking. */
async function gather(baseMap: BaseMap, wanted: readonly Tile[], onProgress?: OnProgress) {
  const answers = new Map<string, boolean>();
  const found: EncodedTile[] = [];
  let foundBytes = 0;

  async function take(tile: Tile): Promise<boolean> {
    const earlier = answers.get(keyOf(tile));
    if (earlier !== undefined) return earlier;
    const bytes = await readAtHand(baseMap, tile);
    answers.set(keyOf(tile), bytes !== undefined);
    if (!bytes) return false;
    found.push({ ...tile, bytes });
    foundBytes += bytes.length;
    return true;
  }

  async function takeFiner(tile: Tile, zooms: number): Promise<void> {
    for (const child of zooms > 0 ? childrenOf(tile) : [])
      if (!(await take(child))) await takeFiner(child, zooms - 1);
  }

  for (const [index, tile] of wanted.entries()) {
    await onProgress?.(index / wanted.length);
    if (!(await take(tile))) await takeFiner(tile, FINER_ZOOMS);
    for (const coarser of lineageOf(tile)) if (await take(coarser)) break;
    if (foundBytes > MOST_BYTES) return undefined;
  }
  return found.sort((a, b) => a.z - b.z);
}

/** The tiles to print for a view, coarsest first, from those on the device. No server is asked. */
export async function tilesAtHand(
  baseMap: BaseMap,
  camera: Camera,
  viewport: Viewport,
  onProgress?: OnProgress,
): Promise<EncodedTile[]> {
  for (let z = tileZoomOf(camera.zoom + PRINT_ZOOMS, baseMap); z >= baseMap.shallowestZoom; z--) {
    const range = rangeWithin(tileRangeOf(camera, viewport, z), baseMap.bounds);
    if (tileCountOf(range) > MOST_TILES) continue;
    const tiles = await gather(baseMap, tilesIn(range), onProgress);
    if (tiles) return tiles;
  }
  return [];
}
