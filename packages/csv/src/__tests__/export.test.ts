import { expect, test } from "@jest/globals";
import {
  ATTRIBUTES,
  BUILT_IN_TYPES,
  DETAIL_KEYS,
  nameKey,
  tidyRecord,
  toTimeline,
  typeById,
} from "@outcrop/geology";
import { VALUE_KEYS } from "@outcrop/geology/merge";
import * as fc from "fast-check";
import {
  exportStem,
  formationsCsv,
  needsDetailColumns,
  photoFileNames,
  questionsAbout,
  recordsCsv,
} from "..";
import { contextWith, importFormations, importRecords, preview } from "./support/importing";

const VEIN = {
  id: "vein",
  name: "=Vein",
  kind: "custom",
  planar: true,
  fields: [{ slot: 1, label: "Offset", kind: "number" }],
};
const HINGE = {
  id: "hinge",
  name: "Overturned hinge",
  kind: "custom",
  symbol: "hinge",
  fields: [],
};
const types = [...BUILT_IN_TYPES, VEIN, HINGE];

test("records are written as the manual states", async () => {
  const formations = [{ id: "d", name: "Dakota, upper" }];
  const records = [
    {
      id: "a",
      typeId: "bedding",
      name: "NR-001",
      lat: 38.5,
      lon: -1e-7,
      accuracyM: 4,
      observedAt: "2027-06-14T15:05:00.000Z",
      utcOffsetMinutes: 720,
      dipAmount: 30,
      dipDirection: 120.1,
      wayUp: "overturned",
      formationId: "d",
      notes: '=1+1\n6" bed',
      photos: [{ localUri: "x/p.jpg" }, { localUri: "x/q.png" }],
    },
    { id: "b", typeId: "vein", name: "-2", lat: 0, lon: 0, custom1: "-5", custom2: "@home" },
    {
      id: "c",
      typeId: "contact",
      name: "Flat",
      lat: 1,
      lon: 2,
      dipAmount: 0,
      dipDirection: 0,
      upperFormationId: "d",
    },
  ];
  expect((await recordsCsv(contextWith({ formations, records, types }))).split("\r\n")).toEqual([
    "\uFEFFid,area,type,name,latitude,longitude,accuracy_m,observed_at,dip,dip_direction,strike,formation,lower_formation,upper_formation,notes,custom1,custom2,custom3,custom4,custom5,photos",
    `a,North Ridge,overturned bedding,NR-001,38.5,-0.0000001,4,2027-06-15T03:05:00+12:00,30,120.1,30.1,"Dakota, upper",,,"'=1+1\n6"" bed",,,,,,"a_1.jpg;a_2.png"`,
    "b,North Ridge,'=Vein,'-2,0,0,,,,,,,,,,-5,'@home,,,,",
    'c,North Ridge,contact,Flat,1,2,,,0,0,270,,,"Dakota, upper",,,,,,,',
    "",
  ]);
});

const PLANE = { id: "a", name: "A", lat: 38.2, lon: -111.5, dipAmount: 60, dipDirection: 120 };

test("the detail columns follow the 21, with the slip line, the top and UTM worked out", async () => {
  const records = [
    {
      ...PLANE,
      typeId: "fault",
      sense: "normal",
      rake: 45,
      certainty: "inferred",
      declinationDeg: -9.8,
    },
    {
      ...PLANE,
      typeId: "bedding",
      dipAmount: 90,
      wayUp: "overturned",
      elevationM: 1500,
      elevationDatum: "ellipsoid",
    },
  ];
  const text = await recordsCsv(contextWith({ records }));
  expect(questionsAbout(await preview(text))).toEqual([]);
  const lines = text.trim().split("\r\n");
  expect(lines.map((line) => line.split(",").slice(21).join())).toEqual([
    "sense,rake,trend,plunge,contact_kind,certainty,way_up,top_direction,declination,elevation_m,elevation_datum,utm_zone,easting,northing",
    "normal,45,56.6,37.8,,inferred,,,-9.8,,,12 north,456220.69,4228123.95",
    ",,,,,,overturned,300,,1500,ellipsoid,12 north,456220.69,4228123.95",
  ]);
});

test.each([
  [{ typeId: "bedding", wayUp: "overturned", elevationM: 1500 }, false],
  [{ typeId: "bedding", wayUp: "upright" }, true],
  [{ typeId: "bedding", wayUp: "overturned", dipAmount: 90 }, true],
  [{ typeId: "contact", wayUp: "overturned" }, true],
  [{ typeId: "fault", rake: 0 }, true],
  [{ typeId: "other", trend: 0, plunge: 0 }, true],
  [{ typeId: "joint", declinationDeg: 0 }, true],
])("%j needs the detail columns: %p", (values, isNeeded) => {
  expect(needsDetailColumns({ records: [{ ...PLANE, ...values }], types })).toBe(isNeeded);
});

