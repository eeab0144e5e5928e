import { expect, test } from "@jest/globals";
import { formationProblems, typedFormationProblems } from "../rules/formation-rules";
import { typeProblems } from "../rules/type-rules";

test("“No formation” cannot be typed as a name, though a stored one stays valid", () => {
  const formation = { id: "a", name: " no  FORMATION", colorHex: "#2E9E5B" };
  expect(typedFormationProblems(formation, new Map()).name?.code).toBe("taken");
  expect(formationProblems(formation, new Map()).name).toBeUndefined();
});

test.each([
  ["S2", undefined],
  ["S1", "taken"],
  ["45", "invalid"],
  ["S2ab", "too-long"],
])("beside a foliation marked S1, the mark %s is %s", (mark, code) => {
  const first = { id: "a", name: "A", kind: "custom", symbol: "foliation", mark: "S1", fields: [] };
  expect(typeProblems({ ...first, id: "b", name: "B", mark }, [first]).mark?.code).toBe(code);
});
