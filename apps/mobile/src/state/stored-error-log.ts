import { errorLog, errorLogSchema, restoreErrorLog } from "@outcrop/mobile/errors";
import { preference } from "./preferences";

const saved = preference("errors", errorLogSchema);

/** A failure to store the log is the one error that cannot go into it. */
function store(): void {
  void Promise.allSettled([saved.write(errorLog.getState().errors)]);
}

let keeping: Promise<void> | undefined;

/** Brings back the errors of earlier runs, and stores the log from now on. */
export function keepErrorLog(): Promise<void> {
  return (keeping ??= saved.read().then((earlier = []) => {
    errorLog.subscribe(store);
    if (earlier.length + errorLog.getState().errors.length > 0) restoreErrorLog(earlier);
  }));
}
