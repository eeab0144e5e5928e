/* Storage format 2. docs/architecture.md describes it, and a committed notebook guards it. */
import {
  CUSTOM_SYMBOLS,
  FIELD_SLOTS,
  type Formation,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { z } from "zod";
import type { AreaSummary, Batch, StoredDraft } from "./repository";
import type { FileKind } from "./stored-files";
import { bareName, upgradedRecord } from "./upgrade";

export const TYPES_FOLDER = "types";
export const AREAS_FOLDER = "areas";
/** Holds an empty file, named by its id, for each area whose deletion has begun. */
export const DELETED_FOLDER = "deleted";

const SAFE_NAME = /^[A-Za-z0-9_-][A-Za-z0-9._-]*$/;

export function isSafeName(name: string): boolean {
  return SAFE_NAME.test(name);
}

export function pathIn(folder: string, name: string): string {
  if (!isSafeName(name)) throw new Error(`"${name}" cannot name a file`);
  return `${folder}/${name}`;
}

export function areaFolders(areaId: string) {
  const root = pathIn(AREAS_FOLDER, areaId);
  return {
    root,
    journal: `${root}/journal`,
    parts: `${root}/parts`,
    photos: `${root}/photos`,
    draft: `${root}/draft`,
  };
}

export function photoPath(areaId: string, name: string): string {
  return pathIn(areaFolders(areaId).photos, name);
}

export interface AreaChange extends Batch {
  readonly deletedFormationId?: string;
  readonly deletedRecordId?: string;
}

export interface AreaEntry extends AreaChange {
  /** The area after this change, so that the home screen needs only the last entry. */
  readonly summary: AreaSummary;
  /** A large change keeps its records in `parts/<batch>/<0 … count − 1>.json`. */
  readonly parts?: { readonly batch: number; readonly count: number };
}

/*
 * Entries and records get plain checks of their shape: there can be 50,000 of each, and zod takes
 * ten times as long. The geological rules were checked when they were saved.
 */
type Unchecked<Value> = { readonly [key in keyof Value]?: unknown } | null | undefined;

function isListOf<Item>(value: unknown, isItem: (item: Item) => boolean): boolean {
  return Array.isArray(value) && value.every(isItem);
}

function isNamed(value: Unchecked<Formation>): boolean {
  return typeof value?.id === "string" && typeof value.name === "string";
}

function isRecord(value: Unchecked<OutcropRecord>): boolean {
  return isNamed(value) && typeof value?.lat === "number" && typeof value.lon === "number";
}

function isAreaEntry(value: unknown): boolean {
  const entry = value as Unchecked<AreaEntry>;
  const summary = entry?.summary as Unchecked<AreaSummary>;
  return (
    isNamed(summary) &&
    typeof summary?.updatedAt === "string" &&
    Boolean(summary.typeCounts) &&
    (entry?.records === undefined || isListOf(entry.records, isRecord)) &&
    (entry?.formations === undefined || isListOf(entry.formations, isNamed))
  );
}

export const areaEntrySchema: FileKind<AreaEntry> = {
  shape: z.custom<AreaEntry>(isAreaEntry),
  fromFormat1: (entry) => ({ ...entry, records: entry.records?.map(upgradedRecord) }),
};
export const partSchema: FileKind<OutcropRecord[]> = {
  shape: z.custom<OutcropRecord[]>((value) => isListOf(value, isRecord)),
  fromFormat1: (records) => records.map(upgradedRecord),
};

/** Each entry of the types' journal is the whole list of custom types. */
export const typesEntrySchema: FileKind<readonly RecordType[]> = {
  shape: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      builtIn: z.literal(false),
      kind: z.literal("custom"),
      planar: z.boolean(),
      symbol: z.enum(Object.values(CUSTOM_SYMBOLS).map(({ symbol }) => symbol)).optional(),
      mark: z.string().optional(),
      areaId: z.null(),
      fields: z.array(
        z.object({
          id: z.string(),
          typeId: z.string(),
          slot: z.literal(FIELD_SLOTS),
          label: z.string(),
          kind: z.enum(["text", "number", "choice"]),
          choices: z.array(z.string()).optional(),
        }),
      ),
    }),
  ),
};

export const draftSchema: FileKind<StoredDraft> = {
  shape: z.object({ photoUris: z.array(z.string()), form: z.unknown() }),
  fromFormat1: (draft) => ({ ...draft, photoUris: draft.photoUris.map(bareName) }),
};
