export { backUp, type BackupOutcome } from "./back-up";
export { photoName } from "./file-names";
export { mergeChangeOf, previewMerge, type MergePreview } from "./merge";
export { fitMergeTypes, type TypeQuestion } from "./merge-types";
export { describePhotos } from "./missing-photos";
export { RefusedBackup } from "./notebook-file";
export { findBackups, openBackup, type Backup, type FoundBackup } from "./open-backup";
export { planRestore, restore, type RestorePlan } from "./restore";
export type { BackupServices } from "./services";
