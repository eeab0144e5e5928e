import { expect, test } from "@jest/globals";
import { retypedRecord } from "..";
import { BUILT_IN } from "../..";

const formations = new Map(["Mancos", "Dakota"].map((name) => [name.toLowerCase(), { name }]));
const custom = (id, symbol, ...labels) => ({
  id,
  kind: "custom",
  symbol,
  fields: labels.map((label, index) => ({ slot: index + 1, label, kind: "text" })),
});
const TYPES = {
  ...BUILT_IN,
  vein: custom("vein", "vein", "Mineral", "Width"),
  sample: custom("sample", "sample", "Bag no", "Purpose", "width"),
  hinge: custom("hinge", "hinge"),
};
const PLANE = { dipAmount: 60, dipDirection: 120 };
const retyped = (record, to) => retypedRecord(record, TYPES[record.typeId], TYPES[to], formations);

test("a contact made a bed keeps its plane and way up, and notes its units and kind", () => {
  const contact = {
    ...PLANE,
    typeId: "contact",
    wayUp: "overturned",
    contactKind: "unconformity",
    upperFormationId: "mancos",
    lowerFormationId: "dakota",
    notes: "Sharp",
  };
  expect(retyped(contact, "bedding")).toStrictEqual({
    ...PLANE,
    typeId: "bedding",
    wayUp: "overturned",
    notes: "Sharp\nContact kind: Unconformity\nUpper formation: Mancos\nLower formation: Dakota",
  });
});

test("a vein's mineral does not become a sample's bag number, and its width stays a width", () => {
  const vein = { ...PLANE, typeId: "vein", custom1: "Calcite", custom2: "3 cm" };
  expect(retyped(vein, "sample")).toStrictEqual({
    typeId: "sample",
    custom3: "3 cm",
    notes: "Dip: 60°\nDip direction: 120°\nMineral: Calcite",
  });
});

test("a plane is never read as a line, and its declination goes with it", () => {
  expect(retyped({ ...PLANE, typeId: "joint", declinationDeg: 9.8 }, "hinge")).toStrictEqual({
    typeId: "hinge",
    notes: "Dip: 60°\nDip direction: 120°",
  });
});

test("a line imported as Other becomes a hinge with nothing in its notes", () => {
  const line = { plunge: 20, trend: 357, formationId: "dakota" };
  expect(retyped({ ...line, typeId: "other" }, "hinge")).toEqual({ ...line, typeId: "hinge" });
});
