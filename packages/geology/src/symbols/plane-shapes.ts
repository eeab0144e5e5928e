/*
 * Each plane is drawn striking north and dipping east, so turning it clockwise by the strike
 * points its tick down dip. East is therefore a fault's hanging wall.
 */
import type { Measurement } from "../attributes";
import type { Attitude } from "../orientation";
import { dot, fill, flipped, line, pointToward, type Ink, type InkPoint } from "./ink";
import { ringTrack, straightTrack, trace } from "./traces";

export type Shapes = Readonly<Record<Attitude, (details: Measurement) => Ink[]>>;

export const PEN_DP = 2.6;
export const FINE_PEN_DP = 2;
const FAULT_PEN_DP = 4.6;
const HALF_LINE_DP = 16;
const LONG_HALF_LINE_DP = 21;
const TICK_DP = 8;
const SHORT_TICK_DP = 4.2;
const HUB_DP = 4;
const BALL_DP = 3.2;
const HORIZONTAL_DP = 10;

const bothSides = (...inks: Ink[]) => [...inks, ...flipped(inks, -1, 1)];
const bothEnds = (...inks: Ink[]) => [...inks, ...flipped(inks, 1, -1)];
const halfTurned = (...inks: Ink[]) => [...inks, ...flipped(inks, -1, -1)];
const closed = (points: InkPoint[]) => [...points, points[0]!];

function box(west: number, east: number, half: number): InkPoint[] {
  return [
    [west, -half],
    [east, -half],
    [east, half],
    [west, half],
  ];
}

export function regular(corners: number, radiusDp: number): InkPoint[] {
  return Array.from({ length: corners }, (_, index) =>
    pointToward((360 * index) / corners, radiusDp),
  );
}

/** Four arms, north, east, south and west. */
function cross(fromDp: number, toDp: number, widthDp = FINE_PEN_DP): Ink[] {
  return [0, 90, 180, 270].map((azimuth) =>
    line(widthDp, pointToward(azimuth, fromDp), pointToward(azimuth, toDp)),
  );
}

const ring = (radiusDp: number, widthDp = FINE_PEN_DP) => trace(ringTrack(radiusDp), widthDp);
const tick = (fromDp: number, toDp: number, widthDp = PEN_DP) =>
  line(widthDp, [fromDp, 0], [toDp, 0]);
const STRIKE_LINE = line(PEN_DP, [0, -HALF_LINE_DP], [0, HALF_LINE_DP]);

function ballTick(fromDp: number, widthDp: number): Ink[] {
  const toDp = fromDp + TICK_DP + 0.5;
  return [tick(fromDp, toDp, widthDp), dot(BALL_DP, [toDp, 0])];
}

/** The tick carried on through the strike line, and round to meet it again. */
function loop(fromDp: number, widthDp: number): Ink {
  const radiusDp = 4.6 + fromDp / 5;
  const arc = Array.from({ length: 13 }, (_, step): InkPoint => {
    const [x, y] = pointToward(-15 * step, radiusDp);
    return [x - Math.max(2, fromDp + 1), y + radiusDp];
  });
  return line(widthDp, [-fromDp, 0], ...arc, [0, 2 * radiusDp]);
}

function wayUpTick({ wayUp }: Measurement, fromDp: number, widthDp: number): Ink[] {
  if (wayUp === "upright") return ballTick(fromDp, widthDp);
  const plain = tick(fromDp, fromDp + TICK_DP, widthDp);
  return wayUp === "overturned" ? [plain, loop(fromDp, widthDp)] : [plain];
}

/** Short ticks on both sides. `ballSide` is 1 for a ball to the east, and −1 to the west. */
function verticalTicks(fromDp: number, widthDp: number, ballSide?: number): Ink[] {
  const ticks = bothSides(tick(fromDp, fromDp + SHORT_TICK_DP, widthDp));
  return ballSide ? [...ticks, ...flipped(ballTick(fromDp, widthDp), ballSide, 1)] : ticks;
}

const topSideOf = ({ wayUp }: Measurement) => wayUp && (wayUp === "upright" ? 1 : -1);

const bedding: Shapes = {
  inclined: (details) => [STRIKE_LINE, ...wayUpTick(details, 0, PEN_DP)],
  vertical: (details) => [STRIKE_LINE, ...verticalTicks(0, PEN_DP, topSideOf(details))],
  horizontal: () => [...ring(HORIZONTAL_DP), ...cross(0, HORIZONTAL_DP)],
  unmeasured: () => ring(5.5, PEN_DP),
};

const hub = ({ contactKind }: Measurement) =>
  contactKind === "intrusive" ? [dot(HUB_DP + 1)] : ring(HUB_DP);

function contactLine(details: Measurement): Ink[] {
  const isJoined = details.contactKind !== "gradational" && details.certainty !== "concealed";
  const half = straightTrack(
    isJoined ? HUB_DP : HUB_DP + 4.5,
    LONG_HALF_LINE_DP + (isJoined ? 0 : 1),
  );
  return [...halfTurned(...trace(half, FINE_PEN_DP, details)), ...hub(details)];
}

const contact: Shapes = {
  inclined: (details) => [...contactLine(details), ...wayUpTick(details, HUB_DP, FINE_PEN_DP)],
  vertical: (details) => [
    ...contactLine(details),
    ...verticalTicks(HUB_DP, FINE_PEN_DP, topSideOf(details)),
  ],
  horizontal: (details) => [
    ...trace(ringTrack(12), FINE_PEN_DP, details),
    ...cross(HUB_DP, 12),
    ...hub(details),
  ],
  unmeasured: (details) => [
    ...trace(ringTrack(9), FINE_PEN_DP, details),
    dot(details.contactKind === "intrusive" ? HUB_DP + 1 : 2.2),
  ],
};

