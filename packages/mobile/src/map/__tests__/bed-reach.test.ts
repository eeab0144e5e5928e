import { expect, test } from "@jest/globals";
import { ATTRIBUTES, describeType, symbolOf, typeById } from "@outcrop/geology";
import { BED_REACH_DP, symbolOutline } from "../placement/outline";
import { TYPES } from "./support/ground";

test("nothing that outranks a bed reaches further than the search round a bed does", () => {
  const { rank } = describeType(typeById(TYPES, "bedding"));
  const radii = TYPES.filter((type) => describeType(type).rank >= rank).flatMap((type) => {
    const details = describeType(type).details.flatMap((key) =>
      (ATTRIBUTES[key].choices ?? [0, 45, 90]).map((value) => ({ [key]: value })),
    );
    return [{}, ...details].flatMap((detail) =>
      [0, 88, 90].flatMap((dipAmount) =>
        Array.from(
          { length: 90 },
          (_, dipDirection) =>
            symbolOutline(symbolOf(type, { dipAmount, dipDirection, ...detail })).radius,
        ),
      ),
    );
  });
  expect(Math.max(...radii)).toBeLessThanOrEqual(BED_REACH_DP);
});
