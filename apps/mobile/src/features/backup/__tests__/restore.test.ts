import { expect, test } from "@jest/globals";
import { findBackups, openBackup } from "@outcrop/mobile/backup";
import * as fc from "fast-check";
import {
  area,
  customType,
  field,
  FIVE_TYPES,
  formation,
  record,
  RIDGE,
  VEIN,
} from "./support/areas";
import { randomArea } from "./support/random-areas";
import {
  changeOnDrive,
  disk,
  onDrive,
  plugInEmptyDrive,
  sha256,
  tabletOn,
  tabletWith,
} from "./support/tablet";

const EMPTY = { areas: [], sharedTypes: [], faults: [] };

async function restoredOnto(types, contents = RIDGE) {
  await (await tabletWith(contents)).backUp();
  const tablet = tabletOn();
  for (const type of types) await tablet.repository.recordTypes.save(type);
  await tablet.restore();
  const { areas, sharedTypes } = await tablet.everything();
  return { ...areas[0], sharedTypes };
}

test("any area comes back exactly", async () => {
  await fc.assert(
    fc.asyncProperty(randomArea, async (original) => {
      plugInEmptyDrive();
      await (await tabletWith(original)).backUp({ areaId: original.area.id });
      const tablet = tabletOn();
      const { id } = (await tablet.restore()).area;
      const isTemplate = original.records.length === 0;
      const contents = isTemplate
        ? JSON.parse(JSON.stringify(original).replaceAll(original.area.id, id))
        : original;
      const pictures = contents.records.flatMap(({ photos = [] }) =>
        photos.map(({ localUri }) => `picture-${localUri}`),
      );
      expect(await tablet.everything()).toEqual({
        areas: [{ ...contents, pictures }],
        sharedTypes: contents.types.filter(({ areaId }) => areaId === null),
        faults: [],
      });
      expect((await tablet.repository.areas.list())[0].notBackedUpCount).toBe(0);
    }),
    { seed: 13, numRuns: 100 },
  );
});

test("what the first release allowed comes back, though it can no longer be typed", async () => {
  const old = {
    formations: [formation("No formation", { description: "d".repeat(200_000) })],
    records: [record("NR-001", { notes: "n".repeat(200_000), custom1: "c".repeat(200_000) })],
  };
  expect(await restoredOnto([], { area: area(), ...old })).toMatchObject(old);
});

test("a type that equals one of this tablet's is matched, and another is added", async () => {
  const myVein = { ...VEIN, id: "mine", fields: [field(1, { id: "f", label: "Mineral" })] };
  const restored = await restoredOnto([myVein], { ...RIDGE, types: [VEIN, customType("Dyke")] });
  expect(restored.sharedTypes.map(({ id }) => id)).toEqual(["mine", "Dyke"]);
  expect(restored.records[1]).toMatchObject({ typeId: "mine", custom1: "Calcite" });
});

test.each([
  ["there is no room", FIVE_TYPES],
  ["its name means something else here", [{ ...customType("Vein"), id: "mine" }]],
  ["it has been edited since", [customType("Vein", [field(1, { label: "Width" })])]],
])("the area keeps a type as its own when %s", async (_, mine) => {
  const { types, records, sharedTypes } = await restoredOnto(mine);
  expect(types).toEqual([{ ...VEIN, areaId: "ridge" }]);
  expect(records).toEqual(RIDGE.records);
  expect(sharedTypes).toEqual(mine);
});

test("restoring an area that is here makes a second, and leaves the first alone", async () => {
  const tablet = await tabletWith(RIDGE);
  await tablet.backUp();
  await tablet.repository.records.save(record("NR-004"));
  await tablet.restore();
  expect(await tablet.repository.areas.list()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: "ridge", name: "North Ridge", recordCount: 4 }),
      expect.objectContaining({ name: "North Ridge (2)", recordCount: 3, photoCount: 2 }),
    ]),
  );
});

test("two students who start from one template back up to one stick in separate folders", async () => {
  await (await tabletWith({ ...RIDGE, records: [] })).backUp();
  for (const tablet of [tabletOn(), tabletOn()])
    await tablet.backUp({ areaId: (await tablet.restore()).area.id });
  expect(new Set([...disk.files.keys()].map((path) => path.split("/")[1])).size).toBe(3);
});

test("photos that are absent or cut short are named, and their records come back", async () => {
  await (await tabletWith(RIDGE)).backUp();
  changeOnDrive("001.jpg", () => undefined);
  changeOnDrive("002.jpg", (text) => text.slice(0, -1));
  const tablet = tabletOn();
  const { backup } = await tablet.restore();
  expect(backup.missingPhotos.map(({ recordName }) => recordName)).toEqual(["NR-001", "NR-002"]);
  expect((await tablet.everything()).areas[0].records).toEqual(RIDGE.records);
});

