/* The notebook beside this file is in storage format 2. It never changes, and every release must open it. */
import { beforeEach, expect, test } from "@jest/globals";
import { join } from "node:path";
import { notebookOf } from "../../../../packages/mobile/src/storage/__tests__/support/notebook";
import { filesIn } from "../../../../packages/mobile/src/storage/__tests__/support/scratch";
import { storedFormSchema } from "../features/record-form/stored-form";

const TIME = "2027-06-14T15:05:00.000Z";
const PLANE = { dipAmount: 30, dipDirection: 120 };
const COMMON = {
  areaId: "ridge",
  lat: 38.7,
  lon: -109.5,
  locationSource: "manual",
  createdAt: TIME,
  updatedAt: TIME,
};
const CUSTOM = { builtIn: false, kind: "custom", planar: false };

const record = (id, typeId, more) => ({ id, typeId, name: id, ...COMMON, ...more });
const photo = (id, recordId) => ({
  id,
  recordId,
  localUri: `${id}.jpg`,
  takenAt: TIME,
  width: 4,
  height: 3,
});
const formation = (name, sortOrder) => ({
  id: name,
  areaId: "ridge",
  name,
  colorHex: "#2E9E5B",
  sortOrder,
});

let files;
let store;
beforeEach(() => {
  const notebook = notebookOf(new Map(Object.entries(filesIn(join(__dirname, "format-2")))));
  [files, store] = [notebook.files, notebook.restart()];
});

test("a notebook in format 2 opens whole", async () => {
  const { area, formations, types, records } = await store.areas.snapshot("ridge");
  expect(area).toMatchObject({ name: "North Ridge", createdAt: TIME, updatedAt: TIME });
  expect(formations).toEqual([
    { ...formation("Mancos", 0), description: "Grey shale" },
    formation("Cauê", 1),
  ]);
  const shape = { id: "field1", typeId: "Hinge", slot: 1, label: "Shape", kind: "choice" };
  expect(types).toEqual([
    {
      ...CUSTOM,
      id: "Hinge",
      name: "Hinge",
      symbol: "hinge",
      mark: "F2",
      areaId: null,
      fields: [{ ...shape, choices: ["open", "tight"] }],
    },
  ]);
  expect(records).toEqual([
    record("bed", "bedding", {
      ...PLANE,
      wayUp: "upright",
      locationSource: "gps",
      accuracyM: 4,
      elevationM: 1520.5,
      elevationDatum: "ellipsoid",
      declinationDeg: 9.8,
      observedAt: TIME,
      utcOffsetMinutes: -360,
      formationId: "Cauê",
      notes: "Ripples\non top",
      photos: [photo("one", "bed")],
    }),
    record("hinge", "Hinge", {
      plunge: 20,
      trend: 357,
      custom1: "tight",
      origin: { kind: "merge", name: "South Ridge" },
    }),
    record("fault", "fault", {
      ...PLANE,
      sense: "normal",
      rake: 45,
      certainty: "concealed",
      locationSource: "none",
      origin: { kind: "import", name: "faults.csv" },
    }),
    record("contact", "contact", {
      ...PLANE,
      contactKind: "unconformity",
      certainty: "inferred",
      wayUp: "overturned",
      upperFormationId: "Mancos",
      lowerFormationId: "Cauê",
    }),
  ]);
  expect(store.faults()).toEqual([]);
});

test("it knows which of its records are not backed up", async () => {
  await store.records.delete("ridge", "contact");
  expect(await store.areas.get("ridge")).toMatchObject({ notBackedUpCount: 1, backedUpAt: TIME });
  await store.records.delete("ridge", "fault");
  expect(await store.areas.get("ridge")).toMatchObject({ notBackedUpCount: 0, recordCount: 2 });
});

test("its deleted record comes back, with its photo and formation", async () => {
  const { records, formations } = await store.recentlyDeleted.restore("ridge", ["joint"]);
  expect(records[0].after).toEqual(
    record("joint", "joint", { ...PLANE, formationId: "Gone", photos: [photo("two", "joint")] }),
  );
  expect(formations[2]).toEqual(formation("Gone", 2));
  expect(await files.readText("areas/ridge/photos/two.jpg")).toBe("picture-two");
});

test("its second area has its own types", async () => {
  const { types, records } = await store.areas.snapshot("class");
  expect(types).toEqual([
    { ...CUSTOM, id: "Sample", name: "Sample", symbol: "sample", areaId: "class", fields: [] },
  ]);
  expect(records).toEqual([record("sample", "Sample", { areaId: "class" })]);
});

test("its draft comes back as typed, with its photo", async () => {
  await store.records.list("ridge");
  expect(storedFormSchema.parse((await store.drafts.get("ridge")).form).draft).toMatchObject({
    typeId: "fault",
    name: "NR-006",
    time: { observedAt: TIME, utcOffsetMinutes: -360 },
    place: { source: "gps", lat: 38.71, lon: -109.51, accuracyM: 5, elevationM: 1500 },
    dipAmount: "42",
    dipDirection: "300",
    isMagnetic: true,
    sense: "reverse",
    rake: "70",
    isRakeFromLeft: true,
    custom: { "Hinge/1": "open" },
    photos: [photo("three", "next")],
  });
  expect(await files.readText("areas/ridge/photos/three.jpg")).toBe("picture-three");
});
