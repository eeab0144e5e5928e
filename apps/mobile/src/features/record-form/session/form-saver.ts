import { firstProblem, type OutcropRecord, type RecordType } from "@outcrop/geology";
import { messageOf } from "../../../lib/error-message";
import type { OpenArea } from "../../../state/open-area";
import { isChanged } from "../draft";
import { draftProblems, recordOf } from "../draft-values";
import type { FormLocator } from "./form-locator";
import type { FormPhotos } from "./form-photos";
import type { AfterSave, FormStore } from "./form-state";

/** The second tap of a double tap on "Save and add another" must not save the blank form. */
const DOUBLE_TAP_MS = 700;

const EDITED_SINCE = "Not saved yet, as you went on editing. Press Save when you are done.";

interface SaverParts {
  readonly form: FormStore;
  readonly locator: FormLocator;
  readonly photos: FormPhotos;
  readonly opened: OpenArea;
  readonly typeOf: (typeId: string) => RecordType;
  readonly onSaved: (record: OutcropRecord, after: AfterSave) => void;
}

export function createFormSaver({ form, locator, photos, opened, typeOf, onSaved }: SaverParts) {
  let lastTapAtMs = -Infinity;

  async function store(after: AfterSave): Promise<void> {
    const typed = form.draft();
    if (!typed) return;
    form.setState({ isSaving: true, waitingSave: undefined, error: undefined });
    await photos.settled();
    const draft = { ...typed, photos: form.draft()?.photos ?? typed.photos };
    const type = typeOf(draft.typeId);
    if (firstProblem(draftProblems(draft, type)))
      return form.setState({ isSaving: false, hasTriedSaving: true });
    try {
      const record = recordOf(draft, type, opened.area.id, new Date());
      await opened.saveRecord(record, (saved) => onSaved(saved, after));
    } catch (error) {
      form.setState({ isSaving: false, error: `Not saved. ${messageOf(error)}` });
    }
  }

  function saveNow(): void {
    const { waitingSave } = form.getState();
    if (waitingSave) void store(waitingSave);
  }

  function save(after: AfterSave): void {
    const { entry, isSaving } = form.getState();
    if (!entry || isSaving) return;
    const problems = draftProblems(entry.draft, typeOf(entry.draft.typeId));
    const isOtherwiseValid = !firstProblem({ ...problems, lat: undefined, lon: undefined });
    if (isOtherwiseValid) locator.checkBeforeSaving();
    if (isOtherwiseValid && locator.isWorthWaitingFor())
      form.setState({ waitingSave: after, error: undefined });
    else void store(after);
  }

  return {
    save: () => save("close"),

    /** The time is the tap's own: a busy tablet can hear of it much later. */
    saveAndAddAnother(tapAtMs: number): void {
      const { entry } = form.getState();
      const isSecondTap = tapAtMs - lastTapAtMs < DOUBLE_TAP_MS;
      lastTapAtMs = tapAtMs;
      if (!isSecondTap || (entry && isChanged(entry))) save("another");
    },

    /** Ends a Save's wait for a better position. */
    saveNow,

    /** A wait could end on a half-typed value or behind the camera, so an edit calls it off. */
    endingWait<Args extends unknown[], Result>(edit: (...args: Args) => Result) {
      return (...args: Args): Result => {
        if (form.getState().waitingSave)
          form.setState({ waitingSave: undefined, error: EDITED_SINCE });
        return edit(...args);
      };
    },

    /** Call on every change of the form or the GPS. */
    saveIfWaitIsOver(): void {
      if (!locator.isWorthWaitingFor()) saveNow();
    },
  };
}
