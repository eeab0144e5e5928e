import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";
import { mbtilesOf, sqliteFileOf } from "../../../../../e2e/support/mbtiles";
import { pngOf } from "../../../../../e2e/support/pictures";
import { disk, File } from "../../../../../jest/fakes/file-system";
import { connections } from "../../../../../jest/fakes/sqlite";
import { BlankTileError } from "../base-map";
import { bannerOf } from "../base-map-banner";
import { createMapLibrary } from "../map-files/map-library";
import { mapStorage } from "../map-files/map-storage";
import { mapOn } from "./support/local-tiles";

const isIos = Platform.OS === "ios";
const PICKED_URI = isIos ? "file:///tmp/Ridge.mbtiles" : "content://picked/17";
/** It does not pack well, so it runs over several of SQLite's pages. */
const TILE = pngOf(64, 64, (x, y) =>
  [1, 2, 3].map((k) => (1e4 * Math.sin(k + x * 7 + y * y)) & 255),
);
/** The tile of zoom 2 that holds Australia, 2/3/2, and its north-west quarter, 3/6/4. */
const ROWS = [
  [2, 3, 1, TILE],
  [3, 6, 3, TILE],
];

let library;
function restart() {
  library = createMapLibrary(mapStorage);
  connections.clear();
}
beforeEach(restart);
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function add(bytes, id = "a", stage = () => () => {}) {
  disk.files.set(PICKED_URI, Buffer.from(bytes));
  return library.add({ name: "Ridge.mbtiles", size: bytes.length, uri: PICKED_URI }, id, stage);
}

