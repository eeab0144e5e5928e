/* The notebook beside this file is in storage format 1. It never changes, and every release must open it. */
import { expect, test } from "@jest/globals";
import { formationsCsv, recordsCsv } from "@outcrop/csv";
import { createFileRepository } from "@outcrop/mobile/storage";
import { join } from "node:path";
import { folderFiles } from "../../../../packages/mobile/src/storage/__tests__/support/folder-files";
import { scratchFolder } from "../../../../packages/mobile/src/storage/__tests__/support/scratch";
import { entrySchema } from "../features/record-form/draft";

test("a notebook in format 1 opens whole", async () => {
  const files = folderFiles(scratchFolder(join(__dirname, "format-1")));
  const store = createFileRepository(files);
  const [area] = await store.areas.list();
  const [records, formations, types] = await Promise.all([
    store.records.list(area.id),
    store.formations.list(area.id),
    store.recordTypes.list(),
  ]);
  const { draft } = entrySchema.parse((await store.drafts.get(area.id)).form);
  const rowsOf = (csv) => csv.split("\r\n").slice(1, -1);

  expect(area).toMatchObject({ name: "North Ridge", recordCount: 5, photoCount: 1 });
  expect(rowsOf(await recordsCsv({ area, formations, types, records }))).toEqual([
    "bed,North Ridge,overturned bedding,bed,38.7,-109.5,4,2027-06-14T09:05:00-06:00,30,120,30,Cauê,,,Ripples,,,,,,bed_1.jpg",
    "contact,North Ridge,contact,contact,38.7,-109.5,,,,,,,Cauê,Mancos,,,,,,,",
    "fault,North Ridge,fault,fault,38.7,-109.5,,,30,120,30,,,,,,,,,,",
    "joint,North Ridge,joint,joint,38.7,-109.5,,,30,120,30,,,,,,,,,,",
    "Vein,North Ridge,Vein,Vein,38.7,-109.5,,,80.5,120,30,,,,,fibrous,2.5,,,calcite,",
  ]);
  expect(records.map(({ locationSource }) => locationSource)).toEqual([
    "gps",
    "manual",
    "none",
    "none",
    "none",
  ]);
  expect(rowsOf(formationsCsv(formations))).toEqual([
    "Mancos,#2E9E5B,Grey shale,1",
    "Cauê,#F2C12E,,2",
  ]);
  expect(types.at(-1).fields).toMatchObject([
    { slot: 1, label: "Texture" },
    { slot: 2, kind: "number" },
    { slot: 5, choices: ["quartz", "calcite"] },
  ]);
  expect(draft).toMatchObject({ name: "NR-006", dipAmount: "42", place: { lat: 38.71 } });
  const photos = [...records[0].photos, ...draft.photos];
  expect(
    await Promise.all(
      photos.map(({ localUri }) => files.readText(`areas/ridge/photos/${localUri}`)),
    ),
  ).toEqual(["picture-one", "picture-two"]);
  expect(store.faults()).toEqual([]);
});
