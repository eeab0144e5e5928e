import type {
  FieldDef,
  FieldSlot,
  Formation,
  Instant,
  MappingArea,
  OutcropRecord,
  OnProgress,
  Photo,
  RecordType,
} from "@outcrop/geology";
import type { FileAddress } from "../files/file-store";

export interface AreaSummary extends MappingArea {
  readonly recordCount: number;
  readonly photoCount: number;
  /** Records by type id. */
  readonly typeCounts: Readonly<Record<string, number>>;
  /** Records added or changed since the last backup. */
  readonly notBackedUpCount: number;
  readonly backedUpAt?: Instant;
  /** The custom types that this area has in place of the shared ones. */
  readonly ownTypes?: readonly RecordType[];
}

export interface AreaUse {
  readonly name: string;
  readonly recordCount: number;
}

export type DeleteOutcome =
  | { readonly status: "deleted" }
  | {
      readonly status: "in-use";
      readonly recordCount: number;
      /** For what several areas can use. */
      readonly areas?: readonly AreaUse[];
    };

/**
 * A file that could not be used whole. It is left exactly as it was found. A missing file counts
 * as damaged. An unread one may be sound: the device would not give it.
 */
export interface FileFault {
  readonly kind: "damaged" | "unread" | "newer";
  readonly path: string;
  /** The records, formations or types that the damage may have touched, where that is known. */
  readonly names?: readonly string[];
}

export interface AreaChange {
  /** New or edited. */
  readonly formations?: readonly Formation[];
  /** New or edited. */
  readonly records?: readonly OutcropRecord[];
  /** New custom types. They join the area's own if it has them, and otherwise the shared ones. */
  readonly types?: readonly RecordType[];
  readonly deletedFormationIds?: readonly string[];
  /** These go to Recently deleted, with their photos. */
  readonly deletedRecordIds?: readonly string[];
}

export interface ChangeOptions {
  readonly onProgress?: OnProgress;
  /** Gives a photo file that the area lacks. A photo that it cannot give stays, with no file. */
  readonly readPhoto?: (localUri: string) => Promise<Uint8Array | undefined>;
}

/** A new record has no `before`, and a deleted one no `after`. */
export interface Transition<Item> {
  readonly id: string;
  readonly before?: Item;
  readonly after?: Item;
}

export interface ChangeOutcome {
  readonly records: readonly Transition<OutcropRecord>[];
  /** All the area's formations in their order, if any changed. */
  readonly formations?: readonly Formation[];
  /** For the user: what could not be put back just as it was. */
  readonly notice?: string;
}

export interface AppliedChange extends ChangeOutcome {
  /** Takes the change back, except for what has been edited since. */
  undo(): Promise<ChangeOutcome>;
}

export interface WholeArea {
  readonly area: MappingArea;
  readonly formations?: readonly Formation[];
  /** Custom types: shared ones, or with its `areaId`, the area's own. */
  readonly types?: readonly RecordType[];
  /** In the order first saved. */
  readonly records?: readonly OutcropRecord[];
}

export interface AreaSnapshot extends Required<WholeArea> {
  /** Rises with every change to the area. */
  readonly revision: number;
}

export interface DeletedRecord {
  readonly record: OutcropRecord;
  readonly deletedAt: Instant;
  /** Its type and formations, as they were then. */
  readonly type: RecordType;
  readonly formations: readonly Formation[];
}

export interface RenamedChoice {
  readonly slot: FieldSlot;
  readonly from: string;
  readonly to: string;
}

/** An unsaved form. The repository reads only which photo files it holds. */
export interface StoredDraft {
  readonly photoUris: readonly string[];
  readonly form: unknown;
}

/**
 * Everything that the user has stored. Saves are validated first and throw an error worded for
 * the user. Each call happens whole or not at all, in the order the calls were made.
 */
