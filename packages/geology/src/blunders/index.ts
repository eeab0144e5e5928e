/*
 * The usual blunders with a compass turn a dip direction by a right angle or two: the strike is
 * typed for it, or the wrong end of the needle is read.
 *
 * Among beds dipping 80 toward 301, a reading of 80 toward 212 has its pole 87° from theirs.
 * Turned by 90° it lies 1° from them. That is far closer, so 302 is offered.
 */
import { distanceM } from "../distance";
import type { LatLon } from "../entities";
import { NEARBY_M } from "../nearby";
import type { Plane } from "../orientation";
import { angleBetweenAxes, poleOf } from "../stereonet/directions";

const NEIGHBOURS = { most: 5, fewest: 3 };
/** A reading this close to any neighbour agrees with it. */
const AGREES_WITHIN_DEG = 12;
/** The turned reading must lie this close to the neighbours, at the median… */
const FITS_WITHIN_DEG = 20;
/** …and this many times closer than it was, so that scattered beds need stronger evidence. */
const TIMES_CLOSER = 3;
const TURNS_DEG = [90, 180, 270] as const;

export type BlunderTurn = (typeof TURNS_DEG)[number];

/** The measured planes that a reading at `place` is held against. Of two as near, the later counts. */
export function neighboursOf(
  place: LatLon,
  readings: readonly (LatLon & Partial<Plane>)[],
): Plane[] {
  const near: (Plane & { awayM: number; index: number })[] = [];
  readings.forEach((reading, index) => {
    const { dipAmount, dipDirection } = reading;
    const awayM = distanceM(place, reading);
    if (dipAmount !== undefined && dipDirection !== undefined && awayM <= NEARBY_M)
      near.push({ dipAmount, dipDirection, awayM, index });
  });
  return near.sort((a, b) => a.awayM - b.awayM || b.index - a.index).slice(0, NEIGHBOURS.most);
}

function medianOf(ascending: readonly number[]): number {
  const middle = (ascending.length - 1) / 2;
  return (ascending[Math.floor(middle)]! + ascending[Math.ceil(middle)]!) / 2;
}

/** The clockwise turn that would bring a reading into line, if it disagrees in just that way. */
export function blunderTurnOf(plane: Plane, neighbours: readonly Plane[]): BlunderTurn | undefined {
  if (neighbours.length < NEIGHBOURS.fewest) return undefined;
  function anglesAfter(turnDeg: number): number[] {
    const pole = poleOf({ dipAmount: plane.dipAmount, dipDirection: plane.dipDirection + turnDeg });
    return neighbours.map((other) => angleBetweenAxes(pole, poleOf(other))).sort((a, b) => a - b);
  }
  const asTyped = anglesAfter(0);
  const best = TURNS_DEG.map((turn) => ({ turn, offDeg: medianOf(anglesAfter(turn)) })).reduce(
    (one, other) => (other.offDeg < one.offDeg ? other : one),
  );
  const disagrees = Math.min(...asTyped) > Math.max(AGREES_WITHIN_DEG, best.offDeg);
  const fits = best.offDeg <= FITS_WITHIN_DEG && best.offDeg * TIMES_CLOSER < medianOf(asTyped);
  return disagrees && fits ? best.turn : undefined;
}
