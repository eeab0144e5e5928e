import { expect, test } from "@jest/globals";
import { ATTRIBUTES, describeType, symbolOf } from "@outcrop/geology";
import { toWorld } from "../camera";
import { createSymbolLayout } from "../placement";
import { SYMBOL_REACH_DP, symbolOutline } from "../placement/outline";
import { cameraAt, HERE, metresFrom, numbered, TYPES } from "./support/ground";
import { touchingPairs } from "./support/ink";

const VIEW = { width: 800, height: 800 };
const at = (eastM, northM, typeId = "bedding", dipDirection = 120) => ({
  ...metresFrom(HERE, eastM, northM),
  typeId,
  dipAmount: 40,
  dipDirection,
});
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const joints = (count) => times(count, (index) => at(0, 0, "joint", (index * 47) % 360));
const grid = (across, stepM) =>
  times(across ** 2, (index) =>
    at(
      ((index % across) - across / 2 + 0.5) * stepM,
      (Math.floor(index / across) - across / 2 + 0.5) * stepM,
    ),
  );
const focusOn = ({ lat, lon, id }) => ({ focus: { lat, lon, recordId: id } });
const idsOf = (placed) => placed.map(({ record }) => record.id);
const fannedOf = ({ symbols }) => symbols.filter(({ leaderFrom }) => leaderFrom);

function place(records, zoom, more = {}, layout = createSymbolLayout()) {
  const camera = cameraAt(HERE, zoom);
  const placement = layout.place(
    { records, types: TYPES, symbolSize: "medium", ...more },
    camera,
    VIEW,
  );
  const tap = (point) =>
    layout.recordsAt({ ...toWorld(point, camera, VIEW), zoom }).map(({ id }) => id);
  return { ...placement, tap };
}

test("the room goes to bedding, fault, contact, custom, joint and other, and then to the newest", () => {
  const typeIds = ["bedding", "bedding", "fault", "contact", "cleavage", "joint", "other"];
  const { symbols, counts, tap } = place(
    numbered(typeIds.map((id, index) => at(index * 20, 0, id))),
    10,
  );
  expect([idsOf(symbols), counts.map(({ text }) => text)]).toEqual([["1"], ["+6"]]);
  expect(tap(counts[0])).toEqual(["1", "0", "2", "3", "4", "5", "6"]);
});

test.each([
  [9, 1, []],
  [11, 0, ["+1"]],
])("a joint hidden %p m from a bed makes %p leaders and the counts %p", (eastM, leaders, texts) => {
  const placement = place(numbered([at(0, 0, "bedding", 90), at(eastM, 0, "joint")]), 17);
  expect([fannedOf(placement).length, placement.counts.map(({ text }) => text)]).toEqual([
    leaders,
    texts,
  ]);
});

test.each([
  [10, []],
  [11, ["+10"]],
])("a station of %p with no room for a symbol is a speck with the counts %p", (count, texts) => {
  const { specks, counts, tap } = place(
    numbered([...joints(count), at(0, 150, "bedding", 180)]),
    14.4,
  );
  expect([specks.length, counts.map(({ text }) => text)]).toEqual([1, texts]);
  expect(tap(specks[0])).toHaveLength(count);
});

test("a station at the edge of a mapped area fans out over the empty ground", () => {
  const toTheNorth = [at(-42, 8), at(-22, 42), at(22, 42), at(42, 8)];
  const placement = place(numbered([at(0, 0), ...joints(2), ...toTheNorth]), 17);
  expect(placement.symbols).toHaveLength(7);
  expect(fannedOf(placement).map(({ y }) => y > 400)).toEqual([true, true]);
});

test("a tap finds a fanned symbol by its number or its name, and nothing on bare ground", () => {
  const placement = place(numbered([at(0, 0), ...joints(2)]), 17, { showsNames: true });
  const { x, y, geometry, record } = fannedOf(placement)[0];
  const number = { x: x + geometry.dipLabel.xDp, y: y + geometry.dipLabel.yDp };
  const name = placement.names.find(({ text }) => text === record.name);
  expect([number, name, { x: 10, y: 10 }].map(placement.tap)).toEqual([
    [record.id],
    [record.id],
    [],
  ]);
});

test.each([1, 3, 6, 12, 40])(
  "a selected station of a bed and %p joints opens in a crowd",
  (count) => {
    const records = numbered([...joints(count), at(0, 0), ...grid(30, 30)]);
    expect(fannedOf(place(records, 16))).toEqual([]);
    const opened = place(records, 16, focusOn(records[0]));
    expect(idsOf(fannedOf(opened))).toHaveLength(Math.min(12, count));
    expect(idsOf(fannedOf(opened))).toContain("0");
    expect(touchingPairs(opened)).toEqual([]);
  },
);

