import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { adoptRecords, compareRecords, differencesOf, matchFormations, planMerge } from "..";
import { BUILT_IN_TYPES } from "../../record-types";

const NOW = "2027-06-14T15:05:00.000Z";
const bed = (id, more) => ({ id, typeId: "bedding", name: id, lat: 1, lon: 2, ...more });
const photo = (id) => ({ id, localUri: `${id}.jpg` });

async function merged(mine, theirs, choice) {
  const plan = planMerge(await compareRecords(mine, theirs), () => choice, NOW);
  const all = [...new Map([...mine, ...plan.records].map((each) => [each.id, each])).values()];
  return { ...plan, all };
}

test("their records are new, the same or differing, and the differences are in words", async () => {
  const comparison = await compareRecords(
    [bed("a", { updatedAt: "then" }), bed("b", { dipAmount: 30, formationId: "d" }), bed("own")],
    [bed("a", { updatedAt: "later" }), bed("b", { dipAmount: 35, lat: 3, lon: 4 }), bed("c")],
  );
  expect(comparison).toMatchObject({ added: [{ id: "c" }], same: [{ mine: { id: "a" } }] });
  const formations = new Map([["d", { name: "Dakota" }]]);
  expect(differencesOf(comparison.differing[0], { types: BUILT_IN_TYPES, formations })).toEqual([
    { label: "Dip", mine: "30°", theirs: "35°" },
    { label: "Position", mine: "1, 2", theirs: "3, 4" },
    { label: "Formation", mine: "Dakota", theirs: "" },
  ]);
});

test("theirs keeps my photos, and both gives the copy photo files of its own", async () => {
  const mine = [bed("a", { photos: [photo("p"), photo("q")] })];
  const theirs = [bed("a", { notes: "wet", photos: [photo("q"), photo("r")] })];
  expect(await merged(mine, theirs, "theirs")).toMatchObject({
    all: [{ notes: "wet", photos: [{ id: "p" }, { id: "q" }, { id: "r" }] }],
    photos: [{ from: "r.jpg" }],
  });
  expect((await merged(mine, theirs, "both")).photos).toMatchObject([
    { from: "q.jpg", photo: { recordId: "a-copy1", localUri: "q-copy1.jpg" } },
    { from: "r.jpg", photo: { recordId: "a-copy1", localUri: "r-copy1.jpg" } },
  ]);
});

test("a merge loses no record or photo, and the same records a second time change nothing", async () => {
  const records = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom("a", "b", "c", "d-copy1"),
        fc.constantFrom(undefined, "wet", "dry"),
        fc.subarray([..."klmnopqrstuv"], { maxLength: 10 }),
      )
      .map(([id, notes, letters]) => bed(id, { notes, photos: letters.map(photo) })),
    { selector: ({ id }) => id },
  );
  const choices = fc.constantFrom("mine", "theirs", "both");
  await fc.assert(
    fc.asyncProperty(records, records, choices, async (mine, theirs, choice) => {
      const { all } = await merged(mine, theirs, choice);
      for (const { id, photos } of mine)
        expect(all.find((each) => each.id === id).photos).toEqual(expect.arrayContaining(photos));
      expect(all.filter(({ photos }) => photos.length > 10)).toEqual([]);
      expect((await merged(all, theirs, choice)).records).toEqual([]);
    }),
    { seed: 13, numRuns: 200 },
  );
});

test("a partner's records take my formations, and say where they came from", () => {
  const { added, formationIds } = matchFormations(
    [{ id: "mine", name: "Dakota", sortOrder: 4 }],
    [
      { id: "m", name: "Mancos", sortOrder: 0 },
      { id: "d", name: "DAKOTA", sortOrder: 1 },
    ],
    "ridge",
  );
  expect(added).toEqual([{ id: "m", name: "Mancos", areaId: "ridge", sortOrder: 5 }]);
  const origin = { kind: "merge", name: "South Ridge" };
  const theirs = [bed("a", { upperFormationId: "m", lowerFormationId: "d" })];
  expect(
    adoptRecords(theirs, { areaId: "ridge", origin, typeIds: new Map(), formationIds }),
  ).toMatchObject([{ areaId: "ridge", origin, upperFormationId: "m", lowerFormationId: "mine" }]);
});
