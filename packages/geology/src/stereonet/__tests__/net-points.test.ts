import { expect, test } from "@jest/globals";
import { greatCircleOf, groupedBySeries, netPointsOf, recordAtNetPlace, uncoveredPoints } from "..";
import { BUILT_IN } from "../..";

const TYPES = { ...BUILT_IN, hinge: { id: "hinge", kind: "custom", symbol: "hinge" } };
const pointsOf = (...records) => netPointsOf(records, (typeId) => TYPES[typeId]);
const bed = (id, dipAmount, dipDirection) => ({ id, typeId: "bedding", dipAmount, dipDirection });
const at = (x, y) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

// On a Schmidt net a line lies √2 sin(45° − plunge / 2) from the centre: 0.366 for 60°, 0.707 for 30°.
test.each([
  ["a bed dipping 30 east", bed("a", 30, 90), [at(-0.366, 0)]],
  ["a level bed", bed("a", 0, 0), [at(0, 0)]],
  ["a vertical bed facing south", bed("a", 90, 180), [at(0, -1)]],
  ["a hinge plunging 30 south", { typeId: "hinge", plunge: 30, trend: 180 }, [at(0, 0.707)]],
  ["a line imported as Other", { typeId: "other", plunge: 0, trend: 90 }, [at(1, 0)]],
  [
    "a fault dipping 60 north with slip down dip",
    { typeId: "fault", dipAmount: 60, dipDirection: 0, rake: 90 },
    [at(0, 0.707), at(0, -0.366)],
  ],
  ["a bed that was not measured", bed("a"), []],
  ["a plane left under a type that is now a line", { ...bed("a", 30, 90), typeId: "hinge" }, []],
])("%s plots where the textbook puts it", (_, record, places) => {
  expect(pointsOf(record)).toMatchObject(places);
});

test("a great circle runs from one end of the strike, through the dip, to the other", () => {
  const curve = greatCircleOf({ dipAmount: 30, dipDirection: 90 });
  expect([curve[0], curve[(curve.length - 1) / 2], curve.at(-1)]).toEqual([
    at(0, -1),
    at(0.707, 0),
    at(0, 1),
  ]);
});

test("bedding comes first, and a fault's slip lines are apart from its poles", () => {
  const fault = { ...bed("f", 60, 0), typeId: "fault", rake: 10 };
  const groups = groupedBySeries(pointsOf(fault, bed("a", 30, 90), bed("b", 30, 95)));
  expect(groups.map(({ series, points }) => [series.key, points.length])).toEqual([
    ["bedding poles", 2],
    ["fault poles", 1],
    ["fault slip lines", 1],
  ]);
});

test("of a thousand like beds one is drawn, and so is the one that strays", () => {
  const alike = Array.from({ length: 1000 }, (_, index) => bed(`like ${index}`, 40, 301));
  const drawn = uncoveredPoints(pointsOf(bed("stray", 40, 212), ...alike));
  expect(drawn.map(({ record }) => record.id).sort()).toEqual(["like 999", "stray"]);
});

test("taps on one spot go through the records there, and a tap on nothing finds none", () => {
  const points = pointsOf(bed("a", 30, 90), bed("b", 30, 90), bed("near", 36, 90));
  const tap = (x, selectedId) => recordAtNetPlace(points, { x, y: 0 }, 0.15, selectedId)?.id;
  expect([tap(-0.36), tap(-0.36, "b"), tap(-0.36, "a"), tap(-0.45, "a"), tap(0.5)]).toEqual([
    "b",
    "a",
    "b",
    "near",
    undefined,
  ]);
});
