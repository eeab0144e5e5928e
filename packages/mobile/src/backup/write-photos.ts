import type { OnProgress } from "@outcrop/geology";
import { logging } from "../errors";
import { writeChecked, type FolderFile } from "../sharing/folder";
import { isUncheckedList, uncheckedListName } from "./file-names";
import { sizeIn, writeUnlessSound, type Target } from "./mend";
import { describePhotos, photosOf, type RecordPhoto } from "./missing-photos";
import type { AreaEntities, BackupServices } from "./services";

interface PhotoSurvey {
  readonly areaId: string;
  readonly target: Target;
  /** By file name. */
  readonly sizes: Map<string, number>;
  readonly toWrite: RecordPhoto[];
  readonly onDrive: RecordPhoto[];
  /** On neither the device nor the drive. */
  readonly missing: RecordPhoto[];
}

/** Goes by sizes alone, so a photo that the drive has already is not read. */
export async function surveyPhotos(
  { repository }: BackupServices,
  { area: { id: areaId }, records }: AreaEntities,
  target: Target,
  onProgress: OnProgress,
): Promise<PhotoSurvey> {
  const survey: PhotoSurvey = {
    areaId,
    target,
    sizes: new Map(),
    toWrite: [],
    onDrive: [],
    missing: [],
  };
  const photos = photosOf(records);
  for (const [index, each] of photos.entries()) {
    await onProgress(index / photos.length);
    if (survey.sizes.has(each.fileName)) continue;
    // A failed read does not show that the photo is lost, so it is taken to have a byte at least.
    const deviceSize =
      (await repository.photoFiles.sizeOf(areaId, each.photo.localUri).catch(() => 1)) ?? 0;
    const driveSize = sizeIn(target, each.fileName);
    if (deviceSize + driveSize === 0) survey.missing.push(each);
    else {
      survey.sizes.set(each.fileName, Math.max(deviceSize, driveSize));
      (deviceSize > driveSize ? survey.toWrite : survey.onDrive).push(each);
    }
  }
  return survey;
}

/** Those of the photos that the lists name. A spoiled list may have named any. */
async function listedAmong(photos: readonly RecordPhoto[], lists: readonly FolderFile[]) {
  const names = new Set<string>();
  for (const list of lists) {
    const bytes = await list.bytes().catch(logging("Reading a list of unchecked photos"));
    const text = bytes ? new TextDecoder().decode(bytes) : "";
    if (!text.endsWith("\n")) return photos;
    for (const name of text.split("\n")) names.add(name);
  }
  return photos.filter(({ fileName }) => names.has(fileName));
}

/**
 * One at a time. A photo that cannot be read holds up no other.
 *
 * A stick that is pulled out can be left with blank files of the right size. So the drive has a
 * list of the photos being written until all are done, and a run that finds one compares those.
 */
export async function writePhotos(
  { repository }: BackupServices,
  { areaId, target, toWrite, onDrive }: PhotoSurvey,
  stem: string,
  onProgress: OnProgress,
): Promise<void> {
  const lists = [...target.files.values()].filter(isUncheckedList);
  const photos = [...toWrite, ...(await listedAmong(onDrive, lists))];
  if (toWrite.length > 0 && target.folder.uri !== undefined) {
    const names = new TextEncoder().encode(toWrite.map(({ fileName }) => `${fileName}\n`).join(""));
    const list = await writeChecked(target.folder, uncheckedListName(stem), names);
    if (list) lists.push(list);
  }

  const unread: RecordPhoto[] = [];
  for (const [index, each] of photos.entries()) {
    await onProgress(index / photos.length);
    const bytes = await repository.photoFiles
      .read(areaId, each.photo.localUri)
      .catch(logging("Backing up a photo"));
    if (bytes) await writeUnlessSound(target, each.fileName, bytes);
    else if (index < toWrite.length) unread.push(each);
  }
  for (const list of lists) await list.remove();
  if (unread.length > 0) {
    throw new Error(
      `${describePhotos(unread, "unreadable on this device")} The rest is backed up. Try again.`,
    );
  }
}
