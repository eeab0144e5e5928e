import { beforeAll, describe, expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import {
  addPhoto,
  customType,
  everythingIn,
  idsOf,
  record,
  records,
  veinType,
} from "./support/entities";
import { notebookOf, usedNotebook } from "./support/notebook";

const READS = ["list", "exists", "sizeOf", "readText", "readBytes"];

/** Files whose reads fail while `fails` says so. */
function failing(files, fails) {
  const failingRead = (name) => async (path) => {
    if (fails(path)) throw new Error("EIO: i/o error");
    return files[name](path);
  };
  return { ...files, ...Object.fromEntries(READS.map((name) => [name, failingRead(name)])) };
}

let start;
beforeAll(async () => {
  start = (await usedNotebook()).contents;
});
const copy = () => notebookOf(new Map(start));
const seenIn = ({ restart, files }) => everythingIn(restart(), files);

const ACTIONS = {
  "a new type": (store) => store.recordTypes.save(customType("Sample")),
  "deleting a type in use": (store) => store.recordTypes.delete("Vein"),
  "a renamed choice": (store) =>
    store.recordTypes.save(veinType(["silica"]), [{ slot: 1, from: "quartz", to: "silica" }]),
  "deleting a formation in use": (store) => store.formations.delete("ridge", "Amsden"),
  "a save": async (store) =>
    store.records.save(record("d", { photos: [await addPhoto(store, "d", "d")] })),
  "an import that compacts": (store) =>
    store.applyChange("ridge", {
      records: records(51, "in").map((each) => ({ ...each, dipAmount: 9 })),
    }),
  "a deleted record's return": (store) => store.recentlyDeleted.restore("ridge", ["b"]),
  "a backup": async (store) => {
    const { records: all, types, formations } = await store.areas.snapshot("ridge");
    return { count: all.length, types, formations };
  },
};

/** Runs the action once for each of its reads. `isLasting` fails that path from then on. */
async function withEachReadFailing(act, isLasting) {
  const runs = [];
  for (let step = 0, failedPath = ""; failedPath !== undefined; step++) {
    const notebook = copy();
    let readCount = 0;
    failedPath = undefined;
    const store = createFileRepository(
      failing(notebook.files, (path) => {
        if (readCount++ !== step) return isLasting && path === failedPath;
        failedPath = path;
        return true;
      }),
    );
    const [{ value, reason }] = await Promise.allSettled([act(store)]);
    runs.push({
      result: JSON.stringify(value),
      error: reason?.message,
      faults: store.faults(),
      seen: await seenIn(notebook),
    });
  }
  expect(runs.length).toBeGreaterThan(3);
  return { unfailed: runs.pop(), runs };
}

describe.each(Object.entries(ACTIONS))("during %s", (_, act) => {
  test("any one failed read goes unnoticed", async () => {
    const { unfailed, runs } = await withEachReadFailing(act, false);
    expect(unfailed).toMatchObject({ error: undefined, faults: [] });
    for (const run of runs) expect(run).toEqual(unfailed);
  });

  test("a read that keeps failing is never called damage, and the action is done whole or refused", async () => {
    const before = await seenIn(copy());
    const { unfailed, runs } = await withEachReadFailing(act, true);
    expect(runs.some(({ error }) => error)).toBe(true);
    for (const { result, error, faults, seen } of runs) {
      expect(faults.filter(({ kind }) => kind !== "unread")).toEqual([]);
      expect({ result, error, seen }).toEqual(
        error
          ? { error: expect.stringContaining("could not be read"), seen: before }
          : { result: unfailed.result, seen: unfailed.seen },
      );
    }
  });
});

test("a draft that could not be read outlasts the next record's, with its photo", async () => {
  const { files, restart } = copy();
  let isFailing = true;
  const store = createFileRepository(
    failing(files, (path) => isFailing && path.includes("/draft/")),
  );
  await store.records.list("ridge");
  await expect(store.drafts.get("ridge")).rejects.toThrow("could not be read");
  isFailing = false;
  for (const form of ["7", "70"]) await store.drafts.save("ridge", { form, photoUris: [] });

  const afterCrash = restart();
  expect(await afterCrash.drafts.get("ridge")).toEqual({ form: "70", photoUris: [] });
  await afterCrash.records.save(record("d"));
  await afterCrash.drafts.delete("ridge");
  const { areas } = await everythingIn(restart(), files);
  expect(areas.ridge.draft).toEqual({ form: "42", pictures: ["picture-drafted"] });
});

test("a draft that the form set aside is not replaced", async () => {
  const { restart } = copy();
  const store = restart();
  await store.drafts.get("ridge");
  await store.drafts.setAside("ridge");
  await store.drafts.save("ridge", { form: "7", photoUris: [] });
  await store.drafts.delete("ridge");
  expect(await restart().drafts.get("ridge")).toMatchObject({ form: "42" });
});

test("an area with an unread file shows the rest, and is whole again once the file can be read", async () => {
  let isFailing = true;
  const store = createFileRepository(
    failing(copy().files, (path) => isFailing && path.endsWith("parts/2/0.json")),
  );
  expect(await idsOf(store.records.list("ridge"))).toEqual([
    "old0",
    "old1",
    "old2",
    "old3",
    "a",
    "c",
    "vein",
  ]);
  expect(store.faults()).toEqual([{ kind: "unread", path: "areas/ridge/parts/2/0.json" }]);
  isFailing = false;
  await store.records.save(record("d"));
  expect(await store.areas.get("ridge")).toMatchObject({ recordCount: 59 });
  expect(store.faults()).toEqual([]);
});

test("a bed can be saved while the custom types cannot be read", async () => {
  const store = createFileRepository(failing(copy().files, (path) => path === "types/0/1.json"));
  expect(await store.records.save(record("d"))).toEqual(record("d"));
});
