import { beforeAll, describe, expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import {
  addPhoto,
  area,
  customType,
  everythingIn,
  formation,
  photo,
  readPhoto,
  record,
  records,
  veinType,
} from "./support/entities";
import { folderFiles } from "./support/folder-files";
import { filesIn, scratchFolder } from "./support/scratch";
import { stoppingAt } from "./support/stopping-files";

const reopen = (folder) =>
  everythingIn(createFileRepository(folderFiles(folder)), folderFiles(folder));

const ACTIONS = {
  "a save": (store) => store.records.save(record("new")),
  "an edit": (store) => store.records.save(record("r1", { dipAmount: 77 })),
  "a delete": (store) => store.records.delete("ridge", "shot"),
  "a photo copy": async (store) =>
    store.photos.save("ridge", await addPhoto(store, "r1", "second")),
  "a photo's removal": (store) => store.photos.delete("ridge", "shot", "first"),
  "an import": (store) =>
    store.applyChange("ridge", {
      formations: [formation("Madison")],
      records: records(2100, "in"),
    }),
  "a draft": async (store) =>
    store.drafts.save("ridge", {
      form: "30",
      photoUris: [(await addPhoto(store, "d", "drafted")).localUri],
    }),
  "a new type": (store) => store.recordTypes.save(customType("Sample")),
  "a new area": (store) => store.areas.save(area("valley")),
  "an import that overwrites, and the compaction after it": (store) =>
    store.applyChange("ridge", {
      records: records(205).map((each) => ({ ...each, dipAmount: 5 })),
    }),
  "a merge that brings a type and a photo": (store) =>
    store.applyChange(
      "ridge",
      {
        types: [customType("Dyke")],
        records: [record("m", { typeId: "Dyke", photos: [photo("m", "m")] })],
      },
      { readPhoto },
    ),
  "a restored area with a type and a photo": (store) =>
    store.areas.create(
      {
        area: area("valley"),
        types: [customType("Dyke")],
        formations: [formation("Madison", { areaId: "valley" })],
        records: [record("v", { areaId: "valley", photos: [photo("v", "v")] })],
      },
      { readPhoto },
    ),
  "a choice renamed in two areas": (store) =>
    store.recordTypes.save(veinType(["silica", "calcite"]), [
      { slot: 1, from: "quartz", to: "silica" },
    ]),
  "a deleted record's return": (store) => store.recentlyDeleted.restore("ridge", ["gone"]),
  "a deletion for good": (store) => store.recentlyDeleted.erase("ridge", ["gone"]),
  "an area's deletion": (store) => store.areas.delete("ridge"),
};

describe("a real folder, stopped at every file operation", () => {
  let start;
  beforeAll(async () => {
    start = scratchFolder();
    const store = createFileRepository(folderFiles(start));
    await store.recordTypes.save(veinType());
    for (const areaId of ["ridge", "quarry"]) {
      await store.areas.save(area(areaId));
      await store.records.save(record("vein", { areaId, typeId: "Vein", custom1: "quartz" }));
    }
    await store.applyChange("ridge", { records: records(205) });
    await store.records.save(record("gone", { photos: [await addPhoto(store, "gone", "gone")] }));
    await store.records.delete("ridge", "gone");
    await store.records.save(record("shot", { photos: [await addPhoto(store, "shot", "first")] }));
    await store.drafts.save("ridge", { form: "3", photoUris: [] });
  });

  /** What a restart shows after a stop at each step, and last after no stop. */
  async function outcomesOf(act, from) {
    const outcomes = [];
    for (let step = 0, isWhole = false; !isWhole; step++) {
      const folder = scratchFolder(from);
      const files = stoppingAt(step, folderFiles(folder));
      const isAcknowledged = await act(createFileRepository(files)).then(
        () => true,
        () => false,
      );
      const seen = await reopen(folder);
      const named = Object.values(seen.areas).flatMap(({ pictures, draft }) => [
        ...pictures,
        ...(draft?.pictures ?? []),
      ]);
      expect(Object.keys(filesIn(folder)).filter((path) => path.includes(".jpg"))).toHaveLength(
        named.length,
      );
      outcomes.push({ isAcknowledged, seen });
      isWhole = files.stepsLeft >= 0;
    }
    expect(outcomes.length).toBeGreaterThan(4);
    return outcomes;
  }

  test.each(Object.entries(ACTIONS))("reopens with all or none of %s", async (_, act) => {
    const before = await reopen(scratchFolder(start));
    const outcomes = await outcomesOf(act, start);
    const after = outcomes.pop();
    expect(after).toMatchObject({ isAcknowledged: true, seen: { faults: [] } });
    expect(after.seen).not.toEqual(before);
    for (const { isAcknowledged, seen } of outcomes)
      expect(isAcknowledged ? [after.seen] : [before, after.seen]).toContainEqual(seen);
  });

  test.each([
    ["packs 200 entries", (store) => Promise.all(records(200, "one").map(store.records.save))],
    [
      "removes what a compaction left",
      (store) => store.applyChange("ridge", { records: records(205) }),
    ],
    [
      "compacts many small edits",
      (store) =>
        Promise.all(records(25).map(() => store.applyChange("ridge", { records: records(45) }))),
    ],
  ])("loses nothing while an opening %s", async (_, prepare) => {
    const folder = scratchFolder(start);
    const store = createFileRepository(folderFiles(folder));
    await prepare(store);
    const before = await everythingIn(store, folderFiles(folder));
    for (const { seen } of await outcomesOf((reopened) => reopened.records.list("ridge"), folder))
      expect(seen).toEqual(before);
  });
});
