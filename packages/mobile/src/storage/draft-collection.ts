import { FailedRead } from "../errors";
import type { DraftFile } from "./format/contents";
import { DRAFT_KIND } from "./format/file-kinds";
import { areaFolders } from "./format/paths";
import type { Repository, StoredDraft } from "./repository";
import type { StoredFiles } from "./stored-files";

const pathOf = (areaId: string, number: number) => `${areaFolders(areaId).draft}/${number}.json`;

/** A failed read is thrown, and not noted as a fault: it must not stop records being saved. */
async function readDraft(stored: StoredFiles, path: string): Promise<DraftFile | undefined> {
  const { content, fault } = await stored.inspect(path, DRAFT_KIND);
  if (fault?.kind === "unread") throw new FailedRead();
  if (fault) stored.noteFault(fault);
  return content;
}

/** The photo files of all an area's drafts. */
export async function draftPhotoUris(stored: StoredFiles, areaId: string): Promise<Set<string>> {
  const uris = new Set<string>();
  for (const number of await stored.numbersIn(areaFolders(areaId).draft))
    (await readDraft(stored, pathOf(areaId, number)))?.photoUris.forEach((uri) => uris.add(uri));
  return uris;
}

/** Removes the drafts of which nothing can be read. */
export async function removeRuinedDrafts(stored: StoredFiles, areaId: string): Promise<void> {
  for (const { path } of stored.faultsUnder(areaFolders(areaId).draft)) {
    if (!(await readDraft(stored, path))) await stored.files.remove(path);
  }
}

/** Each save of a draft is a new file, and only then are the older ones removed. */
export function draftCollection(stored: StoredFiles): Repository["drafts"] {
  const numbersOf = (areaId: string) => stored.numbersIn(areaFolders(areaId).draft);
  /** By area, the drafts that the form has not seen and so does not replace. */
  const sparedByArea = new Map<string, readonly number[] | "all">();

  async function get(areaId: string): Promise<StoredDraft | undefined> {
    sparedByArea.set(areaId, "all");
    const numbers = await numbersOf(areaId);
    for (const number of [...numbers].reverse()) {
      const file = await readDraft(stored, pathOf(areaId, number));
      if (!file) continue;
      const { spared = [], ...draft } = file;
      const isSpared = (other: number) => other > number || spared.includes(other);
      sparedByArea.set(areaId, numbers.filter(isSpared));
      return draft;
    }
    return undefined;
  }

  async function replace(areaId: string, draft: StoredDraft | undefined): Promise<void> {
    if (!sparedByArea.has(areaId)) await get(areaId);
    const numbers = await numbersOf(areaId);
    const known = sparedByArea.get(areaId) ?? "all";
    const spared = known === "all" ? numbers : known;
    sparedByArea.set(areaId, spared);
    if (draft) {
      stored.refuseIfNewer(areaFolders(areaId).root);
      const file: DraftFile = { ...draft, ...(spared.length > 0 && { spared }) };
      await stored.create(pathOf(areaId, (numbers.at(-1) ?? -1) + 1), file);
    }
    // Oldest first, so that a crash part-way cannot bring an older draft back.
    for (const number of numbers) {
      if (!spared.includes(number)) await stored.files.remove(pathOf(areaId, number));
    }
  }

  return {
    get,
    save: replace,
    delete: (areaId) => replace(areaId, undefined),
    setAside: async (areaId) => void sparedByArea.set(areaId, "all"),
  };
}
