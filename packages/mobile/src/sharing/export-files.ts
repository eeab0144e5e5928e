import type { OnProgress } from "@outcrop/geology";
import { writeChecked, type Folder } from "./folder";
import { pickFolderToWrite } from "./pick-folder";
import { openShareSheet } from "./share-sheet";

export interface TextFile {
  readonly name: string;
  readonly mimeType: "text/csv" | "text/plain" | "image/svg+xml";
  readonly text: string;
}

export interface PhotoFile {
  readonly name: string;
  /** Called for one photo at a time. Gives nothing for a photo that is lost. */
  read(): Promise<Uint8Array | undefined>;
}

export interface FilesToExport {
  readonly files: readonly TextFile[];
  /** With any, a tablet saves everything to a new folder, since its share sheet takes one file. */
  readonly photos?: readonly PhotoFile[];
  readonly folderName?: string;
}

export interface ExportOutcome {
  /** `shared` means offered: a share sheet does not say whether the user went through with it. */
  readonly status: "shared" | "saved-to-folder" | "downloaded" | "cancelled";
  /** The names of the photos that are lost. */
  readonly missing: readonly string[];
}

async function createUnusedFolder(parent: Folder, name: string): Promise<Folder> {
  const taken = new Set((await parent.list()).folders.map((folder) => folder.name));
  let freeName = name;
  for (let copy = 2; taken.has(freeName); copy++) freeName = `${name}_${copy}`;
  return parent.createFolder(freeName);
}

export async function exportFiles(
  { files, photos = [], folderName = "Export" }: FilesToExport,
  onProgress?: OnProgress,
): Promise<ExportOutcome> {
  if (openShareSheet && photos.length === 0) {
    for (const file of files) await openShareSheet(file);
    return { status: "shared", missing: [] };
  }

  const picked = await pickFolderToWrite();
  if (!picked) return { status: "cancelled", missing: [] };
  const folder = await createUnusedFolder(picked, folderName);
  for (const { name, text } of files)
    await writeChecked(folder, name, new TextEncoder().encode(text));
  const missing: string[] = [];
  for (const [index, { name, read }] of photos.entries()) {
    await onProgress?.(index / photos.length);
    const bytes = await read();
    if (bytes) await writeChecked(folder, name, bytes);
    else missing.push(name);
  }
  return { status: picked.uri === undefined ? "downloaded" : "saved-to-folder", missing };
}
