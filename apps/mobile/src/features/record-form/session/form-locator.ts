import { distanceM, observedTimeOf, type LatLon } from "@outcrop/geology";
import type { Fix, PositionTracker } from "@outcrop/mobile/location";
import { hasObservation } from "../draft";
import type { FormStore, Locating } from "./form-state";

const REFINE_MS = 10_000;
/** Save does not wait for a fix better than this. */
const GOOD_ENOUGH_M = 20;
const WALKED_M = 30;

const WALKED_NEWS = "You have moved on, so this record takes the new place and time.";

export type FormLocator = ReturnType<typeof createFormLocator>;

/** Keeps the form's place in step with the GPS. */
export function createFormLocator(form: FormStore, positions: PositionTracker) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** The most accurate fix since the form last asked for one. */
  let best: Fix | undefined;
  /**
   * Where the user stood when the form got its place. It is dropped at the first fix after they
   * begin to describe the outcrop; until then, walking away takes the form along.
   */
  let stoodAt: LatLon | undefined;

  function enter(locating: Locating, whenTimeIsUp?: () => Locating): void {
    clearTimeout(timer);
    if (whenTimeIsUp) timer = setTimeout(() => enter(whenTimeIsUp()), REFINE_MS);
    form.setState({ locating });
  }

  const refine = () => enter("refining", () => (best ? "idle" : "listening"));

  function take(fix: Fix): void {
    best = fix;
    form.fillIn({ place: { source: "gps", lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM } });
  }

  function consider(): void {
    const fix = positions.currentFix();
    const { entry, locating } = form.getState();
    if (!fix || !entry) return;
    // A poor fix wanders, so it has to be further off than its own error.
    const hasWalked =
      stoodAt !== undefined &&
      distanceM(stoodAt, fix) > Math.max(WALKED_M, fix.accuracyM ?? 0, best?.accuracyM ?? 0);
    const isWanted = locating === "refining" || locating === "listening";
    const isBetter =
      isWanted && fix !== best && (fix.accuracyM ?? Infinity) <= (best?.accuracyM ?? Infinity);

    if (hasObservation(entry) || entry.draft.editing) stoodAt = undefined;
    else if (hasWalked || isBetter) stoodAt = fix;

    if (hasWalked || isBetter) take(fix);
    if (hasWalked) {
      form.fillIn({ time: observedTimeOf(new Date()) });
      form.setState({ news: WALKED_NEWS });
    }
    if (hasWalked || locating === "listening") refine();
    else if (locating === "checking") enter("idle");
  }

  function hold(): void {
    best = stoodAt = undefined;
    enter("idle");
  }

  return {
    /** Leaves the place as it is, whatever fixes come. */
    hold,

    /** Takes the current fix at once, and the most accurate of the next ten seconds. */
    acquire(): void {
      best = stoodAt = undefined;
      refine();
      consider();
    },

    /** Keeps the place for as long as the user stays near `start`. */
    keepNear(start: LatLon | undefined): void {
      hold();
      stoodAt = start;
      consider();
    },

    /** After the screen has been off, a kept place is not saved until a fix has vouched for it. */
    checkBeforeSaving(): void {
      if (!stoodAt || positions.currentFix() || form.getState().locating !== "idle") return;
      enter("checking", () => {
        stoodAt = undefined;
        return "idle";
      });
    },

    isWorthWaitingFor(): boolean {
      const { locating } = form.getState();
      if (positions.tracking.getState().trouble) return false;
      return (
        locating === "checking" ||
        (locating === "refining" && (!best || (best.accuracyM ?? 0) > GOOD_ENOUGH_M))
      );
    },

    /** Listens until the returned function is called. */
    connect(): () => void {
      const stops = [
        positions.tracking.subscribe(consider),
        form.subscribe(({ entry }) => stoodAt && entry && hasObservation(entry) && consider()),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
