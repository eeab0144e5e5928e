import { expect, jest, test } from "@jest/globals";
import Papa from "papaparse";
import { File } from "../../../../../../jest/fakes/file-system";
import { record, RIDGE, shot } from "./support/areas";
import {
  changeOnDrive,
  disk,
  newestBackup,
  onDrive,
  pictureOf,
  tabletOn,
  tabletWith,
} from "./support/tablet";

const readPhoto = async (name) => pictureOf(name);
const notBackedUp = async ({ repository }) =>
  (await repository.areas.get("ridge")).notBackedUpCount;

function watchDrive() {
  const operations = [];
  disk.drive.onOperation = (name, path) => operations.push(`${name} ${path.split("/").at(-1)}`);
  return operations;
}

test("a backup is a dated notebook file, two CSV files and the photos, named by their ids", async () => {
  await (await tabletWith(RIDGE)).backUp();
  const dated = (end) =>
    expect.stringMatching(
      new RegExp(`^drive:/North-Ridge_backup_ridge/North-Ridge_2027-06-1[45]_[\\d+-]{11}_${end}$`),
    );
  expect([...disk.files.keys()]).toEqual([
    dated("notebook.json"),
    dated("records.csv"),
    dated("formations.csv"),
    "drive:/North-Ridge_backup_ridge/of-NR-001.jpg",
    "drive:/North-Ridge_backup_ridge/of-NR-002.jpg",
  ]);
  const [csv] = Object.values(onDrive("records.csv"));
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { name: "NR-001", formation: "Mancos", photos: "of-NR-001.jpg" },
    { name: "NR-002", type: "Vein", photos: "of-NR-002.jpg" },
    { name: "NR-003", photos: "" },
  ]);
});

test("the next backup touches only the new photo, also after a rename with the clock set back", async () => {
  const tablet = await tabletWith(RIDGE);
  await tablet.backUp();
  const first = onDrive();
  await tablet.repository.applyChange("ridge", { records: [shot("NR-004")] }, { readPhoto });
  await tablet.repository.areas.save({ ...RIDGE.area, name: "Anticline" });
  const operations = watchDrive();
  const reads = jest.spyOn(tablet.repository.photoFiles, "read");

  expect(await tablet.backUp({ now: new Date("2020-01-01") })).toMatchObject({
    recordCount: 4,
    photoCount: 3,
    newPhotoCount: 1,
  });
  expect(reads).toHaveBeenCalledTimes(1);
  expect(operations.filter((operation) => /jpg$|^delete.*(json|csv)$/.test(operation))).toEqual(
    ["create", "write", "read"].map((name) => `${name} of-NR-004.jpg`),
  );
  expect(onDrive()).toMatchObject(first);
  expect((await newestBackup()).notebook.area.name).toBe("Anticline");
});

test("records count as not backed up until a backup that holds them has finished", async () => {
  const tablet = await tabletWith(RIDGE);
  expect(await notBackedUp(tablet)).toBe(3);
  const saveMeanwhile = () => void tablet.repository.records.save(record("NR-004"));
  await tablet.backUp({ stage: () => saveMeanwhile });
  expect(await notBackedUp(tablet)).toBe(1);
  await tablet.backUp();
  expect(await notBackedUp(tablet)).toBe(0);
});

test("a photo that the tablet has lost is named, and the rest goes on", async () => {
  const tablet = await tabletWith(RIDGE);
  await tablet.files.remove("areas/ridge/photos/file-of-of-NR-001.jpg");
  expect((await tablet.backUp()).missingPhotos).toMatchObject([{ recordName: "NR-001" }]);
  expect(Object.keys(onDrive("jpg"))).toEqual(["of-NR-002.jpg"]);
});

