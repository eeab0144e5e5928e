/* The strokes and fills that glyphs are made of, in dp about the record's position, with y down. */
import { RADIANS_PER_DEGREE } from "../distance";

export type InkPoint = readonly [x: number, y: number];

/** A line has round caps and joins, so one of a single point is a dot. */
export type Ink =
  | { readonly kind: "line"; readonly points: readonly InkPoint[]; readonly widthDp: number }
  | { readonly kind: "fill"; readonly points: readonly InkPoint[] };

export interface InkDisc {
  readonly xDp: number;
  readonly yDp: number;
  readonly radiusDp: number;
}

export interface Glyph {
  readonly key: string;
  /** SVG paths, one for each width, drawn with round caps and joins. */
  readonly strokes: readonly { readonly path: string; readonly widthDp: number }[];
  /** An SVG path, filled. May be empty. */
  readonly fillPath: string;
  /** The ink's convex hull is exactly that of these discs. */
  readonly discs: readonly InkDisc[];
  /** No ink lies further than this from the position. */
  readonly radiusDp: number;
  /** How far the ink reaches to the east and west, for placing labels clear of it. */
  readonly downDipDp: number;
  readonly upDipDp: number;
}

export function line(widthDp: number, ...points: InkPoint[]): Ink {
  return { kind: "line", points, widthDp };
}

export function dot(radiusDp: number, at: InkPoint = [0, 0]): Ink {
  return line(2 * radiusDp, at);
}

export function fill(...points: InkPoint[]): Ink {
  return { kind: "fill", points };
}

export function pointToward(azimuthDeg: number, distanceDp: number): InkPoint {
  const angle = azimuthDeg * RADIANS_PER_DEGREE;
  return [distanceDp * Math.sin(angle), -distanceDp * Math.cos(angle)];
}

/** Multiplies every x and y: −1 and 1 mirror in the strike line, and −1 and −1 turn half round. */
export function flipped(inks: readonly Ink[], xSign: number, ySign: number): Ink[] {
  return inks.map((ink) => ({
    ...ink,
    points: ink.points.map(([x, y]) => [x * xSign, y * ySign]),
  }));
}

function coordinatesOf(point: InkPoint): string {
  return point.map((dp) => Number(dp.toFixed(2))).join(" ");
}

function pathThrough(points: readonly InkPoint[]): string {
  return `M${points.map(coordinatesOf).join("L")}`;
}

/** Every filled shape winds clockwise, so that two which overlap leave no hole. */
function polygonPath(points: readonly InkPoint[]): string {
  const area = points.reduce((sum, [x, y], index) => {
    const [lastX, lastY] = points.at(index - 1)!;
    return sum + lastX * y - x * lastY;
  }, 0);
  return `${pathThrough(area < 0 ? [...points].reverse() : points)}Z`;
}

function circlePath([x, y]: InkPoint, radius: number): string {
  const [west, east] = [coordinatesOf([x - radius, y]), coordinatesOf([x + radius, y])];
  return `M${west}A${radius} ${radius} 0 1 1 ${east}A${radius} ${radius} 0 1 1 ${west}Z`;
}

export function glyphFrom(key: string, inks: readonly Ink[]): Glyph {
  const pathsByWidth = new Map<number, string>();
  let fillPath = "";
  for (const ink of inks) {
    if (ink.kind === "fill") fillPath += polygonPath(ink.points);
    else if (ink.points.length === 1) fillPath += circlePath(ink.points[0]!, ink.widthDp / 2);
    else
      pathsByWidth.set(
        ink.widthDp,
        (pathsByWidth.get(ink.widthDp) ?? "") + pathThrough(ink.points),
      );
  }
  const discs = inks.flatMap((ink) =>
    ink.points.map(([xDp, yDp]) => ({
      xDp,
      yDp,
      radiusDp: ink.kind === "line" ? ink.widthDp / 2 : 0,
    })),
  );
  const reach = (along: (disc: InkDisc) => number) =>
    Math.max(...discs.map((disc) => along(disc) + disc.radiusDp));
  return {
    key,
    strokes: Array.from(pathsByWidth, ([widthDp, path]) => ({ path, widthDp })),
    fillPath,
    discs,
    radiusDp: reach(({ xDp, yDp }) => Math.hypot(xDp, yDp)),
    downDipDp: reach(({ xDp }) => xDp),
    upDipDp: reach(({ xDp }) => -xDp),
  };
}
