import { FailedRead, isStorageFull, logging } from "../errors";
import type { AreaHeader, Renaming } from "./format/contents";
import { areaFolders, AREAS_FOLDER, DELETED_FOLDER, isSafeName, pathIn } from "./format/paths";
import { blankSummaryOf } from "./format/repair";
import { loadArea, type LoadedArea } from "./loaded-area";
import { areaFilesOf, readHeader } from "./read-area";
import type { StoredFiles } from "./stored-files";
import { tidyArea } from "./tidy-area";

export type StoredAreas = ReturnType<typeof createStoredAreas>;

/** All the areas on disk. Only the one last opened is cached. */
export function createStoredAreas(
  stored: StoredFiles,
  readRenamings: () => Promise<readonly Renaming[]>,
) {
  const { files } = stored;
  const markerOf = (id: string) => pathIn(DELETED_FOLDER, id);
  const openedBefore = new Set<string>();
  let cached: LoadedArea | undefined;

  function forget(id: string): void {
    if (cached?.id === id) cached = undefined;
    stored.forgetFaults(areaFolders(id).root);
  }

  /** Finishes a deletion, or takes back a creation, that was cut short. */
  async function removeIfMarked(id: string): Promise<void> {
    if (!(await files.exists(markerOf(id)))) return;
    await files.remove(areaFolders(id).root);
    await files.remove(markerOf(id));
  }

  async function headerOf(id: string): Promise<AreaHeader | undefined> {
    const { root, journal } = areaFolders(id);
    try {
      if (cached?.id === id && (await cached.isCurrent())) return cached.header();
      if (cached?.id === id || stored.hasFault(root, "unread")) forget(id);
      return await readHeader(areaFilesOf(stored, id));
    } catch (error) {
      if (!(error instanceof FailedRead)) throw error;
      stored.noteFault({ kind: "unread", path: journal });
      return { summary: blankSummaryOf(id) };
    }
  }

  /** Loads an area without taking the open one out of the cache. */
  async function peek(id: string): Promise<LoadedArea> {
    let area = cached;
    if (area?.id !== id || !(await area.isCurrent())) {
      forget(id);
      await removeIfMarked(id);
      area = await loadArea(stored, id);
    }
    area.followRenamings(await readRenamings());
    return area;
  }

  async function open(id: string): Promise<LoadedArea> {
    if (cached?.id !== id) cached = undefined;
    const area = (cached = await peek(id));
    if (openedBefore.has(id)) return area;
    // Only on the first opening: later, a form or an Undo may need photos that nothing names.
    openedBefore.add(id);
    await tidyArea(stored, area).catch(logging("Tidying an area"));
    return open(id);
  }

  return {
    forget,
    peek,
    open,

    /** Throws if any of the area is unread or of a newer format. */
    async openWhole(id: string): Promise<LoadedArea> {
      const area = await open(id);
      stored.requireKnown(areaFolders(id).root);
      return area;
    },

    header: async (id: string) =>
      isSafeName(id) && !(await files.exists(markerOf(id))) ? headerOf(id) : undefined,

    async headers(): Promise<AreaHeader[]> {
      const marked = (await files.list(DELETED_FOLDER)).filter(isSafeName);
      for (const id of marked) await removeIfMarked(id).catch(logging("Removing a deleted area"));
      const ids = (await files.list(AREAS_FOLDER)).filter(
        (id) => isSafeName(id) && !marked.includes(id),
      );
      return (await Promise.all(ids.map(headerOf))).filter((header) => header !== undefined);
    },

    /** The area counts as deleted until `fill` is done, so a crash cannot leave half of it. */
    async create(id: string, fill: (area: LoadedArea) => Promise<void>): Promise<void> {
      await removeIfMarked(id);
      if (await readHeader(areaFilesOf(stored, id)).finally(() => forget(id)))
        throw new Error("This mapping area is already on this device");
      try {
        await files.write(markerOf(id), "");
        await files.remove(areaFolders(id).root);
        await fill(await loadArea(stored, id));
        await files.remove(markerOf(id));
      } catch (error) {
        await removeIfMarked(id).catch(logging("Removing an unfinished area"));
        throw error;
      }
    },

    /** The marker is written first, so that a crash cannot leave half an area on the list. */
    async remove(id: string): Promise<void> {
      const { root, journal } = areaFolders(id);
      await headerOf(id);
      stored.requireKnown(root);
      forget(id);
      try {
        await files.write(markerOf(id), "");
      } catch (error) {
        if (!isStorageFull(error)) throw error;
        // There is no room even for a marker. An area with no journal is off the list too.
        await files.remove(journal);
        await files.remove(root);
      }
      await removeIfMarked(id).catch(logging("Removing a deleted area"));
    },
  };
}
