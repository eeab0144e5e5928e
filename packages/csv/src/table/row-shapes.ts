import { countOf } from "@outcrop/geology";
import { isFilled } from "../text/cell-text";
import type { Row } from "../text/row-reader";
import { listOf } from "../text/words";
import { columnName, type Table } from "./table";

/** A row as it is to be read. One with a problem cannot be trusted. */
interface CheckedRow {
  readonly cells: readonly string[];
  readonly problem?: string;
  readonly warning?: string;
}

export const DITTO = '"';

/** Some programs leave off the blank cells at the end of every row. */
function dropsBlankEnds({ header, rows }: Table): boolean {
  const short = rows.filter(({ cells }) => cells.length < header.length);
  return short.length > 1 && rows.every(({ cells }) => isFilled(cells.at(-1) ?? ""));
}

/**
 * Counts each row's cells and fills in its ditto marks, so it is called with the rows in order.
 * A row that stops before one of the `vital` columns has probably lost a cell.
 */
export function createRowChecker(table: Table, vital: readonly (number | undefined)[]) {
  const width = table.header.length;
  const lastVital = Math.max(...vital.map((column) => column ?? -1));
  let isRagged: boolean | undefined;
  let above: readonly string[] = [];

  function counted(cells: readonly string[]): CheckedRow {
    const counts = `It has ${countOf(cells.length, "cell")} and the header has ${width}`;
    if (cells.length > width) {
      const problem = `${counts}. Put quotes round any value that holds the separator`;
      return cells.slice(width).some(isFilled) ? { cells, problem } : { cells };
    }
    const doubt = `${counts}, so its values may be in the wrong columns`;
    const lacksVital = cells.length <= lastVital;
    if ((isRagged ??= dropsBlankEnds(table)))
      return lacksVital ? { cells, warning: doubt } : { cells };
    return lacksVital ? { cells, problem: doubt } : { cells, warning: doubt };
  }

  function withoutDittos({ cells, problem, warning }: CheckedRow): CheckedRow {
    const names = cells.flatMap((cell, at) => (cell === DITTO ? columnName(table, at) : []));
    const dittos = `A ditto mark was read as the value above it, in ${listOf(names)}`;
    return {
      cells: cells.map((cell, at) => (cell === DITTO ? (above[at] ?? "") : cell)),
      problem,
      warning: warning ? `${warning}. ${dittos}` : dittos,
    };
  }

  return (row: Row): CheckedRow => {
    let checked = row.cells.length === width ? row : counted(row.cells);
    if (!table.isOwnExport && row.cells.includes(DITTO)) checked = withoutDittos(checked);
    above = checked.cells;
    return checked;
  };
}
