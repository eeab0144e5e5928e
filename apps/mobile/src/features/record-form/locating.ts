/*
 * How a form gets its place, as a state machine. A blank form goes where the user goes. Once it
 * describes an outcrop, only the first ten seconds of refining, or the user, can move it.
 *
 *   seeking --10 s--> listening --a fix, long after the reading--> asking
 *      | a fix            | a fix                                   ^   ^
 *      v                  v                           a fix far off |   | described anew,
 *   refining <------------+                                         |   | far off
 *      | 10 s   ^ walked on       described, with no fix            |   |
 *      v        |             +---------------------------> checking    |
 *   following --+-------------+                                | a fix  |
 *                             | described, with a fix nearby   v nearby |
 *                             +---------------------------> keeping ----+
 */
import { distanceM, type LatLon } from "@outcrop/geology";
import type { Fix } from "@outcrop/mobile/location";

export const REFINE_MS = 10_000;
/** A first fix this soon after a reading was begun is still from its outcrop. */
const PROMPT_FIX_MS = 20_000;
/** A form's own fix stands through a loss of signal this long, as under an overhang. */
const DROPOUT_MS = 120_000;
/** Save does not wait for a fix better than this. */
const GOOD_ENOUGH_M = 20;
const WALKED_M = 30;
/** A place set by hand, such as a cliff across the valley, stays in view over a longer walk. */
const IN_VIEW_M = 200;

export interface Spot extends LatLon {
  readonly accuracyM?: number;
}

interface Tied {
  readonly at: Spot;
  /** The fix was taken for this form, and not for an earlier record or before a restart. */
  readonly isOwnFix: boolean;
}

export type Locating =
  /** No fix has any bearing on the place. */
  | { readonly state: "settled" }
  /** Waiting for a first fix: for the ten seconds that Save will wait too, and then for good. */
  | {
      readonly state: "seeking" | "listening";
      readonly sinceMs: number;
      readonly describedAtMs?: number;
    }
  | {
      readonly state: "refining";
      readonly sinceMs: number;
      readonly at: Spot;
      readonly wasDescribed: boolean;
    }
  | ({ readonly state: "following" } & Tied)
  /** Nothing shows that the user was at the place when the reading was begun. */
  | ({ readonly state: "checking"; readonly describedAtMs: number } & Tied)
  /** `at` is where the user stood, from which they may go `reachM` before a new reading. */
  | {
      readonly state: "keeping";
      readonly at: Spot;
      readonly reachM: number;
      readonly wasDescribed: boolean;
    }
  /** Only the user can say whether the record belongs at this fix. */
  | {
      readonly state: "asking";
      readonly fix: Fix;
      readonly lateMs?: number;
      readonly isOwnFix?: boolean;
    };

export const SETTLED: Locating = { state: "settled" };

export interface Moment {
  readonly nowMs: number;
  readonly fix?: Fix;
  /** When the user's position was last known. */
  readonly lastKnownAtMs?: number;
  readonly isDescribed: boolean;
}

export interface LocatingStep {
  readonly locating: Locating;
  /** The form's new place. */
  readonly taken?: Fix;
  readonly hasWalkedOn?: boolean;
}

export function seeking(sinceMs: number, describedAtMs?: number): Locating {
  return { state: "seeking", sinceMs, describedAtMs };
}

/** For a place that an earlier record's fix gave. */
export function following(at: Spot): Locating {
  return { state: "following", at, isOwnFix: false };
}

export function checking(at: Spot, describedAtMs: number): Locating {
  return { state: "checking", at, isOwnFix: false, describedAtMs };
}

/** For a blank form at a place that the user chose while standing at `at`. */
export function keepingInView(at: Spot): Locating {
  return { state: "keeping", at, reachM: IN_VIEW_M, wasDescribed: false };
}

function keeping(at: Spot): Locating {
  return { state: "keeping", at, reachM: WALKED_M, wasDescribed: true };
}

/** An accuracy is the radius that holds 68% of fixes, and 1.6 times that holds 95%. */
export function hasLeft(at: Spot, fix: Spot, reachM = WALKED_M): boolean {
  const errorM = 1.6 * Math.hypot(at.accuracyM ?? 0, fix.accuracyM ?? 0);
  return distanceM(at, fix) > Math.max(reachM, errorM);
}

