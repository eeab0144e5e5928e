import type { Measurement } from "./attributes";
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "./distance";
import type {
  BuiltInKind,
  Formation,
  FormationLinks,
  MappingArea,
  OutcropRecord,
} from "./entities";
import { wrapAzimuth } from "./orientation";
import { observedTimeOf } from "./time";

/*
 * A made-up dome, long to the north-east. Beds dip away from its crest, more steeply outward, and
 * are overturned at the foot of the south-east limb. A place on it is a `ring`, from 0 at the
 * crest to 4 at the edge, and an angle round that ring from the long axis.
 */
const CREST = { lat: 38.7341, lon: -109.5221 };
const AXIS_DEG = 55;
const RING_LENGTH_M = 250;
const RING_WIDTH_M = 190;
const MINUTES_BETWEEN_STOPS = 9;

const UNITS_YOUNGEST_FIRST = [
  ["Basin Shale", "#2E9E5B", "Grey marine shale that forms slopes"],
  ["Rim Sandstone", "#F2C12E", "Cross-bedded sandstone that forms a hogback"],
  ["Painted Mudstone", "#8E4EC6", "Purple and green mudstone with channel sands"],
  ["Core Sandstone", "#E4502A", "Massive red dune sandstone"],
] as const;

interface Stop extends Measurement {
  readonly typeId: BuiltInKind;
  readonly ring: number;
  readonly roundDeg: number;
  readonly notes?: string;
}

function bed(typeId: BuiltInKind, ring: number, roundDeg: number, notes?: string): Stop {
  const round = roundDeg * RADIANS_PER_DEGREE;
  const outward = Math.atan2(Math.sin(round) / RING_WIDTH_M, Math.cos(round) / RING_LENGTH_M);
  const tiltDeg = Math.round(9 + ring * (9 + 18 * Math.max(0, Math.sin(round)) ** 6));
  const overturned = tiltDeg > 90;
  const dipDirection = wrapAzimuth(
    Math.round(AXIS_DEG + outward / RADIANS_PER_DEGREE) + (overturned ? 180 : 0),
  );
  return {
    typeId,
    ring,
    roundDeg,
    notes,
    wayUp: overturned ? "overturned" : undefined,
    dipDirection,
    dipAmount: overturned ? 180 - tiltDeg : tiltDeg,
  };
}

function bedsRound(ring: number, count: number): Stop[] {
  return Array.from({ length: count }, (_, step) =>
    bed("bedding", ring, (90 + (step * 360) / count) % 360),
  );
}

const STOPS: readonly Stop[] = [
  {
    typeId: "bedding",
    ring: 0,
    roundDeg: 0,
    dipAmount: 0,
    dipDirection: 0,
    notes: "Flat-lying at the crest.",
  },
  ...bedsRound(0.75, 5),
  ...bedsRound(1.6, 9),
  ...bedsRound(2.55, 12),
  ...bedsRound(3.5, 15),
  bed("contact", 2, 30, "Sharp, with a pebble lag."),
  bed("contact", 2, 190),
  bed("contact", 3, 284, "Gradational over two metres."),
  bed("contact", 3, 134),
  {
    typeId: "fault",
    ring: 2.05,
    roundDeg: 346,
    dipAmount: 64,
    dipDirection: 70,
    notes: "Ten centimetres of gouge.",
  },
  { typeId: "fault", ring: 3, roundDeg: 316, dipAmount: 68, dipDirection: 74 },
  { typeId: "joint", ring: 1.2, roundDeg: 270, dipAmount: 90, dipDirection: 235 },
  {
    typeId: "joint",
    ring: 2.1,
    roundDeg: 228,
    dipAmount: 81,
    dipDirection: 325,
    notes: "Half a metre apart, iron-stained.",
  },
  { typeId: "joint", ring: 2.1, roundDeg: 108, dipAmount: 84, dipDirection: 240 },
  { typeId: "other", ring: 1.2, roundDeg: 350, notes: "Spring at the foot of the mudstone." },
  { typeId: "other", ring: 3.1, roundDeg: 198, notes: "Oyster bed. Sample taken." },
];

function placeOf({ ring, roundDeg }: Stop) {
  const alongM = ring * RING_LENGTH_M * Math.cos(roundDeg * RADIANS_PER_DEGREE);
  const acrossM = ring * RING_WIDTH_M * Math.sin(roundDeg * RADIANS_PER_DEGREE);
  const axis = AXIS_DEG * RADIANS_PER_DEGREE;
  const northDeg = (alongM * Math.cos(axis) - acrossM * Math.sin(axis)) / METRES_PER_DEGREE;
  const eastDeg = (alongM * Math.sin(axis) + acrossM * Math.cos(axis)) / METRES_PER_DEGREE;
  const lon = CREST.lon + eastDeg / Math.cos(CREST.lat * RADIANS_PER_DEGREE);
  return { lat: Number((CREST.lat + northDeg).toFixed(6)), lon: Number(lon.toFixed(6)) };
}

export function sampleArea(newId: () => string, now: Date) {
  const stamps = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const area: MappingArea = { id: newId(), name: "Sample Dome (made up)", ...stamps };
  const formations = UNITS_YOUNGEST_FIRST.map(
    ([name, colorHex, description], sortOrder): Formation => ({
      id: newId(),
      areaId: area.id,
      name,
      colorHex,
      description,
      sortOrder,
    }),
  );
  const unitAt = (ring: number) => formations.at(-1 - Math.floor(ring))?.id;
  const linksOf = ({ typeId, ring }: Stop): FormationLinks =>
    typeId === "contact"
      ? { upperFormationId: unitAt(ring), lowerFormationId: unitAt(ring - 1) }
      : { formationId: unitAt(ring) };

  const walk = [...STOPS].sort((a, b) => a.roundDeg - b.roundDeg);
  const records = walk.map((stop, index): OutcropRecord => ({
    id: newId(),
    areaId: area.id,
    typeId: stop.typeId,
    name: `SD-${String(index + 1).padStart(3, "0")}`,
    ...placeOf(stop),
    locationSource: "manual",
    ...observedTimeOf(
      new Date(now.getTime() - (walk.length - index) * MINUTES_BETWEEN_STOPS * 60_000),
    ),
    dipAmount: stop.dipAmount,
    dipDirection: stop.dipDirection,
    wayUp: stop.wayUp,
    ...linksOf(stop),
    notes: stop.notes,
    ...stamps,
  }));
  return { area, formations, records };
}
