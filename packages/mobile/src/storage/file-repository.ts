import { logging } from "../errors";
import type { FileStore } from "../files/file-store";
import { createMemoryFiles } from "../files/memory-files";
import { createQueue } from "../files/queue";
import { acceptDamage } from "./accept-damage";
import { createAreaChanges } from "./area-changes";
import { areaCollections } from "./area-collections";
import { draftCollection } from "./draft-collection";
import { areaFolders, TYPES_FOLDER } from "./format/paths";
import { isSame } from "./is-same";
import { photoFileCollection } from "./photo-files";
import { recentlyDeletedCollection } from "./recently-deleted";
import type { ChangeOutcome, Repository } from "./repository";
import { createSharedTypes, type SharedTypes } from "./shared-types";
import { createStoredAreas } from "./stored-areas";
import { createStoredFiles } from "./stored-files";
import { typeCollections } from "./type-collections";
import type { PastChange } from "./undo";

type Call = (...args: never[]) => Promise<unknown>;

/** The repository as JSON files. Nothing is read until it is asked for. */
export function createFileRepository(files: FileStore): Repository {
  const stored = createStoredFiles(files);
  const shared: SharedTypes = createSharedTypes(stored, () => storedAreas.headers());
  const storedAreas = createStoredAreas(stored, shared.renamings);
  const changes = createAreaChanges(stored, storedAreas, shared);
  const { recordTypes, fieldDefs } = typeCollections(
    stored,
    storedAreas,
    shared,
    changes.noteRenaming,
  );
  const { areas, formations, records, photos } = areaCollections(
    stored,
    storedAreas,
    shared,
    changes,
  );
  const inTurn = createQueue();

  function queued<Calls extends Record<string, Call>>(calls: Calls): Calls {
    const pairs = Object.entries(calls).map(([name, call]): [string, Call] => [
      name,
      (...args) => inTurn(() => call(...args)),
    ]);
    return Object.fromEntries(pairs) as Calls;
  }

  /** A type that has been edited or used since stays. */
  async function removeAddedTypes(areaId: string, { types }: PastChange): Promise<void> {
    for (const type of types) {
      if (isSame(type, await recordTypes.get(type.id, areaId)))
        await recordTypes.delete(type.id, areaId);
    }
  }

  async function undo(areaId: string, past: PastChange): Promise<ChangeOutcome> {
    const outcome = await changes.undo(areaId, past);
    await removeAddedTypes(areaId, past).catch(logging("Removing the types of an undone change"));
    return outcome;
  }

  return {
    areas: queued(areas),
    formations: queued(formations),
    recordTypes: queued(recordTypes),
    fieldDefs: queued(fieldDefs),
    records: queued(records),
    recentlyDeleted: queued(recentlyDeletedCollection(stored, storedAreas, changes)),
    photos: queued(photos),
    photoFiles: queued(photoFileCollection(stored, storedAreas)),
    drafts: queued(draftCollection(stored)),
    async applyChange(areaId, change, options) {
      const past = await inTurn(() => changes.apply(areaId, change, options));
      return { ...past.outcome, undo: () => inTurn(() => undo(areaId, past)) };
    },
    acceptDamage: (seen) => inTurn(() => acceptDamage(stored, storedAreas, shared, seen)),
    faults: (areaId) =>
      areaId === undefined
        ? stored.faults()
        : [areaFolders(areaId).root, TYPES_FOLDER].flatMap(stored.faultsUnder),
  };
}

/** The same repository, kept in memory. */
export function createMemoryRepository(): Repository {
  return createFileRepository(createMemoryFiles());
}
