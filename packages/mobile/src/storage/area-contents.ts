import type { Formation, OutcropRecord } from "@outcrop/geology";
import type { AreaChange } from "./format";
import type { AreaSummary } from "./repository";

/** An area's formations and records by id, in the order first saved. */
export interface AreaContents {
  readonly formations: Map<string, Formation>;
  readonly records: Map<string, OutcropRecord>;
}

export const NO_RECORDS = { recordCount: 0, photoCount: 0, typeCounts: {} } as const;

export function applyChange({ formations, records }: AreaContents, change: AreaChange): void {
  change.formations?.forEach((formation) => formations.set(formation.id, formation));
  change.records?.forEach((record) => records.set(record.id, record));
  if (change.deletedFormationId !== undefined) formations.delete(change.deletedFormationId);
  if (change.deletedRecordId !== undefined) records.delete(change.deletedRecordId);
}

/** The summary with its counts moved by the records that come and go. */
export function recount(
  summary: AreaSummary,
  added: Iterable<OutcropRecord>,
  removed: Iterable<OutcropRecord | undefined>,
): AreaSummary {
  let { recordCount, photoCount } = summary;
  const typeCounts = { ...summary.typeCounts };
  function count(record: OutcropRecord, step: 1 | -1): void {
    recordCount += step;
    photoCount += step * (record.photos?.length ?? 0);
    typeCounts[record.typeId] = (typeCounts[record.typeId] ?? 0) + step;
  }
  for (const record of added) count(record, 1);
  for (const record of removed) if (record) count(record, -1);
  return { ...summary, recordCount, photoCount, typeCounts };
}
