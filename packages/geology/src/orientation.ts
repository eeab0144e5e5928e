/*
 * Azimuths are degrees clockwise from true north. Strike follows the right-hand rule: looking
 * along strike, the plane dips to the right.
 *
 *        N  strike 000
 *        |
 *        |-- dip direction 090
 *        |
 */
import type { Measurement, RecordKind } from "./entities";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

export type Attitude = "unmeasured" | "horizontal" | "inclined" | "vertical";

export function roundToTenth(angleDeg: number): number {
  return Math.round(angleDeg * 10) / 10;
}

/** Rounds to 0.1° and wraps into 0 to 359.9. Working in whole tenths keeps the result exact. */
export function wrapAzimuth(azimuthDeg: number): number {
  return (((Math.round(azimuthDeg * 10) % 3600) + 3600) % 3600) / 10;
}

export function strikeOf(dipDirectionDeg: number): number {
  return wrapAzimuth(dipDirectionDeg - 90);
}

export function dipDirectionOf(strikeDeg: number): number {
  return wrapAzimuth(strikeDeg + 90);
}

/** The smaller angle between two azimuths, 0 to 180. */
export function angleBetween(aDeg: number, bDeg: number): number {
  const turn = wrapAzimuth(aDeg - bDeg);
  return Math.min(turn, wrapAzimuth(-turn));
}

function compassPointOf(azimuthDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(azimuthDeg / 45)] ?? "N";
}

export function attitudeOf({ dipAmount, dipDirection }: Measurement): Attitude {
  if (dipAmount === undefined || dipDirection === undefined) return "unmeasured";
  if (dipAmount === 0) return "horizontal";
  return dipAmount === 90 ? "vertical" : "inclined";
}

export function canBeOverturned(kind: RecordKind, measurement: Measurement): boolean {
  return kind === "bedding" && attitudeOf(measurement) === "inclined";
}

/** `030`, `030.5`. */
export function formatAzimuth(azimuthDeg: number): string {
  return String(azimuthDeg).padStart(Number.isInteger(azimuthDeg) ? 3 : 5, "0");
}

/** Strike / dip and side: `030 / 30 SE`, `030 / 90`, `Horizontal`; empty when not measured. */
export function formatReading(measurement: Measurement): string {
  const { dipAmount, dipDirection = 0 } = measurement;
  const attitude = attitudeOf(measurement);
  if (attitude === "unmeasured") return "";
  if (attitude === "horizontal") return "Horizontal";
  const reading = `${formatAzimuth(strikeOf(dipDirection))} / ${dipAmount}`;
  return attitude === "vertical" ? reading : `${reading} ${compassPointOf(dipDirection)}`;
}
