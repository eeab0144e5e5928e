import { forEachWithProgress, type OnProgress } from "@outcrop/geology";
import { isKnownHeader, isOwnHeader } from "../import/columns/header-names";
import { CSV_LIMITS, refusePastLimit } from "../limits";
import { isFilled, meansBlank, readTextCell, startsWithDigit } from "../text/cell-text";
import type { Row } from "../text/row-reader";
import { cutToFit, listOf, wordsOf } from "../text/words";

export interface Table {
  readonly header: readonly string[];
  /** The rows of values: not blank rows, titles or a header that comes again. */
  readonly rows: readonly Row[];
  /** Every row that is not blank, so that another can be made the header. */
  readonly fileRows: readonly Row[];
  readonly headerIndex: number;
  /** This app wrote it, so each cell means just what it says and nothing needs asking. */
  readonly isOwnExport: boolean;
}

const SAMPLE_ROWS = 400;

export function cellAt(row: Row, column: number | undefined): string {
  return column === undefined ? "" : readTextCell(row.cells[column]);
}

export function columnName({ header }: Table, column: number): string {
  return header[column] || `Column ${column + 1}`;
}

/** The values of a column in rows spread over the whole table, for guessing what it holds. */
export function sampleOf({ rows }: Table, column: number | undefined): string[] {
  const values: string[] = [];
  const step = Math.max(1, rows.length / SAMPLE_ROWS);
  for (let at = 0; column !== undefined && at < rows.length; at += step) {
    const value = readTextCell(rows[Math.floor(at)]?.cells[column]);
    if (!meansBlank(value)) values.push(value);
  }
  return values;
}

export function sampleSize({ rows }: Table): number {
  return Math.min(rows.length, SAMPLE_ROWS);
}

export function mostOf(values: readonly string[], test: (value: string) => boolean): boolean {
  return values.filter(test).length * 2 > values.length;
}

export function rowText({ cells }: Row): string {
  return listOf(cells.filter(isFilled).map((cell) => cell.trim()));
}

function namesOf(row: Row | undefined): string[] {
  const nameOf = (cell: string) => cutToFit(cell.trim(), CSV_LIMITS.nameLength);
  return row?.cells.map((cell) => nameOf(cell).replace(/\s+/g, " ")) ?? [];
}

const keyOf = (name: string) => wordsOf(name).join("");

/**
 * Files get joined end to end, so a header may come again, with its columns in another order or
 * with more of them. The rows under it are put into the first header's order.
 */
export async function tableOf(
  fileRows: readonly Row[],
  headerIndex: number,
  onProgress?: OnProgress,
): Promise<Table> {
  const header = namesOf(fileRows[headerIndex]);
  const keys = header.map(keyOf);
  const lowerCased = new Set(header.filter(Boolean).map((name) => name.toLowerCase()));
  const isInHeader = (cell = "") =>
    cell.length <= CSV_LIMITS.nameLength && lowerCased.has(cell.trim().toLowerCase());
  const numberColumn = fileRows[headerIndex + 1]?.cells.findIndex(startsWithDigit) ?? 0;

  function isHeader({ cells }: Row): boolean {
    if (startsWithDigit(cells[numberColumn] ?? "")) return false;
    if (!isInHeader(cells[0]) && !isInHeader(cells[1])) return false;
    const filled = cells.filter(isFilled);
    const named = filled.filter((cell) => isInHeader(cell) || isKnownHeader(cell));
    return filled.filter(isInHeader).length >= 2 && named.length * 2 > filled.length;
  }

  function placesOf(row: Row): number[] {
    const free: (string | undefined)[] = keys.slice();
    return namesOf(row).map((name) => {
      const place = free.indexOf(keyOf(name));
      if (place < 0) {
        keys.push(keyOf(name));
        refusePastLimit(keys.length, "columns");
        return header.push(name) - 1;
      }
      free[place] = undefined;
      return place;
    });
  }

  let part = { places: header.map((_, column) => column), rows: [] as Row[] };
  const parts = [part];
  await forEachWithProgress(fileRows.slice(headerIndex + 1), onProgress, (row) => {
    if (isHeader(row)) parts.push((part = { places: placesOf(row), rows: [] }));
    else part.rows.push(row);
  });

  let { rows } = part;
  if (parts.length > 1) {
    rows = [];
    for (const { places, rows: partRows } of parts)
      await forEachWithProgress(partRows, onProgress, (row) =>
        rows.push(rearranged(row, places, header.length)),
      );
  }
  return { header, rows, fileRows, headerIndex, isOwnExport: isOwnHeader(header) };
}

/** A row that has too many or too few cells for its own header still has so afterwards. */
function rearranged(row: Row, places: readonly number[], width: number): Row {
  const cells = Array<string>(width).fill("");
  row.cells.forEach((cell, index) => (cells[places[index] ?? cells.length] = cell));
  if (row.cells.length < places.length)
    cells.length = Math.max(...places.slice(0, row.cells.length)) + 1;
  return { ...row, cells };
}
