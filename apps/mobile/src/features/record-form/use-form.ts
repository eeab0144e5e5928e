import { ATTRIBUTE_KEYS, parseTypedNumber } from "@outcrop/geology";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRecordTypes } from "../../state/record-types";
import type { Draft } from "./draft";
import { draftProblems, type FormInput } from "./draft-problems";
import { previewOf } from "./draft-values";
import { currentPlace } from "./place";
import { sideQuestion } from "./reading";
import type { FormSession } from "./session/form-session";
import type { OpenForm } from "./session/form-state";
import { shownInputs } from "./shown-inputs";

export const FormSessionContext = createContext<FormSession | undefined>(undefined);

export function useFormSession(): FormSession {
  const session = use(FormSessionContext);
  if (!session) throw new Error("No record form is in reach");
  return session;
}

function useIfOpen<Value>(select: (form: OpenForm) => Value): Value | undefined {
  return useStore(
    useFormSession().store,
    useShallow((form) => form && select(form)),
  );
}

export function useIsFormOpen(): boolean {
  return useIfOpen(() => true) ?? false;
}

export function useIsPlacing(): boolean {
  return useIfOpen(({ phase }) => phase.name === "placing") ?? false;
}

export function usePhase() {
  return useIfOpen(({ phase }) => phase);
}

/** The record in the form, as far as the map can draw it. */
export function useFormPreview() {
  const { typeOf } = useRecordTypes();
  const draft = useIfOpen((form) => form.draft);
  const place = draft && currentPlace(draft);
  if (!place) return undefined;
  return {
    plotted: { ...previewOf(draft, typeOf(draft.typeId)), lat: place.lat, lon: place.lon },
    replacesId: draft.editing && draft.recordId,
  };
}

export function useFormPlace() {
  return useIfOpen(({ draft }) => {
    const place = currentPlace(draft);
    return place && { lat: place.lat, lon: place.lon, isTyped: draft.typedPlace !== undefined };
  });
}

/**
 * Part of the state, for the components of an open form. Each takes only what it shows, so that
 * a key press renders the angles and nothing else.
 */
export function useOpenForm<Value>(select: (form: OpenForm) => Value): Value {
  // It is `undefined` only for a component that is about to unmount, and does not render again.
  return useIfOpen(select) as Value;
}

export function useDraft<Value>(select: (draft: Draft) => Value): Value {
  return useOpenForm(({ draft }) => select(draft));
}

export function useDraftType() {
  return useRecordTypes().typeOf(useDraft(({ typeId }) => typeId));
}

export function useShownInputs() {
  return shownInputs(
    useDraft(({ original, wantsAngles }) => ({ original, wantsAngles })),
    useDraftType(),
  );
}

/** An angle out of range, and a side to pick, show at once. Other problems wait for the first Save. */
function showsAtOnce(draft: Draft, input: FormInput): boolean {
  const key = ATTRIBUTE_KEYS.find((each) => each === input);
  return !!key && (Number.isFinite(parseTypedNumber(draft[key])) || !!sideQuestion(draft, key));
}

export function useProblems(inputs: readonly FormInput[]): string[] {
  const type = useDraftType();
  return useOpenForm((form) => {
    const due = inputs.filter((input) => form.refusals > 0 || showsAtOnce(form.draft, input));
    const problems = due.length > 0 ? draftProblems(form, type) : {};
    return due.flatMap((input) => problems[input]?.message ?? []);
  });
}

export function useProblem(input: FormInput): string | undefined {
  return useProblems([input])[0];
}
