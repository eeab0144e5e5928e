import { BUILT_IN, nameKey, OVERTURNED_BEDDING_NAME, type RecordType } from "@outcrop/geology";
import type { Row } from "../text/row-reader";
import type { AngleCells } from "./angles";
import type { ColumnMap, RecordTarget } from "./columns";
import type { DateOrder } from "./dates";
import { cellAt } from "./sheet";

/** What the user has settled in the preview. */
export interface RecordChoices {
  readonly columns: ColumnMap<RecordTarget>;
  /** For a file with no type column. */
  readonly typeIdForAll?: string;
  /** Keyed by the `nameKey` of the file's word or name. */
  readonly typeIdByWord?: ReadonlyMap<string, string>;
  readonly formationIdByName?: ReadonlyMap<string, string>;
  readonly dateOrder?: DateOrder;
  readonly isRightHandRule?: boolean;
}

export interface TypeMeaning {
  readonly type: RecordType;
  readonly overturned?: boolean;
}

/** The words that name a type without the user's help, by `nameKey`. */
export function typeWords(types: readonly RecordType[]): Map<string, TypeMeaning> {
  const overturned = { type: BUILT_IN.bedding, overturned: true };
  return new Map<string, TypeMeaning>([
    ["overturned", overturned],
    ["bedding, overturned", overturned],
    ["bedding (overturned)", overturned],
    [nameKey(OVERTURNED_BEDDING_NAME), overturned],
    ...types.map((type) => [nameKey(type.name), { type }] as const),
  ]);
}

export function angleCellsOf(row: Row, columns: ColumnMap<RecordTarget>): AngleCells {
  return {
    dip: cellAt(row, columns.dip),
    dipDirection: cellAt(row, columns.dipDirection),
    strike: cellAt(row, columns.strike),
    dipSide: cellAt(row, columns.dipSide),
  };
}
