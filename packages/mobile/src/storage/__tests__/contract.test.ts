import { beforeEach, describe, expect, test } from "@jest/globals";
import { createFileRepository, createMemoryRepository } from "..";
import { addPhoto, area, customType, field, formation, record, records } from "./support/entities";
import { folderFiles } from "./support/folder-files";
import { scratchFolder } from "./support/scratch";

const namesOf = async (listing) => (await listing).map(({ name }) => name);

describe.each([
  ["in files", () => createFileRepository(folderFiles(scratchFolder()))],
  ["in memory", createMemoryRepository],
])("a repository %s", (_, create) => {
  let store;
  beforeEach(async () => {
    store = create();
    await store.areas.save(area());
  });

  test("keeps areas, with their counts, through a rename", async () => {
    await store.records.save(record("a", { photos: [await addPhoto(store, "a", "p")] }));
    await store.areas.save(area("ridge", { name: " North Ridge " }));
    expect(await store.areas.get("ridge")).toMatchObject({
      name: "North Ridge",
      recordCount: 1,
      photoCount: 1,
    });
    await expect(store.areas.save(area("other", { name: " " }))).rejects.toThrow(
      "Name is required",
    );
    expect(await namesOf(store.areas.list())).toEqual(["North Ridge"]);
  });

  test("deletes an area with all that is in it, and nothing of another", async () => {
    const photo = await addPhoto(store, "a", "p");
    await store.applyChange("ridge", {
      formations: [formation("Madison")],
      records: [record("a", { photos: [photo] })],
    });
    await store.areas.save(area("valley"));
    await store.records.save(record("a", { areaId: "valley" }));
    await store.areas.delete("ridge");
    expect(await namesOf(store.areas.list())).toEqual(["valley"]);
    expect([await store.records.list("ridge"), await store.formations.list("ridge")]).toEqual([
      [],
      [],
    ]);
    await expect(store.photoFiles.addressOf("ridge", photo.localUri)).rejects.toThrow("missing");
    await expect(store.records.save(record("b"))).rejects.toThrow("no longer exists");
    expect(await namesOf(store.records.list("valley"))).toEqual(["a"]);
  });

  test("saves, tidies, edits and deletes a record", async () => {
    await store.records.save(record("a", { name: " NR-001 ", dipDirection: 360 }));
    expect(await store.records.get("ridge", "a")).toMatchObject({
      name: "NR-001",
      dipDirection: 0,
    });
    await store.records.save(record("a", { dipAmount: 0 }));
    expect(await store.records.list("ridge")).toEqual([record("a", { dipAmount: 0 })]);
    await store.records.delete("ridge", "a");
    expect(await store.areas.get("ridge")).toMatchObject({ recordCount: 0 });
  });

  test.each([
    [{ dipAmount: 95 }, "Dip must be 0–90"],
    [{ formationId: "gone" }, "formation of a no longer exists"],
    [{ typeId: "gone" }, "type of a no longer exists"],
    [{ photos: [{ id: "p", recordId: "a", localUri: "none.jpg" }] }, "file is missing"],
  ])("refuses a batch with a record of %j, and stores none of it", async (values, message) => {
    await expect(
      store.applyChange("ridge", { records: [record("good"), record("a", values)] }),
    ).rejects.toThrow(message);
    expect(await store.records.list("ridge")).toEqual([]);
  });

  test("keeps all of many saves made at once, in order", async () => {
    await Promise.all(records(30).map(store.records.save));
    expect(await store.records.list("ridge")).toEqual(records(30));
  });

  test("leaves the area as it was when a large batch is cancelled", async () => {
    const cancelHalfWay = (fraction) =>
      fraction > 0.5 ? Promise.reject(new Error("Cancelled")) : undefined;
    const batch = { formations: [formation("Madison")], records: records(5000) };
    await expect(store.applyChange("ridge", batch, { onProgress: cancelHalfWay })).rejects.toThrow(
      "Cancelled",
    );
    expect([await store.records.list("ridge"), await store.formations.list("ridge")]).toEqual([
      [],
      [],
    ]);
  });

  test("lists formations in order, and keeps their names apart whatever the case", async () => {
    await store.formations.save(formation("Madison", { sortOrder: 1 }));
    await store.formations.save(formation("Amsden"));
    await expect(store.formations.save(formation(" MADISON"))).rejects.toThrow(
      "already has a formation named Madison",
    );
    expect(await namesOf(store.formations.list("ridge"))).toEqual(["Amsden", "Madison"]);
  });

  test("refuses to delete a formation in use, counting each record once", async () => {
    await store.formations.save(formation("M"));
    const links = [
      { formationId: "M" },
      { lowerFormationId: "M" },
      { upperFormationId: "M", lowerFormationId: "M" },
    ];
    await store.applyChange("ridge", {
      records: links.map((link, index) => record(`r${index}`, link)),
    });
    expect(await store.formations.delete("ridge", "M")).toEqual({
      status: "in-use",
      recordCount: 3,
    });
    await store.applyChange("ridge", { records: records(3) });
    expect(await store.formations.delete("ridge", "M")).toEqual({ status: "deleted" });
    expect(await store.formations.get("ridge", "M")).toBeUndefined();
  });

  test("holds five custom types beside the built-in ones, which cannot change", async () => {
    await expect(store.recordTypes.save(customType("overturned Bedding"))).rejects.toThrow(
      "already a type",
    );
    for (const name of "ABCDE") await store.recordTypes.save(customType(name));
    await expect(store.recordTypes.save(customType("F"))).rejects.toThrow("at most 5 custom types");
    await expect(store.recordTypes.delete("fault")).rejects.toThrow("Built-in");
    expect(await store.recordTypes.delete("E")).toEqual({ status: "deleted" });
    expect(await namesOf(store.recordTypes.list())).toEqual([
      "Bedding",
      "Contact",
      "Fault",
      "Joint",
      "Other",
      ..."ABCD",
    ]);
  });

  test("counts a custom type's use across areas", async () => {
    await store.recordTypes.save(customType("Vein"));
    await store.areas.save(area("valley"));
    for (const areaId of ["ridge", "valley"])
      await store.records.save(record("a", { areaId, typeId: "Vein" }));
    expect(await store.recordTypes.delete("Vein")).toMatchObject({
      status: "in-use",
      recordCount: 2,
    });
  });

  test("lets a field be renamed, and blocks each change that would strand its values", async () => {
    const fill = field(2, { label: "Fill", kind: "choice", choices: ["quartz", "calcite"] });
    await store.recordTypes.save(customType("Vein", [field(1), fill]));
    await store.records.save(record("a", { typeId: "Vein", custom2: "quartz" }));
    const blocked = "Fill has values in 1 record";
    await expect(store.fieldDefs.save({ ...fill, choices: ["calcite"] })).rejects.toThrow(blocked);
    await expect(store.fieldDefs.save({ ...fill, kind: "number" })).rejects.toThrow(blocked);
    await expect(
      store.recordTypes.save(customType("Vein", [field(2, { id: "new" })])),
    ).rejects.toThrow(blocked);
    expect(await store.fieldDefs.delete("Vein", fill.id)).toMatchObject({
      status: "in-use",
      recordCount: 1,
    });
    expect(await store.fieldDefs.delete("Vein", "field1")).toEqual({ status: "deleted" });
    await store.fieldDefs.save({ ...fill, label: "Mineral", choices: ["quartz"] });
    expect(await store.fieldDefs.list("Vein")).toHaveLength(1);
    expect(await store.fieldDefs.get("Vein", fill.id)).toMatchObject({ slot: 2, label: "Mineral" });
  });

  test("holds ten photos to a record, and deletes a photo with its file", async () => {
    await store.records.save(record("a"));
    for (const id of "0123456789") await store.photos.save("ridge", await addPhoto(store, "a", id));
    await expect(store.photos.save("ridge", await addPhoto(store, "a", "x"))).rejects.toThrow(
      "at most 10 photos",
    );
    const photo = await store.photos.get("ridge", "a", "3");
    await store.photos.delete("ridge", "a", "3");
    expect(await store.photos.list("ridge", "a")).toHaveLength(9);
    await expect(store.photoFiles.addressOf("ridge", photo.localUri)).rejects.toThrow("missing");
  });

  test("discards only the photo files that no saved record has", async () => {
    const [kept, stray] = [await addPhoto(store, "a", "kept"), await addPhoto(store, "a", "stray")];
    await store.records.save(record("a", { photos: [kept] }));
    await store.photoFiles.discard("ridge", [kept, stray]);
    expect(await store.photoFiles.sizeOf("ridge", kept.localUri)).toBe("picture-kept".length);
    await expect(store.photoFiles.addressOf("ridge", stray.localUri)).rejects.toThrow("missing");
  });

  test("keeps the latest draft until it is deleted", async () => {
    for (const form of ["3", "30"]) await store.drafts.save("ridge", { form, photoUris: [] });
    expect(await store.drafts.get("ridge")).toEqual({ form: "30", photoUris: [] });
    await store.drafts.delete("ridge");
    expect(await store.drafts.get("ridge")).toBeUndefined();
  });
});
