import { beforeEach, expect, jest, test } from "@jest/globals";
import { gps } from "../../../../../../jest/fakes/location";
import { areaDataOf } from "../../../state/area-data";
import { startApp, wait } from "./support/outcrop";

let app;
beforeEach(async () => (app = await startApp()));

/** Stops lie 111 m apart. */
const standAt = (stop) => gps.fix(38 + stop / 1000, -109.5);
const named = (name) => app.records().find((record) => record.name === name);

/** Records one reading of each type at a stop. */
async function recordAt(stop, ...typeIds) {
  standAt(stop);
  app.form.openNew();
  for (const typeId of typeIds) {
    app.form.setType(typeId);
    app.measure();
    await app.saveAndAddAnother();
  }
  await app.save();
}

function nextAt(stop) {
  standAt(stop);
  app.form.openNew();
  return app.draft();
}

test("a station's readings take letters, and the next place the next number and the first type", async () => {
  await recordAt(1, "bedding", "joint", "joint");
  expect(app.records().map(({ name }) => name)).toEqual(["NR-001", "NR-001b", "NR-001c"]);
  app = await startApp();
  expect(nextAt(2)).toMatchObject({ name: "NR-002", typeId: "bedding" });
});

test("within a station the type carries over, details do not, and a sample number leaves the series", async () => {
  nextAt(1);
  app.form.setType("fault");
  app.form.setValue("sense", "normal");
  await app.saveAndAddAnother();
  expect(app.draft()).toMatchObject({ typeId: "fault", sense: "" });
  app.form.setName("S-4411");
  await app.saveAndAddAnother();
  expect(app.draft().name).toBe("NR-001b");
  app.form.cancel();
  expect(nextAt(2).name).toBe("NR-002");
});

test.each([false, true])(
  "Add here at an old station leaves the series where it was (restart: %p)",
  async (restarts) => {
    for (const stop of [1, 2, 3]) await recordAt(stop, "bedding");
    await app.opened.applyChange({ deletedRecordIds: [named("NR-002").id] });
    app.form.addHere(named("NR-001"));
    app.measure();
    await app.save();
    expect(named("NR-001b")).toMatchObject({ lat: 38.001, locationSource: "manual" });
    if (restarts) app = await startApp();
    expect(nextAt(4).name).toBe("NR-004");
  },
);

test("+ within 10 m counts on, and offers to add to the last station", async () => {
  await recordAt(1, "bedding", "joint");
  expect(app.form.stationToJoin(nextAt(1.1))).toBeUndefined();
  app.form.cancel();
  expect([nextAt(1.08).name, app.form.stationToJoin(app.draft())]).toEqual(["NR-002", "NR-001"]);
  app.form.joinStation();
  gps.fix(38.00107, -109.5, 2);
  app.measure();
  await app.save();
  expect(named("NR-001c")).toMatchObject({ lat: 38.001, locationSource: "gps", typeId: "joint" });
});

test("a plain + on the very same fix begins a place of its own", async () => {
  await recordAt(1, "bedding");
  await recordAt(1, "joint", "fault");
  expect(app.records().map(({ name }) => name)).toEqual(["NR-001", "NR-002", "NR-002b"]);
  expect(nextAt(1)).toMatchObject({ name: "NR-003", typeId: "joint" });
});

test("a proposed name is never one in use", async () => {
  for (const stop of [1, 2]) await recordAt(stop, "bedding");
  nextAt(3);
  app.form.setName("NR-000");
  await app.save();
  expect(nextAt(4).name).toBe("NR-003");
});

test("with the clock set back an hour, each record still follows the one saved before it", async () => {
  await recordAt(1, "bedding");
  jest.setSystemTime(Date.now() - 3_600_000);
  await recordAt(2, "joint");
  app = await startApp();
  expect(nextAt(3)).toMatchObject({ name: "NR-003", typeId: "joint", carried: { from: "NR-002" } });
});

test.each([
  [true, [39, 39]],
  [false, [38.001, 39]],
])(
  "moving a record asks whether its station comes too (%p), and Undo puts all back",
  async (movesOthers, lats) => {
    const latitudes = () => ["NR-001", "NR-001b"].map((name) => named(name).lat);
    await recordAt(1, "bedding", "joint");
    app.form.openEdit(named("NR-001b"));
    app.form.typePlace({ lat: "39", lon: "-109.5" });
    await app.save();
    expect(app.state().phase).toMatchObject({
      name: "asking-to-move",
      others: [{ name: "NR-001" }],
    });
    app.form.answerMove(movesOthers);
    await wait();
    expect(latitudes()).toEqual(lats);
    await app.onSaved.mock.lastCall[1]();
    expect(latitudes()).toEqual([38.001, 38.001]);
  },
);

test("a date set by hand holds for the whole station, and not for the next place", async () => {
  nextAt(1);
  app.form.setClock(Date.UTC(2026, 6, 14, 12));
  for (const stop of [1, 1, 1, 2, 2]) {
    standAt(stop);
    app.measure();
    await app.saveAndAddAnother();
    await wait(180_000);
  }
  const july = new Date(2026, 6, 14, 12).toISOString();
  expect(app.records().map(({ observedAt }) => observedAt)).toEqual([
    ...Array(3).fill(july),
    "2027-06-14T15:14:00.000Z",
    "2027-06-14T15:17:00.000Z",
  ]);
});

test("the series goes on from a place whose deletion was undone", async () => {
  await recordAt(1, "bedding");
  nextAt(2);
  app.form.setName("Q-50");
  await app.save();
  app.form.addHere(named("NR-001"));
  app.measure();
  await app.save();
  const { undo } = await app.opened.applyChange({ deletedRecordIds: [named("Q-50").id] });
  expect(nextAt(3).name).toBe("NR-002");
  app.form.cancel();
  await undo();
  expect(nextAt(3).name).toBe("Q-51");
});

test("after a restart, + and Save read only the latest of a season's records", async () => {
  await recordAt(1, "bedding", "joint");
  app = await startApp();
  const readIds = new Set();
  const lastYear = {
    observedAt: "2026-07-01T00:00:00.000Z",
    createdAt: "2026-07-01T00:00:00.000Z",
  };
  const season = Array.from(
    { length: 2000 },
    (_, index) =>
      new Proxy(
        { ...named("NR-001"), ...lastYear, id: `${index}`, name: `A-${index}`, lat: index / 100 },
        { get: (record, key) => readIds.add(record.id) && record[key] },
      ),
  );
  const data = areaDataOf([], [...season, ...app.records()]);
  for (const part of Object.values(data)) part.prepare?.();
  app.opened.data.setState(data);
  readIds.clear();
  await recordAt(2, "bedding", "joint");
  expect(readIds.size).toBeLessThanOrEqual(200);
  expect(named("NR-002b")).toBeDefined();
});
