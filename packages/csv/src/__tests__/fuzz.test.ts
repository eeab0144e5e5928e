import { expect, test } from "@jest/globals";
import {
  BUILT_IN_TYPES,
  parseWrittenNumber,
  recordProblems,
  tidyRecord,
  typeById,
} from "@outcrop/geology";
import { parseBearing } from "@outcrop/geology/bearings";
import * as fc from "fast-check";
import { compareWithArea, planRecordImport, previewOf } from "..";
import { readDate } from "../import/records/dates";
import { preview } from "./support/importing";

const PIECES = [
  ...`0123456789.,;:-+/ "'\n\r\t\0°NSEWTe３`,
  "30",
  "2026",
  "Jun",
  "N/A",
  "POINT (",
  ")",
];
const noise = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 });
const COLUMNS = {
  id: ["1", "2", "3", "4", ""],
  name: ["A", "B", ""],
  type: ["bedding", "Normal fault", "overturned", "Fold axis", "contact", ""],
  strike: ["30", "N40W", ""],
  rake: ["45", "30 NE", "-90", ""],
  sense: ["dextral", ""],
  younging: ["+", "-", "SE"],
  date: ["03/06/2026", "46176", "2026-06-03T09:00:00+02:00", ""],
  time: ["0930", "9-5"],
  elevation: ["1500", "-9999"],
  notes: ["overturned", ""],
  weather: ["wet", '"'],
};

test("whatever a file holds, it is refused by name or every row is accounted for, validly and once", async () => {
  const cellOf = (values) =>
    fc.oneof(
      { arbitrary: fc.constantFrom(...values), weight: 12 },
      { arbitrary: noise, weight: 1 },
    );
  const file = fc.subarray(Object.entries(COLUMNS)).chain((chosen) => {
    const columns = [
      ["lat", ["1", "2.5"]],
      ["lon", ["2"]],
      ["dip", ["0", "60", "90"]],
      ["dipdir", ["120", "360"]],
      ...chosen,
    ];
    const rows = fc.array(fc.tuple(...columns.map(([, values]) => cellOf(values))), {
      minLength: 1,
      maxLength: 6,
    });
    return rows.map((cells) => [columns.map(([name]) => name), ...cells].join("\n"));
  });
  const answers = { typeIdForAll: "fault", dateOrder: "day-first" };
  let recordCount = 0;

  await fc.assert(
    fc.asyncProperty(file, async (text) => {
      const read = await preview(text, answers).catch((error) =>
        expect(error.message).toMatch(/^Line \d+ opens a quotation mark/),
      );
      if (!read) return;
      expect(read.records.length + read.errors.length).toBe(read.table.rows.length);
      expect([previewOf(read), ...read.errors, ...read.warnings].join()).not.toMatch(
        /undefined|NaN/,
      );
      const { records } = planRecordImport(read, await compareWithArea(read), "mine");
      for (const record of records) {
        const type = typeById(BUILT_IN_TYPES, record.typeId);
        expect(recordProblems(record, type)).toEqual({});
        expect(tidyRecord(record, type)).toBe(record);
      }
      const again = await compareWithArea(await preview(text, { ...answers, into: { records } }));
      expect(again).toMatchObject({ added: [], differing: [] });
      recordCount += records.length;
    }),
    { seed: 15, numRuns: 250 },
  );
  expect(recordCount).toBeGreaterThan(250);
});

test("no text makes a reader give an infinite number or an impossible time", () => {
  fc.assert(
    fc.property(noise, noise, (text, more) => {
      for (const value of [parseWrittenNumber(text), parseBearing(text)])
        expect(Math.abs(value)).not.toBe(Infinity);
      const { observedAt = "2026", utcOffsetMinutes = 0 } =
        readDate(text + more, "day-first") ?? {};
      expect(observedAt).toMatch(/^(?:18|19|2[012])/);
      expect(Math.abs(utcOffsetMinutes)).toBeLessThanOrEqual(14 * 60);
      const dated = readDate("2026-06-03", undefined, text.trim());
      expect(
        Date.parse(dated.observedAt) +
          (dated.utcOffsetMinutes ?? 0) * 60_000 -
          Date.UTC(2026, 5, 3),
      ).toBeLessThan(86_400_000);
    }),
    { seed: 16, numRuns: 1000 },
  );
});