test("a draft has room at its place, on a leader at a station, and in place of what it edits", () => {
  const records = numbered([at(0, 0)]);
  const draftAt = (position, recordId) =>
    place(records, 17, { focus: { ...position, recordId, isDraft: true } });
  expect(draftAt(metresFrom(HERE, 82, 0)).draft).toEqual({
    x: expect.closeTo(500, 0),
    y: expect.closeTo(400),
  });
  expect(draftAt(HERE)).toMatchObject({
    draft: { leaderFrom: { x: expect.closeTo(400) } },
    symbols: [{ record: records[0] }],
  });
  expect(draftAt(HERE, "0")).toMatchObject({ draft: { x: expect.closeTo(400) }, symbols: [] });
});

test("the draft of a station's bed stays at the station, with the joints fanned round it", () => {
  const focus = { ...HERE, recordId: "0", isDraft: true };
  const placement = place(numbered([at(0, 0), ...joints(3)]), 17, { focus });
  expect(placement.draft).toEqual({ x: expect.closeTo(400), y: expect.closeTo(400) });
  expect(fannedOf(placement)).toHaveLength(3);
});

test("selecting one symbol after another in a fan that was opened in a crowd moves none", () => {
  const [layout, records] = [createSymbolLayout(), numbered([...joints(8), ...grid(30, 30)])];
  const fanWith = (record) => fannedOf(place(records, 16, focusOn(record), layout));
  const opened = fanWith(records[7]);
  expect(opened).toHaveLength(7);
  for (const { record } of opened) expect(fanWith(record)).toEqual(opened);
});

test("an edited record is back once its form is cancelled, and a filtered one is never drawn", () => {
  const [layout, records] = [createSymbolLayout(), numbered([at(0, 0)])];
  place(records, 17, { focus: { ...HERE, recordId: "0", isDraft: true } }, layout);
  expect(idsOf(place(records, 17, {}, layout).symbols)).toEqual(["0"]);
  expect(place([], 17, focusOn(records[0]), layout).symbols).toEqual([]);
});

test("an evenly spaced traverse keeps symbols all along it", () => {
  const records = numbered(times(20_000, (index) => at(0, (10_000 - index) * 5, "bedding", 0)));
  const rows = place(records, 17)
    .symbols.map(({ y }) => y)
    .sort((a, b) => a - b);
  expect(rows.length).toBeGreaterThan(12);
  expect(Math.max(...rows.slice(1).map((y, index) => y - rows[index]))).toBeLessThan(150);
});

/** Notes each record whose angles are read, which the layout does to work out its symbol. */
function watched(records) {
  const read = new Set();
  const spies = records.map(({ dipAmount, ...record }) =>
    Object.defineProperty(record, "dipAmount", { get: () => read.add(record.id) && dipAmount }),
  );
  return { read, records: spies };
}

test("of 50,000 records on one point a dozen fan out, and the rest are counted unread", () => {
  const { read, records } = watched(numbered(joints(50_000)));
  const { symbols, counts } = place(records, 22, focusOn(records.at(-1)));
  expect([symbols.length, counts.map(({ text }) => text)]).toEqual([13, ["+49987"]]);
  expect(read.size).toBeLessThan(20);
});

test("opening and saving work out no symbol far from the view", () => {
  const { read, records } = watched(numbered(grid(200, 40)));
  const layout = createSymbolLayout();
  place(records, 18, {}, layout);
  expect(read.size).toBeLessThan(1000);
  read.clear();
  const saved = place([...records, { ...at(0, 0), id: "new" }], 18, {}, layout);
  expect([idsOf(saved.symbols).includes("new"), read.size]).toEqual([true, 0]);
});

test("on crowded ground, symbols are worked out for less than three times the view's area", () => {
  // At this zoom 15 m is 18 dp, so the view holds 44 by 44 of the records.
  const { read, records } = watched(
    numbered(grid(150, 15)).sort((a, b) => ((a.id * 7919) % 997) - ((b.id * 7919) % 997)),
  );
  place(records, 17);
  expect(read.size).toBeLessThan(3 * 44 * 44);
});

test("no symbol reaches further than the search for its neighbours does", () => {
  const radii = TYPES.flatMap((type) => {
    const details = describeType(type).details.flatMap((key) =>
      (ATTRIBUTES[key].choices ?? [0, 45, 90]).map((value) => ({ [key]: value })),
    );
    return [{}, ...details].flatMap((detail) =>
      [0, 88, 90].flatMap((angle) =>
        times(12, (step) => {
          const angles = {
            dipAmount: angle,
            plunge: angle,
            dipDirection: step * 15,
            trend: step * 15,
          };
          return symbolOutline(symbolOf(type, { ...angles, ...detail }, type.builtIn ? "" : "ÆÆÆ"))
            .radius;
        }),
      ),
    );
  });
  expect(Math.max(...radii)).toBeLessThanOrEqual(SYMBOL_REACH_DP);
});
