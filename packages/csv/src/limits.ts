import { formatCount } from "@outcrop/geology";

export const CSV_LIMITS = {
  bytes: 50_000_000,
  rows: 100_000,
  columns: 500,
  cellLength: 1_000_000,
  /** Of a header, a type or a formation. Comparing names is slow on very long runs of accents. */
  nameLength: 500,
} as const;

export function refusePastLimit(count: number, limit: "bytes" | "rows" | "columns"): void {
  if (count <= CSV_LIMITS[limit]) return;
  const most =
    limit === "bytes"
      ? `${CSV_LIMITS.bytes / 1e6} MB`
      : `${formatCount(CSV_LIMITS[limit])} ${limit}`;
  const advice =
    limit === "columns" ? "Remove those that you do not need." : "Split it and import each part.";
  throw new Error(`This file has more than ${most}. ${advice}`);
}

export function refuseLongCell(length: number, line: number): void {
  if (length <= CSV_LIMITS.cellLength) return;
  throw new Error(
    `Line ${line} has a cell of more than ${formatCount(CSV_LIMITS.cellLength)} characters. Shorten it, or look for a quotation mark that is not closed.`,
  );
}
