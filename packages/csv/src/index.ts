export { exportStem, photoFileNames } from "./export/file-names";
export { formationsCsv, needsDetailColumns, recordsCsv } from "./export/tables";
export {
  FORMATION_TARGETS,
  guessColumns,
  looksLikeFormations,
  RECORD_TARGETS,
  type ColumnMap,
  type Target,
} from "./import/columns";
export type { DateOrder } from "./import/dates";
export { formationColumnsProblem, planFormationImport } from "./import/formation-import";
export { cutToFit, type ImportContext, type ImportPlan } from "./import/import-plan";
export type { RecordChoices } from "./import/record-choices";
export { readRecords, type DuplicateChoice, type ReadRecords } from "./import/record-import";
export { openQuestion, surveyRecords, type RecordSurvey } from "./import/record-survey";
export { cellAt, readSheet, type Sheet } from "./import/sheet";
export { CSV_LIMITS, refusePastLimit } from "./limits";
