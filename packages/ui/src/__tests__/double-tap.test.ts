import { beforeEach, expect, test } from "@jest/globals";
import {
  acceptTap,
  noteOtherInput,
  noteTouchEnd,
  noteTouchStart,
} from "../components/double-tap/tap-history";

/** A finger rests for 80 ms. Says whether the control under it acts. */
function tap(timeMs, { x = 100, isRepeatable = false } = {}) {
  noteTouchStart({ x, y: 100, timeMs });
  noteTouchEnd({ x, y: 100, timeMs: timeMs + 80 });
  return acceptTap(isRepeatable);
}

const KEY = { isRepeatable: true };

beforeEach(noteOtherInput);

test.each([0, 120, 250, 400])("a second tap %i ms after the first does nothing", (gapMs) => {
  expect([tap(0), tap(80 + gapMs, { x: 115 })]).toEqual([true, false]);
});

test("a second tap counts after half a second, one target along, or after typing", () => {
  expect([tap(0), tap(580), tap(700, { x: 148 })]).toEqual([true, true, true]);
  noteOtherInput();
  expect(tap(800, { x: 148 })).toBe(true);
});

test("a tap where a drag began counts", () => {
  noteTouchStart({ x: 100, y: 100, timeMs: 0 });
  noteTouchEnd({ x: 100, y: 300, timeMs: 100 });
  expect(tap(200)).toBe(true);
});

test("steady tapping is not ignored for ever", () => {
  expect([0, 300, 600, 900].map((timeMs) => tap(timeMs))).toEqual([true, false, true, false]);
});

test("a digit takes every tap, and holds up no other control", () => {
  expect([tap(0, KEY), tap(150, KEY), tap(300, { x: 110 })]).toEqual([true, true, true]);
});

test("a digit that arrives under a double tap is not typed, but one beside the last tap is", () => {
  expect([tap(0), tap(200, KEY)]).toEqual([true, false]);
  expect([tap(1000), tap(1200, { ...KEY, x: 118 })]).toEqual([true, true]);
});
