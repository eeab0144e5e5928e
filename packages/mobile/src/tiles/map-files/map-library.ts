import { LIMITS, unusedAreaName, type OnProgress } from "@outcrop/geology";
import { z } from "zod";
import { isStorageFull, logError, logging, readWithRetries } from "../../errors";
import { publish } from "../../files/file-store";
import { BlankTileError, type BaseMap, type TileSource } from "../base-map";
import type { MapDatabase, MapStorage, PickedMap } from "./map-storage-types";
import { ensureIndexed, inspectMbtiles, readTile } from "./mbtiles";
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
  /** Only one file is open at a time, since a browser has all of it in memory. */
  let opened: { readonly id: string; readonly database: MapDatabase } | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** No file is closed in the middle of a read. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  async function close(): Promise<void> {
    const database = opened?.database;
    opened = undefined;
    await database?.close();
  }

  async function databaseOf(id: string): Promise<MapDatabase> {
    if (opened?.id === id) return opened.database;
    await close();
    const database = await storage.open(tilesPathOf(id));
    opened = { id, database };
    await ensureIndexed(database);
    return database;
  }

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
    return maps.sort((a, b) => a.name.localeCompare(b.name));
  }

  async function copyAndCheck(picked: PickedMap, id: string, stage: (label: string) => OnProgress) {
    if (picked.size < SQLITE_HEADER_BYTES) throw new UnusableMapError(NOT_MBTILES);
    checkSqliteHeader(await storage.readStart(picked, SQLITE_HEADER_BYTES), picked.size);
    await storage.copyIn(picked, tilesPathOf(id), stage(`Copying ${picked.name}`));
    const onProgress = stage(`Checking ${picked.name}`);
    const database = await inTurn(() => close().then(() => storage.open(tilesPathOf(id))));
    const found = await inspectMbtiles(blamingTheFile(database), onProgress).finally(
      database.close,
    );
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

    /** Adds all of the file, or throws why not and leaves nothing of it. */
    async add(picked: PickedMap, id: string, stage: (label: string) => OnProgress): Promise<void> {
      try {
        await copyAndCheck(picked, id, stage);
      } catch (error) {
        await files.remove(id).catch(logging("Removing an unfinished map file"));
        throw error instanceof UnusableMapError
          ? new Error(`${picked.name} ${error.message}`)
          : error;
      } finally {
        await storage.release(picked).catch(logging("Removing the picker's copy of a map file"));
      }
    },

    remove: (id: string) =>
      inTurn(async () => {
        if (opened?.id === id) await close();
        await files.remove(summaryPathOf(id));
        await files.remove(id);
      }),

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
