/* The codes that stand for upright and overturned. What one means depends on its column. */
import { angleBetween } from "@outcrop/geology";
import { endToward, parseSide } from "@outcrop/geology/bearings";
import { cellAt, sampleOf, type Table } from "../../table/table";
import { headerKey } from "../columns/header-names";

export const YES = /^(?:y|yes|true|t|1|1\.0|x)$/i;
export const NO = /^(?:n|no|false|f|0|0\.0)$/i;
const FACES_UP = /^(?:\+1?|1|1\.0|up)$/i;
const FACES_DOWN = /^(?:[-−]1|-1\.0|down)$/i;
const ZERO = /^0(?:\.0)?$/;

export function createWayUpCodes(table: Table, column: number | undefined) {
  const header = headerKey(table.header[column ?? -1] ?? "");
  const isYesOrNo = /upright|rightwayup/.test(header);
  // Anywhere else, 0 may be north or "unknown".
  const isZeroDown = header.includes("polarity");
  // An N with no other side in its column may be "normal".
  const hasSides =
    /young|facing/.test(header) || sampleOf(table, column).some((text) => parseSide(text));
  // A dash is a minus, and not a blank, only in a column that has a plus.
  const hasSigns = column !== undefined && table.rows.some((row) => cellAt(row, column) === "+");
  const isMinus = (text: string) => hasSigns && text === "-";

  function wayUpOf(text: string, dipDirection = NaN): string | undefined {
    if (FACES_UP.test(text) || (isYesOrNo && YES.test(text))) return "upright";
    if (FACES_DOWN.test(text) || isMinus(text)) return "overturned";
    if (isYesOrNo ? NO.test(text) : isZeroDown && ZERO.test(text)) return "overturned";
    const faces = hasSides ? endToward(dipDirection, parseSide(text) ?? NaN) : undefined;
    if (faces === undefined) return undefined;
    return angleBetween(faces, dipDirection) < 90 ? "upright" : "overturned";
  }

  return { wayUpOf, isMinus };
}
