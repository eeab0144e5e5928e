import {
  BUILT_IN_TYPES,
  observedTimeOf,
  typeById,
  type OnProgress,
  type OutcropRecord,
} from "@outcrop/geology";
import { FORMATION_ROLES } from "@outcrop/geology/retype";
import { logError } from "../errors";
import { writeChecked, type Folder, type FolderFile } from "../sharing/folder";
import {
  datedNotebooks,
  folderSuffixOf,
  instantMsOf,
  notebookName,
  tableName,
  TABLES,
  timeStampOf,
} from "./file-names";
import { mendLastBackup, sizeIn, writeMissingOrShort, type Target } from "./mend";
import { describePhotos, photosOf, type RecordPhoto } from "./missing-photos";
import { checkedNotebook } from "./notebook-checks";
import { encodeNotebook, RefusedBackup, refuseIfTooLarge, type Notebook } from "./notebook-file";
import type { AreaEntities, BackupServices } from "./services";

export interface BackupRequest {
  readonly areaId: string;
  readonly picked: Folder;
  readonly now: Date;
  /** Names a stage of the work, and gives the callback by which it reports and is cancelled. */
  stage(label: string): OnProgress;
}

export interface BackupOutcome {
  readonly recordCount: number;
  /** Of those in the backup, whether this run or an earlier one wrote them. */
  readonly photoCount: number;
  readonly newPhotoCount: number;
  readonly fileCount: number;
  /** On neither the device nor the drive. */
  readonly missingPhotos: readonly RecordPhoto[];
}

/** The picked folder if it holds backups already, and otherwise the area's own inside it. */
async function openTarget(picked: Folder, suffix: string, newName: string): Promise<Target> {
  const byName = (files: readonly FolderFile[]) => new Map(files.map((file) => [file.name, file]));
  const { files, folders } = await picked.list();
  const own = folders.find(({ name }) => name.endsWith(`_${suffix}`));
  if (own) return { folder: own, files: byName((await own.list()).files) };
  if (datedNotebooks(files).length > 0) return { folder: picked, files: byName(files) };
  return { folder: await picked.createFolder(newName), files: new Map() };
}

/** A record whose type or formation was lost with a damaged file goes in as the app shows it. */
function withoutLostLinks({ formations, types, records }: AreaEntities): OutcropRecord[] {
  const allTypes = [...BUILT_IN_TYPES, ...types];
  const formationIds = new Set(formations.map(({ id }) => id));
  return records.map((record) => {
    const typeId = typeById(allTypes, record.typeId).id;
    let shown = typeId === record.typeId ? record : { ...record, typeId };
    for (const role of FORMATION_ROLES) {
      const id = record[role];
      if (id !== undefined && !formationIds.has(id)) shown = { ...shown, [role]: undefined };
    }
    return shown;
  });
}

/** Goes by sizes alone, so a photo that the drive has already is not read. */
async function surveyPhotos(
  { repository }: BackupServices,
  { area, records }: AreaEntities,
  target: Target,
  onProgress: OnProgress,
) {
  const photos = photosOf(records);
  const sizes = new Map<string, number>();
  const toWrite: RecordPhoto[] = [];
  const missing: RecordPhoto[] = [];
  for (const [index, each] of photos.entries()) {
    await onProgress(index / photos.length);
    if (sizes.has(each.fileName)) continue;
    const onDevice = (await repository.photoFiles.sizeOf(area.id, each.photo.localUri)) ?? 0;
    const onDrive = sizeIn(target, each.fileName);
    if (onDevice > onDrive) toWrite.push(each);
    if (onDevice + onDrive > 0) sizes.set(each.fileName, Math.max(onDevice, onDrive));
    else missing.push(each);
  }
  return { sizes, toWrite, missing };
}

/** One at a time. A photo that cannot be read holds up no other. */
async function writePhotos(
  { repository }: BackupServices,
  areaId: string,
  photos: readonly RecordPhoto[],
  target: Target,
  onProgress: OnProgress,
): Promise<void> {
  const unread: RecordPhoto[] = [];
  for (const [index, each] of photos.entries()) {
    await onProgress(index / photos.length);
    const bytes = await repository.photoFiles
      .read(areaId, each.photo.localUri)
      .catch((error) => logError("Backing up a photo", error));
    if (bytes) await writeMissingOrShort(target, each.fileName, bytes);
    else unread.push(each);
  }
  if (unread.length > 0) {
    throw new Error(
      `${describePhotos(unread, "unreadable on this device")} The rest is backed up. Try again.`,
    );
  }
}

/** A backup that Restore would refuse must not be called done. */
async function checkRestorable(
  name: string,
  notebook: Notebook,
  size: number,
  onProgress: OnProgress,
) {
  try {
    refuseIfTooLarge({ name, size });
    await checkedNotebook(name, notebook, onProgress);
  } catch (error) {
    if (!(error instanceof RefusedBackup)) throw error;
    throw new Error(
      `Restore would refuse this backup. ${error.message} Correct that, and back up again.`,
    );
  }
}

/** The notebook file goes first, so a drive that fills up or is pulled out still has the records. */
export async function backUp(
  services: BackupServices,
  { areaId, picked, now, stage }: BackupRequest,
): Promise<BackupOutcome> {
  const { repository, sha256, fileStem, csvOf } = services;
  const whileChecking = stage("Checking the folder");
  const { revision, ...stored } = await repository.areas.snapshot(areaId);
  const contents = { ...stored, records: withoutLostLinks(stored) };
  const suffix = folderSuffixOf(areaId);
  const target = await openTarget(picked, suffix, fileStem(contents.area.name, suffix));
  const [last] = datedNotebooks([...target.files.values()]);
  if (last) await mendLastBackup(services, target, last, whileChecking);
  const photos = await surveyPhotos(services, contents, target, whileChecking);

  const whileWriting = stage("Writing the records");
  // Its name is later than the last one's even if the clock was set back.
  const namedMs = Math.max(now.getTime(), last ? instantMsOf(last.time) + 1000 : 0);
  const stem = fileStem(contents.area.name, timeStampOf(observedTimeOf(new Date(namedMs))));
  const fileSizes = Object.fromEntries(photos.sizes);
  const tables = new Map<string, Uint8Array>();
  for (const table of TABLES) {
    const bytes = new TextEncoder().encode(await csvOf(table, contents, whileWriting));
    tables.set(tableName(stem, table), bytes);
    fileSizes[tableName(stem, table)] = bytes.length;
  }
  const notebook = { backedUpAt: now.toISOString(), ...contents, fileSizes };
  const encoded = await encodeNotebook(notebook, sha256);
  await writeChecked(target.folder, notebookName(stem), encoded);
  for (const [name, bytes] of tables) await writeMissingOrShort(target, name, bytes);

  await writePhotos(services, areaId, photos.toWrite, target, stage("Writing the photos"));

  await checkRestorable(notebookName(stem), notebook, encoded.length, stage("Checking the backup"));
  await repository.areas.markBackedUp(areaId, revision, notebook.backedUpAt);
  return {
    recordCount: contents.records.length,
    photoCount: photos.sizes.size,
    newPhotoCount: photos.toWrite.length,
    fileCount: 1 + tables.size + photos.sizes.size,
    missingPhotos: photos.missing,
  };
}
