import { forEachWithProgress, type OnProgress, type OutcropRecord } from "@outcrop/geology";
import type { ValueKey } from "@outcrop/geology/merge";
import { CSV_LIMITS } from "../../limits";
import { createRowChecker, DITTO } from "../../table/row-shapes";
import { cellAt, type Table } from "../../table/table";
import { meansBlank } from "../../text/cell-text";
import { aboutRow, type ImportContext } from "../import-plan";
import { leftOutSentence, spareColumnsOf } from "../spare-columns";
import type { RecordChoices } from "./choices";
import { CurrentRow } from "./current-row";
import { createRecordReader, type RecordsFile } from "./record-reader";
import { createRepeatCheck } from "./repeated-columns";
import { extentOf } from "./summary";
import { surveyDates } from "./times";

/** Without a cell for each of these, a row cannot be trusted. */
const VITAL = ["lat", "lon", "point", "dipAmount", "dipDirection", "strike", "reading"] as const;

/** An id on more than one row is the name of a station. */
async function repeatedIds(table: Table, column: number | undefined, onProgress?: OnProgress) {
  const seen = new Set<string>();
  const repeated = new Set<string>();
  await forEachWithProgress(column === undefined ? [] : table.rows, onProgress, (row) => {
    const id = cellAt(row, column);
    if (seen.size === seen.add(id).size) repeated.add(id);
  });
  return repeated;
}

function canBeId(text: string, { isOwnExport }: Table): boolean {
  if (text === "" || text.length > CSV_LIMITS.nameLength) return false;
  return isOwnExport || (text !== DITTO && !meansBlank(text));
}

export type ReadRecords = Awaited<ReturnType<typeof readRecords>>;

/**
 * Reads every row as the choices say, and changes nothing. The preview shows what this finds, and
 * the import then saves these very records. Those with no name in the file have none yet.
 */
export async function readRecords(
  file: RecordsFile,
  choices: RecordChoices,
  context: ImportContext,
  onProgress?: OnProgress,
) {
  const { table } = file;
  const { columns } = choices;
  const whileSurveying = onProgress && (() => onProgress(0));
  const { dateOrder = choices.dateOrder, ambiguousDate } = await surveyDates(
    table,
    columns,
    whileSurveying,
  );
  const stations = await repeatedIds(table, columns.id, whileSurveying);
  const isRepeat = createRepeatCheck(table, columns, context.area.name);
  const spareColumns = spareColumnsOf(table, choices, isRepeat);
  const reader = createRecordReader(file, { ...choices, dateOrder }, context, spareColumns);
  const check = createRowChecker(
    table,
    VITAL.map((target) => columns[target]),
  );

  const records: OutcropRecord[] = [];
  const withoutIds: OutcropRecord[] = [];
  const unreadKeys = new Map<OutcropRecord, readonly ValueKey[]>();
  const errors: string[] = [];
  const warnings: string[] = [];

  await forEachWithProgress(table.rows, onProgress, (fileRow, index) => {
    const { cells, problem, warning } = check(fileRow);
    const row = new CurrentRow(cells, columns);
    const id = cellAt(fileRow, columns.id);
    const isId = !stations.has(id) && canBeId(id, table);
    const record = problem ? undefined : reader.read(row, isId ? id : undefined);
    if (!record)
      return void errors.push(aboutRow(index, fileRow.line, problem ?? row.problems.join(". ")));

    records.push(record);
    if (!isId) withoutIds.push(record);
    if (row.unreadKeys.length > 0) unreadKeys.set(record, row.unreadKeys);
    if (warning) row.warnings.unshift(warning);
    if (row.warnings.length === 0) return;
    for (const message of row.warnings) warnings.push(aboutRow(index, fileRow.line, message));
  });

  const { photosLeftOut, places, ...findings } = reader.findings();
  return {
    ...findings,
    table,
    choices,
    context,
    records,
    withoutIds,
    unreadKeys,
    errors,
    warnings,
    ambiguousDate,
    spareColumns,
    // Where the rows lie can be shown before their angles are settled.
    extent: extentOf(records.length > 0 ? records : places),
    leftOut: leftOutSentence(table, spareColumns, photosLeftOut),
  };
}