function expectNothingLeft() {
  const paths = [...disk.files.keys(), ...disk.folders];
  expect(paths.filter((path) => /\/maps\/|\/tmp\/|\/cache\//.test(path))).toEqual([]);
  expect(connections.size).toBe(0);
  expect(disk.files.has(PICKED_URI)).toBe(!isIos);
}

test("a file is listed after a restart, read tile by tile and never whole, and removed", async () => {
  const bytes = await mbtilesOf(ROWS, { attribution: '&copy; <a href="x">Survey</a> 1972' });
  await add(bytes);
  const reads = jest.spyOn(File.prototype, "bytesSync");
  restart();
  await library.removeUnfinished();
  const [map] = await library.list();
  expect(map).toMatchObject({
    name: "Ridge",
    credit: "© Survey 1972",
    sizeBytes: bytes.length,
    shallowestZoom: 2,
    deepestZoom: 3,
    bounds: [
      { lat: 0, lon: 90 },
      { lat: expect.closeTo(-40.9799), lon: 135 },
    ],
  });
  expect(Buffer.from(await map.source.getTile(map.style, 3, 6, 4))).toEqual(TILE);
  await expect(map.source.getTile(map.style, 3, 6, 3)).rejects.toThrow(BlankTileError);
  expect(reads.mock.contexts.map(({ name }) => name)).not.toContain("tiles.mbtiles");

  await library.remove(map.style);
  expectNothingLeft();
  await expect(map.source.getTile(map.style, 3, 6, 4)).rejects.toThrow("cannot be read");
  expectNothingLeft();
});

test.each([
  ["bounds inside its tiles", ROWS, "100,-30,120,-10", [-10, 100, -30, 120]],
  ["the whole world as its bounds", ROWS, "-180,-85,180,85", [0, 90, -41, 135]],
  ["bounds somewhere else", ROWS, "5,45,6,46", [0, 90, -41, 135]],
  ["its finest zoom in one part", [...ROWS, [2, 2, 1, TILE]], "", [0, 0, -67, 180]],
  [
    "ground across 180°",
    [
      [3, 0, 3, TILE],
      [3, 7, 3, TILE],
    ],
    "-180,-20,180,0",
    [0, 135, -41, -135],
  ],
])("a file with %s covers the right ground", async (_, rows, bounds, corners) => {
  await add(await mbtilesOf(rows, { bounds }));
  const [map] = await library.list();
  expect(map.bounds.flatMap(({ lat, lon }) => [lat, lon]).map(Math.round)).toEqual(corners);
});

test("a file whose tiles are a view is read, and a name in use gets a number", async () => {
  await add(await mbtilesOf(ROWS));
  const deduplicated = await sqliteFileOf((database) => {
    database.run(`CREATE TABLE map (zoom_level, tile_column, tile_row, id); CREATE TABLE images (id, tile_data);
      CREATE VIEW tiles AS SELECT * FROM map JOIN images USING (id); INSERT INTO map VALUES (1, 0, 1, 'x')`);
    database.run("INSERT INTO images VALUES ('x', ?)", [TILE]);
  });
  await add(deduplicated, "b");
  const [, second] = await library.list();
  expect(second).toMatchObject({ name: "Ridge (2)", credit: "Ridge (2)" });
  expect(await second.source.getTile("b", 1, 0, 0)).toHaveLength(TILE.length);
});

test.each([
  ["nothing", async () => new Uint8Array(), "is not an MBTiles file"],
  ["a picture", async () => TILE, "is not an MBTiles file"],
  ["other tables", () => sqliteFileOf((db) => db.run("CREATE TABLE t (a)")), "is not an MBTiles"],
  ["vector tiles", () => mbtilesOf([], { format: "pbf" }), "holds vector tiles"],
  ["unnamed vector tiles", () => mbtilesOf([[0, 0, 0, [0x1f, 0x8b, 8]]]), "holds vector tiles"],
  ["no tiles", () => mbtilesOf([]), "holds no tiles"],
  ["a tile off the grid", () => mbtilesOf([[2, 4, 0, TILE]]), "has tiles off the Web Mercator"],
  ["half a tile", () => mbtilesOf([...ROWS, [3, 7, 3, TILE.subarray(0, 99)]]), "is damaged: some"],
  [
    "its end cut off",
    async () => (await mbtilesOf(ROWS)).subarray(0, -5000),
    "is damaged: its last 5 kB",
  ],
  [
    "blank pages",
    async () => (await mbtilesOf(ROWS)).fill(0, 4 * 4096, 6 * 4096),
    "is damaged: some",
  ],
  [
    "a huge tile",
    () => mbtilesOf([[0, 0, 0, Buffer.concat([TILE, Buffer.alloc(4e6), TILE])]]),
    "has a tile larger than 4 MB",
  ],
])("a file with %s is refused by name, and leaves nothing", async (_, make, message) => {
  await expect(add(await make())).rejects.toThrow(`Ridge.mbtiles ${message}`);
  expectNothingLeft();
});

test("a file that would leave no room for records is refused", async () => {
  disk.availableBytes = 150e6;
  await expect(add(await mbtilesOf(ROWS))).rejects.toThrow("Free 50 MB");
  expectNothingLeft();
});

test("Cancel during the check leaves nothing", async () => {
  const stage = (label) => (done) =>
    label.startsWith("Checking") && done > 0 && Promise.reject(new Error("Cancelled"));
  await expect(add(await mbtilesOf(ROWS), "a", stage)).rejects.toThrow("Cancelled");
  expectNothingLeft();
});

if (!isIos)
  test("a long copy shows its progress, and Cancel does not wait for it", async () => {
    const bytes = await mbtilesOf(ROWS);
    jest.useFakeTimers();
    let finishCopy;
    jest.spyOn(File.prototype, "copy").mockImplementation(async (target) => {
      target.write(bytes.subarray(0, bytes.length / 4));
      await new Promise((resolve) => (finishCopy = resolve));
    });
    const onProgress = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error("Cancelled"));
    await Promise.all([
      expect(add(bytes, "a", () => onProgress)).rejects.toThrow("Cancelled"),
      jest.advanceTimersByTimeAsync(1000),
    ]);
    expect(onProgress.mock.calls).toEqual([[0.25], [0.25]]);
    finishCopy();
    await jest.advanceTimersByTimeAsync(1000);
    expectNothingLeft();
  });

test("at launch a half-copied file is removed, but not one that fails to be read", async () => {
  await add(await mbtilesOf(ROWS));
  await mapStorage.files.write("b/tiles.mbtiles", TILE);
  const failing = jest.spyOn(mapStorage.files, "readText").mockRejectedValue(new Error("EIO"));
  await library.removeUnfinished();
  expect([await library.list(), await mapStorage.files.list("")]).toEqual([[], ["a"]]);
  failing.mockRestore();
  expect(await library.list()).toHaveLength(1);
});

test("with no network a file shows no banner, unless the view is off it or far above it", async () => {
  await add(
    await mbtilesOf([
      [10, 100, 523, TILE],
      [10, 120, 503, TILE],
    ]),
  );
  const [map] = await library.list();
  function bannerOn(range) {
    const { fit, loader } = mapOn(map, range);
    loader.close();
    return bannerOf(map, { fit, isConnected: false })?.text;
  }
  expect(bannerOn([10, 98, 102, 498, 502])).toBeUndefined();
  expect(bannerOn([10, 94, 99, 498, 502])).toBe("This ground is outside the map “Ridge”");
  expect(bannerOn([10, 0, 500, 0, 1000])).toBe("Zoom in to see the map “Ridge”");
});
