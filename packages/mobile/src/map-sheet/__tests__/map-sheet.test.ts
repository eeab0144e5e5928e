import { expect, test } from "@jest/globals";
import { BUILT_IN, BUILT_IN_TYPES } from "@outcrop/geology";
import { DOMParser } from "@xmldom/xmldom";
import { mapSheetSvg, scaleToFit, sheetFrameOf } from "..";
import { degreesApart } from "../../../../../e2e/support/pictures";
import { GRID_TILE } from "../../../../../e2e/support/tile-server";
import { worldPointOf } from "../../map/camera";

const UTAH = { lat: 38.2, lon: -111.5 };
const bed = (name, place, more) => ({
  id: name,
  name,
  typeId: BUILT_IN.bedding.id,
  dipAmount: 30,
  dipDirection: 120,
  ...place,
  ...more,
});
const unit = (name) => ({ id: name, name, colorHex: "#2E9E5B" });
const all = (node, tag) => Array.from(node.getElementsByTagName(tag));
const wordsIn = (node) => all(node, "text").map(({ textContent }) => textContent);

function sheetOf(middle, content, paper = "A4") {
  const svg = mapSheetSvg(sheetFrameOf(paper, worldPointOf(middle), 10_000), {
    title: "North Ridge",
    day: "2027-06-14",
    records: [],
    areaRecordCount: content.records?.length ?? 0,
    types: BUILT_IN_TYPES,
    formations: [],
    symbolSize: "medium",
    showsNames: false,
    distanceUnit: "metres",
    tiles: [],
    credit: "© The Survey",
    ...content,
  });
  const fail = (...problem) => {
    throw new Error(problem.join(" "));
  };
  return new DOMParser({ errorHandler: fail }).parseFromString(svg, "image/svg+xml");
}

/** Where a point of an element lies on the paper, in millimetres. */
function onPaper(node, x = 0, y = 0) {
  if (node.tagName === "svg") {
    const mm = parseFloat(node.getAttribute("width")) / node.getAttribute("viewBox").split(" ")[2];
    return { x: x * mm, y: y * mm };
  }
  const steps = [...(node.getAttribute("transform") ?? "").matchAll(/(\w+)\((.*?)\)/g)];
  for (const [, kind, values] of steps.reverse()) {
    const [a, b] = values.split(" ").map(Number);
    const [cos, sin] = [Math.cos((a * Math.PI) / 180), Math.sin((a * Math.PI) / 180)];
    [x, y] = {
      translate: [x + a, y + b],
      scale: [x * a, y * a],
      rotate: [x * cos - y * sin, x * sin + y * cos],
    }[kind];
  }
  return onPaper(node.parentNode, x, y);
}

const groupOf = (sheet, tag, words) =>
  all(sheet, tag).find(({ textContent }) => textContent === words).parentNode;
const lengthOf = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const azimuthOf = (a, b) => (Math.atan2(b.x - a.x, a.y - b.y) * 180) / Math.PI;

// The metres in a degree of latitude and of longitude on WGS 84, as tables give them.
test.each([
  [0, 110_574, 111_320, "A4"],
  [60, 111_412, 55_800, "A4"],
  [-60, 111_412, 55_800, "A3"],
])("at latitude %p, 1,000 m each way is 100 mm at 1:10,000", (lat, northM, eastM, paper) => {
  const at = (east, north) => ({ lat: lat + north / northM, lon: 15 + east / eastM });
  const records = [
    bed("S", at(0, -500)),
    bed("N", at(0, 500)),
    bed("W", at(-500, 0)),
    bed("E", at(500, 0)),
  ];
  const sheet = sheetOf(at(0, 0), { records }, paper);
  const [south, north, west, east] = records.map(({ name }) =>
    onPaper(groupOf(sheet, "title", name)),
  );
  expect(sheet.documentElement.getAttribute("width")).toBe({ A4: "297mm", A3: "420mm" }[paper]);
  expect(south.y - north.y).toBeCloseTo(100, 1);
  expect(east.x - west.x).toBeCloseTo(100, 1);
});

test.each([0, 60])("at latitude %p a protractor reads each strike and dip direction", (lat) => {
  for (let dipDirection = 7; dipDirection < 360; dipDirection += 30) {
    const place = { lat, lon: 15 };
    const symbol = groupOf(
      sheetOf(place, { records: [bed("A", place, { dipDirection })] }),
      "title",
      "A",
    );
    const ends = all(symbol, "path").flatMap((path) =>
      [...path.getAttribute("d").matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)].map(([, x, y]) =>
        onPaper(path, Number(x), Number(y)),
      ),
    );
    const middle = onPaper(symbol);
    const byReach = ends
      .filter((end) => lengthOf(middle, end) > 0.1)
      .sort((a, b) => lengthOf(middle, a) - lengthOf(middle, b));
    expect(degreesApart(azimuthOf(middle, byReach[0]), dipDirection)).toBeLessThan(1);
    expect(degreesApart(azimuthOf(middle, byReach.at(-1)), dipDirection - 90, 180)).toBeLessThan(1);
  }
});

