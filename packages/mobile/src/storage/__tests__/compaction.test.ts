import { expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import { deletedIdsIn, everythingIn, idsOf, record, records, veinType } from "./support/entities";
import { usedNotebook } from "./support/notebook";

const importOf = (dipAmount) => ({
  records: records(300, "in").map((each) => ({ ...each, dipAmount })),
});

/** How much text a first opening reads, and how much is on disk after it. */
async function costOf({ files, contents }) {
  let read = 0;
  const readText = (path) => files.readText(path).then((text) => ((read += text.length), text));
  await createFileRepository({ ...files, readText }).records.list("ridge");
  return { read, stored: [...contents.values()].reduce((sum, { length }) => sum + length, 0) };
}

test("after twenty overwriting imports an opening reads, and the disk holds, what they did after one", async () => {
  const notebook = await usedNotebook();
  await notebook.restart().applyChange("ridge", importOf(10));
  const once = await costOf(notebook);
  const store = notebook.restart();
  for (let dip = 11; dip <= 30; dip++) await store.applyChange("ridge", importOf(dip));
  const { read, stored } = await costOf(notebook);
  expect(read).toBeLessThan(once.read * 1.1);
  expect(stored).toBeLessThan(once.stored * 1.1);
});

test("a compaction keeps the order, the deleted records, the photos and what is not backed up", async () => {
  const { files, contents, restart } = await usedNotebook();
  const store = restart();
  await store.areas.markBackedUp(
    "ridge",
    (await store.areas.snapshot("ridge")).revision,
    "2027-06-15T00:00:00.000Z",
  );
  await store.records.save(record("old2", { dipAmount: 1 }));
  for (const dip of [10, 20]) await store.applyChange("ridge", importOf(dip));
  const before = await everythingIn(store, files);

  const reopened = restart();
  expect(await everythingIn(reopened, files)).toEqual(before);
  expect(contents.has("areas/ridge/journal/0/2.json")).toBe(false);
  await reopened.recentlyDeleted.restore("ridge", ["b"]);
  await reopened.applyChange("ridge", { records: [record("old1"), record("old2")] });
  expect(await reopened.areas.get("ridge")).toMatchObject({ notBackedUpCount: 303 });
  expect((await idsOf(restart().records.list("ridge"))).slice(53, 60)).toEqual([
    "in49",
    "in50",
    "a",
    "b",
    "c",
    "vein",
    "in51",
  ]);
});

test("a compaction during a backup does not upset the count of what is not backed up", async () => {
  const { restart } = await usedNotebook();
  const store = restart();
  const { revision } = await store.areas.snapshot("ridge");
  for (const dip of [10, 20]) await store.applyChange("ridge", importOf(dip));
  await store.areas.markBackedUp("ridge", revision, "2027-06-15T00:00:00.000Z");
  await restart().records.save(record("old1", { dipAmount: 1 }));
  expect(await restart().areas.get("ridge")).toMatchObject({ notBackedUpCount: 301 });
});

test("a checkpoint that a loss of power left empty costs nothing", async () => {
  const { files, contents, restart } = await usedNotebook();
  const store = restart();
  const swap = [
    { slot: 1, from: "quartz", to: "calcite" },
    { slot: 1, from: "calcite", to: "quartz" },
  ];
  await store.recordTypes.save(veinType(), swap);
  for (const dip of [10, 20]) await store.applyChange("ridge", importOf(dip));
  await store.records.save(record("late"));
  const before = await everythingIn(store, files);
  contents.set(
    [...contents.keys()].findLast((path) => path.includes("/parts/")),
    "",
  );
  for (let run = 0; run < 2; run++) expect(await everythingIn(restart(), files)).toEqual(before);
});

test.each([0, 1])(
  "the loss of entry %i of the two that name a checkpoint costs no record",
  async (index) => {
    const { contents, restart } = await usedNotebook();
    const store = restart();
    for (const dip of [10, 20]) await store.applyChange("ridge", importOf(dip));
    const before = await restart().records.list("ridge");
    const entries = [...contents.keys()].filter((path) => path.includes("/journal/0/"));
    expect(entries).toHaveLength(2);
    contents.delete(entries[index]);
    expect(await restart().records.list("ridge")).toEqual(before);
    expect(await deletedIdsIn(restart())).toEqual(["b"]);
  },
);

test("an area with a damaged file is not compacted", async () => {
  const { contents, restart } = await usedNotebook();
  contents.set("areas/ridge/journal/0/4.json", "{");
  for (const dip of [10, 20, 30]) await restart().applyChange("ridge", importOf(dip));
  expect(contents.get("areas/ridge/journal/0/4.json")).toBe("{");
  expect(contents.has("areas/ridge/photos/a.jpg")).toBe(true);
});
