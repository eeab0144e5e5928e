import { expect, test } from "@jest/globals";
import { symbolOf } from "@outcrop/geology";
import * as fc from "fast-check";
import {
  boxOutline,
  lineOutline,
  partingScale,
  symbolOutline,
  touches,
} from "../placement/outline";
import { TYPES } from "./support/ground";

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const symbol = fc
  .tuple(
    fc.constantFrom(...TYPES),
    between(0, 90),
    between(0, 719),
    fc.option(between(0, 180), { nil: undefined }),
  )
  .map(([type, steepness, halfDegrees, rake]) =>
    symbolOf(
      type,
      {
        dipAmount: steepness,
        plunge: steepness,
        dipDirection: halfDegrees / 2,
        trend: halfDegrees / 2,
        rake,
      },
      type.mark,
    ),
  );
const outline = fc.oneof(
  symbol.map(symbolOutline),
  fc.tuple(between(1, 220), between(1, 220)).map((size) => boxOutline(...size)),
  fc.tuple(between(-90, 90), between(-90, 90)).map((half) => lineOutline(...half, 2)),
);
const check = (...property) => fc.assert(fc.property(...property), { seed: 10, numRuns: 2000 });

test.each([
  [30, 0, 20 / 30],
  [0, -5, 10 / 5],
  [40, 40, 10 / 40],
])(
  "boxes of 20 by 10 that lie %p east and %p south of each other part at scale %p",
  (east, south, scale) => {
    expect(partingScale(boxOutline(20, 10), boxOutline(20, 10), east, south)).toBeCloseTo(scale, 9);
  },
);

test("two outlines part where the best of all 24 rulers first fits between them", () => {
  check(outline, outline, between(-80, 80), between(1, 80), (a, b, x, y) => {
    const scales = a.reach.flatMap((reach, step) => {
      const along = x * Math.sin((step * Math.PI) / 12) - y * Math.cos((step * Math.PI) / 12);
      return along > 0 ? (reach + b.reach[(step + 12) % 24]) / along : [];
    });
    const least = Math.min(...scales);
    expect(partingScale(a, b, x, y) / least).toBeCloseTo(1, 9);
    expect(partingScale(b, a, -x, -y) / least).toBeCloseTo(1, 9);
    fc.pre(Math.abs(least - 1) > 1e-9);
    expect(touches({ x: 0, y: 0, outline: a }, { x, y, outline: b })).toBe(least > 1);
  });
});

test("an outline holds its own symbol's number, whichever symbols were outlined before", () => {
  check(symbol, (geometry) => {
    fc.pre(!!geometry.dipLabel);
    const { xDp, yDp, widthDp, heightDp } = geometry.dipLabel;
    const edges = [heightDp / 2 - yDp, xDp + widthDp / 2, yDp + heightDp / 2, widthDp / 2 - xDp];
    const { reach } = symbolOutline(geometry);
    expect(edges.filter((edge, side) => reach[6 * side] <= edge)).toEqual([]);
  });
});
