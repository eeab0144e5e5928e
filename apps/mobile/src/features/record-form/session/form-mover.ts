import type { LatLon } from "@outcrop/geology";
import type { PositionTracker } from "@outcrop/mobile/location";
import { isInDoubt, seeking, SETTLED, type Locating } from "../locating";
import {
  currentPlace,
  pressedPlaceAt,
  withTypedPlace,
  type Placed,
  type TypedPlace,
} from "../place";
import type { FormLocator } from "./form-locator";
import { EDITING, type FormStore } from "./form-state";

/** How long the map shows where a press landed, before a form that covers it comes back. */
const LANDING_MS = 1200;

/** The ways in which the user moves the open record. Each can be undone. */
export function createFormMover(form: FormStore, locator: FormLocator, positions: PositionTracker) {
  let landing: ReturnType<typeof setTimeout> | undefined;

  function moveTo({ place, typedPlace }: Placed, next: Locating): void {
    form.update(({ draft, locating, movedFrom }) => ({
      draft: { ...draft, place, typedPlace },
      locating: next,
      // Typing a first position passes through other places, and none of them is one to go back to.
      movedFrom:
        movedFrom ??
        ((typedPlace ? draft.place : currentPlace(draft)) && {
          place: draft.place,
          typedPlace: draft.typedPlace,
          locating,
        }),
    }));
    locator.proposeName();
  }

  function stopPlacing(): void {
    clearTimeout(landing);
    if (form.phase()?.name === "placing") form.enter(EDITING);
  }

  return {
    stopPlacing,
    enterManually: () => form.update({ wantsPlaceInputs: true }),
    pinPlaceInputs: (isPlacePinned: boolean) => form.update({ isPlacePinned }),

    startPlacing(): void {
      clearTimeout(landing);
      form.enter({ name: "placing" });
    },

    pressAt(pressed: LatLon): void {
      moveTo({ place: pressedPlaceAt(pressed) }, SETTLED);
      clearTimeout(landing);
      landing = setTimeout(stopPlacing, LANDING_MS);
    },

    /** Text that is back at the place's own settles nothing about that place. */
    typePlace(typed: TypedPlace): void {
      const state = form.getState();
      if (!state) return;
      const { draft, movedFrom } = state;
      const placed = withTypedPlace(draft, typed);
      const { locating } = movedFrom && movedFrom.place === draft.place ? movedFrom : state;
      form.update({ wantsPlaceInputs: true });
      moveTo(placed, placed.typedPlace ? SETTLED : locating);
    },

    /** The record keeps its place until a fix comes, unless nothing bore that place out. */
    reacquire(): void {
      const state = form.getState();
      if (!state) return;
      const { draft, locating } = state;
      const isUnproven = !draft.editing && (isInDoubt(locating) || locating.state === "following");
      positions.retry();
      form.update({ wantsPlaceInputs: false });
      moveTo(isUnproven ? {} : draft, seeking(Date.now()));
    },

    undoMove(): void {
      const movedFrom = form.getState()?.movedFrom;
      if (!movedFrom) return;
      moveTo(movedFrom, movedFrom.locating);
      form.update({ movedFrom: undefined, wantsPlaceInputs: false });
    },
  };
}
