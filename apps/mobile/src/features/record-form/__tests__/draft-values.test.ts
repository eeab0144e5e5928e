import { expect, test } from "@jest/globals";
import { BUILT_IN } from "@outcrop/geology";
import { changedCustom, changedType, previewOf, recordOf } from "../draft-values";
import { afterKey, BACKSPACE } from "../keypad-entry";
import { draftAfter, draftDuplicating, draftEditing } from "../new-drafts";

const now = new Date("2027-06-14T15:05:00Z");
const fresh = { recordId: "new", name: "NR-002", now };
const blank = draftAfter(undefined, fresh, { source: "gps", lat: 1, lon: 2 });
const saved = (draft, type = BUILT_IN[draft.typeId]) => recordOf(draft, type, "ridge", now);
const retyped = (draft, typeId) => ({ ...draft, ...changedType(draft, typeId) });

const IMPORTED = {
  id: "7",
  areaId: "ridge",
  typeId: "other",
  name: "Hinge",
  lat: 1,
  lon: 2,
  locationSource: "none",
  dipAmount: 0,
  dipDirection: 0,
  upperFormationId: "a",
  custom4: "tight",
  photos: [{ id: "p" }],
  createdAt: "2020-01-01T00:00:00.000Z",
  updatedAt: now.toISOString(),
};

test.each([
  ["", undefined],
  ["0", 0],
  ["1,5", 1.5],
])("a dip typed as %p is saved as %p", (dipAmount, value) => {
  expect(saved({ ...blank, dipAmount }).dipAmount).toBe(value);
});

test("an edit that changes nothing keeps every value, even those that its type would not show", () => {
  expect(saved(draftEditing(IMPORTED))).toEqual(IMPORTED);
});

test("a duplicate has the values and place, with the next name, the time now and no photos", () => {
  expect(saved(draftDuplicating(IMPORTED, fresh))).toMatchObject({
    id: "new",
    name: "NR-002",
    lat: 1,
    custom4: "tight",
    observedAt: now.toISOString(),
    photos: undefined,
  });
});

test("what the form hides is not saved, and is still there on changing back", () => {
  const vein = { id: "vein", kind: "custom", planar: false, fields: [{ slot: 1, kind: "number" }] };
  const asVein = retyped(
    { ...blank, dipAmount: "30", dipDirection: "120", formationId: "a", upperFormationId: "b" },
    "vein",
  );
  const asContact = retyped({ ...asVein, ...changedCustom(asVein, 1, "1,5") }, "contact");
  expect(saved(asContact)).toMatchObject({
    dipAmount: 30,
    formationId: undefined,
    upperFormationId: "b",
  });
  expect(saved(asContact)).not.toHaveProperty("custom1");
  expect(saved(retyped(asContact, "vein"), vein)).toMatchObject({
    custom1: "1.5",
    formationId: "a",
    upperFormationId: undefined,
  });
  expect(saved(asVein, vein)).not.toHaveProperty("dipAmount");
});

test.each([
  ["bedding", "a"],
  ["joint", "a"],
  ["fault", ""],
  ["contact", ""],
])("after a %s in formation a, the wheel starts at %p", (typeId, formationId) => {
  expect(draftAfter({ typeId, formationId: "a", overturned: true }, fresh)).toMatchObject({
    typeId,
    formationId,
    overturned: false,
  });
});

test("the preview implies no orientation while an angle is wrong", () => {
  expect(
    previewOf({ ...blank, dipAmount: "30", dipDirection: "400" }, BUILT_IN.bedding).dipDirection,
  ).toBeUndefined();
});

test.each([
  ["45", "3", true, "3"],
  ["3", "0", false, "30"],
  ["45", BACKSPACE, true, "4"],
  ["", ".", false, "0."],
  ["1.5", ".", false, "1.5"],
])("%p then the key %p (first: %p) is %p", (text, key, isFirstKey, result) => {
  expect(afterKey(text, key, isFirstKey)).toBe(result);
});
