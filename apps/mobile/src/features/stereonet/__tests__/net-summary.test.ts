import { expect, test } from "@jest/globals";
import { BUILT_IN } from "@outcrop/geology";
import { vectorOf } from "@outcrop/geology/stereonet";
import { netFiguresOf } from "../net-summary";

const axis = vectorOf({ plunge: 20.2, trend: 359.7 });

test.each([
  ["girdle", "poles", "strike-dip", "Fold axis 20 → 000; Best-fit circle 090 / 70 S; Spread ±4°"],
  ["cluster", "poles", "dip-direction", "Mean plane 180 / 70; Spread ±4°"],
  ["cluster", "lines", "strike-dip", "Mean line 20 → 000; Spread ±4°"],
  ["girdle", "slip lines", "strike-dip", "Best-fit plane 090 / 70 S; Spread ±4°"],
])("a %s of %s reads, in %s notation: %s", (pattern, plots, notation, text) => {
  const figures = netFiguresOf(
    { pattern, axis, spreadDeg: 4.4 },
    { type: BUILT_IN.bedding, plots },
    notation,
  );
  expect(figures.map(({ label, value }) => `${label} ${value}`).join("; ")).toBe(text);
});

test("two sets of joints have an intersection, and no fold axis", () => {
  const fit = { pattern: "girdle", axis, spreadDeg: 4 };
  const [first] = netFiguresOf(fit, { type: BUILT_IN.joint, plots: "poles" }, "strike-dip");
  expect(first).toEqual({ label: "Intersection", value: "20 → 000" });
});
