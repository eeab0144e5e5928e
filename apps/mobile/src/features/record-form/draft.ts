/* What the form holds, as typed. Drafts are stored, so this shape is part of the storage format. */
import { ATTRIBUTE_KEYS, type FieldSlot, type Origin, type Photo } from "@outcrop/geology";
import { VALUE_KEYS } from "@outcrop/geology/retype";
import { z } from "zod";
import { placeSchema, typedPlaceSchema } from "./place";

/** An object with every one of these keys. */
export function fromKeys<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

const photoSchema: z.ZodType<Photo> = z.object({
  id: z.string(),
  recordId: z.string(),
  localUri: z.string(),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
});

export const draftSchema = z.object({
  /** Set from the start, so that a crash just after Save cannot make a second record. */
  recordId: z.string(),
  /** What the record being edited has that the form does not show. */
  editing: z
    .object({
      createdAt: z.string(),
      updatedAt: z.string(),
      origin: z.custom<Origin>().optional(),
    })
    .optional(),
  /** What an edited or duplicated record came with. It keeps all of it while it keeps its type. */
  original: z.object({ typeId: z.string(), keys: z.array(z.string()) }).optional(),
  typeId: z.string(),
  name: z.string(),
  time: z.object({ observedAt: z.string().optional(), utcOffsetMinutes: z.number().optional() }),
  /** Whether the user set the time, here or for the record before at this station. */
  isTimeSet: z.boolean().optional(),
  place: placeSchema.optional(),
  typedPlace: typedPlaceSchema.optional(),
  /** The station that the record is added to, for as long as it lies there. */
  station: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).optional(),

  /** Every attribute and formation, whatever the type, so that changing type and back loses nothing. */
  ...fromKeys(VALUE_KEYS, () => z.string().default("")),
  /** By `fieldKeyOf`, for the same reason. */
  custom: z.record(z.string(), z.string()).default({}),
  /** Whether the type's optional angles are unfolded. */
  wantsAngles: z.boolean().default(false),
  /** Whether the dip direction is the 0 that stands in for a horizontal plane's. */
  isDirectionAssumed: z.boolean().default(false),
  /** Whether the typed directions are from magnetic north. */
  isMagnetic: z.boolean().default(false),
  /** The declination that a stored reading was taken with. A new one's follows its place and date. */
  declinationDeg: z.number().optional(),
  /** Whether the typed rake is from the left-hand end of the strike line. */
  isRakeFromLeft: z.boolean().default(false),
  /** For each detail that names a side or an end, the dip direction as it was typed at the time. */
  sidesPickedAt: z.record(z.string(), z.number().optional()).default({}),
  /** The formations that came from the record before, which are not this record's to keep in its notes. */
  carried: z.object({ from: z.string(), links: z.record(z.string(), z.string()) }).optional(),

  notes: z.string().default(""),
  photos: z.array(photoSchema).readonly().default([]),
});

export type Draft = Readonly<z.infer<typeof draftSchema>>;

export interface DraftPair {
  readonly draft: Draft;
  /** What the draft would be if the user had changed nothing. */
  readonly untouched: Draft;
}

export function fieldKeyOf(typeId: string, slot: FieldSlot | string): string {
  return `${typeId}/${slot}`;
}

/** Every custom field that has text, under any type. */
export function filledFields({ custom }: Pick<Draft, "custom">) {
  return Object.entries(custom)
    .filter(([, text]) => text.trim() !== "")
    .map(([key, text]) => ({
      key,
      typeId: key.slice(0, -2),
      slot: Number(key.slice(-1)) as FieldSlot,
      text,
    }));
}

function fingerprintOf(draft: Draft): string {
  const { typeId, name, time, place, typedPlace, isRakeFromLeft, notes, photos } = draft;
  const values = [...VALUE_KEYS.map((key) => draft[key]), ...filledFields(draft)];
  return JSON.stringify([
    typeId,
    name,
    time,
    place,
    typedPlace,
    values,
    isRakeFromLeft,
    notes,
    photos,
  ]);
}

export function isChanged({ draft, untouched }: DraftPair): boolean {
  return fingerprintOf(draft) !== fingerprintOf(untouched);
}

/** Whether the form describes an outcrop, which ties it to its place. */
export function isDescribed({ draft, untouched }: DraftPair): boolean {
  return (
    draft.original !== undefined ||
    ATTRIBUTE_KEYS.some((key) => draft[key] !== "") ||
    draft.upperFormationId !== untouched.upperFormationId ||
    draft.lowerFormationId !== untouched.lowerFormationId ||
    draft.notes !== "" ||
    draft.photos.length + filledFields(draft).length > 0
  );
}
