import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { dipDirectionOf, formatReading, strikeOf } from "..";

test.each([
  [0, 270],
  [45, 315],
  [89.9, 359.9],
  [90, 0],
  [120, 30],
  [120.1, 30.1],
  [180, 90],
  [270, 180],
  [360, 270],
])("a plane dipping toward %p strikes %p", (dipDirection, strike) => {
  expect(strikeOf(dipDirection)).toBe(strike);
});

test("strike follows the specification's formula to the tenth, and leads back to the dip direction", () => {
  fc.assert(
    fc.property(fc.nat(3599), (tenths) => {
      expect(strikeOf(tenths / 10)).toBe(((tenths - 900 + 3600) % 3600) / 10);
      expect(dipDirectionOf(strikeOf(tenths / 10))).toBe(tenths / 10);
    }),
    { seed: 1 },
  );
});

test.each([
  [30, 120, "030 / 30 SE"],
  [30.5, 120.5, "030.5 / 30.5 SE"],
  [45, 0, "270 / 45 N"],
  [45, 350, "260 / 45 N"],
  [72, 225, "135 / 72 SW"],
  [10, 90.5, "000.5 / 10 E"],
  [90, 120, "030 / 90"],
  [0, 0, "Horizontal"],
  [undefined, undefined, ""],
])("dip %p toward %p reads %p", (dipAmount, dipDirection, reading) => {
  expect(formatReading({ dipAmount, dipDirection }, "strike-dip")).toBe(reading);
});

test.each([
  [{ dipAmount: 30, dipDirection: 120 }, "120 / 30", "N30E 30SE"],
  [{ dipAmount: 30, dipDirection: 300 }, "300 / 30", "N30E 30NW"],
  [{ dipAmount: 60, dipDirection: 230.1 }, "230.1 / 60", "N39.9W 60SW"],
  [{ dipAmount: 90, dipDirection: 5 }, "005 / 90", "N85W 90"],
  [{ dipAmount: 45, dipDirection: 0 }, "000 / 45", "N90E 45N"],
  [{ plunge: 20, trend: 357 }, "20 → 357", "20 → N3W"],
  [{ plunge: 5, trend: 210 }, "5 → 210", "5 → S30W"],
])("%p reads %p on a Clar compass and %p in quadrants", (measurement, clar, quadrant) => {
  expect(formatReading(measurement, "dip-direction")).toBe(clar);
  expect(formatReading(measurement, "quadrant")).toBe(quadrant);
});
