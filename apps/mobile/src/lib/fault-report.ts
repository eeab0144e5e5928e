import { countOf, shortListOf } from "@outcrop/geology";
import type { FileFault } from "@outcrop/mobile/storage";

const MOST_NAMES = 3;

/** What to tell the user about the files that could not be used. The gravest kind speaks. */
export function faultReportOf(faults: readonly FileFault[]): string | undefined {
  const [first] = faults;
  if (!first) return undefined;
  if (faults.some(({ kind }) => kind === "newer")) {
    return "Part of the notebook was saved by a newer version of the app. It cannot be shown or changed until you update.";
  }
  if (faults.some(({ kind }) => kind === "unread")) {
    return "The device would not read part of the notebook, so some of it is not shown. Nothing was changed. Close the app and open it again.";
  }
  const names = [...new Set(faults.flatMap((fault) => fault.names ?? []))];
  const touched = names.length > 0 ? shortListOf(names, MOST_NAMES) : "something";
  return `${countOf(faults.length, "file")} could not be read whole, so ${touched} may be wrong or missing. The rest is open, and nothing was overwritten. See ${first.path}`;
}
