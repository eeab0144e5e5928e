/* The numbers that a record can do without. One that cannot be read goes to the notes. */
import { isWithin, parseWrittenNumber } from "@outcrop/geology";
import type { CurrentRow } from "./current-row";

const AMOUNTS = {
  accuracy: { key: "accuracyM", label: "Accuracy", most: Infinity },
  // Surveys write −9999 or 99999 for "unknown".
  elevation: { key: "elevationM", label: "Elevation", most: 9000 },
  declination: { key: "declinationDeg", label: "Declination", most: 180 },
} as const;

/** `1,498` is 1498 in a row whose latitude has the other mark before its decimals. */
function withoutThousandsMark(text: string, row: CurrentRow): string {
  const mark = text.length > 4 && /^-?[1-9]([.,])\d{3} ?m?$/.exec(text)?.[1];
  return mark && row.text("lat").includes(mark === "," ? "." : ",") ? text.replace(mark, "") : text;
}

export function readAmount(row: CurrentRow, target: keyof typeof AMOUNTS): number | undefined {
  const cell = row.value(target);
  if (cell === "") return undefined;
  const text = withoutThousandsMark(cell, row);
  const plain = parseWrittenNumber(text);
  const value = Number.isNaN(plain) ? parseWrittenNumber(text.replace(/^±|m$/g, "")) : plain;
  const { key, label, most } = AMOUNTS[target];
  if (isWithin(value, -most, most)) return value;
  row.keepUnread(label, cell);
  row.unreadKeys.push(key);
  return undefined;
}
