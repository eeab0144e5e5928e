import { parseCoordinate, parseWrittenNumber } from "@outcrop/geology";
import { isKnownHeader } from "../import/columns/header-names";
import { isFilled } from "../text/cell-text";
import { createRowReader, type Row } from "../text/row-reader";

/** How far down the header is looked for, and offered. */
export const HEADER_WITHIN_ROWS = 50;
const HEADER_WITHIN_LENGTH = 200_000;
const SEPARATORS = [",", ";", "\t", "|"];

export interface Layout {
  readonly separator: string;
  /** Among the rows that are not blank. Absent if none looks like a header. */
  readonly headerIndex?: number;
  readonly header: readonly string[];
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

function isNumber(cell: string): boolean {
  const readings = [
    parseWrittenNumber(cell),
    parseCoordinate(cell, "lat"),
    parseCoordinate(cell, "lon"),
  ];
  return readings.some(Number.isFinite);
}

function countsOf({ cells }: Row, index: number) {
  const filled = cells.filter(isFilled);
  return {
    index,
    cells,
    filled: filled.length,
    known: filled.filter(isKnownHeader).length,
    numbers: filled.filter(isNumber).length,
  };
}

/**
 * The first row of words that is about as wide as the table. A title can be that too, so a row
 * that names more known columns wins, but only from above the first row of numbers.
 */
function headerAmong(rows: readonly Row[]) {
  const counts = rows.map(countsOf);
  const widths = counts.map(({ filled }) => filled).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor(widths.length * 0.75)] ?? 0;
  let header: (typeof counts)[number] | undefined;
  for (const row of counts) {
    const isNamed = row.known >= 2 || row.known === usualWidth;
    if (!isNamed && row.filled * 2 <= usualWidth) continue;
    if (row.numbers > Math.max(row.known, row.filled / 4)) break;
    if (!header || (isNamed && row.numbers === 0 && row.known > header.known)) header = row;
    else if (row.numbers > 0) break;
  }
  return header;
}

/** The separator is the one whose header has the most known names, and then the most cells. */
export function findLayout(text: string): Layout {
  const start = Math.max(0, text.lastIndexOf("\n", text.search(/[^\s,;]/)));
  const head = text.slice(start, start + HEADER_WITHIN_LENGTH);
  let best: Layout & { score: number } = { separator: ",", header: [], score: -1 };
  for (const separator of SEPARATORS) {
    const rows = firstRows(head, separator);
    const header = headerAmong(rows);
    const width = (header ?? rows[0])?.cells.length ?? 0;
    const score = (header?.known ?? 0) * 1e6 + (header && width > 1 ? 1e3 : 0) + width;
    if (score > best.score)
      best = { separator, headerIndex: header?.index, header: header?.cells ?? [], score };
  }
  return best;
}
