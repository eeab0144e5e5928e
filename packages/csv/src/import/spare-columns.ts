import { columnName, rowText, type Table } from "../table/table";
import { isFilled } from "../text/cell-text";
import { listOf } from "../text/words";
import type { ColumnMap } from "./columns/targets";

export interface ColumnChoices<Key extends string> {
  readonly columns: ColumnMap<Key>;
  /** Whether a column with no place is kept, where the user has said. */
  readonly keptColumns?: ReadonlyMap<number, boolean>;
}

/** A column that holds something and has no place of its own. */
export interface SpareColumn {
  readonly column: number;
  readonly name: string;
  /** As `Header: value`, in a record's notes or a formation's description. */
  readonly isKept: boolean;
}

/** They are kept, unless they only repeat what was used or the user says otherwise. */
export function spareColumnsOf(
  table: Table,
  { columns, keptColumns }: ColumnChoices<string>,
  isRepeat?: (column: number) => boolean,
): SpareColumn[] {
  const used = new Set(Object.values(columns));
  const isSpare = (column: number) =>
    !used.has(column) && table.rows.some(({ cells }) => cells[column] && isFilled(cells[column]));
  return [...table.header.keys()].filter(isSpare).map((column) => ({
    column,
    name: columnName(table, column),
    isKept: keptColumns?.get(column) ?? !isRepeat?.(column),
  }));
}

export function leftOutSentence(
  table: Table,
  spare: readonly SpareColumn[],
  others: readonly string[] = [],
): string | undefined {
  const unticked = spare.flatMap(({ name, isKept }) => (isKept ? [] : name));
  const titles = listOf(table.fileRows.slice(0, table.headerIndex).map(rowText));
  const named = [
    listOf(unticked),
    titles && `the text above the header (${titles})`,
    ...others,
  ].filter(Boolean);
  return named.length > 0 ? `Left out: ${named.join("; ")}` : undefined;
}
