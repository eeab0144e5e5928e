import { loadArea, readAreaSummary, type AreaStore } from "./area-store";
import { areaFolders, AREAS_FOLDER, DELETED_FOLDER, isSafeName, pathIn } from "./format";
import { removeLeftovers } from "./leftovers";
import type { AreaSummary } from "./repository";
import type { StoredFiles } from "./stored-files";

export type AreaShelf = ReturnType<typeof createAreaShelf>;

/** Tidying that fails loses nothing, and is tried again on a later run. */
function leaveForLater(): void {}

/** All the areas on disk. Only the one last opened is held in memory. */
export function createAreaShelf(stored: StoredFiles) {
  const { files } = stored;
  const tidied = new Set<string>();
  let held: { readonly id: string; readonly area: AreaStore } | undefined;

  async function finishDeleting(id: string): Promise<void> {
    await files.remove(areaFolders(id).root);
    await files.remove(pathIn(DELETED_FOLDER, id));
  }

  return {
    async summaries(): Promise<AreaSummary[]> {
      const deleted = (await files.list(DELETED_FOLDER)).filter(isSafeName);
      for (const id of deleted) await finishDeleting(id).catch(leaveForLater);
      const ids = (await files.list(AREAS_FOLDER)).filter(
        (id) => isSafeName(id) && !deleted.includes(id),
      );
      const summaries = await Promise.all(
        ids.map((id) => (held?.id === id ? held.area.summary() : readAreaSummary(stored, id))),
      );
      return summaries
        .filter((summary) => summary !== undefined)
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    },

    async open(id: string): Promise<AreaStore> {
      if (held?.id === id) return held.area;
      held = undefined;
      if (await files.exists(pathIn(DELETED_FOLDER, id))) await finishDeleting(id);
      const area = await loadArea(stored, id);
      // Only on the first opening: later, a form or an Undo may hold photos that nothing names.
      if (!tidied.has(id)) await removeLeftovers(stored, id, area).catch(leaveForLater);
      tidied.add(id);
      held = { id, area };
      return area;
    },

    /** The marker is written first, so that a crash cannot leave half an area on the list. */
    async remove(id: string): Promise<void> {
      await readAreaSummary(stored, id);
      stored.assertWritable(areaFolders(id).root);
      await files.write(pathIn(DELETED_FOLDER, id), "");
      if (held?.id === id) held = undefined;
      stored.forgetFaultsUnder(areaFolders(id).root);
      await finishDeleting(id).catch(leaveForLater);
    },
  };
}
