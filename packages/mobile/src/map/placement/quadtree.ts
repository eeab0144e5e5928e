/*
 * The records by place. Each square knows how many it holds and which of them ranks highest, so
 * a crowd can stand as one without being read. A square is split only when somebody looks inside
 * it, and is no larger than its records need, so ground that is never viewed costs nothing more.
 */
import { eastOf, type Point } from "../camera";

/** The world's width is 2^29 units, each 7 cm at the equator. Records in one unit share a place. */
export const WORLD_BITS = 29;
export const WORLD_UNITS = 2 ** WORLD_BITS;

export interface Ranked extends Point {
  readonly column: number;
  readonly row: number;
  /** The higher gets the room. No two are equal. */
  readonly priority: number;
  /** Some square that holds it, from which a search round it can start. */
  square: Square<this> | undefined;
}

export interface Square<Item extends Ranked> {
  /** Its side is 2^bits units. */
  readonly bits: number;
  /** Of any unit inside it. */
  readonly column: number;
  readonly row: number;
  /** Its middle, and half of its side, in the world. */
  readonly x: number;
  readonly y: number;
  readonly half: number;
  top: Item;
  count: number;
  /** From the lowest up, until it is split. A single unit never is. */
  items: Item[] | undefined;
  parts: Square<Item>[];
  outer: Square<Item> | undefined;
}

function squareAround<Item extends Ranked>(
  top: Item,
  differingBits: number,
  count: number,
): Square<Item> {
  const { column, row } = top;
  const bits = 32 - Math.clz32(differingBits);
  const side = ((1 << bits) >>> 0) / WORLD_UNITS;
  const x = ((column >>> bits) + 0.5) * side;
  const y = ((row >>> bits) + 0.5) * side - 1;
  return {
    bits,
    column,
    row,
    x,
    y,
    half: side / 2,
    top,
    count,
    items: undefined,
    parts: [],
    outer: undefined,
  };
}

/**
 * Keeps `items`, which run from the lowest up, and of which there must be some. They are known to
 * lie in one square of 2^mostBits.
 */
export function squareOf<Item extends Ranked>(items: Item[], mostBits = 31): Square<Item> {
  const top = items[items.length - 1]!;
  const { column, row } = top;
  const most = 1 << (mostBits - 1);
  let differingBits = 0;
  for (let index = items.length - 2; index >= 0 && differingBits < most; index--) {
    const item = items[index]!;
    differingBits |= (item.column ^ column) | (item.row ^ row);
  }
  const square = squareAround(top, differingBits, items.length);
  square.items = items;
  return (top.square = square);
}

export type Unit = Pick<Ranked, "column" | "row">;

/** The smallest square that holds two units is of 2^bits. */
export function bitsAround(a: Unit, b: Unit): number {
  return 32 - Math.clz32((a.column ^ b.column) | (a.row ^ b.row));
}

/** Whether two units lie in one square of 2^bits. */
export function share(a: Unit, b: Unit, bits: number): boolean {
  return ((a.column ^ b.column) | (a.row ^ b.row)) >>> bits === 0;
}

const higher = <Item extends Ranked>(a: Item, b: Item) => (b.priority > a.priority ? b : a);

/** Puts a square in another, or beside it, and gives the one that now holds both. */
function join<Item extends Ranked>(
  square: Square<Item> | undefined,
  added: Square<Item>,
): Square<Item> {
  if (!square) return added;
  const top = higher(square.top, added.top);
  const count = square.count + added.count;
  if (!share(square, added, square.bits)) {
    const outer = squareAround(
      top,
      (square.column ^ added.column) | (square.row ^ added.row),
      count,
    );
    outer.parts.push(square, added);
    return (square.outer = added.outer = outer);
  }
  square.top = top;
  square.count = count;
  const { items } = square;
  if (!items) joinToQuarter(square, added);
  else {
    const { priority } = added.top;
    items.splice(items.findLastIndex((item) => item.priority < priority) + 1, 0, added.top);
    added.top.square = square;
  }
  return square;
}

function joinToQuarter<Item extends Ranked>(square: Square<Item>, added: Square<Item>): void {
  const { parts, bits } = square;
  let index = 0;
  while (index < parts.length && !share(parts[index]!, added, bits - 1)) index++;
  (parts[index] = join(parts[index], added)).outer = square;
}

/** A square of more items than this is split several levels deep, in one pass over them. */
const MOST_SPLIT_SINGLY = 128;

/** One for each quarter that holds anything. A single unit has none. */
export function partsOf<Item extends Ranked>(square: Square<Item>): Square<Item>[] {
  const { items, bits } = square;
  if (!items || bits === 0) return square.parts;
  const levels = Math.min(
    bits,
    items.length > MOST_SPLIT_SINGLY ? (Math.log2(items.length) >> 1) - 1 : 1,
    5,
  );
  const finer = bits - levels;
  const last = (1 << levels) - 1;
  const groups = new Array<Item[] | undefined>(1 << (2 * levels));
  for (let index = 0, { length } = items; index < length; index++) {
    const item = items[index]!;
    const group = ((item.column >>> finer) & last) + (((item.row >>> finer) & last) << levels);
    (groups[group] ??= []).push(item);
  }
  square.items = undefined;
  groups.forEach((group) => joinToQuarter(square, squareOf(group!, finer)));
  return square.parts;
}

