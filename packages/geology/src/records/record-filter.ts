import type { OutcropRecord } from "../entities";
import { dayOf } from "./record-days";
import { legendIdsOf } from "./record-formations";
import { formatOrigin } from "./record-origin";

/** A record must be in every set. An empty set does not narrow. */
export interface RecordFilter {
  readonly typeIds: ReadonlySet<string>;
  readonly formationIds: ReadonlySet<string>;
  /** As `dayOf` gives them. */
  readonly days: ReadonlySet<string>;
  /** As `formatOrigin` gives them. */
  readonly origins: ReadonlySet<string>;
}

export const NO_FILTER: RecordFilter = {
  typeIds: new Set(),
  formationIds: new Set(),
  days: new Set(),
  origins: new Set(),
};

export function isFiltering(filter: RecordFilter): boolean {
  return Object.values(filter).some(({ size }) => size > 0);
}

export function passesFilter(
  record: OutcropRecord,
  { typeIds, formationIds, days, origins }: RecordFilter,
): boolean {
  return (
    (typeIds.size === 0 || typeIds.has(record.typeId)) &&
    (formationIds.size === 0 || legendIdsOf(record).some((id) => formationIds.has(id))) &&
    (origins.size === 0 || origins.has(formatOrigin(record.origin))) &&
    (days.size === 0 || days.has(dayOf(record)))
  );
}

export function filterRecords(
  records: readonly OutcropRecord[],
  filter: RecordFilter,
): readonly OutcropRecord[] {
  return isFiltering(filter) ? records.filter((record) => passesFilter(record, filter)) : records;
}

/** Drops the ids of types or formations that are gone. With none gone, it is the same filter. */
export function filterWithin(
  filter: RecordFilter,
  key: keyof RecordFilter,
  existing: readonly { readonly id: string }[],
): RecordFilter {
  const kept = existing.map(({ id }) => id).filter((id) => filter[key].has(id));
  return kept.length === filter[key].size ? filter : { ...filter, [key]: new Set(kept) };
}
