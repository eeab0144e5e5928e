import { beforeEach, expect, test } from "@jest/globals";
import {
  addPhoto,
  area,
  customType,
  deletedIdsIn,
  everythingIn,
  formation,
  idsOf,
  photo,
  readPhoto,
  record,
  records,
} from "./support/entities";
import { usedNotebook } from "./support/notebook";

let notebook;
let store;
beforeEach(async () => {
  notebook = await usedNotebook();
  store = notebook.restart();
});
const formationNames = async () => (await store.formations.list("ridge")).map(({ name }) => name);

test("a change that adds, edits and deletes is undone exactly, with its type and photo", async () => {
  const before = await store.areas.snapshot("ridge");
  const { undo } = await store.applyChange(
    "ridge",
    {
      types: [customType("Dyke")],
      formations: [formation("Tensleep"), formation("Amsden", { name: "Renamed" })],
      records: [
        ...records(60, "new"),
        record("dyke", {
          typeId: "Dyke",
          formationId: "Tensleep",
          photos: [photo("dyke", "dyke")],
        }),
        record("a", { dipAmount: 77 }),
      ],
      deletedRecordIds: ["c", "old1"],
      deletedFormationIds: ["Madison"],
    },
    { readPhoto },
  );
  expect(await deletedIdsIn(store)).toEqual(["old1", "c", "b"]);
  expect((await undo()).notice).toBeUndefined();

  const reopened = notebook.restart();
  const { formations, types, records: all } = await reopened.areas.snapshot("ridge");
  expect({ ...before, formations, types, records: all }).toEqual(before);
  expect((await everythingIn(reopened, notebook.files)).areas.ridge).toMatchObject({
    recordCount: 58,
    photoCount: 2,
    deleted: "b",
    pictures: ["picture-a", "picture-c", "picture-b"],
  });
  expect(await reopened.photoFiles.sizeOf("ridge", "dyke.jpg")).toBeUndefined();
});

test("an undo leaves what was edited since, with the formation and type that it needs, and says so", async () => {
  const dyke = record("dyke", { typeId: "Dyke", formationId: "Tensleep" });
  const { undo } = await store.applyChange("ridge", {
    types: [customType("Dyke")],
    formations: [formation("Tensleep", { sortOrder: 2 }), formation("Unused")],
    records: [
      dyke,
      record("plain"),
      record("old0", { dipAmount: 1 }),
      record("old1", { dipAmount: 1 }),
    ],
  });
  await store.applyChange("ridge", {
    records: [{ ...dyke, notes: "Chilled margin" }, record("old0", { dipAmount: 2 })],
  });
  // Opening another area makes this one be read again.
  await store.areas.save(area("valley"));

  expect((await undo()).notice).toBe("2 records were changed since, and were left as they are.");
  const get = (id) => store.records.get("ridge", id);
  expect(await Promise.all(["dyke", "plain", "old0", "old1"].map(get))).toMatchObject([
    { notes: "Chilled margin" },
    undefined,
    { dipAmount: 2 },
    { dipAmount: 30 },
  ]);
  expect(await formationNames()).toEqual(["Madison", "Amsden", "Tensleep"]);
  expect(await store.recordTypes.get("Dyke")).toBeDefined();
});

test("two edits are undone in turn, and a second undo of one does nothing", async () => {
  const edit = (dipAmount) =>
    store.applyChange("ridge", { records: [record("old0", { dipAmount })] });
  const [first, second] = [await edit(1), await edit(2)];
  await second.undo();
  await first.undo();
  expect(await first.undo()).toEqual({ records: [] });
  expect(await store.records.get("ridge", "old0")).toEqual(record("old0"));
});

test("an undone edit brings back the photo that it removed, and a formation deleted since", async () => {
  const bed = record("d", { formationId: "Madison", photos: [await addPhoto(store, "d", "d")] });
  await store.records.save(bed);
  const { undo } = await store.applyChange("ridge", { records: [record("d")] });
  await store.photoFiles.discard("ridge", bed.photos);
  await store.formations.delete("ridge", "Madison");
  expect((await undo()).notice).toBe("The formation Madison is back too.");
  expect(await store.records.get("ridge", "d")).toEqual(bed);
  expect(await notebook.files.readText("areas/ridge/photos/d.jpg")).toBe("picture-d");
});

test("a deleted formation is not brought back beside a new one of its name", async () => {
  const { undo } = await store.applyChange("ridge", { deletedFormationIds: ["Madison"] });
  await store.formations.save(formation("MADISON"));
  expect((await undo()).notice).toBe("1 formation was changed since, and was left as it is.");
  expect(await formationNames()).toEqual(["MADISON", "Amsden"]);
});

test("an old deletion's undo brings back the record's latest version", async () => {
  const { undo } = await store.applyChange("ridge", { deletedRecordIds: ["old0"] });
  await store.recentlyDeleted.restore("ridge", ["old0"]);
  await store.records.save(record("old0", { notes: "Later" }));
  await store.records.delete("ridge", "old0");
  await undo();
  expect(await store.records.get("ridge", "old0")).toMatchObject({ notes: "Later" });
});

test.each([
  [{ deletedFormationIds: ["Amsden"], deletedRecordIds: ["a"] }, "Amsden is used by 1 record"],
  [
    { deletedFormationIds: ["Madison"], records: [record("d", { formationId: "Madison" })] },
    "no longer exists",
  ],
  [{ records: [record("a")], deletedRecordIds: ["a"] }, "both save and delete"],
  [{ types: [..."ABCDE"].map((name) => customType(name)) }, "at most 5 custom types"],
  [
    {
      records: [
        record("d", { photos: [{ ...photo("d", "d"), localUri: "../../valley/photos/a.jpg" }] }),
      ],
    },
    "cannot name a file",
  ],
])("a change that contradicts itself or the area is refused whole: %#", async (change, message) => {
  const ids = await idsOf(store.records.list("ridge"));
  const asFound = new Map(notebook.contents);
  await expect(store.applyChange("ridge", change, { readPhoto })).rejects.toThrow(message);
  expect(await idsOf(store.records.list("ridge"))).toEqual(ids);
  expect(notebook.contents).toEqual(asFound);
});
