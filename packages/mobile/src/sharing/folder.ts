/* Files and folders outside the app: on a USB stick, a card or a cloud drive. */
import { isStorageFull, logError } from "../errors";

export interface ReadableFile {
  readonly name: string;
  /** Known before anything is read, so that a huge file can be refused at once. */
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

export interface ReadableFolder {
  readonly name: string;
  list(): Promise<{ files: readonly ReadableFile[]; folders: readonly ReadableFolder[] }>;
}

export interface FolderFile extends ReadableFile {
  remove(): Promise<void>;
}

export interface Folder extends ReadableFolder {
  /** For `reopenFolder`. A browser's downloads have none. */
  readonly uri?: string;
  list(): Promise<{ files: readonly FolderFile[]; folders: readonly Folder[] }>;
  createFolder(name: string): Promise<Folder>;
  /** The name must be free. Gives nothing for a download, which cannot be read back. */
  createFile(name: string, bytes: Uint8Array): Promise<FolderFile | undefined>;
}

/** Four bytes at a time, since a photo has millions and Hermes has no JIT. */
export function areEqual(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  const wordCount = a.length >>> 2;
  const wordsOf = (bytes: Uint8Array) =>
    new Int32Array((bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes)).buffer, 0, wordCount);
  const [aWords, bWords] = [wordsOf(a), wordsOf(b)];
  for (let at = 0; at < wordCount; at++) if (aWords[at] !== bWords[at]) return false;
  for (let at = wordCount * 4; at < a.length; at++) if (a[at] !== b[at]) return false;
  return true;
}

/** The system's own words would not say that it is the drive, and not the tablet, that failed. */
function failedWrite(name: string, cause: unknown): never {
  logError(`Writing ${name} to a picked folder`, cause);
  throw new Error(
    isStorageFull(cause)
      ? "The drive that you picked is full. Make room on it and try again, or use another."
      : `${name} could not be written. Check that the drive is connected, and try again.`,
  );
}

/** Writes a new file and reads it back. One that differs is removed, so as not to pass for sound. */
export async function writeChecked(
  folder: Folder,
  name: string,
  bytes: Uint8Array,
): Promise<FolderFile | undefined> {
  const fail = (cause: unknown) => failedWrite(name, cause);
  const file = await folder.createFile(name, bytes).catch(fail);
  if (!file || areEqual(await file.bytes().catch(fail), bytes)) return file;
  await file.remove();
  throw new Error(
    `${name} did not read back as it was written. The drive may be faulty: try another.`,
  );
}
