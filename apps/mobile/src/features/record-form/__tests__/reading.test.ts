import { describe, expect, test } from "@jest/globals";
import { LINE_ANGLES, PLANE_ANGLES } from "@outcrop/geology";
import { changedRakeEnd, changedTopKnown, madeHorizontal, swappedAngles } from "../draft-changes";
import { draftDuplicating } from "../new-drafts";
import { northOffer } from "../north";
import { captionsOf } from "../reading-captions";
import { keypadOrderOf, shownInputs } from "../shown-inputs";
import { after, as, BLANK, editing, problemsOf, saved, typed, typeOf } from "./support/drafts";

const PLANE = { dipAmount: "60", dipDirection: "120" };
const VERTICAL = { dipAmount: "90", dipDirection: "120" };
const captions = (draft) => captionsOf(draft, typeOf(draft.typeId), "strike-dip");

test("the preview implies no orientation while an angle is wrong", () => {
  expect(saved(typed(BLANK, { ...PLANE, dipDirection: "400" }))).toMatchObject({
    dipAmount: undefined,
    dipDirection: undefined,
  });
});

test("a dip typed over Horizontal needs a direction of its own, in Edit too", () => {
  const flat = after(BLANK, madeHorizontal, PLANE_ANGLES);
  expect(saved(flat)).toMatchObject({ dipAmount: 0, dipDirection: 0 });
  for (const draft of [flat, editing(saved(flat))])
    expect(problemsOf(typed(draft, { dipAmount: "05" }))).toEqual([
      "Dip direction is required with a dip",
    ]);
  expect(saved(typed(flat, { dipDirection: "0", dipAmount: "5" })).dipDirection).toBe(0);
});

test("082 is not taken as a dip of 82, and one swap makes it the direction", () => {
  const draft = typed(BLANK, { dipAmount: "082", dipDirection: "35" });
  expect(problemsOf(draft)).toEqual(["Dip has three digits"]);
  expect(saved(after(draft, swappedAngles, PLANE_ANGLES, BLANK))).toMatchObject({
    dipAmount: 35,
    dipDirection: 82,
  });
});

test("in Edit, 082 typed over the dip and swapped leaves the dip as it was", () => {
  const stored = editing(saved(typed(BLANK, { dipAmount: "30", dipDirection: "75" })));
  const draft = typed(stored, { dipAmount: "082" });
  expect(saved(after(draft, swappedAngles, PLANE_ANGLES, stored))).toMatchObject({
    dipAmount: 30,
    dipDirection: 82,
  });
});

test("a line has a plunge and a trend within their ranges, and no dip", () => {
  expect(problemsOf(typed(as("hinge"), { plunge: "120", trend: "400" }))).toEqual([
    "Plunge must be 0–90",
    "Trend must be 0–360",
  ]);
  const flat = after(as("hinge"), madeHorizontal, LINE_ANGLES);
  expect(problemsOf(flat)).toEqual(["Trend is required with a plunge"]);
  expect(saved(typed(flat, { trend: "360" }))).toMatchObject({
    plunge: 0,
    trend: 0,
    dipAmount: undefined,
  });
});

test.each([
  ["strike-dip", ["dipAmount", "dipDirection", "rake"]],
  ["quadrant", ["dipAmount", "dipDirection", "rake"]],
  ["dip-direction", ["dipDirection", "dipAmount", "rake"]],
])("with %s readings, a fault's angles are typed as %j", (notation, order) => {
  expect(keypadOrderOf(shownInputs(BLANK, typeOf("fault")), notation)).toEqual(order);
});

describe("a rake", () => {
  const fault = typed(as("fault"), { ...PLANE, rake: "45" });
  const WHICH_END = ["Pick the end that the rake is measured from"];

  test("of 45 from the NE end of 030 / 60 is 45, and from the SW end 135", () => {
    const fromSouthWest = after(fault, changedRakeEnd, true);
    expect([saved(fault).rake, captions(fault)[1]]).toEqual([45, "slip line 37.8 → 056.6"]);
    expect([saved(fromSouthWest).rake, captions(fromSouthWest)[1]]).toEqual([
      135,
      "slip line 37.8 → 183.4",
    ]);
  });

  test.each([
    ["typed after the plane", fault],
    ["typed before the plane", typed(as("fault"), { rake: "45", ...PLANE })],
    ["stored", editing(saved(fault))],
  ])("%s needs its end again only when the direction is edited by over 45°", (_, draft) => {
    expect(problemsOf(draft)).toEqual([]);
    expect(problemsOf(typed(draft, { dipDirection: "165" }))).toEqual([]);
    const flipped = typed(draft, { dipDirection: "300" });
    expect(problemsOf(flipped)).toEqual(WHICH_END);
    expect(problemsOf(after(flipped, changedRakeEnd, true))).toEqual([]);
  });

  test("typed or retyped after the plane was turned still needs the end that was picked before", () => {
    const fromSouthWest = after(typed(as("fault"), PLANE), changedRakeEnd, true);
    expect(problemsOf(typed(fromSouthWest, { dipDirection: "300", rake: "45" }))).toEqual(
      WHICH_END,
    );
    const withNoRake = editing(saved(typed(as("fault"), PLANE)));
    expect(problemsOf(typed(withNoRake, { dipDirection: "300", rake: "45" }))).toEqual([]);
  });

  test("has no place on a horizontal fault, which keeps its sense", () => {
    const flat = after(typed(fault, { sense: "reverse" }), madeHorizontal, PLANE_ANGLES);
    expect(saved(flat)).toMatchObject({ sense: "reverse", rake: undefined, notes: "Rake: 45°" });
  });
});

