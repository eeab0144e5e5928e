import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { createMemoryFiles } from "../../storage";
import { createTileCache } from "../tile-cache";
import { tileRangeOf, tilesIn } from "../tile-grid";
import { createTileLoader } from "../tile-loader";
import { NoSuchTileError } from "../tile-source";
import { createLocalTileSource } from "./support/local-tile-source";

const TILE = { z: 10, x: 200, y: 400 };
const DAY_MS = 86_400_000;
const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

let files;
let source;
beforeEach(() => {
  jest.useFakeTimers();
  files = createMemoryFiles();
  source = createLocalTileSource();
});
afterEach(() => jest.clearAllTimers());

/** A map just opened on these tiles, after a restart. */
async function openMap(tiles, template = "first") {
  const map = { drawn: [], isOffline: false, undisposed: 0 };
  map.loader = createTileLoader({
    source,
    template,
    style: "street",
    cache: createTileCache(files),
    decode: () => ++map.undisposed,
    dispose: () => map.undisposed--,
    onTiles: (drawn) => (map.drawn = drawn.map(({ z, x, y }) => `${z}/${x}/${y}`)),
    onOfflineChange: (isOffline) => (map.isOffline = isOffline),
  });
  map.loader.show(tiles);
  await wait();
  return map;
}

test("a tile is fetched once, kept apart by source, and refreshed after seven days", async () => {
  for (const [days, template, requests] of [
    [0, "first", 1],
    [6, "first", 1],
    [0, "second", 2],
    [2, "first", 3],
  ]) {
    await wait(days * DAY_MS);
    expect((await openMap([TILE], template)).drawn).toEqual(["10/200/400"]);
    expect(source.asked).toHaveLength(requests);
  }
});

test("offline, a year-old parent stands in, and the map recovers by itself", async () => {
  await openMap([{ z: 8, x: 50, y: 100 }]);
  await wait(365 * DAY_MS);
  source.failure = () => new Error("Offline");
  const map = await openMap([TILE]);
  expect(map).toMatchObject({ drawn: ["8/50/100"], isOffline: true });
  await wait(600_000);
  expect(source.asked.length).toBeLessThan(30);
  source.failure = () => undefined;
  await wait(31_000);
  expect(map).toMatchObject({ drawn: ["10/200/400"], isOffline: false });
});

test("past a source's deepest zoom its last tile is scaled up, and that is not offline", async () => {
  source.failure = (z) => z > 8 && new NoSuchTileError();
  expect(await openMap([TILE])).toMatchObject({ drawn: ["8/50/100"], isOffline: false });
});

test("requests are few at a time, start from the middle, and are dropped when out of view", async () => {
  source.delayMs = 5000;
  const map = await openMap(tilesIn([10, 198, 202, 398, 402]));
  expect([source.asked.length, source.asked[0]]).toEqual([4, "10/200/400"]);
  map.loader.show([{ z: 10, x: 0, y: 0 }]);
  await wait(6000);
  expect(source.signals.map(({ aborted }) => aborted)).toEqual([true, true, true, true, false]);
  expect(map).toMatchObject({ drawn: ["10/0/0"], isOffline: false });
});

test("a long pan keeps a bounded number of images, and closing frees them all", async () => {
  const map = await openMap([]);
  for (let x = 0; x < 200; x++) {
    map.loader.show([{ ...TILE, x }]);
    await wait();
  }
  expect(map.undisposed).toBeLessThan(60);
  map.loader.close();
  expect(map.undisposed).toBe(0);
});

test("a view across the 180° meridian takes tiles from both ends of the world", () => {
  const tiles = tilesIn(tileRangeOf({ x: 1, y: 0.3, zoom: 6 }, { width: 100, height: 10 }, 3));
  expect(tiles).toEqual([
    { z: 3, x: 7, y: 2 },
    { z: 3, x: 0, y: 2 },
  ]);
});

test("a full cache drops its oldest tiles, and can be cleared", async () => {
  jest.useRealTimers();
  const cache = createTileCache(files, 1000);
  for (let x = 0; x < 11; x++)
    await cache.put("first", { ...TILE, x }, { bytes: new Uint8Array(100), fetchedAt: x });
  expect(await createTileCache(files).sizeBytes()).toBe(900);
  expect(await cache.get("first", { ...TILE, x: 1 })).toBeUndefined();
  expect(await cache.get("first", { ...TILE, x: 2 })).toMatchObject({ fetchedAt: 2 });
  await cache.clear();
  expect([await cache.sizeBytes(), await files.list("")]).toEqual([0, []]);
});
