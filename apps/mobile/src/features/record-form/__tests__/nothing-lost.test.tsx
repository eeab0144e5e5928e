import { beforeEach, expect, test } from "@jest/globals";
import { openDeviceFiles } from "@outcrop/mobile/files";
import { disk } from "../../../../../../jest/fakes/file-system";
import { gps } from "../../../../../../jest/fakes/location";
import { startApp, storedPictures, wait } from "./support/outcrop";

const VEIN = {
  id: "vein",
  kind: "custom",
  planar: true,
  fields: [{ slot: 2, label: "Mineral", kind: "text" }],
};

let app;
beforeEach(async () => {
  app = await startApp({ customTypes: [VEIN] });
  gps.fix(38.7, -109.5);
  app.form.openNew();
});

test("after a force-quit the form comes back with its own place, time and photos", async () => {
  await app.form.takePhoto();
  app.measure();
  await wait(300);
  const typed = app.draft();
  const again = await startApp();
  gps.fix(40, -100, 1);
  expect(again.draft()).toEqual(typed);
  await again.save();
  expect(again.records()).toMatchObject([{ dipAmount: 30, lat: 38.7, photos: [{ width: 4032 }] }]);
  expect(storedPictures()).toEqual(["picture 1"]);
});

test("a form whose type was deleted meanwhile comes back as Other, with all that was typed", async () => {
  app.form.setType("vein");
  app.form.setCustom(2, "quartz");
  app.measure();
  await wait(300);
  const again = await startApp();
  await again.save();
  expect(again.records()).toMatchObject([
    { typeId: "other", dipAmount: 30, dipDirection: 120, notes: "Custom 2: quartz" },
  ]);
});

test("a force-quit between Save and the clearing of the draft makes no second record", async () => {
  app.measure();
  await wait(300);
  const drafts = [...disk.files].filter(([path]) => path.includes("/draft"));
  await app.save();
  for (const [path, content] of drafts) disk.files.set(path, content);
  const again = await startApp();
  expect([drafts.length, again.records().length, again.draft()]).toEqual([1, 1, undefined]);
});

test("a draft that cannot be read is told of, and outlasts the next record with its photo", async () => {
  await app.form.takePhoto();
  app.measure("42");
  await wait(300);
  const files = openDeviceFiles("notebook");
  const readText = (path) =>
    path.includes("/draft") ? Promise.reject(new Error("I/O error")) : files.readText(path);
  const failing = await startApp({ files: { ...files, readText } });
  expect(failing.recoveryError).toBeInstanceOf(Error);
  gps.fix(38.8, -109.5);
  failing.form.openNew();
  failing.measure();
  await wait(300);
  await failing.save();

  const again = await startApp();
  expect([again.records().length, again.draft().dipAmount, storedPictures()]).toEqual([
    1,
    "42",
    ["picture 1"],
  ]);
  expect(again.draft().name).toBe("NR-002");
});

test("a save on a full disk says why, keeps the form, and goes through once tiles are cleared", async () => {
  app.measure();
  disk.isFull = true;
  await app.saveAndAddAnother();
  expect([app.state().phase.reason, app.records()]).toEqual([
    expect.stringMatching(/^Not saved.*storage is full/),
    [],
  ]);
  await app.form.freeStorageAndSave(async () => (disk.isFull = false));
  await wait();
  expect(app.draft().name).toBe("NR-001b");
  expect((await startApp()).records()).toMatchObject([{ dipAmount: 30 }]);
});

test.each(["save", "saveAndAddAnother"])(
  "%s pressed again and again makes one record",
  async (button) => {
    await Promise.all([app[button](), app[button]()]);
    await wait(2000);
    await app[button]();
    expect(app.records()).toHaveLength(1);
  },
);

test("Save on the untouched form after Save and add another just closes it", async () => {
  await app.saveAndAddAnother();
  gps.fix(38.8, -109.5);
  await app.save();
  expect([app.records().length, app.form.isOpen()]).toEqual([1, false]);
});

test("Cancel asks only when the user has changed something", () => {
  gps.fix(38.70001, -109.5, 2);
  app.form.enterManually();
  app.form.cancel();
  expect(app.draft()).toBeUndefined();
  app.form.openNew();
  app.measure();
  app.form.cancel();
  expect(app.state()).toMatchObject({
    draft: { dipAmount: "30" },
    phase: { name: "asking-to-discard" },
  });
});

test("a form opened while the last one is still being read loses neither", async () => {
  app.measure("42");
  await wait(300);
  const files = openDeviceFiles("notebook");
  let isFailing = true;
  const readText = (path) =>
    isFailing && path.includes("/draft") ? Promise.reject(new Error("I/O")) : files.readText(path);
  const slow = await startApp({ files: { ...files, readText } });
  isFailing = false;
  const recovery = slow.form.recover().catch((error) => error.message);
  gps.fix(38.8, -109.5);
  slow.form.openNew();
  slow.measure("17");
  expect(await recovery).toMatch(/open form first/);
  await slow.save();
  await slow.form.recover();
  expect([slow.records()[0].dipAmount, slow.draft().dipAmount]).toEqual([17, "42"]);
});

test("a formation that is deleted while the form has it does not stop Save", async () => {
  app.form.setFormation("formationId", "deleted");
  await app.save();
  expect(app.records().map(({ formationId }) => formationId)).toStrictEqual([undefined]);
});
