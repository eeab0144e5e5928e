import { expect, test } from "@jest/globals";
import { newTypeFor, previewOf, withTypeForWord } from "..";
import { importAtOnePlace, importRecords, preview } from "./support/importing";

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
    "words run together",
    "STATIONID,PLANETYPE,LATDD,decimallongitude,DIPANGLE,dipdirdeg,FM\nP1,joint,-20.5,43.25,32.5,118,Cauê",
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
    "lat,lon,dip,dip dir,unit\n1,2,,,A\n200,2,,,B\n1,270,,,B\n1,2,3o,10,B\n1,2,30,,B\n,2,,,B\n1,2,3,5,10,B\n0,0,,,B\n1,2,30",
    { typeIdForAll: "bedding" },
  );
  expect(plan.errors).toEqual([
    "Row 2 (line 3): Latitude must be −90 to 90, found 200",
    "Row 3 (line 4): Longitude must be −180 to 180, found 270",
    "Row 4 (line 5): Dip must be 0–90, found 3o",
    "Row 5 (line 6): Dip direction is required with a dip",
    "Row 6 (line 7): Latitude must be −90 to 90, found nothing",
    expect.stringContaining("Row 7 (line 8): It has 6 cells and the header has 5"),
    expect.stringContaining("Row 8 (line 9): The position is 0, 0"),
    expect.stringContaining("Row 9 (line 10): It has 3 cells and the header has 5"),
  ]);
  expect(plan).toMatchObject({ importedCount: 1, skippedCount: 8, formations: [{ name: "A" }] });
});

test.each([
  ["X,Y,azimuth,dip,source\n535257.6,7499029.6,360,40,contact_points", "zone type azimuth columns"],
  ["lat,lon,type,Azimuth,Dip,Dip_Direction\n1,2,fault,129,88,N", "azimuth columns"],
  ['type,geometry\njoint,"(8.1, 46.1)"', "columns"],
  ["lat,lon,type,Azimuth (deg),Dip\n1,2,fault,129,88", "azimuth columns"],
  ["lat,lon,type,Direction,Dip\n1,2,fault,129,88", "azimuth columns"],
  ["name,dip,strike\nA,1,2", "columns"],
  ["lat,lon,type,dip,dipdir\n0,0,joint,1,2\n0.0,,joint,1,2", "columns"],
  ["lat,lon,type,Trd/Strk,Plg/Dip\n1,2,joint,120,30", "angles"],
  ["lat,lon,type,strike,dip,rake\n1,2,fault,30,30,80", "right-hand rake"],
  ["lat,lon,type,attitude\n1,2,joint,120/60", "reading"],
  ["lat,lon,type,Dip_DD\n1,2,joint,27/146", "reading"],
  ["lat,lon,type,DIPD_TREND,DIP_PLUNGE\n1,2,joint,120,30", "angles"],
  ["lat,lon,type,strike/dip\n1,2,joint,120/60", "right-hand"],
  ["lat,lon,date\n1,2,03/06/2026\n1,2,60/05/2026", "type angles date"],
  ["x,y,type,dip,dipdir\n12,55,joint,1,2\n48,20,joint,1,2", "degrees"],
  ["lon,lat,type,dip,dipdir\n12,55,joint,1,2\n48,20,joint,1,2", ""],
])("%j asks about: %s", async (text, kinds) => {
  expect((await preview(text)).asked.map(({ kind }) => kind).join(" ")).toBe(kinds);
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
  ["030,90,NW", 300],
  ["000,90,N", 90],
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
    { typeId: "other", plunge: 9, trend: 215, notes: "tight\nType: Fold Hinge", custom2: "5" },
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
    { accuracyM: undefined, notes: "Overturned: maybe\nAccuracy: 15 ft" },
  ]);
  expect(warnings).toHaveLength(2);
});

test.each([
  'lat,lon,elev\n39.1,2,"1,498"',
  "lat;lon;elev\n39,1;2;1.498",
  "lat;lon;elev\n39,1;2;1498,0 m",
])("the elevation in %j is 1498 m", async (text) => {
  expect((await preview(text)).records).toMatchObject([{ elevationM: 1498 }]);
});

test("the preview says what will result", async () => {
  const read = await preview(
    "type,lat,lon,dip,dipdir\nbedding,46,-90,9,9\nbedding,47,-90,,\noverturned,46,-90,9,9\nfault,46,-90,9,9\nfault,99,0,,",
  );
  expect(previewOf(read)).toBe(
    "2 beds, 1 overturned, 1 fault; 1 with no angles; about 110 km across, near 46.5 N, 90.0 W; 1 row will be skipped",
  );
});

