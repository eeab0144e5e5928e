export type { FileStore } from "../files/file-store";
export { createMemoryFiles } from "../files/memory-files";
export { createFileRepository, createMemoryRepository } from "./file-repository";
export type * from "./repository";
export { bareName } from "./upgrade";
