import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { gps } from "../../../../../../jest/fakes/location";
import { startApp, wait } from "./support/outcrop";

/** Latitudes 11 m, 55 m, 300 m and 12 km north of the first. */
const [HERE, NEAR, ALONG, FAR, CAMP] = [38.7, 38.7001, 38.7005, 38.7027, 38.808];
const LON = -109.5;
const CLIFF = { lat: 38.71, lon: -109.51 };

let app;
beforeEach(async () => (app = await startApp()));

function openAt(lat, accuracyM = 4) {
  gps.fix(lat, LON, accuracyM);
  app.form.openNew();
  app.measure();
}

test("the map's fix fills the form at once, and the most accurate of ten seconds wins", async () => {
  openAt(HERE, 15);
  expect(app.draft().place).toEqual({ source: "gps", lat: HERE, lon: LON, accuracyM: 15 });
  gps.fix(NEAR, LON, 5);
  gps.fix(HERE, LON, 9);
  gps.fix(HERE, LON, 0);
  await wait(10_001);
  gps.fix(FAR, LON, 1);
  await app.save();
  expect(app.records()).toMatchObject([{ lat: NEAR, accuracyM: 5, locationSource: "gps" }]);
});

test.each([
  ["the ten seconds are out", () => wait(10_000), 35],
  ["a good fix comes", () => gps.fix(HERE, LON, 6), 6],
  ["the user says Save now", () => app.form.keepPlace(), 35],
])("with a poor fix, Save waits until %s", async (_, happen, accuracyM) => {
  openAt(HERE, 35);
  await app.save();
  expect(app.records()).toEqual([]);
  await happen();
  await wait();
  expect(app.records()).toMatchObject([{ accuracyM }]);
});

test("after a walk with the screen off, + takes the new place and not the last outcrop's", () => {
  gps.fix(HERE, LON);
  jest.setSystemTime(Date.now() + 300_000);
  app.form.openNew();
  gps.fix(HERE, LON, 3, 300_000);
  expect(app.draft().place).toBeUndefined();
  gps.fix(FAR, LON, 12);
  expect(app.draft().place).toMatchObject({ lat: FAR });
});

describe("a reading typed after the signal is lost keeps its ±4 m fix", () => {
  beforeEach(async () => {
    gps.fix(HERE, LON, 4);
    app.form.openNew();
    await wait(30_000);
    app.measure("33", "133");
  });

  test("when a fix returns further on", async () => {
    await wait(200_000);
    gps.fix(FAR, LON, 3);
    await app.save();
    expect(app.records()).toMatchObject([{ lat: HERE, accuracyM: 4, locationSource: "gps" }]);
  });

  test("when it is saved in the dropout, at once", async () => {
    await app.save();
    expect(app.records()).toMatchObject([{ lat: HERE, accuracyM: 4, locationSource: "gps" }]);
  });
});

test("with no fix nothing is saved, and a fix minutes later is taken only on the user's word", async () => {
  app.form.openNew();
  app.measure();
  await app.save();
  await wait(240_000);
  gps.fix(FAR, LON);
  await app.save();
  expect([app.records(), app.question()]).toEqual([
    [],
    expect.stringMatching(/came 4 minutes after/),
  ]);
  app.form.acceptFix();
  await wait();
  expect(app.records()).toMatchObject([{ lat: FAR }]);
});

test("a late fix never replaces a manual position, and an edit keeps its own", async () => {
  openAt(HERE, 15);
  app.form.typePlace({ lat: "33 54 S", lon: "151,2" });
  gps.fix(FAR, LON, 2);
  await app.save();
  app.form.openEdit(app.records()[0]);
  gps.fix(FAR, LON, 1);
  await app.save();
  expect(app.records()).toMatchObject([{ lat: -33.9, lon: 151.2, locationSource: "manual" }]);
  expect(app.records()[0].accuracyM).toBeUndefined();
});

test("a contact with no measurement stays where its formations were picked", async () => {
  gps.fix(HERE, LON);
  app.form.openNew();
  app.form.setType("contact");
  app.form.setFormation("upperFormationId", "mancos");
  await wait(120_000);
  gps.fix(FAR, LON);
  expect(app.draft().place).toMatchObject({ lat: HERE });
});

