import { beforeEach, describe, expect, test } from "@jest/globals";
import { refuseIfInUse } from "..";
import { area, customType, idsOf, record, veinType } from "./support/entities";
import { notebookOf } from "./support/notebook";

const vein = (id, areaId, custom1, more) =>
  record(id, { areaId, typeId: "Vein", custom1, ...more });
const SWAP = [
  { slot: 1, from: "quartz", to: "calcite" },
  { slot: 1, from: "calcite", to: "quartz" },
];

let restart;
let store;
beforeEach(async () => {
  ({ restart } = notebookOf());
  store = restart();
  await store.recordTypes.save(veinType());
  const unmeasured = { dipAmount: undefined, dipDirection: undefined };
  await store.areas.create({
    area: area("ridge", { name: "North Ridge" }),
    records: [vein("a", "ridge", "quartz"), vein("b", "ridge", "calcite", unmeasured)],
  });
  await store.areas.create({
    area: area("valley", { name: "Valley" }),
    records: [vein("a", "valley", "quartz")],
  });
  await store.areas.create({
    area: area("class"),
    types: [{ ...veinType(), areaId: "class" }],
    records: [vein("a", "class", "quartz")],
  });
});

const fillsIn = async (repository, areaId) =>
  (await repository.records.list(areaId)).map(({ custom1 }) => custom1);
const customIds = async (areaId) => (await idsOf(restart().recordTypes.list(areaId))).slice(5);

test("a type keeps its symbol and mark, and the symbol decides whether it is planar", async () => {
  await store.recordTypes.save({ ...customType("Hinge"), symbol: "hinge", mark: " F2 " });
  expect(await restart().recordTypes.get("Hinge")).toMatchObject({
    symbol: "hinge",
    mark: "F2",
    planar: false,
  });
});

test("a type in use is refused deletion with the names of the areas", async () => {
  const outcome = await store.recordTypes.delete("Vein");
  expect(() => refuseIfInUse("Vein", outcome)).toThrow(
    "Vein is used by 3 records (2 in North Ridge, 1 in Valley), so it cannot be deleted.",
  );
});

test.each([
  ["vein", 0],
  ["lineation", 2],
  ["dot", 2],
])("a plane that takes the symbol %s would hide %i readings", async (symbol, count) => {
  expect(await store.recordTypes.countHiddenMeasurements({ ...veinType(), symbol })).toBe(count);
});

test("a choice's uses are counted in all the areas that share its type", async () => {
  expect(await store.recordTypes.countChoiceUses(veinType(), 1, "quartz")).toBe(2);
});

describe("two choices that swap names", () => {
  test("swap once in every area, however often it is opened or saved", async () => {
    await store.recordTypes.save(veinType(), SWAP);
    expect(await fillsIn(store, "ridge")).toEqual(["calcite", "quartz"]);
    await restart().records.save(vein("c", "ridge", "quartz"));
    expect(await fillsIn(restart(), "ridge")).toEqual(["calcite", "quartz", "quartz"]);
    expect(await fillsIn(restart(), "valley")).toEqual(["calcite"]);
  });

  test("are followed in order with a later renaming, by deleted records too", async () => {
    await store.records.delete("valley", "a");
    await store.recordTypes.save(veinType(), SWAP);
    await store.recordTypes.save(veinType(["quartz", "spar"]), [
      { slot: 1, from: "calcite", to: "spar" },
    ]);
    await restart().recentlyDeleted.restore("valley", ["a"]);
    expect(await fillsIn(restart(), "valley")).toEqual(["spar"]);
  });

  test("leave alone an area made later, and one with its own types", async () => {
    await store.recordTypes.save(veinType(), SWAP);
    await store.areas.create({ area: area("later"), records: [vein("a", "later", "quartz")] });
    await store.areas.save(area("typed"));
    await store.records.save(vein("a", "typed", "quartz"));
    for (const id of ["later", "typed", "class"])
      expect(await fillsIn(restart(), id)).toEqual(["quartz"]);
  });
});

describe("an area's own types", () => {
  test("are changed without touching the shared ones, and have a limit of five of their own", async () => {
    await store.recordTypes.save({ ...veinType(), areaId: "class" }, SWAP);
    await store.applyChange("class", { types: [..."ABCD"].map((name) => customType(name)) });
    await expect(store.recordTypes.save({ ...customType("E"), areaId: "class" })).rejects.toThrow(
      "at most 5",
    );
    await store.recordTypes.delete("B", "class");
    await store.areas.save(area("class", { name: "Renamed" }));
    expect(await customIds("class")).toEqual(["Vein", "A", "C", "D"]);
    expect(await customIds("ridge")).toEqual(["Vein"]);
    expect(await fillsIn(restart(), "class")).toEqual(["calcite"]);
    expect(await fillsIn(restart(), "valley")).toEqual(["quartz"]);
    expect(await store.recordTypes.delete("Vein", "class")).toMatchObject({ recordCount: 1 });
  });

  test("stand in place of the shared ones", async () => {
    await store.recordTypes.save(customType("Dyke"));
    await expect(
      store.records.save(record("d", { areaId: "class", typeId: "Dyke" })),
    ).rejects.toThrow("no longer exists");
  });
});
