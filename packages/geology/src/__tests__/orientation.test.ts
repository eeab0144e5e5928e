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
  expect(formatReading({ dipAmount, dipDirection })).toBe(reading);
});
