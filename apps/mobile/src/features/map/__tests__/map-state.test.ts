import { expect, test } from "@jest/globals";
import { NO_FILTER } from "@outcrop/geology";
import { areaDataOf, withFilter, withRecords } from "../../../state/area-data";
import { filterGroupsOf } from "../filter-groups";
import { topPanelOf, withOnlyShown } from "../map-state";

const record = (id, typeId) => ({ id, name: id, typeId, lat: 1, lon: 1, formationId: "7" });
const DATA = areaDataOf([], [record("b", "bedding"), record("f", "fault")]);
const only = (typeId) => withFilter(DATA, { ...NO_FILTER, typeIds: new Set([typeId]) });
const BED_OPEN = {
  selectedId: "b",
  isDetailOpen: true,
  crowd: { ids: new Set("bf"), filter: NO_FILTER },
};

test.each([
  ["filtered out", only("fault")],
  ["deleted", withRecords(DATA, [], ["b"])],
])("a record that is %s is no longer selected or open", (_, data) => {
  const state = withOnlyShown(BED_OPEN, data);
  expect([state.selectedId, topPanelOf(state, false)]).toEqual([undefined, "crowd"]);
});

test("a crowd's list closes when none of it is left, or when a wider filter may add to it", () => {
  expect(topPanelOf(withOnlyShown(BED_OPEN, only("joint")), false)).toBe("list");
  const faults = only("fault");
  const tapped = { crowd: { ids: new Set("f"), filter: faults.filter } };
  expect(topPanelOf(withOnlyShown(tapped, faults), false)).toBe("crowd");
  expect(topPanelOf(withOnlyShown(tapped, DATA), false)).toBe("list");
});

test("of 775 formations the filter offers those in use or ticked, and a ticked day with no records", () => {
  const formations = Array.from({ length: 775 }, (_, id) => ({
    id: String(id),
    name: `Unit ${id}`,
  }));
  const filter = { ...NO_FILTER, formationIds: new Set(["9"]), days: new Set(["2027-06-01"]) };
  const groups = filterGroupsOf({ ...DATA, formations, filter }, [], "2027-06-14");
  expect(groups.map(({ choices }) => choices.map(({ name }) => name))).toEqual([
    ["Today", "1 Jun 2027", "No date"],
    ["Unit 7", "Unit 9", "No formation"],
  ]);
});
