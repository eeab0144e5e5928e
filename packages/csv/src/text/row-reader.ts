import { CSV_LIMITS } from "../limits";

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
 */
export function createRowReader(text: string, separator: string): () => Row | undefined {
  const [nextQuote, nextFeed, nextReturn] = [
    searchFor(text, '"'),
    searchFor(text, "\n"),
    searchFor(text, "\r"),
  ];
  let at = 0;
  let line = 1;

  /** Reads the cell that opens at this quote and moves past it, unless it is text: `"Big" bed`. */
  function readQuoted(open: number): string | undefined {
    let close = text.indexOf('"', open + 1);
    const hasQuotes = text[close + 1] === '"';
    while (close >= 0 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
    let after = close + 1;
    while (text[after] === " ") after++;
    const next = text[after];
    const isClosed =
      close >= 0 && (next === separator || next === "\r" || next === "\n" || next === undefined);
    const spansLines = close < 0 || Math.min(nextFeed(open), nextReturn(open)) < close;
    if (!isClosed && spansLines)
      throw new Error(`Line ${line} opens a quotation mark (") that is never closed.`);
    if (!isClosed) return undefined;

    const cell = text.slice(open + 1, close);
    if (spansLines) line += cell.match(LINE_BREAKS)?.length ?? 0;
    at = after;
    return hasQuotes ? cell.replaceAll('""', '"') : cell;
  }

  /** Cells with no quoting are split off all at once, which is what makes this quick. */
  function addPlain(cells: string[], from: number, to: number): string[] {
    const plain = text.slice(from, to).split(separator, CSV_LIMITS.columns + 1);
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
    const row = { line, offset: at, cells: readCells() };
    at += text[at] === "\r" && text[at + 1] === "\n" ? 2 : 1;
    line++;
    return row;
  };
}
