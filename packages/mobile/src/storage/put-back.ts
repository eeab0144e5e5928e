/* Fits records from the past into an area whose formations and types have changed since. */
import {
  BUILT_IN,
  customKeyOf,
  FIELD_SLOTS,
  fieldHolds,
  fieldInSlot,
  firstProblem,
  formationIdsOf,
  formationsByName,
  nameKey,
  slotLabelOf,
  typeProblems,
  type CustomKey,
  type Formation,
  type FormationRole,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import type { AreaContents } from "./area-contents";
import type { Transition } from "./repository";

const ROLES: readonly FormationRole[] = ["formationId", "upperFormationId", "lowerFormationId"];

/** The formations and custom types that records name. */
export interface Surroundings {
  readonly formations: readonly Formation[];
  readonly types: readonly RecordType[];
}

/** What the records named before they changed. */
export function surroundingsOf(
  transitions: readonly Transition<OutcropRecord>[],
  contents: AreaContents,
  customTypes: readonly RecordType[],
): Surroundings {
  const records = transitions.flatMap(({ before }) => before ?? []);
  const formationIds = new Set(records.flatMap(formationIdsOf));
  const typeIds = new Set(records.map(({ typeId }) => typeId));
  return {
    formations: [...formationIds].flatMap((id) => contents.formations.get(id) ?? []),
    types: customTypes.filter(({ id }) => typeIds.has(id)),
  };
}

/** A value never appears under another's label. One with no field goes into the notes. */
function withType(record: OutcropRecord, then: RecordType, now: RecordType): OutcropRecord {
  const cleared: { [key in CustomKey]?: undefined } = {};
  const values: { [key in CustomKey]?: string } = {};
  const lines = now.builtIn ? [`Type: ${then.name}`] : [];
  for (const slot of FIELD_SLOTS) {
    const value = record[customKeyOf(slot)];
    if (value === undefined) continue;
    cleared[customKeyOf(slot)] = undefined;
    const former = fieldInSlot(then, slot);
    const label = slotLabelOf(then, slot);
    const field =
      now.fields.find(({ id }) => id === former?.id) ??
      now.fields.find((other) => nameKey(other.label) === nameKey(label));
    const fits = field
      ? field.kind !== "number" || fieldHolds(field, value)
      : !former && !fieldInSlot(now, slot);
    const key = customKeyOf(field?.slot ?? slot);
    if (fits && values[key] === undefined) values[key] = value;
    else lines.push(`${label}: ${value}`);
  }
  const notes = [record.notes, ...lines].filter(Boolean).join("\n");
  return { ...record, ...cleared, ...values, typeId: now.id, ...(lines.length > 0 && { notes }) };
}

/**
 * A formation or type that has gone is matched by name, or else brought back. Where there is no
 * room for its type, a record becomes Other.
 */
export function createPutBack(present: Surroundings) {
  const formationIds = new Set(present.formations.map(({ id }) => id));
  const formationNames = formationsByName(present.formations);
  const added = { formations: [] as Formation[], types: [] as RecordType[] };
  const notices = new Set<string>();

  function formationIdFor(id: string, then: Surroundings): string | undefined {
    const former = then.formations.find((formation) => formation.id === id);
    if (!former) return undefined;
    const namesake = formationNames.get(nameKey(former.name));
    if (namesake) return namesake.id;
    added.formations.push(former);
    formationIds.add(id);
    formationNames.set(nameKey(former.name), former);
    notices.add(`The formation ${former.name} is back too.`);
    return id;
  }

  function typeFor(former: RecordType): RecordType {
    const types = [...present.types, ...added.types];
    const match =
      types.find(({ id }) => id === former.id) ??
      types.find(({ name }) => nameKey(name) === nameKey(former.name));
    if (match) return match;
    const { mark: takenMark, ...problems } = typeProblems(former, types);
    if (firstProblem(problems)) {
      notices.add(`There is no room for the type ${former.name}, so Other stands for it.`);
      return BUILT_IN.other;
    }
    const type = takenMark ? { ...former, mark: undefined } : former;
    added.types.push(type);
    notices.add(`The type ${former.name} is back too.`);
    return type;
  }

  return {
    /** What must be saved with the records. */
    added,
    notices,
    fit(past: OutcropRecord, then: Surroundings): OutcropRecord {
      let record = past;
      for (const role of ROLES) {
        const id = past[role];
        if (id !== undefined && !formationIds.has(id))
          record = { ...record, [role]: formationIdFor(id, then) };
      }
      const type = then.types.find(({ id }) => id === past.typeId);
      if (type) record = withType(record, type, typeFor(type));
      if (record.notes !== past.notes) notices.add("Values with no field are in the notes.");
      return record;
    },
  };
}
