/* The counts in an area's summary. */
import type { OutcropRecord } from "@outcrop/geology";
import { liveRecord, liveRecords, type AreaContents } from "./area-contents";
import type { StoredChange } from "./format/contents";
import type { AreaSummary } from "./repository";

type Counts = Pick<AreaSummary, "recordCount" | "photoCount" | "typeCounts" | "notBackedUpCount">;

export const NO_RECORDS: Counts = {
  recordCount: 0,
  photoCount: 0,
  typeCounts: {},
  notBackedUpCount: 0,
};

function counterFrom(start: Counts) {
  const { recordCount, photoCount, notBackedUpCount } = start;
  const counts = { recordCount, photoCount, notBackedUpCount, typeCounts: { ...start.typeCounts } };
  function count({ typeId, photos }: OutcropRecord, step: 1 | -1, isBackedUp: boolean): void {
    counts.recordCount += step;
    counts.typeCounts[typeId] = (counts.typeCounts[typeId] ?? 0) + step;
    if (photos) counts.photoCount += step * photos.length;
    if (!isBackedUp) counts.notBackedUpCount += step;
  }
  return { counts, count };
}

export function countsOf(contents: AreaContents): Counts {
  const { counts, count } = counterFrom(NO_RECORDS);
  liveRecords(contents).forEach((record) => count(record, 1, !contents.notBackedUp.has(record.id)));
  return counts;
}

/** What the counts will be once the change is replayed. It looks only at the records changed. */
export function countsAfter(before: Counts, contents: AreaContents, change: StoredChange): Counts {
  const { counts, count } = counterFrom(before);
  function uncount(id: string): void {
    const record = liveRecord(contents, id);
    if (record) count(record, -1, !contents.notBackedUp.has(id));
  }
  change.records?.forEach((record) => {
    if (contents.records.has(record.id)) uncount(record.id);
    count(record, 1, false);
  });
  change.deletions?.forEach(({ recordIds }) => recordIds.forEach(uncount));
  change.erasedRecordIds?.forEach(uncount);
  if (change.backedUpEntry !== undefined)
    counts.notBackedUpCount = change.notBackedUpIds?.length ?? 0;
  return counts;
}
