import { describe, expect, test } from "@jest/globals";
import { indexRecords, nameKey } from "@outcrop/geology";
import { changedCustom, contactAt, withoutDisplaced } from "../draft-changes";
import { draftHints } from "../draft-problems";
import { afterKey, BACKSPACE } from "../keypad-keys";
import { draftDuplicating, formationsAfter } from "../new-drafts";
import { storedFormSchema } from "../stored-form";
import {
  after,
  as,
  BLANK,
  editing,
  FORMATIONS,
  NOW,
  problemsOf,
  saved,
  typed,
  typeOf,
} from "./support/drafts";

const STORED = {
  id: "7",
  areaId: "ridge",
  name: "NR-001",
  lat: 1,
  lon: 2,
  locationSource: "gps",
  accuracyM: 4,
  elevationM: 1482.5,
  elevationDatum: "ellipsoid",
  createdAt: "2020-01-01T00:00:00.000Z",
  updatedAt: NOW,
};
const PLANE = { dipAmount: 60, dipDirection: 120 };
const IMPORTED = {
  ...STORED,
  typeId: "other",
  locationSource: "none",
  origin: { kind: "import", name: "old.csv" },
  plunge: 20,
  trend: 357,
  upperFormationId: "Mancos",
  custom4: "tight",
  photos: [{ id: "p", recordId: "7", localUri: "p.jpg", takenAt: NOW, width: 4, height: 3 }],
};
const FAULT = {
  ...STORED,
  ...PLANE,
  typeId: "fault",
  sense: "normal",
  rake: 135,
  certainty: "inferred",
  declinationDeg: 9.8,
};
const CONTACT = {
  ...STORED,
  ...PLANE,
  typeId: "contact",
  upperFormationId: "Mancos",
  lowerFormationId: "Dakota",
};
const VEIN = { ...STORED, typeId: "vein", custom1: "Calcite", custom2: "3 cm" };

const throughDisk = (form) => storedFormSchema.parse(JSON.parse(JSON.stringify(form))).draft;

test.each([
  IMPORTED,
  FAULT,
  { ...FAULT, dipAmount: 90, sense: "reverse" },
  { ...CONTACT, contactKind: "intrusive", wayUp: "overturned", notes: "Baked" },
  { ...STORED, typeId: "bedding", dipAmount: 0, dipDirection: 0 },
  { ...STORED, typeId: "hinge", plunge: 0, trend: 3, declinationDeg: 9.8 },
  VEIN,
])(
  "an edit of a $typeId that changes nothing keeps every value, through a force-quit too",
  (record) => {
    const draft = throughDisk({ draft: editing(record, true), untouched: BLANK });
    expect([problemsOf(draft), saved(draft)]).toEqual([[], record]);
  },
);

test("a duplicate has the values and place, but no photos, and was not imported", () => {
  expect(saved(draftDuplicating(IMPORTED, typeOf("other"), BLANK))).toMatchObject({
    id: "new",
    lat: 1,
    locationSource: "manual",
    trend: 357,
    custom4: "tight",
    photos: undefined,
    origin: undefined,
  });
});

describe("a change of type", () => {
  test("moves a contact's units into a bed's notes", () => {
    expect(saved(as("bedding", editing(CONTACT)))).toEqual({
      ...STORED,
      ...PLANE,
      typeId: "bedding",
      notes: "Upper formation: Mancos\nLower formation: Dakota",
    });
  });

  test("shows no value under another's label, and loses nothing on changing back", () => {
    const sample = as("sample", editing(VEIN));
    expect(saved(sample)).toEqual({
      ...STORED,
      typeId: "sample",
      custom3: "3 cm",
      notes: "Mineral: Calcite",
    });
    expect(saved(as("vein", sample))).toEqual(VEIN);
  });

  test("notes what was typed in a new record, unless the user leaves it out", () => {
    const joint = as(
      "joint",
      as(
        "fault",
        after(typed(as("vein"), { dipAmount: "9", dipDirection: "8" }), changedCustom, 1, "Quartz"),
      ),
    );
    const withSense = typed(joint, { sense: "normal" });
    expect(saved(withSense)).toMatchObject({
      sense: undefined,
      notes: "Sense: Normal\nMineral: Quartz",
    });
    expect(saved(after(withSense, withoutDisplaced, typeOf("joint")))).toMatchObject({
      dipAmount: 9,
      notes: undefined,
    });
  });
});

