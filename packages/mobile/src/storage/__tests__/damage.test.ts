import { beforeEach, expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import {
  addPhoto,
  area,
  customType,
  deletedIdsIn,
  formation,
  idsOf,
  record,
  records,
  veinType,
} from "./support/entities";
import { folderFiles } from "./support/folder-files";
import { filesIn, scratchFolder } from "./support/scratch";

const ENTRY_OF_B = "areas/ridge/journal/0/2.json";
const idsIn = (store) => idsOf(store.records.list("ridge"));

let folder;
let files;
beforeEach(async () => {
  folder = scratchFolder();
  files = folderFiles(folder);
  const store = createFileRepository(files);
  await store.areas.save(area());
  for (const id of "abc")
    await store.records.save(record(id, { photos: [await addPhoto(store, id, id)] }));
});

test.each([
  ["empty", () => ""],
  ["cut off", (text) => text.slice(0, -100)],
  ["of the wrong shape", () => '{"format":1,"content":{"records":[null]}}'],
  ["just null", () => "null"],
])(
  "a file that is %s is reported and left alone, and the rest opens and takes saves",
  async (_, spoil) => {
    await files.write(ENTRY_OF_B, spoil(await files.readText(ENTRY_OF_B)));
    const asFound = filesIn(folder);
    const store = createFileRepository(files);
    await store.records.save(record("d"));
    expect(await idsIn(store)).toEqual(["a", "c", "d"]);
    expect(await store.areas.get("ridge")).toMatchObject({ recordCount: 3 });
    expect(store.faults()).toMatchObject([{ kind: "damaged", path: ENTRY_OF_B }]);
    expect(filesIn(folder)).toMatchObject(asFound);
  },
);

test("a file that has gone missing is reported", async () => {
  await files.remove(ENTRY_OF_B);
  const store = createFileRepository(files);
  expect(await idsIn(store)).toEqual(["a", "c"]);
  expect(store.faults()).toEqual([{ kind: "damaged", path: ENTRY_OF_B }]);
});

async function replaceIn(path, old, replacement) {
  const text = await files.readText(path);
  expect(text).toMatch(old);
  await files.write(path, text.replaceAll(old, replacement));
}

test("a month of 41 costs that time alone, and the record is named", async () => {
  await createFileRepository(files).records.save(
    record("d", { observedAt: "2027-04-02T10:00:00.000Z", notes: "Ripples" }),
  );
  const path = "areas/ridge/journal/0/4.json";
  await replaceIn(path, "2027-04-02", "2027-41-02");
  const store = createFileRepository(files);
  expect(await store.records.get("ridge", "d")).toEqual(record("d", { notes: "Ripples" }));
  expect(store.faults()).toEqual([{ kind: "damaged", path, names: ["d"] }]);
});

test("a changed digit that leaves a valid dip is found, and the record is named", async () => {
  await replaceIn(ENTRY_OF_B, '"dipAmount":30', '"dipAmount":80');
  const store = createFileRepository(files);
  expect(await idsIn(store)).toEqual(["a", "b", "c"]);
  expect(store.faults()).toEqual([{ kind: "damaged", path: ENTRY_OF_B, names: ["b"] }]);
});

test("a changed digit in the format's number is damage, and locks nothing", async () => {
  await replaceIn(ENTRY_OF_B, '"format":2', '"format":3');
  const store = createFileRepository(files);
  await store.records.save(record("d"));
  expect(await idsIn(store)).toEqual(["a", "b", "c", "d"]);
});

test("choices that swapped names do not swap back when the entry that followed them is damaged", async () => {
  const writer = createFileRepository(files);
  await writer.recordTypes.save(veinType());
  await writer.records.save(record("d", { typeId: "Vein", custom1: "quartz" }));
  await writer.recordTypes.save(veinType(), [
    { slot: 1, from: "quartz", to: "calcite" },
    { slot: 1, from: "calcite", to: "quartz" },
  ]);
  await writer.records.save(record("e"));
  await replaceIn("areas/ridge/journal/0/5.json", '"dipAmount":30', '"dipAmount":80');
  expect((await createFileRepository(files).records.get("ridge", "d")).custom1).toBe("calcite");
});

test("a spoiled line among 2,000 imported records costs that record alone", async () => {
  await createFileRepository(files).applyChange("ridge", { records: records(2000) });
  const path = "areas/ridge/parts/4/0.json";
  await replaceIn(path, '{"id":"r700"', '#"id":"r700"');
  const store = createFileRepository(files);
  expect((await store.records.list("ridge")).slice(3)).toEqual(
    records(2000).filter(({ id }) => id !== "r700"),
  );
  expect(store.faults()).toEqual([{ kind: "damaged", path, names: ["r700"] }]);
});

test("bytes that a device refuses to give as text are damage, and saves go on", async () => {
  const bytes = await files.readBytes(ENTRY_OF_B);
  bytes[bytes.indexOf("gps")] = 0xff;
  await files.write(ENTRY_OF_B, bytes);
  const readText = async (path) =>
    new TextDecoder("utf-8", { fatal: true }).decode(await files.readBytes(path));
  const store = createFileRepository({ ...files, readText });
  await store.records.save(record("d"));
  expect(await idsIn(store)).toEqual(["a", "b", "c", "d"]);
  expect(store.faults()).toMatchObject([{ kind: "damaged", names: ["b"] }]);
});

test("the loss of the newest entry is reported, and its photo is kept", async () => {
  const path = "areas/ridge/journal/0/3.json";
  await files.remove(path);
  await createFileRepository(files).records.save(record("d"));
  const store = createFileRepository(files);
  expect(await idsIn(store)).toEqual(["a", "b", "d"]);
  expect(store.faults()).toEqual([{ kind: "damaged", path }]);
  expect(await files.readText("areas/ridge/photos/c.jpg")).toBe("picture-c");
});

test("the loss of the newest entry costs nothing when the pack holds it", async () => {
  const writer = createFileRepository(files);
  await Promise.all(records(195).map(writer.records.save));
  await writer.records.save(record("z", { photos: [await addPhoto(writer, "z", "z")] }));
  await idsIn(createFileRepository(files));
  for (const name of ["0/199.json", "length-200"])
    await files.remove(`areas/ridge/journal/${name}`);
  const store = createFileRepository(files);
  expect(await store.areas.list()).toMatchObject([{ recordCount: 199 }]);
  expect((await idsIn(store)).at(-1)).toBe("z");
  expect(store.faults()).toEqual([]);
  expect(await files.readText("areas/ridge/photos/z.jpg")).toBe("picture-z");
});

test("a lost formation has a stand-in that new records can use and the user can rename", async () => {
  const writer = createFileRepository(files);
  await writer.formations.save(formation("Madison"));
  await writer.records.save(record("d", { formationId: "Madison" }));
  await files.remove("areas/ridge/journal/0/4.json");
  const store = createFileRepository(files);
  await store.records.save(record("e", { formationId: "Madison" }));
  const [lost] = await store.formations.list("ridge");
  expect(lost).toMatchObject({ id: "Madison", name: "Lost formation 1" });
  await store.formations.save({ ...lost, name: "Madison" });
  expect(await createFileRepository(files).formations.list("ridge")).toMatchObject([
    { name: "Madison" },
  ]);
});

test("damage to the list of types costs at most its last change, and records of a lost type can be edited", async () => {
  const writer = createFileRepository(files);
  for (const name of ["Vein", "Dyke"]) await writer.recordTypes.save(customType(name));
  await writer.records.save(record("d", { typeId: "Dyke" }));
  await replaceIn("types/0/1.json", '{"id"', '#"id"');
  const store = createFileRepository(files);
  expect((await idsOf(store.recordTypes.list())).slice(5)).toEqual(["Vein"]);
  expect(await store.records.save(record("d", { typeId: "Dyke", notes: "Basalt" }))).toMatchObject({
    notes: "Basalt",
  });
  expect(store.faults("ridge")).toMatchObject([
    { path: "types/0/1.json", names: ["Vein", "Dyke"] },
  ]);
});

test("an area with a file of a newer format can be read, and nothing in it is written", async () => {
  await files.write("areas/ridge/journal/0/4.json", '{"format":3,"content":"new"}');
  const asFound = filesIn(folder);
  const store = createFileRepository(files);
  await expect(store.areas.delete("ridge")).rejects.toThrow("newer version");
  expect(await idsIn(store)).toEqual(["a", "b", "c"]);
  await expect(store.records.save(record("d"))).rejects.toThrow("newer version");
  await expect(store.drafts.save("ridge", { form: "", photoUris: [] })).rejects.toThrow(
    "newer version",
  );
  await expect(addPhoto(store, "a", "more")).rejects.toThrow("newer version");
  expect(filesIn(folder)).toEqual(asFound);
});

test("on a full disk a save fails and changes nothing, and succeeds once there is room", async () => {
  let isFull = true;
  async function write(path, content) {
    await files.write(path, isFull ? content.slice(0, 9) : content);
    if (isFull) throw new Error("ENOSPC: no space left on device");
  }
  const store = createFileRepository({ ...files, write });
  await expect(store.records.save(record("d"))).rejects.toThrow("ENOSPC");
  expect(await idsIn(store)).toEqual(["a", "b", "c"]);
  isFull = false;
  await store.records.save(record("e"));
  expect(await idsIn(createFileRepository(files))).toEqual(["a", "b", "c", "e"]);
});

/** Full until a photo has been removed. */
function fullDisk() {
  const photoCount = () =>
    Object.keys(filesIn(folder)).filter((path) => path.endsWith(".jpg")).length;
  const atFirst = photoCount();
  const ifRoom =
    (call) =>
    async (...args) => {
      if (photoCount() === atFirst) throw new Error("ENOSPC: no space left on device");
      return call(...args);
    };
  return { ...files, write: ifRoom(files.write), rename: ifRoom(files.rename) };
}

test("on a full disk an area can be deleted", async () => {
  const store = createFileRepository(fullDisk());
  await store.areas.delete("ridge");
  expect(await store.areas.list()).toEqual([]);
  expect(filesIn(folder)).toEqual({});
});

test("on a full disk deleted records can be erased, which makes room", async () => {
  await createFileRepository(files).records.delete("ridge", "a");
  const store = createFileRepository(fullDisk());
  await store.recentlyDeleted.erase("ridge", ["a"]);
  await store.records.save(record("d"));
  expect(await deletedIdsIn(createFileRepository(files))).toEqual([]);
});

test("on a full disk a new area with contents leaves nothing behind", async () => {
  const asFound = filesIn(folder);
  const write = (path, content) =>
    path.includes("journal") ? Promise.reject(new Error("ENOSPC")) : files.write(path, content);
  const store = createFileRepository({ ...files, write });
  await expect(
    store.areas.create({ area: area("valley"), records: [record("v", { areaId: "valley" })] }),
  ).rejects.toThrow("ENOSPC");
  expect(filesIn(folder)).toEqual(asFound);
});

test.each(["areas/ridge/journal/0/pack.json", ENTRY_OF_B])(
  "once a volume is packed, damage to %s loses nothing",
  async (path) => {
    await Promise.all(records(200).map(createFileRepository(files).records.save));
    await idsIn(createFileRepository(files));
    expect(await files.exists(path)).toBe(true);
    await files.write(path, "{");
    const store = createFileRepository(files);
    expect(await idsIn(store)).toHaveLength(203);
    expect(store.faults()).toEqual([]);
  },
);

test("photos are found after the app's folder has moved", async () => {
  const moved = scratchFolder(folder);
  await files.remove("");
  const store = createFileRepository(folderFiles(moved));
  const [photo] = await store.photos.list("ridge", "a");
  const { uri } = await store.photoFiles.addressOf("ridge", photo.localUri);
  expect(uri).toBe((await folderFiles(moved).addressOf("areas/ridge/photos/a.jpg")).uri);
});

test("in a large area a save writes one small file, and the home screen reads one", async () => {
  const touched = [];
  const watched = {
    ...files,
    write: (path, content) => touched.push(content.length) && files.write(path, content),
    readText: (path) => files.readText(path).then((text) => touched.push(text.length) && text),
  };
  const store = createFileRepository(watched);
  await store.applyChange("ridge", { records: records(5000) });
  touched.length = 0;
  await store.records.save(record("one more"));
  expect(await createFileRepository(watched).areas.list()).toMatchObject([{ recordCount: 5004 }]);
  expect(touched.map((length) => length < 1000)).toEqual([true, true]);
});