/** Changes the squares on the way to the item, and gives the one that now holds them all. */
export function insert<Item extends Ranked>(
  square: Square<Item> | undefined,
  item: Item,
): Square<Item> {
  return join(square, squareOf([item]));
}

/** The reverse of `insert`, for an item that the square holds. */
export function remove<Item extends Ranked>(
  square: Square<Item>,
  item: Item,
): Square<Item> | undefined {
  if (--square.count === 0) return undefined;
  const { items } = square;
  if (items) items.splice(items.lastIndexOf(item), 1);
  else
    square.parts = square.parts.flatMap((part) =>
      share(part, item, part.bits) ? (remove(part, item) ?? []) : part,
    );
  if (square.top === item)
    square.top = items?.at(-1) ?? square.parts.map(({ top }) => top).reduce(higher);
  return square;
}

/** Everything in the square of 2^bits round a unit. */
export function squareAt<Item extends Ranked>(
  root: Square<Item> | undefined,
  unit: Unit,
  bits: number,
): Square<Item> | undefined {
  let square = root;
  while (square && square.bits > bits) {
    const quarterBits = square.bits - 1;
    if (!share(square, unit, square.bits)) return undefined;
    square = partsOf(square).find((part) => share(part, unit, quarterBits));
  }
  return square && share(square, unit, bits) ? square : undefined;
}

/** With more items than this to each part wanted, it is quicker to split a square than to read it. */
const MOST_READ_PER_PART = 4;

/**
 * Goes through a square's items. Those that share a square of 2^bits may come as one: the highest,
 * with their number.
 */
export function forEachCrowd<Item extends Ranked>(
  square: Square<Item>,
  bits: number,
  take: (top: Item, count: number) => void,
): void {
  const { items, count } = square;
  if (square.bits <= bits) return take(square.top, count);
  if (!items || count > MOST_READ_PER_PART << (2 * (square.bits - bits)))
    return partsOf(square).forEach((part) => forEachCrowd(part, bits, take));
  for (let index = count - 1; index >= 0; index--) {
    const item = items[index]!;
    item.square = square;
    take(item, 1);
  }
}

/** Whether its items lie in so many squares of 2^bits. It is not split to find that out. */
export function fillsAtLeast<Item extends Ranked>(
  square: Square<Item>,
  bits: number,
  least: number,
): boolean {
  const filled = new Set<number>();
  const last = (1 << (square.bits - bits)) - 1;
  const fills = ({ column, row }: Unit) =>
    filled.add(((column >>> bits) & last) + (last + 1) * ((row >>> bits) & last)).size >= least;
  const search = (part: Square<Item>): boolean =>
    part.bits <= bits ? fills(part) : (part.items?.some(fills) ?? part.parts.some(search));
  return square.count >= least && square.bits > bits && search(square);
}

export function itemsIn<Item extends Ranked>(square: Square<Item>): readonly Item[] {
  return square.items ?? square.parts.flatMap(itemsIn);
}

/** No point of the square is nearer than this, going either way round the world. */
export function gapTo({ x, y, half }: Point & { readonly half: number }, point: Point): number {
  let across = x > point.x ? x - point.x : point.x - x;
  if (across > 0.5) across = 1 - across;
  const down = y > point.y ? y - point.y : point.y - y;
  return (across > down ? across : down) - half;
}

const FEW = 12;

/** Whether it is quicker to read a square's items above a priority than to split it. */
export function hasFewAbove(items: readonly Ranked[], priority: number): boolean {
  return items.length <= FEW || items[items.length - 1 - FEW]!.priority <= priority;
}

/** Of the items near a point that `accepts` takes, the highest few, from the top down. */
export function highestNear<Item extends Ranked>(
  root: Square<Item> | undefined,
  point: Point,
  radius: number,
  most: number,
  accepts: (item: Item) => boolean,
): Item[] {
  const found: Item[] = [];
  let lowest = -Infinity;

  function consider(item: Item): void {
    if (Math.hypot(eastOf(item.x, point.x), item.y - point.y) > radius || !accepts(item)) return;
    found.splice(found.findLastIndex(({ priority }) => priority > item.priority) + 1, 0, item);
    if (found.length > most) found.pop();
    if (found.length === most) lowest = found[most - 1]!.priority;
  }

  function search(square: Square<Item>): void {
    if (square.top.priority <= lowest || gapTo(square, point) > radius) return;
    const { items } = square;
    if (!items || (square.bits > 0 && !hasFewAbove(items, lowest)))
      return partsOf(square).forEach(search);
    for (let index = items.length - 1; index >= 0 && items[index]!.priority > lowest; index--)
      consider(items[index]!);
  }

  if (root) search(root);
  return found;
}
