/* Planes and lines as unit vectors. Each is an axis: it and its opposite are the same reading. */
import { RADIANS_PER_DEGREE } from "../distance";
import { roundToTenth, wrapAzimuth, type Line, type Plane } from "../orientation";

export interface UnitVector {
  readonly east: number;
  readonly north: number;
  readonly down: number;
}

function toward(plungeDeg: number, trendDeg: number): UnitVector {
  const level = Math.cos(plungeDeg * RADIANS_PER_DEGREE);
  return {
    east: level * Math.sin(trendDeg * RADIANS_PER_DEGREE),
    north: level * Math.cos(trendDeg * RADIANS_PER_DEGREE),
    down: Math.sin(plungeDeg * RADIANS_PER_DEGREE),
  };
}

export function vectorOf({ plunge, trend }: Line): UnitVector {
  return toward(plunge, trend);
}

/** The downward normal, which plunges away from the dip direction. */
export function poleOf({ dipAmount, dipDirection }: Plane): UnitVector {
  return toward(90 - dipAmount, dipDirection + 180);
}

export function lineAlong({ east, north, down }: UnitVector): Line {
  const sign = down < 0 ? -1 : 1;
  return {
    plunge: roundToTenth(Math.atan2(Math.abs(down), Math.hypot(east, north)) / RADIANS_PER_DEGREE),
    trend: wrapAzimuth(Math.atan2(sign * east, sign * north) / RADIANS_PER_DEGREE),
  };
}

export function planeWithPole(pole: UnitVector): Plane {
  const { plunge, trend } = lineAlong(pole);
  return { dipAmount: roundToTenth(90 - plunge), dipDirection: wrapAzimuth(trend + 180) };
}

export function cosineBetweenAxes(a: UnitVector, b: UnitVector): number {
  return Math.abs(a.east * b.east + a.north * b.north + a.down * b.down);
}

/** In degrees, 0 to 90. */
export function angleBetweenAxes(a: UnitVector, b: UnitVector): number {
  return Math.acos(Math.min(1, cosineBetweenAxes(a, b))) / RADIANS_PER_DEGREE;
}
