import {
  BUILT_IN,
  describeType,
  symbolOf,
  timelineChange,
  typeById,
  typeMarks,
  type OutcropRecord,
  type RecordType,
  type SymbolGeometry,
  type Timeline,
} from "@outcrop/geology";
import { worldPointOf, type Point } from "../camera";
import { BED_REACH_DP, SYMBOL_REACH_DP, symbolOutline, type Outline } from "./outline";
import { insert, remove, squareOf, WORLD_UNITS, type Ranked, type Square } from "./quadtree";

/** What is drawn for a record, and the room that it takes. A draft has only the room. */
export interface Look {
  readonly geometry?: SymbolGeometry;
  readonly outline: Outline;
}

/** What has been found out about the scale from which a symbol is drawn at its own place. */
export interface Standing {
  hiddenBelow: number;
  shownFrom: number;
  /** For each of the two, no record further off than this, in the world, had any part in it. */
  hiddenDependsWithin: number;
  shownDependsWithin: number;
  /** How many of the index's changes it has been checked against. */
  checkedChanges: number;
}

/** A record at its point of the world. */
export interface Pin extends Ranked {
  /** A draft has none. */
  readonly record: OutcropRecord | undefined;
  look: Look | undefined;
  standing: Standing | undefined;
}

export function pinAt({ x, y }: Point, priority: number, record?: OutcropRecord): Pin {
  return {
    record,
    x,
    y,
    column: (x * WORLD_UNITS) | 0,
    // Adding 1 keeps the polar rows beyond the world's square positive.
    row: ((y + 1) * WORLD_UNITS) | 0,
    priority,
    square: undefined,
    look: undefined,
    standing: undefined,
  };
}

/** A priority is the type's rank times this, plus the record's order in the timeline. */
const ORDERS_PER_RANK = 2 ** 26;
/** A record put between two others takes the order halfway, while a double can hold it. */
const FINEST_ORDER = 2 ** -20;
const MOST_CHANGED_IN_PLACE = 16;

/** No symbol that outranks a pin has a greater radius. Only a bed outranks a bed. */
export function rivalReachOf({ record }: Pin): number {
  return record?.typeId === BUILT_IN.bedding.id ? BED_REACH_DP : SYMBOL_REACH_DP;
}

export type PinIndex = ReturnType<typeof createPinIndex>;

/** Works out only where each record is and how it ranks. Its symbol waits until it is needed. */
export function createPinIndex(initial: Timeline, types: readonly RecordType[]) {
  const marks = typeMarks(types);
  const typesById = new Map(types.map((type) => [type.id, type]));
  const ranks = new Map(types.map((type) => [type.id, describeType(type).rank * ORDERS_PER_RANK]));
  const pinOf = (record: OutcropRecord, order: number) =>
    pinAt(worldPointOf(record), (ranks.get(record.typeId) ?? 0) + order, record);

  let records = initial;
  const byRank = new Map<number, Pin[]>(
    [0, ...ranks.values()].sort((a, b) => a - b).map((rank) => [rank, []]),
  );
  const pins = records.map((record, at) => {
    const rank = ranks.get(record.typeId) ?? 0;
    const pin = pinAt(worldPointOf(record), rank + at + 1, record);
    byRank.get(rank)!.push(pin);
    return pin;
  });

  function add(pin: Pin): void {
    index.root = insert(index.root, pin);
    index.changes.push(pin);
  }

  function drop(pin: Pin): void {
    index.root = remove(index.root!, pin);
    index.changes.push(pin);
  }

  const index = {
    root: (pins.length > 0 ? squareOf(new Array<Pin>().concat(...byRank.values())) : undefined) as
      Square<Pin> | undefined,
    /** The pins that came or went, oldest first. */
    changes: [] as Pin[],
    leftOut: undefined as Pin | undefined,

    lookOf(pin: Pin): Look {
      if (pin.look) return pin.look;
      const { typeId } = pin.record!;
      const type = typesById.get(typeId) ?? typeById(types, typeId);
      const geometry = symbolOf(type, pin.record!, marks.get(typeId));
      return (pin.look = { geometry, outline: symbolOutline(geometry) });
    },

    /** Takes one record off the map, as while it is edited, and puts back the last. */
    leaveOut(recordId: string | undefined): void {
      if (index.leftOut?.record?.id === recordId) return;
      if (index.leftOut) add(index.leftOut);
      index.leftOut = recordId ? pins.findLast(({ record }) => record?.id === recordId) : undefined;
      if (index.leftOut) drop(index.leftOut);
    },

    /** Follows a save, an edit or a delete. False if so much differs that a new index is better. */
    follow(next: Timeline): boolean {
      if (next === records) return true;
      const { index: at, removed, added } = timelineChange(records, next);
      const orderAt = (place: number) => pins[place] && pins[place].priority % ORDERS_PER_RANK;
      const before = orderAt(at - 1) ?? 0;
      const after = orderAt(at + removed.length) ?? before + added.length + 1;
      const step = (after - before) / (added.length + 1);
      if (removed.length + added.length > MOST_CHANGED_IN_PLACE || step < FINEST_ORDER)
        return false;

      index.leaveOut(undefined);
      const arrivals = added.map((record, offset) => pinOf(record, before + step * (offset + 1)));
      pins.splice(at, removed.length, ...arrivals).forEach(drop);
      arrivals.forEach(add);
      records = next;
      return true;
    },
  };
  return index;
}
