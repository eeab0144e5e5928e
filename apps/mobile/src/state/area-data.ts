import {
  filterRecords,
  isFiltering,
  legendIdsOf,
  NO_FILTER,
  NO_FORMATION_ID,
  passesFilter,
  timelineReplacing,
  toTimeline,
  type Formation,
  type FormationsById,
  type OutcropRecord,
  type RecordFilter,
  type Timeline,
} from "@outcrop/geology";

/** An open area as its screens need it. */
export interface AreaData {
  readonly formations: readonly Formation[];
  readonly formationsById: FormationsById;
  readonly records: Timeline;
  readonly filter: RecordFilter;
  /** The records that pass the filter, and how many of them each formation has. */
  readonly shown: Timeline;
  readonly shownCounts: ReadonlyMap<string, number>;
  /** The last record entered on this device, which the next one starts from. */
  readonly lastEntered?: OutcropRecord;
  /** What the last import brought, for the map to show. */
  readonly arrivals?: readonly OutcropRecord[];
}

function addToCounts(counts: Map<string, number>, record: OutcropRecord, step: 1 | -1): void {
  for (const id of legendIdsOf(record)) counts.set(id, (counts.get(id) ?? 0) + step);
}

function laterEntered(last: OutcropRecord | undefined, record: OutcropRecord | undefined) {
  return record && !record.origin && record.createdAt >= (last?.createdAt ?? "") ? record : last;
}

function narrowed(records: Timeline, filter: RecordFilter) {
  const shown = filterRecords(records, filter);
  const shownCounts = new Map<string, number>();
  for (const record of shown) addToCounts(shownCounts, record, 1);
  return { filter, shown, shownCounts };
}

function indexed(formations: readonly Formation[]) {
  return {
    formations,
    formationsById: new Map(formations.map((formation) => [formation.id, formation])),
  };
}

export function areaDataOf(
  formations: readonly Formation[],
  stored: readonly OutcropRecord[],
): AreaData {
  const records = toTimeline(stored);
  return {
    ...indexed(formations),
    records,
    ...narrowed(records, NO_FILTER),
    lastEntered: stored.reduce(laterEntered, undefined),
  };
}

export function withFilter(data: AreaData, filter: RecordFilter): AreaData {
  return { ...data, ...narrowed(data.records, filter) };
}

export function withFormations(data: AreaData, formations: readonly Formation[]): AreaData {
  const next = { ...data, ...indexed(formations) };
  const kept = [...data.filter.formationIds].filter(
    (id) => id === NO_FORMATION_ID || next.formationsById.has(id),
  );
  return kept.length === data.filter.formationIds.size
    ? next
    : withFilter(next, { ...data.filter, formationIds: new Set(kept) });
}

/** Adds, replaces or removes one record without going through the others. */
export function withRecordChange(
  data: AreaData,
  before: OutcropRecord | undefined,
  after: OutcropRecord | undefined,
): AreaData {
  const records = timelineReplacing(data.records, before, after);
  const lastEntered =
    !after && before === data.lastEntered
      ? records.reduce(laterEntered, undefined)
      : laterEntered(data.lastEntered, after);
  // A record must never seem to vanish as it is saved.
  if (after && !passesFilter(after, data.filter))
    return withFilter({ ...data, records, lastEntered }, NO_FILTER);

  const shownCounts = new Map(data.shownCounts);
  if (before && passesFilter(before, data.filter)) addToCounts(shownCounts, before, -1);
  if (after) addToCounts(shownCounts, after, 1);
  const shown = isFiltering(data.filter) ? timelineReplacing(data.shown, before, after) : records;
  return { ...data, records, shown, shownCounts, lastEntered };
}
