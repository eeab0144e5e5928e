import { expect, test } from "@jest/globals";
import { formatAttribute, isSenseUnlikely, slipLineOf } from "..";

const fault = (strike, dipAmount, more) => ({
  dipDirection: (strike + 90) % 360,
  dipAmount,
  ...more,
});

test.each([
  [30, 60, 45, 56.6, 37.8],
  [30, 60, 90, 120, 60],
  [30, 60, 135, 183.4, 37.8],
  [350, 20, 100, 90.6, 19.7],
  [30, 60, 0, 30, 0],
  [30, 60, 180, 210, 0],
  [30, 90, 150, 210, 30],
  // The rakes of mplstereonet's tests, with the lines that it gives for them.
  [315, 40, 10, 322.7, 6.4],
  [135, 30, 160, 297.5, 9.8],
  [45, 80, 80, 89.6, 75.9],
  [210, 45, 170, 22.9, 7.1],
  [260, 20, 100, 0.6, 19.7],
  [100, 30, 30, 126.6, 14.5],
])("on %p / %p a rake of %p trends %p and plunges %p", (strike, dip, rake, trend, plunge) => {
  expect(slipLineOf(fault(strike, dip, { rake }))).toEqual({ trend, plunge });
});

test.each([
  [60, "normal", 45, "Normal, with a sinistral part"],
  [60, "normal", 135, "Normal, with a dextral part"],
  [60, "normal", 100, "Normal"],
  [60, "reverse", 45, "Reverse, with a dextral part"],
  [60, "reverse", 135, "Reverse, with a sinistral part"],
  [60, "dextral", 30, "Dextral, with a reverse part"],
  [60, "sinistral", 30, "Sinistral, with a normal part"],
  [60, "sinistral", 172, "Sinistral"],
  [90, "normal", undefined, "Down to the SE"],
  [90, "reverse", undefined, "Down to the NW"],
  [90, "dextral", 150, "Dextral, with a part down to the SE"],
])("striking 030 and dipping %p, %s with a rake of %p reads %p", (dip, sense, rake, words) => {
  expect(formatAttribute("sense", fault(30, dip, { sense, rake }), "strike-dip")).toBe(words);
});

test.each([
  ["normal", 5, true],
  ["reverse", 175, true],
  ["normal", 20, false],
  ["dextral", 88, true],
  ["dextral", 5, false],
])("%s with a rake of %p is unlikely: %p", (sense, rake, isUnlikely) => {
  expect(isSenseUnlikely({ sense, rake })).toBe(isUnlikely);
});

test.each([
  [90, "upright", "Top to the SE"],
  [90, "overturned", "Top to the NW"],
  [60, "overturned", "Overturned"],
])("a bed striking 030 and dipping %p, stored as %s, reads %p", (dip, wayUp, words) => {
  expect(formatAttribute("wayUp", fault(30, dip, { wayUp }), "strike-dip")).toBe(words);
});