test.each([
  ["metres", "200 m", 20],
  ["feet", "1000 ft", 30.48],
])("the scale bar in %s is as long as it says", (distanceUnit, label, lengthMm) => {
  const parts = all(groupOf(sheetOf(UTAH, { distanceUnit }), "text", label), "rect");
  const end = Number(parts.at(-1).getAttribute("x")) + Number(parts.at(-1).getAttribute("width"));
  expect(lengthOf(onPaper(parts[0]), onPaper(parts[0], end))).toBeCloseTo(lengthMm, 1);
});

test("lines ruled between opposite UTM ticks give a record's easting and northing", () => {
  const sheet = sheetOf(UTAH, { records: [bed("A", UTAH)] });
  const { x, y } = onPaper(groupOf(sheet, "title", "A"));
  function mmFrom(label) {
    const [a, b] = all(sheet, "text")
      .filter(({ textContent }) => textContent === label)
      .map(({ parentNode }) => onPaper(parentNode));
    return ((x - a.x) * (b.y - a.y) - (y - a.y) * (b.x - a.x)) / lengthOf(a, b);
  }
  // GDAL gives 456220.694 E, 4228123.946 N.
  expect(456_000 + 10 * mmFrom("456000 E")).toBeCloseTo(456_220.7, 0);
  expect(4_228_000 + 10 * mmFrom("4228000 N")).toBeCloseTo(4_228_123.9, 0);
  expect(wordsIn(sheet).join(" ")).toMatch("UTM zone 12 north");
});

test("a tile lies on its ground, and the credit comes only with tiles", () => {
  const corner = { lat: 0, lon: 90 };
  const tiles = [{ z: 16, x: 49_152, y: 32_768, bytes: GRID_TILE }];
  const sheet = sheetOf({ lat: -0.003, lon: 90.002 }, { tiles, records: [bed("A", corner)] });
  const [image] = all(sheet, "image");
  const [x, y, width] = ["x", "y", "width"].map((key) => Number(image.getAttribute(key)));
  expect(lengthOf(onPaper(image, x, y), onPaper(groupOf(sheet, "title", "A")))).toBeLessThan(0.2);
  expect(width).toBeCloseTo(40_075_017 / 2 ** 16 / 10, 0);
  expect(image.getAttribute("xlink:href")).toBe(
    `data:image/png;base64,${GRID_TILE.toString("base64")}`,
  );
  expect(wordsIn(sheet)).toContain("Base map: © The Survey");
  expect(wordsIn(sheetOf(corner, {})).join()).not.toMatch("The Survey");
});

test("the legend has the formations and symbols that are on the sheet, in their order", () => {
  const records = [
    bed("A", UTAH, { formationId: "Dakota" }),
    bed(
      "B",
      { ...UTAH, lat: 38.203 },
      { typeId: BUILT_IN.fault.id, sense: "normal", formationId: "Mancos" },
    ),
    bed("C", { ...UTAH, lat: 39 }, { typeId: BUILT_IN.joint.id, formationId: "Morrison" }),
  ];
  const formations = ["Mancos", "Dakota", "Morrison"].map(unit);
  const sheet = sheetOf(UTAH, { records, formations, areaRecordCount: 9 });
  expect(wordsIn(sheet.getElementById("legend"))).toEqual([
    "Symbols",
    "Bedding",
    "Fault, normal",
    "Formations",
    "Mancos",
    "Dakota",
  ]);
  expect(wordsIn(sheet)).toContain("2 of 9 records, filtered");
});

test("a legend too long for the paper stays on it, and counts what it leaves out", () => {
  const formations = Array.from({ length: 120 }, (_, index) => unit(`Unit ${index}`));
  const records = formations.map(({ id }) => bed(id, UTAH, { formationId: id }));
  const legend = sheetOf(UTAH, { records, formations }).getElementById("legend");
  const listed = wordsIn(legend).filter((words) => words.startsWith("Unit")).length;
  const last = all(legend, "text").at(-1);
  expect(last.textContent).toMatch(`and ${120 - listed} more`);
  expect(onPaper(last, 0, Number(last.getAttribute("y"))).y).toBeLessThan(200);
});

test("users' text stays text", () => {
  const typed = '<a b="&">\u0000\uD800]]>';
  const sheet = sheetOf(UTAH, {
    title: typed,
    credit: typed,
    tiles: [{ z: 16, x: 12_470, y: 25_233, bytes: GRID_TILE }],
    showsNames: true,
    records: [bed(typed, UTAH, { formationId: typed })],
    formations: [unit(typed)],
  });
  expect(all(sheet, "a")).toEqual([]);
  for (const layer of ["title", "records", "legend", "notes"])
    expect(wordsIn(sheet.getElementById(layer)).join(" ")).toContain('<a b="&">]]>');
});

test("the scale offered is the largest round one that holds the view", () => {
  // At the equator a dp at zoom 16 is 2.39 m, so this view is 1,900 m square.
  const view = [
    { x: 0.5, y: 0.5, zoom: 16 },
    { width: 800, height: 800 },
  ];
  expect([scaleToFit("A4", ...view), scaleToFit("A3", ...view)]).toEqual([15_000, 10_000]);
});
