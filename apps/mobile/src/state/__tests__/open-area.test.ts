import { beforeEach, expect, jest, test } from "@jest/globals";
import { NO_FILTER } from "@outcrop/geology";
import { createFileRepository } from "@outcrop/mobile/storage";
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

/** Opens the area while its newest entry, which adds a note and a formation, cannot be read. */
async function openedInPart(failedReadCount) {
  const records = [record("old0", { notes: "Ripples" })];
  await opened.applyChange({ records, formations: [formation("Tensleep")] });
  const newest = [...notebook.contents.keys()].findLast((path) => path.includes("journal/0/"));
  let failuresLeft = failedReadCount;
  async function readText(path) {
    if (path === newest && failuresLeft-- > 0) throw new Error("EIO");
    return notebook.files.readText(path);
  }
  const inPart = await openArea(createFileRepository({ ...notebook.files, readText }), "ridge");
  failuresLeft = 0;
  return inPart;
}

test("an old version, shown because a read failed, is not saved over the later one", async () => {
  const inPart = await openedInPart(Infinity);
  const edited = { ...shownBy(inPart).records.old0, dipAmount: 31 };
  await expect(inPart.saveRecord(edited, () => {})).rejects.toThrow("old0 has a later version");
  expect(shownBy(inPart).records.old0.notes).toBe("Ripples");
  expect(shownBy(inPart)).toEqual(await shownAfterRestart());
});

test("once the device reads again, a new record is saved and the screens show the whole area", async () => {
  const inPart = await openedInPart(Infinity);
  await inPart.saveRecord(record("d"), () => {});
  expect(shownBy(inPart)).toEqual(await shownAfterRestart());
});

test.each([6, 9, 12, 15, 18, 21])(
  "after %i failed reads an area is whole, or says so",
  async (count) => {
    const inPart = await openedInPart(count);
    const isWhole = shownBy(inPart).formations.length === 3;
    expect(isWhole || inPart.faults().length > 0).toBe(true);
  },
);
