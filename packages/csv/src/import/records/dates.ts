import {
  MONTH_NAMES,
  observedTimeFromClock,
  parseTypedNumber,
  withPlainDigits,
  type ObservedTime,
} from "@outcrop/geology";

export type DateOrder = "day-first" | "month-first";

interface DateReading extends ObservedTime {
  /** Some or all of the time could not be read. The date stands. */
  readonly hasOddTime?: boolean;
}

const MS_PER_DAY = 86_400_000;
const LONGEST_DATE = 60;
const MOST_OFFSET_MINUTES = 14 * 60;
/** Programs write year 1 or 9999 for "no date". */
const YEARS = { first: 1800, last: 2200 };
/** Day 0 of a spreadsheet, which is also its "no date". */
const SERIAL_ZERO_MS = Date.UTC(1899, 11, 30);
const MONTH_KEYS = MONTH_NAMES.map((name) => name.toLowerCase());

/** Our own spelling, which is the one that `Date.parse` must read alike on every engine. */
const ISO =
  /^(?:19|20)\d\d-(?!02-[23][09]|..-31)\d\d-\d\dT(?:[01]\d|2[0-3]):\d\d:\d\d[+-](?:0\d|1[0-3]):\d\d$/;
/** Five digits from 1954 to 2064, and the part of the day. */
const SERIAL = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[ ,.]*/;
/** `Aug 7 17:17:38 2018` has its time before its year. */
const YEAR_LAST = /^([a-z]+ \d{1,2}) (\d{1,2}:.*) (\d{4})$/;
const PART = "(\\d+(?:st|nd|rd|th)?|[a-z]{3,})";
const DAY_THEN_REST = new RegExp(
  `^(?:${PART}[ ,./-]+${PART}[ ,./-]+(\\d+)(?![\\d:])|(\\d{4})(\\d\\d)(\\d\\d)(?!\\d)|(\\d\\d?)([a-z]{3})(\\d+))[ ,.t]*(?:at )?(.*)$`,
);
const CLOCK =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?::?(\d\d)(?:[.,]\d+)?)?|(?= ?[ap]\.?m)) ?(?:([ap])\.?m\.?)?(?![\d:.])(.*)$/;
const OFFSET = /^ ?(z|utc|gmt)? ?(?:([+-])(\d\d?):?([0-5]\d)?)?(?: \(.*\))?$/;

function plainOf(text: string): string {
  return withPlainDigits(text).toLowerCase().replace(/ +/g, " ");
}

function splitDate(text: string) {
  if (text.length > LONGEST_DATE) return undefined;
  const plain = plainOf(text).replace(WEEKDAY, "").replace(YEAR_LAST, "$1 $3 $2");
  const groups = DAY_THEN_REST.exec(plain)?.slice(1);
  return groups && { rest: groups.pop() ?? "", parts: groups.filter(Boolean) };
}

function monthNamed(word: string): number {
  return MONTH_KEYS.indexOf(word.slice(0, 3)) + 1;
}

/** As in POSIX, 69 to 99 are of the 1900s. */
function fullYear(digits: string): number {
  if (digits.length !== 2) return digits.length === 4 ? Number(digits) : NaN;
  return Number(digits) + (Number(digits) < 69 ? 2000 : 1900);
}

function midnightOf(year: number, month: number, day: number): number {
  const ms = Date.UTC(year, month - 1, day);
  const isInMonth = day >= 1 && (day <= 28 || ms < Date.UTC(year, month, 1));
  const isInYears = year >= YEARS.first && year <= YEARS.last && ms !== SERIAL_ZERO_MS;
  return isInMonth && isInYears && month >= 1 && month <= 12 ? ms : NaN;
}

function midnightMs([a = "", b = "", c = ""]: readonly string[], order: DateOrder): number {
  const isMonthFirst = monthNamed(a) > 0 || (monthNamed(b) === 0 && order === "month-first");
  const [day, month, year] = /^\d{4}/.test(a) ? [c, b, a] : isMonthFirst ? [b, a, c] : [a, b, c];
  return midnightOf(fullYear(year), monthNamed(month) || Number(month), Number.parseInt(day, 10));
}

function orderOfParts(parts: readonly string[]): DateOrder | "either" | undefined {
  const [dayFirst, monthFirst] = [midnightMs(parts, "day-first"), midnightMs(parts, "month-first")];
  if (Object.is(dayFirst, monthFirst)) return undefined;
  if (Number.isNaN(monthFirst)) return "day-first";
  return Number.isNaN(dayFirst) ? "month-first" : "either";
}

