import type { Formation, Instant, MappingArea, OutcropRecord, RecordType } from "@outcrop/geology";

/** The area that a file is going into. */
export interface ImportContext {
  readonly area: Pick<MappingArea, "id" | "name">;
  readonly formations: readonly Formation[];
  readonly types: readonly RecordType[];
  readonly records: readonly OutcropRecord[];
  readonly newId: () => string;
  readonly now: Instant;
}

/** What to tell the user. Imported and skipped add up to the rows in the file. */
export interface ImportReport {
  readonly importedCount: number;
  readonly skippedCount: number;
  /** One for each row that is left out because something is wrong with it. */
  readonly errors: readonly string[];
  /** About rows that were not taken quite as they stood. */
  readonly warnings: readonly string[];
  /** Sentences about the file as a whole: what else it adds, and what is left out. */
  readonly remarks: readonly string[];
}

/** What an import would save. Making one changes nothing. */
export interface ImportPlan {
  readonly formations: readonly Formation[];
  readonly records: readonly OutcropRecord[];
  readonly types: readonly RecordType[];
  /** The name of the picked file for each new photo's `localUri`. */
  readonly photoSources?: ReadonlyMap<string, string>;
  readonly report: ImportReport;
}

/** Rows count from the first under the header, as in the preview. */
export function aboutRow(index: number, line: number, message: string): string {
  return `Row ${index + 1} (line ${line}): ${message}`;
}
