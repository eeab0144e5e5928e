import type { OnProgress } from "@outcrop/geology";
import type { ReadableFile, ReadableFolder } from "../sharing/folder";
import {
  datedNotebooks,
  isBackupFolderName,
  isHidden,
  newestFirst,
  withoutDownloadNumber,
  type NamedNotebook,
} from "./file-names";
import { photosOf, type RecordPhoto } from "./missing-photos";
import { checkedNotebook } from "./notebook-checks";
import { decodeNotebook, MAX_FILE_BYTES, type Notebook } from "./notebook-file";

/** Known by its name alone, since a season's folder holds a hundred. */
export interface FoundBackup extends NamedNotebook {
  /** The files in its folder. */
  readonly neighbours: readonly ReadableFile[];
}

/** Read, and found sound. */
export interface Backup {
  readonly notebook: Notebook;
  /** Absent from the folder, or cut short. */
  readonly missingPhotos: readonly RecordPhoto[];
  /** By the `localUri` that the notebook gives each. */
  readonly photoFiles: ReadonlyMap<string, ReadableFile>;
}

function backupsAmong(neighbours: readonly ReadableFile[]): FoundBackup[] {
  return datedNotebooks(neighbours).map((notebook) => ({ ...notebook, neighbours }));
}

/** A template may be handed out under a name of its own. */
function renamedAmong(neighbours: readonly ReadableFile[]): FoundBackup[] {
  return neighbours
    .filter((file) => /\.json$/i.test(file.name) && !isHidden(file))
    .map((file) => ({ file, stem: file.name, areaLabel: file.name, time: {}, neighbours }));
}

/** Those in the folder and in the backup folders directly inside it, newest first. */
export async function findBackups(
  picked: ReadableFolder,
  onProgress?: OnProgress,
): Promise<FoundBackup[]> {
  const { files, folders } = await picked.list();
  const dated = backupsAmong(files);
  for (const [index, folder] of folders.entries()) {
    await onProgress?.(index / folders.length);
    if (isBackupFolderName(folder.name)) dated.push(...backupsAmong((await folder.list()).files));
  }
  const found = dated.length > 0 ? dated.sort(newestFirst) : renamedAmong(files);
  if (found.length > 0) return found;
  throw new Error(
    "There is no backup in what you picked. A backup has a file whose name ends in notebook.json. To bring in a CSV file, open an area and use Import.",
  );
}

/** Throws a `RefusedBackup` that names a damaged or newer file. It reads no photo. */
export async function openBackup(
  { file, neighbours }: FoundBackup,
  onProgress: OnProgress,
): Promise<Backup> {
  const content = await decodeNotebook(file);
  const notebook = await checkedNotebook(file.name, content, (done) => onProgress(done / 2));

  const byName = new Map<string, ReadableFile[]>();
  for (const neighbour of neighbours) {
    const name = withoutDownloadNumber(neighbour.name).toLowerCase();
    byName.set(name, [...(byName.get(name) ?? []), neighbour]);
  }
  const photos = photosOf(notebook.records);
  const photoFiles = new Map<string, ReadableFile>();
  const missingPhotos: RecordPhoto[] = [];
  for (const [index, each] of photos.entries()) {
    await onProgress((1 + index / photos.length) / 2);
    const wholeSize = notebook.fileSizes[each.fileName] ?? 1;
    const whole = byName
      .get(each.fileName.toLowerCase())
      ?.find(({ size }) => size >= wholeSize && size <= MAX_FILE_BYTES);
    if (whole) photoFiles.set(each.photo.localUri, whole);
    else missingPhotos.push(each);
  }
  return { notebook, missingPhotos, photoFiles };
}

export async function readPhotoFile(file: ReadableFile | undefined) {
  try {
    return await file?.bytes();
  } catch (cause) {
    throw new Error(
      `${file?.name} could not be read, so nothing was changed. Check the drive and try again, or take that file out of the folder to go on without it.`,
      { cause },
    );
  }
}
