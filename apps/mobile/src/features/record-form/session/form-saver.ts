import {
  firstProblem,
  instantAfter,
  isSamePlace,
  stationAt,
  type OutcropRecord,
} from "@outcrop/geology";
import { isStorageFull, logError } from "@outcrop/mobile/errors";
import { messageOf } from "../../../lib/error-message";
import { recordById } from "../../../state/area-data";
import type { OpenArea, Undoable } from "../../../state/open-area";
import type { Draft } from "../draft";
import { inputProblems } from "../draft-problems";
import { recordOf, type TypeOf } from "../draft-values";
import { currentPlace, positionAt, type Place } from "../place";
import type { FormLocator } from "./form-locator";
import {
  EDITING,
  hasAnythingToLose,
  type AfterSave,
  type FormStore,
  type OpenForm,
} from "./form-state";

const EDITED_SINCE = "Not saved yet, as you went on editing. Press Save when you are done.";

export interface SaveOutcome {
  readonly draft: Draft;
  readonly record: OutcropRecord;
  readonly undo: Undoable["undo"];
  readonly after: AfterSave;
}

interface SaverParts {
  readonly form: FormStore;
  readonly locator: FormLocator;
  readonly opened: OpenArea;
  readonly typeOf: TypeOf;
  readonly onSaved: (outcome: SaveOutcome) => void;
  readonly onNothingToSave: () => void;
}

/** The form that "Save and add another" opened, with nothing added. */
function isUnwanted(state: OpenForm): boolean {
  return state.savedName !== undefined && !hasAnythingToLose(state);
}

export function createFormSaver({ form, locator, opened, typeOf, ...events }: SaverParts) {
  function fail(error: unknown, after: AfterSave): void {
    logError("Saving a record", error);
    const retry = isStorageFull(error) ? after : undefined;
    form.enter({ name: "not-saved", reason: `Not saved. ${messageOf(error)}`, retry });
  }

  /** `others` move to the record's place, in the same change. */
  async function store(after: AfterSave, others: readonly OutcropRecord[] = []): Promise<void> {
    const draft = form.draft();
    const place = draft && currentPlace(draft);
    if (!place) return;
    form.enter({ name: "saving" });
    const { lastEntered, formationsById } = opened.data.getState();
    // Stamps keep the order of saving even when the clock has been set back.
    const savedAt = instantAfter(draft.editing?.updatedAt ?? lastEntered?.createdAt);
    const areaId = opened.area.id;
    try {
      await opened.saveRecord(
        recordOf(draft, place, { areaId, savedAt, typeOf, formationsById }),
        (record, undo) => events.onSaved({ draft, record, undo, after }),
        others.map((other) => ({ ...other, ...positionAt(place), updatedAt: savedAt })),
      );
    } catch (error) {
      fail(error, after);
    }
  }

  /** The rest of the station that an edited record is about to leave. */
  function leftBehind({ recordId }: Draft, place: Place): OutcropRecord[] {
    const data = opened.data.getState();
    const stored = recordById(data, recordId);
    if (!stored || isSamePlace(stored, place)) return [];
    return stationAt(data.stations, stored).filter(({ id }) => id !== recordId);
  }

  /** Takes a waiting Save as far as it can go. */
  function proceed(): void {
    const state = form.getState();
    if (state?.phase.name !== "waiting" || state.busyInputs.length > 0) return;
    const { draft, phase, locating, refusals } = state;
    if (isUnwanted(state)) return save(phase.after);
    const isValid = !firstProblem(inputProblems(state, typeOf(draft.typeId)));
    if (isValid && locator.holdsSave(locating)) return;
    const place = currentPlace(draft);
    if (!isValid || !place)
      return form.update({ phase: EDITING, refusals: refusals + 1, isPlacePinned: !place });
    const others = leftBehind(draft, place);
    if (others.length > 0) form.enter({ name: "asking-to-move", others });
    else void store(phase.after);
  }

  function save(after: AfterSave): void {
    const state = form.getState();
    if (!state || state.phase.name === "saving") return;
    if (!isUnwanted(state)) form.enter({ name: "waiting", after });
    else if (after === "close") events.onNothingToSave();
    else form.enter(EDITING);
  }

  return {
    save,
    proceed,

    answerMove(movesOthers: boolean): void {
      const phase = form.phase();
      if (phase?.name === "asking-to-move") void store("close", movesOthers ? phase.others : []);
    },

    async freeStorageAndSave(freeStorage: () => Promise<void>): Promise<void> {
      const phase = form.phase();
      if (phase?.name !== "not-saved" || !phase.retry) return;
      form.enter({ name: "saving" });
      try {
        await freeStorage();
        form.enter({ name: "waiting", after: phase.retry });
      } catch (error) {
        fail(error, phase.retry);
      }
    },

    /**
     * Makes an action of the user's safe beside Save. A wait could end on a half-typed value or
     * behind the camera, so the action calls it off. Once the record is being written, it is too late.
     */
    asEdit<Args extends unknown[], Result>(action: (...args: Args) => Result) {
      return (...args: Args): Result | undefined => {
        const phase = form.phase();
        if (phase?.name === "waiting") form.enter({ name: "not-saved", reason: EDITED_SINCE });
        return phase?.name === "saving" ? undefined : action(...args);
      };
    },
  };
}
