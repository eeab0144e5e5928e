import { shortListOf } from "@outcrop/geology";
import { CSV_LIMITS } from "../limits";

const LONGEST_QUOTED = 40;
const MOST_LISTED = 12;

/** Cuts text to fit, with an ellipsis, and never through the middle of a character. */
export function cutToFit(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trimEnd()}…`;
}

/** A file's text as a message quotes it: short, and on one line. */
export function quoted(text: string): string {
  return cutToFit(text, LONGEST_QUOTED).replace(/\s+/g, " ");
}

export function withFound(problem: string, cell: string): string {
  return `${problem}, found ${quoted(cell) || "nothing"}`;
}

/** For a message, with each name cut short. */
export function listOf(names: readonly string[]): string {
  return shortListOf(names, MOST_LISTED, quoted);
}

/** Adds those lines of `more` that the text does not have yet. */
export function withNewLines(
  text: string | undefined,
  more: string | undefined,
): string | undefined {
  if (!text || !more) return more || text;
  const known = new Set(text.split("\n"));
  return [text, ...more.split("\n").filter((line) => !known.has(line))].join("\n");
}

/** `dipAzimuth_2 (°)` has the words `dip`, `azimuth` and `2`. */
export function wordsOf(text: string): string[] {
  const spaced = text
    .slice(0, CSV_LIMITS.nameLength)
    .normalize("NFKC")
    .replace(/([a-z])([A-Z])/g, "$1 $2");
  return spaced.toLowerCase().match(/\p{L}+|\d+/gu) ?? [];
}

/** A file repeats a few words thousands of times, so each is looked up once. */
export function memoised<Value>(lookUp: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, lookUp(text));
    return known.get(text) as Value;
  };
}
