import type { OnProgress } from "@outcrop/geology";
import { logError } from "../errors";
import { areEqual, writeChecked, type Folder, type FolderFile } from "../sharing/folder";
import { tableName, TABLES, type NamedNotebook } from "./file-names";
import { checkedNotebook, fileSizesSchema } from "./notebook-checks";
import { CutShortBackup, decodeNotebook } from "./notebook-file";
import type { BackupServices } from "./services";

/** A backup folder, and the files that it had when this run began. */
export interface Target {
  readonly folder: Folder;
  readonly files: ReadonlyMap<string, FolderFile>;
}

export function sizeIn({ files }: Target, name: string): number {
  return files.get(name)?.size ?? 0;
}

/** A longer file counts as sound: then it is the device's copy that was cut short. */
async function isSound(file: FolderFile, wanted: Uint8Array): Promise<boolean> {
  // A cloud drive may give no size for a sound file.
  if (file.size > 0 && file.size < wanted.length) return false;
  const found = await file.bytes();
  return found.length > wanted.length || areEqual(found, wanted);
}

/** A spoiled file is removed first, since writing over one on Android may not truncate it. */
export async function writeUnlessSound(
  target: Target,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const existing = target.files.get(name);
  if (existing && (await isSound(existing, bytes))) return;
  await existing?.remove();
  await writeChecked(target.folder, name, bytes);
}

/**
 * Finishes the last backup's CSV files if it was interrupted, or removes its notebook file if that
 * was cut short. Each run does this for the one before it, so no older backup needs it.
 */
export async function mendLastBackup(
  { csvOf }: BackupServices,
  target: Target,
  { file, stem }: NamedNotebook<FolderFile>,
  onProgress: OnProgress,
): Promise<void> {
  let content: unknown;
  try {
    content = await decodeNotebook(file);
  } catch (error) {
    // An old backup that is damaged, or from a newer app, must not stand in the way of a new one.
    if (error instanceof CutShortBackup) await file.remove();
    else logError("Checking the last backup", error);
    return;
  }

  const sizes = fileSizesSchema.safeParse(content).data?.fileSizes ?? {};
  for (const table of TABLES) {
    const name = tableName(stem, table);
    if (sizeIn(target, name) >= (sizes[name] ?? 0)) continue;
    const notebook = await checkedNotebook(file.name, content).catch((error) =>
      logError("Mending the last backup", error),
    );
    if (!notebook) return;
    const text = await csvOf(table, notebook, onProgress);
    await writeUnlessSound(target, name, new TextEncoder().encode(text));
  }
}
