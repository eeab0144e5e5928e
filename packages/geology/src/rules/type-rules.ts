import { BUILT_IN_TYPES, OVERTURNED_BEDDING_NAME } from "../record-types";
import { FIELD_SLOTS, type FieldDef, type RecordType } from "../entities";
import { LIMITS } from "../limits";
import { nameKey } from "../text";
import { parseTypedNumber } from "../typed-number";
import { firstProblem, nameProblem, type Problems } from "./problems";

export const TYPE_LIMIT_MESSAGE = `You can have at most ${LIMITS.customTypes} custom types. Delete one to add another.`;
export const FIELD_LIMIT_MESSAGE = `A type can have at most ${LIMITS.fieldsPerType} fields. Remove one to add another.`;

const RESERVED_NAMES = [...BUILT_IN_TYPES.map((type) => type.name), OVERTURNED_BEDDING_NAME];

function choicesProblem(choices: readonly string[] = []): string | undefined {
  const keys = new Set(choices.map(nameKey));
  if (keys.size === 0) return "Add at least one choice";
  if (keys.has("")) return "A choice cannot be blank";
  return keys.size < choices.length ? "Each choice must be different" : undefined;
}

/** `inType` is all the type's fields, with or without this one. */
export function fieldProblems(
  field: FieldDef,
  inType: readonly FieldDef[],
): Problems<"label" | "choices" | "slot"> {
  const others = inType.filter((other) => other.id !== field.id);
  const hasOwnSlot =
    FIELD_SLOTS.includes(field.slot) && others.every(({ slot }) => slot !== field.slot);
  const isRepeat = others.some((other) => nameKey(other.label) === nameKey(field.label));
  return {
    label:
      nameProblem(field.label, LIMITS.fieldLabelLength, "Label") ??
      (isRepeat ? "Another field has this label" : undefined),
    choices: field.kind === "choice" ? choicesProblem(field.choices) : undefined,
    slot: hasOwnSlot ? undefined : "Each field needs a slot of its own, from 1 to 5",
  };
}

/** The rules for a custom type. `allTypes` is every stored type, with or without this one. */
export function typeProblems(
  type: RecordType,
  allTypes: readonly RecordType[],
): Problems<"name" | "count" | "fields"> {
  const others = allTypes.filter((other) => !other.builtIn && other.id !== type.id);
  const namesake = [...RESERVED_NAMES, ...others.map(({ name }) => name)].find(
    (name) => nameKey(name) === nameKey(type.name),
  );
  return {
    name: namesake
      ? `There is already a type named ${namesake}`
      : nameProblem(type.name, LIMITS.typeNameLength),
    count: others.length >= LIMITS.customTypes ? TYPE_LIMIT_MESSAGE : undefined,
    fields:
      type.fields.length > LIMITS.fieldsPerType
        ? FIELD_LIMIT_MESSAGE
        : type.fields.map((field) => firstProblem(fieldProblems(field, type.fields))).find(Boolean),
  };
}

/** Whether a field offers or accepts this value. */
export function fieldHolds(field: FieldDef, value: string): boolean {
  if (field.kind === "number") return !Number.isNaN(parseTypedNumber(value));
  return field.kind === "text" || (field.choices ?? []).includes(value);
}

/** Whether changing a field, or removing it (`after` undefined), would leave a value with no home. */
export function changeStrands(
  before: FieldDef | undefined,
  after: FieldDef | undefined,
  value: string,
): boolean {
  // A new field in the slot of a removed one would show the old values under the wrong label.
  if (before && before.id !== after?.id) return true;
  if (!after || fieldHolds(after, value)) return false;
  // An import can bring a value that was never among the choices. It is no worse off than before.
  return before?.kind !== after.kind || fieldHolds(before, value);
}

/** A custom value as it is stored. A number keeps its digits, and gets a point and a plain minus. */
export function tidyCustomValue(text: string, field: FieldDef | undefined): string | undefined {
  const value = text.trim();
  if (value === "") return undefined;
  const isNumber = field?.kind === "number" && fieldHolds(field, value);
  return isNumber ? value.replace(",", ".").replace("−", "-") : value;
}
