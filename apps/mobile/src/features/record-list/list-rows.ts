import { dayOf, type OutcropRecord, type Timeline } from "@outcrop/geology";

export interface ListRow {
  readonly record: OutcropRecord;
  /** The listed records at its place, itself among them. Two or more make a card. */
  readonly station: Timeline;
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
  isEnd: (record: OutcropRecord, index: number) => boolean,
): ListRow[] {
  const rows = new Map<OutcropRecord, ListRow>();
  let lastDay: string | undefined;
  for (let index = records.length - 1; index >= 0; index--) {
    const newest = records[index]!;
    if (rows.has(newest)) continue;
    const station = stationOf(newest);
    const day = dayOf(newest);
    for (const record of station) {
      if (isEnd(record, rows.size)) return [...rows.values()];
      rows.set(record, { record, station, day: day === lastDay ? undefined : day });
      lastDay = day;
    }
  }
  return [...rows.values()];
}

export function looksSame(a: ListRow, b: ListRow): boolean {
  return (
    a.record === b.record &&
    a.day === b.day &&
    a.station.length === b.station.length &&
    a.station[0] === b.station[0] &&
    a.station.at(-1) === b.station.at(-1)
  );
}
