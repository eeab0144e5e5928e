/** A folder of files. Paths are relative to it, joined by `/`, with names of `A-Za-z0-9._-`. */
export interface FileStore {
  /** The names in a folder, in no order. A folder that does not exist is empty. */
  list(folder: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes in place, making folders as needed. A crash can leave the file cut short. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Like `write`, with the content of a file outside the store, such as a picker's result. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  /** Renames a file within its folder in one step. Throws if the new name is taken. */
  rename(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** An address for an image view or a share sheet. It is good for this run of the app only. */
  uriOf(path: string): Promise<string>;
}

const TEMPORARY_SUFFIX = ".tmp";

/** Gives a new file its name only once it is whole. */
export async function publish(
  files: FileStore,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  await files.write(path + TEMPORARY_SUFFIX, content);
  await files.rename(path + TEMPORARY_SUFFIX, path);
}
