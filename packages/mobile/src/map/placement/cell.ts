import type { Point } from "../camera";
import type { Figure } from "./fan";
import { discOutline, SPECK_REACH_DP } from "./outline";
import type { Look, Pin } from "./pins";
import type { Square, Unit } from "./quadtree";

export const SPECK_LOOK = { outline: discOutline(SPECK_REACH_DP) };

/** The records of one cell, at the place of the highest. Its outline is a symbol's or a speck's. */
export interface Cell extends Figure {
  readonly isSymbol: boolean;
  /** The hub of the outcrop in focus has neither: it stands for itself alone. */
  readonly square: Square<Pin> | undefined;
  readonly block: Block | undefined;
  /** A higher symbol of its own block, under which it lies. */
  hider: Cell | undefined;
  /** The symbol that hides it, by its own ink or its fan's. Null once there is known to be none. */
  cover: Cell | null | undefined;
  /** The symbol or speck that its hidden records are counted under. */
  owner: Cell | undefined;
  /** How many records it hides, once they have been counted. */
  hiddenCount: number | undefined;
  /** A revision has taken it off the ground. */
  isGone: boolean;
}

export function newCell(
  pin: Pin,
  x: number,
  y: number,
  look: Look,
  square?: Square<Pin>,
  block?: Block,
): Cell {
  const { geometry, outline } = look;
  const isSymbol = look !== SPECK_LOOK;
  return {
    x,
    y,
    outline,
    pin,
    geometry,
    isSymbol,
    square,
    block,
    hider: undefined,
    cover: undefined,
    owner: undefined,
    hiddenCount: undefined,
    isGone: false,
  };
}

export function isSameCell(a: Cell, b: Cell): boolean {
  return (
    a.pin === b.pin && a.square === b.square && a.isSymbol === b.isSymbol && a.hider === b.hider
  );
}

/** Its point is its middle. */
export interface Block extends Point {
  readonly column: number;
  readonly row: number;
  readonly corner: Unit;
  /** East of the 180° meridian the columns count on, over the same records, in a further lap. */
  readonly lap: number;
  /** From the highest down. */
  cells: Cell[];
  /** The same, row by row, with gaps. */
  grid: (Cell | undefined)[];
  symbols: Cell[];
  /** The same, with those that give way to the outcrop in focus. */
  unfocusedSymbols: Cell[];
  isDense: boolean;
  /** No record further from it than this, in the world, had any part in it. */
  dependsWithin: number;
}
