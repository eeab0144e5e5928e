import { createStore } from "zustand/vanilla";
import type { Draft, Entry } from "../draft";

/**
 * - `refining`: the ten seconds in which a more accurate fix replaces the one taken.
 * - `listening`: those brought no fix, and the first to come will be taken.
 * - `checking`: Save is waiting for a fix to show that the user is still at the kept place.
 */
export type Locating = "idle" | "refining" | "listening" | "checking";

export type AfterSave = "close" | "another";

export interface FormState {
  /** Absent while the form is closed. */
  readonly entry?: Entry;
  readonly locating: Locating;
  readonly hasTriedSaving?: boolean;
  /** Set while a Save waits for a better position. */
  readonly waitingSave?: AfterSave;
  readonly isSaving?: boolean;
  /** The form has stepped aside, for a long press on the map. */
  readonly isPlacing?: boolean;
  /** Set while the form asks whether to discard: what to do if the user agrees. */
  readonly afterDiscard?: () => void;
  /** The record just saved by "Save and add another". */
  readonly savedName?: string;
  readonly news?: string;
  readonly error?: string;
  readonly photoError?: string;
}

export type FormStore = ReturnType<typeof createFormStore>;

export function createFormStore() {
  const store = createStore<FormState>(() => ({ locating: "idle" }));
  return {
    ...store,
    draft: () => store.getState().entry?.draft,

    /** Opens the form afresh, or with no entry closes it. */
    reset: (state: Partial<FormState> = {}) => store.setState({ locating: "idle", ...state }, true),

    /** A change by the user. */
    change(change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): void {
      const { entry } = store.getState();
      if (!entry) return;
      const draft = {
        ...entry.draft,
        ...(typeof change === "function" ? change(entry.draft) : change),
      };
      store.setState({ entry: { ...entry, draft } });
    },

    /** A value that the device fills in. In a new record it is not a change to ask about. */
    fillIn(change: Partial<Draft>): void {
      const { entry } = store.getState();
      if (!entry) return;
      const untouched = entry.draft.editing ? entry.untouched : { ...entry.untouched, ...change };
      store.setState({ entry: { draft: { ...entry.draft, ...change }, untouched } });
    },
  };
}
