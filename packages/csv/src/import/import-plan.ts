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

/** What an import would save, and what to tell the user about it. Making one changes nothing. */
export interface ImportPlan {
  readonly formations: readonly Formation[];
  readonly records: readonly OutcropRecord[];
  readonly importedCount: number;
  /** One for each row that is left out because something is wrong with it. */
  readonly errors: readonly string[];
  /** About rows that were not taken quite as they stood. */
  readonly warnings: readonly string[];
}

/** Rows count from the first under the header, as in the preview. */
export function aboutRow(index: number, line: number, message: string): string {
  return `Row ${index + 1} (line ${line}): ${message}`;
}

const LONGEST_QUOTED = 40;

/** Cuts text to fit, with an ellipsis, and never through the middle of a character. */
export function cutToFit(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trimEnd()}…`;
}

export function withFound(problem: string, cell: string): string {
  return `${problem}, found ${cutToFit(cell, LONGEST_QUOTED) || "nothing"}`;
}
