/* Backing up and restoring, put together with this device's storage, pickers and CSV. */
import type { OnProgress } from "@outcrop/geology";
import {
  backUp,
  findBackups,
  openBackup,
  planRestore,
  restore,
  type BackupOutcome,
  type FoundBackup,
  type RestorePlan,
} from "@outcrop/mobile/backup";
import { logging } from "@outcrop/mobile/errors";
import { pickFolderToRead, reopenFolder, type Folder } from "@outcrop/mobile/sharing";
import { z } from "zod";
import { backupCsv } from "./backup-csv";
import { preference } from "./preferences";
import { loadRecordTypes } from "./record-types";
import { newId, repository } from "./services";

export const backupFolderUri = (areaId: string) =>
  preference(`backup-folder/${areaId}`, z.string());

/** Where the area was last backed up, if that can still be reached without asking. */
export async function lastBackupFolder(areaId: string): Promise<Folder | undefined> {
  const uri = await backupFolderUri(areaId).read();
  return uri === undefined ? undefined : reopenFolder(uri);
}

export async function backUpArea(
  areaId: string,
  picked: Folder,
  stage: (label: string) => OnProgress,
): Promise<BackupOutcome> {
  if (picked.uri !== undefined)
    await backupFolderUri(areaId).write(picked.uri).catch(logging("Remembering the backup folder"));
  return backUp({ repository, ...backupCsv }, { areaId, picked, now: new Date(), stage });
}

/** Newest first. Gives nothing if the user cancels. */
export async function pickBackups(
  stage: (label: string) => OnProgress,
): Promise<FoundBackup[] | undefined> {
  const picked = await pickFolderToRead();
  return picked && findBackups(picked, stage("Looking for backups"));
}

/** Reads and checks the backup, and changes nothing. */
export async function previewRestore(
  found: FoundBackup,
  onProgress: OnProgress,
): Promise<RestorePlan> {
  return planRestore(repository, await openBackup(found, onProgress), newId);
}

export async function restoreArea(plan: RestorePlan, onProgress: OnProgress): Promise<void> {
  await restore(repository, plan, onProgress);
  await loadRecordTypes();
}
