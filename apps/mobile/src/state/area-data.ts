import {
  filterRecords,
  filterWithin,
  indexRecords,
  isFiltering,
  nameKey,
  NO_FILTER,
  NO_FORMATION,
  passesFilter,
  stationsOf,
  timelineReplacing,
  toTimeline,
  type Formation,
  type FormationsById,
  type OutcropRecord,
  type RecordFilter,
  type RecordIndex,
  type Stations,
  type Timeline,
} from "@outcrop/geology";
import { gridCellOf } from "@outcrop/geology/nearby";
import { legendTallyOf, type LegendTally } from "./legend-tally";

/** Past this many changes at once, starting afresh is quicker than making them one by one. */
const MOST_SINGLE_CHANGES = 100;

/** An open area as its screens need it. */
export interface AreaData {
  readonly formations: readonly Formation[];
  readonly formationsById: FormationsById;
  readonly records: Timeline;
  readonly stations: Stations;
  readonly recordsById: RecordIndex<string>;
  /** By `nameKey`. */
  readonly recordsByName: RecordIndex<string>;
  /** By `gridCellOf`. */
  readonly recordsByCell: RecordIndex<number>;
  readonly filter: RecordFilter;
  /** The records that pass the filter. */
  readonly shown: Timeline;
  readonly legend: LegendTally;
  /** The last record entered on this device, which the next one starts from. */
  readonly lastEntered?: OutcropRecord;
  /** What the last import brought, for the map to show. */
  readonly arrivals?: readonly OutcropRecord[];
}

export function recordById(
  { recordsById }: Pick<AreaData, "recordsById">,
  id: string | undefined,
): OutcropRecord | undefined {
  return id === undefined ? undefined : recordsById.get(id)[0];
}

function laterEntered(last: OutcropRecord | undefined, record: OutcropRecord | undefined) {
  return record && !record.origin && record.createdAt >= (last?.createdAt ?? "") ? record : last;
}

function narrowed(records: Timeline, filter: RecordFilter) {
  const shown = filterRecords(records, filter);
  return { filter, shown, legend: legendTallyOf(shown) };
}

function indexedFormations(formations: readonly Formation[]) {
  return {
    formations,
    formationsById: new Map(formations.map((formation) => [formation.id, formation])),
  };
}

function indexedRecords(stored: readonly OutcropRecord[], filter: RecordFilter) {
  const records = toTimeline(stored);
  return {
    records,
    stations: stationsOf(records),
    recordsById: indexRecords(records, ({ id }) => id),
    recordsByName: indexRecords(records, ({ name }) => nameKey(name)),
    recordsByCell: indexRecords(records, gridCellOf),
    lastEntered: stored.reduce(laterEntered, undefined),
    ...narrowed(records, filter),
  };
}

export function areaDataOf(
  formations: readonly Formation[],
  stored: readonly OutcropRecord[],
): AreaData {
  return { ...indexedFormations(formations), ...indexedRecords(stored, NO_FILTER) };
}

export function withFilter(data: AreaData, filter: RecordFilter): AreaData {
  return filter === data.filter ? data : { ...data, ...narrowed(data.records, filter) };
}

export function withFormations(data: AreaData, formations: readonly Formation[]): AreaData {
  return withFilter(
    { ...data, ...indexedFormations(formations) },
    filterWithin(data.filter, "formationIds", [...formations, NO_FORMATION]),
  );
}

/** Adds, replaces or removes one record without going through the others. */
function withRecordChange(
  data: AreaData,
  before: OutcropRecord | undefined,
  after: OutcropRecord | undefined,
): AreaData {
  const records = timelineReplacing(data.records, before, after);
  const ifShown = (record?: OutcropRecord) =>
    record && passesFilter(record, data.filter) ? record : undefined;
  const [leaving, arriving] = [ifShown(before), ifShown(after)];

  return {
    ...data,
    records,
    stations: data.stations.replacing(before, after),
    recordsById: data.recordsById.replacing(before, after),
    recordsByName: data.recordsByName.replacing(before, after),
    recordsByCell: data.recordsByCell.replacing(before, after),
    shown: isFiltering(data.filter) ? timelineReplacing(data.shown, leaving, arriving) : records,
    legend: data.legend.replacing(leaving, arriving),
    lastEntered:
      before && before === data.lastEntered && laterEntered(before, after) !== after
        ? records.reduce(laterEntered, undefined)
        : laterEntered(data.lastEntered, after),
  };
}

/** Saves and deletes any number of records. The filter stays as it is. */
export function withRecords(
  data: AreaData,
  saved: readonly OutcropRecord[],
  deletedIds: readonly string[] = [],
): AreaData {
  if (saved.length + deletedIds.length > MOST_SINGLE_CHANGES) {
    const byId = new Map(data.records.map((record) => [record.id, record]));
    for (const record of saved) byId.set(record.id, record);
    for (const id of deletedIds) byId.delete(id);
    return { ...data, ...indexedRecords([...byId.values()], data.filter) };
  }
  let next = data;
  for (const record of saved) next = withRecordChange(next, recordById(next, record.id), record);
  for (const id of deletedIds) next = withRecordChange(next, recordById(next, id), undefined);
  return next;
}
