/* What keeps a draft from being saved, and what only deserves a second look. */
import {
  ATTRIBUTE_KEYS,
  ATTRIBUTES,
  customKeyOf,
  FIELD_SLOTS,
  isSenseUnlikely,
  nameKey,
  notesProblem,
  recordProblems,
  senseWordsOf,
  slotLabelOf,
  type Problems,
  type RecordIndex,
  type RecordInput,
  type RecordType,
} from "@outcrop/geology";
import { fromKeys, type DraftPair } from "./draft";
import { customText, customValuesOf, previewOf } from "./draft-values";
import { PLACE_LABELS, placeProblems, type PlaceInput } from "./place";
import { declinationOf, looksLikeDirection, sideQuestion, typedMeasurement } from "./reading";
import { shownInputs } from "./shown-inputs";

export type FormInput = RecordInput | PlaceInput | "notes";

const ANY_PLACE = { lat: 0, lon: 0 };
/** A time is set to the minute, by a watch that may differ from the tablet's clock. */
const FUTURE_FROM_MS = 5 * 60_000;

/** All but those of the place, which a fix may still settle. */
export function inputProblems({ draft, untouched }: DraftPair, type: RecordType) {
  const { pairs, details, slots } = shownInputs(draft, type);
  const { name, photos } = draft;
  const typed = typedMeasurement(draft, [...pairs.flat(), ...details]);
  const problems: Problems<FormInput> = recordProblems(
    { name, photos, ...ANY_PLACE, ...typed, ...customValuesOf(draft, type) },
    type,
  );
  for (const [steepness] of pairs) {
    const message = `${ATTRIBUTES[steepness].label} has three digits`;
    if (looksLikeDirection(draft[steepness])) problems[steepness] ??= { code: "invalid", message };
  }
  for (const key of details) {
    const message = sideQuestion(draft, key);
    if (message) problems[key] ??= { code: "required", message };
  }
  for (const slot of slots) {
    problems[customKeyOf(slot)] ??= notesProblem(
      customText(draft, slot),
      customText(untouched, slot),
      slotLabelOf(type, slot),
    );
  }
  problems.notes = notesProblem(draft.notes, untouched.notes);
  return problems;
}

export function draftProblems(pair: DraftPair, type: RecordType): Problems<FormInput> {
  return { ...inputProblems(pair, type), ...placeProblems(pair.draft) };
}

/** Each problem stands beside its input, which may be scrolled out of sight. This points to them. */
export function pointerToProblems(pair: DraftPair, type: RecordType): string | undefined {
  const names: Record<string, string> = {
    ...fromKeys(Object.keys(PLACE_LABELS), () => "position"),
    ...fromKeys(ATTRIBUTE_KEYS, (key) => ATTRIBUTES[key].label.toLowerCase()),
    ...Object.fromEntries(FIELD_SLOTS.map((slot) => [customKeyOf(slot), slotLabelOf(type, slot)])),
  };
  const wrong = Object.entries(draftProblems(pair, type)).filter(([, problem]) => problem);
  const inputs = [...new Set(wrong.map(([input]) => names[input] ?? input))];
  return inputs.length > 0 ? `Not saved yet. Check the ${inputs.join(" and the ")}.` : undefined;
}

/** What is unusual but may be right. None of it holds up Save. */
export function draftHints(
  { draft, untouched }: DraftPair,
  type: RecordType,
  recordsByName: RecordIndex<string>,
): string[] {
  const observed = previewOf(draft, type);
  const { sense, upperFormationId, lowerFormationId } = observed;
  const { observedAt = "" } = draft.time;
  const hints = [
    draft.name !== untouched.name &&
      recordsByName.get(nameKey(draft.name)).some(({ id }) => id !== draft.recordId) &&
      `The name ${draft.name.trim()} is already in use.`,
    observedAt !== untouched.time.observedAt &&
      Date.parse(observedAt) > Date.now() + FUTURE_FROM_MS &&
      "The date and time are in the future.",
    upperFormationId !== undefined &&
      upperFormationId === lowerFormationId &&
      "Upper and lower are the same formation, so it is in contact with itself.",
    sense !== undefined &&
      isSenseUnlikely(observed) &&
      `This rake all but rules out slip that is ${senseWordsOf(sense, observed)}. Check the sense and the rake.`,
    declinationOf(draft)?.warning,
  ];
  return hints.filter((hint) => typeof hint === "string");
}
