/* A tablet keeps a map file as a file, of which SQLite reads only the pages that it needs. */
import type { OnProgress } from "@outcrop/geology";
import { File, FileMode, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { logging } from "../../errors";
import { openDeviceFiles } from "../../files";
import { formatSize } from "../format-size";
import type { MapStorage } from "./map-storage-types";

const ROOT = "maps";
/** A map must never take the room that a day's records and photos need. */
const KEEP_FREE_BYTES = 200_000_000;
const PROGRESS_EVERY_MS = 200;
/** iOS's picker hands over a copy in the app's temporary folder, and Android's the original. */
const isPickedFileOurs = Platform.OS === "ios";

const fileAt = (path: string) => new File(Paths.document, ROOT, path);

/**
 * The system copies on a thread of its own and reports nothing, so the copy's size is watched. It
 * cannot be stopped either: after Cancel it runs on unseen, and then its folder is removed.
 */
async function copyWatching(source: File, target: File, onProgress: OnProgress): Promise<void> {
  const { size } = source;
  const copying = source.copy(target).then(() => true);
  const pause = () => new Promise((resume) => setTimeout(resume, PROGRESS_EVERY_MS, false));
  try {
    while (!(await Promise.race([copying, pause()]))) await onProgress(target.size / size);
  } catch (error) {
    const folder = target.parentDirectory;
    Promise.allSettled([copying])
      .then(() => folder.exists && folder.delete())
      .catch(logging("Removing an unfinished map file"));
    throw error;
  }
}

export const mapStorage: MapStorage = {
  files: openDeviceFiles(ROOT),

  async readStart({ uri }, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async copyIn({ name, size, uri }, path, onProgress) {
    const shortBytes = KEEP_FREE_BYTES + (isPickedFileOurs ? 0 : size) - Paths.availableDiskSpace;
    if (shortBytes > 0)
      throw new Error(
        `${name} would leave too little room for records. Free ${formatSize(shortBytes)} and try again.`,
      );
    const target = fileAt(path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    if (isPickedFileOurs) await new File(uri).move(target);
    else await copyWatching(new File(uri), target, onProgress);
  },

  async release({ uri }) {
    const file = new File(uri);
    if (isPickedFileOurs && file.exists) file.delete();
  },

  async open(path) {
    const file = fileAt(path);
    // SQLite would make an empty one.
    if (!file.exists) throw new Error(`${path} does not exist`);
    const database = await openDatabaseAsync(
      file.name,
      { useNewConnection: true },
      file.parentDirectory.uri,
    );
    return {
      isOnDisk: true,
      rows: (query, parameters = []) => database.getAllAsync(query, [...parameters]),
      async blob(query, parameters) {
        const row = await database.getFirstAsync<{ bytes: Uint8Array | null }>(
          `SELECT (${query}) AS bytes`,
          [...parameters],
        );
        return row?.bytes?.length ? row.bytes : undefined;
      },
      close: () => database.closeAsync(),
    };
  },
};
