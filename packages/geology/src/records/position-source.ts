import { formatDistance, type DistanceUnit } from "../distance";
import type { Position } from "../entities";

const SOURCE_NAMES = { gps: "GPS", manual: "Manual", none: "Unknown" } as const;

/** How a position was got: `GPS ±4 m`, `Manual`, `Unknown`. */
export function formatPositionSource(
  source: Position["locationSource"],
  accuracyM: number | undefined,
  unit: DistanceUnit,
): string {
  return accuracyM === undefined
    ? SOURCE_NAMES[source]
    : `${SOURCE_NAMES[source]} ±${formatDistance(accuracyM, unit)}`;
}
