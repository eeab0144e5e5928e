import { areaFolders, draftSchema } from "./format";
import type { Repository } from "./repository";
import type { StoredFiles } from "./stored-files";

/** Each save of a draft is a new file, and only then are the older ones removed. */
export function draftCollection(stored: StoredFiles): Repository["drafts"] {
  const numbersOf = (areaId: string) => stored.numbersIn(areaFolders(areaId).draft);
  const pathOf = (areaId: string, number: number) => `${areaFolders(areaId).draft}/${number}.json`;

  /** Oldest first, so that a crash part-way cannot bring an older draft back. */
  async function removeReadable(areaId: string, numbers: readonly number[]): Promise<void> {
    for (const number of numbers) {
      const path = pathOf(areaId, number);
      if (await stored.read(path, draftSchema)) await stored.files.remove(path);
    }
  }

  return {
    async get(areaId) {
      for (const number of (await numbersOf(areaId)).reverse()) {
        const draft = await stored.read(pathOf(areaId, number), draftSchema);
        if (draft) return draft;
      }
      return undefined;
    },
    async save(areaId, draft) {
      stored.assertWritable(areaFolders(areaId).root);
      const older = await numbersOf(areaId);
      await stored.create(pathOf(areaId, (older.at(-1) ?? -1) + 1), draft);
      await removeReadable(areaId, older);
    },
    delete: async (areaId) => removeReadable(areaId, await numbersOf(areaId)),
  };
}
