import { expect, test } from "@jest/globals";
import { BUILT_IN, BUILT_IN_TYPES, symbolOf } from "@outcrop/geology";
import * as fc from "fast-check";
import { placeSymbols } from "../render/symbol-placement";
import { createTabulator } from "../render/symbol-table";
import { hidesSymbols, rowsToDraw, rowsUnder } from "../render/symbols-in-view";

const SCREEN = { width: 1000, height: 1000 };
const over = (zoom) => ({ x: 0.5, y: 0.5, zoom });
const tableOf = (records) => createTabulator(BUILT_IN_TYPES, []).tableOf(records);
const drawn = (table, zoom, budget = Infinity) =>
  rowsToDraw(table, over(zoom), SCREEN, budget).rows;

/** Within a kilometre of 0, 0, which is 466 dp at zoom 16. */
function scatter(count) {
  const degrees = fc.integer({ min: -10_000, max: 10_000 }).map((millionths) => millionths / 1e6);
  const record = fc.record({
    lat: degrees,
    lon: degrees,
    typeId: fc.constantFrom("bedding", "joint"),
    dipAmount: fc.nat(90),
    dipDirection: fc.nat(359),
  });
  return fc.sample(fc.noBias(record), { seed: 6, numRuns: count });
}

test("up to 2,000 records, every one is drawn at any zoom", () => {
  const table = tableOf(scatter(2000));
  expect([drawn(table, 2).length, hidesSymbols(table, over(2), SCREEN)]).toEqual([2000, false]);
});

test("above that, only a symbol with a newer one of its type close by is left out", () => {
  const records = scatter(2500);
  const table = tableOf(records);
  const rows = new Set(drawn(table, 16));
  const dpPerDegree = (256 * 2 ** 16) / 360;
  const covers = (a, b) =>
    a.typeId === b.typeId &&
    Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lon - b.lon)) * dpPerDegree < 8;
  const uncovered = records.filter(
    (record, row) =>
      !rows.has(row) && ![...rows].some((other) => other > row && covers(records[other], record)),
  );
  expect(uncovered).toEqual([]);
  expect(hidesSymbols(table, over(16), SCREEN)).toBe(true);
  expect(drawn(table, 14).every((row) => rows.has(row))).toBe(true);
  expect(drawn(table, 16, 1000).length).toBeLessThanOrEqual(1000);
});

test("where the ground would be solid ink, each type keeps one symbol to 32 dp", () => {
  // At zoom 14 the scatter is 233 dp across, which is eight such cells.
  expect(drawn(tableOf(scatter(5000)), 14)).toHaveLength(2 * 8 * 8);
});

test("a table kept up through saves, edits and deletes equals one made afresh", () => {
  const [added, edited, ...records] = scatter(2502);
  const tabulator = createTabulator(BUILT_IN_TYPES, []);
  for (const timeline of [
    records,
    [...records, added],
    records.with(700, edited),
    records.toSpliced(3, 1),
    records.slice(0, 2000),
    records.slice(0, 2001),
    [],
  ]) {
    expect(tabulator.tableOf(timeline)).toEqual(tableOf(timeline));
  }
});

test("no two numbers overlap, however crowded the ground", () => {
  const records = scatter(1500);
  const table = tableOf(records);
  const { rows, x, y, isNumbered } = placeSymbols(
    table,
    drawn(table, 16),
    over(16),
    SCREEN,
    undefined,
  );
  const boxes = rows.flatMap((row, index) => {
    const label = symbolOf(BUILT_IN[records[row].typeId], records[row]).dipLabel;
    return isNumbered[index] ? { ...label, x: x[index] + label.xDp, y: y[index] + label.yDp } : [];
  });
  const overlap = (a, b) =>
    a !== b &&
    Math.abs(a.x - b.x) < (a.widthDp + b.widthDp) / 2 &&
    Math.abs(a.y - b.y) < a.heightDp;
  expect(boxes.length).toBeGreaterThan(300);
  expect(boxes.filter((a) => boxes.some((b) => overlap(a, b)))).toEqual([]);
});

test("a tap finds all 41 records at one point, although most are thinned away", () => {
  const stack = Array.from({ length: 41 }, () => ({ lat: 0, lon: 90, typeId: "joint" }));
  const table = tableOf([...stack, ...scatter(2500)]);
  const tapOff = (dp) => rowsUnder(table, { x: 0.75 + dp / (256 * 2 ** 16), y: 0.5, zoom: 16 });
  expect([tapOff(20).length, tapOff(40).length]).toEqual([41, 0]);
});
