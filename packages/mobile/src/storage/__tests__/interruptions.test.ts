import { beforeAll, describe, expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import {
  addPhoto,
  area,
  customType,
  everythingIn,
  formation,
  record,
  records,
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
  "a new type": (store) => store.recordTypes.save(customType("Vein")),
  "a new area": (store) => store.areas.save(area("valley")),
  "an area's deletion": (store) => store.areas.delete("ridge"),
};

describe("a real folder, stopped at every file operation", () => {
  let start;
  beforeAll(async () => {
    start = scratchFolder();
    const store = createFileRepository(folderFiles(start));
    await store.areas.save(area());
    // Over 200 entries, so that opening the area packs them, and that is interrupted too.
    for (const each of records(205)) await store.records.save(each);
    await store.records.save(record("shot", { photos: [await addPhoto(store, "shot", "first")] }));
    await store.drafts.save("ridge", { form: "3", photoUris: [] });
  });

  test.each(Object.entries(ACTIONS))("reopens with all or none of %s", async (_, act) => {
    const before = await reopen(scratchFolder(start));
    const outcomes = [];
    for (let step = 0, isWhole = false; !isWhole; step++) {
      const folder = scratchFolder(start);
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
      expect(Object.keys(filesIn(folder)).filter((path) => path.endsWith(".jpg"))).toHaveLength(
        named.length,
      );
      outcomes.push({ isAcknowledged, seen });
      isWhole = files.stepsLeft >= 0;
    }
    const after = outcomes.pop();
    expect(after).toMatchObject({ isAcknowledged: true, seen: { faults: [] } });
    expect(after.seen).not.toEqual(before);
    expect(outcomes.length).toBeGreaterThanOrEqual(4);
    for (const { isAcknowledged, seen } of outcomes)
      expect(isAcknowledged ? [after.seen] : [before, after.seen]).toContainEqual(seen);
  });
});
