/* Makes the most of a damaged file: a spoiled value is left out, and the rest of its record stays. */
import { ANGLE_PAIRS, BUILT_IN, NO_FORMATION_COLOR, type OutcropRecord } from "@outcrop/geology";
import type { ZodType } from "zod";
import { NO_RECORDS } from "../area-counts";
import type { AreaEntry, AreaHeader, DraftFile, TypesEntry } from "./contents";
import { isFields, type Fields, type Remains } from "./file-text";
import {
  deletionSchema,
  draftFileSchema,
  formationSchema,
  headerSchema,
  idsSchema,
  partsSchema,
  photoSchema,
  recordSchema,
  recordTypeSchema,
  renamingSchema,
  summarySchema,
} from "./schemas";
import { upgradedFields, upgradeRecord } from "./upgrade";

export interface Repaired<Content> {
  readonly content?: Content;
  /** What the user should check. */
  readonly names: readonly string[];
}

const UNKNOWN_TIME = new Date(0).toISOString();
const UNREADABLE_NAME = "Unreadable name";

/** What stands for an area whose summary is lost. */
export function blankSummaryOf(id: string) {
  const now = new Date().toISOString();
  return { id, name: "Unreadable area", createdAt: now, updatedAt: now, ...NO_RECORDS };
}

/** The value with each property that the schema refuses taken from `standIns`, or else left out. */
function mended<Value>(schema: ZodType<Value>, value: unknown, standIns: Fields = {}) {
  if (!isFields(value)) return undefined;
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const replaced = error.issues.map(({ path: [key] }) => [key, standIns[String(key)]]);
  return schema.safeParse({ ...value, ...Object.fromEntries(replaced) }).data;
}

/** A record is lost only with its id or its position. */
function mendedRecord(item: Fields, areaId: string): OutcropRecord | undefined {
  upgradeRecord(item);
  const photoStandIns = { recordId: item.id, takenAt: UNKNOWN_TIME, width: 0, height: 0 };
  const photos = Array.isArray(item.photos)
    ? item.photos.flatMap((photo) => mended(photoSchema, photo, photoStandIns) ?? [])
    : undefined;
  let record = mended(
    recordSchema,
    { ...item, areaId, photos },
    {
      typeId: BUILT_IN.other.id,
      name: UNREADABLE_NAME,
      locationSource: "none",
      createdAt: UNKNOWN_TIME,
      updatedAt: UNKNOWN_TIME,
    },
  );
  for (const [steepness, azimuth] of ANGLE_PAIRS) {
    if (record && (record[steepness] === undefined) !== (record[azimuth] === undefined))
      record = { ...record, [steepness]: undefined, [azimuth]: undefined };
  }
  return record;
}

function mendedFormation(item: Fields, areaId: string) {
  const standIns = { name: UNREADABLE_NAME, colorHex: NO_FORMATION_COLOR, sortOrder: 0 };
  return mended(formationSchema, { ...item, areaId }, standIns);
}

function mendedHeader(header: unknown, areaId: string): AreaHeader | undefined {
  if (!isFields(header)) return undefined;
  const summary = mended(summarySchema, header.summary, blankSummaryOf(areaId));
  return mended(headerSchema, { ...header, summary });
}

function allOf<Value>(schema: ZodType<Value>, items: readonly Fields[]): Value[] {
  return items.flatMap((item) => schema.safeParse(item).data ?? []);
}

function namesOf(items: readonly Fields[]): string[] {
  return items.flatMap(({ name }) => (typeof name === "string" ? name : []));
}

/** For an entry or a part. An item is known by its properties, whatever list it was in. */
export function repairAreaEntry(remains: Remains, areaId: string): Repaired<AreaEntry> {
  const spoiled: Fields[] = [];

  function mendAll<Value extends object>(
    telltales: readonly string[],
    mend: (item: Fields, areaId: string) => Value | undefined,
  ): Value[] {
    const items = remains.items.filter((item) => telltales.some((key) => key in item));
    return items.flatMap((item) => {
      const value = mend(item, areaId);
      const isKept = (key: string) =>
        typeof item[key] === "object" && item[key] !== null
          ? (value as Fields)[key] !== undefined
          : (value as Fields)[key] === item[key];
      if (!value || !Object.keys(item).every(isKept)) spoiled.push(item);
      return value ?? [];
    });
  }

  const fields = upgradedFields(remains.fields);
  const idsIn = (key: keyof AreaEntry) => idsSchema.safeParse(fields[key]).data;
  const content = {
    header: mendedHeader(fields.header, areaId),
    parts: partsSchema.safeParse(fields.parts).data,
    renamings: mendAll(["choices"], (item) => mended(renamingSchema, item)),
    formations: mendAll(["colorHex", "sortOrder"], mendedFormation),
    restoredRecordIds: idsIn("restoredRecordIds"),
    records: mendAll(["lat", "lon"], mendedRecord),
    deletions: mendAll(["recordIds"], (item) =>
      mended(deletionSchema, item, { formations: [], types: [] }),
    ),
    erasedRecordIds: idsIn("erasedRecordIds"),
    deletedFormationIds: idsIn("deletedFormationIds"),
    // A damaged file is not trusted to say that anything is backed up.
    backedUpEntry: undefined,
    notBackedUpIds: undefined,
  } satisfies Record<keyof AreaEntry, unknown>;

  // A changed digit leaves a valid value, and then any item may be the one.
  const known = [...remains.lostNames, ...namesOf(spoiled)];
  return { content, names: known.length > 0 ? known : namesOf(remains.items) };
}

export function repairTypesEntry({ items, lostNames }: Remains): Repaired<TypesEntry> {
  return {
    content: { types: allOf(recordTypeSchema, items), renamings: allOf(renamingSchema, items) },
    names: lostNames.length > 0 ? lostNames : namesOf(items),
  };
}

export function repairDraft({ fields }: Remains): Repaired<DraftFile> {
  return {
    content: mended(draftFileSchema, fields, { photoUris: [] }),
    names: ["the unfinished form"],
  };
}
