import { expect, test } from "@jest/globals";
import { BUILT_IN, NO_FORMATION } from "@outcrop/geology";
import { formationChange, namesSide, turn, typeChange } from "../corrections";

const FAULT = {
  name: "F",
  typeId: "fault",
  dipAmount: 60,
  dipDirection: 355,
  rake: 45,
  sense: "normal",
};
const FLAT = { name: "H", typeId: "bedding", dipAmount: 0, dipDirection: 0, formationId: "d" };
const LINE = { name: "L", typeId: "hinge", plunge: 20, trend: 2 };
const CONTACT = { name: "C", typeId: "contact", upperFormationId: "m" };
const DAKOTA = { id: "d", name: "Dakota" };
const stamped = (record) => ({ ...record, updatedAt: expect.any(String) });

test("a turn passes north either way, and leaves rake, sense and flat beds alone", () => {
  const { change, summary } = turn([FAULT, FLAT, LINE, CONTACT], 9.8);
  expect(change.records).toEqual([
    stamped({ ...FAULT, dipDirection: 4.8 }),
    stamped({ ...LINE, trend: 11.8 }),
  ]);
  expect(summary).toBe("Turned 2 records 9.8° clockwise");
  expect(turn([LINE], -14).change.records[0].trend).toBe(348);
  expect(turn([FAULT], 360).change).toBeUndefined();
});

test("a forgotten declination is stored, and no record gets one twice", () => {
  const afternoon = { ...FAULT, name: "A", declinationDeg: 9.7 };
  const { records } = turn([FAULT, FLAT, afternoon, CONTACT], 9.8, true).change;
  expect(records).toEqual([stamped({ ...FAULT, dipDirection: 4.8, declinationDeg: 9.8 })]);
  expect(turn(records, 9.8, true).change).toBeUndefined();
  expect(turn([afternoon], 180).change.records).toEqual([
    stamped({ ...afternoon, dipDirection: 175 }),
  ]);
});

test("a rake names a compass side, and so do a vertical plane's throw and top", () => {
  const vertical = { dipAmount: 90, dipDirection: 120 };
  const sided = [FAULT, { ...vertical, sense: "normal" }, { ...vertical, wayUp: "upright" }];
  const others = [{ ...FAULT, rake: undefined }, { ...vertical, sense: "dextral" }, vertical];
  expect([...sided, ...others].filter(namesSide)).toEqual(sided);
});

test("a contact that was imported with one plain formation can have it changed", () => {
  const imported = { name: "C", typeId: "contact", formationId: "m" };
  expect(formationChange([imported], "formationId", DAKOTA).change.records).toEqual([
    stamped({ ...imported, formationId: "d" }),
  ]);
});

test("a formation is set only where the type has that role", () => {
  const records = [FAULT, FLAT, CONTACT];
  const changed = (role, formation) => formationChange(records, role, formation).change.records;
  expect(changed("formationId", DAKOTA)).toEqual([stamped({ ...FAULT, formationId: "d" })]);
  expect(changed("lowerFormationId", DAKOTA)).toEqual([
    stamped({ ...CONTACT, lowerFormationId: "d" }),
  ]);
  expect(changed("formationId", NO_FORMATION)).toEqual([
    stamped({ ...FLAT, formationId: undefined }),
  ]);
});

test("a fault that becomes a bed keeps its plane, and its slip in the notes", () => {
  const { change, summary } = typeChange(
    [FAULT, FLAT],
    BUILT_IN.bedding,
    (id) => BUILT_IN[id],
    new Map(),
  );
  expect(change.records).toEqual([
    stamped({
      name: "F",
      typeId: "bedding",
      dipAmount: 60,
      dipDirection: 355,
      notes: expect.stringMatching(/^Sense: Normal.*\nRake: 45°/),
    }),
  ]);
  expect(summary).toBe("Changed F to Bedding");
});
