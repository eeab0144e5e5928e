import type { LatLon } from "@outcrop/geology";
import { boundsOf } from "./bounds";
import {
  clampZoom,
  panned,
  toScreen,
  worldPointOf,
  worldSizeDp,
  type Camera,
  type Point,
  type Viewport,
} from "./camera-math";

export interface Rect extends Point, Viewport {}

/** The map, and the rectangles of it that controls and panels hide. */
export interface MapWindow {
  readonly viewport: Viewport;
  readonly covered: readonly Rect[];
  /** The leaders of a fan at the place, which get room too, as far as there is any. */
  readonly leaderDp?: number;
}

export const WHOLE_WORLD: Camera = { x: 0.5, y: 0.45, zoom: 2.5 };
/** About a metre to the dp. */
const OUTCROP_ZOOM = 17;
/** Further out than this, a tablet shows more ground than anyone maps on foot. */
const MAPPING_AREA_ZOOM = 13;
/** Room for a symbol and its number. */
const CLEARANCE_DP = 44;

const hasArea = ({ width, height }: Viewport) => width > 0 && height > 0;

function grown({ x, y, width, height }: Rect, byDp: number): Rect {
  return { x: x - byDp, y: y - byDp, width: width + 2 * byDp, height: height + 2 * byDp };
}

function contains(outer: Rect, { x, y, width, height }: Rect): boolean {
  return (
    x >= outer.x &&
    y >= outer.y &&
    x + width <= outer.x + outer.width &&
    y + height <= outer.y + outer.height
  );
}

/** What is left of `free` to each side of `cover`. The parts overlap. */
function partsBeside(free: Rect, cover: Rect): Rect[] {
  const [right, bottom] = [cover.x + cover.width, cover.y + cover.height];
  const parts = [
    { ...free, width: cover.x - free.x },
    { ...free, x: right, width: free.x + free.width - right },
    { ...free, height: cover.y - free.y },
    { ...free, y: bottom, height: free.y + free.height - bottom },
  ];
  const isMissed = parts.some(({ width, height }) => width >= free.width && height >= free.height);
  return isMissed ? [free] : parts.filter(hasArea);
}

/** The largest rectangles in which a symbol shows whole, or the whole map if there are none. */
function freeRectsOf({ viewport, covered, leaderDp = 0 }: MapWindow): Rect[] {
  const clearanceDp = CLEARANCE_DP + leaderDp;
  const whole = { x: 0, y: 0, ...viewport };
  let free = [grown(whole, -clearanceDp)].filter(hasArea);
  for (const cover of covered.filter(hasArea)) {
    const parts = free.flatMap((rect) => partsBeside(rect, grown(cover, clearanceDp)));
    free = parts
      .sort((a, b) => b.width * b.height - a.width * a.height)
      .filter((part, index) => !parts.slice(0, index).some((larger) => contains(larger, part)));
  }
  if (free.length > 0) return free;
  return leaderDp > 0
    ? freeRectsOf({ viewport, covered, leaderDp: Math.max(0, leaderDp - 20) })
    : [whole];
}

/** Puts a box of the world as near to the middle of the map as the best free rectangle allows. */
function framed(middle: Point, size: Viewport, closestZoom: number, screen: MapWindow): Camera {
  const shiftInto = (from: number, room: number, needed: number, whole: number) =>
    Math.max(from + needed / 2, Math.min(from + room - needed / 2, whole / 2)) - whole / 2;
  const choices = freeRectsOf(screen).map(({ x, y, width, height }) => {
    const fittingDp = Math.min(Math.max(1, width) / size.width, Math.max(1, height) / size.height);
    const zoom = clampZoom(Math.min(Math.log2(fittingDp / worldSizeDp(0)), closestZoom));
    const rightDp = shiftInto(x, width, size.width * worldSizeDp(zoom), screen.viewport.width);
    const downDp = shiftInto(y, height, size.height * worldSizeDp(zoom), screen.viewport.height);
    return { zoom, rightDp, downDp, shiftDp: Math.hypot(rightDp, downDp) };
  });
  const best = choices.sort((a, b) => b.zoom - a.zoom || a.shiftDp - b.shiftDp)[0]!;
  return panned({ ...middle, zoom: best.zoom }, best.rightDp, best.downDp);
}

/** Centres a place, or puts it at the nearest free spot if the centre is covered. */
export function framePlace(place: LatLon, current: Camera, screen: MapWindow): Camera {
  const zoom = current.zoom < MAPPING_AREA_ZOOM ? OUTCROP_ZOOM : current.zoom;
  return framed(worldPointOf(place), { width: 0, height: 0 }, zoom, screen);
}

/** The closest view in which none of the places is covered. */
export function frameAll(
  places: readonly LatLon[],
  screen: MapWindow,
  closestZoom = OUTCROP_ZOOM + 1,
): Camera | undefined {
  if (places.length === 0) return undefined;
  const { south, west, north, east } = boundsOf(places);
  const widthDeg = east - west + (east < west ? 360 : 0);
  const top = worldPointOf({ lat: north, lon: west + widthDeg / 2 });
  const height = worldPointOf({ lat: south, lon: west }).y - top.y;
  const middle = { x: top.x, y: top.y + height / 2 };
  return framed(middle, { width: widthDeg / 360, height }, closestZoom, screen);
}

/** Whether a symbol at this place would show whole. */
export function isUncovered(place: LatLon, camera: Camera, screen: MapWindow): boolean {
  const spot = { ...toScreen(worldPointOf(place), camera, screen.viewport), width: 0, height: 0 };
  // A place that has just been framed may lie on the very edge.
  return freeRectsOf(screen).some((free) => contains(grown(free, 0.5), spot));
}
