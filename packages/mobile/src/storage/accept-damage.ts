/* Once the user has seen the damage, the notebook carries on from what could be read. */
import { photoUrisOf } from "./area-contents";
import { draftPhotoUris, removeRuinedDrafts } from "./draft-collection";
import { areaFolders, areaIdOf, TYPES_FOLDER } from "./format/paths";
import type { LoadedArea } from "./loaded-area";
import type { FileFault } from "./repository";
import type { SharedTypes } from "./shared-types";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";

/** Keeps from all later clean-ups the damaged files, and whatever they may have named. */
async function keepRemains(stored: StoredFiles, area: LoadedArea): Promise<void> {
  const { files } = stored;
  const { root, photos, damaged, keptPhotos } = areaFolders(area.id);
  const paths = stored.faultsUnder(root).map(({ path }) => path);
  for (const path of [...paths, ...(await area.unnamedPartPaths())]) {
    const copy = `${damaged}/${area.revision()}${path.slice(root.length)}`;
    if (await files.exists(path)) await files.write(copy, await files.readBytes(path));
  }
  const named = photoUrisOf(area.contents.records.values());
  for (const name of await files.list(photos)) {
    if (!named.has(name)) await files.write(`${keptPhotos}/${name}`, "");
  }
}

export async function acceptDamage(
  stored: StoredFiles,
  areas: StoredAreas,
  shared: SharedTypes,
  seen: readonly FileFault[],
): Promise<void> {
  const seenPaths = new Set(seen.map(({ path }) => path));
  const isAllSeen = (folder: string) =>
    stored.hasFault(folder) &&
    stored.faultsUnder(folder).every(({ kind, path }) => kind === "damaged" && seenPaths.has(path));

  if (isAllSeen(TYPES_FOLDER)) {
    await shared.store(await shared.listWhole());
    stored.forgetFaults(TYPES_FOLDER);
  }
  for (const id of new Set(seen.flatMap(({ path }) => areaIdOf(path) ?? []))) {
    const { root, journal, parts } = areaFolders(id);
    // It is read once more, in case a file that seemed to be missing is there.
    areas.forget(id);
    const area = await areas.openWhole(id);
    await draftPhotoUris(stored, id);
    if (!isAllSeen(root)) continue;
    await keepRemains(stored, area);
    if (stored.hasFault(journal) || stored.hasFault(parts)) await area.writeAfresh();
    await removeRuinedDrafts(stored, id);
    stored.forgetFaults(root);
  }
}
