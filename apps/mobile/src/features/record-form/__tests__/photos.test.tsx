import { beforeEach, expect, test } from "@jest/globals";
import { isCameraDenied } from "@outcrop/mobile/photos";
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

test("when the system kills the app behind the camera, the form and the photo come back", async () => {
  camera.answer = () => new Promise(() => (camera.pending = camera.shoot()));
  void app.form.takePhoto();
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
  await app.form.takePhoto();
  expect(app.state().photoError).toMatch("storage is full");
  expect([app.draft().photos, storedPictures()]).toEqual([[], []]);
});

test("a library photo keeps its EXIF and its own time", async () => {
  camera.exif = { DateTimeOriginal: "2026:08:07 17:17:38", OffsetTimeOriginal: "-05:00" };
  await app.form.choosePhotos();
  camera.exif = { DateTimeOriginal: "2026:08:07 17:17:38" };
  await app.form.choosePhotos();
  camera.exif = { DateTimeOriginal: "0000:00:00 00:00:00" };
  await app.form.choosePhotos();
  expect(app.draft().photos.map(({ takenAt }) => takenAt)).toEqual([
    "2026-08-07T22:17:38.000Z",
    new Date(2026, 7, 7, 17, 17, 38).toISOString(),
    "2027-06-14T15:05:00.000Z",
  ]);
  expect(storedPictures()[0]).toBe("picture 1 with EXIF");
});

test.each([
  ["lapsed", false, 1],
  ["denied", true, 0],
])(
  "with the camera's permission %s, Take Photo is disabled: %p",
  async (status, isDenied, count) => {
    camera.status = status;
    expect(await isCameraDenied()).toBe(isDenied);
    await app.form.takePhoto();
    expect(app.draft().photos).toHaveLength(count);
  },
);

test("Undo puts removed photos back in their places, and one left out goes when the form is saved", async () => {
  for (let shots = 0; shots < 3; shots++) await app.form.takePhoto();
  const { photos } = app.draft();
  for (const index of [2, 0]) app.form.removePhoto(photos[index]);
  await wait(300);
  app.form.undoPhotoRemoval();
  await app.save();
  expect([app.records()[0].photos, storedPictures()]).toEqual([
    photos.slice(0, 2),
    ["picture 1", "picture 2"],
  ]);
});

test.each([
  ["discarded", () => app.form.discard()],
  ["saved and undone", () => app.save().then(() => app.onSaved.mock.lastCall[1]())],
])("an edit that swaps a photo and is %s leaves the record its own", async (_, finish) => {
  await app.form.takePhoto();
  await app.save();
  const [{ photos }] = app.records();
  app.form.openEdit(app.records()[0]);
  app.form.removePhoto(app.draft().photos[0]);
  await app.form.choosePhotos();
  await finish();
  await wait();
  const again = await startApp();
  expect([again.draft(), again.records()[0].photos, storedPictures()[0]]).toEqual([
    undefined,
    photos,
    "picture 1",
  ]);
});

test.each([
  ["Save waits for it", "save", undefined, [{ photos: [{ width: 4032 }] }]],
  ["Cancel asks first", "cancel", "asking-to-discard", []],
])(
  "while the camera has closed and its picture is still being encoded, %s",
  async (_, button, phase, records) => {
    camera.answer = () => new Promise((resolve) => setTimeout(resolve, 1500, camera.shoot()));
    void app.form.takePhoto();
    await wait(1000);
    app.form[button]();
    await wait(1000);
    expect([app.state()?.phase.name, app.records()]).toMatchObject([phase, records]);
  },
);
