import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { gridCellOf, gridCellsAround } from "..";
import { distanceM } from "../../distance";

const within = (reachDeg) =>
  fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((share) => (share * reachDeg) / 1000);

test.each([
  ["Utah", 38.7, -109.5, 0.003],
  ["the equator at Greenwich", 0, 0, 0.003],
  ["Fiji, across the antimeridian", -16.8, 180, 0.003],
  ["Svalbard", 79, 12, 0.015],
  ["the South Pole", -89.997, 0, 180],
])("in %s, the cells round a place hold all that is within 300 m", (_, lat, lon, lonReachDeg) => {
  const place = fc
    .tuple(within(0.003), within(lonReachDeg))
    .map(([north, east]) => ({ lat: lat + north, lon: ((lon + east + 540) % 360) - 180 }));
  const pairs = fc
    .sample(fc.tuple(place, place), { seed: 16, numRuns: 2000 })
    .filter(([one, other]) => distanceM(one, other) <= 300);
  expect(pairs.length).toBeGreaterThan(200);
  expect(pairs.filter(([one, other]) => !gridCellsAround(one).includes(gridCellOf(other)))).toEqual(
    [],
  );
});

test("they hold nothing a kilometre away", () => {
  const cells = gridCellsAround({ lat: 38.7, lon: -109.5 });
  expect(cells).not.toContain(gridCellOf({ lat: 38.709, lon: -109.5 }));
  expect(cells).not.toContain(gridCellOf({ lat: 38.7, lon: -109.5115 }));
});
