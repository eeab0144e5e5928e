/* The equal-area (Schmidt) net of the lower hemisphere. Its radius is 1, with x east and y south. */
import { RADIANS_PER_DEGREE } from "../distance";
import type { Plane } from "../orientation";
import { vectorOf, type UnitVector } from "./directions";

export interface NetPlace {
  readonly x: number;
  readonly y: number;
}

const CURVE_DEGREES = Array.from({ length: 61 }, (_, step) => 3 * step);
const GRID_DEGREES = Array.from({ length: 17 }, (_, step) => 10 * (step + 1));

export function netPlaceOf({ east, north, down }: UnitVector): NetPlace {
  const scale = (down < 0 ? -1 : 1) / Math.sqrt(1 + Math.abs(down));
  return { x: east * scale, y: -north * scale };
}

function placeOfRake({ dipAmount, dipDirection }: Plane, rakeDeg: number): NetPlace {
  const strike = vectorOf({ plunge: 0, trend: dipDirection - 90 });
  const dip = vectorOf({ plunge: dipAmount, trend: dipDirection });
  const along = Math.cos(rakeDeg * RADIANS_PER_DEGREE);
  const across = Math.sin(rakeDeg * RADIANS_PER_DEGREE);
  return netPlaceOf({
    east: along * strike.east + across * dip.east,
    north: along * strike.north + across * dip.north,
    down: across * dip.down,
  });
}

/** From one end of the strike to the other. A horizontal plane is the whole rim. */
export function greatCircleOf(plane: Plane): NetPlace[] {
  const turns = plane.dipAmount === 0 ? 2 : 1;
  return CURVE_DEGREES.map((rakeDeg) => placeOfRake(plane, turns * rakeDeg));
}

/** The printed net: great and small circles about the north–south axis, 10° apart. */
export function netGrid(): NetPlace[][] {
  const dippingEast = (dipAmount: number) => ({ dipAmount, dipDirection: 90 });
  return GRID_DEGREES.flatMap((angleDeg) => [
    greatCircleOf(dippingEast(angleDeg)),
    CURVE_DEGREES.map((dipDeg) => placeOfRake(dippingEast(dipDeg), angleDeg)),
  ]);
}
