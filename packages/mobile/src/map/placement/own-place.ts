/*
 * Which symbols are drawn at their own place. Each is drawn from one scale upward: the greatest
 * at which it parts from a higher symbol that is itself drawn by then. So no two ever touch,
 * zooming in takes none away, and the view has no say.
 *
 *     A ------- B -- C      A outranks B, and B outranks C.
 *
 * A is always drawn. B parts from A at zoom 14, so it is drawn from 14. C parts from A at 13.7
 * and from B at 16, where B is drawn, so it waits for 16. Had B stood close to A, and parted from
 * it only at 17, C would be drawn from 13.7.
 *
 * Only what a view asks about is worked out, and an answer is kept until a record near it changes.
 */
import { eastOf } from "../camera";
import { partingScale, SYMBOL_REACH_DP } from "./outline";
import type { Pin, PinIndex, Standing } from "./pins";
import { gapTo, partsOf, WORLD_BITS, WORLD_UNITS } from "./quadtree";

/**
 * The map is cut into cells from this wide to twice as wide, and only the highest record of a cell
 * can be a symbol or a speck. So the size of the view sets the work, and not the record count.
 */
const SMALLEST_CELL_DP = 7;

/** A cell's side is 2^bits units. */
export function cellBitsAt(scale: number): number {
  return Math.max(0, Math.ceil(Math.log2(SMALLEST_CELL_DP / scale) + WORLD_BITS));
}

/** By a square's bits, the scale from which it is more than one cell. A single unit never is. */
const CUT_FROM = Array.from({ length: 32 }, (_, bits) =>
  bits === 0 ? Infinity : (SMALLEST_CELL_DP * WORLD_UNITS) / 2 ** (bits - 1),
);

const MOST_CHANGES_CHECKED = 32;

/** What is known about a pin, less whatever a change near it may have made untrue. */
function standingOf({ changes }: PinIndex, pin: Pin): Standing {
  const kept = pin.standing;
  if (kept && changes.length - kept.checkedChanges <= MOST_CHANGES_CHECKED) {
    for (; kept.checkedChanges < changes.length; kept.checkedChanges++) {
      const { x, y } = changes[kept.checkedChanges]!;
      if (Math.hypot(eastOf(x, pin.x), y - pin.y) <= kept.dependsWithin) break;
    }
    if (kept.checkedChanges === changes.length) return kept;
  }
  const checkedChanges = changes.length;
  return (pin.standing = { hiddenBelow: 0, shownFrom: Infinity, dependsWithin: 0, checkedChanges });
}

/**
 * Up to 2% more than a symbol needs, by its place. Along an evenly spaced traverse every pair would
 * part at one scale, each would wait for the next, and all but the newest would go at once.
 */
function slackOf({ column, row }: Pin): number {
  const mixed = Math.imul(column ^ Math.imul(row, 0x85ebca6b), 0x9e3779b1);
  return 1 + (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) * (0.02 / 2 ** 32);
}

/**
 * Looks for the higher symbols that keep a pin hidden above `scale`, the highest roughly first,
 * and notes what it finds. The first of them is enough, unless `findsAll`.
 */
function contest(index: PinIndex, pin: Pin, own: Standing, scale: number, findsAll: boolean): void {
  const { outline } = index.lookOf(pin);
  const { x, y, priority } = pin;
  const slack = slackOf(pin);
  const reachDp = (outline.radius + SYMBOL_REACH_DP) * slack;
  own.dependsWithin = Math.max(own.dependsWithin, reachDp / scale);
  let hiddenBelow = scale;

  function meet(rival: Pin): void {
    const east = eastOf(rival.x, x);
    const south = rival.y - y;
    if ((east * east + south * south) * hiddenBelow * hiddenBelow >= reachDp * reachDp) return;
    const parting = partingScale(outline, index.lookOf(rival).outline, east, south) * slack;
    if (parting <= hiddenBelow) return;
    if (parting === Infinity || isAtOwnPlace(index, rival, parting)) hiddenBelow = parting;
    const through = Math.hypot(east, south) + (rival.standing?.dependsWithin ?? 0);
    if (through > own.dependsWithin) own.dependsWithin = through;
  }

  const squares = index.root!.top === pin ? [] : [index.root!];
  if (squares[0]) meet(squares[0].top);
  for (let next = 0; next < squares.length && (findsAll || hiddenBelow === scale); next++) {
    const square = squares[next]!;
    const cutFrom = CUT_FROM[square.bits]!;
    const isInside = ((square.column ^ pin.column) | (square.row ^ pin.row)) >>> square.bits === 0;
    if (isInside) hiddenBelow = cutFrom > hiddenBelow ? cutFrom : hiddenBelow;
    // Nothing but its top is drawn until it is cut, and by then it is out of reach.
    else if (gapTo(square, pin) * cutFrom >= reachDp) continue;
    const parts = partsOf(square);
    for (let at = 0; at < parts.length; at++) {
      const part = parts[at]!;
      if (part.top.priority <= priority || gapTo(part, pin) * hiddenBelow >= reachDp) continue;
      squares.push(part);
      if (part.top !== square.top && (findsAll || hiddenBelow === scale)) meet(part.top);
    }
  }

  if (hiddenBelow > scale) own.hiddenBelow = hiddenBelow;
  if (findsAll || hiddenBelow === scale) own.shownFrom = hiddenBelow;
}

export function isAtOwnPlace(index: PinIndex, pin: Pin, scale: number): boolean {
  const own = standingOf(index, pin);
  if (scale >= own.hiddenBelow && scale < own.shownFrom) contest(index, pin, own, scale, false);
  return scale >= own.shownFrom;
}

/** The scale from which a symbol is drawn at its own place, or `least` if that is greater. */
export function ownPlaceFrom(index: PinIndex, pin: Pin, least: number): number {
  const own = standingOf(index, pin);
  const from = Math.max(least, own.hiddenBelow);
  if (from < own.shownFrom) contest(index, pin, own, from, true);
  return Math.max(least, own.shownFrom);
}