test("a photo that the tablet has since lost or cut short stays whole in the backup", async () => {
  const tablet = await tabletWith(RIDGE);
  await tablet.backUp();
  const photos = onDrive("jpg");
  await tablet.files.remove("areas/ridge/photos/file-of-of-NR-001.jpg");
  await tablet.files.write("areas/ridge/photos/file-of-of-NR-002.jpg", "pict");
  expect((await tablet.backUp()).missingPhotos).toEqual([]);
  expect(onDrive("jpg")).toEqual(photos);
  expect((await newestBackup()).missingPhotos).toEqual([]);
});

test("a photo that cannot be read holds up no other, and the backup is not called done", async () => {
  const tablet = await tabletWith(RIDGE);
  jest.spyOn(tablet.repository.photoFiles, "read").mockRejectedValueOnce(new Error("EIO"));
  await expect(tablet.backUp()).rejects.toThrow("of-NR-001.jpg of NR-001");
  expect(Object.keys(onDrive("jpg"))).toEqual(["of-NR-002.jpg"]);
  expect(await notBackedUp(tablet)).toBe(3);
});

test("a photo of which not even the size can be read keeps no record out of the backup", async () => {
  const tablet = await tabletWith(RIDGE);
  for (const call of ["sizeOf", "read"])
    jest.spyOn(tablet.repository.photoFiles, call).mockRejectedValueOnce(new Error("EIO"));
  await expect(tablet.backUp()).rejects.toThrow("of-NR-001.jpg of NR-001");
  expect(await newestBackup()).toMatchObject({
    notebook: RIDGE,
    missingPhotos: [{ recordName: "NR-001" }],
  });
});

test("photos that a stick pulled out too soon holds at full size, but blank, are written again", async () => {
  const tablet = await tabletWith(RIDGE);
  disk.drive.onOperation = (name, path) => {
    if (name === "read" && path.endsWith("002.jpg")) throw new Error("Pulled out");
  };
  await expect(tablet.backUp()).rejects.toThrow("could not be written");
  const photos = onDrive("jpg");
  for (const name in photos) changeOnDrive(name, (text) => "\0".repeat(text.length));
  await expect(tablet.backUp()).rejects.toThrow();
  watchDrive();
  await tablet.backUp();
  expect(onDrive("jpg")).toEqual(photos);
  expect(onDrive("txt")).toEqual({});
});

test("a drive that gives back other bytes than it took is found out", async () => {
  const tablet = await tabletWith(RIDGE);
  disk.drive.onOperation = (name, path) => {
    if (name === "read" && path.endsWith("002.jpg"))
      changeOnDrive("002.jpg", (text) => text.toUpperCase());
  };
  await expect(tablet.backUp()).rejects.toThrow("of-NR-002.jpg did not read back");
  expect(await notBackedUp(tablet)).toBe(3);
  watchDrive();
  await tablet.backUp();
  expect(onDrive("002.jpg")).toEqual({ "of-NR-002.jpg": "picture-file-of-of-NR-002.jpg" });
});

test.each([
  ["damaged", (text) => text.replace('"dipAmount":30', '"dipAmount":3#')],
  ["newer", (text) => text.replace('"format":1', '"format":2')],
])("a %s notebook file is left as it is, and stops no new backup", async (_, change) => {
  const tablet = await tabletWith(RIDGE);
  await tablet.backUp();
  changeOnDrive("json", change);
  const before = onDrive();
  await tablet.backUp();
  expect(onDrive()).toMatchObject(before);
  expect((await newestBackup()).notebook.records).toHaveLength(3);
});

test("a sound notebook file whose read breaks off is not taken for a short one", async () => {
  const tablet = await tabletWith(RIDGE);
  await tablet.backUp();
  const before = onDrive();
  jest.spyOn(File.prototype, "bytes").mockResolvedValueOnce(new Uint8Array(0));
  await tablet.backUp();
  expect(onDrive()).toMatchObject(before);
});

test("an area that has lost a type to damage still gives a backup that restores", async () => {
  const { files } = await tabletWith(RIDGE);
  await files.remove("types");
  await tabletOn(files).backUp();
  const { records } = (await tabletOn().restore()).backup.notebook;
  expect(records[1]).toEqual({ ...RIDGE.records[1], typeId: "other" });
});
