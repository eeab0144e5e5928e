import { expect, test } from "@jest/globals";
import { createFileRepository } from "..";
import { everythingIn, records } from "./support/entities";
import { notebookOf, usedNotebook } from "./support/notebook";
import { stoppingAt } from "./support/stopping-files";

const pathWith = ({ contents }, text) =>
  [...contents].find(([, content]) => content.includes(text))[0];

test("damage to any file, once accepted, is not reported again, and costs nothing more", async () => {
  const { contents: start } = await usedNotebook();
  for (const path of [...start.keys()].filter((each) => each.endsWith(".json"))) {
    const { files, contents, restart } = notebookOf(new Map(start).set(path, "{spoiled"));
    const store = restart();
    await store.records.list("ridge");
    const before = await everythingIn(store, files);
    await store.acceptDamage(store.faults());
    expect(store.faults()).toEqual([]);
    for (let run = 0; run < 2; run++)
      expect(await everythingIn(restart(), files)).toEqual({ ...before, faults: [] });
    const texts = await Promise.all([...contents.keys()].map(files.readText));
    expect(texts).toContain("{spoiled");
    expect(texts.filter((text) => text.startsWith("picture-"))).toHaveLength(4);
  }
});

test("an area is compacted and cleaned up again once its damage is accepted", async () => {
  const notebook = await usedNotebook();
  const path = pathWith(notebook, '"c.jpg"');
  notebook.contents.set(path, "");
  const store = notebook.restart();
  await store.records.list("ridge");
  await store.acceptDamage(store.faults());
  for (let time = 0; time < 6; time++) await store.applyChange("ridge", { records: records(60) });
  await store.recentlyDeleted.erase("ridge", ["b"]);
  expect(await notebook.files.list("areas/ridge/parts")).not.toContain("2");
  expect(await notebook.files.list("areas/ridge/photos")).toEqual([
    "a.jpg",
    "c.jpg",
    "drafted.jpg",
  ]);
});

test("damage that the user has not been shown is not accepted with the rest", async () => {
  const notebook = await usedNotebook();
  for (const text of ['"c.jpg"', '"vein"']) notebook.contents.set(pathWith(notebook, text), "");
  const store = notebook.restart();
  await store.areas.list();
  expect(store.faults()).toHaveLength(1);
  await store.acceptDamage(store.faults());
  expect(store.faults()).toHaveLength(2);
});

test("accepting damage can be stopped at any step", async () => {
  const start = await usedNotebook();
  start.contents.set(pathWith(start, '"c.jpg"'), "");
  const before = await start.restart().records.list("ridge");
  let step = 0;
  for (let wasStopped = true; wasStopped; step++) {
    const { files, contents, restart } = notebookOf(new Map(start.contents));
    const stopping = stoppingAt(step, files);
    const store = createFileRepository(stopping);
    await store.records.list("ridge");
    await Promise.allSettled([store.acceptDamage(store.faults())]);
    wasStopped = stopping.stepsLeft < 0;
    expect(await restart().records.list("ridge")).toEqual(before);
    expect(contents.has("areas/ridge/photos/c.jpg")).toBe(true);
  }
  expect(step).toBeGreaterThan(10);
});
