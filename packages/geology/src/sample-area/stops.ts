/* What was seen on a day's walk round the dome. */
import type { Measurement } from "../attributes";
import { distanceM } from "../distance";
import type { BuiltInKind } from "../entities";
import { beddingAt, latLonOnDome, type DomePlace } from "./dome";

export const SAMPLE_SYMBOLS = ["cleavage", "hinge", "sample"] as const;

export interface Observation extends Measurement {
  readonly type: BuiltInKind | (typeof SAMPLE_SYMBOLS)[number];
  readonly notes?: string;
}

interface Stop extends DomePlace {
  readonly observations: readonly Observation[];
}

/** Beds and contacts lie as the dome does there. */
function stop(ring: number, roundDeg: number, ...seen: Observation[]): Stop {
  const observations = seen.map((each) =>
    each.type === "bedding" || each.type === "contact"
      ? { ...beddingAt({ ring, roundDeg }), ...each }
      : each,
  );
  return { ring, roundDeg, observations };
}

function plane(
  type: Observation["type"],
  dipAmount: number,
  dipDirection: number,
  more?: Partial<Observation>,
): Observation {
  return { type, dipAmount, dipDirection, ...more };
}

function bedsRound(ring: number, count: number, details?: Measurement): Stop[] {
  return Array.from({ length: count }, (_, step) =>
    stop(ring, (90 + (step * 360) / count) % 360, { type: "bedding", ...details }),
  );
}

const SIGHTS = [
  stop(0, 0, { type: "bedding", notes: "Flat-lying at the crest." }),
  stop(
    3.95,
    131,
    { type: "bedding" },
    plane("cleavage", 68, 325, { notes: "Spaced, in the shale only." }),
    { type: "hinge", plunge: 18, trend: 232, notes: "Minor fold, verging to the crest." },
  ),
  stop(
    3.95,
    270,
    { type: "bedding" },
    plane("joint", 88, 52),
    plane("joint", 47, 146),
    plane("joint", 76, 100),
  ),
  stop(2, 30, { type: "contact", contactKind: "unconformity", notes: "Sharp, with a pebble lag." }),
  stop(2, 190, { type: "contact", contactKind: "unconformity" }),
  stop(3, 284, { type: "contact", contactKind: "gradational", notes: "Over two metres." }),
  stop(3, 134, { type: "contact", certainty: "inferred" }),
  stop(
    2.05,
    346,
    plane("fault", 64, 70, { sense: "normal", rake: 55, notes: "Ten centimetres of gouge." }),
  ),
  stop(3, 316, plane("fault", 82, 24, { sense: "dextral" })),
  stop(1.2, 270, plane("joint", 90, 235)),
  stop(2.1, 228, plane("joint", 81, 325, { notes: "Half a metre apart, iron-stained." })),
  stop(2.1, 108, plane("joint", 84, 240)),
  stop(1.2, 350, { type: "other", notes: "Spring at the foot of the mudstone." }),
  stop(3.1, 198, { type: "sample", notes: "Oyster bed." }),
];

/** Beds outrank the rest on the map, so they keep this far off, and twice as far from a station. */
const ROOM_M = 200;

function leavesRoom(bed: Stop): boolean {
  return SIGHTS.every(
    (sight) =>
      distanceM(latLonOnDome(bed), latLonOnDome(sight)) >
      ROOM_M * Math.min(2, sight.observations.length),
  );
}

const BEDS = [
  ...bedsRound(0.95, 4, { wayUp: "upright" }),
  ...bedsRound(1.5, 7),
  ...bedsRound(2.6, 10),
  ...bedsRound(3.6, 14),
];

export const STOPS: readonly Stop[] = [...SIGHTS, ...BEDS.filter(leavesRoom)].sort(
  (a, b) => a.roundDeg - b.roundDeg,
);
