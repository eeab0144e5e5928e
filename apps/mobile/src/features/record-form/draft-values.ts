/* What a draft stores. */
import {
  ANGLE_PAIRS,
  ATTRIBUTE_KEYS,
  customKeyOf,
  FIELD_SLOTS,
  fieldInSlot,
  slotLabelOf,
  takesDetail,
  tidyCustomValue,
  tidyMeasurement,
  type CustomKey,
  type FieldSlot,
  type FormationsById,
  type Instant,
  type Measurement,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import {
  displacedValues,
  FORMATION_ROLES,
  hasDirection,
  notesWith,
  type LabelledValue,
  type ValueKey,
} from "@outcrop/geology/retype";
import { fieldKeyOf, filledFields, fromKeys, type Draft } from "./draft";
import { positionAt, type Place } from "./place";
import { declinationOf, trueMeasurement, validMeasurement } from "./reading";
import { shownInputs } from "./shown-inputs";

export type TypeOf = (typeId: string) => RecordType;

/** What gives a draft's ids their meaning. */
export interface Lookups {
  readonly typeOf: TypeOf;
  readonly formationsById: FormationsById;
}

/** Every key is there, if only as `undefined`, so that leaving one out fails to compile. */
type Whole<Value> = Value & Record<keyof Value, unknown>;

export function customText({ custom, typeId }: Draft, slot: FieldSlot): string {
  return custom[fieldKeyOf(typeId, slot)] ?? "";
}

export function customValuesOf(draft: Draft, type: RecordType) {
  const { slots } = shownInputs(draft, type);
  const values = FIELD_SLOTS.map((slot) => [
    customKeyOf(slot),
    tidyCustomValue(slots.includes(slot) ? customText(draft, slot) : "", fieldInSlot(type, slot)),
  ]);
  return Object.fromEntries(values) as Record<CustomKey, string | undefined>;
}

/** What can be drawn so far. Until both of its angles are valid, a reading implies no orientation. */
export function previewOf(draft: Draft, type: RecordType) {
  const { pairs, details, roles } = shownInputs(draft, type);
  const valid = validMeasurement(draft, ANGLE_PAIRS.flat());
  const angles = pairs.filter((pair) => pair.every((key) => valid[key] !== undefined)).flat();
  const measurement = tidyMeasurement(trueMeasurement(draft, [...angles, ...details]), type);
  return {
    typeId: type.id,
    ...(fromKeys(ATTRIBUTE_KEYS, (key) => measurement[key]) as Whole<Measurement>),
    ...fromKeys(FORMATION_ROLES, (role) => (roles.includes(role) && draft[role]) || undefined),
  };
}

/** The values that this type has a place for, lying as measured. */
export function storedKeysOf(draft: Draft, type: RecordType): ValueKey[] {
  const { pairs, details, roles } = shownInputs(draft, type);
  const read = validMeasurement(draft);
  // Save refuses half a plane, so its details are not in question yet.
  const isBeingTyped =
    draft.dipAmount + draft.dipDirection !== "" &&
    (read.dipAmount === undefined || read.dipDirection === undefined);
  const suited = details.filter((key) => isBeingTyped || takesDetail(type, key, read));
  return [...pairs.flat(), ...suited, ...roles];
}

export function displacedFields(draft: Draft, type: RecordType) {
  const { slots } = shownInputs(draft, type);
  return filledFields(draft).filter(
    ({ typeId, slot }) => typeId !== type.id || !slots.includes(slot),
  );
}

/** What the draft holds and its type has no place for. Save puts it in the notes. */
export function displacedOf(draft: Draft, { typeOf, formationsById }: Lookups): LabelledValue[] {
  const type = typeOf(draft.typeId);
  const storedKeys = storedKeysOf(draft, type);
  const links = fromKeys(FORMATION_ROLES, (role) =>
    storedKeys.includes(role) || draft[role] !== draft.carried?.links[role]
      ? draft[role]
      : undefined,
  );
  return [
    ...displacedValues({ ...trueMeasurement(draft), ...links }, storedKeys, formationsById),
    ...displacedFields(draft, type).map(({ typeId, slot, text }) => ({
      label: slotLabelOf(typeOf(typeId), slot),
      text: text.trim(),
    })),
  ];
}

interface Saving extends Lookups {
  readonly areaId: string;
  readonly savedAt: Instant;
}

/** For a draft with no problems. */
export function recordOf(draft: Draft, place: Place, saving: Saving): Whole<OutcropRecord> {
  const type = saving.typeOf(draft.typeId);
  const observed = previewOf(draft, type);
  return {
    id: draft.recordId,
    areaId: saving.areaId,
    name: draft.name,
    ...positionAt(place),
    observedAt: draft.time.observedAt,
    utcOffsetMinutes: draft.time.utcOffsetMinutes,
    ...observed,
    // The wheel shows no formation for one that has been deleted since it was picked.
    ...fromKeys(FORMATION_ROLES, (role) => saving.formationsById.get(observed[role] ?? "")?.id),
    declinationDeg: hasDirection(observed) ? declinationOf(draft)?.declinationDeg : undefined,
    ...customValuesOf(draft, type),
    notes: notesWith(draft.notes.trim(), displacedOf(draft, saving)),
    photos: draft.photos.length > 0 ? draft.photos : undefined,
    origin: draft.editing?.origin,
    createdAt: draft.editing?.createdAt ?? saving.savedAt,
    updatedAt: saving.savedAt,
  };
}
