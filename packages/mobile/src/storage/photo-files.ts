import type { OutcropRecord } from "@outcrop/geology";
import { logging } from "../errors";
import { publish } from "../files/file-store";
import { photoUrisOf } from "./area-contents";
import { areaFolders, isSafeName, photoPath } from "./format/paths";
import type { LoadedArea } from "./loaded-area";
import type { ChangeOptions, Repository } from "./repository";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";

/** Nothing goes while the area is not known whole. A file that stays goes on a later run. */
export async function removePhotos(
  stored: StoredFiles,
  area: LoadedArea,
  names: readonly string[],
) {
  const { root, photos } = areaFolders(area.id);
  if (stored.hasFault(root) || !(await area.isCurrent())) return;
  for (const name of names)
    await stored.files.remove(`${photos}/${name}`).catch(logging("Removing a photo's file"));
}

/** Removes those of the files that no record has, recently deleted ones included. */
export async function removeUnnamedPhotos(
  stored: StoredFiles,
  area: LoadedArea,
  names: readonly string[],
): Promise<void> {
  if (names.length === 0) return;
  const named = photoUrisOf(area.contents.records.values());
  await removePhotos(
    stored,
    area,
    names.filter((name) => !named.has(name)),
  );
}

/**
 * Runs `commit` once the area has the records' photo files, and takes away again those that it
 * brought if that fails. With no `readPhoto`, a new photo's file must have been added already.
 */
export async function withPhotoFiles(
  stored: StoredFiles,
  area: LoadedArea,
  records: readonly OutcropRecord[],
  { readPhoto, onProgress }: ChangeOptions,
  commit: () => Promise<void>,
): Promise<void> {
  const names = [...photoUrisOf(records)];
  const brought: string[] = [];
  try {
    for (const [index, name] of names.entries()) {
      const path = photoPath(area.id, name);
      if (!readPhoto) {
        if (area.contents.savedPhotoUris.has(name) || (await stored.files.exists(path))) continue;
        throw new Error("A photo's file is missing. Remove that photo and add it again.");
      }
      const size = await stored.files.sizeOf(path);
      if (size) continue;
      await onProgress?.(index / names.length);
      const bytes = await readPhoto(name);
      if (!bytes) continue;
      brought.push(name);
      // A loss of power can leave a file empty.
      if (size === 0) await stored.files.remove(path);
      await publish(stored.files, path, bytes);
    }
    await commit();
  } catch (error) {
    await removeUnnamedPhotos(stored, area, brought);
    throw error;
  }
}

export function photoFileCollection(
  stored: StoredFiles,
  areas: StoredAreas,
): Repository["photoFiles"] {
  const { files } = stored;
  return {
    async add(areaId, sourceUri, fileName) {
      // Opening first gets the area tidied before this file could look like a leftover.
      await areas.open(areaId);
      stored.refuseIfNewer(areaFolders(areaId).root);
      const path = photoPath(areaId, fileName);
      if (await files.exists(path)) throw new Error(`There is already a photo named ${fileName}`);
      try {
        await files.copyIn(sourceUri, path);
      } catch (error) {
        await files.remove(path);
        throw error;
      }
      return fileName;
    },

    async discard(areaId, photos) {
      const area = await areas.open(areaId);
      const unsaved = photos
        .map(({ localUri }) => localUri)
        .filter((name) => isSafeName(name) && !area.contents.savedPhotoUris.has(name));
      await removePhotos(stored, area, unsaved);
    },

    async addressOf(areaId, localUri) {
      const path = photoPath(areaId, localUri);
      if (!(await files.exists(path))) throw new Error("The photo's file is missing");
      return files.addressOf(path);
    },

    sizeOf: async (areaId, localUri) => files.sizeOf(photoPath(areaId, localUri)),

    async read(areaId, localUri) {
      const path = photoPath(areaId, localUri);
      return (await files.exists(path)) ? files.readBytes(path) : undefined;
    },
  };
}
