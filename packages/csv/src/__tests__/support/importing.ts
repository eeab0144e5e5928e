import { BUILT_IN_TYPES } from "@outcrop/geology";
import {
  FORMATION_TARGETS,
  guessColumns,
  openQuestion,
  planFormationImport,
  readRecords,
  readSheet,
  RECORD_TARGETS,
  surveyRecords,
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

export const sheetOf = (text) => readSheet(new Uint8Array(Buffer.from(text)));

/** Goes through the steps as the screen does, and throws whatever the screen would ask. */
export async function importRecords(text, { onDuplicate = "skip", into, ...answers } = {}) {
  const sheet = await sheetOf(text);
  const context = contextWith(into);
  const columns = { ...guessColumns(sheet.header, RECORD_TARGETS), ...answers.columns };
  const survey = await surveyRecords(sheet, columns, context);
  const choices = { dateOrder: survey.dateOrder, ...answers, columns };
  const question = openQuestion(survey, choices);
  if (question) throw new Error(question);
  const read = await readRecords(sheet, choices, context);
  return { ...read, ...read.plan(onDuplicate) };
}

export async function importFormations(text, into) {
  const sheet = await sheetOf(text);
  return planFormationImport(
    sheet,
    guessColumns(sheet.header, FORMATION_TARGETS),
    contextWith(into),
  );
}