describe("a vertical plane has no side that the user did not pick", () => {
  const WHICH_TOP = ["Pick the side that the top faces"];

  test("for the top of a bed", () => {
    const bed = after(typed(BLANK, VERTICAL), changedTopKnown, true);
    expect(problemsOf(bed)).toEqual(WHICH_TOP);
    expect(problemsOf(typed(after(BLANK, changedTopKnown, true), VERTICAL))).toEqual(WHICH_TOP);
    const picked = typed(bed, { wayUp: "overturned" });
    expect([problemsOf(picked), saved(picked).wayUp]).toEqual([[], "overturned"]);
    expect(problemsOf(typed(picked, { dipDirection: "300" }))).toEqual(WHICH_TOP);
  });

  test.each([
    ["normal", ["Pick the side that went down"]],
    ["dextral", []],
  ])("for a %s fault turned end for end", (sense, problems) => {
    const fault = editing(saved(typed(as("fault"), { ...VERTICAL, sense })));
    expect(problemsOf(typed(fault, { dipDirection: "300" }))).toEqual(problems);
  });

  // Top to the NW, or down to the NW, is upright or normal once the plane dips that way.
  test.each([
    ["bedding", { wayUp: "overturned" }],
    ["fault", { sense: "reverse" }],
  ])("for a %s that is measured again as dipping the other way", (typeId, side) => {
    const otherWay = { dipAmount: "85", dipDirection: "300" };
    const vertical = typed(as(typeId), { ...VERTICAL, ...side });
    const inclined = typed(as(typeId), { ...PLANE, ...side });
    for (const reopen of [(draft) => draft, (draft) => editing(saved(draft))]) {
      const asking = typed(reopen(vertical), otherWay);
      expect(problemsOf(asking)).toEqual([expect.stringMatching(/^Pick the/)]);
      expect(problemsOf(typed(asking, side))).toEqual([]);
      expect(problemsOf(typed(reopen(inclined), otherWay))).toEqual([]);
    }
  });
});

describe("with a compass that reads magnetic north", () => {
  // NOAA's test value for 80, 0 at the start of 2025 is 1.28° east.
  const magnetic = {
    ...BLANK,
    isMagnetic: true,
    place: { source: "gps", lat: 80, lon: 0 },
    time: { observedAt: "2025-01-01T00:00:00.000Z" },
  };
  const fault = typed(as("fault", magnetic), { dipAmount: "60", dipDirection: "359", rake: "45" });
  const CORRECTED = { dipDirection: 0.3, rake: 45, declinationDeg: 1.3 };

  test("the declination is added to directions and trends, and not to a rake or a horizontal plane", () => {
    expect(saved(fault)).toMatchObject(CORRECTED);
    expect(captions(fault)[0]).toBe("359 magnetic + 1.3 = 000.3 true");
    expect(saved(typed(as("hinge", magnetic), { plunge: "0", trend: "10" })).trend).toBe(11.3);
    expect(saved(after(magnetic, madeHorizontal, PLANE_ANGLES))).toMatchObject({
      dipDirection: 0,
      declinationDeg: undefined,
    });
  });

  test("Edit and Duplicate show the reading as taken and never correct twice, wherever it is moved", () => {
    const copy = draftDuplicating(saved(fault), typeOf("fault"), magnetic);
    for (const draft of [editing(saved(fault), true), editing(saved(fault), false), copy]) {
      expect(draft.dipDirection).toBe("359");
      expect(saved({ ...draft, place: BLANK.place })).toMatchObject(CORRECTED);
    }
  });

  test("another declination is offered only once the place or the direction has changed", () => {
    const offerAfter = (record, change, readsMagnetic = true) =>
      northOffer(
        { draft: { ...editing(record), ...change }, untouched: editing(record) },
        readsMagnetic,
      );
    // NOAA's value for 0, 120 is 0.16° west.
    const moved = { typedPlace: { lat: "0", lon: "120" } };
    const retyped = { dipDirection: "5" };
    const fromTrue = saved({ ...fault, isMagnetic: false });
    expect(offerAfter(saved(fault), moved)).toEqual({
      isMagnetic: true,
      storedDeg: 1.3,
      offeredDeg: -0.2,
    });
    expect(offerAfter(saved(fault), retyped, false)).toMatchObject({
      isMagnetic: false,
      offeredDeg: 0,
    });
    expect(offerAfter(fromTrue, retyped)).toMatchObject({ storedDeg: 0, offeredDeg: 1.3 });
    expect(offerAfter(saved(fault), retyped)).toBeUndefined();
    expect(offerAfter(fromTrue, moved)).toBeUndefined();
    expect(offerAfter({ ...saved(fault), declinationDeg: 12 }, { notes: "Gouge" })).toBeUndefined();
  });

  test("a declination that a record has without a direction is not added to a later one", () => {
    const unmeasured = { ...saved(BLANK), declinationDeg: 12 };
    expect(saved(typed(editing(unmeasured), PLANE)).dipDirection).toBe(120);
  });

  test("a reading taken from true north stays true, and a first reading added in Edit is magnetic", () => {
    const fromTrue = saved({ ...fault, isMagnetic: false });
    expect(saved(editing(fromTrue, true)).dipDirection).toBe(359);
    expect(saved(typed(editing(saved(magnetic), true), PLANE)).dipDirection).toBe(121.3);
  });
});
