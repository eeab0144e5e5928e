import {
  distanceM,
  forEachWithProgress,
  formationIdsOf,
  type OutcropRecord,
  type OnProgress,
} from "@outcrop/geology";
import { aboutRow, type ImportContext, type ImportPlan } from "./import-plan";
import type { RecordChoices } from "./record-choices";
import { createRecordReader } from "./record-reader";
import { overflowProblem, type Sheet } from "./sheet";

export type DuplicateChoice = "skip" | "overwrite" | "keep-both";

/** A file's good rows, waiting for the user's word on any whose id is taken. */
export interface ReadRecords {
  /** Rows whose id is in the area already, or earlier in the file. */
  readonly duplicateCount: number;
  /** How many of those lie somewhere else, and so are probably other records. */
  readonly elsewhereCount: number;
  plan(onDuplicate: DuplicateChoice): ImportPlan;
}

const SAME_PLACE_M = 30;

export async function readRecords(
  sheet: Sheet,
  choices: RecordChoices,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<ReadRecords> {
  const reader = createRecordReader(choices, context);
  const holders = new Map(context.records.map((record) => [record.id, record]));
  /** Each good row, with the record that had its id first. */
  const arrivals: { record: OutcropRecord; holder?: OutcropRecord }[] = [];
  const errors: string[] = [];
  const warnings: string[] = [];

  await forEachWithProgress(sheet.rows, onProgress, (row, index) => {
    const overflow = overflowProblem(sheet, row);
    const reading = overflow ? { problem: overflow } : reader.read(row);
    if ("problem" in reading) return void errors.push(aboutRow(index, row.line, reading.problem));
    const { record } = reading;
    const holder = holders.get(record.id);
    if (!holder) holders.set(record.id, record);
    arrivals.push({ record, holder });
    for (const warning of reading.warnings) warnings.push(aboutRow(index, row.line, warning));
  });

  function plan(onDuplicate: DuplicateChoice): ImportPlan {
    const taken = new Map<string, OutcropRecord>();
    for (const { record, holder } of arrivals) {
      if (!holder) taken.set(record.id, record);
      else if (onDuplicate === "overwrite")
        taken.set(record.id, { ...record, createdAt: holder.createdAt, photos: holder.photos });
      else if (onDuplicate === "keep-both") {
        const id = context.newId();
        taken.set(id, { ...record, id });
      }
    }
    const records = [...taken.values()];
    const usedIds = new Set(records.flatMap(formationIdsOf));
    const formations = reader.createdFormations.filter(({ id }) => usedIds.has(id));
    return { formations, records, importedCount: records.length, errors, warnings };
  }

  return {
    duplicateCount: arrivals.filter(({ holder }) => holder).length,
    elsewhereCount: arrivals.filter(
      ({ record, holder }) => holder && distanceM(holder, record) > SAME_PLACE_M,
    ).length,
    plan,
  };
}
