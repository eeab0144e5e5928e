import { expect, test } from "@jest/globals";
import { Platform } from "react-native";
import { gps } from "../../../../../../jest/fakes/location";
import { startApp, wait } from "./support/outcrop";

const troubleOf = ({ positions }) => positions.tracking.getState().trouble;

test.each([
  [NaN, NaN, 4],
  [0, 0, 4],
  [95, 10, 4],
  [38.7, -109.5, Infinity],
  [38.7, -109.5, -1],
])("%p, %p ±%p is no fix", async (...fix) => {
  const app = await startApp();
  app.form.openNew();
  gps.fix(...fix);
  expect(app.draft().place).toBeUndefined();
});

test("a tablet whose clock runs a minute fast still gets a position from live fixes", async () => {
  const app = await startApp();
  for (const ageMs of [61_000, 60_000]) gps.fix(39, -109.5, 4, ageMs);
  expect(app.positions.currentFix()).toBeUndefined();
  await wait(1000);
  gps.fix(38.7, -109.5, 4, 60_000);
  expect(app.positions.currentFix()).toMatchObject({ lat: 38.7 });
});

test.each([
  [1482.46, 1482.5, Platform.OS === "ios" ? "sea level" : "ellipsoid"],
  [undefined, undefined, undefined],
])("an altitude of %p is stored as %p above %p", async (altitude, ...stored) => {
  const app = await startApp();
  gps.altitude = altitude;
  gps.fix(38.7, -109.5);
  app.form.openNew();
  await app.save();
  const [{ elevationM, elevationDatum }] = app.records();
  expect([elevationM, elevationDatum]).toEqual(stored);
});

test("approximate location is named, until precise location is allowed", async () => {
  gps.answer = "approximate";
  const app = await startApp();
  expect(troubleOf(app)).toBe("approximate");
  gps.permission = "precise";
  await wait(3000);
  expect([troubleOf(app), gps.watches.size]).toEqual([undefined, 1]);
});

test("location that is switched off is noticed within 15 s, and the watch starts again when it is back", async () => {
  const app = await startApp();
  gps.fix(38.7, -109.5);
  gps.switchOff();
  await wait(15_000);
  expect(troubleOf(app)).toBe("services-off");
  gps.servicesEnabled = true;
  await wait(3000);
  gps.fix(38.8, -109.5);
  expect([app.positions.currentFix().lat, gps.watches.size]).toEqual([38.8, 1]);
  app.positions.stop();
  expect(gps.watches.size).toBe(0);
});

test("permission is asked for when location is switched on after a first start without it", async () => {
  gps.switchOff();
  const app = await startApp();
  app.positions.stop();
  gps.servicesEnabled = true;
  app.positions.start();
  await wait();
  expect([troubleOf(app), gps.timesAsked]).toEqual([undefined, 1]);
});

test("a refused permission is asked for again only by Re-acquire", async () => {
  gps.answer = "denied";
  const app = await startApp();
  app.positions.stop();
  app.positions.start();
  await wait(10_000);
  expect([troubleOf(app), gps.timesAsked]).toEqual(["denied", 1]);
  app.form.openNew();
  app.form.reacquire();
  await wait();
  expect(gps.timesAsked).toBe(2);
});
