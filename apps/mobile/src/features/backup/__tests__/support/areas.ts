import {
  area,
  customType,
  field,
  formation,
  record,
} from "../../../../../../../packages/mobile/src/storage/__tests__/support/entities";

export { area, customType, field, formation, record };

export const photo = (id, recordId) => ({
  id,
  recordId,
  localUri: `file-of-${id}.jpg`,
  takenAt: "2027-06-14T15:05:00.000Z",
  width: 4,
  height: 3,
});

export const shot = (id, more) => record(id, { photos: [photo(`of-${id}`, id)], ...more });

export const VEIN = customType("Vein", [field(1, { label: "Mineral" })]);
export const FIVE_TYPES = ["A", "B", "C", "D", "E"].map((name) => customType(name));

export const RIDGE = {
  area: area("ridge", { name: "North Ridge" }),
  formations: [formation("Mancos")],
  types: [VEIN],
  records: [
    shot("NR-001", { formationId: "Mancos" }),
    shot("NR-002", { typeId: "Vein", custom1: "Calcite" }),
    record("NR-003"),
  ],
};

const inValley = (entities) => entities.map((entity) => ({ ...entity, areaId: "valley" }));

/** Beside `RIDGE` it has one record the same, one that differs and a new one, and lacks one. */
export const PARTNER = {
  area: area("valley", { name: "South Valley" }),
  formations: inValley([formation("Dakota"), formation("MANCOS", { colorHex: "#111111" })]),
  types: [customType("Dyke")],
  records: inValley([
    shot("NR-001", { formationId: "MANCOS" }),
    shot("NR-003", { dipAmount: 55 }),
    shot("SV-001", { typeId: "Dyke", formationId: "Dakota" }),
  ]),
};
