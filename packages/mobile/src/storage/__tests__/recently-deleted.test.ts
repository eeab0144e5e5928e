import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { createFileRepository } from "..";
import { customType, deletedIdsIn, field, formation, record } from "./support/entities";
import { usedNotebook } from "./support/notebook";

const setDay = (day) => jest.setSystemTime(Date.UTC(2027, 5, 1 + day));

let notebook;
let store;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "setTimeout", "performance"],
  });
  setDay(0);
  notebook = await usedNotebook();
  store = notebook.restart();
});
afterEach(() => jest.useRealTimers());

const hasPhotoOfB = () => notebook.contents.has("areas/ridge/photos/b.jpg");

async function restored(id) {
  const { notice } = await notebook.restart().recentlyDeleted.restore("ridge", [id]);
  store = notebook.restart();
  return { notice, ...(await store.records.get("ridge", id)) };
}

describe("a deleted record", () => {
  /** What is listed after starting the app on each of these days. */
  async function listedAfter(...days) {
    let ids;
    for (const day of days) {
      setDay(day);
      ids = await deletedIdsIn(notebook.restart());
    }
    return ids;
  }

  test("stays with its photo for 30 days, and then both go", async () => {
    expect(await listedAfter(5, 10, 15, 20, 25, 29, 30)).toEqual(["b"]);
    expect(hasPhotoOfB()).toBe(true);
    expect(await listedAfter(31)).toEqual([]);
    expect(hasPhotoOfB()).toBe(false);
  });

  test.each([
    ["a month ahead", [40, 40, 41, 2]],
    ["ten years ahead", [3650, 3651, 3652, 3]],
    ["back in 1970", [-20_000, -19_999, 2, 3]],
    ["wrong at every other start", [400, 1, 400, 2, 400, 3, 400, 4, 400, 5]],
  ])("outlasts a clock that is %s", async (_, days) => {
    expect(await listedAfter(...days)).toEqual(["b"]);
    expect(hasPhotoOfB()).toBe(true);
  });

  test("stays when it was deleted by a clock years behind", async () => {
    setDay(-5000);
    await store.records.delete("ridge", "a");
    expect(await listedAfter(1, 2, 9)).toEqual(["a", "b"]);
  });

  test("does not keep a full disk from being cleared of photos that nothing names", async () => {
    notebook.contents.set("areas/ridge/photos/left-over.jpg", "picture");
    setDay(2);
    const write = () => Promise.reject(new Error("No space left on device"));
    expect(await deletedIdsIn(createFileRepository({ ...notebook.files, write }))).toEqual(["b"]);
    expect(notebook.contents.has("areas/ridge/photos/left-over.jpg")).toBe(false);
    expect(hasPhotoOfB()).toBe(true);
  });

  test("can be erased at once, and its photo with it", async () => {
    await store.recentlyDeleted.erase("ridge", ["b", "a"]);
    expect(await deletedIdsIn(notebook.restart())).toEqual([]);
    expect(hasPhotoOfB()).toBe(false);
    expect(await store.photos.list("ridge", "a")).toHaveLength(1);
  });

  test("is not lost when an import brings its id", async () => {
    await store.applyChange("ridge", { records: [record("b", { dipAmount: 5 })] });
    const [id] = await deletedIdsIn(notebook.restart());
    expect(await restored(id)).toMatchObject({
      name: "b",
      dipAmount: 30,
      photos: [{ localUri: "b.jpg", recordId: id }],
    });
    expect(await store.records.get("ridge", "b")).toMatchObject({ dipAmount: 5 });
    expect(hasPhotoOfB()).toBe(true);
  });
});

describe("a restored record whose formation has gone", () => {
  beforeEach(async () => {
    await store.applyChange("ridge", { deletedRecordIds: ["a", "c"] });
    expect(await store.formations.delete("ridge", "Amsden")).toEqual({ status: "deleted" });
  });

  test("brings it back", async () => {
    expect(await restored("b")).toMatchObject({
      formationId: "Amsden",
      notice: "The formation Amsden is back too.",
    });
    expect(await store.formations.get("ridge", "Amsden")).toEqual(
      formation("Amsden", { sortOrder: 1 }),
    );
  });

  test("takes a new one of the same name", async () => {
    await store.formations.save(formation("amsden", { id: "new" }));
    expect(await restored("b")).toMatchObject({ formationId: "new", notice: undefined });
  });
});

describe("a restored record of a custom type", () => {
  beforeEach(() => store.records.delete("ridge", "vein"));

  test("brings back a type that has gone", async () => {
    await store.recordTypes.delete("Vein");
    expect(await restored("vein")).toMatchObject({
      typeId: "Vein",
      custom1: "quartz",
      notice: "The type Vein is back too.",
    });
    expect(await store.fieldDefs.list("Vein")).toMatchObject([{ label: "Fill" }]);
  });

  test("becomes Other when there is no room for its type, with its values in the notes", async () => {
    await store.recordTypes.delete("Vein");
    for (const name of "ABCDE") await store.recordTypes.save(customType(name));
    expect(await restored("vein")).toEqual({
      ...record("vein", { typeId: "other", notes: "Type: Vein\nFill: quartz" }),
      notice: expect.stringContaining("no room for the type Vein"),
    });
  });

  test("never shows a value under another field's label", async () => {
    await store.recordTypes.save(customType("Vein", [field(1, { id: "bag", label: "Bag no" })]));
    const { custom1, notes } = await restored("vein");
    expect([custom1, notes]).toEqual([undefined, "Fill: quartz"]);
  });

  test("follows its label into a new type of the same name", async () => {
    await store.recordTypes.delete("Vein");
    await store.recordTypes.save({
      ...customType("vein", [field(3, { label: "fill" })]),
      id: "new",
    });
    expect(await restored("vein")).toEqual(record("vein", { typeId: "new", custom3: "quartz" }));
  });
});
