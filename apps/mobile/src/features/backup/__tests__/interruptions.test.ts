import { expect, test } from "@jest/globals";
import { createMemoryFiles } from "@outcrop/mobile/storage";
import { stoppingAt } from "../../../../../../packages/mobile/src/storage/__tests__/support/stopping-files";
import { PARTNER, RIDGE, shot } from "./support/areas";
import { disk, onDrive, pictureOf, plugInEmptyDrive, tabletOn, tabletWith } from "./support/tablet";

/** From this step on every operation fails. There is a step before each, and one within a write. */
function stopDriveAt(step) {
  const stop = { stepsLeft: step };
  disk.drive.onOperation = (name) => {
    if (--stop.stepsLeft < 0) throw new Error("Stopped");
    if (name === "write" && --stop.stepsLeft < 0) disk.drive.freeBytes = 9;
  };
  return stop;
}

function reconnectDrive() {
  Object.assign(disk.drive, { onOperation: () => {}, freeBytes: Infinity });
}

/** A list of unchecked photos is left only by a run that did not finish. */
const isWhole = ([name, text]) =>
  !name.endsWith("txt") && text.endsWith(name.endsWith("jpg") ? "jpg" : "\n");
const succeeds = (work) => work.then(() => true).catch(() => false);

/** The time of the last edit is the clock's, and no part of what a stop could change. */
async function contentsOf(tablet) {
  const { areas, ...rest } = await tablet.everything();
  return { ...rest, areas: areas.map((each) => ({ ...each, area: each.area.name })) };
}

test.each(["first", "second"])(
  "a %s backup stopped at any step harms no sound file, and the next one mends it",
  async (which) => {
    let step = 0;
    for (let isDone = false; !isDone; step++) {
      plugInEmptyDrive();
      const tablet = await tabletWith(RIDGE);
      if (which === "second") await tablet.backUp();
      const readPhoto = async (name) => pictureOf(name);
      await tablet.repository.applyChange("ridge", { records: [shot("NR-004")] }, { readPhoto });
      const before = onDrive();

      const stop = stopDriveAt(step);
      isDone = await succeeds(tablet.backUp());
      expect(isDone).toBe(stop.stepsLeft >= 0);
      expect((await tablet.repository.areas.get("ridge")).notBackedUpCount === 0).toBe(isDone);
      const sound = Object.fromEntries(Object.entries(onDrive()).filter(isWhole));
      expect(sound).toMatchObject(before);

      // The run that mends it is stopped too, so that mending itself meets every stop.
      reconnectDrive();
      stopDriveAt(step % 13);
      await succeeds(tablet.backUp());
      reconnectDrive();
      await tablet.backUp();
      expect(onDrive()).toMatchObject(sound);
      expect(Object.entries(onDrive()).filter((file) => !isWhole(file))).toEqual([]);
      expect(Object.keys(onDrive("csv"))).toHaveLength(2 * Object.keys(onDrive("json")).length);
      const replacement = tabletOn();
      await replacement.restore();
      expect(await replacement.everything()).toEqual(await tablet.everything());
    }
    expect(step).toBeGreaterThan(16);
  },
);

test.each([
  ["a restore", undefined, (tablet) => tablet.restore()],
  ["a merge", RIDGE, (tablet) => tablet.merge("both")],
  ["noting a backup", RIDGE, (tablet) => tablet.backUp()],
])("%s stopped at any step is whole or absent, and can be done again", async (_, mine, act) => {
  await (await tabletWith(PARTNER)).backUp({ areaId: "valley" });
  const start = new Map();
  if (mine) await tabletWith(mine, createMemoryFiles(start));
  const newFiles = () => createMemoryFiles(new Map(start));
  const before = await contentsOf(tabletOn(newFiles()));
  const undisturbed = tabletOn(newFiles());
  await act(undisturbed);
  const after = await contentsOf(undisturbed);

  let step = 0;
  for (let wasStopped = true; wasStopped; step++) {
    const files = newFiles();
    const stopping = stoppingAt(step, files);
    const isDone = await succeeds(act(tabletOn(stopping)));
    wasStopped = stopping.stepsLeft < 0;
    const restarted = tabletOn(files);
    const found = await contentsOf(restarted);
    expect(isDone ? [after] : [before, after]).toContainEqual(found);
    if (found.areas.length === before.areas.length) await act(restarted);
    expect(await contentsOf(restarted)).toEqual(after);
  }
  expect(step).toBeGreaterThan(4);
});

test.each([
  ["a restore", undefined, (tablet) => tablet.restore()],
  ["a merge", RIDGE, (tablet) => tablet.merge("both")],
])("%s from a drive that is pulled out at any step changes nothing", async (_, mine, act) => {
  await (await tabletWith(PARTNER)).backUp({ areaId: "valley" });
  const tablet = mine ? await tabletWith(mine) : tabletOn();
  const before = await tablet.everything();
  let step = 0;
  for (stopDriveAt(step); !(await succeeds(act(tablet))); stopDriveAt(++step))
    expect(await tablet.everything()).toEqual(before);
  expect(step).toBeGreaterThan(4);
  expect((await tablet.everything()).areas[0].pictures).not.toContain(undefined);
});
