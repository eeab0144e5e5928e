/*
 * A made-up dome, long to the north-east. Beds dip away from its crest, more steeply outward, and
 * are overturned at the foot of the south-east limb. A place on it is a `ring`, from 0 at the
 * crest to 4 at the edge, and an angle round that ring from the long axis.
 */
import type { Measurement } from "../attributes";
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "../distance";
import type { LatLon } from "../entities";
import { wrapAzimuth } from "../orientation";

export interface DomePlace {
  readonly ring: number;
  readonly roundDeg: number;
}

const CREST = { lat: 38.7341, lon: -109.5221 };
const AXIS_DEG = 55;
const RING_LENGTH_M = 250;
const RING_WIDTH_M = 190;

export function beddingAt({ ring, roundDeg }: DomePlace): Measurement {
  if (ring === 0) return { dipAmount: 0, dipDirection: 0 };
  const round = roundDeg * RADIANS_PER_DEGREE;
  const outward = Math.atan2(Math.sin(round) / RING_WIDTH_M, Math.cos(round) / RING_LENGTH_M);
  const outwardDeg = Math.round(AXIS_DEG + outward / RADIANS_PER_DEGREE);
  const tiltDeg = Math.round(9 + ring * (9 + 18 * Math.max(0, Math.sin(round)) ** 6));
  return tiltDeg > 90
    ? { dipAmount: 180 - tiltDeg, dipDirection: wrapAzimuth(outwardDeg + 180), wayUp: "overturned" }
    : { dipAmount: tiltDeg, dipDirection: wrapAzimuth(outwardDeg) };
}

export function latLonOnDome({ ring, roundDeg }: DomePlace): LatLon {
  const alongM = ring * RING_LENGTH_M * Math.cos(roundDeg * RADIANS_PER_DEGREE);
  const acrossM = ring * RING_WIDTH_M * Math.sin(roundDeg * RADIANS_PER_DEGREE);
  const axis = AXIS_DEG * RADIANS_PER_DEGREE;
  const northDeg = (alongM * Math.cos(axis) - acrossM * Math.sin(axis)) / METRES_PER_DEGREE;
  const eastDeg = (alongM * Math.sin(axis) + acrossM * Math.cos(axis)) / METRES_PER_DEGREE;
  const lon = CREST.lon + eastDeg / Math.cos(CREST.lat * RADIANS_PER_DEGREE);
  return { lat: Number((CREST.lat + northDeg).toFixed(6)), lon: Number(lon.toFixed(6)) };
}
