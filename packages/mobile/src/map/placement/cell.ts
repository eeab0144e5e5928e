import type { SymbolGeometry } from "@outcrop/geology";
import type { Point } from "../camera";
import type { Figure } from "./fan";
import { discOutline, SPECK_REACH_DP, type Outline } from "./outline";
import type { Look, Pin } from "./pins";
import type { Square, Unit } from "./quadtree";

export const SPECK_OUTLINE = discOutline(SPECK_REACH_DP);

/**
 * The records of one cell, at the place of the highest. What becomes of them is filled in when it
 * is first asked for. Until it is found to be a symbol, its outline is a speck's.
 */
export interface Cell extends Figure {
  outline: Outline;
  geometry: SymbolGeometry | undefined;
  isSymbol: boolean | undefined;
  count: number;
  /** The hub of the outcrop in focus has none, and counts no records: it stands for itself alone. */
  readonly block: Block | undefined;
  /** The symbol or speck that its records are counted under. It is its own if it is drawn. */
  owner: Cell | undefined;
  /** How many of its records are not drawn. It is known once the owner is. */
  undrawnCount: number;
  /** How many records it hides, its own and those of other cells. */
  hiddenCount: number | undefined;
  /** A revision has taken it off the ground. */
  isGone: boolean;
}

export function newCell(pin: Pin, x: number, y: number, count = 0, block?: Block): Cell {
  return {
    x,
    y,
    outline: SPECK_OUTLINE,
    pin,
    geometry: undefined,
    isSymbol: undefined,
    count,
    block,
    owner: undefined,
    undrawnCount: 0,
    hiddenCount: undefined,
    isGone: false,
  };
}

export function makeSymbol(cell: Cell, { geometry, outline }: Look): Cell {
  cell.isSymbol = true;
  cell.geometry = geometry;
  cell.outline = outline;
  return cell;
}

/** Its point is its middle. */
export interface Block extends Point {
  readonly column: number;
  readonly row: number;
  readonly corner: Unit;
  /** East of the 180° meridian the columns count on, over the same records, in a further lap. */
  readonly lap: number;
  /** Its records, if it has any. */
  square: Square<Pin> | undefined;
  /** It has no room for a fan. */
  isDense: boolean;
  /** From the highest down, once they have been asked for. */
  cells: Cell[] | undefined;
  /** The same, row by row, with gaps. Only a dense block has one. */
  grid: (Cell | undefined)[] | undefined;
  /** The cells that no search for symbols has reached. Absent before the first. */
  undecided: Cell[] | undefined;
  /** Those known so far, from the highest down. */
  symbols: Cell[];
  /** The same, with those that give way to the outcrop in focus. */
  unfocusedSymbols: Cell[];
  /** No record further from it than this, in the world, had any part in it. */
  dependsWithin: number;
}
