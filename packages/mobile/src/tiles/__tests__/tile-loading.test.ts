import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { GRID_TILE } from "../../../../../e2e/support/tile-server";
import { createMemoryFiles } from "../../files/memory-files";
import { createHttpTileSource } from "../http/http-tile-source";
import { createTileCache } from "../http/tile-cache";
import { httpBaseMapOf } from "../http/tile-providers";
import { rangeWithin, tileRangeOf, tilesIn } from "../tile-grid";
import { tilesAtHand } from "../tiles-at-hand";
import { fakeTileServer, mapOn, picture, status, wait } from "./support/local-tiles";

const ADDRESS = "https://tiles.example/{z}/{x}/{y}";
const only = (z, x, y) => [z, x, x, y, y];
const HERE = only(10, 200, 400);
const DAY_MS = 86_400_000;
const unreachable = () => Promise.reject(new TypeError("fetch failed"));

let files;
let server;
let latest;
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] });
  files = createMemoryFiles();
  server = fakeTileServer();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function restartOn(range, template = ADDRESS) {
  latest?.loader.close();
  const cache = createTileCache(files);
  const source = createHttpTileSource(() => template, cache, "OutcropNotebook/1");
  const baseMap = httpBaseMapOf(source, "street", template);
  latest = Object.assign(mapOn(baseMap, range), { cache, baseMap });
  await wait();
  return latest;
}

test("a tile is fetched once, kept apart by address but not by key, and refreshed after a week", async () => {
  for (const [days, query, requests] of [
    [0, "?layer=topo&api_key=old", 1],
    [6, "?layer=topo&api_key=old", 1],
    [0, "?layer=topo&api_key=new", 1],
    [0, "?layer=photo&api_key=new", 2],
    [2, "?layer=topo&api_key=new", 3],
  ]) {
    await wait(days * DAY_MS);
    expect((await restartOn(HERE, ADDRESS + query)).drawn).toEqual(["10/200/400"]);
    expect(server.asked).toHaveLength(requests);
  }
});

test("a tile that version 0.1 cached under an address with a key still shows", async () => {
  await files.write(`1ck8t5v-10_12_25/10_200_400-1000-${GRID_TILE.length}`, GRID_TILE);
  server.answer = unreachable;
  expect((await restartOn(HERE, `${ADDRESS}?key=1`)).drawn).toEqual(["10/200/400"]);
});

test.each([
  [{ ETag: 'W/"a/1"' }, { "If-None-Match": 'W/"a/1"' }],
  [{}, { "If-Modified-Since": "Wed, 01 Jul 2026 09:00:00 GMT" }],
])(
  "a tile sent with %p is refreshed on condition, and then good for a week",
  async (sent, asked) => {
    jest.setSystemTime(Date.parse("2026-07-01T09:00:00Z"));
    server.answer = () => picture(sent);
    await restartOn(HERE);
    server.answer = () => status(304);
    for (const days of [8, 6]) {
      await wait(days * DAY_MS);
      expect(await restartOn(HERE)).toMatchObject({ drawn: ["10/200/400"], trouble: undefined });
    }
    expect(server.requests).toMatchObject([{}, { headers: asked }]);
  },
);

test("offline, a year-old parent stands in, and the map recovers by itself", async () => {
  await restartOn(only(8, 50, 100));
  await wait(365 * DAY_MS);
  server.answer = unreachable;
  const map = await restartOn(HERE);
  expect(map).toMatchObject({ drawn: ["8/50/100"], trouble: "The tile server cannot be reached." });
  await wait(600_000);
  expect(server.asked.length).toBeLessThan(30);
  server.answer = () => picture();
  await wait(31_000);
  expect(map).toMatchObject({ drawn: ["10/200/400"], trouble: undefined });
});

test("offline after a restart, finer tiles stand in one and two zooms out", async () => {
  await restartOn(HERE);
  server.answer = unreachable;
  expect((await restartOn(only(9, 100, 200))).drawn).toEqual(["10/200/400"]);
  expect((await restartOn(only(8, 50, 100))).drawn).toEqual(["10/200/400"]);
});

test("back on cached ground the trouble clears by itself, and then the server is left alone", async () => {
  const map = await restartOn(HERE);
  server.answer = () => status(500);
  for (const range of [only(10, 0, 0), HERE]) {
    map.loader.show(range);
    await wait(100_000);
    expect(map.trouble).toMatch("(500)");
  }
  server.answer = () => picture();
  server.asked = [];
  await wait(600_000);
  expect([map.trouble, server.asked]).toEqual([undefined, ["10/200/400"]]);
});

test("past a source's deepest zoom its last tile is scaled up, and that is no trouble", async () => {
  server.answer = (z) => (z > 8 ? status(404) : picture());
  expect(await restartOn(HERE)).toMatchObject({ drawn: ["8/50/100"], trouble: undefined });
});

test("an address that is 404 at every zoom is named, until it has tiles", async () => {
  server.answer = () => status(404);
  const map = await restartOn([10, 200, 201, 400, 400]);
  expect(map.trouble).toMatch("no map here (404)");
  await wait(100_000);
  expect(map.trouble).toMatch("no map here (404)");
  server.answer = () => picture();
  await wait(31_000);
  expect([map.trouble, map.drawn.sort()]).toEqual([undefined, ["10/200/400", "10/201/400"]]);
});

