import { describe, expect, test } from "@jest/globals";
import { importRecords } from "./support/importing";

/** Imports rows that all lie at one place. */
function importAtOnePlace(header, rows, answers) {
  return importRecords(
    [`lat,lon,${header}`, ...rows.map((row) => `1,2,${row}`)].join("\n"),
    answers,
  );
}

test.each([
  [
    "a clean file",
    "name,type,latitude,longitude,dip,dip_direction,formation\nP1,joint,-20.5,43.25,32.5,118,Cauê\n",
  ],
  [
    "semicolons under a title",
    "\uFEFFSurvey;;\r\n\r\nName;TYPE;Latitude;Longitude;Dip;Dip Direction;Formation\r\n;;;\r\nP1; Joint ;-20,5;43,25;32,5;118;Cauê \r\n",
  ],
  [
    "tabs and bare CRs",
    "Station\tStructure\tLat\tLong\tDip (°)\tDipDirection\tUnit\rP1\tJOINT\t20.5 S\t43°15′E\t32.5°\t118\tCauê",
  ],
  [
    "another app's names",
    "localityName,x,y,latitude,longitude,planeType,dip,dipAzimuth,strike,rockUnit\n P1,334376,5173262,-20.5,43.25, Joint,32.5,118,28, Cauê",
  ],
  [
    "degrees under grid names",
    "Locality,Plane Type,easting,northing,bed_dip,dip dir,unitId\nP1,joint,43.25,-20.5,32.5,118,Cauê",
  ],
])("%s gives the same record", async (_, text) => {
  const { records, formations, errors, warnings } = await importRecords(text);
  expect({ records, formations, errors, warnings }).toMatchObject({
    records: [
      {
        name: "P1",
        typeId: "joint",
        lat: -20.5,
        lon: 43.25,
        dipAmount: 32.5,
        dipDirection: 118,
        locationSource: "none",
        formationId: formations[0].id,
      },
    ],
    formations: [{ name: "Cauê" }],
    errors: [],
    warnings: [],
  });
});

test("bad rows are listed by row and line, and make no formation", async () => {
  const plan = await importRecords(
    "lat,lon,dip,dip dir,unit\n1,2,,,A\n200,2,,,B\n1,270,,,B\n1,2,3o,10,B\n1,2,30,,B\n,2,,,B\n1,2,3,5,10,B",
  );
  expect(plan.errors).toEqual([
    "Row 2 (line 3): Latitude must be −90 to 90, found 200",
    "Row 3 (line 4): Longitude must be −180 to 180, found 270",
    "Row 4 (line 5): Dip must be 0–90, found 3o",
    "Row 5 (line 6): Dip direction is required with a dip",
    "Row 6 (line 7): Latitude must be −90 to 90, found nothing",
    expect.stringContaining("Row 7 (line 8): It has 6 cells and the header has 5"),
  ]);
  expect(plan).toMatchObject({ importedCount: 1, formations: [{ name: "A" }] });
});

test.each([
  ["X,Y,azimuth,dip\n535257.6,7499029.6,360,40", "projected"],
  ["name,dip,strike\nA,1,2", "No coordinates"],
  ["lat,lon,azimuth,dip\n1,2,120,30", "dip direction or the strike"],
  ["lat,lon,strike,dip\n1,2,30,30", "right-hand rule"],
  ["lat,lon,date\n1,2,03/06/2026", "day or the month comes first in 03/06/2026"],
])("%j waits for the user: %s", async (text, question) => {
  await expect(importRecords(text)).rejects.toThrow(question);
});

test.each([
  ["030,25,SE", 120],
  ["030,25,NW", 300],
  ["210,25,east", 120],
  ["N40W,60,SW", 230],
  ["S40E,60,NE", 50],
  ["030,25NW,", 300],
  ["030,25,", 120],
  ["300,25,", 30],
  [",0,", 0],
  [",N/A,", undefined],
])("strike, dip and side %p dip toward %p", async (row, dipDirection) => {
  const { records } = await importAtOnePlace("strike,dip,dip side", [row], {
    isRightHandRule: true,
  });
  expect(records.map((record) => record.dipDirection)).toEqual([dipDirection]);
});

test("a plane cannot dip along its own strike", async () => {
  const { errors } = await importAtOnePlace("strike,dip,dip direction", ["000,15,N"]);
  expect(errors).toEqual(["Row 1 (line 2): A plane that strikes 000 cannot dip N"]);
});

