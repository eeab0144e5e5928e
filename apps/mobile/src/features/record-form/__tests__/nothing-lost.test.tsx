import { beforeEach, expect, test } from "@jest/globals";
import { disk } from "../../../../../../jest/fakes/file-system";
import { camera } from "../../../../../../jest/fakes/image-picker";
import { gps } from "../../../../../../jest/fakes/location";
import { startApp, storedPictures, wait } from "./support/outcrop";

let app;
beforeEach(async () => {
  app = await startApp();
  gps.fix(38.7, -109.5);
  app.form.openNew();
});

test("after a force-quit the form comes back with its own place, time and photos", async () => {
  await app.form.photos.take();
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
  app.form.change({ typeId: "vein", custom: { "vein/2": "quartz" } });
  app.measure();
  await wait(300);
  const again = await startApp();
  await again.save();
  expect(again.records()).toMatchObject([
    { typeId: "other", dipAmount: 30, dipDirection: 120, custom2: "quartz" },
  ]);
});

test("a force-quit between Save and the clearing of the draft makes no second record", async () => {
  app.measure();
  await wait(300);
  const drafts = [...disk.files].filter(([path]) => path.includes("/draft/"));
  await app.save();
  for (const [path, content] of drafts) disk.files.set(path, content);
  const again = await startApp();
  expect([drafts.length, again.records().length, again.draft()]).toEqual([1, 1, undefined]);
});

test("when the system kills the app behind the camera, the form and the photo come back", async () => {
  camera.answer = () => new Promise(() => (camera.pending = camera.shoot()));
  void app.form.photos.take();
  await wait();
  expect((await startApp()).draft()).toMatchObject({
    place: { lat: 38.7 },
    photos: [{ localUri: expect.stringMatching(/^[^/]+\.jpg$/) }],
  });
  expect(storedPictures()).toEqual(["picture 1"]);
});

test("a photo that cannot be copied gives an error, and no row or file", async () => {
  const shot = camera.shoot();
  camera.answer = () => (disk.isFull = true) && shot;
  await app.form.photos.take();
  expect(app.state().photoError).toMatch("storage is full");
  expect([app.draft().photos, storedPictures()]).toEqual([[], []]);
});

test.each([
  ["discarded", () => app.form.discard(), "picture 1"],
  ["saved", () => app.save(), "picture 2"],
])(
  "an edit that swaps a photo and is %s leaves just the right file",
  async (_, finish, picture) => {
    await app.form.photos.take();
    await app.save();
    app.form.openEdit(app.records()[0]);
    await app.form.photos.remove(app.draft().photos[0]);
    await app.form.photos.choose();
    await finish();
    await wait();
    expect(storedPictures()).toEqual([picture]);
    expect((await startApp()).draft()).toBeUndefined();
  },
);

test("a save that fails says why and keeps the form for another try", async () => {
  app.measure();
  disk.isFull = true;
  await app.save();
  expect([app.state().error, app.records()]).toEqual([
    expect.stringMatching(/^Not saved.*storage is full/),
    [],
  ]);
  disk.isFull = false;
  await app.save();
  expect((await startApp()).records()).toMatchObject([{ dipAmount: 30 }]);
});

test.each(["save", "saveAndAddAnother"])("a double tap (%s) makes one record", async (button) => {
  await Promise.all([app[button](), app[button]()]);
  await wait(200);
  await app[button]();
  expect(app.records()).toHaveLength(1);
});

test.each([
  ["Save at once", () => app.save()],
  ["the same button a second later", () => app.saveAndAddAnother(1000)],
])("after Save and add another, %s is no double tap", async (_, press) => {
  await app.saveAndAddAnother(0);
  await press();
  expect(app.records().map(({ name }) => name)).toEqual(["NR-001", "NR-002"]);
});

test("Cancel asks only when the user has changed something", () => {
  gps.fix(38.70001, -109.5, 2);
  app.form.cancel();
  expect(app.draft()).toBeUndefined();
  app.form.openNew();
  app.measure();
  app.form.cancel();
  expect(app.state()).toMatchObject({
    entry: { draft: { dipAmount: "30" } },
    afterDiscard: expect.any(Function),
  });
});
