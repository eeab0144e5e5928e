import type { OutcropRecord } from "../entities";
import { legendIdsOf } from "./record-formations";

/** An empty set does not narrow. */
export interface RecordFilter {
  readonly typeIds: ReadonlySet<string>;
  readonly formationIds: ReadonlySet<string>;
}

export const NO_FILTER: RecordFilter = { typeIds: new Set(), formationIds: new Set() };

export function isFiltering({ typeIds, formationIds }: RecordFilter): boolean {
  return typeIds.size > 0 || formationIds.size > 0;
}

export function passesFilter(
  record: OutcropRecord,
  { typeIds, formationIds }: RecordFilter,
): boolean {
  if (typeIds.size > 0 && !typeIds.has(record.typeId)) return false;
  return formationIds.size === 0 || legendIdsOf(record).some((id) => formationIds.has(id));
}

export function filterRecords(
  records: readonly OutcropRecord[],
  filter: RecordFilter,
): readonly OutcropRecord[] {
  return isFiltering(filter) ? records.filter((record) => passesFilter(record, filter)) : records;
}

/** The records whose name and notes hold every word of the query, in any case. */
export function searchRecords(
  records: readonly OutcropRecord[],
  query: string,
): readonly OutcropRecord[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter(({ name, notes = "" }) => {
    const text = `${name} ${notes}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
