export { deliver } from "./deliver";
export type { CopiedFile, Delivery, TextFile } from "./outgoing-files";
export { pickFile } from "./pick-file";
