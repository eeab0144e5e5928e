/* The open form as it is kept on disk. One in format 1 is upgraded as it is read. */
import { PLANE_ANGLES } from "@outcrop/geology";
import { bareName } from "@outcrop/mobile/storage";
import { z } from "zod";
import { draftSchema, fieldKeyOf } from "./draft";

const format1DraftSchema = z.looseObject({
  typeId: z.string(),
  editing: z.looseObject({}).optional(),
  place: z.looseObject({ source: z.string() }),
  dipAmount: z.string(),
  dipDirection: z.string(),
  overturned: z.boolean(),
  formationId: z.string(),
  formationFrom: z.string().optional(),
  custom: z.record(z.string(), z.string()),
  held: z.object({
    angles: z.boolean(),
    formation: z.boolean(),
    contact: z.boolean(),
    custom: z.record(z.string(), z.string()),
  }),
  photos: z.array(z.looseObject({ localUri: z.string().transform(bareName) })),
});

type Format1Draft = z.infer<typeof format1DraftSchema>;

/** Format 1 took a fix that was not a number, and wrote it as `null`. */
function upgradedPlace({ place }: Format1Draft) {
  if (place.source === "manual") return { place: undefined, typedPlace: place };
  const isKnown = typeof place.lat === "number" && typeof place.lon === "number";
  return { place: isKnown ? { ...place, accuracyM: place.accuracyM ?? undefined } : undefined };
}

/** `firstTypeId` is the type that the form opened with. */
function upgradedDraft(old: Format1Draft, firstTypeId: string): unknown {
  const { held: cameWith, editing, formationFrom, formationId } = old;
  const slots = Object.entries(cameWith.custom);
  const keys = [
    ...(cameWith.angles ? PLANE_ANGLES : []),
    ...(cameWith.formation ? ["formationId"] : []),
    ...(cameWith.contact ? ["upperFormationId", "lowerFormationId"] : []),
    ...slots.map(([slot]) => `custom${slot}`),
  ];
  const origin = old.place.source === "none" ? { kind: "import" } : undefined;
  return {
    ...old,
    ...upgradedPlace(old),
    editing: editing && { ...editing, origin },
    original: editing || keys.length > 0 ? { typeId: firstTypeId, keys } : undefined,
    // Only bedding had the switch, which stayed on out of sight under another type.
    wayUp: old.overturned && old.typeId === "bedding" ? "overturned" : "",
    isDirectionAssumed: old.dipAmount === "0" && old.dipDirection === "0",
    carried: formationFrom && { from: formationFrom, links: { formationId } },
    custom: {
      ...Object.fromEntries(slots.map(([slot, text]) => [fieldKeyOf(firstTypeId, slot), text])),
      ...old.custom,
    },
  };
}

const currentSchema = z.object({
  draft: draftSchema,
  untouched: draftSchema,
  /** The form was asking where its record belongs. */
  isPlaceInDoubt: z.boolean().default(false),
});

const format1Schema = z
  .object({ draft: format1DraftSchema, untouched: format1DraftSchema })
  .transform(({ draft, untouched }): unknown => ({
    draft: upgradedDraft(draft, untouched.typeId),
    untouched: upgradedDraft(untouched, untouched.typeId),
  }))
  .pipe(currentSchema);

export const storedFormSchema = z.union([format1Schema, currentSchema]);

export type StoredForm = z.infer<typeof storedFormSchema>;
