/* A browser has no folders to pick. Files go out as downloads, and come in picked together. */
import type { Folder, ReadableFolder } from "./folder";
import { pickFiles } from "./pick-file";

/** Chromium drops downloads that start faster than ten a second. */
const DOWNLOAD_GAP_MS = 120;
/** Long enough for a download to start, and short enough that few photos are in memory at once. */
const KEEP_BLOB_MS = 2000;

let lastGap: Promise<unknown> = Promise.resolve();

/** An export started during a backup shares its pace. */
function nextTurn(): Promise<unknown> {
  const turn = lastGap;
  lastGap = turn.then(() => new Promise((resume) => setTimeout(resume, DOWNLOAD_GAP_MS)));
  return turn;
}

const downloads: Folder = {
  name: "",
  list: async () => ({ files: [], folders: [] }),
  createFolder: async () => downloads,
  async createFile(name, bytes) {
    await nextTurn();
    const blob = new Blob([bytes as BlobPart], { type: "application/octet-stream" });
    const href = URL.createObjectURL(blob);
    setTimeout(() => URL.revokeObjectURL(href), KEEP_BLOB_MS);
    Object.assign(document.createElement("a"), { href, download: name }).click();
    return undefined;
  },
};

export async function pickFolderToWrite(): Promise<Folder | undefined> {
  return downloads;
}

export async function pickFolderToRead(): Promise<ReadableFolder | undefined> {
  const files = await pickFiles();
  return files.length > 0 ? { name: "", list: async () => ({ files, folders: [] }) } : undefined;
}

export function reopenFolder(_uri: string): Folder | undefined {
  return undefined;
}
