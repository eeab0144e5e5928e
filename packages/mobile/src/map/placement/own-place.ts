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
import { EAST, NORTH, partingScale, SOUTH, WEST, type Outline } from "./outline";
import { rivalReachOf, type Pin, type PinIndex, type Standing } from "./pins";
import { bitsAround, hasFewAbove, partsOf, WORLD_BITS, WORLD_UNITS, type Square } from "./quadtree";

/**
 * The map is cut into cells from this wide to twice as wide, and only the highest record of a cell
 * can be a symbol or a speck. So the size of the view sets the work, and not the record count.
 */
const SMALLEST_CELL_DP = 7;
const CELL_DIAGONAL_DP = 2 * SMALLEST_CELL_DP * Math.SQRT2;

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
  if (!kept || changes.length - kept.checkedChanges > MOST_CHANGES_CHECKED) {
    return (pin.standing = {
      hiddenBelow: 0,
      shownFrom: Infinity,
      hiddenDependsWithin: 0,
      shownDependsWithin: 0,
      checkedChanges: changes.length,
    });
  }
  for (; kept.checkedChanges < changes.length; kept.checkedChanges++) {
    const { x, y } = changes[kept.checkedChanges]!;
    const distance = Math.hypot(eastOf(x, pin.x), y - pin.y);
    if (distance <= kept.hiddenDependsWithin) kept.hiddenBelow = 0;
    if (distance <= kept.shownDependsWithin) kept.shownFrom = Infinity;
  }
  return kept;
}

/** No record further from a pin than this had any part in what `isAtOwnPlace` has just said of it. */
export function dependsWithin({ standing }: Pin, scale: number): number {
  return scale >= standing!.shownFrom
    ? standing!.shownDependsWithin
    : standing!.hiddenDependsWithin;
}

/**
 * Up to 2% more than a symbol needs, by its place. Along an evenly spaced traverse every pair would
 * part at one scale, each would wait for the next, and all but the newest would go at once.
 */
function slackOf({ column, row }: Pin): number {
  const mixed = Math.imul(column ^ Math.imul(row, 0x85ebca6b), 0x9e3779b1);
  return 1 + (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) * (0.02 / 2 ** 32);
}

/** A search for the higher symbols that keep one pin hidden. */
interface Contest {
  readonly index: PinIndex;
  readonly pin: Pin;
  readonly outline: Outline;
  readonly slack: number;
  /** No symbol further off than this can touch it, nor one further to each side than these. */
  readonly reachDp: number;
  readonly northDp: number;
  readonly eastDp: number;
  readonly southDp: number;
  readonly westDp: number;
  /** The search ends once the pin is found to be hidden above this scale. */
  readonly enough: number;
  hiddenBelow: number;
  hiddenDependsWithin: number;
  shownDependsWithin: number;
}

function hideBelow(contest: Contest, scale: number, within: number): void {
  if (scale <= contest.hiddenBelow) return;
  contest.hiddenBelow = scale;
  contest.hiddenDependsWithin = within;
}

function meet(contest: Contest, rival: Pin): void {
  const { index, pin, outline, slack } = contest;
  let east = rival.x - pin.x;
  if (east > 0.5 || east < -0.5) east = eastOf(rival.x, pin.x);
  const south = rival.y - pin.y;
  const distance = Math.sqrt(east * east + south * south);
  const apartDp = distance * contest.hiddenBelow;
  if (apartDp >= contest.reachDp) return;
  if (apartDp < CELL_DIAGONAL_DP) {
    hideBelow(contest, CUT_FROM[bitsAround(pin, rival)]!, 2 * distance);
    if (contest.hiddenBelow > contest.enough || distance === 0) return;
  }
  const rivals = (rival.look ?? index.lookOf(rival)).outline;
  if (apartDp >= (outline.radius + rivals.radius) * slack) return;
  const parting = partingScale(outline, rivals, east, south) * slack;
  if (parting <= contest.hiddenBelow) return;
  const isHidden = isAtOwnPlace(index, rival, parting);
  const within = distance + dependsWithin(rival, parting);
  if (isHidden) hideBelow(contest, parting, within);
  else if (within > contest.shownDependsWithin) contest.shownDependsWithin = within;
}

/** The scale from which the whole of a square is out of the pin's reach. */
function outOfReachFrom(contest: Contest, { x, y, half }: Square<Pin>): number {
  let east = x - contest.pin.x;
  if (east > 0.5 || east < -0.5) east = eastOf(x, contest.pin.x);
  const south = y - contest.pin.y;
  const across = east > 0 ? (east - half) / contest.eastDp : (-east - half) / contest.westDp;
  const down = south > 0 ? (south - half) / contest.southDp : (-south - half) / contest.northDp;
  const most = across > down ? across : down;
  return most > 0 ? 1 / most : Infinity;
}

