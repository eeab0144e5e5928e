import type { OnProgress } from "@outcrop/geology";
import type { FileStore } from "../../files/file-store";

export interface PickedMap {
  readonly name: string;
  readonly size: number;
  readonly uri: string;
}

/** An open SQLite file. */
export interface MapDatabase {
  /** One in memory must not be written to, and is quick to search with no index. */
  readonly isOnDisk: boolean;
  rows<Row>(query: string, parameters?: readonly number[]): Promise<Row[]>;
  /** The one blob that the query selects, unless it finds none or an empty one. */
  blob(query: string, parameters: readonly number[]): Promise<Uint8Array | undefined>;
  close(): Promise<void>;
}

/** Where the device keeps map files. Paths are those of `files`. */
export interface MapStorage {
  readonly files: FileStore;
  /** Fetches whatever `open` would need the network for. */
  prepare?(): Promise<void>;
  readStart(picked: PickedMap, length: number): Promise<Uint8Array>;
  /** Refuses at once a file that the device has no room for. */
  copyIn(picked: PickedMap, path: string, onProgress: OnProgress): Promise<void>;
  /** Frees whatever the picker made. */
  release(picked: PickedMap): Promise<void>;
  open(path: string): Promise<MapDatabase>;
}
