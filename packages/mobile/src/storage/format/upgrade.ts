/*
 * From format 1 to format 2, as a file is read. The file stays as it is. Format 1 has no checksum,
 * so its content is checked here, and the upgrade gives nothing for content that is not sound.
 *
 * A record gets plain checks and is changed in place, fresh from JSON.parse: there can be 50,000,
 * and with no JIT, zod or a copy of each would take many times as long as parsing them.
 */
import type { OutcropRecord } from "@outcrop/geology";
import { z } from "zod";
import type { AreaEntry, DraftFile, StoredChange, TypesEntry } from "./contents";
import { isFields, type Fields } from "./file-text";
import {
  draftFileSchema,
  formationSchema,
  MOST_OFFSET_MINUTES,
  partsSchema,
  photoSchema,
  recordTypeSchema,
} from "./schemas";

const photosSchema = z.array(photoSchema);
const formationsSchema = z.array(formationSchema);
const typesSchema = z.array(recordTypeSchema);

/** Format 1 named a photo by its path in the notebook. */
export function bareName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

export function upgradeRecord(record: Fields): void {
  if (record.overturned !== undefined) {
    if (record.overturned) record.wayUp = "overturned";
    delete record.overturned;
  }
  if (record.locationSource === "none") record.origin ??= { kind: "import" };
  // A fix of infinite accuracy was written as null.
  if (record.accuracyM === null) delete record.accuracyM;
  if (record.photos === undefined || !Array.isArray(record.photos)) return;
  for (const photo of record.photos) {
    if (typeof photo?.localUri === "string") photo.localUri = bareName(photo.localUri);
  }
}

/** An entry's fields under their new names. */
export function upgradedFields({
  summary,
  deletedRecordId,
  deletedFormationId,
  ...fields
}: Fields): Fields {
  if (isFields(summary))
    fields.header = { summary: { notBackedUpCount: summary.recordCount, ...summary } };
  // Format 1 removed a deleted record's photos, so it is not offered for restoring.
  if (typeof deletedRecordId === "string") fields.erasedRecordIds = [deletedRecordId];
  if (typeof deletedFormationId === "string") fields.deletedFormationIds = [deletedFormationId];
  return fields;
}

function isInstant(value: unknown): boolean {
  return typeof value === "string" && Date.parse(value) < Infinity;
}

function isSoundRecord(record: OutcropRecord, previous: OutcropRecord | undefined): boolean {
  const { lat, lon, locationSource: source, createdAt, updatedAt, observedAt, photos } = record;
  const { dipAmount: dip = 0, dipDirection: direction = 0, utcOffsetMinutes: offset = 0 } = record;
  return (
    typeof record.id === "string" &&
    typeof record.areaId === "string" &&
    typeof record.typeId === "string" &&
    typeof record.name === "string" &&
    typeof (record.notes ?? "") === "string" &&
    // One text among them would make the sum a text.
    typeof (lat + lon + dip + direction + offset + (record.accuracyM ?? 0)) === "number" &&
    lat >= -90 &&
    lat <= 90 &&
    lon >= -180 &&
    lon <= 180 &&
    dip >= 0 &&
    dip <= 90 &&
    direction >= 0 &&
    direction <= 360 &&
    offset >= -MOST_OFFSET_MINUTES &&
    offset <= MOST_OFFSET_MINUTES &&
    (record.dipAmount === undefined) === (record.dipDirection === undefined) &&
    (source === "none" || source === "gps" || source === "manual") &&
    // The records of an import share their stamps.
    ((previous !== undefined && createdAt === previous.createdAt) || isInstant(createdAt)) &&
    (updatedAt === createdAt || isInstant(updatedAt)) &&
    (observedAt === undefined || isInstant(observedAt)) &&
    (photos === undefined || photosSchema.safeParse(photos).success)
  );
}

export function upgradePart(records: unknown): StoredChange | undefined {
  if (!Array.isArray(records)) return undefined;
  let previous: OutcropRecord | undefined;
  for (let index = 0; index < records.length; index++) {
    const record = records[index];
    if (!record) return undefined;
    upgradeRecord(record);
    if (!isSoundRecord(record, previous)) return undefined;
    previous = record;
  }
  return { records };
}

function isSoundSummary(summary: unknown): boolean {
  return (
    isFields(summary) &&
    typeof summary.name === "string" &&
    typeof summary.recordCount === "number" &&
    typeof summary.photoCount === "number" &&
    isFields(summary.typeCounts) &&
    isInstant(summary.createdAt) &&
    isInstant(summary.updatedAt)
  );
}

const isText = (value: unknown) => typeof value === "string";

const ENTRY_CHECKS = new Map<string, (value: unknown) => boolean>([
  ["summary", isSoundSummary],
  ["records", (records) => upgradePart(records) !== undefined],
  ["formations", (formations) => formationsSchema.safeParse(formations).success],
  ["parts", (parts) => partsSchema.safeParse(parts).success],
  ["deletedRecordId", isText],
  ["deletedFormationId", isText],
]);

export function upgradeAreaEntry(entry: unknown): AreaEntry | undefined {
  if (!isFields(entry) || entry.summary === undefined) return undefined;
  for (const key in entry) if (!ENTRY_CHECKS.get(key)?.(entry[key])) return undefined;
  return upgradedFields(entry);
}

export function upgradeTypesEntry(content: unknown): TypesEntry | undefined {
  const types = typesSchema.safeParse(content).data;
  return types && { types, renamings: [] };
}

/** The form upgrades what it stored in the draft. */
export function upgradeDraft(content: unknown): DraftFile | undefined {
  const draft = draftFileSchema.safeParse(content).data;
  return draft && { ...draft, photoUris: draft.photoUris.map(bareName) };
}
