import type { OnProgress } from "@outcrop/geology";
import { logging } from "../errors";
import { ageNow } from "./area-age";
import { replay, wholeChangeOf } from "./area-contents";
import { countsAfter, countsOf } from "./area-counts";
import type { AreaEntry, AreaHeader, Parts, Renaming, StoredChange } from "./format/contents";
import { areaFolders } from "./format/paths";
import { areaFilesOf, BEGINNING, readArea, versionsIn } from "./read-area";
import type { AreaSummary } from "./repository";
import type { StoredFiles } from "./stored-files";

/** A larger change goes into parts, since the home screen reads every area's last entry. */
const MOST_ITEMS_PER_ENTRY = 50;
/** Old versions may add this share to what an opening reads. */
const OLD_VERSIONS_SHARE = 0.25;

export interface CommitOptions {
  /** What changes in the summary, besides its counts. */
  readonly summary?: Partial<AreaSummary>;
  readonly addedTypesIn?: number;
  readonly onProgress?: OnProgress;
}

function isLarge(change: StoredChange): boolean {
  const deletedIds = change.deletions?.flatMap(({ recordIds }) => recordIds) ?? [];
  const idCount = deletedIds.length + (change.erasedRecordIds?.length ?? 0);
  return versionsIn(change) + idCount > MOST_ITEMS_PER_ENTRY;
}

export type LoadedArea = Awaited<ReturnType<typeof loadArea>>;

/** One area, kept in memory and written through to its files. */
export async function loadArea(stored: StoredFiles, id: string) {
  const { root } = areaFolders(id);
  const files = areaFilesOf(stored, id);
  const { journal, parts } = files;
  const { contents, batches, ...read } = await readArea(files);
  let { header, versionCount } = read;
  let entryCount = await journal.length();
  /** Renamings that the records in memory have followed, and that the next entry will store. */
  let unstoredRenamings: readonly Renaming[] = [];

  function existingHeader(): AreaHeader {
    if (!header) throw new Error("This mapping area no longer exists");
    return header;
  }

  /** False after a failed read, or a write of which it was not known whether it went through. */
  const isCurrent = async () =>
    !stored.hasFault(root, "unread") && entryCount === (await journal.length());

  async function append(entry: AreaEntry, newParts?: Parts): Promise<void> {
    try {
      const renamings = unstoredRenamings.length > 0 ? unstoredRenamings : entry.renamings;
      await journal.append({ ...entry, renamings });
    } catch (error) {
      if (newParts && (await isCurrent())) await parts.remove(newParts.batch);
      throw error;
    }
    if (newParts) batches.add(newParts.batch);
    header = entry.header;
    entryCount++;
    unstoredRenamings = [];
  }

  /** Removes what the checkpoint stands for, and the parts of changes that never came about. */
  async function removeUnusedFiles(): Promise<void> {
    // A crash may have come between the two entries that name the checkpoint.
    if (header?.checkpoint && entryCount === header.checkpoint.entry + 1) await append({ header });
    await journal.removeBefore(header?.checkpoint?.entry ?? 0);
    await parts.removeAllBut(batches);
  }

  /** Two entries name a checkpoint, so that damage to one cannot lose the whole area. */
  async function writeCheckpoint(rest: AreaHeader, onProgress?: OnProgress): Promise<void> {
    const written = await parts.write(wholeChangeOf(contents), entryCount, onProgress);
    await append({ header: { ...rest, checkpoint: { ...written, entry: entryCount } } }, written);
    batches.clear();
    batches.add(written.batch);
    versionCount = contents.records.size + contents.formations.size;
    await append({ header });
  }

  /** Later openings start from here. It removes nothing. */
  async function writeAfresh(onProgress?: OnProgress): Promise<void> {
    // The checkpoint has followed them already, so its own entry must not store them.
    if (unstoredRenamings.length > 0) await append({ header });
    const formerCheckpoint = header?.checkpoint ?? BEGINNING;
    await writeCheckpoint({ ...existingHeader(), formerCheckpoint }, onProgress);
  }

  /** A compaction that fails loses nothing. A damaged file is never compacted away. */
  async function compactIfWasteful(leastOldVersions: number, onProgress?: OnProgress) {
    const size = contents.records.size + contents.formations.size;
    const isWasteful = versionCount - size > Math.max(leastOldVersions, size * OLD_VERSIONS_SHARE);
    if (!isWasteful || stored.hasFault(root)) return;
    await removeUnusedFiles()
      .then(() => writeAfresh(onProgress))
      .catch(logging("Compacting an area"));
  }

  return {
    id,
    contents,
    header: () => header,
    existingHeader,
    /** The number of the last entry. */
    revision: () => entryCount - 1,
    isCurrent,
    removeUnusedFiles,
    unnamedPartPaths: () => parts.pathsOfAllBut(batches),
    writeAfresh,
    compactIfWasteful,

    /** Stores a new area, empty or with all that it holds. */
    async begin(
      first: AreaHeader,
      whole: StoredChange = {},
      onProgress?: OnProgress,
    ): Promise<void> {
      if (versionsIn(whole) === 0) return append({ header: first });
      replay(contents, whole, entryCount);
      const summary = { ...first.summary, ...countsOf(contents) };
      await writeCheckpoint({ ...first, summary }, onProgress);
    },

    /** The change must have been checked. */
    async commit(change: StoredChange, options: CommitOptions = {}): Promise<void> {
      const before = existingHeader();
      stored.requireKnown(root);
      const { onProgress, addedTypesIn = before.addedTypesIn } = options;
      const counts = countsAfter(before.summary, contents, change);
      const summary = { ...before.summary, ...options.summary, ...counts };
      const after = { ...before, summary, age: ageNow(before.age), addedTypesIn };

      const written = isLarge(change)
        ? await parts.write(change, entryCount, onProgress)
        : undefined;
      await append({ header: after, ...(written ? { parts: written } : change) }, written);
      replay(contents, change, entryCount - 1);
      versionCount += versionsIn(change);
      // Only a large change waits for this, so that a save costs the same in any area.
      if (written) await compactIfWasteful(0, () => onProgress?.(1));
    },

    /** Renames the choices of shared types in memory. That needs no write, so it cannot half fail. */
    followRenamings(renamings: readonly Renaming[]): void {
      if (!header || header.summary.ownTypes) return;
      const { renamedAsOf = -1 } = header;
      const fresh = renamings.filter(({ typesEntry = 0 }) => typesEntry > renamedAsOf);
      if (fresh.length === 0) return;
      replay(contents, { renamings: fresh }, entryCount);
      unstoredRenamings = [...unstoredRenamings, ...fresh];
      header = { ...header, renamedAsOf: fresh.at(-1)?.typesEntry };
    },
  };
}
