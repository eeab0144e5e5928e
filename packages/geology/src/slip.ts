/*
 * A fault's slip. Looking down on a fault that strikes north and dips east:
 *
 *        | rake 0
 *        |  \ 45        the hanging wall, on the right, slides along the line:
 *        |--- 90        down it (normal) at a rake of 45, it also moves north, so sinistral
 *        |  / 135
 *        | 180
 */
import type { AttributeValue, Measurement } from "./attributes";
import { RADIANS_PER_DEGREE } from "./distance";
import { roundToTenth, strikeOf, wrapAzimuth, type Line } from "./orientation";

export type Sense = AttributeValue<"sense">;

/** Slip this close to dip or strike is named as pure. */
const PURE_WITHIN_DEG = 10;

const PARTNERS: Readonly<Record<Sense, readonly [below90: Sense, above90: Sense]>> = {
  normal: ["sinistral", "dextral"],
  reverse: ["dextral", "sinistral"],
  sinistral: ["normal", "reverse"],
  dextral: ["reverse", "normal"],
};

/** The line that a rake marks on its plane, pointing down plunge. */
export function slipLineOf({ dipAmount, dipDirection, rake }: Measurement): Line | undefined {
  if (!dipAmount || dipDirection === undefined || rake === undefined) return undefined;
  const dip = dipAmount * RADIANS_PER_DEGREE;
  const downDip = Math.sin(rake * RADIANS_PER_DEGREE);
  const fromStrike = Math.atan2(downDip * Math.cos(dip), Math.cos(rake * RADIANS_PER_DEGREE));
  return {
    plunge: roundToTenth(Math.asin(downDip * Math.sin(dip)) / RADIANS_PER_DEGREE),
    trend: wrapAzimuth(strikeOf(dipDirection) + fromStrike / RADIANS_PER_DEGREE),
  };
}

export function isDipSlip(sense: Sense): boolean {
  return sense === "normal" || sense === "reverse";
}

/** How far the rake is from pure slip of that sense, 0 to 90. */
function obliquityOf(sense: Sense, rake: number): number {
  const fromDip = Math.abs(rake - 90);
  return isDipSlip(sense) ? fromDip : 90 - fromDip;
}

/** The other sense that oblique slip has. */
export function obliquePartOf({ sense, rake }: Measurement): Sense | undefined {
  if (!sense || rake === undefined || obliquityOf(sense, rake) <= PURE_WITHIN_DEG) return undefined;
  // Slip square to its own sense has none of it, which leaves the way that it went unknown.
  if (obliquityOf(sense, rake) === 90) return undefined;
  return PARTNERS[sense][rake < 90 ? 0 : 1];
}

/** Whether the rake leaves next to no slip of the sense, as for a normal fault with a rake of 5. */
export function isSenseUnlikely({ sense, rake }: Measurement): boolean {
  return !!sense && rake !== undefined && obliquityOf(sense, rake) >= 90 - PURE_WITHIN_DEG;
}
