import { BUILT_IN_TYPES, OVERTURNED_BEDDING_NAME } from "../record-types";
import { FIELD_SLOTS, type FieldDef, type RecordType } from "../entities";
import { LIMITS } from "../limits";
import { nameKey } from "../text";
import { describeType } from "../type-descriptions";
import { parseTypedNumber } from "../typed-number";
import { firstProblem, nameProblem, type Problem, type Problems } from "./problems";

export const TYPE_LIMIT_MESSAGE = `You can have at most ${LIMITS.customTypes} custom types. Delete one to add another.`;
export const FIELD_LIMIT_MESSAGE = `A type can have at most ${LIMITS.fieldsPerType} fields. Remove one to add another.`;

const RESERVED_NAMES = [...BUILT_IN_TYPES.map((type) => type.name), OVERTURNED_BEDDING_NAME];

function choicesProblem(choices: readonly string[] = []): Problem | undefined {
  const keys = new Set(choices.map(nameKey));
  if (keys.size === 0) return { code: "required", message: "Add at least one choice" };
  if (keys.has("")) return { code: "required", message: "A choice cannot be blank" };
  return keys.size < choices.length
    ? { code: "taken", message: "Each choice must be different" }
    : undefined;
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
      (isRepeat ? { code: "taken", message: "Another field has this label" } : undefined),
    choices: field.kind === "choice" ? choicesProblem(field.choices) : undefined,
    slot: hasOwnSlot
      ? undefined
      : { code: "taken", message: "Each field needs a slot of its own, from 1 to 5" },
  };
}

function markProblem(type: RecordType, others: readonly RecordType[]): Problem | undefined {
  if (!type.mark) return undefined;
  if (/^[\d\s]+$/.test(type.mark))
    return { code: "invalid", message: "Add a letter to the mark, or it will be read as a dip" };
  const { symbol } = describeType(type);
  const twin = others.find(
    (other) => other.mark === type.mark && describeType(other).symbol === symbol,
  );
  return twin
    ? { code: "taken", message: `${twin.name} has the same symbol and mark` }
    : nameProblem(type.mark, LIMITS.typeMarkLength, "Mark");
}

/** The rules for a custom type. `allTypes` is every stored type, with or without this one. */
export function typeProblems(
  type: RecordType,
  allTypes: readonly RecordType[],
): Problems<"name" | "mark" | "count" | "fields"> {
  const others = allTypes.filter((other) => !other.builtIn && other.id !== type.id);
  const namesake = [...RESERVED_NAMES, ...others.map(({ name }) => name)].find(
    (name) => nameKey(name) === nameKey(type.name),
  );
  return {
    name: namesake
      ? { code: "taken", message: `There is already a type named ${namesake}` }
      : nameProblem(type.name, LIMITS.typeNameLength),
    mark: markProblem(type, others),
    count:
      others.length >= LIMITS.customTypes
        ? { code: "too-many", message: TYPE_LIMIT_MESSAGE }
        : undefined,
    fields:
      type.fields.length > LIMITS.fieldsPerType
        ? { code: "too-many", message: FIELD_LIMIT_MESSAGE }
        : type.fields.map((field) => firstProblem(fieldProblems(field, type.fields))).find(Boolean),
  };
}

/** Whether a field offers or accepts this value. */
export function fieldHolds(field: FieldDef, value: string): boolean {
  if (field.kind === "number") return !Number.isNaN(parseTypedNumber(value));
  return field.kind === "text" || (field.choices ?? []).includes(value);
}

/** Whether changing a field, or removing it (`after` undefined), would leave a value with no home. */
export function changeOrphansValue(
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
