import { expect, jest, test } from "@jest/globals";
import { declinationAt } from "..";

// NOAA's test values for WMM2025 are 1.28 and −0.16.
test.each([
  [80, 0, 1.3],
  [0, 120, -0.2],
])("at %p, %p the declination for 2025.0 is %p", (lat, lon, declinationDeg) => {
  expect(declinationAt({ lat, lon }, new Date("2025-01-01"))).toEqual({ declinationDeg });
});

test("outside the model's years it says so", () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  expect(declinationAt({ lat: 0, lon: 120 }, new Date("2030-01-01")).warning).toBe(
    "The declination model covers 2025 to 2029, so for 2030 it is only an estimate.",
  );
});
