import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { gps } from "../../../../../../jest/fakes/location";
import { startApp, wait } from "./support/outcrop";

/** Latitudes 11 m and 300 m north of the first. */
const [HERE, NEAR, FAR] = [38.7, 38.7001, 38.7027];

let app;
beforeEach(async () => (app = await startApp()));

function openAt(lat, accuracyM) {
  gps.fix(lat, -109.5, accuracyM);
  app.form.openNew();
  app.measure();
}

test("the map's fix fills the form at once, and the most accurate of ten seconds wins", async () => {
  openAt(HERE, 15);
  expect(app.draft().place).toEqual({ source: "gps", lat: HERE, lon: -109.5, accuracyM: 15 });
  gps.fix(NEAR, -109.5, 5);
  gps.fix(HERE, -109.5, 9);
  gps.fix(HERE, -109.5, 0);
  await wait(10_001);
  gps.fix(FAR, -109.5, 1);
  await app.save();
  expect(app.records()).toMatchObject([{ lat: NEAR, accuracyM: 5, locationSource: "gps" }]);
});

test.each([
  ["the ten seconds are out", () => wait(10_000), 35],
  ["a good fix comes", () => gps.fix(HERE, -109.5, 6), 6],
  ["the user says Save now", () => app.form.saveNow(), 35],
])("with a poor fix, Save waits until %s", async (_, happen, accuracyM) => {
  openAt(HERE, 35);
  await app.save();
  expect(app.records()).toEqual([]);
  await happen();
  await wait();
  expect(app.records()).toMatchObject([{ accuracyM }]);
});

test("after a walk with the screen off, + takes the new place and not the last outcrop's", async () => {
  gps.fix(HERE, -109.5);
  jest.setSystemTime(Date.now() + 300_000);
  app.form.openNew();
  gps.fix(HERE, -109.5, 3, 300_000);
  expect(app.draft().place).toEqual({ source: "pending" });
  gps.fix(FAR, -109.5, 12);
  expect(app.draft().place).toMatchObject({ lat: FAR });
});

test("a tablet whose clock runs a minute fast still gets a position from live fixes", async () => {
  app.form.openNew();
  for (const ageMs of [61_000, 60_000]) gps.fix(FAR, -109.5, 4, ageMs);
  expect(app.draft().place).toEqual({ source: "pending" });
  await wait(1000);
  gps.fix(HERE, -109.5, 4, 60_000);
  expect(app.draft().place).toMatchObject({ lat: HERE });
});

test("with no fix nothing is saved at a made-up place, and a late fix is still taken", async () => {
  app.form.openNew();
  await app.save();
  await wait(60_000);
  expect([app.records(), app.state().locating]).toEqual([[], "listening"]);
  gps.fix(HERE, -109.5);
  await app.save();
  expect(app.records()).toMatchObject([{ lat: HERE }]);
});

test("a late fix never replaces a manual position, and an edit keeps its own", async () => {
  openAt(HERE, 15);
  app.form.setPlace({ source: "manual", lat: "33 54 S", lon: "151,2" });
  gps.fix(FAR, -109.5, 2);
  await app.save();
  app.form.openEdit(app.records()[0]);
  gps.fix(FAR, -109.5, 1);
  await app.save();
  expect(app.records()).toMatchObject([{ lat: -33.9, lon: 151.2, locationSource: "manual" }]);
  expect(app.records()[0].accuracyM).toBeUndefined();
});

test("a contact with no measurement stays where its formations were picked", async () => {
  gps.fix(HERE, -109.5);
  app.form.openNew();
  app.form.change({ typeId: "contact", upperFormationId: "mancos" });
  await wait(120_000);
  gps.fix(FAR, -109.5);
  expect(app.draft().place).toMatchObject({ lat: HERE });
});

describe("after Save and add another", () => {
  beforeEach(async () => {
    openAt(HERE, 4);
    await app.saveAndAddAnother();
    await wait(120_000);
  });
  const second = () => app.records()[1];

  test("a few steps along the outcrop keep the place", async () => {
    gps.fix(NEAR, -109.5, 2);
    app.measure();
    await app.save();
    expect(second()).toMatchObject({ name: "NR-002", lat: HERE });
  });

  test("walking on takes the new place and time, even if the user types before the GPS wakes", async () => {
    app.measure();
    await app.save();
    gps.fix(FAR, -109.5);
    await wait();
    expect(second().lat).toBe(FAR);
    expect(Date.parse(second().observedAt) - Date.parse(app.records()[0].observedAt)).toBe(120_000);
  });

  test("a measurement typed at the outcrop stays there when it is saved further on", async () => {
    gps.fix(HERE, -109.5);
    app.measure();
    gps.fix(FAR, -109.5);
    await app.save();
    expect(second().lat).toBe(HERE);
  });
});

test("the watch starts again after an error, and when location is switched back on", async () => {
  gps.servicesEnabled = false;
  gps.fail();
  await wait(3000);
  expect(app.positions.tracking.getState()).toEqual({ trouble: "services-off" });
  gps.servicesEnabled = true;
  await wait(3000);
  gps.fix(HERE, -109.5);
  expect(app.positions.currentFix()).toMatchObject({ lat: HERE });
  app.positions.stop();
  expect(gps.watches.size).toBe(0);
});

test("a refused permission is asked for again only by Re-acquire", async () => {
  gps.granted = false;
  app.positions.stop();
  app.positions.start();
  await wait(60_000);
  expect([app.positions.tracking.getState().trouble, gps.timesAsked]).toEqual(["denied", 1]);
  app.form.reacquire();
  await wait();
  expect(gps.timesAsked).toBe(2);
});
