import { beforeEach, expect, test } from "@jest/globals";
import { camera } from "../../../../../../jest/fakes/image-picker";
import { gps } from "../../../../../../jest/fakes/location";
import { startApp, wait } from "./support/outcrop";

let app;
beforeEach(async () => {
  app = await startApp();
  gps.fix(38.7, -109.5, 80);
  app.form.openNew();
  app.measure();
  await app.save();
});

test("a Save that waits for a better fix does not store a half-typed correction", async () => {
  app.form.setValue("dipAmount", "4");
  await wait(11_000);
  expect(app.records()).toEqual([]);
  expect(app.state().phase.reason).toMatch(/^Not saved yet/);
  app.form.setValue("dipAmount", "45");
  await app.save();
  expect(app.records()).toMatchObject([{ dipAmount: 45 }]);
});

test("a Save that waits for a better fix does not close the form behind the camera", async () => {
  camera.answer = () => new Promise((resolve) => setTimeout(resolve, 15_000, camera.shoot()));
  void app.form.takePhoto();
  await wait(16_000);
  await app.save();
  expect(app.records()).toMatchObject([{ dipAmount: 30, photos: [{ width: 4032 }] }]);
});

test("a key that lands after Save has begun is not stored in that record", async () => {
  app.form.keepPlace();
  app.form.setValue("dipAmount", "8");
  await wait();
  expect(app.records()).toMatchObject([{ dipAmount: 30 }]);
});
