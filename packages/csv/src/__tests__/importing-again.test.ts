import { expect, test } from "@jest/globals";
import { recordsCsv } from "..";
import { contextWith, importRecords } from "./support/importing";

const FAULT = {
  id: "1",
  typeId: "fault",
  name: "Mine",
  lat: 1,
  lon: 2,
  locationSource: "gps",
  accuracyM: 4,
  dipAmount: 60,
  dipDirection: 120,
  rake: 45,
  notes: "Gouge",
  photos: [{ id: "p", recordId: "1", localUri: "p.jpg" }],
};
const ANSWERS = { typeIdForAll: "bedding", isWithoutAngles: true };

/** Imports each `[text, choice]` in turn, and gives the area's records. */
async function afterImports(records, ...imports) {
  let formations = [];
  for (const [text, choice] of imports) {
    const plan = await importRecords(text, { ...ANSWERS, into: { records, formations }, choice });
    records = [...new Map([...records, ...plan.records].map((each) => [each.id, each])).values()];
    formations = [...formations, ...plan.formations];
  }
  return records;
}

test.each([
  [
    "id,latitude,longitude\n1,3,4",
    { lat: 3, lon: 4, locationSource: "none", accuracyM: undefined },
  ],
  ["id,lat,lon,dip,dipdir\n1,1,2,65,120", { dipAmount: 65 }],
  ["id,lat,lon,type,name\n1,1,2,Shear zone,", { notes: "Gouge\nType: Shear zone" }],
  ["id,lat,lon,type,notes\n1,1,2,other,Breccia", { notes: "Breccia" }],
])("overwriting from %j changes only %j", async (text, change) => {
  const [record] = await afterImports([FAULT], [text, "theirs"]);
  expect(record).toEqual({ ...FAULT, ...change, updatedAt: "2027-06-14T15:05:00.000Z" });
});

test("overwriting from our own export leaves identical records alone", async () => {
  const into = { records: [FAULT] };
  const plan = await importRecords(await recordsCsv(contextWith(into)), { into, choice: "theirs" });
  expect(plan).toMatchObject({ records: [], importedCount: 0, skippedCount: 1 });
});

const NO_IDS =
  "name,lat,lon,dip,dipdir,unit\nS1,1,2,30,120,Kd\nS1,1,2,30,120,Kd\n,1,2,,,\nS2,3,4,40,10,Km";

test.each(["mine", "theirs"])(
  "a file with no ids is recognised, and %p doubles nothing",
  async (choice) => {
    const records = await afterImports([], [NO_IDS], [`${NO_IDS}\nS1,1,2,30,120,Kd`, choice]);
    expect(records.map(({ name }) => name)).toEqual(["S1", "S1", "NR-001", "S2", "S1"]);
  },
);

test("a corrected row is overwritten, or kept beside mine just once", async () => {
  const corrected = NO_IDS.replace("40,10", "45,10");
  const dipsAfter = async (choice) =>
    (await afterImports([], [NO_IDS], [corrected, choice], [corrected, choice])).map(
      ({ dipAmount }) => dipAmount,
    );
  expect(await dipsAfter("theirs")).toEqual([30, 30, undefined, 45]);
  expect(await dipsAfter("both")).toEqual([30, 30, undefined, 40, 45]);
});

test("another day's reading at a known station is a new record", async () => {
  const records = await afterImports(
    [],
    [NO_IDS],
    ["name,lat,lon,dip,dipdir\nS2,3,4,85,200", "theirs"],
  );
  expect(records).toHaveLength(5);
});

test("an id on several rows is a station's name", async () => {
  const text = "id,type,lat,lon,dip,dipdir\nS1,bedding,1,2,30,120\nS1,joint,1,2,85,10";
  expect(await afterImports([], [text], [text, "theirs"])).toMatchObject([
    { name: "S1", typeId: "bedding" },
    { name: "S1", typeId: "joint" },
  ]);
});

test("photos picked with an export are attached, but not to a record that has them", async () => {
  const two = { ...FAULT, photos: [...FAULT.photos, { id: "q", localUri: "q.png" }] };
  const text = await recordsCsv(contextWith({ records: [two] }));
  const files = [
    { name: "1_1.jpg", size: 70, width: 4, height: 3 },
    { name: "stray.jpg", size: 5 },
  ];

  const plan = await importRecords(text, { photos: { files, sizesInArea: new Map() } });
  expect(plan.records).toMatchObject([{ notes: "Gouge", photos: [{ recordId: "1", width: 4 }] }]);
  expect(plan.photoSources.get(plan.records[0].photos[0].localUri)).toBe("1_1.jpg");
  expect(plan.remarks).toContain(
    "Left out: 1 photo not picked together with this file; stray.jpg, which no row names",
  );

  const photos = { files, sizesInArea: new Map([[FAULT.photos[0], 70]]) };
  expect(
    (await importRecords(text, { photos, into: { records: [FAULT] }, choice: "theirs" })).records,
  ).toEqual([]);
});
