import type { OutcropRecord, Photo } from "@outcrop/geology";
import { createStore } from "zustand/vanilla";
import { isChanged, type Draft, type DraftPair } from "../draft";
import type { DraftChange } from "../draft-changes";
import { SETTLED, type Locating } from "../locating";
import type { Placed } from "../place";

export type AfterSave = "close" | "another";

export type Phase =
  | { readonly name: "editing" }
  /** The form has stepped aside, for a long press on the map. */
  | { readonly name: "placing" }
  /** Save was pressed, and goes on once the inputs are at rest and the place is settled. */
  | { readonly name: "waiting"; readonly after: AfterSave }
  | { readonly name: "asking-to-move"; readonly others: readonly OutcropRecord[] }
  | { readonly name: "saving" }
  /** `retry` is set when freeing storage may let the same Save through. */
  | { readonly name: "not-saved"; readonly reason: string; readonly retry?: AfterSave }
  | { readonly name: "asking-to-discard"; readonly onDiscarded: () => void };

export const EDITING: Phase = { name: "editing" };

export interface OpenForm extends DraftPair {
  readonly phase: Phase;
  readonly locating: Locating;
  /** Inputs whose value is still on its way: a turning wheel, or a photo being taken. */
  readonly busyInputs: readonly string[];
  /** How often Save has found problems. Most of them show only from the first time. */
  readonly refusals: number;
  /** The user asked for the position's inputs. */
  readonly wantsPlaceInputs?: boolean;
  /** They stand above Save, even if that covers the keypad. */
  readonly isPlacePinned?: boolean;
  /** Where the record lay before the user moved it. */
  readonly movedFrom?: Placed & { readonly locating: Locating };
  /** What Undo can bring back, the latest last. Their files stay until the form closes. */
  readonly removedPhotos: readonly { readonly photo: Photo; readonly index: number }[];
  /** The record just saved by "Save and add another". */
  readonly savedName?: string;
  readonly news?: string;
  readonly draftError?: string;
  readonly photoError?: string;
}

export function hasAnythingToLose(form: OpenForm): boolean {
  return form.busyInputs.length > 0 || isChanged(form);
}

export type FormStore = ReturnType<typeof createFormStore>;

/** The state is `undefined` while the form is closed, and every change is then ignored. */
export function createFormStore() {
  const { setState, ...readable } = createStore<OpenForm | undefined>(() => undefined);

  function update(change: Partial<OpenForm> | ((form: OpenForm) => Partial<OpenForm>)): void {
    setState(
      (form) => form && { ...form, ...(typeof change === "function" ? change(form) : change) },
      true,
    );
  }

  /** A value that the app fills in. In a new record it is not a change to ask about. */
  function fillIn(change: DraftChange): void {
    update(({ draft, untouched }) => ({
      draft: { ...draft, ...change },
      untouched: draft.editing ? untouched : { ...untouched, ...change },
    }));
  }

  return {
    ...readable,
    readable,
    update,
    fillIn,
    draft: () => readable.getState()?.draft,
    phase: () => readable.getState()?.phase,
    enter: (phase: Phase) => update({ phase }),
    close: () => setState(undefined, true),

    open(draft: Draft, rest?: Partial<OpenForm>): void {
      const start = {
        phase: EDITING,
        locating: SETTLED,
        busyInputs: [],
        refusals: 0,
        removedPhotos: [],
      };
      setState({ draft, untouched: draft, ...start, ...rest }, true);
    },

    /** A change by the user. */
    change: (change: (draft: Draft) => DraftChange) =>
      update(({ draft }) => ({ draft: { ...draft, ...change(draft) } })),

    /** Fills in only those values that the user has left alone. */
    propose(change: DraftChange): void {
      const form = readable.getState();
      const isLeftAlone = (key: keyof Draft) =>
        JSON.stringify(form?.draft[key]) === JSON.stringify(form?.untouched[key]);
      const proposals = Object.entries(change).filter(([key]) => isLeftAlone(key as keyof Draft));
      fillIn(Object.fromEntries(proposals));
    },

    setBusy: (input: string, isBusy: boolean) =>
      update(({ busyInputs }) => ({
        busyInputs: [...busyInputs.filter((other) => other !== input), ...(isBusy ? [input] : [])],
      })),
  };
}