/** What one date says about its column. `either` needs to know, and one that is no date says nothing. */
export function dateOrderOf(text: string): DateOrder | "either" | undefined {
  const parts = text[4] === "-" && text[7] === "-" ? undefined : splitDate(text)?.parts;
  return parts && orderOfParts(parts);
}

function offsetMinutes(sign: string | undefined, hours = "0", minutes = "0"): number {
  const size = Number(hours) * 60 + Number(minutes);
  return sign === "-" ? 0 - size : size;
}

interface Clock {
  readonly ms: number;
  readonly utcOffsetMinutes?: number;
  readonly isOdd?: boolean;
}

const ODD_CLOCK: Clock = { ms: 0, isOdd: true };
const toSecond = (days: number) => Math.round((days * MS_PER_DAY) / 1000) * 1000;

/** `14:30`, `2:30 pm`, `0930`, `9.30`, `14:30:05 +0545`, or a spreadsheet's part of a day. */
function readClock(plain: string, followsT: boolean): Clock {
  if (plain === "") return { ms: 0 };
  if (/^0[.,](?:\d|\d{3,}|[27]5)$/.test(plain))
    return { ms: toSecond(parseTypedNumber(plain) ?? 0) };
  const [, hourText, minute = "0", second, half, rest = ""] = CLOCK.exec(plain) ?? [];
  const hour = Number(hourText);
  if (!(hour <= (half ? 12 : 23)) || Number(minute) > 59 || Number(second) > 59) return ODD_CLOCK;
  const hour24 = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  const ms = ((hour24 * 60 + Number(minute)) * 60 + Number(second ?? 0)) * 1000;

  const offset = OFFSET.exec(rest);
  // A zone's letters, as in `14:30 MDT`, mean different offsets round the world.
  if (!offset) return /^ ?[a-z]{2,5}$/.test(rest) ? { ms, isOdd: true } : ODD_CLOCK;
  const [, utc, sign, hours, minutes] = offset;
  const utcOffsetMinutes = utc || sign ? offsetMinutes(sign, hours, minutes) : undefined;
  const isSpan = sign === "-" && !utc && second === undefined && !followsT;
  const isTooFar = Math.abs(utcOffsetMinutes ?? 0) > MOST_OFFSET_MINUTES;
  return isSpan || isTooFar ? ODD_CLOCK : { ms, utcOffsetMinutes };
}

function timeAt(dayMs: number, { ms, utcOffsetMinutes, isOdd }: Clock): DateReading | undefined {
  if (Number.isNaN(dayMs)) return undefined;
  const time = observedTimeFromClock(dayMs + ms, utcOffsetMinutes);
  return isOdd ? { ...time, hasOddTime: true } : time;
}

/**
 * Reads a date, with or without a time, as files spell them: ISO 8601, `24/05/2026`, `19890818`,
 * `46176`, `10-JUN-16 10:45:17AM`, `Tue Aug  7 17:17:38 2018`. `Date.parse` is no use for these,
 * as each engine reads them differently. `order` counts only for a date that fits both.
 */
export function readDate(
  text: string,
  order: DateOrder | undefined,
  timeText = "",
): DateReading | undefined {
  // It comes 100,000 times in a file. Only the days that some months lack need the search below.
  const isoMs = timeText === "" && ISO.test(text) ? Date.parse(text) : NaN;
  if (!Number.isNaN(isoMs)) {
    const utcOffsetMinutes = offsetMinutes(text[19], text.slice(20, 22), text.slice(23));
    return { observedAt: new Date(isoMs).toISOString(), utcOffsetMinutes };
  }
  const apart = timeText.length > LONGEST_DATE ? ODD_CLOCK : readClock(plainOf(timeText), false);
  // A time in a column of its own counts where the date's cell has none, or only midnight.
  const clockBeside = (own: Clock): Clock => {
    if (timeText === "") return own;
    if (own.ms === 0 && !own.isOdd) return apart;
    return Math.abs(own.ms - apart.ms) < 60_000 ? own : { ...own, isOdd: true };
  };
  if (SERIAL.test(text)) {
    const days = parseTypedNumber(text) ?? NaN;
    const dayMs = SERIAL_ZERO_MS + Math.floor(days) * MS_PER_DAY;
    return timeAt(dayMs, clockBeside({ ms: toSecond(days % 1) }));
  }
  const { parts, rest } = splitDate(text) ?? {};
  if (!parts) return undefined;
  const ownOrder = orderOfParts(parts);
  const dayMs = midnightMs(parts, (ownOrder === "either" ? order : ownOrder) ?? "day-first");
  return timeAt(dayMs, clockBeside(readClock(rest ?? "", /\dT\d/.test(text))));
}
