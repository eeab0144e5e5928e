/* Random days of use, with restarts and crashes, against a plain model of what the user should see. */
import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { createFileRepository } from "..";
import { area, photo, readPhoto, record, veinType } from "./support/entities";
import { notebookOf } from "./support/notebook";
import { stoppingAt } from "./support/stopping-files";

/** `old` was begun in format 1, and `own` has its own types. The others share theirs. */
const AREA_IDS = ["old", "new", "own"];
const CHOICES = ["quartz", "calcite", "barite"];
/** Enough to go into parts, and to set off a compaction when they are overwritten. */
const MANY = 52;

const ownerOf = (areaId) => (areaId === "own" ? areaId : null);
const copyOf = (value) => JSON.parse(JSON.stringify(value));
const someOf = (byId, seed) =>
  Object.keys(byId).filter((_, index) => seed % 3 === 0 || (index + seed) % 17 === 0);

/** A model record holds the number of its choice, so a renaming leaves it as it is. */
function recordOf(model, areaId, id, { dipAmount, choice, photoIds }) {
  return record(id, {
    areaId,
    typeId: "Vein",
    custom1: model.choices[ownerOf(areaId)][choice],
    dipAmount,
    photos: photoIds.map((photoId) => photo(id, photoId)),
  });
}

function put({ live, deleted, notBackedUp }, id, values) {
  delete deleted[id];
  live[id] = values;
  notBackedUp[id] = true;
}

function take({ live, notBackedUp }, id) {
  const values = live[id];
  delete live[id];
  delete notBackedUp[id];
  return values;
}

/** `afters` has the new values by id, or null for a record to delete. */
async function change({ model, store, undos }, areaId, afters) {
  const mine = model.areas[areaId];
  const steps = Object.entries(afters).map(([id, after]) => ({ id, before: mine.live[id], after }));
  for (const { id, after } of steps) {
    if (after) put(mine, id, after);
    else mine.deleted[id] = take(mine, id);
  }
  const records = steps.flatMap(({ id, after }) =>
    after ? recordOf(model, areaId, id, after) : [],
  );
  const deletedRecordIds = steps.flatMap(({ id, after }) => (after ? [] : id));
  const { undo } = await store.applyChange(areaId, { records, deletedRecordIds }, { readPhoto });
  undos.push({ areaId, steps, undo });
}

const byId = (ids, valuesOf) => Object.fromEntries(ids.map((id, at) => [id, valuesOf(id, at)]));

/** Each changes the model, and then asks the same of the repository. */
const ACTIONS = {
  add(run, areaId, seed) {
    const ids = Array.from({ length: seed % 4 ? 1 : MANY }, () => `r${run.lastId++}`);
    const valuesOf = (id, at) => ({ dipAmount: 1, choice: at % 3, photoIds: at ? [] : [id] });
    return change(run, areaId, byId(ids, valuesOf));
  },
  edit(run, areaId, seed) {
    const { live } = run.model.areas[areaId];
    const valuesOf = (id, at) => ({
      dipAmount: seed % 90,
      choice: (seed + at) % 3,
      photoIds: at ? live[id].photoIds : [`p${run.lastId++}`],
    });
    return change(run, areaId, byId(someOf(live, seed), valuesOf));
  },
  delete: (run, areaId, seed) =>
    change(
      run,
      areaId,
      byId(someOf(run.model.areas[areaId].live, seed), () => null),
    ),
  restore({ model, store }, areaId, seed) {
    const mine = model.areas[areaId];
    const ids = someOf(mine.deleted, seed);
    for (const id of ids) put(mine, id, mine.deleted[id]);
    return store.recentlyDeleted.restore(areaId, ids);
  },
  erase({ model, store, undos }, areaId) {
    const ids = Object.keys(model.areas[areaId].deleted);
    model.areas[areaId].deleted = {};
    undos.length = 0;
    return store.recentlyDeleted.erase(areaId, ids);
  },
  async undo({ model, undos }, _, seed) {
    for (const { areaId, steps, undo } of undos.splice(seed % 4 ? -1 : 0, 1)) {
      const mine = model.areas[areaId];
      for (const { id, before, after } of steps) {
        if (!isDeepStrictEqual(mine.live[id] ?? null, after) || isDeepStrictEqual(before, after))
          continue;
        if (before) put(mine, id, mine.deleted[id] ?? before);
        else take(mine, id);
      }
      await undo();
    }
  },
  rename(run, areaId, seed) {
    const owner = ownerOf(areaId);
    const [a, b, c] = run.model.choices[owner];
    const choices = seed % 2 ? [b, a, c] : [a, b, `mineral ${run.lastId++}`];
    run.model.choices[owner] = choices;
    const renamed = [a, b, c].map((from, at) => ({ slot: 1, from, to: choices[at] }));
    return run.store.recordTypes.save({ ...veinType(choices), areaId: owner }, renamed);
  },
};

