import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { areaDataOf, withFilter, withRecordChange } from "../area-data";

test("after any saves, edits and deletes under a filter, the list and legend match a plain count", () => {
  const link = fc.constantFrom(undefined, "a", "b");
  const values = fc.record({
    observedAt: fc.constantFrom(undefined, "1", "2", "3"),
    upperFormationId: link,
    lowerFormationId: link,
  });
  const names = (record, id) => record.upperFormationId === id || record.lowerFormationId === id;

  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5), fc.option(values))), (changes) => {
      const model = new Map();
      let isFiltered = true;
      let data = withFilter(areaDataOf([], []), { typeIds: new Set(), formationIds: new Set("a") });
      for (const [id, change] of changes) {
        const after = change ? { id, ...change } : undefined;
        data = withRecordChange(data, model.get(id), after);
        if (after) model.set(id, after);
        else model.delete(id);
        isFiltered &&= !after || names(after, "a");
      }
      const shown = [...model.values()].filter((record) => !isFiltered || names(record, "a"));
      const times = data.records.map(({ observedAt }) => observedAt ?? "");
      expect(times).toEqual([...model.values()].map(({ observedAt }) => observedAt ?? "").sort());
      expect(new Set(data.shown)).toEqual(new Set(shown));
      expect(data.shownCounts.get("b") ?? 0).toBe(
        shown.filter((record) => names(record, "b")).length,
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});
