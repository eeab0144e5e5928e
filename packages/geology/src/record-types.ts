import type { Measurement } from "./attributes";
import { isOverturned } from "./details";
import type { BuiltInKind, FieldDef, FieldSlot, RecordType } from "./entities";

function builtIn(kind: BuiltInKind, name: string): RecordType {
  return {
    id: kind,
    name,
    builtIn: true,
    kind,
    planar: kind !== "other",
    areaId: null,
    fields: [],
  };
}

/** A built-in type's id is its kind. */
export const BUILT_IN: Readonly<Record<BuiltInKind, RecordType>> = {
  bedding: builtIn("bedding", "Bedding"),
  contact: builtIn("contact", "Contact"),
  fault: builtIn("fault", "Fault"),
  joint: builtIn("joint", "Joint"),
  other: builtIn("other", "Other"),
};

export const BUILT_IN_TYPES: readonly RecordType[] = Object.values(BUILT_IN);

/** What lists and CSV files call bedding with the Overturned switch on. */
export const OVERTURNED_BEDDING_NAME = "Overturned bedding";

/** A record whose type was lost with a damaged file still shows, as Other. */
export function typeById(types: readonly RecordType[], typeId: string): RecordType {
  return types.find((type) => type.id === typeId) ?? BUILT_IN.other;
}

export function typeNameOf(type: RecordType, measurement: Measurement): string {
  return type.id === BUILT_IN.bedding.id && isOverturned(measurement)
    ? OVERTURNED_BEDDING_NAME
    : type.name;
}

export function fieldInSlot(type: RecordType, slot: FieldSlot): FieldDef | undefined {
  return type.fields.find((field) => field.slot === slot);
}

/** A value can outlast its field, as when a colleague's type is imported as Other. */
export function slotLabelOf(type: RecordType, slot: FieldSlot): string {
  return fieldInSlot(type, slot)?.label ?? `Custom ${slot}`;
}
