import type {
  FieldDef,
  Formation,
  MappingArea,
  OutcropRecord,
  OnProgress,
  Photo,
  RecordType,
} from "@outcrop/geology";

export interface AreaSummary extends MappingArea {
  readonly recordCount: number;
  readonly photoCount: number;
  /** Records by type id. */
  readonly typeCounts: Readonly<Record<string, number>>;
}

export type DeleteOutcome =
  { readonly status: "deleted" } | { readonly status: "in-use"; readonly recordCount: number };

/** A file that could not be used. It is left exactly as it was found. */
export interface FileFault {
  readonly kind: "damaged" | "newer";
  readonly path: string;
}

export interface Batch {
  readonly formations?: readonly Formation[];
  readonly records?: readonly OutcropRecord[];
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
    /** Removes its records, formations, draft and photo files too. */
    delete(id: string): Promise<void>;
  };
  readonly formations: {
    /** In their order. */
    list(areaId: string): Promise<Formation[]>;
    get(areaId: string, id: string): Promise<Formation | undefined>;
    save(formation: Formation): Promise<void>;
    delete(areaId: string, id: string): Promise<DeleteOutcome>;
  };
  readonly recordTypes: {
    /** The built-in types, then the custom ones. */
    list(): Promise<RecordType[]>;
    get(id: string): Promise<RecordType | undefined>;
    save(type: RecordType): Promise<void>;
    delete(id: string): Promise<DeleteOutcome>;
  };
  /** Stored inside their type. */
  readonly fieldDefs: {
    list(typeId: string): Promise<readonly FieldDef[]>;
    get(typeId: string, id: string): Promise<FieldDef | undefined>;
    save(field: FieldDef): Promise<void>;
    delete(typeId: string, id: string): Promise<DeleteOutcome>;
  };
  readonly records: {
    /** In the order first saved. */
    list(areaId: string): Promise<OutcropRecord[]>;
    get(areaId: string, id: string): Promise<OutcropRecord | undefined>;
    /** Gives the record as stored. */
    save(record: OutcropRecord): Promise<OutcropRecord>;
    /** Its photo files stay until released, so that saving the record again undoes this. */
    delete(areaId: string, id: string): Promise<void>;
  };
  /** Stored inside their record. */
  readonly photos: {
    list(areaId: string, recordId: string): Promise<readonly Photo[]>;
    get(areaId: string, recordId: string, id: string): Promise<Photo | undefined>;
    save(areaId: string, photo: Photo): Promise<void>;
    delete(areaId: string, recordId: string, id: string): Promise<void>;
  };
  readonly photoFiles: {
    /** Copies a picture into the area under a name not used before, and gives its `localUri`. */
    add(areaId: string, sourceUri: string, fileName: string): Promise<string>;
    /** Removes the files of those photos that no saved record has. */
    release(areaId: string, photos: readonly Photo[]): Promise<void>;
    uriOf(areaId: string, photo: Photo): Promise<string>;
  };
  readonly drafts: {
    get(areaId: string): Promise<StoredDraft | undefined>;
    save(areaId: string, draft: StoredDraft): Promise<void>;
    delete(areaId: string): Promise<void>;
  };
  /** Saves many formations and records as one change. */
  saveBatch(areaId: string, batch: Batch, onProgress?: OnProgress): Promise<void>;
  /** What was wrong with the files read so far. */
  faults(): readonly FileFault[];
}
