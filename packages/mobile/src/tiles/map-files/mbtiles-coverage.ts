import { latLonOf } from "../../map/camera/camera-math";
import type { Bounds, Coverage } from "../base-map";

const DEEPEST_ZOOM = 30;

/** The tiles of one column at one zoom, from its row `south` to its row `north`. */
export interface TileColumn {
  readonly z: number;
  readonly x: number;
  readonly south: number;
  readonly north: number;
}

/** Turns a row counted from the south into one counted from the north, and back. */
export function flippedRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

export function isOnGrid({ z, x, south, north }: TileColumn): boolean {
  const isBelow = (limit: number) => (value: number) =>
    Number.isInteger(value) && value >= 0 && value < limit;
  return isBelow(DEEPEST_ZOOM + 1)(z) && [x, south, north].every(isBelow(2 ** z));
}

/** `columns` are of one zoom, from west to east. */
function boundsOfTiles(columns: readonly TileColumn[]): Bounds {
  const { z } = columns[0]!;
  const cornerAt = (x: number, y: number) => ({
    lat: latLonOf({ x: 0, y: y / 2 ** z }).lat,
    lon: (x / 2 ** z) * 360 - 180,
  });
  const north = columns.reduce((most, column) => Math.max(most, column.north), 0);
  const south = columns.reduce((least, column) => Math.min(least, column.south), north);
  // A map with half the world empty between two columns lies across the 180° meridian.
  const gap = columns.findIndex(({ x }, index) => x - (columns[index - 1]?.x ?? x) > 2 ** (z - 1));
  const westmost = Math.max(0, gap);
  return [
    cornerAt(columns[westmost]!.x, flippedRow(z, north)),
    cornerAt(columns.at(westmost - 1)!.x + 1, flippedRow(z, south) + 1),
  ];
}

/** What a file states is more exact than whole tiles, but is often the world, and may be wrong. */
function narrowed(tiled: Bounds, stated: string): Bounds {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = stated.split(",").map(Number);
  const [northWest, southEast]: Bounds = [
    { lat: Math.min(north, tiled[0].lat), lon: Math.max(west, tiled[0].lon) },
    { lat: Math.max(south, tiled[1].lat), lon: Math.min(east, tiled[1].lon) },
  ];
  const overlaps = northWest.lat > southEast.lat && northWest.lon < southEast.lon;
  return overlaps ? [northWest, southEast] : tiled;
}

/**
 * `columns` are in order of zoom. The bounds are those of the deepest zoom that is as wide as the
 * ones before it, since a file may hold its finest zooms for only a part of its ground.
 */
export function coverageOf(columns: readonly TileColumn[], stated: string): Required<Coverage> {
  const zooms = [...new Set(columns.map(({ z }) => z))];
  const levels = zooms.map((zoom) => columns.filter(({ z }) => z === zoom));
  const isPartial = (level: TileColumn[], coarser = level) =>
    new Set(level.map(({ z, x }) => x >> (z - coarser[0]!.z))).size < coarser.length;
  const firstPartial = levels.findIndex((level, index) => isPartial(level, levels[index - 1]));
  const deepestWhole = levels.at(Math.max(0, firstPartial) - 1)!;
  return {
    shallowestZoom: zooms[0]!,
    deepestZoom: zooms.at(-1)!,
    bounds: narrowed(boundsOfTiles(deepestWhole), stated),
  };
}
