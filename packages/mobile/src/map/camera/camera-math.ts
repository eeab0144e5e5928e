/*
 * Web Mercator, north up. The world is a unit square with x east and y south, and at zoom z it is
 * 256 × 2^z dp wide. All of it is done in doubles: Skia gets only distances on the screen, since
 * its float32 would misplace a world coordinate by 32 px at zoom 22.
 */
import { RADIANS_PER_DEGREE, type LatLon } from "@outcrop/geology";

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** The world point at the middle of the viewport. */
export interface Camera extends Point {
  readonly zoom: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

const MIN_ZOOM = 1;
const MAX_ZOOM = 22;
/** Tiles end at 85°, but there are outcrops beyond, so the world runs on past its square. */
const POLAR_LIMIT_DEG = 89.9;
const POLAR_OVERHANG = 0.63;
const EQUATOR_M = 40_075_016.686;

export function worldSizeDp(zoom: number): number {
  "worklet";
  return 256 * 2 ** zoom;
}

/** The shorter way round the world, so that the 180° meridian is no edge. */
export function eastOf(x: number, originX: number): number {
  "worklet";
  return x - originX - Math.round(x - originX);
}

export function worldPointOf({ lat, lon }: LatLon): Point {
  const latitude = Math.max(-POLAR_LIMIT_DEG, Math.min(POLAR_LIMIT_DEG, lat)) * RADIANS_PER_DEGREE;
  return { x: (lon / 360 + 0.5) % 1, y: 0.5 - Math.atanh(Math.sin(latitude)) / (2 * Math.PI) };
}

export function latLonOf({ x, y }: Point): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: eastOf(x, 0.5) * 360,
  };
}

export function toScreen(point: Point, camera: Camera, viewport: Viewport): Point {
  "worklet";
  const size = worldSizeDp(camera.zoom);
  return {
    x: eastOf(point.x, camera.x) * size + viewport.width / 2,
    y: (point.y - camera.y) * size + viewport.height / 2,
  };
}

export function toWorld(point: Point, camera: Camera, viewport: Viewport): Point {
  "worklet";
  const size = worldSizeDp(camera.zoom);
  return {
    x: camera.x + (point.x - viewport.width / 2) / size,
    y: camera.y + (point.y - viewport.height / 2) / size,
  };
}

export function clampZoom(zoom: number): number {
  "worklet";
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Drags the ground by this many dp. */
export function panned(camera: Camera, rightDp: number, downDp: number): Camera {
  "worklet";
  const size = worldSizeDp(camera.zoom);
  const y = Math.max(-POLAR_OVERHANG, Math.min(1 + POLAR_OVERHANG, camera.y - downDp / size));
  return { x: camera.x - rightDp / size, y, zoom: camera.zoom };
}

/** Zooms so that the ground under `focus`, a point on the screen, stays under it. */
export function zoomedAbout(
  camera: Camera,
  levels: number,
  focus: Point,
  viewport: Viewport,
): Camera {
  "worklet";
  const ground = toWorld(focus, camera, viewport);
  const centred = { x: ground.x, y: ground.y, zoom: clampZoom(camera.zoom + levels) };
  return panned(centred, focus.x - viewport.width / 2, focus.y - viewport.height / 2);
}

/** The scale at world row `y`. It shrinks with the cosine of the latitude. */
export function metresPerDp(y: number, zoom: number): number {
  "worklet";
  return EQUATOR_M / Math.cosh((0.5 - y) * 2 * Math.PI) / worldSizeDp(zoom);
}

/** Text and tile edges are sharp only where they fall on the screen's own pixels. */
export function onWholePixel(dp: number, pixelsPerDp: number): number {
  "worklet";
  return Math.round(dp * pixelsPerDp) / pixelsPerDp;
}
