import type { RecordType } from "@outcrop/geology";
import type { RecordColumn } from "../columns/targets";
import type { ColumnChoices } from "../spare-columns";
import type { ReadingOrder } from "./angles";
import type { DateOrder } from "./dates";

/** In place of a type's id, for bedding that is overturned. */
export const OVERTURNED_BEDDING_ID = "overturned bedding";

/** What the user has settled in the preview. */
export interface RecordChoices extends ColumnChoices<RecordColumn> {
  /** For a file with no type column. */
  readonly typeIdForAll?: string;
  /** Keyed by the `nameKey` of the file's word or name. */
  readonly typeIdByWord?: ReadonlyMap<string, string | undefined>;
  readonly formationIdByName?: ReadonlyMap<string, string | undefined>;
  /** Made from the file's words. They are added with the records. */
  readonly newTypes?: readonly RecordType[];
  readonly dateOrder?: DateOrder;
  readonly readingOrder?: ReadingOrder;
  /** As typed: `36 north`. */
  readonly utmZone?: string;
  readonly isRightHandRule?: boolean;
  readonly isRakeFromStrike?: boolean;
  readonly isWithoutAngles?: boolean;
  readonly isInDegrees?: boolean;
}
