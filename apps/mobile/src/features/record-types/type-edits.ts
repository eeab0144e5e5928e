/* What the user's edits to a custom type come to. */
import {
  CUSTOM_SYMBOLS,
  customSymbolOf,
  describeType,
  nameKey,
  typeMarks,
  withItem,
  withSymbol,
  type CustomSymbol,
  type FieldDef,
  type RecordType,
} from "@outcrop/geology";

export function blankType(id: string): RecordType {
  return { id, name: "", builtIn: false, kind: "custom", planar: true, areaId: null, fields: [] };
}

export function isNameTaken(name: string, types: readonly RecordType[]): boolean {
  return types.some((type) => nameKey(type.name) === nameKey(name));
}

/** `Foliation`, and then `Foliation 2`. */
function readyMadeName(symbol: CustomSymbol, types: readonly RecordType[]): string {
  const { name } = CUSTOM_SYMBOLS[symbol];
  let unused = name;
  for (let number = 2; isNameTaken(unused, types); number++) unused = `${name} ${number}`;
  return unused;
}

/** A type that the user has not named takes its symbol's name. */
export function withChosenSymbol(
  type: RecordType,
  symbol: CustomSymbol,
  types: readonly RecordType[],
): RecordType {
  const isUnnamed = ["", readyMadeName(customSymbolOf(type), types)].includes(type.name.trim());
  return {
    ...withSymbol(type, symbol),
    name: isUnnamed ? readyMadeName(symbol, types) : type.name,
  };
}

/** Switching Planar back gives the stored symbol again. */
export function withPlanar(type: RecordType, planar: boolean, stored?: RecordType): RecordType {
  const { kind } = type;
  return withSymbol(type, customSymbolOf(stored?.planar === planar ? stored : { kind, planar }));
}

/** The mark that a type gets from its name, if it needs one. */
export function proposedMark(type: RecordType, types: readonly RecordType[]): string | undefined {
  if (type.name.trim() === "") return undefined;
  return typeMarks(withItem(types, { ...type, mark: undefined })).get(type.id);
}

/** For editing. A mark that came from the name is left out, so that it goes on following the name. */
export function editableType(stored: RecordType, types: readonly RecordType[]): RecordType {
  return stored.mark === proposedMark(stored, types) ? { ...stored, mark: undefined } : stored;
}

/** Choices are typed one to a line, and a blank line is not a choice. */
export function tidyField(field: FieldDef): FieldDef {
  return { ...field, choices: field.choices?.map((choice) => choice.trim()).filter(Boolean) };
}

/** The type as it is stored. */
export function tidyType(typed: RecordType, types: readonly RecordType[]): RecordType {
  return {
    ...withSymbol(typed, customSymbolOf(typed)),
    mark: typed.mark?.trim() || proposedMark(typed, types),
    fields: typed.fields.map(tidyField),
  };
}

const SHAPE_NAMES = { plane: "A plane", line: "A line", point: "A point" } as const;

export function summaryOf(type: RecordType): string {
  const { shape, formationRoles, optionalAngles } = describeType(type);
  if (formationRoles.length > 1) return "A plane, between an upper and a lower formation";
  if (optionalAngles) return "A dot, with a measurement if you want one";
  return [SHAPE_NAMES[shape], ...type.fields.map(({ label }) => label)].join(" · ");
}
