import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import {
  autoColors,
  distanceM,
  formatDayAndTime,
  formatIsoTime,
  formatLatLon,
  formatPlainNumber,
  nextNameInStation,
  nextRecordName,
  parseColorHex,
  parseCoordinate,
  parseTypedNumber,
  stationNameOf,
  unusedRecordNames,
} from "..";

test.each([
  ["1,5", 1.5],
  [" 1.5 ", 1.5],
  ["030", 30],
  ["0", 0],
  ["-0", 0],
  ["−33.9", -33.9],
  [".5", 0.5],
  ["30.", 30],
  ["", undefined],
  ["  ", undefined],
  ["3o", NaN],
  ["1e2", NaN],
  ["1.2.3", NaN],
  ["0x10", NaN],
  [".", NaN],
  ["Infinity", NaN],
])("%p typed as a number is %p", (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});

test("any number is written so that it reads back the same", () => {
  expect(formatPlainNumber(-1.5e-7)).toBe("-0.00000015");
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (value) => {
      expect(parseTypedNumber(formatPlainNumber(value))).toBe(value + 0);
    }),
    { seed: 2 },
  );
});

test.each([
  ["-33.9", "lat", -33.9],
  ["33,9 S", "lat", -33.9],
  ["s 33 54", "lat", -33.9],
  ["33°54′36″N", "lat", 33.91],
  ["-0 30 00", "lat", -0.5],
  ["9.2410 W", "lon", -9.241],
  ["151°12.6' E", "lon", 151.21],
])("%p as a %s is %p", (text, axis, degrees) => {
  expect(parseCoordinate(text, axis)).toBeCloseTo(degrees, 9);
});

test.each(["33.9 E", "-33.9 S", "33 61", "33.5 30", "33 -5", "S", "1 2 3 4", "north"])(
  "%p is not a latitude",
  (text) => {
    expect(parseCoordinate(text, "lat")).toBeNaN();
  },
);

test("seconds that round up to sixty carry into the minutes and degrees", () => {
  expect(formatLatLon({ lat: -33.9999999, lon: 151.21 }, "dms")).toBe(
    "34°00′00.00″S, 151°12′36.00″E",
  );
});

test("a minute of arc is a nautical mile, also across the 180° meridian", () => {
  expect(distanceM({ lat: 45, lon: 7 }, { lat: 45 + 1 / 60, lon: 7 })).toBeCloseTo(1852, -1);
  expect(distanceM({ lat: 0, lon: 180 - 1 / 120 }, { lat: 0, lon: -180 + 1 / 120 })).toBeCloseTo(
    1852,
    -1,
  );
});

test.each([
  [-360, "2027-06-14T09:05:00-06:00", "14 Jun 2027, 09:05"],
  [720, "2027-06-15T03:05:00+12:00", "15 Jun 2027, 03:05"],
  [-150, "2027-06-14T12:35:00-02:30", "14 Jun 2027, 12:35"],
  [0, "2027-06-14T15:05:00+00:00", "14 Jun 2027, 15:05"],
  [undefined, "2027-06-14T15:05:00", "14 Jun 2027, 15:05"],
])("a time recorded at offset %p is shown on that clock", (utcOffsetMinutes, iso, shown) => {
  const time = { observedAt: "2027-06-14T15:05:00.000Z", utcOffsetMinutes };
  expect([formatIsoTime(time), formatDayAndTime(time)]).toEqual([iso, shown]);
});

test.each([
  [undefined, "NR-001"],
  ["NR-009", "NR-010"],
  ["NR-999", "NR-1000"],
  ["27-NR-4b", "27-NR-5"],
  ["Quarry", "Quarry-2"],
])("after %p comes %p", (last, next) => {
  expect(nextRecordName(last, "North Ridge")).toBe(next);
});

test.each([
  ["NR-017", /^$/, "NR-017b"],
  ["NR-017b", /[bc]$/, "NR-017d"],
  ["NR-017", /7[a-z]$/, "NR-017aa"],
  ["Quarry", /^$/, "Quarry-b"],
])("at a station that begins with %p, with %p in use, the next name is %p", (first, used, next) => {
  expect(nextNameInStation(stationNameOf(first), (name) => used.test(name))).toBe(next);
});

test("a generated name fits the limit, and passes over names in use", () => {
  expect(nextRecordName("x".repeat(80), "A")).toHaveLength(80);
  expect(unusedRecordNames([{ name: "NR-001" }, { name: "NR-002" }], "North Ridge")()).toBe(
    "NR-003",
  );
});

test.each([
  ["#2e9e5b", "#2E9E5B"],
  ["2E9E5B", "#2E9E5B"],
  ["#fc0", "#FFCC00"],
  ["123", undefined],
  ["green", undefined],
])("%p as a colour is %p", (text, hex) => {
  expect(parseColorHex(text)).toBe(hex);
});

test("a thousand automatic colours are all new, and none is a grey", () => {
  const colors = Array.from({ length: 1000 }, autoColors(["#e4502a"]));
  const chromaOf = (hex) =>
    Math.max(...Buffer.from(hex.slice(1), "hex")) - Math.min(...Buffer.from(hex.slice(1), "hex"));
  expect(new Set([...colors, "#E4502A"]).size).toBe(1001);
  expect(Math.min(...colors.map(chromaOf))).toBeGreaterThan(50);
});
