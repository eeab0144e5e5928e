import { beforeEach, expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import { addPhoto, area, record, records } from "./support/entities";
import { folderFiles } from "./support/folder-files";
import { filesIn, scratchFolder } from "./support/scratch";

const ENTRY_OF_B = "areas/ridge/journal/0/2.json";
const idsIn = async (store) => (await store.records.list("ridge")).map(({ id }) => id);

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
  ["cut off", (text) => text.slice(0, -20)],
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