test("ground that the server leaves blank on purpose is no trouble", async () => {
  server.answer = () => status(204);
  expect(await restartOn(HERE)).toMatchObject({ drawn: [], trouble: undefined });
});

test.each([
  { "Retry-After": "300" },
  { "Retry-After": "Wed, 01 Jul 2020 09:05:00 GMT", Date: "Wed, 01 Jul 2020 09:00:00 GMT" },
])("after %p nothing is asked for five minutes, wherever the map goes", async (headers) => {
  server.answer = () => status(429, headers);
  const map = await restartOn(HERE);
  server.answer = () => picture();
  map.loader.show(only(10, 0, 0));
  await wait(295_000);
  expect([server.asked, map.trouble]).toEqual([["10/200/400"], expect.stringMatching("busy")]);
  await wait(36_000);
  expect(map).toMatchObject({ drawn: ["10/0/0"], trouble: undefined });
});

test("tiles that were on screen when the cache was cleared are stored again", async () => {
  const map = await restartOn(HERE);
  await map.cache.clear();
  map.loader.show(HERE);
  await wait();
  server.answer = unreachable;
  expect((await restartOn(HERE)).drawn).toEqual(["10/200/400"]);
});

test("with the clock set back after a clearing, a tile is still fetched only once", async () => {
  const map = await restartOn(HERE);
  await map.cache.clear();
  jest.setSystemTime(Date.now() - DAY_MS);
  map.loader.show(only(10, 0, 0));
  await wait();
  expect(server.asked).toEqual(["10/200/400", "10/0/0"]);
});

test.each([1, 2])("a failure of listing %p does not stop its block being cached", async (nth) => {
  const { list } = files;
  let count = 0;
  files.list = (folder) => (++count === nth ? Promise.reject(new Error("EIO")) : list(folder));
  const { cache } = await restartOn(HERE);
  expect(await cache.sizeBytes()).toBe(GRID_TILE.length);
});

test("requests are few at a time, start from the middle, and are dropped when out of view", async () => {
  server.delayMs = 5000;
  const map = await restartOn([10, 198, 202, 398, 402]);
  expect([server.asked.length, server.asked[0]]).toEqual([4, "10/200/400"]);
  map.loader.show(only(10, 0, 0));
  await wait(6000);
  expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
  expect(map).toMatchObject({ drawn: ["10/0/0"], trouble: undefined });
});

test("a request gives up after eight seconds", async () => {
  server.delayMs = 9000;
  const map = await restartOn(HERE);
  await wait(6900);
  expect(map.trouble).toBeUndefined();
  await wait(200);
  expect(map.trouble).toBe("The tile server took over 8 seconds.");
});

test("a long pan keeps a bounded number of images, and closing frees them all", async () => {
  const map = await restartOn(HERE);
  for (let x = 0; x < 100; x++) {
    map.loader.show(only(10, x, 400));
    await wait();
  }
  expect(map.undisposed).toBeLessThan(60);
  map.loader.close();
  expect(map.undisposed).toBe(0);
});

test("the tiles at hand are the cached ones, coarsest first, and no server is asked", async () => {
  await restartOn(HERE);
  const { baseMap } = await restartOn(only(8, 50, 100));
  server.asked = [];
  const camera = { x: 201 / 1024, y: 401 / 1024, zoom: 9 };
  const tiles = await tilesAtHand(baseMap, camera, { width: 200, height: 200 });
  expect([tiles.map(({ z }) => z), server.asked]).toEqual([[8, 10], []]);
});

test("a view across the 180° meridian takes tiles from both ends of the world", () => {
  const range = tileRangeOf({ x: 1, y: 0.3, zoom: 6 }, { width: 100, height: 10 }, 3);
  const columnsWithin = (west, east) =>
    tilesIn(
      rangeWithin(range, [
        { lat: 70, lon: west },
        { lat: 50, lon: east },
      ]),
    ).map(({ x }) => x);
  expect(columnsWithin(-180, 180)).toEqual([7, 0]);
  expect(columnsWithin(179, -179)).toEqual([7, 0]);
  expect(columnsWithin(-180, -179)).toEqual([0]);
  expect(columnsWithin(10, 11)).toEqual([]);
});

test("a full cache drops its oldest tiles, and can be cleared", async () => {
  jest.useRealTimers();
  const cache = createTileCache(files, 1000);
  const tileAt = (x) => ({ z: 10, x, y: 400 });
  for (let x = 0; x < 11; x++)
    await cache.put("first", tileAt(x), { bytes: new Uint8Array(100), fetchedAt: x });
  expect(await createTileCache(files).sizeBytes()).toBe(900);
  expect(await cache.get("first", tileAt(1))).toBeUndefined();
  expect(await cache.get("first", tileAt(2))).toMatchObject({ fetchedAt: 2 });
  await cache.clear();
  expect([await cache.sizeBytes(), await files.list("")]).toEqual([0, []]);
});
