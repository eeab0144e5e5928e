import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { angleBetweenAxes, fitAxes, lineAlong, planeWithPole, poleOf, vectorOf } from "..";

/** Readings as right-hand strike / dip: `270/20 065/15`. */
function fitOf(readings) {
  return fitAxes(
    readings.split(" ").map((reading) => {
      const [strike, dipAmount] = reading.split("/").map(Number);
      return poleOf({ dipAmount, dipDirection: strike + 90 });
    }),
  );
}

// The expected planes and lines are what mplstereonet's fit_pole and fit_girdle give.
test.each([
  ["gentle beds", "270/20 065/15 280/10 300/5", { dipAmount: 6, dipDirection: 26.5 }],
  [
    "steep beds, half of them overturned",
    "010/80 015/85 190/88 200/82 005/75 185/86",
    { dipAmount: 87.3, dipDirection: 100.8 },
  ],
])("the mean of %s is mplstereonet's", (_, readings, mean) => {
  const { pattern, axis } = fitOf(readings);
  expect([pattern, planeWithPole(axis)]).toEqual(["cluster", mean]);
});

test("the girdle and axis of a fold are mplstereonet's", () => {
  const { pattern, axis } = fitOf("270/20 334/15 270/80 270/78 100/45 095/70");
  expect([pattern, planeWithPole(axis), lineAlong(axis)]).toEqual([
    "girdle",
    { dipAmount: 87.4, dipDirection: 273.2 },
    { plunge: 2.6, trend: 93.2 },
  ]);
});

test("the limbs of a chevron fold meet in its axis", () => {
  const { axis } = fitOf("000/90 000/90 000/90 090/80 090/80 090/80");
  expect(lineAlong(axis)).toEqual({ plunge: 80, trend: 180 });
});

test("beds that all lean 10° from level have a spread of 10°", () => {
  expect(fitOf("000/10 090/10 180/10 270/10").spreadDeg).toBeCloseTo(10, 6);
});

test.each([
  ["two readings", "030/30 032/31", "too-few"],
  ["two readings on each limb", "000/40 002/42 180/40 182/38", "too-few"],
  ["the same reading five times", "030/30 030/30 030/30 030/30 030/30", "cluster"],
  ["one limb whose dip varies a little", "030/24 030/27 030/30 030/33 030/36 030/39", "cluster"],
  [
    "one limb, and a wrong end of the needle",
    "030/30 034/27 026/33 031/35 024/26 036/31 029/28 210/30",
    "cluster",
  ],
  ["three joint sets", "000/90 002/88 090/90 092/87 000/2 090/3", "scattered"],
  ["a steep dome", "000/50 060/50 120/50 180/50 240/50 300/50", "scattered"],
])("%s: %s are %s", (_, readings, pattern) => {
  expect(fitOf(readings).pattern).toBe(pattern);
});

test("any cylindrical fold gives back its axis", () => {
  const radians = Math.PI / 180;
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 75 }), fc.nat(359), (plunge, trend) => {
      // Along the axis, every bed's apparent dip is the plunge.
      const poles = [-85, -70, -40, 0, 40, 70, 85].map((offDeg) =>
        poleOf({
          dipDirection: trend + offDeg,
          dipAmount: Math.atan(Math.tan(plunge * radians) / Math.cos(offDeg * radians)) / radians,
        }),
      );
      expect(lineAlong(fitAxes(poles).axis)).toEqual({ plunge, trend });
    }),
    { seed: 1 },
  );
});

test("lines 110° apart are axes 70° apart", () => {
  const [west, east] = [vectorOf({ plunge: 30, trend: 270 }), vectorOf({ plunge: 40, trend: 90 })];
  expect(angleBetweenAxes(west, east)).toBeCloseTo(70, 6);
});
