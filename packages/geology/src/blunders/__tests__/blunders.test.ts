import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { blunderTurnOf, neighboursOf } from "..";

const plane = (dipAmount, dipDirection) => ({ dipAmount, dipDirection });
const LIMB = [plane(42, 301), plane(38, 296), plane(45, 305)];

test.each([
  ["its strike", 212, 90],
  ["the wrong end of the needle", 122, 180],
  ["the other end of its strike", 32, 270],
  ["its dip direction", 302, undefined],
  ["a direction that no turn explains", 255, undefined],
])("among beds dipping toward 301, a bed typed with %s, %p, is turned by %p", (_, typed, turn) => {
  expect(blunderTurnOf(plane(40, typed), LIMB)).toBe(turn);
});

test.each([
  ["there are only two neighbours", plane(40, 122), LIMB.slice(1)],
  ["one neighbour is on the same limb", plane(40, 122), [...LIMB, plane(44, 118)]],
  ["the dip differs too", plane(75, 122), LIMB],
  ["the beds are all but flat", plane(4, 122), [plane(4, 301), plane(5, 300), plane(3, 303)]],
  ["steep beds roll past the vertical", plane(87, 122), Array(3).fill(plane(86, 301))],
])("nothing is queried when %s", (_, typed, neighbours) => {
  expect(blunderTurnOf(typed, neighbours)).toBeUndefined();
});

test("the neighbours are the nearest five measured beds within 300 m", () => {
  // A thousandth of a degree of latitude is 111 m.
  const at = (thousandths, dipAmount) => ({
    lat: thousandths / 1000,
    lon: 0,
    dipAmount,
    dipDirection: 0,
  });
  const dipsNear = (...beds) => neighboursOf({ lat: 0, lon: 0 }, beds).map((bed) => bed.dipAmount);
  expect(dipsNear(at(2.8, 1), at(2.6, 2), at(0, undefined), at(-1, 3))).toEqual([3, 2]);
  expect(dipsNear(...[1, 2, 3, 4, 5, 6].map((dip) => at(1, dip)))).toEqual([6, 5, 4, 3, 2]);
});

test("of beds scattered by 20° either way, under 2% are queried, and most blunders are", () => {
  const scatter = fc.noBias(fc.integer({ min: -20, max: 20 }));
  const bed = fc.tuple(scatter, scatter).map(([dip, turn]) => plane(50 + dip / 2, 200 + turn));
  const outcrops = fc.sample(fc.array(bed, { minLength: 6, maxLength: 6 }), {
    seed: 16,
    numRuns: 500,
  });
  const turnsAfter = (slipDeg) =>
    outcrops.map(([{ dipAmount, dipDirection }, ...others]) =>
      blunderTurnOf(plane(dipAmount, dipDirection + slipDeg), others),
    );
  expect(turnsAfter(0).filter(Boolean).length).toBeLessThan(10);
  expect(turnsAfter(-90).filter((turn) => turn === 90).length).toBeGreaterThan(350);
});