const errorOf = ({ accuracyM = Infinity }: Spot) => accuracyM;

/** The clock may have been set back. */
const msBetween = (aMs: number, bMs = -Infinity) => Math.abs(aMs - bMs);

function latenessOf(nowMs: number, describedAtMs = nowMs): number | undefined {
  const lateMs = msBetween(nowMs, describedAtMs);
  return lateMs > PROMPT_FIX_MS ? lateMs : undefined;
}

function refiningFrom(fix: Fix, { nowMs, isDescribed }: Moment): LocatingStep {
  return {
    locating: { state: "refining", sinceMs: nowMs, at: fix, wasDescribed: isDescribed },
    taken: fix,
  };
}

/** Where nothing changes, the step has the very `locating` that it was given. */
export function stepLocating(locating: Locating, moment: Moment): LocatingStep {
  const { nowMs, fix, isDescribed } = moment;
  const goTo = (next: Locating) => stepLocating(next, moment);

  switch (locating.state) {
    case "seeking":
    case "listening": {
      const describedAtMs = isDescribed ? (locating.describedAtMs ?? nowMs) : undefined;
      const lateMs = latenessOf(nowMs, describedAtMs);
      if (fix)
        return lateMs
          ? goTo({ state: "asking", fix, lateMs, isOwnFix: true })
          : refiningFrom(fix, moment);
      if (describedAtMs !== locating.describedAtMs) return goTo({ ...locating, describedAtMs });
      if (locating.state === "seeking" && msBetween(nowMs, locating.sinceMs) >= REFINE_MS)
        return goTo({ ...locating, state: "listening" });
      break;
    }
    case "refining": {
      const { at, sinceMs, wasDescribed } = locating;
      if (msBetween(nowMs, sinceMs) >= REFINE_MS)
        return goTo(wasDescribed ? keeping(at) : { state: "following", at, isOwnFix: true });
      if (isDescribed && !wasDescribed) return goTo({ ...locating, wasDescribed: true });
      if (!fix || fix === at) break;
      if (hasLeft(at, fix) && !wasDescribed)
        return { ...refiningFrom(fix, moment), hasWalkedOn: true };
      const isSameOutcrop = !hasLeft(at, fix) || errorOf(at) > GOOD_ENOUGH_M;
      const isBetter = wasDescribed ? errorOf(fix) < errorOf(at) : errorOf(fix) <= errorOf(at);
      if (isSameOutcrop && isBetter) return { locating: { ...locating, at: fix }, taken: fix };
      break;
    }
    case "following": {
      const { at, isOwnFix } = locating;
      if (isDescribed) {
        const isBriefDropout =
          !fix && isOwnFix && msBetween(nowMs, moment.lastKnownAtMs) < DROPOUT_MS;
        return goTo(
          isBriefDropout ? keeping(at) : { ...locating, state: "checking", describedAtMs: nowMs },
        );
      }
      if (fix && hasLeft(at, fix)) return { ...refiningFrom(fix, moment), hasWalkedOn: true };
      break;
    }
    case "checking": {
      const { at, isOwnFix, describedAtMs } = locating;
      if (!fix) break;
      const lateMs = latenessOf(nowMs, describedAtMs);
      return goTo(hasLeft(at, fix) ? { state: "asking", fix, lateMs, isOwnFix } : keeping(at));
    }
    case "keeping": {
      if (isDescribed === locating.wasDescribed) break;
      if (isDescribed && fix && hasLeft(locating.at, fix, locating.reachM))
        return goTo({ state: "asking", fix });
      return goTo({ ...locating, wasDescribed: isDescribed });
    }
    case "asking": {
      if (!fix || fix === locating.fix) break;
      // The first fix is the nearest in time to the reading, so only a better one of that spot replaces it.
      const isBetter = errorOf(fix) < errorOf(locating.fix) && !hasLeft(locating.fix, fix);
      if (isBetter || !isDescribed) return goTo({ ...locating, fix });
      break;
    }
  }
  return { locating };
}

export function isInDoubt({ state }: Locating): boolean {
  return state === "checking" || state === "asking";
}

/** Whether a few seconds more are likely to give a better place. */
export function isWorthWaiting(locating: Locating): boolean {
  if (locating.state === "refining") return (locating.at.accuracyM ?? 0) > GOOD_ENOUGH_M;
  return locating.state === "seeking";
}
