import { expect, test } from "@jest/globals";
import { BUILT_IN, symbolColorOf, symbolOf, typeMarks } from "..";

const bed = (dipAmount, dipDirection) => symbolOf(BUILT_IN.bedding, { dipAmount, dipDirection });

test.each([
  [0, "bedding-horizontal", 0, undefined],
  [0.4, "bedding-inclined", 30, "0"],
  [10, "bedding-inclined", 30, "10"],
  [89.6, "bedding-inclined", 30, "90"],
  [90, "bedding-vertical", 30, undefined],
])(
  "dip %p toward 120 is the %s symbol turned %p° with the number %p",
  (dip, key, rotationDeg, number) => {
    const { glyph, dipLabel, ...symbol } = bed(dip, 120);
    expect([glyph.key, symbol.rotationDeg, dipLabel?.text]).toEqual([key, rotationDeg, number]);
  },
);

test.each([
  [0, 0, -1],
  [45, 1, -1],
  [90, 1, 0],
  [120, 1, 1],
  [180, 0, 1],
  [270, -1, 0],
])("the number for dip direction %p lies %p right and %p down", (dipDirection, right, down) => {
  const { xDp, yDp } = bed(30, dipDirection).dipLabel;
  expect([xDp, yDp].map((dp) => Math.sign(Math.round(dp)) + 0)).toEqual([right, down]);
});

test("Other is a dot even when it has a measurement", () => {
  const symbol = symbolOf(BUILT_IN.other, { dipAmount: 9, dipDirection: 215 });
  expect([symbol.glyph.key, symbol.dipLabel]).toEqual(["dot", undefined]);
});

test("planar custom types get an initial, and two letters where initials clash", () => {
  const types = ["vein", "Foliation", "Fold plane", "Dyke"].map((name) => ({
    id: name,
    name,
    kind: "custom",
    planar: name !== "Dyke",
  }));
  expect([...typeMarks(types).values()]).toEqual(["V", "Fo", "Fl"]);
});

test.each([
  ["Foliation 2", "F2"],
  ["2nd cleavage", "N"],
  ["3", "X3"],
])("the mark of %p is %p, which cannot be read as a dip", (name, mark) => {
  expect(typeMarks([{ id: "a", name, kind: "custom", planar: true }]).get("a")).toBe(mark);
});

test("types that share a symbol get a mark, and the user's own mark comes first", () => {
  const types = [
    { name: "Foliation S1", symbol: "foliation" },
    { name: "Foliation S2", symbol: "foliation" },
    { name: "Cleavage", symbol: "cleavage" },
    { name: "Mineral", symbol: "lineation" },
    { name: "Stretching", symbol: "lineation", mark: "M" },
  ].map((type) => ({ id: type.name, kind: "custom", ...type }));
  expect(Object.fromEntries(typeMarks(types))).toEqual({
    "Foliation S1": "S1",
    "Foliation S2": "S2",
    Mineral: "Mi",
    Stretching: "M",
  });
});

test.each([
  [{ typeId: "contact", upperFormationId: "a", lowerFormationId: "b" }, "#AA0000"],
  [{ typeId: "contact", lowerFormationId: "b" }, "#808080"],
  [{ typeId: "contact", formationId: "b" }, "#00BB00"],
  [{ typeId: "bedding", formationId: "b", upperFormationId: "a" }, "#00BB00"],
  [{ typeId: "bedding" }, "#808080"],
])("%p is drawn in %s", (record, color) => {
  const formations = new Map([
    ["a", { colorHex: "#AA0000" }],
    ["b", { colorHex: "#00BB00" }],
  ]);
  expect(symbolColorOf(record, formations)).toBe(color);
});
