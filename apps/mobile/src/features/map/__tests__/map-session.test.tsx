import { expect, jest, test } from "@jest/globals";
import { BUILT_IN } from "@outcrop/geology";
import { act, renderHook } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { startApp, wait } from "../../record-form/__tests__/support/outcrop";
import { useToday } from "../../record-list/use-today";
import { createMapSession } from "../map-session";
import { topPanelOf } from "../map-state";

const NOW = "2027-06-14T15:05:00.000Z";
const bed = (id) => ({
  id,
  areaId: "ridge",
  typeId: "bedding",
  name: id,
  lat: 47,
  lon: 8,
  locationSource: "none",
  createdAt: NOW,
  updatedAt: NOW,
});

async function openMap() {
  const { opened, positions } = await startApp();
  const map = createMapSession(opened, {
    positions,
    newId: randomUUID,
    typeOf: (id) => BUILT_IN[id],
  });
  map.connect();
  map.setSplit(true);
  await wait();
  const imported = await opened.applyChange({ records: [bed("a"), bed("b")] }, { isArrival: true });
  const state = map.store.getState;
  const onTop = () => state().sheet ?? topPanelOf(state(), map.form.isOpen());
  return { map, state, onTop, ...imported };
}

test("Back closes a sheet, the form, each panel and then Select, and only then leaves", async () => {
  const { map, state, onTop, records } = await openMap();
  map.setTicked(new Set("a"));
  map.tapMap(records);
  map.openDetail(records[0], "reveal");
  map.openSheet("filter");
  expect([map.stepBack(), onTop()]).toEqual([true, "detail"]);
  map.form.openEdit(records[0]);
  for (const panel of ["detail", "crowd", "list"])
    expect([map.stepBack(), onTop(), state().tickedIds.size]).toEqual([true, panel, 1]);
  map.openStereonet();
  expect([map.stepBack(), onTop()]).toEqual([true, "list"]);
  expect([map.stepBack(), state().tickedIds, map.stepBack()]).toEqual([true, undefined, false]);
});

test("a turn of the tablet keeps Select in sight, and leaves nothing unseen for Back to close", async () => {
  const { map, state } = await openMap();
  map.setTicked(new Set("a"));
  map.setSplit(false);
  expect([map.stepBack(), state().sheet, state().tickedIds]).toEqual([true, "list", undefined]);
  map.setSplit(true);
  expect(map.stepBack()).toBe(false);

  map.setTicked(new Set("a"));
  map.setSplit(false);
  map.closeSheet();
  expect(map.stepBack()).toBe(false);
});

test("the map does not go to an import that was undone", async () => {
  const { state, undo } = await openMap();
  expect(state().focus.places()).toHaveLength(2);
  await undo();
  expect(state().focus.places()).toEqual([]);
});

test("today moves on after a night asleep", async () => {
  jest.setSystemTime(new Date(2027, 5, 14, 22));
  const { result } = renderHook(useToday);
  expect(result.current).toBe("2027-06-14");
  jest.setSystemTime(new Date(2027, 5, 15, 7));
  await act(() => wait(10_000));
  expect(result.current).toBe("2027-06-15");
});
