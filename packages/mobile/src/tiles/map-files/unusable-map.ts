import { formatSize } from "../format-size";

/** Its message follows the file's name. */
export class UnusableMapError extends Error {}

export const NOT_MBTILES = "is not an MBTiles file. Convert it to MBTiles with QGIS or GDAL.";
export const DAMAGED = "is damaged: some of its tiles cannot be read. Copy or make it again.";

export const SQLITE_HEADER_BYTES = 100;

/** Refuses what is no whole SQLite file, before gigabytes of it are copied. */
export function checkSqliteHeader(header: Uint8Array, fileBytes: number): void {
  const start = String.fromCharCode(...header.subarray(0, 16));
  if (start !== "SQLite format 3\0") throw new UnusableMapError(NOT_MBTILES);
  const view = new DataView(header.buffer, header.byteOffset);
  const pageBytes = view.getUint16(16) === 1 ? 65_536 : view.getUint16(16);
  // The count of pages is good only where the two change counters agree.
  const statedBytes =
    view.getUint32(24) === view.getUint32(92) ? pageBytes * view.getUint32(28) : 0;
  if (fileBytes < statedBytes)
    throw new UnusableMapError(
      `is damaged: its last ${formatSize(statedBytes - fileBytes)} are missing. Copy it again.`,
    );
}
