export {
  clearErrorLog,
  errorLog,
  errorLogSchema,
  logError,
  logging,
  restoreErrorLog,
  type LoggedError,
} from "./error-log";
export { FailedRead, readWithRetries } from "./failed-read";
export { isStorageFull } from "./storage-full";
