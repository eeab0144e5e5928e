import { observedTimeOf, type OnProgress } from "@outcrop/geology";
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
import { mendLastBackup, writeUnlessSound, type Target } from "./mend";
import type { RecordPhoto } from "./missing-photos";
import { checkedNotebook } from "./notebook-checks";
import { encodeNotebook, RefusedBackup, refuseIfTooLarge, type Notebook } from "./notebook-file";
import type { BackupServices } from "./services";
import { surveyPhotos, writePhotos } from "./write-photos";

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
  const { repository, fileStem, csvOf } = services;
  const whileChecking = stage("Checking the folder");
  const { revision, ...contents } = await repository.areas.snapshot(areaId);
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
  await whileWriting(1);
  const encoded = await encodeNotebook(notebook);
  await whileWriting(1);
  await writeChecked(target.folder, notebookName(stem), encoded);
  for (const [name, bytes] of tables) await writeUnlessSound(target, name, bytes);

  await writePhotos(services, photos, stem, stage("Writing the photos"));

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
