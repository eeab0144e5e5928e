/* A row's plane and line. Angles that are out of range are left to the record's rules. */
import { angleBetween, dipDirectionOf, formatAzimuth, wrapAzimuth } from "@outcrop/geology";
import {
  endToward,
  parseAngle,
  parseBearing,
  parseSide,
  splitReading,
  splitSide,
} from "@outcrop/geology/bearings";
import { quoted, withFound } from "../../text/words";
import { targetsNamedIn } from "../columns/header-names";
import type { CurrentRow } from "./current-row";

export type AngleCells = Record<
  "dipAmount" | "dipDirection" | "strike" | "dipSide" | "plunge" | "trend",
  string
>;

/** What the two halves of a reading in one cell can be. */
export const READING_ORDERS = {
  "Strike / dip": ["strike", "dipAmount"],
  "Dip direction / dip": ["dipDirection", "dipAmount"],
  "Dip / dip direction": ["dipAmount", "dipDirection"],
  "Dip / strike": ["dipAmount", "strike"],
  "Trend / plunge": ["trend", "plunge"],
  "Plunge / trend": ["plunge", "trend"],
} as const satisfies Record<string, readonly [keyof AngleCells, keyof AngleCells]>;

export type ReadingOrder = keyof typeof READING_ORDERS;

/** The order that a header such as `strike/dip` states. */
export function readingOrderOf(header = ""): ReadingOrder | undefined {
  const named = targetsNamedIn(header).join();
  return (Object.keys(READING_ORDERS) as ReadingOrder[]).find(
    (order) => READING_ORDERS[order].join() === named,
  );
}

/** In `045/30 SE` the side marks the dip, and says that the other half is a strike. */
export function evidentOrderOf(text: string): ReadingOrder | undefined {
  const [first = "", second = ""] = splitReading(text) ?? [];
  if (splitSide(second)) return "Strike / dip";
  return splitSide(first) && "Dip / strike";
}

export function angleCellsOf(row: CurrentRow, order: ReadingOrder | undefined): AngleCells {
  const cells = {
    dipAmount: row.value("dipAmount"),
    dipDirection: row.value("dipDirection"),
    strike: row.value("strike"),
    dipSide: row.value("dipSide"),
    plunge: row.value("plunge"),
    trend: row.value("trend"),
  };
  const reading = row.value("reading");
  if (!reading) return cells;
  const halves = splitReading(reading);
  const hasStrike = !order || READING_ORDERS[order].some((half) => half === "strike");
  const settled = (hasStrike && evidentOrderOf(reading)) || order;
  if (halves && settled) {
    const [first, second] = READING_ORDERS[settled];
    [cells[first], cells[second]] = halves;
  } else row.problems.push(withFound("A reading must be like 045/30 SE", reading));
  return cells;
}

const NO_PLANE = { dipAmount: "", dipDirection: "", strike: "", dipSide: "" };

/**
 * Surveys put planes and lines into one pair of columns, and let the type say which a row is.
 * Such a pair may be mapped as the plane's, the line's or both.
 */
export function asLine(cells: AngleCells, isShared: boolean): AngleCells {
  const { dipAmount, dipDirection, strike, dipSide, plunge, trend } = cells;
  if (isShared) return { ...cells, ...NO_PLANE };
  if (plunge || trend || dipSide || (strike && dipDirection) || splitSide(dipAmount)) return cells;
  return { ...NO_PLANE, plunge: dipAmount, trend: strike || dipDirection };
}

export interface PlaneReading {
  readonly dipAmount?: number;
  readonly dipDirection?: number;
  /** The file's own, which may be either end. */
  readonly strike?: number;
  /** The direction holds only if the file's strikes follow the right-hand rule. */
  readonly assumesRightHandRule?: boolean;
}

const STRIKE_TOLERANCE_DEG = 2;

function directionFromStrike(row: CurrentRow, strike: number, side: string): number | undefined {
  const sideDeg = parseSide(side);
  const dipDirection = endToward(dipDirectionOf(strike), sideDeg ?? NaN);
  if (sideDeg === undefined)
    row.problems.push(withFound("Dip side must be a compass point such as SE", side));
  else if (dipDirection === undefined)
    row.problems.push(
      `A plane that strikes ${formatAzimuth(wrapAzimuth(strike))} cannot dip ${quoted(side)}`,
    );
  return dipDirection;
}

/** Dip direction wins where a row has it. Otherwise it comes from the strike and the side. */
export function readPlane(row: CurrentRow, cells: AngleCells): PlaneReading {
  const plainDip = parseAngle(cells.dipAmount);
  const sided = Number.isNaN(plainDip) ? splitSide(cells.dipAmount) : undefined;
  const dipAmount = sided ? parseAngle(sided[0]) : plainDip;
  const dipDirection = parseBearing(cells.dipDirection);
  const strike = parseBearing(cells.strike);
  const directionIsSide =
    Number.isNaN(dipDirection) &&
    strike !== undefined &&
    parseSide(cells.dipDirection) !== undefined;
  const side = cells.dipSide || sided?.[1] || (directionIsSide ? cells.dipDirection : "");

  if (dipDirection !== undefined && !directionIsSide) {
    const keepRival = (label: string, text: string, how: string) => {
      row.keep(label, text);
      row.warnings.push(
        `${label} ${quoted(text)} is not ${how} dip direction ${quoted(cells.dipDirection)}, which was used`,
      );
    };
    const skewDeg = strike === undefined ? 0 : Math.abs(angleBetween(strike, dipDirection) - 90);
    if (dipAmount !== 0 && !(skewDeg <= STRIKE_TOLERANCE_DEG))
      keepRival("Strike", cells.strike, "at right angles to");
    if (side && !(angleBetween(parseSide(side) ?? NaN, dipDirection) < 90))
      keepRival("Dip side", side, "toward");
    return { dipAmount, dipDirection, strike };
  }
  if (dipAmount === 0) return { dipAmount, dipDirection: 0 };
  if (strike === undefined) return { dipAmount };
  if (!(strike >= 0 && strike <= 360)) {
    row.problems.push(withFound("Strike must be 0–360", cells.strike));
    return {};
  }
  const toTheRight = dipDirectionOf(strike);
  // A vertical plane needs no side. One that is given still says what its sense or way up is about.
  if (dipAmount === 90)
    return {
      dipAmount,
      dipDirection: endToward(toTheRight, parseSide(side) ?? NaN) ?? toTheRight,
      strike,
    };
  if (!side) return { dipAmount, dipDirection: toTheRight, strike, assumesRightHandRule: true };
  return { dipAmount, dipDirection: directionFromStrike(row, strike, side), strike };
}
