import type { ObservedTime } from "../entities";
import { clockOf, formatDay, observedTimeOf } from "../time";

/** The date at the outcrop, `2027-06-14`. Empty with no time. */
export function dayOf(time: ObservedTime): string {
  return clockOf(time)?.slice(0, 10) ?? "";
}

/** A day from `dayOf`, in words. */
export function formatDayOrToday(day: string, now: Date): string {
  if (day === "") return "No date";
  return day === dayOf(observedTimeOf(now)) ? "Today" : formatDay({ observedAt: day });
}