test("dip direction wins over a strike that disagrees, and the row is pointed out", async () => {
  const { records, warnings } = await importAtOnePlace("strike,dip,dip direction", [
    "212,15,120",
    "33,15,120",
  ]);
  expect(records.map(({ dipDirection }) => dipDirection)).toEqual([120, 120]);
  expect(warnings).toEqual([
    expect.stringContaining("Row 2 (line 3): Strike 33 is not at right angles"),
  ]);
});

test("an unknown type becomes Other and loses nothing, unless the user names it", async () => {
  const rows = ["Fold Hinge,9,215,tight,5", "overturned,70,10,,", "Bedding,70,10,,", "J1,80,200,,"];
  const { records } = await importAtOnePlace("type,dip,dipdir,notes,custom2", rows, {
    typeIdByWord: new Map([["j1", "joint"]]),
  });
  expect(records).toMatchObject([
    { typeId: "other", dipAmount: 9, notes: "tight\nType: Fold Hinge", custom2: "5" },
    { typeId: "bedding", wayUp: "overturned" },
    expect.not.objectContaining({ wayUp: expect.anything() }),
    { typeId: "joint", notes: undefined },
  ]);
});

test("a formation is matched whatever its case, mapped by the user, or made in a new colour", async () => {
  const into = {
    formations: [{ id: "dakota", name: "Dakota", colorHex: "#E4502A", sortOrder: 4 }],
  };
  const { records, formations } = await importAtOnePlace(
    "unit",
    ["DAKOTA", "Kd", "Mancos", "mancos"],
    { into, formationIdByName: new Map([["kd", "dakota"]]) },
  );
  expect(formations).toMatchObject([
    { name: "Mancos", sortOrder: 5, colorHex: expect.not.stringMatching(/#E4502A|#808080/) },
  ]);
  expect(records.map(({ formationId }) => formationId)).toEqual([
    "dakota",
    "dakota",
    formations[0].id,
    formations[0].id,
  ]);
});

test("missing and unusable values are generated, left empty or kept in the notes", async () => {
  const long = "x".repeat(90);
  const { records, warnings } = await importAtOnePlace("name,date,accuracy", [
    ",,-1",
    `${long},someday,N/A`,
  ]);
  expect(records).toMatchObject([
    { name: "NR-001", observedAt: undefined, accuracyM: undefined },
    { name: `${"x".repeat(79)}…`, notes: `Name: ${long}\nDate: someday`, accuracyM: undefined },
  ]);
  expect(warnings).toEqual([expect.stringContaining("Date could not be read, found someday")]);
});

test.each([
  ["24/05/2026", "2026-06-03T14:30:00.000Z"],
  ["05/24/2026", "2026-03-06T14:30:00.000Z"],
])("%s settles 03/06/2026 as %s", async (other, observedAt) => {
  const { records } = await importAtOnePlace("date,time", ["03/06/2026,14:30", `${other},`]);
  expect(records[0]).toMatchObject({ observedAt, utcOffsetMinutes: undefined });
});

test("an accuracy may carry its unit, and no unreadable value is dropped in silence", async () => {
  const { records, warnings } = await importAtOnePlace("accuracy,dip,dipdir,overturned", [
    "±4.5 m,70,10,Yes",
    "15 ft,70,10,maybe",
  ]);
  expect(records).toMatchObject([
    { accuracyM: 4.5, wayUp: "overturned" },
    { accuracyM: undefined, notes: "Accuracy: 15 ft\nOverturned: maybe" },
  ]);
  expect(warnings).toHaveLength(2);
});

describe("ids that are in use", () => {
  const photos = [{ id: "p" }];
  const into = { records: [{ id: "1", name: "mine", lat: 1, lon: 2, photos }] };
  const importing = (onDuplicate) =>
    importRecords("id,name,lat,lon\n1,same place,1,2\n2,first,1,2\n2,far off,5,5", {
      into,
      onDuplicate,
    });

  test("are counted, with those that lie elsewhere, and can be skipped", async () => {
    expect(await importing("skip")).toMatchObject({
      duplicateCount: 2,
      elsewhereCount: 1,
      records: [{ name: "first" }],
    });
  });

  test("can be overwritten, keeping the photos", async () => {
    expect((await importing("overwrite")).records).toMatchObject([
      { id: "1", name: "same place", photos },
      { id: "2", name: "far off" },
    ]);
  });

  test("can be kept under new ids", async () => {
    const ids = (await importing("keep-both")).records.map(({ id }) => id);
    expect(new Set([...ids, "1"]).size).toBe(4);
  });
});
