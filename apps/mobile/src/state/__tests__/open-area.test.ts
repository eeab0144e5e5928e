import { beforeEach, expect, jest, test } from "@jest/globals";
import { NO_FILTER } from "@outcrop/geology";
import {
  customType,
  formation,
  record,
  records,
} from "../../../../../packages/mobile/src/storage/__tests__/support/entities";
import { usedNotebook } from "../../../../../packages/mobile/src/storage/__tests__/support/notebook";
import { openArea } from "../open-area";

let notebook;
let repository;
let opened;
const reloadTypes = jest.fn(async () => {});
beforeEach(async () => {
  notebook = await usedNotebook();
  repository = notebook.restart();
  opened = await openArea(repository, "ridge", reloadTypes.mockClear());
});

function shownBy({ data }) {
  const { records: all, formations } = data.getState();
  return { formations, records: Object.fromEntries(all.map((each) => [each.id, each])) };
}
const shownAfterRestart = async () => shownBy(await openArea(notebook.restart(), "ridge"));

test.each([2, 300])(
  "the screens show what is stored after a change of %i records, and after its undo",
  async (count) => {
    const before = shownBy(opened);
    const listRecords = jest.spyOn(repository.records, "list");
    const { undo } = await opened.applyChange({
      types: [customType("Dyke")],
      formations: [formation("Tensleep")],
      records: [...records(count), record("a", { name: " Trimmed " })],
      deletedRecordIds: ["c"],
    });
    expect(reloadTypes).toHaveBeenCalledTimes(1);
    expect(shownBy(opened).records.a.name).toBe("Trimmed");
    expect(shownBy(opened)).toEqual(await shownAfterRestart());
    await undo();
    expect(shownBy(opened)).toEqual(before);
    expect(listRecords).not.toHaveBeenCalled();
  },
);

test("a change that is refused shows nothing of itself", async () => {
  const before = opened.data.getState();
  const change = { formations: [formation("Tensleep")], records: [record("d", { dipAmount: 95 })] };
  await expect(opened.applyChange(change)).rejects.toThrow("Dip must be 0–90");
  expect(opened.data.getState()).toBe(before);
});

test("only an arrival clears the filter", async () => {
  opened.setFilter({ ...NO_FILTER, typeIds: new Set(["Vein"]) });
  await opened.applyChange({ records: [record("d")] });
  expect(opened.data.getState().shown).toHaveLength(1);
  await opened.applyChange({ records: [record("e")] }, { isArrival: true });
  expect(opened.data.getState()).toMatchObject({ shown: { length: 60 }, arrivals: [record("e")] });
});
