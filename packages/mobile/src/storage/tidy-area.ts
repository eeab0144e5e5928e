import { draftPhotoUris } from "./draft-collection";
import { areaFolders } from "./format/paths";
import type { LoadedArea } from "./loaded-area";
import { removeUnnamedPhotos } from "./photo-files";
import { eraseExpired } from "./recently-deleted";
import type { StoredFiles } from "./stored-files";

/** Reading this many old versions takes a few milliseconds, which is not worth a compaction. */
const LEAST_OLD_VERSIONS = 1000;

/**
 * Frees the space of what an area no longer needs. While one of its files has a fault nothing is
 * removed, since that file may be what needs it.
 */
export async function tidyArea(stored: StoredFiles, area: LoadedArea): Promise<void> {
  const { root, photos } = areaFolders(area.id);
  const drafted = await draftPhotoUris(stored, area.id);
  if (stored.hasFault(root) || !area.header()) return;

  await area.removeUnusedFiles();
  // Format 1 has no age, nor a sign that its newest entry is lost but the photos that it named.
  if (area.header()?.age) {
    await eraseExpired(area);
    const undrafted = (await stored.files.list(photos)).filter((name) => !drafted.has(name));
    await removeUnnamedPhotos(stored, area, undrafted);
  }
  await area.compactIfWasteful(LEAST_OLD_VERSIONS);
}
