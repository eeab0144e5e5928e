import type { LatLon } from "@outcrop/geology";
import { latLonOf, toWorld, worldSizeDp, type Camera, type Viewport } from "./camera-math";

/** In degrees. Across the 180° meridian, `west` is the greater. */
export interface Bounds {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

export function visibleBounds(camera: Camera, viewport: Viewport): Bounds {
  const cornerAt = (x: number, y: number) => latLonOf(toWorld({ x, y }, camera, viewport));
  const [first, last] = [cornerAt(0, 0), cornerAt(viewport.width, viewport.height)];
  const goesRound = viewport.width >= worldSizeDp(camera.zoom);
  return {
    south: last.lat,
    west: goesRound ? -180 : first.lon,
    north: first.lat,
    east: goesRound ? 180 : last.lon,
  };
}

export function isInBounds({ lat, lon }: LatLon, { south, west, north, east }: Bounds): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

/** The box round some places, across the 180° meridian if that is shorter. */
export function boundsOf(places: readonly LatLon[]): Bounds {
  let [south, west, pacificWest] = [Infinity, Infinity, Infinity];
  let [north, east, pacificEast] = [-Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of places) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lon >= 0 && lon < pacificWest) pacificWest = lon;
    if (lon < 0 && lon > pacificEast) pacificEast = lon;
  }
  const crosses = west < 0 && east >= 0 && pacificEast + 360 - pacificWest < east - west;
  return crosses
    ? { south, west: pacificWest, north, east: pacificEast }
    : { south, west, north, east };
}