function holdsAllInReach(contest: Contest, { x, y, half }: Square<Pin>): boolean {
  const { pin, hiddenBelow } = contest;
  return (
    (x + half - pin.x) * hiddenBelow >= contest.eastDp &&
    (pin.x - x + half) * hiddenBelow >= contest.westDp &&
    (y + half - pin.y) * hiddenBelow >= contest.southDp &&
    (pin.y - y + half) * hiddenBelow >= contest.northDp
  );
}

/** Meets the higher records of a square but its top, and but those of a part already searched. */
function searchIn(contest: Contest, square: Square<Pin>, searched?: Square<Pin>): void {
  const { enough } = contest;
  const { priority } = contest.pin;
  const { items } = square;
  if (items && square.bits > 0 && hasFewAbove(items, priority)) {
    for (let at = items.length - 2; at >= 0 && contest.hiddenBelow <= enough; at--) {
      const rival = items[at]!;
      if (rival.priority <= priority) break;
      rival.square = square;
      meet(contest, rival);
    }
    return;
  }
  const parts = items ? partsOf(square) : square.parts;
  for (let at = 0; at < parts.length && contest.hiddenBelow <= enough; at++) {
    const part = parts[at]!;
    if (part.top.priority <= priority || part === searched) continue;
    const outOfReach = outOfReachFrom(contest, part);
    if (contest.hiddenBelow >= outOfReach) continue;
    if (part.top !== square.top) meet(contest, part.top);
    // Nothing but its top is drawn until it is cut, and by then it may be out of reach.
    if (CUT_FROM[part.bits]! < outOfReach && contest.hiddenBelow <= enough) searchIn(contest, part);
  }
}

/** Searches outward from the pin, square by larger square, until one holds all that is in reach. */
function searchRound(contest: Contest): void {
  const { index, pin, enough } = contest;
  let searched: Square<Pin> | undefined;
  let square = pin.square ?? index.root;
  for (; square && contest.hiddenBelow <= enough; searched = square, square = square.outer) {
    if (square.top !== pin) {
      if (square.top !== searched?.top) meet(contest, square.top);
      if (contest.hiddenBelow <= enough) searchIn(contest, square, searched);
    }
    if (holdsAllInReach(contest, square)) return;
  }
}

type Rivals = readonly { readonly pin: Pin }[];

/** Finds whether a pin is hidden above `scale`, and how far, but stops once that is over `enough`. */
function settle(index: PinIndex, pin: Pin, scale: number, enough: number, likely?: Rivals): void {
  const own = pin.standing!;
  const { outline } = index.lookOf(pin);
  const slack = slackOf(pin);
  const rivalDp = rivalReachOf(pin);
  const reachDp = (outline.radius + rivalDp) * slack;
  const contest: Contest = {
    index,
    pin,
    outline,
    slack,
    reachDp,
    northDp: (outline.reach[NORTH]! + rivalDp) * slack,
    eastDp: (outline.reach[EAST]! + rivalDp) * slack,
    southDp: (outline.reach[SOUTH]! + rivalDp) * slack,
    westDp: (outline.reach[WEST]! + rivalDp) * slack,
    enough,
    hiddenBelow: scale,
    hiddenDependsWithin: 0,
    shownDependsWithin: 0,
  };

  const near = (1.5 * outline.radius) / scale;
  for (let at = 0; likely && at < likely.length && contest.hiddenBelow <= enough; at++) {
    const rival = likely[at]!.pin;
    const east = rival.x - pin.x;
    const south = rival.y - pin.y;
    if (east * east + south * south < near * near && rival.priority > pin.priority)
      meet(contest, rival);
  }
  if (contest.hiddenBelow <= enough) searchRound(contest);

  if (contest.hiddenBelow > scale) {
    own.hiddenBelow = contest.hiddenBelow;
    own.hiddenDependsWithin = contest.hiddenDependsWithin;
  }
  if (contest.hiddenBelow <= enough) {
    own.shownFrom = contest.hiddenBelow;
    // A rival that was passed over, as not the highest of its cell, depends on all of that cell.
    const searched = (reachDp + CELL_DIAGONAL_DP) / contest.hiddenBelow;
    own.shownDependsWithin = Math.max(contest.shownDependsWithin, searched);
  }
}

/** `likely` are symbols that are worth trying first. They never change the answer. */
export function isAtOwnPlace(index: PinIndex, pin: Pin, scale: number, likely?: Rivals): boolean {
  const own = standingOf(index, pin);
  if (scale >= own.hiddenBelow && scale < own.shownFrom) settle(index, pin, scale, scale, likely);
  return scale >= own.shownFrom;
}

/** The scale from which a symbol is drawn at its own place, or `least` if that is greater. */
export function ownPlaceFrom(index: PinIndex, pin: Pin, least: number): number {
  const own = standingOf(index, pin);
  const from = Math.max(least, own.hiddenBelow);
  if (from < own.shownFrom) settle(index, pin, from, Infinity);
  return Math.max(least, own.shownFrom);
}
