import { worldSizeDp, type Camera, type Viewport } from "../map/camera/camera-math";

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

export function keyOf({ z, x, y }: Tile): string {
  return `${z}_${x}_${y}`;
}

function parentOf({ z, x, y }: Tile): Tile | undefined {
  return z === 0 ? undefined : { z: z - 1, x: x >> 1, y: y >> 1 };
}

/** The tile itself, then its parent, and so on up to the whole world. */
export function lineageOf(tile: Tile): Tile[] {
  const parent = parentOf(tile);
  return parent ? [tile, ...lineageOf(parent)] : [tile];
}

export function childrenOf({ z, x, y }: Tile): Tile[] {
  return [0, 1, 2, 3].map((quarter) => ({
    z: z + 1,
    x: 2 * x + (quarter & 1),
    y: 2 * y + (quarter >> 1),
  }));
}

export function tileRangeOf(camera: Camera, viewport: Viewport, deepestZoom: number): TileRange {
  "worklet";
  const z = Math.min(deepestZoom, Math.round(camera.zoom));
  const at = (middle: number, offsetDp: number) =>
    Math.floor((middle + offsetDp / worldSizeDp(camera.zoom)) * 2 ** z);
  const top = Math.max(0, at(camera.y, -viewport.height / 2));
  const bottom = Math.min(2 ** z - 1, at(camera.y, viewport.height / 2));
  return [z, at(camera.x, -viewport.width / 2), at(camera.x, viewport.width / 2), top, bottom];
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
