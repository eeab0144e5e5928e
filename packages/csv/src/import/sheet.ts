import { utf8toString } from "@exodus/bytes/utf8.js";
import { parseTypedNumber, type OnProgress } from "@outcrop/geology";
import { refusePastLimit } from "../limits";
import { readTextCell } from "../text/cell-text";
import { createRowReader, type Row } from "../text/row-reader";
import { isKnownHeader } from "./columns";

/** A file's table, without its title rows and blank rows. */
export interface Sheet {
  readonly header: readonly string[];
  readonly rows: readonly Row[];
}

const SEPARATORS = [",", ";", "\t"];
const HEADER_WITHIN_ROWS = 50;
const ROWS_PER_STEP = 1000;
const NOT_UTF8 =
  'This file is not UTF-8 text. Save it from your spreadsheet as "CSV UTF-8" and try again.';
/** Zip, as in .xlsx and .ods, and the container of .xls. */
const WORKBOOK_STARTS = ["80,75,3,4", "208,207,17,224"];

export function cellAt(row: Row, column: number | undefined): string {
  return column === undefined ? "" : readTextCell(row.cells[column]);
}

function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** Cells past the header's last mean that a separator has split a value, and shifted the rest. */
export function overflowProblem({ header }: Sheet, { cells }: Row): string | undefined {
  if (cells.length <= header.length || !cells.slice(header.length).some(isFilled)) return undefined;
  return `It has ${cells.length} cells and the header has ${header.length}. Put quotes round any value that holds the separator`;
}

function decode(bytes: Uint8Array): string {
  if (WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join())) {
    throw new Error(
      'This is a workbook, not a CSV file. Save the sheet as "CSV UTF-8" and try again.',
    );
  }
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, "");
  } catch {
    throw new Error(NOT_UTF8);
  }
}

function firstRows(text: string, separator: string): Row[] {
  const read = createRowReader(text, separator);
  const rows: Row[] = [];
  try {
    for (let row = read(); row && rows.length < HEADER_WITHIN_ROWS; row = read()) {
      if (row.cells.some(isFilled)) rows.push(row);
    }
  } catch {
    // Either this is not the file's separator, or the full reading will report the fault.
  }
  return rows;
}

/** The row and separator that give the most names we know, and failing that the most cells. */
function findHeader(text: string) {
  let best = { separator: ",", line: 1, known: 0, filled: 0 };
  for (const separator of SEPARATORS) {
    for (const { cells, line } of firstRows(text, separator)) {
      const known = cells.filter(isKnownHeader).length;
      const filled = cells.filter(isFilled).length;
      if (known > best.known || (known === best.known && filled > best.filled))
        best = { separator, line, known, filled };
    }
  }
  return best;
}

/** Throws, naming the cause, if the file as a whole cannot be read. */
export async function readSheet(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet> {
  refusePastLimit(bytes.length, "bytes");
  const text = decode(bytes);
  if (text.includes("\0")) throw new Error(NOT_UTF8);
  const { separator, line, known } = findHeader(text);

  const read = createRowReader(text, separator);
  const rows: Row[] = [];
  for (let row = read(), count = 1; row; row = read(), count++) {
    refusePastLimit(row.cells.length, "columns");
    if (row.line >= line && row.cells.some(isFilled)) refusePastLimit(rows.push(row) - 1, "rows");
    if (count % ROWS_PER_STEP === 0) await onProgress?.(row.offset / text.length);
  }

  const header = rows.shift()?.cells.map((cell) => cell.trim());
  if (!header) throw new Error("This file is empty.");
  if (known === 0 && header.some((cell) => Number.isFinite(parseTypedNumber(cell)))) {
    throw new Error("This file has no header. Add a first row that names the columns.");
  }
  if (rows.length === 0) throw new Error("This file has a header and no rows under it.");
  return { header, rows };
}
