import {
  angleBetween,
  dipDirectionOf,
  formatAzimuth,
  parseTypedNumber,
  wrapAzimuth,
  type Measurement,
} from "@outcrop/geology";
import { meansBlank } from "../text/cell-text";

export interface AngleCells {
  readonly dip: string;
  readonly dipDirection: string;
  readonly strike: string;
  readonly dipSide: string;
}

export interface AngleReading extends Measurement {
  /** Why the row cannot be used. Angles out of range are left to the record's rules. */
  readonly problem?: string;
  readonly warning?: string;
  /** The direction holds only if the file's strikes follow the right-hand rule. */
  readonly assumesRightHandRule?: boolean;
}

const SIDES = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const QUADRANT_BEARING = /^([NS]) ?([\d.,]+)[°º]? ?([EW])$/i;
const DIP_WITH_SIDE = /^([\d.,]+)[°º]? ?([NSEW]{1,3})$/i;
/** A side further than this from both perpendiculars lies too nearly along the strike. */
const SIDE_TOLERANCE_DEG = 67.5;
const STRIKE_TOLERANCE_DEG = 2;

function readAngle(text: string): number | undefined {
  const plain = parseTypedNumber(text);
  if (!Number.isNaN(plain)) return plain;
  return meansBlank(text) ? undefined : (parseTypedNumber(text.replace(/[°º]$/, "")) ?? NaN);
}

/** `320`, or the same as a quadrant bearing, `N40W`. */
function readBearing(text: string): number | undefined {
  const plain = readAngle(text);
  const [, from, angle = "", toward] =
    (Number.isNaN(plain) && QUADRANT_BEARING.exec(text.toUpperCase())) || [];
  const turnDeg = parseTypedNumber(angle);
  if (turnDeg === undefined || turnDeg > 90) return plain;
  const isClockwise = (from === "N") === (toward === "E");
  return wrapAzimuth((from === "N" ? 0 : 180) + (isClockwise ? turnDeg : -turnDeg));
}

function azimuthOfSide(text: string): number | undefined {
  const letters = text.toUpperCase().replace(/ORTH|OUTH|AST|EST|[ -]/g, "");
  return SIDES.includes(letters) ? SIDES.indexOf(letters) * 22.5 : undefined;
}

function directionFromStrike(strikeDeg: number, side: string): AngleReading {
  const rightDeg = dipDirectionOf(strikeDeg);
  if (meansBlank(side)) return { dipDirection: rightDeg, assumesRightHandRule: true };
  const sideDeg = azimuthOfSide(side);
  if (sideDeg === undefined)
    return { problem: `Dip side must be a compass point such as SE, found ${side}` };
  const dipDirection = [rightDeg, wrapAzimuth(rightDeg + 180)].find(
    (each) => angleBetween(each, sideDeg) <= SIDE_TOLERANCE_DEG,
  );
  return dipDirection === undefined
    ? {
        problem: `A plane that strikes ${formatAzimuth(wrapAzimuth(strikeDeg))} cannot dip ${side}`,
      }
    : { dipDirection };
}

/** Dip direction wins where a row has it. Otherwise it comes from the strike and the side. */
export function readAngles(cells: AngleCells): AngleReading {
  const plainDip = readAngle(cells.dip);
  const [, dipDigits, sideInDip] = (Number.isNaN(plainDip) && DIP_WITH_SIDE.exec(cells.dip)) || [];
  const dipAmount = dipDigits === undefined ? plainDip : parseTypedNumber(dipDigits);
  const dipDirection = readBearing(cells.dipDirection);
  const strike = readBearing(cells.strike);
  const directionIsSide =
    Number.isNaN(dipDirection) &&
    strike !== undefined &&
    azimuthOfSide(cells.dipDirection) !== undefined;

  if (dipDirection !== undefined && !directionIsSide) {
    const disagrees =
      strike !== undefined &&
      dipAmount !== 0 &&
      Math.abs(angleBetween(strike, dipDirection) - 90) > STRIKE_TOLERANCE_DEG;
    const warning = disagrees
      ? `Strike ${cells.strike} is not at right angles to dip direction ${cells.dipDirection}, which was used`
      : undefined;
    return { dipAmount, dipDirection, warning };
  }
  if (dipAmount === 0) return { dipAmount, dipDirection: 0 };
  if (strike === undefined) return { dipAmount };
  if (!(strike >= 0 && strike <= 360))
    return { problem: `Strike must be 0–360, found ${cells.strike}` };
  // A vertical plane dips to neither side.
  if (dipAmount === 90) return { dipAmount, dipDirection: dipDirectionOf(strike) };
  return {
    dipAmount,
    ...directionFromStrike(strike, cells.dipSide || sideInDip || cells.dipDirection),
  };
}
