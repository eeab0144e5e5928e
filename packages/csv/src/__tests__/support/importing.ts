import { BUILT_IN_TYPES } from "@outcrop/geology";
import {
  compareWithArea,
  guessFormationColumns,
  guessRecordColumns,
  planFormationImport,
  planRecordImport,
  questionsAbout,
  readRecords,
  readTable,
} from "../..";

let lastId = 0;

export const contextWith = (more) => ({
  area: { id: "ridge", name: "North Ridge" },
  formations: [],
  records: [],
  types: BUILT_IN_TYPES,
  newId: () => `new${++lastId}`,
  now: "2027-06-14T15:05:00.000Z",
  ...more,
});

export const tableFrom = (text) => readTable(new Uint8Array(Buffer.from(text)));

/** What the preview knows. `asked` lists the questions that are still open. */
export async function preview(text, { into, photos, ...answers } = {}) {
  const table = await tableFrom(text);
  const context = contextWith(into);
  const columns = { ...guessRecordColumns(table, context.types), ...answers.columns };
  const file = { name: "field.csv", table, photos };
  const read = await readRecords(file, { ...answers, columns }, context);
  return { ...read, asked: questionsAbout(read).filter(({ isAnswered }) => !isAnswered) };
}

/** Goes through the steps as the screen does, and throws whatever the screen would ask. */
export async function importRecords(text, { choice = "mine", ...answers } = {}) {
  const read = await preview(text, answers);
  if (read.asked.length > 0) throw new Error(read.asked[0].prompt);
  const comparison = await compareWithArea(read);
  const { report, ...plan } = planRecordImport(read, comparison, choice);
  return { ...plan, ...report, comparison };
}

/** Imports rows that all lie at one place, and are beds unless they say otherwise. */
export function importAtOnePlace(header, rows, answers) {
  return importRecords([`lat,lon,${header}`, ...rows.map((row) => `1,2,${row}`)].join("\n"), {
    typeIdForAll: "bedding",
    isWithoutAngles: true,
    ...answers,
  });
}

export async function importFormations(text, into, keptColumns) {
  const table = await tableFrom(text);
  const choices = { columns: guessFormationColumns(table), keptColumns };
  const plan = await planFormationImport(table, choices, contextWith(into));
  return { ...plan, ...plan.report };
}
