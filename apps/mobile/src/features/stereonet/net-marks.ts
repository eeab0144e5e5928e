/* The marks that tell one series of the net from another, as SVG paths in dp. */
import { describeType, type BuiltInKind, type RecordType } from "@outcrop/geology";
import type { NetPlace, NetSeries } from "@outcrop/geology/stereonet";

type Corner = readonly [x: number, y: number];

/** Corners evenly round the centre, the first straight up, taking the radii in turn. */
function corners(count: number, ...radii: number[]): Corner[] {
  return Array.from({ length: count }, (_, index) => {
    const [angle, radius = 0] = [(2 * Math.PI * index) / count, radii[index % radii.length]];
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
}

const turnedEighth = (shape: Corner[]) =>
  shape.map(([x, y]): Corner => [(x - y) / Math.SQRT2, (x + y) / Math.SQRT2]);

/** In steps from the centre, so that the same text draws it anywhere. */
function stepsOf(shape: readonly Corner[]): string {
  const steps = shape.map(([x, y], index) => {
    const [lastX, lastY] = shape[index - 1] ?? [0, 0];
    return `${(x - lastX).toFixed(2)} ${(y - lastY).toFixed(2)}`;
  });
  return `m${steps.join("l")}z`;
}

const BUILT_IN_MARKS: Readonly<Record<BuiltInKind, string>> = {
  bedding: "m-4 0a4 4 0 1 1 8 0a4 4 0 1 1 -8 0z",
  contact: "m-5.5 -2.2h11v4.4h-11z",
  fault: stepsOf(corners(4, 6.2, 4.6)),
  joint: stepsOf(turnedEighth(corners(4, 5.2))),
  other: stepsOf(corners(8, 6.2, 2.4)),
};
const CUSTOM_MARKS = [
  stepsOf(corners(3, 6)),
  stepsOf(corners(10, 6.6, 2.9)),
  "m-2.2 -5.5h4.4v11h-4.4z",
  "m-5.5 2.5a5.5 5.5 0 0 1 11 0z",
  "m-4.5 -4.5h9l-3.5 4.5l3.5 4.5h-9l3.5 -4.5z",
];
const SLIP_MARK = stepsOf(corners(3, -6));
const OTHER_LINE_MARK = stepsOf(turnedEighth(corners(8, 6.6, 2.4)));

export function netMarkOf({ type, plots }: NetSeries, types: readonly RecordType[]): string {
  if (plots === "slip lines") return SLIP_MARK;
  if (plots === "lines" && describeType(type).shape !== "line") return OTHER_LINE_MARK;
  if (type.kind !== "custom") return BUILT_IN_MARKS[type.kind];
  const place = types.filter(({ builtIn }) => !builtIn).findIndex(({ id }) => id === type.id);
  return CUSTOM_MARKS[place] ?? BUILT_IN_MARKS.other;
}

function coordinatesOf({ x, y }: NetPlace, radiusDp: number): string {
  return `${(x * radiusDp).toFixed(1)} ${(y * radiusDp).toFixed(1)}`;
}

export function marksPath(mark: string, places: readonly NetPlace[], radiusDp: number): string {
  return places.map((place) => `M${coordinatesOf(place, radiusDp)}${mark}`).join("");
}

export function curvePath(places: readonly NetPlace[], radiusDp: number): string {
  return `M${places.map((place) => coordinatesOf(place, radiusDp)).join("L")}`;
}
