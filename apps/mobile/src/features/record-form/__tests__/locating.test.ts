import { expect, test } from "@jest/globals";
import { distanceM, METRES_PER_DEGREE } from "@outcrop/geology";
import * as fc from "fast-check";
import { following, isInDoubt, seeking, SETTLED, stepLocating } from "../locating";

const WALKING_M_PER_S = 1.2;
const north = (metres) => ({ lat: 38 + metres / METRES_PER_DEGREE, lon: -109 });

/** A stretch of time in which the user stands or walks, with or without a signal. */
const stretch = fc.record({
  seconds: fc.constantFrom(1, 4, 9, 15, 45, 150, 400),
  isWalking: fc.boolean(),
  accuracyM: fc.constantFrom(undefined, undefined, 3, 4, 12),
  /** How far off each fix is, as a share of its accuracy. */
  error: fc.constantFrom(-1, 0, 0.5, 1),
});
const stretches = fc.array(stretch, { maxLength: 5 });

/** Lives through `before` with a blank form, begins a reading, and lives through `after`. */
function traverse(start, before, after) {
  let { locating, place } = start;
  let [nowMs, walkedM, lastKnownAtMs, fix] = [0, 0, undefined, undefined];
  const moves = [];

  function step(isDescribed) {
    const next = stepLocating(locating, { nowMs, fix, lastKnownAtMs, isDescribed });
    locating = next.locating;
    if (next.taken && isDescribed && place) moves.push({ nowMs, from: place, to: next.taken });
    place = next.taken ?? place;
  }
  function live({ seconds, isWalking, accuracyM, error }, isDescribed) {
    for (let second = 0; second < seconds; second++) {
      nowMs += 1000;
      if (isWalking) walkedM += WALKING_M_PER_S;
      fix = accuracyM && { ...north(walkedM + error * accuracyM), accuracyM, takenAtMs: nowMs };
      if (fix) lastKnownAtMs = nowMs;
      step(isDescribed);
    }
  }

  before.forEach((each) => live(each, false));
  const outcrop = { ...north(walkedM), atMs: nowMs, unseenMs: nowMs - lastKnownAtMs, place };
  step(true);
  after.forEach((each) => live(each, true));
  return { outcrop, place, moves, isAsking: isInDoubt(locating) };
}

const STATION = { ...north(0), accuracyM: 4 };
const anyStart = fc.constantFrom(
  { locating: seeking(0) },
  { locating: following(STATION), place: STATION },
);
const always = (start, check) =>
  fc.assert(
    fc.property(start, stretches, stretches, (...args) => check(traverse(...args))),
    { seed: 11, numRuns: 1000 },
  );

test("once a form with a place describes an outcrop, only a better fix within ten seconds moves it", () => {
  always(anyStart, ({ outcrop, moves }) => {
    for (const { nowMs, from, to } of outcrop.place ? moves : []) {
      expect(nowMs - outcrop.atMs).toBeLessThan(10_000);
      expect(to.accuracyM).toBeLessThan(from.accuracyM);
    }
  });
});

test("a place that is saved with no question is at the outcrop, or was until a brief dropout", () => {
  always(anyStart, ({ outcrop, place, isAsking }) => {
    if (!place || isAsking) return;
    const isOwnFixInDropout = place !== STATION && outcrop.unseenMs < 120_000;
    const unseenM = isOwnFixInDropout ? (outcrop.unseenMs / 1000) * WALKING_M_PER_S : 0;
    expect(distanceM(place, outcrop)).toBeLessThan(50 + unseenM);
  });
});

test("a user who stays at a station with a signal is asked nothing, and the station keeps its place", () => {
  const staying = stretches.map((all) => all.map((each) => ({ ...each, isWalking: false })));
  const signal = { seconds: 1, accuracyM: 4, error: 1 };
  fc.assert(
    fc.property(staying, staying, (before, after) => {
      const start = { locating: following(STATION), place: STATION };
      expect(traverse(start, before, [...after, signal])).toMatchObject({
        place: STATION,
        isAsking: false,
      });
    }),
    { seed: 11 },
  );
});

test("nothing moves or questions a place that the user set", () => {
  always(fc.constant({ locating: SETTLED, place: STATION }), (outcome) => {
    expect(outcome).toMatchObject({ place: STATION, isAsking: false });
  });
});
