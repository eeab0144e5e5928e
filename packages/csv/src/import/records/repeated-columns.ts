import { columnName, mostOf, sampleOf, type Table } from "../../table/table";
import { metreColumns } from "../columns/guess-columns";
import type { RecordColumns } from "../columns/targets";
import { isProjected, isWktPoint, isZoneLike } from "./positions";

/** Tells the columns that only repeat the area's name, or the position in another form. */
export function createRepeatCheck(table: Table, columns: RecordColumns, areaName: string) {
  const hasDegrees = (columns.lat ?? columns.point) !== undefined && !isProjected(table, columns);
  const metres = hasDegrees ? metreColumns(table) : [];

  return (column: number): boolean => {
    const name = columnName(table, column);
    const values = sampleOf(table, column);
    if (name === "area") return values.every((value) => value === areaName);
    if (/zone/i.test(name)) return metres.length > 0 && mostOf(values, isZoneLike);
    return metres.includes(column) || (hasDegrees && mostOf(values, isWktPoint));
  };
}
