import { logging } from "../errors";

/** An address for an image view. A browser keeps the file in memory until it is released. */
export interface FileAddress {
  readonly uri: string;
  release(): void;
}

/** A folder of files. Paths are relative to it, joined by `/`, with names of `A-Za-z0-9._-`. */
export interface FileStore {
  /** The names in a folder, in no order. A folder that does not exist is empty. */
  list(folder: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** In bytes. Absent for a file that does not exist. */
  sizeOf(path: string): Promise<number | undefined>;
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
  addressOf(path: string): Promise<FileAddress>;
}

const TEMPORARY_SUFFIX = ".tmp";

/** Gives a new file its name only once it is whole. */
export async function publish(
  files: FileStore,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  const temporary = path + TEMPORARY_SUFFIX;
  try {
    await files.write(temporary, content);
    await files.rename(temporary, path);
  } catch (error) {
    await files.remove(temporary).catch(logging("Removing a half-written file"));
    throw error;
  }
}
