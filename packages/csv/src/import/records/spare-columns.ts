import { columnName, mostOf, otherColumns, sampleOf, type Table } from "../../table/table";
import { metreColumns } from "../columns/guess-columns";
import type { ImportContext } from "../import-plan";
import type { RecordChoices } from "./choices";
import { isProjected, isWktPoint, isZoneLike } from "./positions";

/** A column that holds something and fills no part of a record. */
export interface SpareColumn {
  readonly column: number;
  readonly name: string;
  readonly isInNotes: boolean;
}

/** They go into the notes, unless they only repeat what was used or the user says otherwise. */
export function spareColumnsOf(
  table: Table,
  { columns, inNotes }: Pick<RecordChoices, "columns" | "inNotes">,
  area: ImportContext["area"],
): SpareColumn[] {
  const hasDegrees = (columns.lat ?? columns.point) !== undefined && !isProjected(table, columns);
  const metres = hasDegrees ? metreColumns(table) : [];

  function isRepeat(column: number, name: string): boolean {
    const values = sampleOf(table, column);
    if (name === "area") return values.every((value) => value === area.name);
    if (/zone/i.test(name)) return metres.length > 0 && mostOf(values, isZoneLike);
    return metres.includes(column) || (hasDegrees && mostOf(values, isWktPoint));
  }

  return otherColumns(table, Object.values(columns)).map((column) => {
    const name = columnName(table, column);
    return { column, name, isInNotes: inNotes?.get(column) ?? !isRepeat(column, name) };
  });
}
