import { LIMITS, unusedAreaName, type OnProgress } from "@outcrop/geology";
import { z } from "zod";
import { isStorageFull, logError, logging, readWithRetries } from "../../errors";
import { publish } from "../../files/file-store";
import { createQueue } from "../../files/queue";
import { BlankTileError, type BaseMap, type TileSource } from "../base-map";
import type { MapDatabase, MapStorage, PickedMap } from "./map-storage-types";
import { inspectMbtiles, readTile } from "./mbtiles";
import {
  checkSqliteHeader,
  DAMAGED,
  NOT_MBTILES,
  SQLITE_HEADER_BYTES,
  UnusableMapError,
} from "./unusable-map";

const cornerSchema = z.object({ lat: z.number(), lon: z.number() });
const summarySchema = z.object({
  name: z.string(),
  credit: z.string(),
  sizeBytes: z.number(),
  shallowestZoom: z.number(),
  deepestZoom: z.number(),
  bounds: z.tuple([cornerSchema, cornerSchema]).readonly(),
});

type MapSummary = z.infer<typeof summarySchema>;

/** Its `style` is its id. */
export type MapFile = BaseMap & MapSummary;

const tilesPathOf = (id: string) => `${id}/tiles.mbtiles`;
const summaryPathOf = (id: string) => `${id}/summary.json`;

/** By the same rule as an area's. */
function freeNameOf(fileName: string, taken: readonly MapFile[]): string {
  const stem = fileName.replace(/(.)\.mbtiles$/i, "$1");
  return unusedAreaName(stem.slice(0, LIMITS.areaNameLength), taken);
}

/** While a new file is checked, a query that fails means that the file is damaged. */
function blamingTheFile(database: MapDatabase): MapDatabase {
  return {
    ...database,
    async rows<Row>(query: string, parameters?: readonly number[]) {
      try {
        return await database.rows<Row>(query, parameters);
      } catch (error) {
        logError("Checking a map file", error);
        throw isStorageFull(error) ? error : new UnusableMapError(DAMAGED);
      }
    },
  };
}

/**
 * The map files on the device. Each has a folder, and counts only while that holds its summary,
 * which is written last and removed first.
 */
export function createMapLibrary(storage: MapStorage) {
  const { files } = storage;
  /** A file is opened once and stays open: in a browser, closing it gives no memory back. */
  const opened = new Map<string, MapDatabase>();
  /** No file is closed in the middle of a read. */
  const inTurn = createQueue();

  async function databaseOf(id: string): Promise<MapDatabase> {
    const database = opened.get(id) ?? (await storage.open(tilesPathOf(id)));
    opened.set(id, database);
    return database;
  }

  const remove = (id: string) =>
    inTurn(async () => {
      const database = opened.get(id);
      opened.delete(id);
      await database?.close().catch(logging("Closing a map file"));
      await files.remove(summaryPathOf(id));
      await files.remove(id);
    });

  const source: TileSource = {
    async getTile(id, z, x, y) {
      const bytes = await inTurn(async () => readTile(await databaseOf(id), { z, x, y })).catch(
        (error) => {
          logError("Reading a map file", error);
          throw new Error("The file cannot be read. If this goes on, add it again in Settings.");
        },
      );
      if (!bytes) throw new BlankTileError();
      return bytes;
    },
  };

  async function list(): Promise<MapFile[]> {
    const maps: MapFile[] = [];
    for (const id of await readWithRetries("the map files", () => files.list(""))) {
      try {
        if (!(await files.exists(summaryPathOf(id)))) continue;
        const text = await readWithRetries("a map file", () => files.readText(summaryPathOf(id)));
        maps.push({ ...summarySchema.parse(JSON.parse(text)), source, style: id });
      } catch (error) {
        logError("Listing a map file", error);
      }
    }
    if (maps.length > 0) storage.prepare?.().catch(logging("Preparing to read map files"));
    return maps.sort((a, b) => a.name.localeCompare(b.name));
  }

  async function copyAndCheck(picked: PickedMap, id: string, stage: (label: string) => OnProgress) {
    if (picked.size < SQLITE_HEADER_BYTES) throw new UnusableMapError(NOT_MBTILES);
    checkSqliteHeader(await storage.readStart(picked, SQLITE_HEADER_BYTES), picked.size);
    await storage.copyIn(picked, tilesPathOf(id), stage(`Copying ${picked.name}`));
    const onProgress = stage(`Checking ${picked.name}`);
    const database = await inTurn(() => databaseOf(id));
    const found = await inspectMbtiles(blamingTheFile(database), onProgress);
    const name = freeNameOf(picked.name, await list());
    const summary: MapSummary = {
      ...found,
      name,
      credit: found.credit || name,
      sizeBytes: picked.size,
    };
    await publish(files, summaryPathOf(id), JSON.stringify(summary));
  }

  return {
    list,
    remove,

    /** Adds all of the file, or throws why not and leaves nothing of it. */
    async add(picked: PickedMap, id: string, stage: (label: string) => OnProgress): Promise<void> {
      try {
        await copyAndCheck(picked, id, stage);
      } catch (error) {
        await remove(id).catch(logging("Removing an unfinished map file"));
        throw error instanceof UnusableMapError
          ? new Error(`${picked.name} ${error.message}`)
          : error;
      } finally {
        await storage.release(picked).catch(logging("Removing the picker's copy of a map file"));
      }
    },

    /** Removes what an `add` or a `remove` left when the app was stopped. For launch only. */
    async removeUnfinished(): Promise<void> {
      for (const id of await files.list("")) {
        // A listing throws where `exists` would say no, so no failed read removes a map.
        const names = await files.list(id);
        if (!names.some((name) => `${id}/${name}` === summaryPathOf(id))) await files.remove(id);
      }
    },
  };
}
