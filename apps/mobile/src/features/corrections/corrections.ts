/* What can be done to many records at once. */
import {
  countOf,
  formationRolesOf,
  turnedBy,
  type FormationRole,
  type FormationsById,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { retypedRecord } from "@outcrop/geology/retype";
import type { AreaChange } from "@outcrop/mobile/storage";
import { shallow } from "zustand/vanilla/shallow";

type Records = readonly OutcropRecord[];

export interface Correction {
  /** Absent if every record is as wanted already. */
  readonly change?: AreaChange;
  /** What to tell the user once it is made. */
  readonly summary: string;
}

function nameOrCountOf(records: Records): string {
  return records.length === 1 ? records[0]!.name : countOf(records.length, "record");
}

/** A record that comes out the same is left out, so it keeps its `updatedAt`. */
function edited(
  records: Records,
  edit: (record: OutcropRecord) => OutcropRecord,
  summaryOf: (subject: string) => string,
): Correction {
  const updatedAt = new Date().toISOString();
  const changed = records.flatMap((record) => {
    const after = edit(record);
    return shallow(after, record) ? [] : [{ ...after, updatedAt }];
  });
  if (changed.length === 0) return { summary: "That changes none of these records." };
  return { change: { records: changed }, summary: summaryOf(nameOrCountOf(changed)) };
}

export function deletion(records: Records): Correction {
  return {
    change: { deletedRecordIds: records.map(({ id }) => id) },
    summary: `Deleted ${nameOrCountOf(records)}`,
  };
}

/** How many of the records have each role, the commonest first. */
export function roleCountsOf(records: Records): [FormationRole, number][] {
  const counts = new Map<FormationRole, number>();
  for (const { typeId } of records)
    for (const role of formationRolesOf(typeId)) counts.set(role, (counts.get(role) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

/** Records whose type has no such role are left alone. "No formation" has an empty id. */
export function formationChange(
  records: Records,
  role: FormationRole,
  { id, name }: { readonly id: string; readonly name: string },
): Correction {
  const takesIt = (record: OutcropRecord) =>
    formationRolesOf(record.typeId).includes(role) && (record[role] ?? "") !== id;
  return edited(
    records.filter(takesIt),
    (record) => ({ ...record, [role]: id || undefined }),
    (subject) => `Set ${subject} to ${name}`,
  );
}

export function typeChange(
  records: Records,
  type: RecordType,
  typeOf: (typeId: string) => RecordType,
  formations: FormationsById,
): Correction {
  return edited(
    records.filter(({ typeId }) => typeId !== type.id),
    (record) => retypedRecord(record, typeOf(record.typeId), type, formations),
    (subject) => `Changed ${subject} to ${type.name}`,
  );
}

export function turn(records: Records, clockwiseDeg: number): Correction {
  const way = clockwiseDeg < 0 ? "anticlockwise" : "clockwise";
  return edited(
    records,
    (record) => turnedBy(record, clockwiseDeg),
    (subject) => `Turned ${subject} ${Math.abs(clockwiseDeg)}° ${way}`,
  );
}