/** The user goes on working while the backup is written. */
async function whileBackingUp(run, areaId, act) {
  const { revision } = await run.store.areas.snapshot(areaId);
  run.model.areas[areaId].notBackedUp = {};
  await act();
  await run.store.areas.markBackedUp(areaId, revision, area().createdAt);
}

const lineOf = ({ id, dipAmount, custom1 }, pictures) => [id, dipAmount, custom1, pictures].join();

function expectedOf(model, areaId) {
  const { live, deleted, notBackedUp } = model.areas[areaId];
  const linesOf = (records) =>
    Object.entries(records)
      .map(([id, values]) =>
        lineOf(
          recordOf(model, areaId, id, values),
          values.photoIds.map((each) => `picture-${each}`),
        ),
      )
      .sort();
  return {
    live: linesOf(live),
    deleted: linesOf(deleted),
    choices: model.choices[ownerOf(areaId)],
    recordCount: Object.keys(live).length,
    photoCount: Object.values(live).flatMap(({ photoIds }) => photoIds).length,
    notBackedUpCount: Object.keys(notBackedUp).length,
  };
}

async function foundIn(store, areaId) {
  const pictureOf = async ({ localUri }) =>
    new TextDecoder().decode(await store.photoFiles.read(areaId, localUri));
  const linesOf = async (records) => {
    const lines = [];
    for (const each of records)
      lines.push(
        lineOf(each, each.photos.length ? await Promise.all(each.photos.map(pictureOf)) : []),
      );
    return lines.sort();
  };
  const { recordCount, photoCount, notBackedUpCount } = await store.areas.get(areaId);
  return {
    live: await linesOf(await store.records.list(areaId)),
    deleted: await linesOf((await store.recentlyDeleted.list(areaId)).map((each) => each.record)),
    choices: (await store.fieldDefs.list("Vein", areaId))[0].choices,
    recordCount,
    photoCount,
    notBackedUpCount,
  };
}

async function firstRun({ contents, restart }) {
  const model = {
    choices: { null: CHOICES, own: CHOICES },
    areas: byId(AREA_IDS, () => ({ live: {}, deleted: {}, notBackedUp: {} })),
  };
  const values = { dipAmount: 5, choice: 0, photoIds: [] };
  put(model.areas.old, "first", values);
  const summary = { ...area("old"), recordCount: 1, photoCount: 0, typeCounts: { Vein: 1 } };
  const content = { summary, records: [recordOf(model, "old", "first", values)] };
  contents.set("areas/old/journal/0/0.json", JSON.stringify({ format: 1, content }));
  contents.set("types/0/0.json", JSON.stringify({ format: 1, content: [veinType(CHOICES)] }));
  const store = restart();
  await store.areas.create({ area: area("new") });
  await store.areas.create({ area: area("own"), types: [{ ...veinType(CHOICES), areaId: "own" }] });
  return { model, store, undos: [], lastId: 0 };
}

const step = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), "edit", "undo", "undo"),
  seed: fc.nat(1000),
  luck: fc.nat(19),
});
const DAYS = fc.sample(fc.noBias(fc.array(step, { minLength: 60, maxLength: 60 })), {
  seed: 2,
  numRuns: 20,
});

test.each(DAYS.map((steps) => [steps]))("day %# loses and invents nothing", async (steps) => {
  const notebook = notebookOf();
  const run = await firstRun(notebook);
  const restart = (files = notebook.files) =>
    Object.assign(run, { store: createFileRepository(files), undos: [] });
  let areaId = AREA_IDS[steps[0].seed % 3];

  for (const { name, seed, luck } of steps) {
    const act = () => ACTIONS[name](run, areaId, seed);
    if (luck === 0) restart();
    if (luck === 1) areaId = AREA_IDS[seed % 3];
    if (luck === 2) {
      const before = copyOf(run.model);
      restart(stoppingAt(seed % 40, notebook.files));
      const isDone = await act().then(
        () => true,
        () => false,
      );
      const found = await foundIn(restart().store, areaId);
      if (!isDone && isDeepStrictEqual(found, expectedOf(before, areaId))) run.model = before;
    } else if (luck > 16 && name !== "undo") await whileBackingUp(run, areaId, act);
    else await act();
    expect([name, await foundIn(run.store, areaId)]).toEqual([name, expectedOf(run.model, areaId)]);
  }

  restart();
  for (const id of AREA_IDS)
    expect(await foundIn(run.store, id)).toEqual(expectedOf(run.model, id));
  expect(run.store.faults()).toEqual([]);
});
