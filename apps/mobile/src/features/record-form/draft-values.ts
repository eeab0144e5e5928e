/* What a draft means. What the form shows is what is saved, so both are decided here. */
import {
  customKeyOf,
  FIELD_SLOTS,
  fieldInSlot,
  firstProblem,
  parseCoordinate,
  parseTypedNumber,
  positionProblems,
  recordProblems,
  tidyCustomValue,
  tidyMeasurement,
  type CustomValues,
  type FieldSlot,
  type FormationLinks,
  type LatLon,
  type Measurement,
  type OutcropRecord,
  type Position,
  type RecordType,
} from "@outcrop/geology";
import type { Draft, Place } from "./draft";

export interface ShownInputs {
  readonly angles: boolean;
  readonly formation: boolean;
  /** The upper and lower formations. */
  readonly contact: boolean;
  readonly slots: readonly FieldSlot[];
}

export function shownInputs(
  { held, wantsAngles }: Pick<Draft, "held" | "wantsAngles">,
  type: RecordType,
): ShownInputs {
  return {
    angles: type.planar || held.angles || (type.kind === "other" && wantsAngles),
    formation: type.kind !== "contact" || held.formation,
    contact: type.kind === "contact" || held.contact,
    slots: FIELD_SLOTS.filter(
      (slot) => fieldInSlot(type, slot) !== undefined || slot in held.custom,
    ),
  };
}

export function changedType(draft: Draft, typeId: string): Partial<Draft> {
  return { typeId, wantsAngles: draft.dipAmount !== "" || draft.dipDirection !== "" };
}

export function customText({ custom, held, typeId }: Draft, slot: FieldSlot): string {
  return custom[`${typeId}/${slot}`] ?? held.custom[slot] ?? "";
}

export function changedCustom(draft: Draft, slot: FieldSlot, text: string): Partial<Draft> {
  return { custom: { ...draft.custom, [`${draft.typeId}/${slot}`]: text } };
}

/** While a draft lay stored, its type may have lost a field or gone. What was typed stays in sight. */
export function fittedToType(draft: Draft, type: RecordType): Draft {
  const stranded = FIELD_SLOTS.filter((slot) => !fieldInSlot(type, slot))
    .map((slot) => [slot, customText(draft, slot)] as const)
    .filter(([, text]) => text !== "");
  return {
    ...draft,
    ...(type.id !== draft.typeId && changedType(draft, type.id)),
    held: { ...draft.held, custom: { ...draft.held.custom, ...Object.fromEntries(stranded) } },
  };
}

/** Missing and unreadable coordinates are `NaN`, which the record's rules refuse. */
function positionOf(place: Place): Position {
  switch (place.source) {
    case "pending":
      return { locationSource: "manual", lat: NaN, lon: NaN };
    case "manual":
      return {
        locationSource: "manual",
        lat: parseCoordinate(place.lat, "lat") ?? NaN,
        lon: parseCoordinate(place.lon, "lon") ?? NaN,
      };
    default:
      return {
        locationSource: place.source,
        lat: place.lat,
        lon: place.lon,
        accuracyM: place.accuracyM,
      };
  }
}

export function latLonOfPlace(place: Place): LatLon | undefined {
  const position = positionOf(place);
  return firstProblem(positionProblems(position)) ? undefined : position;
}

function valuesOf(draft: Draft, type: RecordType) {
  const shown = shownInputs(draft, type);
  const measurement: Measurement = shown.angles
    ? {
        dipAmount: parseTypedNumber(draft.dipAmount),
        dipDirection: parseTypedNumber(draft.dipDirection),
        wayUp: draft.overturned ? "overturned" : undefined,
      }
    : {};
  const links: FormationLinks = {
    formationId: (shown.formation && draft.formationId) || undefined,
    upperFormationId: (shown.contact && draft.upperFormationId) || undefined,
    lowerFormationId: (shown.contact && draft.lowerFormationId) || undefined,
  };
  const custom: CustomValues = Object.fromEntries(
    shown.slots.map((slot) => [
      customKeyOf(slot),
      tidyCustomValue(customText(draft, slot), fieldInSlot(type, slot)),
    ]),
  );
  return {
    typeId: type.id,
    name: draft.name,
    ...positionOf(draft.place),
    ...draft.time,
    ...measurement,
    ...links,
    ...custom,
    notes: draft.notes.trim() || undefined,
    photos: draft.photos.length > 0 ? draft.photos : undefined,
  };
}

export function draftProblems(draft: Draft, type: RecordType) {
  return recordProblems(valuesOf(draft, type), type);
}

/** For a draft with no problems. */
export function recordOf(draft: Draft, type: RecordType, areaId: string, now: Date): OutcropRecord {
  const updatedAt = now.toISOString();
  return {
    id: draft.recordId,
    areaId,
    ...valuesOf(draft, type),
    createdAt: draft.editing?.createdAt ?? updatedAt,
    updatedAt,
  };
}

/** What can be drawn so far. Until both angles are valid it implies no orientation. */
export function previewOf(draft: Draft, type: RecordType) {
  const values = valuesOf(draft, type);
  const problems = recordProblems(values, type);
  const measurement = tidyMeasurement(
    problems.dipAmount || problems.dipDirection ? {} : values,
    type,
  );
  const unmeasured = { dipAmount: undefined, dipDirection: undefined, wayUp: undefined };
  return { ...values, ...unmeasured, ...measurement };
}