const faultLine = (details: Measurement) =>
  trace(straightTrack(-LONG_HALF_LINE_DP, LONG_HALF_LINE_DP), FAULT_PEN_DP, details);
const FAULT_EDGE_DP = FAULT_PEN_DP / 2;
const TEETH = bothEnds(fill([0, 8], [9, 13], [0, 18]));
/** Seen from either side, the far side moves to the right: the east side goes south. */
const DEXTRAL_ARROWS = halfTurned(line(1.6, [6.5, 4.5], [6.5, 19], [10.5, 13.5]));

function strikeSlipArrows({ sense }: Measurement): Ink[] {
  if (sense === "dextral") return DEXTRAL_ARROWS;
  return sense === "sinistral" ? flipped(DEXTRAL_ARROWS, 1, -1) : [];
}

/** A dashed diamond keeps its corners, and a dotted one has a dot between them too. */
function diamond({ certainty }: Measurement): Ink[] {
  const corners = regular(4, 10);
  const toward = ([x, y]: InkPoint, [toX, toY]: InkPoint, part: number): InkPoint => [
    x + (toX - x) * part,
    y + (toY - y) * part,
  ];
  if (certainty !== "inferred" && certainty !== "concealed") return [line(3, ...closed(corners))];
  return corners.flatMap((corner, index) => {
    const [before, after] = [corners.at(index - 1)!, corners.at(index - 3)!];
    return certainty === "inferred"
      ? line(3, toward(corner, before, 0.26), corner, toward(corner, after, 0.26))
      : [dot(1.7, corner), dot(1.7, toward(corner, after, 0.5))];
  });
}

const fault: Shapes = {
  inclined: (details) => [
    ...faultLine(details),
    ...(details.sense === "normal"
      ? ballTick(FAULT_EDGE_DP, PEN_DP)
      : [tick(FAULT_EDGE_DP, FAULT_EDGE_DP + TICK_DP)]),
    ...(details.sense === "reverse" ? TEETH : strikeSlipArrows(details)),
  ],
  vertical(details) {
    const downSide = details.sense === "normal" ? 1 : details.sense === "reverse" ? -1 : undefined;
    return [
      ...faultLine(details),
      ...verticalTicks(FAULT_EDGE_DP, PEN_DP, downSide),
      ...strikeSlipArrows(details),
    ];
  },
  horizontal: (details) => [
    ...trace(ringTrack(12), FAULT_PEN_DP, details),
    ...cross(0, 12, PEN_DP),
  ],
  unmeasured: diamond,
};

const joint: Shapes = {
  inclined: () => [STRIKE_LINE, fill(...box(0, 5.5, 4.5)), tick(0, 9.5)],
  vertical: () => [STRIKE_LINE, fill(...box(-4.2, 4.2, 4.5)), ...verticalTicks(2.5, PEN_DP)],
  horizontal: (details) => [...bedding.horizontal(details), fill(...box(-3.8, 3.8, 3.8))],
  unmeasured: () => [line(PEN_DP, ...closed(box(-5.5, 5.5, 5.5)))],
};

const unmeasuredFabric = () => [line(PEN_DP, ...closed(regular(6, 8)))];
const endTick = (fromDp: number, toDp: number) =>
  line(PEN_DP, [fromDp, HALF_LINE_DP], [toDp, HALF_LINE_DP]);

const cleavage: Shapes = {
  inclined: () => [STRIKE_LINE, ...bothEnds(endTick(0, 6))],
  vertical: () => [STRIKE_LINE, ...bothEnds(endTick(-SHORT_TICK_DP, SHORT_TICK_DP))],
  horizontal: () => [
    ...cross(0, 11),
    ...bothEnds(line(FINE_PEN_DP, [-3.5, 11], [3.5, 11])),
    ...bothSides(line(FINE_PEN_DP, [11, -3.5], [11, 3.5])),
  ],
  unmeasured: unmeasuredFabric,
};

const foliation: Shapes = {
  inclined: () => [STRIKE_LINE, fill([0, -6], [9.5, 0], [0, 6])],
  vertical: () => [STRIKE_LINE, fill([0, -5.5], [7.5, 0], [0, 5.5], [-7.5, 0])],
  horizontal: (details) => [...bedding.horizontal(details), fill(...regular(4, 7))],
  unmeasured: unmeasuredFabric,
};

const openBox = (west: number, east: number) => line(FINE_PEN_DP, ...closed(box(west, east, 4.5)));

const vein: Shapes = {
  inclined: () => [STRIKE_LINE, openBox(0, 6.5), tick(6.5, 11, FINE_PEN_DP)],
  vertical: () => [
    ...bothEnds(line(PEN_DP, [0, 4.8], [0, HALF_LINE_DP])),
    openBox(-3.5, 3.5),
    ...verticalTicks(3.5, FINE_PEN_DP),
  ],
  horizontal: () => [...ring(12), ...cross(4.5, 12), openBox(-4.5, 4.5)],
  unmeasured: unmeasuredFabric,
};

export const PLANE_SHAPES = {
  bedding,
  contact,
  fault,
  joint,
  lettered: bedding,
  cleavage,
  foliation,
  vein,
};
