/* Changing a record's type. A value keeps its label, or else goes into the notes under that label. */
import { ATTRIBUTE_KEYS, ATTRIBUTES, type AttributeKey, type Measurement } from "../attributes";
import { formatAttribute } from "../details";
import {
  customKeyOf,
  FIELD_SLOTS,
  type FieldSlot,
  type FormationLinks,
  type FormationRole,
  type OutcropRecord,
  type RecordType,
} from "../entities";
import { fieldInSlot, slotLabelOf } from "../record-types";
import type { FormationsById } from "../records";
import { fieldHolds } from "../rules/type-rules";
import { nameKey } from "../text";
import { describeType, type DescribedType } from "../type-descriptions";

export const ROLE_LABELS: Readonly<Record<FormationRole, string>> = {
  formationId: "Formation",
  upperFormationId: "Upper formation",
  lowerFormationId: "Lower formation",
};

export const FORMATION_ROLES = Object.keys(ROLE_LABELS) as readonly FormationRole[];

/** A value that means the same under every type that takes it, unlike a custom field's. */
export type ValueKey = AttributeKey | FormationRole;
export const VALUE_KEYS: readonly ValueKey[] = [...ATTRIBUTE_KEYS, ...FORMATION_ROLES];

export interface LabelledValue {
  readonly label: string;
  readonly text: string;
}

function valueKeysOf(type: DescribedType): ValueKey[] {
  const { angles = [], optionalAngles = [], details, formationRoles } = describeType(type);
  return [...angles, ...optionalAngles, ...details, ...formationRoles];
}

/** The values outside `keptKeys`, in words. A formation that is kept in another role is not one. */
export function displacedValues(
  values: Measurement & FormationLinks,
  keptKeys: readonly ValueKey[],
  formations: FormationsById,
): LabelledValue[] {
  const attributes = ATTRIBUTE_KEYS.filter((key) => !keptKeys.includes(key)).map((key) => ({
    label: ATTRIBUTES[key].label,
    text: formatAttribute(key, values, "strike-dip"),
  }));
  const roles = FORMATION_ROLES.filter((role) =>
    keptKeys.every((key) => values[key] !== values[role]),
  ).map((role) => ({
    label: ROLE_LABELS[role],
    text: formations.get(values[role] ?? "")?.name ?? "",
  }));
  return [...attributes, ...roles].filter(({ text }) => text !== "");
}

/** The slot of the field in `to` that has the label of this one in `from`, and accepts its value. */
export function matchingSlot(
  text: string,
  slot: FieldSlot,
  from: RecordType,
  to: RecordType,
): FieldSlot | undefined {
  const label = fieldInSlot(from, slot)?.label;
  if (label === undefined) return undefined;
  return to.fields.find(
    (field) => nameKey(field.label) === nameKey(label) && fieldHolds(field, text),
  )?.slot;
}

export function notesWith(notes: string, values: readonly LabelledValue[]): string | undefined {
  const lines = [notes, ...values.map(({ label, text }) => `${label}: ${text}`)];
  return lines.filter(Boolean).join("\n") || undefined;
}

/** Gives each custom value the slot that `slotFor` names. One with none joins `displaced` in the notes. */
export function withCustomValuesMoved(
  record: OutcropRecord,
  from: RecordType,
  slotFor: (text: string, slot: FieldSlot) => FieldSlot | undefined,
  displaced: readonly LabelledValue[],
): OutcropRecord {
  const moved = { ...record };
  const forNotes = [...displaced];
  for (const slot of FIELD_SLOTS) delete moved[customKeyOf(slot)];
  for (const slot of FIELD_SLOTS) {
    const text = record[customKeyOf(slot)];
    if (text === undefined) continue;
    const newSlot = slotFor(text, slot);
    if (newSlot && !(customKeyOf(newSlot) in moved)) moved[customKeyOf(newSlot)] = text;
    else forNotes.push({ label: slotLabelOf(from, slot), text });
  }
  return { ...moved, notes: notesWith(record.notes ?? "", forNotes) };
}

export function retypedRecord(
  record: OutcropRecord,
  from: RecordType,
  to: RecordType,
  formations: FormationsById,
): OutcropRecord {
  if (record.typeId === to.id) return record;
  const keptKeys = valueKeysOf(to);
  const displaced = displacedValues(record, keptKeys, formations);
  const retyped = { ...record, typeId: to.id };
  for (const key of VALUE_KEYS) if (!keptKeys.includes(key)) delete retyped[key];
  if (!hasDirection(retyped)) delete retyped.declinationDeg;
  const slotFor = (text: string, slot: FieldSlot) => matchingSlot(text, slot, from, to);
  return withCustomValuesMoved(retyped, from, slotFor, displaced);
}

/** Whether a compass was read for it. A horizontal plane has no direction. */
export function hasDirection({ dipAmount, dipDirection, trend }: Measurement): boolean {
  return trend !== undefined || (dipDirection !== undefined && dipAmount !== 0);
}
