/*
 * Azimuths are degrees clockwise from true north. Strike follows the right-hand rule: looking
 * along strike, the plane dips to the right.
 *
 *        N  strike 000
 *        |
 *        |-- dip direction 090
 *        |
 */
const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface Plane {
  readonly dipAmount: number;
  readonly dipDirection: number;
}

/** It plunges downward toward its trend. */
export interface Line {
  readonly plunge: number;
  readonly trend: number;
}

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

export function compassPointOf(azimuthDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(wrapAzimuth(azimuthDeg) / 45)] ?? "N";
}

function attitudeAt(steepnessDeg: number | undefined, azimuthDeg: number | undefined): Attitude {
  if (steepnessDeg === undefined || azimuthDeg === undefined) return "unmeasured";
  if (steepnessDeg === 0) return "horizontal";
  return steepnessDeg === 90 ? "vertical" : "inclined";
}

export function attitudeOf({ dipAmount, dipDirection }: Partial<Plane>): Attitude {
  return attitudeAt(dipAmount, dipDirection);
}

export function lineAttitudeOf({ plunge, trend }: Partial<Line>): Attitude {
  return attitudeAt(plunge, trend);
}
