import { expect, test } from "@jest/globals";
import { BUILT_IN_TYPES, NO_FILTER, stationAt, symbolKeyOf } from "@outcrop/geology";
import * as fc from "fast-check";
import { areaDataOf, recordById, withFilter, withRecords } from "../area-data";

const ONLY_A = { ...NO_FILTER, formationIds: new Set("a") };
const names = (record, id) => record.upperFormationId === id || record.lowerFormationId === id;

test("after any saves, edits and deletes under a filter, the list, legend and stations match a plain count", () => {
  const link = fc.constantFrom(undefined, "a", "b");
  const values = fc.record({
    name: fc.constantFrom("NR-1", "nr-1", "NR-2"),
    typeId: fc.constantFrom("contact", "other"),
    lat: fc.nat(1),
    lon: fc.nat(1),
    observedAt: fc.constantFrom(undefined, "1", "2", "3"),
    upperFormationId: link,
    lowerFormationId: link,
  });

  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5), fc.option(values))), (changes) => {
      const model = new Map();
      let data = withFilter(areaDataOf([], []), ONLY_A);
      for (const [id, change] of changes) {
        const after = change ? { id, ...change } : undefined;
        data = after ? withRecords(data, [after]) : withRecords(data, [], [id]);
        if (after) model.set(id, after);
        else model.delete(id);
      }
      const all = [...model.values()];
      const shown = all.filter((record) => names(record, "a"));
      const times = data.records.map(({ observedAt }) => observedAt ?? "");
      expect(times).toEqual(all.map(({ observedAt }) => observedAt ?? "").sort());
      expect(new Set(data.shown)).toEqual(new Set(shown));
      expect(data.legend.get().counts.get("b") ?? 0).toBe(
        shown.filter((record) => names(record, "b")).length,
      );
      expect(symbolKeyOf(data.legend.get().variants, BUILT_IN_TYPES)).toHaveLength(
        new Set(shown.map(({ typeId }) => typeId)).size,
      );
      expect(new Set(stationAt(data.stations, { lat: 0, lon: 1 }))).toEqual(
        new Set(all.filter(({ lat, lon }) => lat === 0 && lon === 1)),
      );
      expect(new Set(data.recordsByName.get("nr-1"))).toEqual(
        new Set(all.filter(({ name }) => name !== "NR-2")),
      );
      expect(recordById(data, 3)).toBe(model.get(3));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("a change to hundreds of records keeps the filter and their order", () => {
  const records = Array.from({ length: 300 }, (_, id) => ({ id, name: `R${id}`, lat: id, lon: 0 }));
  const data = withRecords(
    withFilter(areaDataOf([], records), ONLY_A),
    records
      .slice(0, 200)
      .map((record) => ({ ...record, upperFormationId: "a" }))
      .reverse(),
    [299],
  );
  expect(data.records.map(({ id }) => id)).toEqual([...Array(299).keys()]);
  expect(data.shown).toHaveLength(200);
});

test("the next record never starts from one that was deleted or overwritten by a partner's", () => {
  const [first, last] = ["1", "2"].map((id) => ({ id, name: id, lat: 0, lon: 0, createdAt: id }));
  const data = areaDataOf([], [first, last]);
  expect(withRecords(data, [], ["2"]).lastEntered).toBe(first);
  expect(withRecords(data, [{ ...last, origin: { kind: "merge" } }]).lastEntered).toBe(first);
  expect(withRecords(data, [{ ...last, name: "Edited" }]).lastEntered.name).toBe("Edited");
});
