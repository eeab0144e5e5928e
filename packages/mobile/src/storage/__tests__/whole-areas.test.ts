import { expect, test } from "@jest/globals";
import {
  area,
  customType,
  formation,
  idsOf,
  photo,
  readPhoto,
  record,
  records,
} from "./support/entities";
import { notebookOf } from "./support/notebook";

const BACKED_UP_AT = "2027-06-15T18:00:00.000Z";
const WHOLE = {
  area: area(),
  formations: [formation("Madison")],
  types: [customType("Dyke")],
  records: [
    record("z", { typeId: "Dyke", photos: [photo("z", "here"), photo("z", "lost")] }),
    ...records(3),
  ],
};

test("an area is created just as it is given, and a photo with no file keeps its place", async () => {
  const { restart } = notebookOf();
  await restart().areas.create(WHOLE, {
    readPhoto: async (name) => (name === "here.jpg" ? readPhoto(name) : undefined),
    backedUpAt: BACKED_UP_AT,
  });
  const store = restart();
  expect(await store.areas.list()).toMatchObject([
    { recordCount: 4, notBackedUpCount: 0, backedUpAt: BACKED_UP_AT },
  ]);
  expect(await store.areas.snapshot("ridge")).toEqual({ ...WHOLE, revision: expect.any(Number) });
  expect(await store.photoFiles.read("ridge", "here.jpg")).toEqual(await readPhoto("here.jpg"));
  expect(await store.photoFiles.read("ridge", "lost.jpg")).toBeUndefined();
  expect(await store.records.save({ ...WHOLE.records[0], notes: "Edited" })).toHaveProperty(
    "photos.length",
    2,
  );
  await expect(store.areas.create({ area: area() })).rejects.toThrow("already on this device");
  expect(await idsOf(restart().records.list("ridge"))).toHaveLength(4);
});

test("a creation that is cancelled leaves no area, type or photo", async () => {
  const { contents, restart } = notebookOf();
  const store = restart();
  const onProgress = (fraction) =>
    fraction > 0 ? Promise.reject(new Error("Cancelled")) : undefined;
  await expect(store.areas.create(WHOLE, { readPhoto, onProgress })).rejects.toThrow("Cancelled");
  expect(await store.recordTypes.get("Dyke")).toBeUndefined();
  expect([...contents.keys()].filter((path) => !path.startsWith("types/"))).toEqual([]);
});

test("the records not backed up are those saved since the backup began, each counted once", async () => {
  const { restart } = notebookOf();
  const store = restart();
  const count = async () => (await restart().areas.list())[0].notBackedUpCount;
  await store.areas.create({ area: area(), records: records(14) });
  expect(await count()).toBe(14);

  const { revision } = await store.areas.snapshot("ridge");
  await store.records.save(record("during"));
  const { updatedAt } = await store.areas.get("ridge");
  await store.areas.markBackedUp("ridge", revision, BACKED_UP_AT);
  expect(await restart().areas.get("ridge")).toMatchObject({ notBackedUpCount: 1, updatedAt });

  for (const dipAmount of [1, 2]) await restart().records.save(record("r0", { dipAmount }));
  expect(await count()).toBe(2);
  await restart().applyChange("ridge", { deletedRecordIds: ["r0", "r1"] });
  expect(await count()).toBe(1);
});
