/* In a browser expo-sqlite takes a file in whole, so a map file must fit in memory. */
import { fromHex } from "@exodus/bytes/hex.js";
import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { openDeviceFiles } from "../../files";
import { formatSize } from "../format-size";
import type { MapStorage } from "./map-storage-types";

const LARGEST_BYTES = 100_000_000;
/** Where SQLite's header says that it uses a write-ahead log, which a database in memory cannot. */
const JOURNAL_MODE_OFFSET = 18;
const PLAIN_JOURNAL = [1, 1];

const files = openDeviceFiles("maps");

let sqliteLoaded: Promise<void> | undefined;

/** expo-sqlite fetches its worker on first use, and waits for ever if that fails. */
async function loadSqlite(): Promise<void> {
  if (!sqliteLoaded && !navigator.onLine)
    throw new Error("A browser must be online to open its first map file. Connect and try again.");
  await (sqliteLoaded ??= openDatabaseAsync(":memory:").then((empty) => empty.closeAsync()));
}

export const mapStorage: MapStorage = {
  files,
  prepare: loadSqlite,

  async readStart({ uri }, length) {
    const response = await fetch(uri, { headers: { Range: `bytes=0-${length - 1}` } });
    return new Uint8Array(await response.arrayBuffer());
  },

  async copyIn({ name, size, uri }, path, onProgress) {
    if (size > LARGEST_BYTES)
      throw new Error(
        `${name} is ${formatSize(size)}, and a browser takes map files of up to ${formatSize(LARGEST_BYTES)}. Use a tablet, or a smaller file.`,
      );
    const bytes = new Uint8Array(size);
    const reader = (await fetch(uri)).body?.getReader();
    let copied = 0;
    for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
      bytes.set(read.value, copied);
      await onProgress((copied += read.value.length) / size);
    }
    await files.write(path, bytes);
  },

  release: async ({ uri }) => URL.revokeObjectURL(uri),

  async open(path) {
    await loadSqlite();
    const bytes = await files.readBytes(path);
    bytes.set(PLAIN_JOURNAL, JOURNAL_MODE_OFFSET);
    const database = await deserializeDatabaseAsync(bytes);
    return {
      isOnDisk: false,
      rows: (query, parameters = []) => database.getAllAsync(query, [...parameters]),
      // A blob leaves SQLite's worker as a view of its memory, and all of that is copied with it.
      async blob(query, parameters) {
        const row = await database.getFirstAsync<{ hex: string }>(`SELECT hex((${query})) AS hex`, [
          ...parameters,
        ]);
        return row?.hex ? fromHex(row.hex) : undefined;
      },
      close: () => database.closeAsync(),
    };
  },
};
