export { deliver } from "./deliver";
export {
  exportFiles,
  type ExportOutcome,
  type FilesToExport,
  type PhotoFile,
} from "./export-files";
export type { Folder, ReadableFile, ReadableFolder } from "./folder";
export type { CopiedFile, Delivery, TextFile } from "./outgoing-files";
export { pickFile, pickFiles, type PickedFile } from "./pick-file";
export { pickFolderToRead, pickFolderToWrite, reopenFolder } from "./pick-folder";
