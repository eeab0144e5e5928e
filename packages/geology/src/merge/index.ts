export { adoptRecords, matchFormations, type Adoption } from "./adopt";
export {
  compareRecords,
  type Comparison,
  type PartialSource,
  type RecordPair,
} from "./compare-records";
export { isCopyId, originalIdOf } from "./copy-ids";
export { differencesOf, type Difference, type Wording } from "./differences";
export { planMerge, type MergeChoice, type MergePlan, type PhotoCopy } from "./plan-merge";
export { VALUE_KEYS, type ValueKey } from "./record-values";
