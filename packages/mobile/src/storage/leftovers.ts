import type { AreaStore } from "./area-store";
import { draftCollection } from "./draft-collection";
import { areaFolders } from "./format";
import type { StoredFiles } from "./stored-files";

/**
 * Removes the photos and parts that a crash left with nothing naming them. While a file of the
 * area cannot be read nothing is removed, since that file may be what names them.
 */
export async function removeLeftovers(
  stored: StoredFiles,
  areaId: string,
  area: AreaStore,
): Promise<void> {
  const folders = areaFolders(areaId);
  const draft = await draftCollection(stored).get(areaId);
  if (stored.hasFaultUnder(folders.root) || !area.summary()) return;

  for (const batch of await stored.numbersIn(folders.parts)) {
    if (!area.batches.has(batch)) await stored.files.remove(`${folders.parts}/${batch}`);
  }

  const names = await stored.files.list(folders.photos);
  if (names.length === 0) return;
  const unnamed = new Set(names);
  draft?.photoUris.forEach((uri) => unnamed.delete(uri));
  area.records.forEach(({ photos }) => photos?.forEach(({ localUri }) => unnamed.delete(localUri)));
  for (const name of unnamed) await stored.files.remove(`${folders.photos}/${name}`);
}
