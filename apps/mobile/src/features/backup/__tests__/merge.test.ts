import { expect, test } from "@jest/globals";
import { fitMergeTypes } from "@outcrop/mobile/backup";
import { area, customType, field, FIVE_TYPES, PARTNER, record, RIDGE, VEIN } from "./support/areas";
import { newestBackup, tabletWith } from "./support/tablet";

async function mineAfterBackupOf(theirs, mine = RIDGE) {
  await (await tabletWith(theirs)).backUp({ areaId: theirs.area.id });
  return tabletWith(mine);
}

const areaOn = async (tablet) => (await tablet.everything()).areas[0];

async function countsOn(tablet, answers) {
  const { comparison } = await tablet.preview(await newestBackup(), answers);
  return [comparison.added, comparison.same, comparison.differing].map(({ length }) => length);
}

async function questionsOn({ repository }) {
  const { notebook } = await newestBackup();
  return fitMergeTypes(await repository.areas.snapshot("ridge"), notebook).questions;
}

test.each([
  ["mine", "NR-001:30 NR-002:30 NR-003:30 SV-001:30", 3],
  ["theirs", "NR-001:30 NR-002:30 NR-003:55 SV-001:30", 4],
  ["both", "NR-001:30 NR-002:30 NR-003:30 SV-001:30 NR-003:55", 4],
])(
  "keeping %s deletes nothing, and a second time changes nothing",
  async (choice, dips, photos) => {
    const tablet = await mineAfterBackupOf(PARTNER);
    expect(await countsOn(tablet)).toEqual([1, 1, 1]);
    await tablet.merge(choice);
    const { area: _, ...merged } = await areaOn(tablet);
    expect(merged.records.map(({ name, dipAmount }) => `${name}:${dipAmount}`).join(" ")).toBe(
      dips,
    );
    expect(new Set(merged.pictures.filter(Boolean)).size).toBe(photos);
    await tablet.merge(choice);
    expect(await areaOn(tablet)).toMatchObject(merged);
  },
);

test("their records take my formations and say where they came from", async () => {
  const tablet = await mineAfterBackupOf(PARTNER);
  await tablet.merge("theirs");
  const { formations, types, records } = await areaOn(tablet);
  expect(formations).toMatchObject([{ id: "Mancos", colorHex: "#2E9E5B" }, { name: "Dakota" }]);
  expect(types.map(({ name }) => name)).toEqual(["Vein", "Dyke"]);
  const origin = { kind: "merge", name: "South Valley" };
  expect(records.map((each) => each.origin)).toEqual([undefined, undefined, origin, origin]);
});

test("Undo puts back my records, formations and types", async () => {
  const tablet = await mineAfterBackupOf(PARTNER);
  const { area: _, ...before } = await areaOn(tablet);
  await (await tablet.merge("theirs")).undo();
  expect(await areaOn(tablet)).toEqual({ ...before, area: expect.anything() });
});

test("a type with no room is asked about, and a value with no place goes to the notes", async () => {
  const tablet = await mineAfterBackupOf(RIDGE, { area: area(), types: FIVE_TYPES });
  expect(await questionsOn(tablet)).toEqual([{ type: VEIN, recordCount: 1 }]);
  await tablet.merge("mine", { Vein: "C" });
  const { types, records } = await areaOn(tablet);
  expect(types).toEqual(FIVE_TYPES);
  expect(records[1]).toMatchObject({ typeId: "C", notes: "Mineral: Calcite", dipAmount: 30 });
  expect(records[1].custom1).toBeUndefined();
  expect(await questionsOn(tablet)).toMatchObject([{ suggestedId: "C" }]);
  expect(await countsOn(tablet, { Vein: "C" })).toEqual([0, 3, 0]);
});

test("where we have each edited a template's type, a value follows its label", async () => {
  const fields = [field(1, { label: "Width" }), field(2, { label: "Mineral" })];
  const mine = { area: area(), types: [customType("Vein", fields)] };
  const tablet = await mineAfterBackupOf(RIDGE, mine);
  expect(await questionsOn(tablet)).toMatchObject([{ suggestedId: "Vein" }]);
  await tablet.merge("mine", { Vein: "Vein" });
  const { custom1, custom2 } = (await areaOn(tablet)).records[1];
  expect([custom1, custom2]).toEqual([undefined, "Calcite"]);
});

test("a template brings its formations and types, and a partner only the types in use", async () => {
  const tablet = await mineAfterBackupOf({ ...RIDGE, records: [record("1")] }, { area: area() });
  await tablet.merge("mine");
  expect((await areaOn(tablet)).types).toEqual([]);
  await (await tabletWith({ ...RIDGE, records: [] })).backUp();
  await tablet.merge("mine");
  expect(await areaOn(tablet)).toMatchObject({ types: [VEIN], formations: RIDGE.formations });
});

test.each([
  ["lost", (files, path) => files.remove(path)],
  ["left empty", (files, path) => files.write(path, "")],
])("my own backup gives back a photo that the tablet has %s", async (__, lose) => {
  const tablet = await mineAfterBackupOf(RIDGE);
  const { area: _, ...before } = await areaOn(tablet);
  await lose(tablet.files, "areas/ridge/photos/file-of-of-NR-001.jpg");
  await tablet.merge("mine");
  expect(await areaOn(tablet)).toEqual({ ...before, area: expect.anything() });
});

test("my own backup gives back a record that I deleted, with its photo", async () => {
  const tablet = await mineAfterBackupOf(RIDGE);
  await tablet.repository.records.delete("ridge", "NR-001");
  await tablet.merge("mine");
  expect((await areaOn(tablet)).pictures).toContain("picture-file-of-of-NR-001.jpg");
});
