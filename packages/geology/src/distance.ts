import type { LatLon } from "./entities";

export type DistanceUnit = "metres" | "feet";

export const METRES_PER_FOOT = 0.3048;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance, by the haversine formula. */
export function distanceM(from: LatLon, to: LatLon): number {
  const haversine = (angleDeg: number) => Math.sin((angleDeg * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const central = haversine(to.lat - from.lat) + cosines * haversine(to.lon - from.lon);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, central)));
}

/** `4 m`, `13 ft`. */
export function formatDistance(lengthM: number, unit: DistanceUnit): string {
  const length = unit === "feet" ? lengthM / METRES_PER_FOOT : lengthM;
  const rounded = Math.abs(length) < 1 ? Number(length.toPrecision(1)) : Math.round(length);
  return `${rounded} ${unit === "feet" ? "ft" : "m"}`;
}
