/* What can be done to many records at once. */
import {
  countOf,
  DETAIL_KEYS,
  formatAttribute,
  rolesOfRecord,
  turnedBy,
  type FormationRole,
  type FormationsById,
  type OnProgress,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { hasDirection, retypedRecord } from "@outcrop/geology/retype";
import type { AreaChange } from "@outcrop/mobile/storage";
import { shallow } from "zustand/vanilla/shallow";

type Records = readonly OutcropRecord[];

export interface Correction {
  /** Absent if every record is as wanted already. */
  readonly change?: AreaChange;
  /** What to tell the user once it is made. */
  readonly summary: string;
}

export type OnCorrect = (correction: Correction, onProgress: OnProgress) => Promise<void>;

/** A correction that waits for the user's answer. */
export interface CorrectionRequest {
  readonly tool: "formation" | "type" | "turn";
  readonly records: Records;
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
  for (const record of records)
    for (const role of rolesOfRecord(record)) counts.set(role, (counts.get(role) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

/** Records whose type has no such role are left alone. "No formation" has an empty id. */
export function formationChange(
  records: Records,
  role: FormationRole,
  { id, name }: { readonly id: string; readonly name: string },
): Correction {
  const takesIt = (record: OutcropRecord) =>
    rolesOfRecord(record).includes(role) && (record[role] ?? "") !== id;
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

/**
 * A declination is stored with the record, as the form stores it. So the reading as taken is kept,
 * and no record gets one twice.
 */
function turnedRecord(
  record: OutcropRecord,
  clockwiseDeg: number,
  isDeclination: boolean,
): OutcropRecord {
  if (!isDeclination) return turnedBy(record, clockwiseDeg);
  if (record.declinationDeg || !hasDirection(record) || clockwiseDeg === 0) return record;
  return { ...turnedBy(record, clockwiseDeg), declinationDeg: clockwiseDeg };
}

export function turn(records: Records, clockwiseDeg: number, isDeclination = false): Correction {
  const way = clockwiseDeg < 0 ? "anticlockwise" : "clockwise";
  return edited(
    records,
    (record) => turnedRecord(record, clockwiseDeg, isDeclination),
    (subject) => `Turned ${subject} ${Math.abs(clockwiseDeg)}° ${way}`,
  );
}

/** Whether a detail names a compass side, which turns with the plane: `down to the SE`. */
export function namesSide(record: OutcropRecord): boolean {
  return DETAIL_KEYS.some(
    (key) =>
      record[key] !== undefined &&
      formatAttribute(key, record, "strike-dip") !==
        formatAttribute(key, turnedBy(record, 180), "strike-dip"),
  );
}
