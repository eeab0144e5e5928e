import { expect, test } from "@jest/globals";
import { formatIsoTime } from "@outcrop/geology";
import * as fc from "fast-check";
import Papa from "papaparse";
import { readTable, tableOf } from "..";
import { readDate } from "../import/records/dates";
import { createRowReader } from "../text/row-reader";
import { tableFrom } from "./support/importing";

function cellsOf(text, separator = ",") {
  const read = createRowReader(text, separator);
  const rows = [];
  for (let row = read(); row; row = read()) rows.push(row.cells);
  return rows;
}

test("the parser reads what Papa Parse reads", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab ,;\t"\r\né岩'), maxLength: 6 });
  const dialect = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, { minLength: 2 }), { minLength: 1 }),
      dialect,
      (table, options) => {
        const text = Papa.unparse(table, options);
        expect(cellsOf(text, options.delimiter)).toEqual(Papa.parse(text, { ...options }).data);
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});

test("quotes as people type them are text", () => {
  expect(cellsOf('6" bed,"Big" crag, "a, b" ,')).toEqual([['6" bed', '"Big" crag', "a, b", ""]]);
});

test("each row knows its line, past titles, blank rows and cells of several lines", async () => {
  const { header, rows } = await tableFrom(
    'Day one, north side\n\nname;notes\nA;"two\r\nlines"\n;\nB;one\n',
  );
  expect([header, rows.map(({ line }) => line)]).toEqual([
    ["name", "notes"],
    [4, 7],
  ]);
});

test.each([
  ["an unclosed quote", 'name,notes\nA,fine\nB,"open\nC,lost\n', "Line 3 opens a quotation mark"],
  [
    "an unclosed quote before a closed one",
    'name,notes\nB,"open\nC,"a, b"\n',
    "Line 2 opens a quotation mark",
  ],
  ["Windows-1252 text", Buffer.from("name\nCauê", "latin1"), "CSV UTF-8"],
  ["UTF-16 text", Buffer.from("name\nA", "utf16le"), "CSV UTF-8"],
  ["a workbook", "PK\x03\x04rest", "workbook"],
  ["nothing", " \n\n", "empty"],
  ["only a header", "name,dip\n", "no rows"],
  ["no header", "A,1,2\nB,3,4", "no header"],
  [
    "a huge cell",
    `name,notes\nA,${"x".repeat(1_000_001)}`,
    "Line 2 has a cell of more than 1,000,000",
  ],
  ["a huge quoted cell", `name,notes\nA,"${"\n".repeat(1_000_001)}"`, "Line 2 has a cell"],
  ["too many rows", `name\n${"a\n".repeat(100_001)}`, "100,000 rows"],
  ["too many columns", `name${",a".repeat(500)}\nx`, "500 columns"],
  ["too many columns between semicolons", `name${";a".repeat(500)}\nx`, "500 columns"],
])("a file with %s is refused with the cause", async (_, content, cause) => {
  await expect(tableFrom(content)).rejects.toThrow(cause);
});

test("a file over 50 MB is refused", async () => {
  await expect(readTable(new Uint8Array(50_000_001))).rejects.toThrow("50 MB");
});

test.each([
  ["2027-06-14T09:05:00-06:00", "2027-06-14T09:05:00-06:00"],
  ["2027-06-14T09:05:00.250Z", "2027-06-14T09:05:00+00:00"],
  ["2027-06-14 09:05:00 +0545", "2027-06-14T09:05:00+05:45"],
  ["2016-05-20 16:30:32", "2016-05-20T16:30:32"],
  ["10-JUN-16 10:45:17AM", "2016-06-10T10:45:17"],
  ["Tue Aug  7 17:17:38 2018", "2018-08-07T17:17:38"],
  ["June 3rd, 2026 12:10 am", "2026-06-03T00:10:00"],
  ["1/15/04", "2004-01-15T00:00:00"],
  ["1/15/89 1:05 PM", "1989-01-15T13:05:00"],
  ["46176", "2026-06-03T00:00:00"],
  ["46176,604166667", "2026-06-03T14:30:00"],
  ["２０２６/０６/０３", "2026-06-03T00:00:00"],
  ["03JUN2026", "2026-06-03T00:00:00"],
  ["2026-06-03T09:00-07:00", "2026-06-03T09:00:00-07:00"],
  ["Wed Jun 03 2026 14:30:00 GMT-0600 (MDT)", "2026-06-03T14:30:00-06:00"],
  ["19890818", "1989-08-18T00:00:00"],
])("the date %p is %p", (text, iso) => {
  expect(formatIsoTime(readDate(text, "month-first"))).toBe(iso);
});

test.each(["2026-02-30", "0001-01-01", "1899-12-30", "09:00-17:00", "Tuesday", "2026", "10:45"])(
  "%p is not a date",
  (text) => {
    expect(readDate(text, "day-first")).toBeUndefined();
  },
);

test.each([
  ["2026-06-03", "0930", "09:30", undefined],
  ["2026-06-03", "9.30", "09:30", undefined],
  ["2026-06-03", "0.604166667", "14:30", undefined],
  ["2026-06-03 00:00:00", "2 pm", "14:00", undefined],
  ["2026-06-03", "14:30 MDT", "14:30", true],
  ["2026-06-03", "09:00-17:00", "00:00", true],
  ["2026-06-03 09:00-11:00", "", "00:00", true],
  ["2026-06-03 25:00", "", "00:00", true],
  ["2026-06-03", "after lunch", "00:00", true],
])("%p at %p keeps its date, at %s", (date, time, clock, hasOddTime) => {
  expect(readDate(date, undefined, time)).toEqual({
    observedAt: `2026-06-03T${clock}:00.000Z`,
    hasOddTime,
  });
});

test.each([
  ["words that it does not know", "Punkt;Breite;Kippung\nP1;47,10;\nP2;47,11;x\n", "Punkt"],
  ["a wide title", "Project,Ridge,By,Ann\nsite,lat,lon,dip\nA,1,2,3\n", "site"],
  [
    "facts about the survey",
    "Date,2026\nDeclination,9.8\n\nsite,lat,lon,dip,strike\nA,1,2,3,4\n",
    "site",
  ],
  ["only text", "Einheit;Farbe\nDakota;rot\nMancos;grau\n", "Einheit"],
])("the header is found in a file with %s", async (_, text, first) => {
  expect((await tableFrom(text)).header[0]).toBe(first);
});

test("the user can make another row the header", async () => {
  const { fileRows } = await tableFrom("Ort;Wert\nPunkt;Fallen\nP1;40\n");
  expect(await tableOf(fileRows, 1)).toMatchObject({
    header: ["Punkt", "Fallen"],
    rows: [{ line: 3 }],
  });
});

test("a few long rows can be cancelled between them", async () => {
  const bytes = new TextEncoder().encode(
    `name,notes\n${`A,"${"\n".repeat(200_000)}"\n`.repeat(3)}`,
  );
  const fractions = [];
  const cancel = (fraction) => Promise.reject(new Error(`Cancelled ${fractions.push(fraction)}`));
  await expect(readTable(bytes, cancel)).rejects.toThrow("Cancelled");
  expect(fractions[0]).toBeLessThan(0.5);
});
