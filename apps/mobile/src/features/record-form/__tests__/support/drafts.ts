import { BUILT_IN_TYPES, typeById } from "@outcrop/geology";
import { changedType, changedValue } from "../../draft-changes";
import { draftProblems } from "../../draft-problems";
import { recordOf } from "../../draft-values";
import { blankDraft, draftEditing } from "../../new-drafts";
import { currentPlace } from "../../place";

const custom = (id, symbol, ...labels) => ({
  id,
  kind: "custom",
  symbol,
  fields: labels.map((label, index) => ({ slot: index + 1, label, kind: "text" })),
});
const TYPES = [
  ...BUILT_IN_TYPES,
  custom("vein", "vein", "Mineral", "Width"),
  custom("sample", "sample", "Bag no", "Purpose", "Width"),
  custom("hinge", "hinge"),
];

export const NOW = "2027-06-14T15:05:00.000Z";
export const FORMATIONS = ["Mancos", "Dakota", "Morrison"].map((name) => ({ id: name, name }));
export const typeOf = (id) => typeById(TYPES, id);

export const BLANK = {
  ...blankDraft("new", false),
  name: "NR-002",
  place: { source: "gps", lat: 1, lon: 2 },
};

export const after = (draft, change, ...args) => ({ ...draft, ...change(draft, ...args) });
export const as = (typeId, draft = BLANK) => after(draft, changedType, typeOf(typeId), typeOf);
export const editing = (record, isMagnetic = false) =>
  draftEditing(record, typeOf(record.typeId), isMagnetic);

/** Angles go in key by key, over what was there. */
export function typed(draft, values) {
  const steps = Object.entries(values).flatMap(([key, text]) =>
    /^\d/.test(text) ? [...text].map((_, end) => [key, text.slice(0, end + 1)]) : [[key, text]],
  );
  return steps.reduce((last, step) => after(last, changedValue, ...step), draft);
}

export function saved(draft) {
  const formationsById = new Map(FORMATIONS.map((formation) => [formation.id, formation]));
  return recordOf(draft, currentPlace(draft), {
    areaId: "ridge",
    savedAt: NOW,
    typeOf,
    formationsById,
  });
}

export function problemsOf(draft) {
  const problems = draftProblems({ draft, untouched: BLANK }, typeOf(draft.typeId));
  return Object.values(problems).flatMap((problem) => problem?.message ?? []);
}
