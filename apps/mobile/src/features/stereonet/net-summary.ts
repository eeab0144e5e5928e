/* What the net says of one series, in words. Its figures are whole degrees: a fit is no finer. */
import {
  describeType,
  formatLine,
  formatPlane,
  wrapAzimuth,
  type Notation,
} from "@outcrop/geology";
import {
  lineAlong,
  planeWithPole,
  type AxisFit,
  type NetSeries,
  type UnitVector,
} from "@outcrop/geology/stereonet";

export interface NetFigure {
  readonly label: string;
  readonly value: string;
}

export const NO_FIT_REASONS = {
  "too-few": "Too few readings for a mean or a fold axis.",
  scattered: "Too scattered for a mean or a fold axis. Narrow the map's view or the filter.",
} as const;

export function seriesNameOf({ type, plots }: NetSeries): string {
  return plots === "poles" || describeType(type).shape === "line"
    ? type.name
    : `${type.name} ${plots}`;
}

function planeText(pole: UnitVector, notation: Notation): string {
  const { dipAmount, dipDirection } = planeWithPole(pole);
  return formatPlane(
    { dipAmount: Math.round(dipAmount), dipDirection: wrapAzimuth(Math.round(dipDirection)) },
    notation,
  );
}

function lineText(axis: UnitVector, notation: Notation): string {
  const { plunge, trend } = lineAlong(axis);
  return formatLine(
    { plunge: Math.round(plunge), trend: wrapAzimuth(Math.round(trend)) },
    notation,
  );
}

export function netFiguresOf(
  fit: AxisFit,
  { type, plots }: NetSeries,
  notation: Notation,
): NetFigure[] {
  if (!("axis" in fit)) return [];
  const [plane, line] = [planeText(fit.axis, notation), lineText(fit.axis, notation)];
  const spread = { label: "Spread", value: `±${Math.round(fit.spreadDeg)}°` };
  if (plots !== "poles") {
    return fit.pattern === "cluster"
      ? [{ label: "Mean line", value: line }, spread]
      : [{ label: "Best-fit plane", value: plane }, spread];
  }
  return fit.pattern === "cluster"
    ? [{ label: "Mean plane", value: plane }, spread]
    : [
        { label: describeType(type).isFracture ? "Intersection" : "Fold axis", value: line },
        { label: "Best-fit circle", value: plane },
        spread,
      ];
}
