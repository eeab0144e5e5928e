import type { ObservedTime } from "../entities";
import { clockOf, formatDay, observedTimeOf } from "../time";

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** By days since 1970. Writing a date out for each record would be most of a filter's cost. */
const dayCache = new Map<number, string>();

/** The date at the outcrop, `2027-06-14`. Empty with no time. */
export function dayOf(time: ObservedTime): string {
  const { observedAt, utcOffsetMinutes = 0 } = time;
  if (observedAt === undefined) return "";
  const number = Math.floor(
    (Date.parse(observedAt) + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY,
  );
  let day = dayCache.get(number);
  if (day === undefined) dayCache.set(number, (day = clockOf(time)!.slice(0, 10)));
  return day;
}

export function currentDay(): string {
  return dayOf(observedTimeOf(new Date()));
}

/** A day from `dayOf`, in words. */
export function formatDayOrToday(day: string, today: string): string {
  if (day === "") return "No date";
  return day === today ? "Today" : formatDay({ observedAt: day });
}
