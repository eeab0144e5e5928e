import type { Instant, ObservedTime } from "./entities";

const MS_PER_MINUTE = 60_000;

export const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const NO_TIME = "Not recorded";

/** A moment to the second, with the offset that this device's zone has at that moment. */
export function observedTimeOf(moment: Date): Required<ObservedTime> {
  return {
    observedAt: new Date(moment.getTime() - moment.getMilliseconds()).toISOString(),
    utcOffsetMinutes: 0 - Math.round(moment.getTimezoneOffset()),
  };
}

/** The time at which a clock set to that offset read `clockMs`, given as by `Date.UTC`. */
export function observedTimeFromClock(
  clockMs: number,
  utcOffsetMinutes: number | undefined,
): ObservedTime {
  const observedAt = new Date(clockMs - (utcOffsetMinutes ?? 0) * MS_PER_MINUTE).toISOString();
  return { observedAt, utcOffsetMinutes };
}

/** The time at which this device's own clock read `clockMs`, in summer time or out of it. */
function localTimeFromClock(clockMs: number): Required<ObservedTime> {
  // With no zone, a date and time is read as local.
  return observedTimeOf(new Date(new Date(clockMs).toISOString().slice(0, -1)));
}

/** The time set to another reading of its clock. One recorded in another zone keeps its offset. */
export function withClock(time: ObservedTime, clockMs: number): ObservedTime {
  const isLocal =
    time.observedAt === undefined ||
    time.utcOffsetMinutes === observedTimeOf(new Date(time.observedAt)).utcOffsetMinutes;
  return isLocal
    ? localTimeFromClock(clockMs)
    : observedTimeFromClock(clockMs, time.utcOffsetMinutes);
}

/** Now, or just after `earlier` if the clock has been set back since then. */
export function instantAfter(earlier: Instant | undefined): Instant {
  return new Date(Math.max(Date.now(), earlier ? Date.parse(earlier) + 1 : 0)).toISOString();
}

/** What the clock at the outcrop read, `2027-06-14T09:05:00`, wherever the tablet is now. */
export function clockOf({ observedAt, utcOffsetMinutes }: ObservedTime): string | undefined {
  if (observedAt === undefined || !utcOffsetMinutes) return observedAt?.slice(0, 19);
  const clockMs = Date.parse(observedAt) + utcOffsetMinutes * MS_PER_MINUTE;
  return new Date(clockMs).toISOString().slice(0, 19);
}

/** `-06:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const size = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(size / 60)).padStart(2, "0");
  return `${utcOffsetMinutes < 0 ? "-" : "+"}${hours}:${String(size % 60).padStart(2, "0")}`;
}

/** ISO 8601 in the offset it was recorded in: `2027-06-14T09:05:00-06:00`. Empty with no time. */
export function formatIsoTime(time: ObservedTime): string {
  const clock = clockOf(time);
  if (clock === undefined) return "";
  return time.utcOffsetMinutes === undefined
    ? clock
    : clock + formatUtcOffset(time.utcOffsetMinutes);
}

/** `14 Jun 2027`. */
export function formatDay(time: ObservedTime): string {
  const clock = clockOf(time);
  if (clock === undefined) return NO_TIME;
  const month = MONTH_NAMES[Number(clock.slice(5, 7)) - 1];
  return `${Number(clock.slice(8, 10))} ${month} ${clock.slice(0, 4)}`;
}

/** `09:05`. Empty with no time, and for an imported date that came without one. */
export function formatTimeOfDay(time: ObservedTime): string {
  const clock = clockOf(time) ?? "";
  return time.utcOffsetMinutes === undefined && clock.endsWith("T00:00:00")
    ? ""
    : clock.slice(11, 16);
}

/** `14 Jun 2027, 09:05`. */
export function formatDayAndTime(time: ObservedTime): string {
  return [formatDay(time), formatTimeOfDay(time)].filter(Boolean).join(", ");
}
