import { ATTRIBUTE_KEYS, type AttributeKey } from "../attributes";
import { customKeyOf, FIELD_SLOTS, type CustomKey, type OutcropRecord } from "../entities";

/** What a record says about the outcrop, apart from its photos. */
export type ValueKey = Exclude<
  keyof OutcropRecord,
  "id" | "areaId" | "origin" | "photos" | "createdAt" | "updatedAt"
>;

/** The values that every type has. One that is added to the record fails to compile until listed. */
export const COMMON_LABELS: Readonly<Record<Exclude<ValueKey, AttributeKey | CustomKey>, string>> =
  {
    name: "Name",
    typeId: "Type",
    lat: "Position",
    lon: "Position",
    locationSource: "Position from",
    accuracyM: "Position from",
    elevationM: "Elevation",
    elevationDatum: "Elevation",
    observedAt: "Time",
    utcOffsetMinutes: "Time",
    declinationDeg: "Declination",
    formationId: "Formation",
    upperFormationId: "Upper formation",
    lowerFormationId: "Lower formation",
    notes: "Notes",
  };

export type CommonKey = keyof typeof COMMON_LABELS;

export const COMMON_KEYS = Object.keys(COMMON_LABELS) as readonly CommonKey[];

export const VALUE_KEYS: readonly ValueKey[] = [
  ...COMMON_KEYS,
  ...ATTRIBUTE_KEYS,
  ...FIELD_SLOTS.map(customKeyOf),
];
