import type { FileStore } from "../files/file-store";
import { createMemoryFiles } from "../files/memory-files";
import { areaCollections } from "./area-collections";
import { createAreaShelf } from "./area-shelf";
import { draftCollection } from "./draft-collection";
import type { Repository } from "./repository";
import { createStoredFiles } from "./stored-files";
import { typeCollections } from "./type-collections";

type Call = (...args: never[]) => Promise<unknown>;

/** Gives a function that makes every call of a collection wait for all the calls made before it. */
function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  const inTurn =
    (call: Call): Call =>
    (...args) => {
      const result = last.then(() => call(...args));
      last = Promise.allSettled([result]);
      return result;
    };
  return <Calls extends Record<string, Call>>(calls: Calls) =>
    Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, inTurn(call)])) as Calls;
}

/** The repository as JSON files. Nothing is read until it is asked for. */
export function createFileRepository(files: FileStore): Repository {
  const stored = createStoredFiles(files);
  const shelf = createAreaShelf(stored);
  const { recordTypes, fieldDefs } = typeCollections(stored, shelf);
  const { areas, formations, records, photos, photoFiles, saveBatch } = areaCollections(
    stored,
    shelf,
    recordTypes,
  );
  const queued = createQueue();
  return {
    areas: queued(areas),
    formations: queued(formations),
    recordTypes: queued(recordTypes),
    fieldDefs: queued(fieldDefs),
    records: queued(records),
    photos: queued(photos),
    photoFiles: queued(photoFiles),
    drafts: queued(draftCollection(stored)),
    ...queued({ saveBatch }),
    faults: stored.faults,
  };
}

/** The same repository, kept in memory. */
export function createMemoryRepository(): Repository {
  return createFileRepository(createMemoryFiles());
}
