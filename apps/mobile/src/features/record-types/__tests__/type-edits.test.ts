import { expect, test } from "@jest/globals";
import { renamedChoices } from "../renamed-choices";
import { blankType, editableType, tidyType, withChosenSymbol, withPlanar } from "../type-edits";

const foliation = (id, name) => ({ ...blankType(id), name, symbol: "foliation" });

test("a symbol names a new type until the user does", () => {
  const types = [foliation("a", "Foliation")];
  const hinge = withChosenSymbol(blankType("b"), "hinge", types);
  expect(hinge).toMatchObject({ name: "Fold hinge", planar: false });
  expect(withChosenSymbol(hinge, "foliation", types).name).toBe("Foliation 2");
  expect(withChosenSymbol({ ...hinge, name: "F2" }, "lineation", types).name).toBe("F2");
  expect(withChosenSymbol(types[0], "cleavage", types).name).toBe("Foliation");
});

test("Planar off makes a dot, and on again gives back the stored symbol", () => {
  const stored = foliation("a", "Foliation");
  const dot = withPlanar(stored, false, stored);
  expect(dot).toMatchObject({ symbol: "dot", planar: false });
  expect(withPlanar(dot, true, stored)).toEqual(stored);
});

test("a mark is stored, and follows the name unless the user typed it", () => {
  const first = tidyType(foliation("a", "Foliation S1"), []);
  const second = tidyType(foliation("b", "Foliation S2"), [first]);
  expect([first.mark, second.mark]).toEqual([undefined, "S2"]);
  const renamed = (type) =>
    tidyType({ ...editableType(type, [first, type]), name: "Foliation S3" }, [first, type]).mark;
  expect([renamed(second), renamed({ ...second, mark: "Sm" })]).toEqual(["S3", "Sm"]);
});

test.each([
  ["quartz calcit", "quartz calcite", ["calcit>calcite"]],
  ["qz cc", "quartz calcite", ["qz>quartz", "cc>calcite"]],
  ["quartz calcit", "calcite", ["calcit>calcite"]],
  ["calcit quartz", "barite quartz calcite", ["calcit>calcite"]],
  ["quartz calcite", "calcite quartz barite", []],
  ["quartz calcite", "calcite", []],
])("the choices %s edited to %s rename %j", (before, after, expected) => {
  const typeWith = (words) => ({
    fields: [{ id: "fill", slot: 2, kind: "choice", choices: words.split(" ") }],
  });
  const renames = renamedChoices(typeWith(before), typeWith(after));
  expect(renames.map(({ from, to }) => `${from}>${to}`)).toEqual(expected);
});
