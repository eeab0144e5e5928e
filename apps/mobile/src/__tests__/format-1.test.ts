/* The notebook beside this file is in storage format 1. It never changes, and every release must open it. */
import { beforeEach, expect, test } from "@jest/globals";
import { formatDayAndTime, formatIsoTime } from "@outcrop/geology";
import * as fc from "fast-check";
import { join } from "node:path";
import { notebookOf } from "../../../../packages/mobile/src/storage/__tests__/support/notebook";
import { filesIn } from "../../../../packages/mobile/src/storage/__tests__/support/scratch";
import { storedFormSchema } from "../features/record-form/stored-form";

const FROZEN = filesIn(join(__dirname, "format-1"));
const TIME = "2027-06-14T15:05:00.000Z";
const PLANE = { dipAmount: 30, dipDirection: 120 };
const IMPORTED = { ...PLANE, locationSource: "none", origin: { kind: "import" } };

const record = (id, typeId, more) => ({
  id,
  areaId: "ridge",
  typeId,
  name: id,
  lat: 38.7,
  lon: -109.5,
  createdAt: TIME,
  updatedAt: TIME,
  ...more,
});

const RECORDS = [
  record("bed", "bedding", {
    ...PLANE,
    wayUp: "overturned",
    locationSource: "gps",
    accuracyM: 4,
    observedAt: TIME,
    utcOffsetMinutes: -360,
    formationId: "Cauê",
    notes: "Ripples",
    photos: [
      { id: "one", recordId: "bed", localUri: "one.jpg", takenAt: TIME, width: 4, height: 3 },
    ],
  }),
  record("contact", "contact", {
    locationSource: "manual",
    upperFormationId: "Mancos",
    lowerFormationId: "Cauê",
  }),
  record("fault", "fault", IMPORTED),
  record("joint", "joint", IMPORTED),
  record("Vein", "Vein", {
    ...IMPORTED,
    dipAmount: 80.5,
    custom1: "fibrous",
    custom2: "2.5",
    custom5: "calcite",
  }),
];

const copy = () => notebookOf(new Map(Object.entries(FROZEN)));

let contents;
let restart;
beforeEach(() => void ({ contents, restart } = copy()));

test("a notebook in format 1 opens whole", async () => {
  const store = restart();
  expect(await store.areas.list()).toEqual([
    {
      id: "ridge",
      name: "North Ridge",
      createdAt: TIME,
      updatedAt: "2027-01-07T03:17:55.924Z",
      recordCount: 5,
      photoCount: 1,
      notBackedUpCount: 5,
      typeCounts: { bedding: 1, contact: 1, fault: 1, joint: 1, Vein: 1 },
    },
  ]);
  expect(await store.records.list("ridge")).toEqual(RECORDS);
  expect(await store.recentlyDeleted.list("ridge")).toEqual([]);
  expect(await store.formations.list("ridge")).toEqual(
    [
      {
        id: "Mancos",
        name: "Mancos",
        colorHex: "#2E9E5B",
        sortOrder: 0,
        description: "Grey shale",
      },
      { id: "Cauê", name: "Cauê", colorHex: "#F2C12E", sortOrder: 1 },
    ].map((formation) => ({ ...formation, areaId: "ridge" })),
  );
  expect((await store.recordTypes.list()).slice(5)).toEqual([
    {
      id: "Vein",
      name: "Vein",
      builtIn: false,
      kind: "custom",
      planar: true,
      areaId: null,
      fields: [
        { id: "field1", slot: 1, label: "Texture", kind: "text" },
        { id: "field2", slot: 2, label: "Width", kind: "number" },
        { id: "field5", slot: 5, label: "Fill", kind: "choice", choices: ["quartz", "calcite"] },
      ].map((field) => ({ ...field, typeId: "Vein" })),
    },
  ]);
  expect(storedFormSchema.parse((await store.drafts.get("ridge")).form).draft).toMatchObject({
    name: "NR-006",
    dipAmount: "42",
    place: { lat: 38.71 },
    photos: [{ localUri: "two.jpg" }],
  });
  expect(store.faults()).toEqual([]);
  expect(Object.fromEntries(contents)).toEqual(FROZEN);
});

test("saves go beside its files, which stay as they are", async () => {
  const edited = { ...RECORDS[2], sense: "normal" };
  await restart().records.save(edited);
  expect(await restart().records.list("ridge")).toEqual(RECORDS.with(2, edited));
  expect(Object.fromEntries(contents)).toMatchObject(FROZEN);
});

test("a month of 41 in one of its entries is reported, and the record keeps the rest", async () => {
  const path = "areas/ridge/journal/1/202.json";
  contents.set(
    path,
    FROZEN[path].replace('"lat"', '"observedAt":"2027-41-14T15:05:00.000Z","lat"'),
  );
  const store = restart();
  expect(await store.records.list("ridge")).toEqual(RECORDS);
  expect(store.faults()).toEqual([{ kind: "damaged", path, names: ["contact"] }]);
});

test("with a random byte changed it opens, takes a save, and keeps every file", async () => {
  // This notebook has only the pack of its first volume, and not the entries that stand in for it.
  const paths = Object.keys(FROZEN).filter((path) => /\d\.json$/.test(path));
  const hit = fc.noBias(
    fc.tuple(fc.constantFrom(...paths), fc.nat(), fc.integer({ min: 32, max: 126 })),
  );
  for (const [path, at, byte] of fc.sample(hit, { seed: 1, numRuns: 300 })) {
    const notebook = copy();
    const bytes = new TextEncoder().encode(FROZEN[path]);
    bytes[Math.max(at % bytes.length, '{"format":1,'.length)] = byte;
    notebook.contents.set(path, bytes);

    await notebook.restart().records.save(record("new", "joint", IMPORTED));
    const records = await notebook.restart().records.list("ridge");
    const untouched = RECORDS.filter(
      ({ id }) => !/parts|203/.test(path) && !FROZEN[path].includes(`"id":"${id}"`),
    );
    expect(records).toEqual(expect.arrayContaining([RECORDS[0], ...untouched]));
    expect(records.map((each) => formatIsoTime(each) + formatDayAndTime(each)).join()).not.toMatch(
      /NaN|undefined/,
    );
    expect([...notebook.contents.keys()]).toEqual(expect.arrayContaining(Object.keys(FROZEN)));
  }
});
