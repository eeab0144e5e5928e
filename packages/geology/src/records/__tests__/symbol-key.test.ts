import { expect, test } from "@jest/globals";
import { BUILT_IN, BUILT_IN_TYPES } from "../../record-types";
import { symbolOf } from "../../symbols";
import { countVariants, symbolKeyOf } from "..";

const HINGE = { id: "h", name: "Hinge", kind: "custom", symbol: "hinge", fields: [] };
const keyOf = (...records) => symbolKeyOf(countVariants(records), [...BUILT_IN_TYPES, HINGE]);
const plane = (typeId, dipAmount, details = {}) => ({
  typeId,
  dipAmount,
  dipDirection: 120,
  ...details,
});

test("the key explains each thing that is on the map once, and nothing else", () => {
  const key = keyOf(
    { typeId: "h", plunge: 20, trend: 357 },
    { typeId: "h", plunge: 0, trend: 10 },
    plane("other", 30),
    { typeId: "a lost type" },
    plane("fault", 60, { sense: "normal", certainty: "inferred", rake: 45 }),
    plane("fault", 50, { rake: 100 }),
    plane("fault", 90, { sense: "normal" }),
    plane("fault", 90, { sense: "reverse" }),
    { typeId: "contact", certainty: "concealed" },
    plane("bedding", 30),
    plane("bedding", 40),
    plane("bedding", 70, { wayUp: "overturned" }),
    plane("bedding", 90, { wayUp: "overturned" }),
  );
  expect(key.map(({ label }) => label)).toEqual([
    "Bedding",
    "Bedding, overturned",
    "Bedding, vertical, top known",
    "Contact, not measured, concealed",
    "Fault, normal",
    "Fault, slip line",
    "Fault, inferred",
    "Fault, vertical, ball on the down side",
    "Other",
    "Hinge",
    "Hinge, horizontal",
  ]);
});

test("a row has the very shape that the map draws", () => {
  const thrust = plane("fault", 25, { sense: "reverse" });
  expect(keyOf(thrust)[0].symbol.glyph).toBe(symbolOf(BUILT_IN.fault, thrust).glyph);
});

test("the key gives no meaning to a symbol that does not show it", () => {
  const key = keyOf({ typeId: "fault", sense: "normal" }, plane("fault", 0, { sense: "reverse" }));
  expect(key.map(({ label }) => label)).toEqual(["Fault, horizontal", "Fault, not measured"]);
});
