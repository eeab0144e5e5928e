import { worldPointOf, worldSizeDp, type Camera, type Viewport } from "../map/camera/camera-math";
import type { Bounds, Coverage } from "./base-map";

/** Columns count from the 180° meridian, and rows from the north. */
export interface Tile {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

/** Columns may run past the 180° meridian. */
export type TileRange = readonly [
  z: number,
  left: number,
  right: number,
  top: number,
  bottom: number,
];

/** Decoded, each is a quarter of a megabyte. A tablet's screen takes about 30 at their own zoom. */
export const MOST_TILES_SHOWN = 200;
/** A missing tile is pieced together from finer ones, down to this many zooms deeper. */
export const FINER_ZOOMS = 2;

export function keyOf({ z, x, y }: Tile): string {
  return `${z}_${x}_${y}`;
}

/** The tile itself, then its parent, and so on up to the whole world. */
export function lineageOf({ z, x, y }: Tile): Tile[] {
  return Array.from({ length: z + 1 }, (_, up) => ({ z: z - up, x: x >> up, y: y >> up }));
}

/** What `find` gives for the first of a tile's lineage for which it gives anything. */
export function firstInLineage<Found>(
  { z, x, y }: Tile,
  find: (tile: Tile) => Found | undefined,
): Found | undefined {
  let found: Found | undefined;
  for (let up = 0; up <= z && found === undefined; up++)
    found = find({ z: z - up, x: x >> up, y: y >> up });
  return found;
}

export function childrenOf({ z, x, y }: Tile): Tile[] {
  return [0, 1, 2, 3].map((quarter) => ({
    z: z + 1,
    x: 2 * x + (quarter & 1),
    y: 2 * y + (quarter >> 1),
  }));
}

/** The zoom nearest to `zoom` that the map has. */
export function tileZoomOf(zoom: number, { shallowestZoom, deepestZoom }: Coverage): number {
  "worklet";
  return Math.max(shallowestZoom, Math.min(deepestZoom, Math.round(zoom)));
}

export function tileRangeOf(camera: Camera, viewport: Viewport, z: number): TileRange {
  "worklet";
  const at = (middle: number, offsetDp: number) =>
    Math.floor((middle + offsetDp / worldSizeDp(camera.zoom)) * 2 ** z);
  const top = Math.max(0, at(camera.y, -viewport.height / 2));
  const bottom = Math.min(2 ** z - 1, at(camera.y, viewport.height / 2));
  return [z, at(camera.x, -viewport.width / 2), at(camera.x, viewport.width / 2), top, bottom];
}

/** The part of a range that lies within bounds, which may span the 180° meridian. */
export function rangeWithin(range: TileRange, bounds: Bounds | undefined): TileRange {
  if (!bounds) return range;
  const [z, left, right, top, bottom] = range;
  const across = 2 ** z;
  const firstRow = Math.max(top, Math.floor(worldPointOf(bounds[0]).y * across));
  const lastRow = Math.min(bottom, Math.ceil(worldPointOf(bounds[1]).y * across) - 1);
  const west = (bounds[0].lon / 360 + 0.5) * across;
  const east = (bounds[1].lon / 360 + (bounds[1].lon < bounds[0].lon ? 1.5 : 0.5)) * across;
  if (east - west >= across) return [z, left, right, firstRow, lastRow];
  const shift = Math.round((left + right + 1 - west - east) / 2 / across) * across;
  const firstColumn = Math.max(left, Math.floor(west) + shift);
  return [z, firstColumn, Math.min(right, Math.ceil(east) - 1 + shift), firstRow, lastRow];
}

export function tileCountOf([, left, right, top, bottom]: TileRange): number {
  return Math.max(0, right - left + 1) * Math.max(0, bottom - top + 1);
}

/** From the middle outward. */
export function tilesIn([z, left, right, top, bottom]: TileRange): Tile[] {
  const across = 2 ** z;
  const tiles: Tile[] = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= Math.min(right, left + across - 1); x++) tiles.push({ z, x, y });
  }
  const distance = ({ x, y }: Tile) => Math.hypot(x - (left + right) / 2, y - (top + bottom) / 2);
  return tiles
    .sort((a, b) => distance(a) - distance(b))
    .map((tile) => ({ ...tile, x: tile.x & (across - 1) }));
}