test.each([
  ["Dakota", "top", "Mancos", "Dakota"],
  ["Dakota", "base", "Dakota", "Morrison"],
  ["Mancos", "top", undefined, "Mancos"],
  ["Morrison", "base", "Morrison", undefined],
])("%s's %s has %s over %s", (formationId, edge, upperFormationId, lowerFormationId) => {
  expect(
    saved(after(as("contact", { ...BLANK, formationId }), contactAt, edge, FORMATIONS)),
  ).toMatchObject({
    upperFormationId,
    lowerFormationId,
    formationId: undefined,
    notes: undefined,
  });
});

test.each([
  ["bedding", "Dakota"],
  ["joint", "Dakota"],
  ["fault", undefined],
  ["contact", undefined],
])(
  "after a %s in Dakota the next place is in %p, and no note says so of a contact",
  (typeId, formationId) => {
    const next = {
      ...BLANK,
      ...formationsAfter({ name: "NR-001", formationId: "Dakota" }, typeOf(typeId)),
    };
    expect([saved(next).formationId, saved(as("contact", next)).notes]).toEqual([
      formationId,
      undefined,
    ]);
  },
);

test.each([
  [{ name: "nr-001 " }, /nr-001 is already in use/],
  [{ time: { observedAt: "2999-01-01T00:00:00.000Z" } }, /in the future/],
  [{ typeId: "contact", upperFormationId: "Dakota", lowerFormationId: "Dakota" }, /with itself/],
  [
    { typeId: "fault", dipAmount: "60", dipDirection: "120", sense: "normal", rake: "5" },
    /rules out/,
  ],
  [{ isMagnetic: true, time: { observedAt: "2012-01-01T00:00:00.000Z" } }, /for 2012/],
])("%j gets a hint, and can still be saved", (change, words) => {
  const draft = { ...BLANK, ...change };
  const byName = indexRecords([FAULT], ({ name }) => nameKey(name));
  expect(draftHints({ draft, untouched: BLANK }, typeOf(draft.typeId), byName)).toEqual([
    expect.stringMatching(words),
  ]);
  expect(problemsOf(draft)).toEqual([]);
});

describe("a form stored in format 1", () => {
  const OLD = {
    recordId: "7",
    typeId: "bedding",
    name: "NR-001",
    time: {},
    place: { source: "manual", lat: "33 54 S", lon: "151,2" },
    dipAmount: "60",
    dipDirection: "120",
    overturned: true,
    wantsAngles: false,
    formationId: "",
    upperFormationId: "",
    lowerFormationId: "",
    notes: "Ripples",
    custom: {},
    held: { angles: false, formation: false, contact: false, custom: {} },
    photos: [{ ...IMPORTED.photos[0], localUri: "areas/ridge/photos/p.jpg" }],
  };
  const upgraded = (draft) => throughDisk({ draft, untouched: draft });

  test("keeps its typed position, way up and photos", () => {
    expect(saved(upgraded(OLD))).toMatchObject({
      ...PLANE,
      lat: -33.9,
      lon: 151.2,
      wayUp: "overturned",
      notes: "Ripples",
      photos: IMPORTED.photos,
    });
  });

  test("keeps all that an imported record came with", () => {
    const draft = upgraded({
      ...OLD,
      typeId: "other",
      editing: { createdAt: STORED.createdAt, updatedAt: NOW },
      place: { source: "none", lat: 1, lon: 2 },
      held: { ...OLD.held, angles: true, custom: { 4: "tight" } },
    });
    expect(saved(draft)).toMatchObject({
      ...PLANE,
      custom4: "tight",
      notes: "Ripples",
      origin: { kind: "import" },
      createdAt: STORED.createdAt,
    });
  });

  test("loses only its position to a fix that was not a number", () => {
    const draft = upgraded({ ...OLD, place: { source: "gps", lat: NaN, lon: NaN } });
    expect([draft.place, draft.dipAmount]).toEqual([undefined, "60"]);
  });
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
