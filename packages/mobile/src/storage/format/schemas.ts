/*
 * The shapes of stored things, for files that cannot be trusted: damaged ones, and backups.
 * An intact file needs none, since what it holds was checked when it was saved.
 */
import {
  ATTRIBUTE_KEYS,
  ATTRIBUTES,
  CUSTOM_SYMBOLS,
  customKeyOf,
  ELEVATION_DATUMS,
  FIELD_SLOTS,
  type Attribute,
  type FieldDef,
  type Formation,
  type MappingArea,
  type OutcropRecord,
  type Photo,
  type RecordType,
} from "@outcrop/geology";
import { z, type ZodType } from "zod";
import type { AreaSummary } from "../repository";
import type { AreaHeader, Deletion, DraftFile, Renaming } from "./contents";
import { isSafeName } from "./paths";

/** An offset is written with two digits of hours. */
export const MOST_OFFSET_MINUTES = 100 * 60;

/** Fails to compile if a property of the entity is forgotten. */
function schemaOf<Entity>(shape: Record<keyof Entity, ZodType>): ZodType<Entity> {
  return z.object(shape) as ZodType as ZodType<Entity>;
}

function optionalsOf<Key extends string>(keys: readonly Key[], valueOf: (key: Key) => ZodType) {
  const pairs = keys.map((key): [Key, ZodType] => [key, valueOf(key).optional()]);
  return Object.fromEntries(pairs) as Record<Key, ZodType>;
}

function attributeSchemaOf(attribute: Attribute): ZodType {
  return attribute.kind === "angle"
    ? z.number().min(0).max(attribute.maxDeg)
    : z.enum(attribute.choices);
}

const id = z.string().min(1);
const instant = z.iso.datetime();
const fileName = z.string().refine(isSafeName);
const slot = z.literal(FIELD_SLOTS);
const within = (most: number) => z.number().min(-most).max(most);

const countSchema = z.int().min(0);
export const idsSchema = z.array(id);

const areaShape = { id, name: z.string(), createdAt: instant, updatedAt: instant };
export const areaSchema = schemaOf<MappingArea>(areaShape);

export const formationSchema = schemaOf<Formation>({
  id,
  areaId: id,
  name: z.string(),
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/i),
  description: z.string().optional(),
  sortOrder: z.number(),
});

const fieldSchema = schemaOf<FieldDef>({
  id,
  typeId: id,
  slot,
  label: z.string(),
  kind: z.enum(["text", "number", "choice"]),
  choices: z.array(z.string()).optional(),
});

/** A custom type. */
export const recordTypeSchema = schemaOf<RecordType>({
  id,
  name: z.string(),
  builtIn: z.literal(false),
  kind: z.literal("custom"),
  planar: z.boolean(),
  symbol: z.enum(Object.values(CUSTOM_SYMBOLS).map(({ symbol }) => symbol)).optional(),
  mark: z.string().optional(),
  areaId: id.nullable(),
  fields: z.array(fieldSchema),
});

export const photoSchema = schemaOf<Photo>({
  id,
  recordId: id,
  localUri: fileName,
  takenAt: instant,
  width: z.number(),
  height: z.number(),
});

export const recordSchema = schemaOf<OutcropRecord>({
  id,
  areaId: id,
  typeId: id,
  name: z.string(),
  lat: within(90),
  lon: within(180),
  locationSource: z.enum(["gps", "manual", "none"]),
  accuracyM: z.number().optional(),
  elevationM: z.number().optional(),
  elevationDatum: z.enum(ELEVATION_DATUMS).optional(),
  observedAt: instant.optional(),
  utcOffsetMinutes: within(MOST_OFFSET_MINUTES).optional(),
  ...optionalsOf(ATTRIBUTE_KEYS, (key) => attributeSchemaOf(ATTRIBUTES[key])),
  declinationDeg: within(180).optional(),
  formationId: id.optional(),
  lowerFormationId: id.optional(),
  upperFormationId: id.optional(),
  ...optionalsOf(FIELD_SLOTS.map(customKeyOf), () => z.string()),
  origin: z.object({ kind: z.enum(["import", "merge"]), name: z.string().optional() }).optional(),
  notes: z.string().optional(),
  photos: z.array(photoSchema).optional(),
  createdAt: instant,
  updatedAt: instant,
});

export const renamingSchema = schemaOf<Renaming>({
  typesEntry: countSchema.optional(),
  typeId: id,
  choices: z.array(z.object({ slot, from: z.string(), to: z.string() })),
});

export const deletionSchema = schemaOf<Deletion>({
  recordIds: idsSchema,
  deletedAt: instant,
  ageDays: z.number(),
  formations: z.array(formationSchema),
  types: z.array(recordTypeSchema),
});

export const partsSchema = z.object({ batch: countSchema, count: countSchema.max(10_000) });
const checkpointSchema = partsSchema.extend({ entry: countSchema });

export const summarySchema = schemaOf<AreaSummary>({
  ...areaShape,
  recordCount: countSchema,
  photoCount: countSchema,
  typeCounts: z.record(z.string(), countSchema),
  notBackedUpCount: countSchema,
  backedUpAt: instant.optional(),
  ownTypes: z.array(recordTypeSchema).optional(),
});

export const headerSchema = schemaOf<AreaHeader>({
  summary: summarySchema,
  age: z.object({ days: z.number(), at: instant }).optional(),
  checkpoint: checkpointSchema.optional(),
  formerCheckpoint: checkpointSchema.optional(),
  renamedAsOf: countSchema.optional(),
  addedTypesIn: countSchema.optional(),
});

export const draftFileSchema = schemaOf<DraftFile>({
  photoUris: z.array(z.string()),
  form: z.unknown().refine((form) => form !== undefined),
  spared: z.array(countSchema).optional(),
});
