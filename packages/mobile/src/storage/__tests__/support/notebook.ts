import { createFileRepository, createMemoryFiles } from "../..";
import { addPhoto, area, formation, record, records, veinType } from "./entities";

/** Files in memory, and a way to start the app on them afresh. */
export function notebookOf(contents = new Map()) {
  const files = createMemoryFiles(contents);
  return { contents, files, restart: () => createFileRepository(files) };
}

/** A notebook with every kind of file: types, a checkpoint, parts, entries, photos and a draft. */
export async function usedNotebook() {
  const notebook = notebookOf();
  const store = notebook.restart();
  await store.recordTypes.save(veinType(["quartz"]));
  await store.recordTypes.save(veinType());
  await store.areas.create({
    area: area(),
    formations: [formation("Madison")],
    records: records(4, "old"),
  });
  await store.applyChange("ridge", { records: records(51, "in") });
  await store.formations.save(formation("Amsden", { sortOrder: 1 }));
  for (const id of ["a", "b", "c"]) {
    const photos = [await addPhoto(store, id, id)];
    const time = { observedAt: "2027-06-14T15:05:00.000Z", utcOffsetMinutes: -360 };
    await store.records.save(record(id, { formationId: "Amsden", photos, ...time }));
  }
  await store.records.delete("ridge", "b");
  await store.records.save(record("vein", { typeId: "Vein", custom1: "quartz" }));
  const { localUri } = await addPhoto(store, "next", "drafted");
  await store.drafts.save("ridge", { form: "42", photoUris: [localUri] });
  return notebook;
}
