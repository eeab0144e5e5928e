export { exportStem, photoFileNames } from "./export/file-names";
export { formationsCsv, needsDetailColumns, recordsCsv } from "./export/tables";
export {
  guessFormationColumns,
  guessRecordColumns,
  looksLikeFormations,
  looksLikeRecords,
} from "./import/columns/guess-columns";
export {
  FORMATION_TARGETS,
  RECORD_TARGETS,
  withColumn,
  type ColumnMap,
  type FormationTarget,
  type RecordTarget,
  type Target,
} from "./import/columns/targets";
export { planFormationImport } from "./import/formations/formation-import";
export type { ImportContext, ImportPlan, ImportReport } from "./import/import-plan";
export { READING_ORDERS, type ReadingOrder } from "./import/records/angles";
export { OVERTURNED_BEDDING_ID, type RecordChoices } from "./import/records/choices";
export { newTypeFor, withTypeForWord } from "./import/records/new-types";
export type { PickedPhoto, PickedPhotos } from "./import/records/photos";
export {
  compareWithArea,
  countElsewhere,
  keptByBoth,
  planRecordImport,
} from "./import/records/plan-records";
export { previewOf, questionsAbout, type Question } from "./import/records/questions";
export { readRecords, type ReadRecords } from "./import/records/read-records";
export type { RecordsFile } from "./import/records/record-reader";
export type { UnknownType } from "./import/records/row-types";
export {
  leftOutSentence,
  spareColumnsOf,
  type ColumnChoices,
  type SpareColumn,
} from "./import/spare-columns";
export { CSV_LIMITS, refusePastLimit } from "./limits";
export { HEADER_WITHIN_ROWS } from "./table/find-header";
export { readTable } from "./table/read-table";
export { cellAt, columnName, rowText, tableOf, type Table } from "./table/table";
export { cutToFit, quoted } from "./text/words";
