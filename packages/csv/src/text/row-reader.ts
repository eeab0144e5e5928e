import { CSV_LIMITS, refuseLongCell } from "../limits";

export interface Row {
  readonly cells: readonly string[];
  /** The line of the file on which the row starts, from 1. */
  readonly line: number;
  /** How many characters come before it. */
  readonly offset: number;
}

const LINE_BREAKS = /\r\n?|\n/g;

/** Gives a search for one character that never reads the same stretch of text twice. */
function searchFor(text: string, character: string): (from: number) => number {
  let searchedFrom = Infinity;
  let found = -1;
  return (from) => {
    if (from > found || from < searchedFrom) {
      searchedFrom = from;
      found = text.indexOf(character, from);
      if (found < 0) found = text.length;
    }
    return found;
  };
}

/**
 * Reads RFC 4180, with CR, LF or CRLF line ends. Each call gives the next row, or `undefined` at
 * the end. A quote inside a cell that does not begin with one is just a character: `6" bed`.
 * A row is abandoned once it has more cells than the limit, for the caller to refuse.
 *
 * Given the header's `width`, it reads a quote that stands alone as a ditto mark, and so as a
 * cell, where that gives its line the right number of cells.
 */
export function createRowReader(
  text: string,
  separator: string,
  width?: number,
): () => Row | undefined {
  const [nextQuote, nextFeed, nextReturn] = [
    searchFor(text, '"'),
    searchFor(text, "\n"),
    searchFor(text, "\r"),
  ];
  let at = 0;
  let line = 1;
  let rowStart = 0;
  let unquotedWidth: number | undefined;

  function endsCell(character: string | undefined): boolean {
    return !character || character === separator || character === "\r" || character === "\n";
  }

  function isDitto(open: number, close: number, isClosed: boolean, spansLines: boolean): boolean {
    if (width === undefined || !endsCell(text[open + 1])) return false;
    const [before, after] = [text[close - 1], text[close + 1]];
    const closesAlone = before === separator || (endsCell(before) && after === separator);
    if (isClosed && !closesAlone) return false;
    unquotedWidth ??= text
      .slice(rowStart, Math.min(nextFeed(open), nextReturn(open)))
      .split(separator, width + 1).length;
    return spansLines ? unquotedWidth >= width : unquotedWidth === width;
  }

  /** Reads the cell that opens at this quote and moves past it, unless it is text: `"Big" bed`. */
  function readQuoted(open: number): string | undefined {
    let close = text.indexOf('"', open + 1);
    const hasQuotes = text[close + 1] === '"';
    while (close >= 0 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
    let after = close + 1;
    while (text[after] === " ") after++;
    const isClosed = close >= 0 && endsCell(text[after]);
    const spansLines = close < 0 || Math.min(nextFeed(open), nextReturn(open)) < close;
    if (isDitto(open, close, isClosed, spansLines)) return undefined;
    if (!isClosed && spansLines)
      throw new Error(`Line ${line} opens a quotation mark (") that is never closed.`);
    if (!isClosed) return undefined;

    refuseLongCell(close - open - 1, line);
    const cell = text.slice(open + 1, close);
    if (spansLines) line += cell.match(LINE_BREAKS)?.length ?? 0;
    at = after;
    return hasQuotes ? cell.replaceAll('""', '"') : cell;
  }

  /** Cells with no quoting are split off all at once, which is what makes this quick. */
  function addPlain(cells: string[], from: number, to: number): string[] {
    const plain = text.slice(from, to).split(separator, CSV_LIMITS.columns + 1);
    if (to - from > CSV_LIMITS.cellLength)
      for (const { length } of plain) refuseLongCell(length, line);
    return cells.length === 0 ? plain : cells.concat(plain);
  }

  function readCells(): string[] {
    let cells: string[] = [];
    for (let from = at; cells.length <= CSV_LIMITS.columns;) {
      const start = at;
      const end = Math.min(nextFeed(at), nextReturn(at));
      const quote = nextQuote(from);
      if (quote >= end) return addPlain(cells, start, (at = end));

      let cellStart = quote;
      while (cellStart > start && text[cellStart - 1] === " ") cellStart--;
      const quoted =
        cellStart === start || text[cellStart - 1] === separator ? readQuoted(quote) : undefined;
      from = quote + 1;
      if (quoted === undefined) continue;
      if (cellStart > start) cells = addPlain(cells, start, cellStart - 1);
      cells.push(quoted);
      if (text[at] !== separator) break;
      from = ++at;
    }
    return cells;
  }

  return () => {
    if (at >= text.length) return undefined;
    rowStart = at;
    unquotedWidth = undefined;
    const row = { line, offset: at, cells: readCells() };
    at += text[at] === "\r" && text[at + 1] === "\n" ? 2 : 1;
    line++;
    return row;
  };
}
