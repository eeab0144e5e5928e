import { MONTH_NAMES, observedTimeFromClock, type ObservedTime } from "@outcrop/geology";

export type DateOrder = "day-first" | "month-first";

const CLOCK =
  /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const DATE_PARTS = /^[ ,.]*(\w+)[ ,./-]+(\w+)[ ,./-]+(\w+)[ ,.]*$|^(\d{4})(\d\d)(\d\d) *$/;
const EITHER_ORDER = /^(\d{1,2})[ ,./-]+(\d{1,2})[ ,./-]+\d/;
const YEAR_FIRST = /^\d{4}/;
const LONGEST_DATE = 60;
const MONTH_KEYS = MONTH_NAMES.map((name) => name.toLowerCase());

function splitClock(text: string) {
  const plain = text.length > LONGEST_DATE ? "" : text.toLowerCase().replace(/\s+/g, " ");
  const clock = CLOCK.exec(plain);
  const day = clock ? plain.replace(clock[0], " ") : plain;
  return { clock, day: day.replace(WEEKDAY, "").replace(/^[ ,.]+/, "") };
}

function monthNamed(word: string): number {
  return MONTH_KEYS.indexOf(word.slice(0, 3)) + 1;
}

/** As in POSIX, 69 to 99 are of the 1900s. */
function fullYear(digits: string): number {
  if (digits.length !== 2) return digits.length === 4 ? Number(digits) : NaN;
  return Number(digits) + (Number(digits) < 69 ? 2000 : 1900);
}

function midnightMs(text: string, order: DateOrder | undefined): number {
  const [a = "", b = "", c = ""] = DATE_PARTS.exec(text)?.slice(1).filter(Boolean) ?? [];
  const isMonthFirst = monthNamed(a) > 0 || (monthNamed(b) === 0 && order === "month-first");
  const [dayText, monthText, yearText] = YEAR_FIRST.test(a)
    ? [c, b, a]
    : isMonthFirst
      ? [b, a, c]
      : [a, b, c];
  const month = (monthNamed(monthText) || Number(monthText)) - 1;
  const day = Number(dayText.replace(/(?:st|nd|rd|th)$/, ""));
  const date = new Date(Date.UTC(fullYear(yearText), month, day));
  return date.getUTCMonth() === month && date.getUTCDate() === day ? date.getTime() : NaN;
}

function sinceMidnightMs([, hourText, minute, second = "0", half]: RegExpExecArray): number {
  const hour = Number(hourText);
  if (hour > (half ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return NaN;
  const hour24 = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return ((hour24 * 60 + Number(minute)) * 60 + Number(second)) * 1000;
}

function offsetMinutesOf([, , , , , utc, sign, hours, minutes = "0"]: RegExpExecArray):
  number | undefined {
  if (!sign) return utc ? 0 : undefined;
  const size = Number(hours) * 60 + Number(minutes);
  return sign === "-" ? 0 - size : size;
}

/**
 * Reads a date, with or without a time, as files spell them: ISO 8601, `24/05/2026`, `19890818`,
 * `10-JUN-16 10:45:17AM`, `Tue Aug  7 17:17:38 2018`. `Date.parse` is no use for these, as each
 * engine reads them differently. Gives `undefined` for anything else.
 */
export function readDate(text: string, order: DateOrder | undefined): ObservedTime | undefined {
  const { clock, day } = splitClock(text);
  const clockMs = midnightMs(day, order) + (clock ? sinceMidnightMs(clock) : 0);
  return Number.isNaN(clockMs)
    ? undefined
    : observedTimeFromClock(clockMs, clock ? offsetMinutesOf(clock) : undefined);
}

/** What one date says about the order of its column. `either` is a date that needs to know. */
export function dateOrderOf(text: string): DateOrder | "either" | undefined {
  if (text === "" || YEAR_FIRST.test(text)) return undefined;
  const [first = 0, second = 0] =
    EITHER_ORDER.exec(splitClock(text).day)?.slice(1).map(Number) ?? [];
  if (first === second || Math.min(first, second) > 12) return undefined;
  if (first > 12) return "day-first";
  return second > 12 ? "month-first" : "either";
}