test("columns with no place go into the notes, and what is left out is named", async () => {
  const text =
    "Day one\nSITEID,DLAT,DLONG,EASTING,NORTHING,zone,type,dip,dipdir,declination,Weather\nF1,-30,117,500000,6681215,50J,joint,30,90,2.1,wet";
  expect(await importRecords(text)).toMatchObject({
    records: [
      { name: "F1", lat: -30, declinationDeg: undefined, notes: "declination: 2.1\nWeather: wet" },
    ],
  });
  expect(await importRecords(text, { keptColumns: new Map([[10, false]]) })).toMatchObject({
    records: [{ notes: "declination: 2.1" }],
    remarks: ["Left out: EASTING, NORTHING, zone, Weather; the text above the header (Day one)"],
  });
});

test("a second header may add and move columns, and no row is lost", async () => {
  const plan = await importRecords(
    "Station,Type,Lat,Lon,Dip,Dip dir\nA1,bedding,1,2,30,120\n\nStation,Type,Lat,Lon,Dip dir,Dip,Notes\nB1,bedding,1,2,80,35,wet",
  );
  expect(plan).toMatchObject({
    records: [
      { name: "A1", dipAmount: 30 },
      { name: "B1", dipAmount: 35, dipDirection: 80, notes: "wet" },
    ],
    skippedCount: 0,
    warnings: [],
  });
});

test("ditto marks repeat the row above, and never join two rows", async () => {
  const { records, warnings } = await importAtOnePlace("name,unit,notes", [
    "A,Dakota,first",
    'B,",second',
    'C,","',
    'D,N/A,"two\nlines"',
    "E,-,",
  ]);
  expect(
    records.map(({ formationId, notes }) => [formationId === records[0].formationId, notes]),
  ).toEqual([
    [true, "first"],
    [true, "second"],
    [true, "second"],
    [false, "two\nlines"],
    [false, undefined],
  ]);
  expect(records.slice(3).map(({ formationId }) => formationId)).toEqual([undefined, undefined]);
  expect(warnings).toHaveLength(2);
});

