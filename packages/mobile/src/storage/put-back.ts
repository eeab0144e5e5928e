/* Fits records from the past into an area whose formations and types have changed since. */
import {
  BUILT_IN,
  fieldHolds,
  fieldInSlot,
  firstProblem,
  formationIdsOf,
  formationsByName,
  nameKey,
  typeProblems,
  type FieldSlot,
  type Formation,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { FORMATION_ROLES, matchingSlot, withCustomValuesMoved } from "@outcrop/geology/retype";
import type { AreaContents } from "./area-contents";
import type { Transition } from "./repository";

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

/** A value stays in its slot if the same field is there, under whatever label, or still none. */
function slotFor(text: string, slot: FieldSlot, then: RecordType, now: RecordType) {
  const field = fieldInSlot(now, slot);
  const isSameField = field?.id === fieldInSlot(then, slot)?.id;
  const isAccepted = field?.kind !== "number" || fieldHolds(field, text);
  return isSameField && isAccepted ? slot : matchingSlot(text, slot, then, now);
}

/** A value never appears under another's label. One with no field goes into the notes. */
function withType(record: OutcropRecord, then: RecordType, now: RecordType): OutcropRecord {
  return withCustomValuesMoved(
    { ...record, typeId: now.id },
    then,
    (text, slot) => slotFor(text, slot, then, now),
    now.builtIn ? [{ label: "Type", text: then.name }] : [],
  );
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
      for (const role of FORMATION_ROLES) {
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
