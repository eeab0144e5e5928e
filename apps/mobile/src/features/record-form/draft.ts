/* What the form holds, as typed. Drafts are stored, so this shape is part of storage format 1. */
import { bareName } from "@outcrop/mobile/storage";
import { z } from "zod";

const placeSchema = z.discriminatedUnion("source", [
  z.object({ source: z.literal("pending") }),
  z.object({
    source: z.enum(["gps", "none"]),
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number().optional(),
  }),
  z.object({ source: z.literal("manual"), lat: z.string(), lon: z.string() }),
]);

const photoSchema = z.object({
  id: z.string(),
  recordId: z.string(),
  localUri: z.string().transform(bareName),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
});

const draftSchema = z.object({
  /** Set from the start, so that a crash just after Save cannot make a second record. */
  recordId: z.string(),
  /** The stamps of the record being edited. */
  editing: z.object({ createdAt: z.string(), updatedAt: z.string() }).optional(),
  typeId: z.string(),
  name: z.string(),
  time: z.object({ observedAt: z.string().optional(), utcOffsetMinutes: z.number().optional() }),
  place: placeSchema,
  dipAmount: z.string(),
  dipDirection: z.string(),
  overturned: z.boolean(),
  /** Whether the optional angles of an Other record are unfolded. */
  wantsAngles: z.boolean(),
  formationId: z.string(),
  upperFormationId: z.string(),
  lowerFormationId: z.string(),
  /** The record that the formation was carried over from, until the wheel is touched. */
  formationFrom: z.string().optional(),
  notes: z.string(),
  /** By `<type id>/<slot>`, so that changing type and back loses nothing. */
  custom: z.record(z.string(), z.string()),
  /** What the record already holds. The form shows it under any type. Custom values are by slot. */
  held: z.object({
    angles: z.boolean(),
    formation: z.boolean(),
    contact: z.boolean(),
    custom: z.record(z.string(), z.string()),
  }),
  photos: z.array(photoSchema).readonly(),
});

/** A draft, and what it would be if the user had changed nothing. */
export const entrySchema = z.object({ draft: draftSchema, untouched: draftSchema });

export type Place = Readonly<z.infer<typeof placeSchema>>;
export type Draft = Readonly<z.infer<typeof draftSchema>>;
export type Entry = Readonly<z.infer<typeof entrySchema>>;

function fingerprintOf(draft: Draft): string {
  const typed = { ...draft, wantsAngles: undefined, formationFrom: undefined };
  return JSON.stringify(typed, (_, value) => (value === "" && !draft.editing ? undefined : value));
}

export function isChanged({ draft, untouched }: Entry): boolean {
  return fingerprintOf(draft) !== fingerprintOf(untouched);
}

/** Whether the user has begun to describe an outcrop, which ties the draft to its place. */
export function hasObservation({ draft, untouched }: Entry): boolean {
  const texts = [draft.dipAmount, draft.dipDirection, draft.notes, ...Object.values(draft.custom)];
  const namesContact =
    draft.upperFormationId !== untouched.upperFormationId ||
    draft.lowerFormationId !== untouched.lowerFormationId;
  return namesContact || draft.photos.length > 0 || texts.some(Boolean);
}
