import { countOf, formatCount, formationIdsOf, type OutcropRecord } from "@outcrop/geology";
import type { DeleteOutcome } from "./repository";

const MOST_AREAS_NAMED = 5;

/** `3 records`, `3 records in Valley`, or `3 records (2 in North Ridge, 1 in Valley)`. */
export function formatUse({
  recordCount,
  areas = [],
}: Extract<DeleteOutcome, { status: "in-use" }>): string {
  const records = countOf(recordCount, "record");
  if (areas.length < 2) return [records, ...areas.map(({ name }) => name)].join(" in ");
  const shares = areas
    .slice(0, MOST_AREAS_NAMED)
    .map((area) => `${formatCount(area.recordCount)} in ${area.name}`);
  if (areas.length > shares.length)
    shares.push(`the rest in ${countOf(areas.length - shares.length, "other area")}`);
  return `${records} (${shares.join(", ")})`;
}

/** What comes of deleting a formation from among these records. */
export function formationDeletion(id: string, records: readonly OutcropRecord[]): DeleteOutcome {
  const recordCount = records.filter((record) => formationIdsOf(record).includes(id)).length;
  return recordCount > 0 ? { status: "in-use", recordCount } : { status: "deleted" };
}

export function refuseIfInUse(name: string, outcome: DeleteOutcome): void {
  if (outcome.status === "in-use")
    throw new Error(`${name} is used by ${formatUse(outcome)}, so it cannot be deleted.`);
}
