export { exportFiles, type ExportOutcome } from "./export-files";
export type { Folder } from "./folder";
export { pickFile, pickFiles, type PickedFile } from "./pick-file";
export { pickFolderToRead, pickFolderToWrite, reopenFolder } from "./pick-folder";