const folderOf = (texts) => ({
  list: async () => ({
    folders: [],
    files: texts.map(([name, text, size = text.length]) => ({
      name,
      size,
      bytes: async () => Buffer.from(text),
    })),
  }),
});
const openAmong = async (texts) => openBackup((await findBackups(folderOf(texts)))[0], () => {});

test.each([
  ["numbered by a browser", (name, text) => [[name.replace(".", " (1)."), text]]],
  ["renamed", (name, text) => [[name.replace(/.*json$/, "Class template.json"), text]]],
  [
    "beside a Mac's hidden twins",
    (name, text) => [
      [`._${name}`, "Mac OS X"],
      [name, text],
    ],
  ],
  [
    "saved again by an editor",
    (name, text) => [
      [name, name.endsWith("json") ? `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}` : text],
    ],
  ],
])("a backup's files are found when %s", async (_, resave) => {
  await (await tabletWith(RIDGE)).backUp();
  const files = Object.entries(onDrive()).flatMap(([name, text]) => resave(name, text));
  expect(await openAmong(files)).toMatchObject({ notebook: RIDGE, missingPhotos: [] });
});

test("a file over the limit is refused unread, and files with no backup among them say so", async () => {
  await expect(openAmong([["huge.json", null, 100_000_001]])).rejects.toThrow(
    "huge.json is over the limit of 100 MB.",
  );
  await expect(openAmong([["records.csv", "id"]])).rejects.toThrow("There is no backup");
});

async function expectRefusal(text, cause) {
  changeOnDrive("json", () => text);
  const tablet = tabletOn();
  const { message } = await tablet.restore().catch((error) => error);
  expect(message).toContain(Object.keys(onDrive("json"))[0]);
  expect(message).toMatch(cause);
  expect(await tablet.files.list("")).toEqual([]);
}

test.each([
  ["has changed since", (text) => text.replace('"dipAmount":30', '"dipAmount":80')],
  ["cut short", (text) => text.slice(0, -9)],
  ["newer version", (text) => text.replace('"format":1', '"format":2')],
  ["not a backup", () => '{"type":"FeatureCollection"}'],
])("a notebook file is refused by name: %s", async (cause, change) => {
  await (await tabletWith(RIDGE)).backUp();
  await expectRefusal(change(Object.values(onDrive("json"))[0]), cause);
});

test.each([
  ['"NR-001". Its dipAmount is not valid', ({ records }) => (records[0].dipAmount = 95)],
  ["Its lat", ({ records }) => (records[0].lat = 200)],
  ["Its observedAt", ({ records }) => (records[0].observedAt = "2027-41-01T00:00:00.000Z")],
  ["localUri is not valid", ({ records }) => (records[0].photos[0].localUri = "../../other/a.jpg")],
  ["A photo's id", ({ records }) => (records[0].photos[0].id = "../a")],
  ["Dip direction is required", ({ records }) => delete records[0].dipDirection],
  ["record 3. Its content is not valid", ({ records }) => (records[2] = null)],
  ["Its notes", ({ records }) => (records[2].notes = { length: 1 })],
  ["Another record has its id", ({ records }) => records.push(records[2])],
  ["Its type is not in the backup", ({ types }) => types.pop()],
  ["Its formation is not in the backup", ({ formations }) => formations.pop()],
  ["too many types", ({ types }) => types.push(...FIVE_TYPES)],
  ['formation "Mancos"', ({ formations }) => (formations[0].colorHex = "red")],
  ["Its id is not a plain name", (content) => (content.area.id = "../types")],
])("a backup whose checksum is right still has to obey the rules: %s", async (cause, change) => {
  await (await tabletWith(RIDGE)).backUp();
  const file = JSON.parse(Object.values(onDrive("json"))[0]);
  change(file.content);
  file.sha256 = await sha256(JSON.stringify(file.content));
  await expectRefusal(JSON.stringify(file), cause);
});

test("a cancelled restore leaves nothing", async () => {
  await (await tabletWith(RIDGE)).backUp();
  const tablet = tabletOn();
  const cancelAfterOnePhoto = async () => {
    if ((await tablet.files.list("areas/ridge/photos")).length > 0) throw new Error("Cancelled");
  };
  await expect(tablet.restore(cancelAfterOnePhoto)).rejects.toThrow("Cancelled");
  expect(await tablet.everything()).toEqual(EMPTY);
  expect(await tablet.files.list("areas")).toEqual([]);
});
