import { formatCount } from "@outcrop/geology";

export const CSV_LIMITS = { bytes: 50_000_000, rows: 100_000, columns: 500 } as const;

export function refusePastLimit(count: number, limit: keyof typeof CSV_LIMITS): void {
  if (count <= CSV_LIMITS[limit]) return;
  const most =
    limit === "bytes"
      ? `${CSV_LIMITS.bytes / 1e6} MB`
      : `${formatCount(CSV_LIMITS[limit])} ${limit}`;
  const advice =
    limit === "columns" ? "Remove those that you do not need." : "Split it and import each part.";
  throw new Error(`This file has more than ${most}. ${advice}`);
}