test.each([
  [
    "Planar Orientation Strike,Planar Orientation Dip,Planar Feature Type",
    "45,30,joint",
    { typeId: "joint", dipDirection: 135 },
  ],
  ["DIP_DIRECT,DIP,DESCRIPTIO", "135,30,wet", { dipDirection: 135, notes: "wet" }],
  [
    "azimuth,dip,bed_dip,bed_dip_direction",
    "200,-62,15,30",
    { dipAmount: 15, notes: "azimuth: 200\ndip: -62" },
  ],
  ["dip_error,core dip,core strike", "2,30,45", { dipAmount: 30, notes: "dip_error: 2" }],
  ["dip,dipdir", "３３,1.23E+02", { dipAmount: 33, dipDirection: 123 }],
  ["strike/dip", "045/30 NW", { dipAmount: 30, dipDirection: 315 }],
  ["strike/dip", "N40W 30NE", { dipAmount: 30, dipDirection: 50 }],
  ["Strike and dip", '"N40°W, 30°SW"', { dipAmount: 30, dipDirection: 230 }],
  ["strike/dip", "120/60", { dipAmount: 60, dipDirection: 210 }],
  ["dip/dip direction", "60/080", { dipAmount: 60, dipDirection: 80 }],
  ["plunge/trend", "20->357", { typeId: "other", plunge: 20, trend: 357 }],
  ["code,type,dip,dipdir", '"Joint, inclined",steep,80,9', { typeId: "joint" }],
  ["type,dip,dipdir", "Bedding-cleavage intersection,8,9", { typeId: "other" }],
  ["type,strike,dip,Rake,Rake_Dir", "fault,94,47N,58,E", { dipDirection: 4, rake: 122 }],
  ["type,strike,dip,Dir,Rake,Direction", "fault,160,80,E,10,S", { dipDirection: 70, rake: 170 }],
  ["type,strike,dip,rake,quadrant", "fault,090,80N,10,W", { dipDirection: 0, rake: 10 }],
  ["strike,dip,flow direction", "090,30,N", { dipDirection: 180, notes: "flow direction: N" }],
  ["dip,dipdir,way up", "30,180,N", { notes: "Way up: N" }],
  ["dip_rad,dip_dir_rad", "0.5,2.1", { dipAmount: undefined }],
  ["Date (yy/mm/dd)", "21/06/03", { observedAt: undefined }],
  ["S1 dip,S1 dip dir,bed dip,bed dip dir", "80,10,30,135", { dipAmount: 30, dipDirection: 135 }],
  ["dip,DD", "30,135", { dipAmount: 30, dipDirection: 135 }],
  ["dip,strike_mag,strike_true", "30,40,52", { dipDirection: 142, notes: "strike_mag: 40" }],
  ["type,dip,dipdir", '"Overturned bedding, top not seen",70,9', { wayUp: "overturned" }],
  ["type,dip,dipdir", "Fault with slickenlines,70,9", { typeId: "fault", dipAmount: 70 }],
  ["type,fault type,dip,dipdir", "fault,thrust,20,9", { typeId: "fault", sense: "reverse" }],
  ["structure,TYPE,STRUC_TYPE,dip,dipdir", "IS,ST,L,20,9", { plunge: 20, trend: 9 }],
  ["SCAN_DATE,MEAS_DATE", "20080615,19920908", { observedAt: "1992-09-08T00:00:00.000Z" }],
  ["scan date,visit date", "2008-06-15,1992-09-08", { observedAt: undefined }],
  ["unit", "?", { formationId: undefined }],
  ["type,dip,dipdir", "cross-bedding,8,9", { typeId: "other" }],
  [
    "type,dip,dipdir",
    "Thrust fault (inferred),8,9",
    { typeId: "fault", sense: "reverse", certainty: "inferred" },
  ],
  [
    "lineationType,plunge,plungeAzimuth",
    "Mineral,8,40",
    { typeId: "other", plunge: 8, trend: 40, dipAmount: undefined, notes: "Type: Mineral" },
  ],
  [
    "Type,Structure,strike,dip",
    "L,F2,215,9",
    { typeId: "other", trend: 215, plunge: 9, dipAmount: undefined },
  ],
])("under %p, %p is read rightly", async (header, row, record) => {
  const { records } = await importAtOnePlace(header, [row], {
    isRightHandRule: true,
    isRakeFromStrike: true,
  });
  expect(records).toMatchObject([record]);
});

test.each([
  ["younging", ["+", "-", ""], ["upright", "overturned", undefined]],
  ["way up", ["inverted", "-"], ["overturned", undefined]],
  ["facing direction", ["0"], [undefined]],
  ["Upright", ["yes", "no"], ["upright", "overturned"]],
  ["Overturned (Y/N)", ["Y", "N"], ["overturned", undefined]],
  ["Not overturned", ["Y"], [undefined]],
  ["facing", ["E", "west"], ["upright", "overturned"]],
  ["polarity", ["normal", "0"], [undefined, "overturned"]],
  ["attitude", ['"overturned, steep"', "inclined"], ["overturned", undefined]],
  [
    "notes",
    ["Beds overturned.", "not overturned", "overturned fold nearby"],
    ["overturned", undefined, undefined],
  ],
])("way up is read from %p: %j", async (header, cells, wayUps) => {
  const { records } = await importAtOnePlace(
    `dip,dipdir,${header}`,
    cells.map((cell) => `70,90,${cell}`),
  );
  expect(records.map(({ wayUp }) => wayUp)).toEqual(wayUps);
});

test("magnetic polarity is no way up, and a denied overturning is none", async () => {
  const { records, warnings } = await importAtOnePlace("type,dip,dipdir,dir_polarity", [
    "bedding,30,180,n",
    "bedding_not_overturned,30,180,r",
  ]);
  expect(records.map(({ wayUp }) => wayUp)).toEqual([undefined, undefined]);
  expect(warnings).toEqual([]);
});

test("among rakes that name their end, a bare number is listed", async () => {
  const { records, warnings } = await importAtOnePlace(
    "strike,dip,rake",
    ["80E", "70W", "60W", "90", "132"].map((rake) => `090,60S,${rake}`),
    { typeIdForAll: "fault", isRakeFromStrike: true },
  );
  expect(records.map(({ rake }) => rake)).toEqual([80, 110, 120, 90, undefined]);
  expect(warnings).toEqual([expect.stringMatching(/^Row 5 .*must name its end.*found 132/)]);
});