describe("after Save and add another", () => {
  beforeEach(async () => {
    openAt(HERE);
    await app.saveAndAddAnother();
    await wait(180_000);
  });
  const second = () => app.records()[1];

  test("a few steps along the outcrop keep the place", async () => {
    gps.fix(NEAR, LON, 2);
    app.measure();
    await app.save();
    expect(second()).toMatchObject({ name: "NR-001b", lat: HERE, locationSource: "gps" });
  });

  test("walking on takes the new place, time and number", async () => {
    gps.fix(FAR, LON);
    app.measure();
    await app.save();
    expect(second()).toMatchObject({
      name: "NR-002",
      lat: FAR,
      observedAt: "2027-06-14T15:08:00.000Z",
    });
  });

  test("walking on leaves a time and a name that were set by hand", () => {
    app.form.setClock(Date.UTC(2027, 5, 1));
    app.form.setName("Quarry");
    const { time } = app.draft();
    gps.fix(ALONG, LON);
    expect(app.draft()).toMatchObject({ time, name: "Quarry", place: { lat: ALONG } });
  });

  test("a reading typed before the GPS wakes somewhere else is asked about", async () => {
    app.measure();
    await app.save();
    gps.fix(FAR, LON);
    expect(app.question()).toMatch(/^You are 300 m from/);
    app.form.acceptFix();
    await wait();
    expect(second()).toMatchObject({
      name: "NR-002",
      lat: FAR,
      observedAt: "2027-06-14T15:08:00.000Z",
    });
  });

  test("with no fix the old place is asked about once, and is not stored as GPS", async () => {
    app.measure();
    await app.saveAndAddAnother();
    await wait(60_000);
    expect([second(), app.question()]).toEqual([
      undefined,
      expect.stringMatching(/no GPS fix now/),
    ]);
    app.form.keepPlace();
    await wait();
    app.measure();
    await app.save();
    expect(app.records().slice(1)).toMatchObject(
      Array(2).fill({ lat: HERE, locationSource: "manual" }),
    );
  });

  test("Re-acquire with no fix is no way round the question", async () => {
    app.measure();
    app.form.reacquire();
    await app.save();
    await wait(11_000);
    expect(second()).toBeUndefined();
  });

  test("a measurement typed at the outcrop stays there when it is saved further on", async () => {
    gps.fix(HERE, LON);
    app.measure();
    gps.fix(FAR, LON);
    await app.save();
    expect(second().lat).toBe(HERE);
  });

  test("a stray key that is rubbed out does not pin the next outcrop's reading here", () => {
    gps.fix(HERE, LON);
    app.measure("3", "");
    app.measure("", "");
    gps.fix(FAR, LON);
    app.measure();
    expect(app.question()).toMatch(/^You are 300 m from/);
  });
});

test.each([
  ["55 m, the next reading is at the cliff", ALONG, undefined],
  ["300 m, the form asks", FAR, expect.stringMatching(/Where was the reading taken/)],
])(
  "after a long press on a cliff, Save and add another and a walk of %s",
  async (_, lat, question) => {
    gps.fix(HERE, LON);
    app.form.placeAt(CLIFF);
    await app.saveAndAddAnother();
    gps.fix(lat, LON);
    app.measure();
    expect([app.draft().place, app.question()]).toEqual([{ ...CLIFF, source: "manual" }, question]);
  },
);

test("a blank form that comes back 12 km on takes the new place", async () => {
  gps.fix(HERE, LON);
  app.form.openNew();
  app.form.setType("joint");
  await wait(300);
  app = await startApp();
  gps.fix(CAMP, LON);
  app.measure();
  await app.save();
  expect(app.records()).toMatchObject([{ typeId: "joint", lat: CAMP }]);
});

test("Duplicate 12 km away asks where it belongs, also after a force-quit", async () => {
  openAt(HERE);
  await app.save();
  gps.fix(CAMP, LON);
  app.form.openDuplicate(app.records()[0]);
  expect(app.question()).toMatch(/^You are 12 km from/);
  app.measure("35");
  await wait(300);
  app = await startApp();
  await app.save();
  expect(app.records()).toHaveLength(1);
  app.form.keepPlace();
  await wait();
  expect(app.records()[1]).toMatchObject({ name: "NR-002", lat: HERE, locationSource: "manual" });
});

test("in Edit only Place on map lets a long press move the record, and Undo brings back its fix", async () => {
  openAt(HERE);
  await app.save();
  app.form.openEdit(app.records()[0]);
  app.form.placeAt(CLIFF);
  expect(app.draft().place.lat).toBe(HERE);
  app.form.startPlacing();
  app.form.placeAt(CLIFF);
  expect(app.state()).toMatchObject({ draft: { place: CLIFF }, phase: { name: "placing" } });
  await wait(2000);
  expect(app.form.takesLongPress()).toBe(false);
  app.form.undoMove();
  app.form.enterManually();
  await app.save();
  expect(app.records()).toMatchObject([{ lat: HERE, locationSource: "gps", accuracyM: 4 }]);
});

test("a blank form at a station set by hand, brought back 12 km on, asks where its reading belongs", async () => {
  app.form.placeAt({ lat: HERE, lon: LON });
  await app.saveAndAddAnother();
  app.form.setType("joint");
  await wait(300);
  app = await startApp();
  gps.fix(CAMP, LON);
  app.measure();
  expect(app.question()).toMatch(/^You are 12 km from/);
});

test("a key typed into the position and rubbed out is no answer to where a record belongs", async () => {
  openAt(HERE);
  await app.save();
  gps.fix(CAMP, LON);
  app.form.openDuplicate(app.records()[0]);
  for (const lat of ["38.75", "38.7"]) app.form.typePlace({ lat, lon: "-109.5" });
  expect(app.question()).toMatch(/^You are 12 km from/);
});

test("a question left open on a form that is blank again offers the fix of the next reading", async () => {
  app.form.openNew();
  app.measure("3", "");
  await wait(60_000);
  gps.fix(HERE, LON);
  app.measure("", "");
  gps.fix(FAR, LON);
  app.measure();
  app.form.acceptFix();
  expect(app.draft().place).toMatchObject({ lat: FAR });
});

test("a clock that is put back while the form is blank gives the reading its time", () => {
  app.form.openNew();
  jest.setSystemTime(Date.now() - 3_600_000);
  app.measure();
  expect(app.draft().time.observedAt).toBe("2027-06-14T14:05:00.000Z");
});
