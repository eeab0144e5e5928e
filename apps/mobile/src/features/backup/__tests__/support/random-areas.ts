import {
  ATTRIBUTES,
  BUILT_IN_TYPES,
  CUSTOM_SYMBOLS,
  describeType,
  ELEVATION_DATUMS,
  FIELD_SLOTS,
  tidyRecord,
  withSymbol,
} from "@outcrop/geology";
import * as fc from "fast-check";

const instant = fc
  .date({ min: new Date(0), max: new Date("2100"), noInvalidDate: true })
  .map((date) => date.toISOString());
/** JSON has no negative zero. */
const between = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const anyText = fc.string({ unit: "binary", maxLength: 8 });
const colorHex = fc.stringMatching(/^#[0-9A-F]{6}$/);
const nameNumbered = (number) => anyText.map((text) => `${number}${text}${number}`);
const sometimes = (shape) => fc.oneof(fc.constant({}), fc.record(shape));
const merged = (...parts) => fc.tuple(...parts).map((all) => Object.assign({}, ...all));
const upTo = (most, make) =>
  fc.nat(most).chain((length) => fc.tuple(...Array.from({ length }, (_, index) => make(index))));

const fieldOf = (typeId, slot) =>
  merged(
    fc.constant({ typeId, slot }),
    fc.record({ id: fc.uuid(), label: nameNumbered(slot) }).map((named) => ({
      ...named,
      id: `${slot}-${named.id}`,
    })),
    fc.constantFrom({ kind: "text" }, { kind: "number" }, { kind: "choice", choices: ["7", "é"] }),
  );

function typeOf(index, areaId) {
  const id = `type-${index}`;
  return fc
    .tuple(
      merged(
        fc.constant({ id, builtIn: false, kind: "custom", areaId }),
        fc.record({
          name: nameNumbered(index),
          planar: fc.boolean(),
          fields: fc
            .subarray([...FIELD_SLOTS])
            .chain((slots) => fc.tuple(...slots.map((slot) => fieldOf(id, slot)))),
        }),
        sometimes({ mark: fc.constant(`S${index}`) }),
      ),
      fc.constantFrom(undefined, ...Object.keys(CUSTOM_SYMBOLS)),
    )
    .map(([type, symbol]) => (symbol ? withSymbol(type, symbol) : type));
}

const formationOf = (index, areaId) =>
  merged(
    fc.constant({ id: `unit-${9 - index}`, areaId, sortOrder: index * 3 }),
    fc.record({ name: nameNumbered(index), colorHex }),
    sometimes({ description: nameNumbered(0) }),
  );

function valuesOf(keys) {
  const valueOf = ({ choices, maxDeg }) => (choices ? fc.constantFrom(...choices) : fc.nat(maxDeg));
  return Object.fromEntries(keys.map((key) => [key, valueOf(ATTRIBUTES[key])]));
}

/** Its attributes come from the type's description, so a new one is tested with no change here. */
function recordOf(index, areaId, type, formations) {
  const id = `Station ${99 - index}/ü`;
  const { angles = [], optionalAngles = [], details, formationRoles } = describeType(type);
  const photoOf = (number) =>
    fc.record({
      id: fc.constant(`photo-${index}-${number}`),
      recordId: fc.constant(id),
      localUri: fc.constantFrom("jpg", "PNG", "heic").map((end) => `${number}-${index}.${end}`),
      takenAt: instant,
      width: fc.nat(9000),
      height: fc.nat(9000),
    });
  return merged(
    fc.constant({ id, areaId, typeId: type.id }),
    fc.record({
      name: nameNumbered(0),
      lat: between(-90, 90),
      lon: between(-180, 180),
      createdAt: instant,
      updatedAt: instant,
    }),
    fc.oneof(
      fc.constant({ locationSource: "manual" }),
      fc.record({ locationSource: fc.constantFrom("gps", "none"), accuracyM: between(0, 500) }),
    ),
    sometimes({ observedAt: instant, utcOffsetMinutes: fc.constantFrom(-360, 0, 345, undefined) }),
    sometimes({
      elevationM: between(-400, 8000),
      elevationDatum: fc.constantFrom(...ELEVATION_DATUMS),
    }),
    sometimes({ declinationDeg: between(-30, 30) }),
    sometimes({ origin: fc.record({ kind: fc.constantFrom("import", "merge"), name: anyText }) }),
    sometimes({ notes: fc.oneof(anyText, fc.constant('"\n\u0000\ud800\u2028')) }),
    sometimes({ photos: upTo(3, photoOf) }),
    sometimes(valuesOf([...angles, ...optionalAngles])),
    ...details.map((key) => sometimes(valuesOf([key]))),
    ...type.fields.map(({ slot }) => sometimes({ [`custom${slot}`]: fc.constant("7") })),
    ...(formations.length > 0 ? formationRoles : []).map((role) =>
      sometimes({ [role]: fc.constantFrom(...formations.map((formation) => formation.id)) }),
    ),
  ).map((record) => tidyRecord(record, type));
}

export const randomArea = fc
  .tuple(fc.uuid(), fc.boolean())
  .chain(([id, hasOwnTypes]) =>
    fc.record({
      area: fc.record({
        id: fc.constant(id),
        name: nameNumbered(0),
        createdAt: instant,
        updatedAt: instant,
      }),
      formations: upTo(4, (index) => formationOf(index, id)),
      types: upTo(5, (index) => typeOf(index, hasOwnTypes ? id : null)),
    }),
  )
  .chain((lists) =>
    upTo(12, (index) =>
      fc
        .constantFrom(...BUILT_IN_TYPES, ...lists.types)
        .chain((type) => recordOf(index, lists.area.id, type, lists.formations)),
    ).map((records) => ({ ...lists, records })),
  );
