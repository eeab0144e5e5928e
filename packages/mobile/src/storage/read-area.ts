/* Reads an area's files into memory, and makes the best of any that are damaged. */
import { formationIdsOf, formationsByName, nameKey, NO_FORMATION_COLOR } from "@outcrop/geology";
import {
  emptyContents,
  liveRecords,
  orderedFormations,
  replay,
  type AreaContents,
} from "./area-contents";
import { countsOf } from "./area-counts";
import type { AreaEntry, AreaHeader, Checkpoint, StoredChange } from "./format/contents";
import { areaEntryKind } from "./format/file-kinds";
import { areaFolders } from "./format/paths";
import { blankSummaryOf } from "./format/repair";
import { openJournal, type Journal } from "./journal";
import { openPartFiles, type PartFiles } from "./parts";
import type { StoredFiles } from "./stored-files";

/** Where the history of an area that was never compacted begins. */
export const BEGINNING: Checkpoint = { entry: 0, batch: 0, count: 0 };

export interface AreaFiles {
  readonly id: string;
  readonly stored: StoredFiles;
  readonly journal: Journal<AreaEntry>;
  readonly parts: PartFiles;
}

interface History {
  readonly contents: AreaContents;
  /** The batches of parts that it names. */
  readonly batches: Set<number>;
  /** How many records and formations it holds, old versions included. */
  readonly versionCount: number;
  /** The last entry of the types' journal whose renaming it holds. */
  readonly renamedAsOf?: number;
}

export function areaFilesOf(stored: StoredFiles, id: string): AreaFiles {
  const journal = openJournal(stored, areaFolders(id).journal, areaEntryKind(id));
  return { id, stored, journal, parts: openPartFiles(stored, id) };
}

export function versionsIn({ records = [], formations = [] }: StoredChange): number {
  return records.length + formations.length;
}

/** An area none of whose entries can be read still has one, so that it is not taken for gone. */
export async function readHeader({
  id,
  stored,
  journal,
}: AreaFiles): Promise<AreaHeader | undefined> {
  const header = (await journal.readNewest()).find((entry) => entry.header)?.header;
  if (header) return { ...header, summary: { ...header.summary, id } };
  return stored.hasFault(areaFolders(id).journal) ? { summary: blankSummaryOf(id) } : undefined;
}

async function readHistory({ journal, parts }: AreaFiles, from: Checkpoint): Promise<History> {
  const contents = emptyContents();
  const batches = new Set(from.count > 0 ? [from.batch] : []);
  let versionCount = 0;
  let renamedAsOf: number | undefined;
  let number = from.entry;
  function follow(change: StoredChange): void {
    replay(contents, change, number);
    versionCount += versionsIn(change);
    renamedAsOf = change.renamings?.at(-1)?.typesEntry ?? renamedAsOf;
  }

  await parts.read(from, follow);
  for (const { content: entry, fault } of await journal.readFrom(from.entry)) {
    if (entry) follow(entry);
    const mayHaveLostParts = fault?.kind === "damaged" && !batches.has(number);
    const named = (mayHaveLostParts && (await parts.findOf(number))) || entry?.parts;
    if (named) {
      batches.add(named.batch);
      await parts.read(named, follow);
    }
    number++;
  }
  return { contents, batches, versionCount, renamedAsOf };
}

/** The records of a lost formation stay together, under one that the user can rename. */
function addLostFormations(contents: AreaContents, areaId: string): void {
  const { formations } = contents;
  const taken = formationsByName(formations.values());
  let sortOrder = orderedFormations(contents).at(-1)?.sortOrder ?? -1;
  let lostCount = 0;
  for (const id of new Set(liveRecords(contents).flatMap(formationIdsOf))) {
    if (formations.has(id)) continue;
    let name: string;
    do name = `Lost formation ${++lostCount}`;
    while (taken.has(nameKey(name)));
    formations.set(id, { id, areaId, name, colorHex: NO_FORMATION_COLOR, sortOrder: ++sortOrder });
  }
}

/** The header is absent while nothing has been saved under this id. */
export async function readArea(files: AreaFiles): Promise<History & { header?: AreaHeader }> {
  const { id, stored, journal } = files;
  const folders = areaFolders(id);
  stored.forgetFaults(folders.parts);
  let header = await readHeader(files);
  let history = await readHistory(files, header?.checkpoint ?? BEGINNING);
  if (!header) return history;

  // A loss of power can spoil a checkpoint just written. What it was made from is then still there.
  const { formerCheckpoint } = header;
  if (
    formerCheckpoint &&
    stored.hasFault(`${folders.parts}/${header.checkpoint?.batch}`, "damaged") &&
    (await journal.has(formerCheckpoint.entry))
  ) {
    stored.forgetFaults(folders.parts);
    header = { ...header, checkpoint: formerCheckpoint, formerCheckpoint: undefined };
    history = await readHistory(files, formerCheckpoint);
  }

  // After damage the header can be older than the entries, and a renaming must not apply twice.
  const { contents, renamedAsOf = -1 } = history;
  if (renamedAsOf > (header.renamedAsOf ?? -1)) header = { ...header, renamedAsOf };

  const liveCount = contents.records.size - contents.deletions.size;
  if (stored.hasFault(folders.root) || header.summary.recordCount !== liveCount) {
    addLostFormations(contents, id);
    header = { ...header, summary: { ...header.summary, ...countsOf(contents) } };
  }
  return { ...history, header };
}
