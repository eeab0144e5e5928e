import { logError } from "@outcrop/mobile/errors";
import { AppState } from "react-native";
import { shallow } from "zustand/shallow";
import { messageOf } from "../../../lib/error-message";
import type { OpenArea } from "../../../state/open-area";
import { isChanged } from "../draft";
import { isInDoubt } from "../locating";
import { storedFormSchema, type StoredForm } from "../stored-form";
import type { FormStore, OpenForm } from "./form-state";

const KEEP_WITHIN_MS = 250;
const ANOTHER_IS_OPEN = "Save or cancel the open form first.";

function storedFormOf({ draft, untouched, locating }: OpenForm): StoredForm {
  return { draft, untouched, isPlaceInDoubt: isInDoubt(locating) };
}

export type DraftKeeper = ReturnType<typeof createDraftKeeper>;

/** Keeps a changed form on disk, so that a crash or a force-quit loses nothing. */
export function createDraftKeeper(form: FormStore, { drafts, getRecord }: OpenArea) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let kept: StoredForm | undefined;

  /** Says whether the disk now has the form as it is. */
  async function keepNow({ evenIfUntouched = false } = {}): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    const state = form.getState();
    const isKeptAlready = kept?.draft.recordId === state?.draft.recordId;
    const isWorthKeeping = state && (evenIfUntouched || isKeptAlready || isChanged(state));
    const wanted = isWorthKeeping ? storedFormOf(state) : undefined;
    if (shallow(wanted, kept)) return true;
    const before = kept;
    kept = wanted;
    try {
      const photoUris = wanted?.draft.photos.map(({ localUri }) => localUri);
      await (photoUris ? drafts.save({ form: wanted, photoUris }) : drafts.delete());
      if (form.getState()?.draftError) form.update({ draftError: undefined });
      return true;
    } catch (error) {
      logError("Keeping the open form", error);
      if (kept === wanted) kept = before;
      const draftError = `This form is not being kept as you type. ${messageOf(error)}`;
      if (wanted) form.update({ draftError });
      return false;
    }
  }

  return {
    keepNow,

    /**
     * The form that was open when the app last stopped, unless its Save had gone through. If it
     * cannot be read this throws, and the form stays on disk for the next try.
     */
    async recover(): Promise<StoredForm | undefined> {
      if (form.getState()) throw new Error(ANOTHER_IS_OPEN);
      const file = await drafts.get();
      if (!file) return undefined;
      const { data: stored, error } = storedFormSchema.safeParse(file.form);
      if (error) {
        await drafts.setAside();
        throw error;
      }
      const { recordId, editing } = stored.draft;
      const record = await getRecord(recordId);
      if (form.getState()) {
        await drafts.setAside();
        throw new Error(ANOTHER_IS_OPEN);
      }
      if (record === undefined || record.updatedAt === editing?.updatedAt) return (kept = stored);
      await drafts.delete();
      return undefined;
    },

    /** Keeps the draft until the returned function is called. */
    connect(): () => void {
      const appState = AppState.addEventListener("change", () => void keepNow());
      const unsubscribe = form.subscribe((state, before) => {
        if (state?.draft !== before?.draft || state?.locating !== before?.locating)
          timer ??= setTimeout(keepNow, KEEP_WITHIN_MS);
      });
      return () => {
        appState.remove();
        unsubscribe();
        void keepNow();
      };
    },
  };
}
