import { utf8toString } from "@exodus/bytes/utf8.js";
import type { OnProgress } from "@outcrop/geology";
import { isOwnHeader } from "../import/columns/header-names";
import { refusePastLimit } from "../limits";
import { isFilled } from "../text/cell-text";
import { createRowReader, type Row } from "../text/row-reader";
import { findLayout } from "./find-header";
import { tableOf, type Table } from "./table";

const LENGTH_PER_STEP = 100_000;
const NOT_UTF8 =
  'This file is not UTF-8 text. Save it from your spreadsheet as "CSV UTF-8" and try again.';
/** Zip, as in .xlsx and .ods, and the container of .xls. */
const WORKBOOK_STARTS = ["80,75,3,4", "208,207,17,224"];

function decode(bytes: Uint8Array): string {
  const start = bytes.subarray(0, 4);
  if (WORKBOOK_STARTS.includes(start.join())) {
    throw new Error('This is a workbook, not a CSV file. Save it as "CSV UTF-8" and try again.');
  }
  // UTF-16 begins with a NUL or has one second. Further on, a NUL may be part of a note.
  if (start.includes(0)) throw new Error(NOT_UTF8);
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, "");
  } catch {
    throw new Error(NOT_UTF8);
  }
}

/** Throws, naming the cause, if the file as a whole cannot be read. */
export async function readTable(bytes: Uint8Array, onProgress?: OnProgress): Promise<Table> {
  refusePastLimit(bytes.length, "bytes");
  const text = decode(bytes);
  const { separator, headerIndex, header } = findLayout(text);

  const read = createRowReader(text, separator, isOwnHeader(header) ? undefined : header.length);
  const rows: Row[] = [];
  const notCounted = (headerIndex ?? 0) + 1;
  for (let row = read(), nextStep = LENGTH_PER_STEP; row; row = read()) {
    refusePastLimit(row.cells.length, "columns");
    if (row.cells.some(isFilled)) refusePastLimit(rows.push(row) - notCounted, "rows");
    if (row.offset < nextStep) continue;
    nextStep = row.offset + LENGTH_PER_STEP;
    await onProgress?.(row.offset / text.length);
  }

  if (rows.length === 0) throw new Error("This file is empty.");
  if (headerIndex === undefined)
    throw new Error("This file has no header. Add a first row that names the columns.");
  if (rows.length === notCounted) throw new Error("This file has a header and no rows under it.");
  return tableOf(rows, headerIndex, onProgress && (() => onProgress(1)));
}
