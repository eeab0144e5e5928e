export type { FileAddress, FileStore } from "../files/file-store";
export { createMemoryFiles } from "../files/memory-files";
export { createFileRepository, createMemoryRepository } from "./file-repository";
export { isSafeName } from "./format/paths";
export { areaSchema, formationSchema, recordSchema, recordTypeSchema } from "./format/schemas";
export { bareName } from "./format/upgrade";
export { refuseIfInUse } from "./in-use";
export { DAYS_KEPT } from "./recently-deleted";
export type * from "./repository";