test("any id or area name makes a safe and distinct file name", () => {
  const records = ["../a b", "A/B", "a-b", "..", "岩1"].map((id) => ({
    id,
    photos: [{ localUri: "p.jpg" }],
  }));
  expect([...photoFileNames(records).values()]).toEqual([
    "a-b_1.jpg",
    "A-B.2_1.jpg",
    "a-b.3_1.jpg",
    "record_1.jpg",
    "岩1_1.jpg",
  ]);
  expect(exportStem('../Cauê: "north"', "2027-06-14")).toBe("Cauê-north_2027-06-14");
});

test("export, import into an empty area and export again gives the same values and bytes", async () => {
  const textOf = (letters) =>
    fc
      .string({ unit: fc.constantFrom(...letters), maxLength: 8 })
      .map((text) => text.trim())
      .filter(Boolean);
  const line = textOf(`='"+-@,;aB1é岩🪨`);
  const text = textOf(`='"+-@,;a1 \t\r\n\0д岩`);
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const link = fc.constantFrom(undefined, "0", "1");
  const tenths = (max) => fc.nat(max).map((count) => count / 10);
  const details = { declinationDeg: maybe(fc.integer({ min: -30, max: 30 })) };
  for (const key of DETAIL_KEYS) {
    const { choices, maxDeg } = ATTRIBUTES[key];
    details[key] = maybe(choices ? fc.constantFrom(...choices) : tenths(maxDeg * 10));
  }
  const record = fc
    .tuple(
      fc.record({
        id: text,
        typeId: fc.constantFrom(...types.map(({ id }) => id)),
        name: text,
        notes: maybe(text),
        custom5: maybe(text),
        formationId: link,
        upperFormationId: link,
        lowerFormationId: link,
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lon: fc.double({ min: -180, max: 180, noNaN: true }),
        accuracyM: maybe(fc.integer({ min: 1, max: 99 })),
      }),
      maybe(
        fc.record({
          dipAmount: fc.oneof(tenths(900), fc.constant(90)),
          dipDirection: tenths(3599),
        }),
      ),
      fc.oneof(fc.constant({}), fc.record({ plunge: tenths(900), trend: tenths(3599) })),
      maybe(fc.record(details)),
      maybe(
        fc.record({ elevationM: tenths(80_000), elevationDatum: maybe(fc.constant("sea level")) }),
      ),
      maybe(
        fc.record({
          observedAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
          utcOffsetMinutes: maybe(fc.integer({ min: -720, max: 840 })),
        }),
      ),
    )
    .map((parts) => Object.assign({}, ...parts))
    .map((each) => tidyRecord(each, typeById(types, each.typeId)));
  const formationList = fc
    .uniqueArray(
      fc.record({
        name: line,
        description: maybe(text),
        colorHex: fc.constantFrom("#0A0B0C", "#FFEE00"),
      }),
      { minLength: 2, selector: ({ name }) => nameKey(name) },
    )
    .map((list) => list.map((formation, index) => ({ ...formation, id: String(index) })));
  const kept = VALUE_KEYS.filter((key) => !/formationId|locationSource/i.test(key));
  const valuesOf = (each) => JSON.parse(JSON.stringify(each, kept));
  const filesOf = async (source) => [
    await recordsCsv({
      ...source,
      records: toTimeline(source.records),
      // Only for elevation does the user have to tick the detail columns.
      hasDetailColumns: source.records.some(({ elevationM }) => elevationM >= 0) || undefined,
    }),
    formationsCsv(source.formations),
  ];

  await fc.assert(
    fc.asyncProperty(
      line,
      formationList,
      fc.uniqueArray(record, { minLength: 1, selector: ({ id }) => id }),
      async (name, formations, records) => {
        const empty = { area: { id: "ridge", name }, types };
        const files = await filesOf({ ...empty, formations, records });
        const withRecords = await importRecords(files[0], { into: empty });
        expect(withRecords.records.map(valuesOf)).toEqual(toTimeline(records).map(valuesOf));
        const withColours = await importFormations(files[1], {
          ...empty,
          formations: withRecords.formations,
        });
        expect(
          await filesOf({
            ...empty,
            formations: withColours.formations,
            records: withRecords.records,
          }),
        ).toEqual(files);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});
