import type { Fix } from "./position-source";

/**
 * Gives a function that puts each fix of one watch on the tablet's own clock. That clock drifts
 * over weeks offline, and would make every satellite-timed fix look stale. A fix is known to be
 * live, whatever its timestamp, when it follows the last by as long as the timestamps say.
 */
export function createSkewCorrector(): (fix: Fix) => Fix {
  let last = { takenAtMs: NaN, arrivedAtMs: NaN };
  return (fix) => {
    const arrivedAtMs = Date.now();
    const takenGapMs = fix.takenAtMs - last.takenAtMs;
    const isLive =
      Math.abs(arrivedAtMs - last.arrivedAtMs - takenGapMs) < Math.min(takenGapMs / 2, 1000);
    last = { takenAtMs: fix.takenAtMs, arrivedAtMs };
    return isLive ? { ...fix, takenAtMs: arrivedAtMs } : fix;
  };
}
