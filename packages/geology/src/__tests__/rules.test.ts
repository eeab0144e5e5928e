import { expect, test } from "@jest/globals";
import { BUILT_IN, recordProblems, tidyMeasurement } from "..";

const GOOD = { name: "NR-001", lat: 0, lon: 0 };

test.each([
  [{}, {}],
  [{ dipAmount: 0, dipDirection: 0 }, {}],
  [{ dipAmount: 90, dipDirection: 360 }, {}],
  [{ dipAmount: 95, dipDirection: 120 }, { dipAmount: "Dip must be 0–90" }],
  [{ dipAmount: 90.04, dipDirection: 120 }, { dipAmount: "Dip must be 0–90" }],
  [{ dipAmount: NaN, dipDirection: 120 }, { dipAmount: "Dip must be 0–90" }],
  [{ dipAmount: 30, dipDirection: 361 }, { dipDirection: "Dip direction must be 0–360" }],
  [{ dipAmount: 30, dipDirection: -1 }, { dipDirection: "Dip direction must be 0–360" }],
  [{ dipAmount: 0 }, { dipDirection: "Dip direction is required with a dip" }],
  [{ dipDirection: 0 }, { dipAmount: "Dip is required with a dip direction" }],
  [{ name: "  " }, { name: "Name is required" }],
  [{ name: "x".repeat(81) }, { name: "Name must be at most 80 characters" }],
  [
    { lat: 90.1, lon: undefined },
    { lat: "Latitude must be −90 to 90", lon: "Longitude must be −180 to 180" },
  ],
])("a record with %p has the problems %p", (values, problems) => {
  expect(recordProblems({ ...GOOD, ...values }, BUILT_IN.bedding)).toEqual(problems);
});

test("a number field takes a number or nothing", () => {
  const vein = { ...BUILT_IN.other, fields: [{ slot: 2, label: "Width", kind: "number" }] };
  const problemWith = (custom2) => recordProblems({ ...GOOD, custom2 }, vein).custom2;
  expect(["1,5", undefined, "wide"].map(problemWith)).toEqual([
    undefined,
    undefined,
    "Width must be a number",
  ]);
});

test.each([
  [360, 0],
  [359.96, 0],
  [120.14, 120.1],
])("dip direction %p is stored as %p", (typed, stored) => {
  expect(tidyMeasurement({ dipAmount: 30, dipDirection: typed }, "bedding").dipDirection).toBe(
    stored,
  );
});

test.each([
  ["bedding", 30, true],
  ["bedding", 90, undefined],
  ["bedding", 0.04, undefined],
  ["fault", 30, undefined],
])("%s dipping %p keeps overturned: %p", (kind, dipAmount, overturned) => {
  expect(tidyMeasurement({ dipAmount, dipDirection: 120, overturned: true }, kind).overturned).toBe(
    overturned,
  );
});
