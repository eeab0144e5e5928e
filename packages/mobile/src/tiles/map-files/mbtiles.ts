/*
 * MBTiles is an SQLite file with two tables or views: `metadata (name, value)`, and
 * `tiles (zoom_level, tile_column, tile_row, tile_data)`, whose rows count from the south.
 */
import { fromHex } from "@exodus/bytes/hex.js";
import type { OnProgress } from "@outcrop/geology";
import { LARGEST_TILE_BYTES, type Coverage } from "../base-map";
import { formatSize } from "../format-size";
import { END_BYTES, imageTypeOfEnds } from "../image-type";
import type { Tile } from "../tile-grid";
import type { MapDatabase } from "./map-storage-types";
import { coverageOf, flippedRow, isOnGrid, type TileColumn } from "./mbtiles-coverage";
import { DAMAGED, NOT_MBTILES, UnusableMapError } from "./unusable-map";

const VECTOR = "holds vector tiles. Export the map as raster tiles: PNG, JPEG or WebP.";
/** How vector tiles begin, packed and plain. */
const VECTOR_START = /^(1F8B|1A)/;
const LONGEST_CREDIT = 200;
const ENTITIES: Readonly<Record<string, string>> = { amp: "&", copy: "©", nbsp: " ", quot: '"' };

export function readTile(database: MapDatabase, { z, x, y }: Tile) {
  return database.blob(
    "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
    [z, x, flippedRow(z, y)],
  );
}

/** The format leaves the index optional, and without one each tile costs a read of the whole file. */
async function ensureIndexed(database: MapDatabase): Promise<void> {
  const unindexed = await database.rows(
    `SELECT 1 FROM sqlite_master WHERE name = 'tiles' AND type = 'table'
     AND NOT EXISTS (SELECT 1 FROM pragma_index_list('tiles'))`,
  );
  if (unindexed.length > 0)
    await database.rows("CREATE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row)");
}

async function metadataOf(database: MapDatabase): Promise<Map<string, string | null>> {
  const tables = await database.rows<{ name: string }>("SELECT name FROM sqlite_master");
  const has = (table: string) => tables.some(({ name }) => name === table);
  const tileData = await database.rows(
    "SELECT 1 FROM pragma_table_info('tiles') WHERE name = 'tile_data'",
  );
  // A GeoPackage's tiles have the same columns, on a grid of its own.
  if (tileData.length === 0 || has("gpkg_contents")) throw new UnusableMapError(NOT_MBTILES);
  if (!has("metadata")) return new Map();
  const rows = await database.rows<{ name: string; text: string | null }>(
    `SELECT name, substr(CAST(value AS TEXT), 1, 2000) AS text FROM metadata
     WHERE name IN ('format', 'bounds', 'attribution')`,
  );
  return new Map(rows.map(({ name, text }) => [name, text]));
}

/** Reading a tile's end takes SQLite through every page of it, so damage anywhere is found. */
async function checkTiles(database: MapDatabase, { z, x }: TileColumn): Promise<void> {
  const tiles = await database.rows<{ first: string; last: string; size: number }>(
    `SELECT hex(substr(tile_data, 1, ${END_BYTES})) AS first,
       hex(substr(tile_data, -${END_BYTES})) AS last, length(tile_data) AS size
     FROM tiles WHERE zoom_level = ? AND tile_column = ? AND length(tile_data) > 0`,
    [z, x],
  );
  for (const { first, last, size } of tiles) {
    if (!imageTypeOfEnds(fromHex(first), fromHex(last), size))
      throw new UnusableMapError(VECTOR_START.test(first) ? VECTOR : DAMAGED);
    if (size > LARGEST_TILE_BYTES)
      throw new UnusableMapError(
        `has a tile larger than ${formatSize(LARGEST_TILE_BYTES)}. Make it with tiles 256 pixels wide.`,
      );
  }
}

/** An attribution is HTML, and a credit plain text. */
function creditOf(attribution: string): string {
  return attribution
    .replace(/<[^<>]*>/g, "")
    .replace(/&(amp|copy|nbsp|quot);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, " ")
    .trim()
    .slice(0, LONGEST_CREDIT);
}

/** Checks every tile, so that a bad file is found at home and not on the outcrop. */
export async function inspectMbtiles(
  database: MapDatabase,
  onProgress: OnProgress,
): Promise<Required<Coverage> & { readonly credit: string }> {
  const metadata = await metadataOf(database);
  if (/pbf|mvt|vector/i.test(metadata.get("format") ?? "")) throw new UnusableMapError(VECTOR);
  if (database.isOnDisk) await ensureIndexed(database);
  const columns = await database.rows<TileColumn>(
    `SELECT zoom_level AS z, tile_column AS x, min(tile_row) AS south, max(tile_row) AS north
     FROM tiles GROUP BY zoom_level, tile_column ORDER BY zoom_level, tile_column`,
  );
  if (columns.length === 0) throw new UnusableMapError("holds no tiles. Make it again.");
  if (!columns.every(isOnGrid))
    throw new UnusableMapError("has tiles off the Web Mercator grid. Make it in EPSG:3857.");
  for (const [index, column] of columns.entries()) {
    await onProgress(index / columns.length);
    await checkTiles(database, column);
  }
  return {
    ...coverageOf(columns, metadata.get("bounds") ?? ""),
    credit: creditOf(metadata.get("attribution") ?? ""),
  };
}
