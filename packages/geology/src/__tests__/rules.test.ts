import { expect, test } from "@jest/globals";
import { BUILT_IN, recordProblems, tidyMeasurement, turnedBy } from "..";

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
  [
    { trend: 400, plunge: 120 },
    { trend: "Trend must be 0–360", plunge: "Plunge must be 0–90" },
  ],
  [{ trend: 0 }, { plunge: "Plunge is required with a trend" }],
  [{ rake: 181 }, { rake: "Rake must be 0–180" }],
  [{ wayUp: "sideways" }, { wayUp: "Way up must be one of: upright, overturned" }],
  [{ name: "  " }, { name: "Name is required" }],
  [{ name: "x".repeat(81) }, { name: "Name must be at most 80 characters" }],
  [
    { lat: 90.1, lon: undefined },
    { lat: "Latitude must be −90 to 90", lon: "Longitude must be −180 to 180" },
  ],
])("a record with %p has the problems %p", (values, problems) => {
  const found = Object.entries(recordProblems({ ...GOOD, ...values }, BUILT_IN.bedding));
  expect(Object.fromEntries(found.map(([input, { message }]) => [input, message]))).toEqual(
    problems,
  );
});

test("a number field takes a number or nothing", () => {
  const vein = { ...BUILT_IN.other, fields: [{ slot: 2, label: "Width", kind: "number" }] };
  const problemWith = (custom2) => recordProblems({ ...GOOD, custom2 }, vein).custom2?.message;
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
  expect(
    tidyMeasurement({ dipAmount: 30, dipDirection: typed }, BUILT_IN.bedding).dipDirection,
  ).toBe(stored);
});

test.each([
  ["bedding", 30, { wayUp: "overturned" }],
  ["bedding", 90, { wayUp: "overturned" }],
  ["bedding", 0.04, {}],
  ["contact", 30, { wayUp: "overturned", certainty: "inferred" }],
  ["fault", 30, { sense: "normal", rake: 45, certainty: "inferred" }],
  ["fault", 0, { sense: "normal", certainty: "inferred" }],
  ["other", 30, {}],
])("%s dipping %p keeps its plane and, of all the details, %p", (kind, dipAmount, kept) => {
  const details = { wayUp: "overturned", sense: "normal", rake: 45, certainty: "inferred" };
  expect(tidyMeasurement({ dipAmount, dipDirection: 120, ...details }, BUILT_IN[kind])).toEqual({
    dipAmount: Math.round(dipAmount),
    dipDirection: 120,
    ...kept,
  });
});

test.each([
  [
    { dipAmount: 30, dipDirection: 355, rake: 45 },
    { dipAmount: 30, dipDirection: 4.8, rake: 45 },
  ],
  [
    { dipAmount: 0, dipDirection: 0 },
    { dipAmount: 0, dipDirection: 0 },
  ],
  [
    { plunge: 0, trend: 300 },
    { plunge: 0, trend: 309.8 },
  ],
  [{}, {}],
])("%p turned by 9.8° is %p", (measurement, turned) => {
  expect(turnedBy(measurement, 9.8)).toEqual(turned);
});
