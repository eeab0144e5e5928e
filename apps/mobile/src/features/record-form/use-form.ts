import { parseTypedNumber, type RecordInput } from "@outcrop/geology";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRecordTypes } from "../../state/record-types";
import type { Draft } from "./draft";
import { draftProblems, latLonOfPlace, previewOf } from "./draft-values";
import type { FormSession } from "./session/form-session";
import type { FormState } from "./session/form-state";

export const FormSessionContext = createContext<FormSession | undefined>(undefined);

export function useFormSession(): FormSession {
  const session = use(FormSessionContext);
  if (!session) throw new Error("No record form is in reach");
  return session;
}

export function useFormState<Key extends keyof FormState>(key: Key): FormState[Key] {
  return useStore(useFormSession().store, (state) => state[key]);
}

/**
 * Part of the draft, for the components of an open form. Each takes only what it shows, so that
 * a key press renders the angles and nothing else.
 */
export function useDraft<Value>(select: (draft: Draft) => Value): Value {
  // When the form closes this runs once more, for a component that is about to unmount.
  return useStore(
    useFormSession().store,
    useShallow(({ entry }) => entry && select(entry.draft)),
  ) as Value;
}

export function useDraftType() {
  return useRecordTypes().typeOf(useDraft(({ typeId }) => typeId));
}

/** An angle out of range shows as it is typed. Other problems wait for the first Save. */
export function useProblem(input: RecordInput): string | undefined {
  const type = useDraftType();
  const hasTriedSaving = useFormState("hasTriedSaving");
  return useDraft((draft) => {
    const isTypedAngle =
      (input === "dipAmount" || input === "dipDirection") &&
      Number.isFinite(parseTypedNumber(draft[input]));
    return hasTriedSaving || isTypedAngle ? draftProblems(draft, type)[input]?.message : undefined;
  });
}

export function useIsFormOpen(): boolean {
  return useStore(useFormSession().store, ({ entry }) => entry !== undefined);
}

export function useIsPlacing(): boolean {
  return useFormState("isPlacing") === true;
}

/** The record in the form, as far as the map can draw it. */
export function useFormPreview() {
  const { typeOf } = useRecordTypes();
  const draft = useFormState("entry")?.draft;
  if (!draft || !latLonOfPlace(draft.place)) return undefined;
  return {
    plotted: previewOf(draft, typeOf(draft.typeId)),
    replacesId: draft.editing && draft.recordId,
  };
}

export function useFormPlace() {
  return useStore(
    useFormSession().store,
    useShallow(({ entry }) => {
      const at = entry && latLonOfPlace(entry.draft.place);
      return at && { lat: at.lat, lon: at.lon, isTyped: entry.draft.place.source === "manual" };
    }),
  );
}
