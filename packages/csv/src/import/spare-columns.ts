import { columnName, otherColumns, titleRowsLeftOut, type Table } from "../table/table";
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
  return otherColumns(table, Object.values(columns)).map((column) => ({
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
  const named = [listOf(unticked), ...titleRowsLeftOut(table), ...others].filter(Boolean);
  return named.length > 0 ? `Left out: ${named.join("; ")}` : undefined;
}
