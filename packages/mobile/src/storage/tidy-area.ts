import { logging } from "../errors";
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
  const { root, photos, keptPhotos } = areaFolders(area.id);
  const drafted = await draftPhotoUris(stored, area.id);
  if (stored.hasFault(root) || !area.header()) return;

  await area.removeUnusedFiles();
  // Format 1 has no age, nor a sign that its newest entry is lost but the photos that it named.
  if (area.header()?.age) {
    // On a full disk this fails, and removing photos is what makes room.
    await eraseExpired(area).catch(logging("Erasing old deleted records"));
    const kept = new Set([...drafted, ...(await stored.files.list(keptPhotos))]);
    const others = (await stored.files.list(photos)).filter((name) => !kept.has(name));
    await removeUnnamedPhotos(stored, area, others);
  }
  await area.compactIfWasteful(LEAST_OLD_VERSIONS);
}
