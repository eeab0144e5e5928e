import { forEachWithProgress, type ObservedTime, type OnProgress } from "@outcrop/geology";
import { cellAt, type Table } from "../../table/table";
import type { RecordColumns } from "../columns/targets";
import type { CurrentRow } from "./current-row";
import { dateOrderOf, readDate, type DateOrder } from "./dates";

interface DateSurvey {
  /** Set when the dates themselves settle it. */
  readonly dateOrder?: DateOrder;
  /** Set when they do not: one of the dates that could be read both ways. */
  readonly ambiguousDate?: string;
}

export async function surveyDates(
  table: Table,
  { date }: RecordColumns,
  onProgress: OnProgress | undefined,
): Promise<DateSurvey> {
  const examples = new Map<ReturnType<typeof dateOrderOf>, string>();
  await forEachWithProgress(date === undefined ? [] : table.rows, onProgress, (row) => {
    const text = cellAt(row, date);
    const order = dateOrderOf(text);
    if (order && !examples.has(order)) examples.set(order, text);
  });
  const orders = (["day-first", "month-first"] as const).filter((order) => examples.has(order));
  return orders.length === 1 ? { dateOrder: orders[0] } : { ambiguousDate: examples.get("either") };
}

/** From separate columns. Programs fill them with zeros when they have no date. */
function joinedDate(row: CurrentRow): string {
  const parts = [row.value("day"), row.value("month"), row.value("year")];
  const whole = parts.map((part) => part.replace(/\.0$/, ""));
  return whole.every((part) => part === "" || part === "0") ? "" : whole.join("/");
}

export function readTime(row: CurrentRow, order: DateOrder | undefined): ObservedTime | undefined {
  const inOneCell = row.value("date");
  const dateText = inOneCell || joinedDate(row);
  const timeText = row.value("timeOfDay");
  if (!dateText) return void row.keep("Time", timeText);
  const time = readDate(dateText, inOneCell ? order : "day-first", timeText);
  if (!time) {
    row.keepUnread("Date", `${dateText} ${timeText}`.trim());
    row.unreadKeys.push("observedAt", "utcOffsetMinutes");
  } else if (time.hasOddTime) {
    row.keepUnread("Time", timeText || dateText, "The date was read, but not all of the time");
  }
  return time;
}
