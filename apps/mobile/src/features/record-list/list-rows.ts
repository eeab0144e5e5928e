import { dayOf, type OutcropRecord, type Timeline } from "@outcrop/geology";

const ROWS_ABOVE_SELECTED = 2;
/** Even the shortest list shows this many. */
const ROWS_IN_SIGHT = 4;

export interface ListRow {
  readonly record: OutcropRecord;
  /** The listed records at its place, itself among them. Two or more make a card. */
  readonly station: Timeline;
  /** All the records at its place, listed or not. */
  readonly wholeStation: Timeline;
  /** Set on the first row of each day. A station is under the day of its newest reading. */
  readonly day?: string;
}

/**
 * Stations by their newest reading, newest first, each with its readings in the order taken. It
 * stops before the row for which `isEnd` holds, and reads no older record.
 */
export function listRowsOf(
  records: Timeline,
  stationOf: (record: OutcropRecord) => Timeline,
  isListed: (record: OutcropRecord) => boolean,
  isEnd: (record: OutcropRecord, index: number) => boolean,
): ListRow[] {
  const rows = new Map<OutcropRecord, ListRow>();
  let lastDay: string | undefined;
  for (let index = records.length - 1; index >= 0; index--) {
    const newest = records[index]!;
    if (rows.has(newest)) continue;
    const wholeStation = stationOf(newest);
    const station = wholeStation.filter(isListed);
    const day = dayOf(newest);
    for (const record of station) {
      if (isEnd(record, rows.size)) return [...rows.values()];
      rows.set(record, { record, station, wholeStation, day: day === lastDay ? undefined : day });
      lastDay = day;
    }
  }
  return [...rows.values()];
}

export function looksSame(a: ListRow, b: ListRow): boolean {
  return (
    a.record === b.record &&
    a.day === b.day &&
    a.wholeStation.length === b.wholeStation.length &&
    a.wholeStation[0] === b.wholeStation[0] &&
    a.station.length === b.station.length &&
    a.station[0] === b.station[0] &&
    a.station.at(-1) === b.station.at(-1)
  );
}

/** Where the list was left, and what was selected then. */
export interface ListScroll {
  readonly topIndex: number;
  readonly selectedId?: string;
}

/** It outlasts the rows, which go whenever a panel or a screen covers them. */
export interface ScrollMemory {
  get(): ListScroll | undefined;
  set(scroll: ListScroll): void;
}

/** The list opens where it was left, unless that would hide a record selected since. */
export function startIndexOf(leftAt: number, selectedIndex: number | undefined): number {
  if (selectedIndex === undefined) return leftAt;
  const isInSight = selectedIndex >= leftAt && selectedIndex < leftAt + ROWS_IN_SIGHT;
  return isInSight ? leftAt : Math.max(0, selectedIndex - ROWS_ABOVE_SELECTED);
}