export interface Repository {
  readonly areas: {
    /** Last edited first. Reads no records. */
    list(): Promise<AreaSummary[]>;
    get(id: string): Promise<AreaSummary | undefined>;
    save(area: MappingArea): Promise<void>;
    /** Removes its records, formations, draft and photo files too. It works on a full disk. */
    delete(id: string): Promise<void>;
    /** A new area with all that is in it. Its shared types must be new. */
    create(
      whole: WholeArea,
      options?: ChangeOptions & { readonly backedUpAt?: Instant },
    ): Promise<void>;
    /** The area at one moment. Throws rather than leave out a file that is unread or newer. */
    snapshot(id: string): Promise<AreaSnapshot>;
    /** What was saved after that revision still counts as not backed up. */
    markBackedUp(id: string, revision: number, at: Instant): Promise<void>;
  };
  readonly formations: {
    /** In their order. */
    list(areaId: string): Promise<Formation[]>;
    get(areaId: string, id: string): Promise<Formation | undefined>;
    save(formation: Formation): Promise<void>;
    delete(areaId: string, id: string): Promise<DeleteOutcome>;
  };
  /** With the id of an area that has its own types, these are about those. */
  readonly recordTypes: {
    /** The built-in types, then the custom ones. */
    list(areaId?: string): Promise<RecordType[]>;
    get(id: string, areaId?: string): Promise<RecordType | undefined>;
    /** The records of every area follow a renamed choice. */
    save(type: RecordType, renamedChoices?: readonly RenamedChoice[]): Promise<void>;
    delete(id: string, areaId?: string): Promise<DeleteOutcome>;
    /** How many records have a reading that the saved type's symbol shows, and this one's would not. */
    countHiddenMeasurements(edited: RecordType): Promise<number>;
    /** How many records of the type have this value in this field. */
    countChoiceUses(type: RecordType, slot: FieldSlot, choice: string): Promise<number>;
  };
  /** Stored inside their type. */
  readonly fieldDefs: {
    list(typeId: string, areaId?: string): Promise<readonly FieldDef[]>;
    get(typeId: string, id: string, areaId?: string): Promise<FieldDef | undefined>;
    save(field: FieldDef, areaId?: string): Promise<void>;
    delete(typeId: string, id: string, areaId?: string): Promise<DeleteOutcome>;
  };
  readonly records: {
    /** In the order first saved. */
    list(areaId: string): Promise<OutcropRecord[]>;
    get(areaId: string, id: string): Promise<OutcropRecord | undefined>;
    /** Gives the record as stored. */
    save(record: OutcropRecord): Promise<OutcropRecord>;
    /** Moves it to Recently deleted. */
    delete(areaId: string, id: string): Promise<void>;
  };
  readonly recentlyDeleted: {
    /** Last deleted first. */
    list(areaId: string): Promise<DeletedRecord[]>;
    /** Brings back a formation or type that has gone since, too. */
    restore(areaId: string, ids: readonly string[]): Promise<ChangeOutcome>;
    /** Removes the records and their photo files for good. */
    erase(areaId: string, ids: readonly string[]): Promise<void>;
  };
  /** Stored inside their record. */
  readonly photos: {
    list(areaId: string, recordId: string): Promise<readonly Photo[]>;
    get(areaId: string, recordId: string, id: string): Promise<Photo | undefined>;
    save(areaId: string, photo: Photo): Promise<void>;
    /** Removes its file too. */
    delete(areaId: string, recordId: string, id: string): Promise<void>;
  };
  readonly photoFiles: {
    /** Copies a picture into the area under a name not used before, and gives its `localUri`. */
    add(areaId: string, sourceUri: string, fileName: string): Promise<string>;
    /** Removes the files that no record was ever saved with. An Undo may need the others. */
    discard(areaId: string, photos: readonly Photo[]): Promise<void>;
    /** Throws if the file is missing. */
    addressOf(areaId: string, localUri: string): Promise<FileAddress>;
    /** Absent if the file is missing. */
    sizeOf(areaId: string, localUri: string): Promise<number | undefined>;
    /** Absent if the file is missing. */
    read(areaId: string, localUri: string): Promise<Uint8Array | undefined>;
  };
  readonly drafts: {
    /** Throws if it cannot be read. Such a draft outlasts those saved after it. */
    get(areaId: string): Promise<StoredDraft | undefined>;
    save(areaId: string, draft: StoredDraft): Promise<void>;
    delete(areaId: string): Promise<void>;
    /** For a draft that the form cannot use: later saves and deletes leave it alone. */
    setAside(areaId: string): Promise<void>;
  };
  /** Saves and deletes many records and formations as one change. */
  applyChange(areaId: string, change: AreaChange, options?: ChangeOptions): Promise<AppliedChange>;
  /** What was wrong with the files read so far: all, or those that one area depends on. */
  faults(areaId?: string): readonly FileFault[];
  /** Stores what could be read afresh, so that this damage is no longer a fault. Its files are kept. */
  acceptDamage(seen: readonly FileFault[]): Promise<void>;
}
