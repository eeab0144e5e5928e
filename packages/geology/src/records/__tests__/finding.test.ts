import { expect, test } from "@jest/globals";
import { BUILT_IN_TYPES } from "../../record-types";
import { filterRecords, filterWithin, NO_FILTER, searchFor } from "..";

const FORMATIONS = [{ id: "r", name: "Røros Schist" }];
const RECORDS = [
  { name: "Château", typeId: "bedding", formationId: "r" },
  { name: "Devil’s Gap", typeId: "fault", sense: "reverse" },
  { name: "NR–7", typeId: "contact", lowerFormationId: "r", notes: "O'Neil's Straße" },
  { name: "Скала", typeId: "other", custom1: "Calcite" },
  { name: "Wall", typeId: "fault", dipAmount: 90, dipDirection: 120, sense: "reverse" },
  { name: "Fin", typeId: "bedding", dipAmount: 90, dipDirection: 120, wayUp: "overturned" },
];

test.each([
  ["chateau", ["Château"]],
  ["CHA\u0302TEAU", ["Château"]],
  ["devil's", ["Devil’s Gap"]],
  ["devils", ["Devil’s Gap"]],
  ["o’neil strasse", ["NR–7"]],
  ["nr-7", ["NR–7"]],
  ["reverse fault", ["Devil’s Gap"]],
  ["roros", ["Château", "NR–7"]],
  ["schist contact", ["NR–7"]],
  ["скала calcite", ["Скала"]],
  ["joint", []],
  ["overturned", []],
  ["down nw", ["Wall"]],
])("a search for %s finds %j", (query, names) => {
  const found = RECORDS.filter(searchFor(query, BUILT_IN_TYPES, FORMATIONS));
  expect(found.map(({ name }) => name)).toEqual(names);
});

test("a day is the date at the outcrop, whatever it was in Greenwich", () => {
  const evening = { observedAt: "2027-06-15T01:30:00.000Z", utcOffsetMinutes: -360 };
  const morning = { observedAt: "2027-06-14T22:00:00.000Z", utcOffsetMinutes: 600 };
  const undated = {};
  const on = (day) =>
    filterRecords([evening, morning, undated], { ...NO_FILTER, days: new Set([day]) });
  expect([on("2027-06-14"), on("2027-06-15"), on("")]).toEqual([[evening], [morning], [undated]]);
});

test("the filter tells one's own records, each file and each partner apart", () => {
  const records = [
    {},
    { origin: { kind: "import", name: "a.csv" } },
    { origin: { kind: "import", name: "b.csv" } },
    { origin: { kind: "merge", name: "Ridge" } },
  ];
  const origins = new Set(["Recorded here", "Imported from b.csv"]);
  expect(filterRecords(records, { ...NO_FILTER, origins })).toEqual([records[0], records[2]]);
});

test("a deleted type leaves the filter", () => {
  const filter = { ...NO_FILTER, typeIds: new Set(["vein", "fault"]) };
  expect([...filterWithin(filter, "typeIds", BUILT_IN_TYPES).typeIds]).toEqual(["fault"]);
});