test("a rake is stored from the right-hand end, and a line that repeats it is not noted", async () => {
  const { records, warnings } = await importAtOnePlace(
    "strike,dip,rake,sense,trend,plunge",
    [
      "030,60SE,45,Normal,57,38",
      "210,60SE,45,left-lateral,,",
      "030,60SE,45 SW,,,",
      "030,60SE,-90,,,",
      "030,60SE,,,57,38",
    ],
    { typeIdForAll: "fault", isRakeFromStrike: true },
  );
  expect(records.map(({ rake, sense, notes, trend }) => ({ rake, sense, notes, trend }))).toEqual([
    { rake: 45, sense: "normal" },
    { rake: 135, sense: "sinistral" },
    { rake: 135 },
    { notes: "Rake: -90" },
    { notes: "Trend: 57\nPlunge: 38" },
  ]);
  expect(warnings).toEqual([
    "Row 4 (line 5): Rake must be 0–180, found -90. It is kept in the notes",
  ]);
});

test.each([
  ["WKT", ["POINT (8.1 46.1)"], {}, [46.1, 8.1]],
  ["Lat (°S),Long (°W)", ["33.5,70.25"], {}, [-33.5, -70.25]],
  ["lat,lonW", ["36.1,-111.8"], {}, [36.1, -111.8]],
  ["lat (N/S),lon (E/W)", ["36.1,11.8"], {}, [36.1, 11.8]],
  ["lat_s,lat_n,lon_w,lon_e", ["46.1,46.2,8.1,8.2"], {}, [46.1, 8.1]],
  ["lat,N/S,lon,E/W", ["33.5,S,70.25,W"], {}, [-33.5, -70.25]],
  ["lat,lon,aspect", ["33.5,70.25,W"], {}, [33.5, 70.25]],
  ["lat_deg,lat_min,lat_sec,lon_deg,lon_min", ["-33,30,36,70,15.6"], {}, [-33.51, 70.26]],
  ["lat/lon", ["46°06′N 8°06′W"], {}, [46.1, -8.1]],
  ["shape", ["Point Z (8.1 46.1 900)"], {}, [46.1, 8.1]],
  ["lat,lon", ["40.3,250.5", "40.2,250.4"], {}, [40.3, -109.5]],
  ["easting,northing,zone", ["456220.694,4228123.946,12 north"], {}, [38.2, -111.5]],
  [
    "easting,northing,zone",
    ['"456,220.694","4,228,123.946",12S'],
    { utmZone: "12 north" },
    [38.2, -111.5],
  ],
  ["X,Y", ["524492.131,5250246.288"], { utmZone: "55 south" }, [-42.9, 147.3]],
])("%p as %j gives its place", async (header, rows, answers, [lat, lon]) => {
  const { records } = await importRecords(
    [header, ...rows]
      .map((line, index) => `${line},${index ? "joint,1,2" : "type,dip,dipdir"}`)
      .join("\n"),
    answers,
  );
  expect(records[0]).toMatchObject({ lat: expect.closeTo(lat, 7), lon: expect.closeTo(lon, 7) });
});

test("a word becomes a type with a fitting symbol, while there is room", async () => {
  const text = `lat,lon,type,dip,dipdir,plunge,trend\n${["slaty cleavage,70,9,,", "Fold axis,,,20,9", "Mineral,,,20,9", "Shear band,70,9,,", "Spring,,,,", "Vein,70,9,,"].map((row) => `1,2,${row}`).join("\n")}`;
  const { unknownTypes, context } = await preview(text);
  let choices = {};
  for (const unknown of unknownTypes) {
    const type = newTypeFor(unknown, choices, context);
    choices = withTypeForWord(choices, unknown.word, type?.id, type);
  }
  const { types, records } = await importRecords(text, choices);
  expect(types.map(({ name, symbol }) => `${name}: ${symbol}`)).toEqual([
    "Slaty cleavage: cleavage",
    "Fold axis: hinge",
    "Mineral: lineation",
    "Shear band: lettered",
    "Spring: dot",
  ]);
  expect(records.map(({ typeId }) => typeId)).toEqual([...types.map(({ id }) => id), "other"]);
});

test("notes past the limit skip their row, and errors quote little", async () => {
  const { errors } = await importAtOnePlace("notes,unit", [
    `${"x".repeat(20_001)},`,
    `,e${"\u0301".repeat(50_000)}`,
  ]);
  expect(errors[0]).toBe("Row 1 (line 2): Notes must be at most 20,000 characters, not 20,001");
  expect(errors[1]).toMatch(/^Row 2 .*at most 500 characters, found .{40}$/);
});
