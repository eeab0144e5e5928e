/* An area in memory, and what a stored change does to it. Nothing here touches a file. */
import { customKeyOf, type Formation, type OutcropRecord } from "@outcrop/geology";
import type { Deletion, Renaming, StoredChange } from "./format/contents";

export interface AreaContents {
  readonly formations: Map<string, Formation>;
  /** In the order first saved. A recently deleted record keeps its place. */
  readonly records: Map<string, OutcropRecord>;
  /** The recently deleted records by id, last deleted last. */
  readonly deletions: Map<string, Deletion>;
  /** For each record that no backup holds, the number of the entry that last saved it. */
  readonly notBackedUp: Map<string, number>;
  /** The photo files of every version of a record that has been in memory. */
  readonly savedPhotoUris: Set<string>;
}

export function emptyContents(): AreaContents {
  return {
    formations: new Map(),
    records: new Map(),
    deletions: new Map(),
    notBackedUp: new Map(),
    savedPhotoUris: new Set(),
  };
}

export function liveRecord({ records, deletions }: AreaContents, id: string) {
  return deletions.has(id) ? undefined : records.get(id);
}

export function liveRecords({ records, deletions }: AreaContents): OutcropRecord[] {
  const all = Array.from(records.values());
  return deletions.size === 0 ? all : all.filter(({ id }) => !deletions.has(id));
}

export function orderedFormations({ formations }: AreaContents): Formation[] {
  return [...formations.values()].sort((a, b) => a.sortOrder - b.sortOrder);
}

export function photoUrisOf(records: Iterable<OutcropRecord | undefined>): Set<string> {
  const uris = new Set<string>();
  for (const record of records) record?.photos?.forEach(({ localUri }) => uris.add(localUri));
  return uris;
}

export function withRenaming(record: OutcropRecord, { typeId, choices }: Renaming): OutcropRecord {
  if (record.typeId !== typeId) return record;
  let renamed = record;
  for (const { slot, from, to } of choices) {
    const key = customKeyOf(slot);
    if (record[key] === from) renamed = { ...renamed, [key]: to };
  }
  return renamed;
}

/** An import can bring the id of a deleted record. That one stays restorable, under another id. */
function moveDeletedAside(contents: AreaContents, id: string, entry: number): void {
  const { records, deletions } = contents;
  const [record, deletion] = [records.get(id), deletions.get(id)];
  if (!record || !deletion) return;
  const newId = `${id}-deleted-${entry}`;
  const photos = record.photos?.map((photo) => ({ ...photo, recordId: newId }));
  records.set(newId, { ...record, id: newId, ...(photos && { photos }) });
  deletions.set(newId, deletion).delete(id);
}

function saveRecords(contents: AreaContents, change: StoredChange, entry: number): void {
  const { records, deletions, notBackedUp, savedPhotoUris } = contents;
  const { records: saved = [], notBackedUpIds } = change;
  const hasDeletions = deletions.size > 0;
  // An index is much quicker than an iterator with no JIT.
  for (let index = 0; index < saved.length; index++) {
    const record = saved[index]!;
    const { id, photos } = record;
    if (hasDeletions && deletions.has(id)) moveDeletedAside(contents, id, entry);
    records.set(id, record);
    if (!notBackedUpIds) notBackedUp.set(id, entry);
    if (photos) for (const { localUri } of photos) savedPhotoUris.add(localUri);
  }
  notBackedUpIds?.forEach((id) => notBackedUp.set(id, entry));
}

/** `entry` is the number of the journal entry that made the change. */
export function replay(contents: AreaContents, change: StoredChange, entry: number): void {
  const { formations, records, deletions, notBackedUp } = contents;
  change.renamings?.forEach((renaming) =>
    records.forEach((record, id) => records.set(id, withRenaming(record, renaming))),
  );
  change.formations?.forEach((formation) => formations.set(formation.id, formation));
  change.restoredRecordIds?.forEach((id) => deletions.delete(id));
  saveRecords(contents, change, entry);
  change.deletions?.forEach((deletion) =>
    deletion.recordIds.forEach((id) => {
      if (records.has(id)) deletions.set(id, deletion);
      notBackedUp.delete(id);
    }),
  );
  change.erasedRecordIds?.forEach((id) => {
    records.delete(id);
    deletions.delete(id);
    notBackedUp.delete(id);
  });
  change.deletedFormationIds?.forEach((id) => formations.delete(id));
  const { backedUpEntry } = change;
  if (backedUpEntry !== undefined)
    notBackedUp.forEach((savedIn, id) => savedIn <= backedUpEntry && notBackedUp.delete(id));
}

/** The one change that gives these contents when it is replayed on none. */
export function wholeChangeOf(contents: AreaContents): StoredChange {
  const idsByDeletion = new Map<Deletion, string[]>();
  contents.deletions.forEach((deletion, id) => {
    if (!idsByDeletion.get(deletion)?.push(id)) idsByDeletion.set(deletion, [id]);
  });
  const liveCount = contents.records.size - contents.deletions.size;
  return {
    formations: [...contents.formations.values()],
    records: Array.from(contents.records.values()),
    notBackedUpIds:
      contents.notBackedUp.size < liveCount ? [...contents.notBackedUp.keys()] : undefined,
    deletions: Array.from(idsByDeletion, ([deletion, recordIds]) => ({ ...deletion, recordIds })),
  };
}
