/* Works out the change that takes another back, leaving alone whatever has been edited since. */
import {
  countOf,
  formationIdsOf,
  nameKey,
  type Formation,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import type { ValidChange } from "./area-changes";
import { liveRecord, liveRecords, withRenaming, type AreaContents } from "./area-contents";
import type { Renaming } from "./format/contents";
import { isSame } from "./is-same";
import { createPutBack, type Surroundings } from "./put-back";
import type { ChangeOutcome, Transition } from "./repository";

export interface PastChange {
  readonly outcome: ChangeOutcome;
  readonly formations: readonly Transition<Formation>[];
  /** The types that it added. */
  readonly types: readonly RecordType[];
  /** The area's formations and custom types before it. */
  readonly surroundings: Surroundings;
  /** How many renamings this run of the app had made before it. */
  readonly renamingCount: number;
}

/** The change as it would have been, had the choices always had their present names. */
export function withRenamings(past: PastChange, renamings: readonly Renaming[]): PastChange {
  if (renamings.length === 0) return past;
  const renamed = (record?: OutcropRecord) => record && renamings.reduce(withRenaming, record);
  const records = past.outcome.records.map(({ id, before, after }) => ({
    id,
    before: renamed(before),
    after: renamed(after),
  }));
  return { ...past, outcome: { records } };
}

/** The transitions that still stand, and how many were overtaken by something else. */
function standing<Item extends object>(
  transitions: readonly Transition<Item>[],
  currentOf: (id: string) => Item | undefined,
) {
  const pending = transitions.filter(({ id, before }) => !isSame(currentOf(id), before));
  const undoable = pending.filter(({ id, after }) => isSame(currentOf(id), after));
  return { undoable, keptCount: pending.length - undoable.length };
}

function keptNotice(count: number, noun: string): string[] {
  if (count === 0) return [];
  const rest =
    count === 1
      ? "was changed since, and was left as it is"
      : "were changed since, and were left as they are";
  return [`${countOf(count, noun)} ${rest}.`];
}

/** A formation cannot go back to a name that another has taken since. */
function formationsUndone(past: PastChange, { formations }: AreaContents) {
  const { undoable, keptCount } = standing(past.formations, (id) => formations.get(id));
  const wanted = undoable.flatMap(({ before }) => before ?? []);
  let saved = wanted;
  for (let count = Infinity; saved.length < count;) {
    count = saved.length;
    const savedIds = new Set(saved.map(({ id }) => id));
    const staying = [...formations.values()].filter(({ id }) => !savedIds.has(id));
    const taken = new Set(staying.map(({ name }) => nameKey(name)));
    saved = saved.filter(({ name }) => !taken.has(nameKey(name)));
  }
  return {
    saved,
    addedIds: undoable.flatMap(({ id, before }) => (before ? [] : id)),
    keptCount: keptCount + wanted.length - saved.length,
  };
}

export function undoOf(
  past: PastChange,
  contents: AreaContents,
  customTypes: readonly RecordType[],
): { readonly change: ValidChange; readonly notices: readonly string[] } {
  const formations = formationsUndone(past, contents);
  const byId = new Map(contents.formations);
  formations.saved.forEach((formation) => byId.set(formation.id, formation));
  const putBack = createPutBack({ formations: [...byId.values()], types: customTypes });

  const { undoable, keptCount } = standing(past.outcome.records, (id) => liveRecord(contents, id));
  const idsOf = (transitions: typeof undoable) => transitions.map(({ id }) => id);
  const records = undoable.flatMap(({ id, before }) => {
    // A deleted record comes back as it lies in Recently deleted, which may be a later version.
    const deletion = contents.deletions.get(id);
    const record = deletion ? contents.records.get(id) : before;
    return record ? putBack.fit(record, deletion ?? past.surroundings) : [];
  });

  let unusedIds = formations.addedIds;
  if (unusedIds.length > 0) {
    const undoneIds = new Set(idsOf(undoable));
    const untouched = liveRecords(contents).filter(({ id }) => !undoneIds.has(id));
    const used = new Set([...untouched, ...records].flatMap(formationIdsOf));
    unusedIds = unusedIds.filter((id) => !used.has(id));
  }

  return {
    change: {
      types: putBack.added.types,
      formations: [...formations.saved, ...putBack.added.formations],
      restoredRecordIds: idsOf(undoable.filter(({ after }) => !after)),
      records,
      erasedRecordIds: idsOf(undoable.filter(({ before }) => !before)),
      deletedFormationIds: unusedIds,
    },
    notices: [
      ...keptNotice(keptCount, "record"),
      ...keptNotice(formations.keptCount, "formation"),
      ...putBack.notices,
    ],
  };
}
