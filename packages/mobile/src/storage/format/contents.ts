/* What the files of storage format 2 hold. docs/storage.md describes it, and a frozen notebook guards it. */
import type { Formation, Instant, OutcropRecord, RecordType } from "@outcrop/geology";
import type { AreaSummary, RenamedChoice, StoredDraft } from "../repository";

/** The choices renamed by one edit of a type. They apply together, so two can swap names. */
export interface Renaming {
  /** For a shared type, the number of its entry in the types' journal. */
  readonly typesEntry?: number;
  readonly typeId: string;
  readonly choices: readonly RenamedChoice[];
}

/** Records that went to Recently deleted together, and what it takes to bring them back. */
export interface Deletion {
  readonly recordIds: readonly string[];
  readonly deletedAt: Instant;
  /** The area's age then. */
  readonly ageDays: number;
  readonly formations: readonly Formation[];
  /** Custom types only. */
  readonly types: readonly RecordType[];
}

/** One change to an area. Its steps apply in this order. */
export interface StoredChange {
  readonly renamings?: readonly Renaming[];
  readonly formations?: readonly Formation[];
  /** Taken out of Recently deleted. */
  readonly restoredRecordIds?: readonly string[];
  readonly records?: readonly OutcropRecord[];
  /** If present, the others of `records` are in a backup. */
  readonly notBackedUpIds?: readonly string[];
  readonly deletions?: readonly Deletion[];
  /** Gone for good. */
  readonly erasedRecordIds?: readonly string[];
  readonly deletedFormationIds?: readonly string[];
  /** A backup holds the area as it was after this entry, but for `notBackedUpIds`. */
  readonly backedUpEntry?: number;
}

/** A large change, cut into the files `parts/<batch>/<0 … count − 1>.json`. */
export interface Parts {
  readonly batch: number;
  readonly count: number;
}

/** The whole area as one change, which stands for all the entries before `entry`. */
export interface Checkpoint extends Parts {
  readonly entry: number;
}

/** The area's own count of time, which a wrong clock cannot run far ahead. */
export interface Age {
  readonly days: number;
  /** What the device's clock read when it was counted. */
  readonly at: Instant;
}

/** The area after a change. Every entry has one, so that the home screen needs only the last. */
export interface AreaHeader {
  readonly summary: AreaSummary;
  readonly age?: Age;
  readonly checkpoint?: Checkpoint;
  /** The checkpoint before, whose files stay until a later run has read the new one. */
  readonly formerCheckpoint?: Checkpoint;
  /** The last entry of the types' journal whose renaming the records have followed. */
  readonly renamedAsOf?: number;
  /** The last entry of the types' journal that added types for a change to this area. */
  readonly addedTypesIn?: number;
}

export interface AreaEntry extends StoredChange {
  /** Absent only where damage took it. */
  readonly header?: AreaHeader;
  readonly parts?: Parts;
}

/** Each entry of the types' journal stands alone. */
export interface TypesEntry {
  readonly types: readonly RecordType[];
  /** All there have been. An area follows them when it is next opened. */
  readonly renamings: readonly Renaming[];
  /** Types that came with a change to an area, and count only if that change was stored too. */
  readonly provisional?: { readonly entry: number; readonly typeIds: readonly string[] };
}

export interface DraftFile extends StoredDraft {
  /** The numbers of older drafts that could not be read, and which this one does not replace. */
  readonly spared?: readonly number[];
}
