import {
  countOf,
  distanceM,
  formationIdsOf,
  unusedRecordNames,
  type Formation,
  type OnProgress,
  type OutcropRecord,
} from "@outcrop/geology";
import {
  compareRecords,
  isCopyId,
  planMerge,
  type Comparison,
  type MergeChoice,
} from "@outcrop/geology/merge";
import { listOf } from "../../text/words";
import type { ImportPlan } from "../import-plan";
import { partialSourceOf } from "./overlay";
import type { ReadRecords } from "./read-records";

const SAME_PLACE_M = 30;

/** Which of the file's records the area has already: by id, or by their values where they have none. */
export function compareWithArea(read: ReadRecords, onProgress?: OnProgress): Promise<Comparison> {
  return compareRecords(read.context.records, read.records, onProgress, partialSourceOf(read));
}

/** Rows that share an id with a record far from them are probably other records, numbered alike. */
export function countElsewhere({ differing }: Comparison): number {
  return differing.filter(({ mine, theirs }) => distanceM(mine, theirs) > SAME_PLACE_M).length;
}

/**
 * The rows that Keep both adds: those that differ. Where none does, it can only mean that equal
 * rows are repeat readings, and it adds those, once.
 */
export function keptByBoth({ same, differing }: Comparison): Comparison["differing"] {
  return differing.length > 0 || same.some(({ mine }) => isCopyId(mine.id)) ? differing : same;
}

function usedAmong(formations: readonly Formation[], records: readonly OutcropRecord[]) {
  const unused = new Set(formations.map(({ id }) => id));
  for (const record of records) {
    if (unused.size === 0) break;
    for (const id of formationIdsOf(record)) unused.delete(id);
  }
  return formations.filter(({ id }) => !unused.has(id));
}

/** `choice` is for the rows that the area has already: Skip is mine, and Overwrite is theirs. */
export function planRecordImport(
  read: ReadRecords,
  comparison: Comparison,
  choice: MergeChoice,
): ImportPlan {
  const { context, errors, warnings } = read;
  const differing = choice === "both" ? keptByBoth(comparison) : comparison.differing;
  const merged = planMerge({ ...comparison, differing }, () => choice, context.now);
  const nextName = unusedRecordNames(context.records.concat(read.records), context.area.name);
  const records = merged.records.map((each) => (each.name ? each : { ...each, name: nextName() }));

  const formations = usedAmong(read.newFormations, records);
  const types = (read.choices.newTypes ?? []).filter(({ id }) =>
    records.some(({ typeId }) => typeId === id),
  );
  const photoSources = new Map(
    merged.photos.map(({ from, photo }) => [photo.localUri, read.photoSources.get(from) ?? from]),
  );

  const leftAlone = read.records.length - records.length;
  const overwritten = choice === "theirs" ? differing.length : 0;
  const remarks = [
    leftAlone > 0 && `${countOf(leftAlone, "row")} already in this area.`,
    overwritten > 0 && `${countOf(overwritten, "record")} overwritten.`,
    formations.length > 0 && `${countOf(formations.length, "formation")} added to this area.`,
    types.length > 0 &&
      `${countOf(types.length, "type")} added: ${listOf(types.map(({ name }) => name))}.`,
    photoSources.size > 0 && `${countOf(photoSources.size, "photo")} attached.`,
    read.leftOut,
  ];
  return {
    formations,
    records,
    types,
    photoSources,
    report: {
      importedCount: records.length,
      skippedCount: read.table.rows.length - records.length,
      errors,
      warnings,
      remarks: remarks.flatMap((remark) => remark || []),
    },
  };
}
