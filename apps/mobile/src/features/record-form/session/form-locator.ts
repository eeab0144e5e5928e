import { observedTimeOf } from "@outcrop/geology";
import type { Fix, PositionTracker } from "@outcrop/mobile/location";
import { isDescribed } from "../draft";
import {
  checking,
  following,
  hasLeft,
  isInDoubt,
  isWorthWaiting,
  keepingInView,
  REFINE_MS,
  seeking,
  SETTLED,
  stepLocating,
  type Locating,
} from "../locating";
import { asManual, currentPlace, placeOfFix, type Place } from "../place";
import type { StoredForm } from "../stored-form";
import type { FormStore, OpenForm } from "./form-state";
import type { RecordSeries } from "./record-series";

/** A form that has stood blank for longer takes the time at which its reading is begun. */
const STALE_TIME_MS = 120_000;

const WALKED_NEWS = "You have moved on, so this record takes the new place.";
const RETYPED_NEWS = "You have moved on, so this record starts a new place. Check its type.";

/** Saving a blank form says that there is something here, too. */
const describes = (form: OpenForm) => isDescribed(form) || form.phase.name === "waiting";

export type FormLocator = ReturnType<typeof createFormLocator>;

/** Runs the machine in `locating.ts` on the GPS, the clock and the form. */
export function createFormLocator(
  form: FormStore,
  positions: PositionTracker,
  series: RecordSeries,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** A step changes the form, which would otherwise start another step in the middle of it. */
  let isStepping = false;

  /** A record has a station's letter only while it lies at that station. */
  function proposeName(): void {
    const draft = form.draft();
    if (draft?.station) form.propose({ name: series.nameFor(draft) });
  }

  function take(fix: Fix): void {
    form.fillIn({ place: placeOfFix(fix), typedPlace: undefined });
    proposeName();
  }

  function step(): void {
    const state = form.getState();
    if (!state || isStepping) return;
    const nowMs = Date.now();
    const { locating, taken, hasWalkedOn } = stepLocating(state.locating, {
      nowMs,
      fix: positions.currentFix(),
      lastKnownAtMs: positions.lastKnownAtMs(),
      isDescribed: describes(state),
    });

    clearTimeout(timer);
    if (locating.state === "seeking" || locating.state === "refining")
      timer = setTimeout(step, locating.sinceMs + REFINE_MS - nowMs);

    isStepping = true;
    if (taken) take(taken);
    if (hasWalkedOn) {
      form.propose({ time: observedTimeOf(new Date()), isTimeSet: false, ...series.nextPlace() });
      const hasSameType = form.draft()?.typeId === state.draft.typeId;
      form.update({ news: hasSameType ? WALKED_NEWS : RETYPED_NEWS, movedFrom: undefined });
    }
    isStepping = false;
    if (locating !== state.locating) form.update({ locating });
  }

  function keepTimeFresh(state: OpenForm | undefined, before: OpenForm | undefined): void {
    if (!state || !before || !describes(state) || describes(before)) return;
    const { time, isTimeSet } = state.draft;
    if (!isTimeSet && Math.abs(Date.now() - Date.parse(time.observedAt ?? "")) > STALE_TIME_MS)
      form.propose({ time: observedTimeOf(new Date()) });
  }

  /** For a blank form at the place of an earlier record. */
  const locatingAt = (place: Place): Locating =>
    place.source === "gps" ? following(place) : keepingInView(positions.currentFix() ?? place);

  return {
    proposeName,
    locatingAt,

    /** A station that the user picks counts as a GPS position only while the GPS puts them there. */
    placeChosen(place: Place): Place {
      const fix = positions.currentFix();
      return fix && !hasLeft(place, fix) ? place : asManual(place);
    },

    locatingAfterRestart(stored: StoredForm): Locating {
      const { place, typedPlace, editing } = stored.draft;
      const begunAtMs = Date.parse(stored.untouched.time.observedAt ?? "");
      if (editing || typedPlace) return SETTLED;
      if (!place) return seeking(Date.now(), begunAtMs);
      if (stored.isPlaceInDoubt) return checking(place, begunAtMs);
      if (isDescribed(stored)) return SETTLED;
      return place.source === "gps" ? following(place) : keepingInView(place);
    },

    /** The answer that the record belongs at the fix in question. */
    acceptFix(): void {
      const locating = form.getState()?.locating;
      if (locating?.state !== "asking") return;
      take(locating.fix);
      form.update({ locating: SETTLED });
    },

    /** The answer that the record belongs where it is. It also ends a wait for a better fix. */
    keepPlace(): void {
      const state = form.getState();
      if (!state || !currentPlace(state.draft)) return;
      const { locating, draft } = state;
      const isOwnFix = "isOwnFix" in locating && locating.isOwnFix;
      if (draft.place && isInDoubt(locating) && !isOwnFix)
        form.fillIn({ place: asManual(draft.place) });
      form.update({ locating: SETTLED });
    },

    holdsSave: (locating: Locating): boolean =>
      isInDoubt(locating) || (isWorthWaiting(locating) && !positions.tracking.getState().trouble),

    /** Listens until the returned function is called. */
    connect(): () => void {
      const stops = [
        positions.tracking.subscribe(step),
        form.subscribe(keepTimeFresh),
        form.subscribe(step),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
