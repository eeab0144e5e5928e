/* Readings as a geologist writes them. */
import type { Measurement } from "./attributes";
import {
  attitudeOf,
  compassPointOf,
  roundToTenth,
  strikeOf,
  type Line,
  type Plane,
} from "./orientation";

/** The same plane is `030 / 30 SE`, `120 / 30` and `N30E 30SE`. */
export const NOTATIONS = ["strike-dip", "dip-direction", "quadrant"] as const;
export type Notation = (typeof NOTATIONS)[number];

/** `030`, `030.5`. */
export function formatAzimuth(azimuthDeg: number): string {
  return String(azimuthDeg).padStart(Number.isInteger(azimuthDeg) ? 3 : 5, "0");
}

/** `N30E`, `S40W`. */
function formatQuadrant(azimuthDeg: number): string {
  const fromNorth = Math.min(azimuthDeg, 360 - azimuthDeg);
  const [pole, angle] = fromNorth <= 90 ? ["N", fromNorth] : ["S", 180 - fromNorth];
  return `${pole}${roundToTenth(angle)}${azimuthDeg <= 180 ? "E" : "W"}`;
}

/** A direction on its own: `210` or `S30W`. */
export function formatDirection(azimuthDeg: number, notation: Notation): string {
  return notation === "quadrant" ? formatQuadrant(azimuthDeg) : formatAzimuth(azimuthDeg);
}

/** A vertical plane has no side. Empty when not measured. */
export function formatPlane(plane: Partial<Plane>, notation: Notation): string {
  const { dipAmount, dipDirection = 0 } = plane;
  const attitude = attitudeOf(plane);
  if (attitude === "unmeasured") return "";
  if (attitude === "horizontal") return "Horizontal";
  if (notation === "dip-direction") return `${formatAzimuth(dipDirection)} / ${dipAmount}`;
  const strike = strikeOf(dipDirection);
  const side = attitude === "vertical" ? "" : compassPointOf(dipDirection);
  if (notation === "strike-dip") return `${formatAzimuth(strike)} / ${dipAmount} ${side}`.trim();
  const northernEnd = strike > 90 && strike <= 270 ? (strike + 180) % 360 : strike;
  return `${formatQuadrant(northernEnd)} ${dipAmount}${side}`;
}

/** Plunge and trend: `20 → 357`. Empty when not measured. */
export function formatLine({ plunge, trend }: Partial<Line>, notation: Notation): string {
  if (plunge === undefined || trend === undefined) return "";
  return `${plunge} → ${formatDirection(trend, notation)}`;
}

/** The record's plane or line, or both if it holds both. Empty when not measured. */
export function formatReading(measurement: Measurement, notation: Notation): string {
  return [formatPlane(measurement, notation), formatLine(measurement, notation)]
    .filter(Boolean)
    .join(", ");
}
