/* Way up, sense, rake and the other details. One that the record cannot take goes to its notes. */
import {
  angleBetween,
  ATTRIBUTES,
  DETAIL_KEYS,
  isWithin,
  strikeOf,
  takesDetail,
  type AttributeKey,
  type RecordType,
} from "@outcrop/geology";
import { endToward, parseAngle, parseSide, splitSide } from "@outcrop/geology/bearings";
import { CSV_LIMITS } from "../../limits";
import { mostOf, sampleOf, type Table } from "../../table/table";
import { memoised, quoted, wordsOf } from "../../text/words";
import type { RecordColumns } from "../columns/targets";
import type { PlaneReading } from "./angles";
import type { CurrentRow } from "./current-row";
import { createWayUpCodes, NO, YES } from "./way-up-codes";

export type Values = { [Key in AttributeKey]?: string | number };

const SYNONYMS: readonly (readonly [RegExp, string])[] = [
  [/\b(?:thrust|inverse)\b/, "reverse"],
  [/\bright lateral\b/, "dextral"],
  [/\bleft lateral\b/, "sinistral"],
  [/\binverted\b|\bover turned\b|\bupside down\b/, "overturned"],
  [/\bright (?:way|side) up\b/, "upright"],
  [/\bunconformable\b/, "unconformity"],
];
const DOUBT =
  /\b(?:possibl[ey]|probabl[ey]|maybe|may|perhaps|or|if|unsure|not (?:sure|certain))\b|\?/i;
/** A denial reaches only through its own clause: `Overturned bedding, top not seen`. */
const DENIAL = /\b(?:not|no|non)\b/i;
const MENTIONS_WAY_UP = /overturned|inverted|upright|way.up/i;
/** A phrase that says nothing else: not `overturned fold nearby`. */
const STATES_WAY_UP =
  /(?:^|[,;.(])\s?(?:(?:beds?|bedding|strata)(?: is| are)?[ _-])?(overturned|inverted|upright|right.way.up)(?:[ _-](?:beds?|bedding|strata))?\s?(?:$|[,;.)])/i;

const flagsOverturned = (text: string) => YES.test(text) || /^(?:overturned|inverted)$/i.test(text);

/** The one choice that a text names, unless it doubts or denies it. */
function choiceIn(key: AttributeKey, text: string): string | undefined {
  const attribute = ATTRIBUTES[key];
  if (attribute.kind !== "choice" || DOUBT.test(text)) return undefined;
  const clauses = text.slice(0, CSV_LIMITS.nameLength).split(/[,;(]/);
  const affirmed = clauses
    .map((each) => wordsOf(each).join(" "))
    .filter((each) => !DENIAL.test(each));
  const words = SYNONYMS.reduce(
    (phrase, [pattern, choice]) => phrase.replace(pattern, choice),
    ` ${affirmed.join(" ")} `,
  );
  const named = attribute.choices.filter((choice) => words.includes(` ${choice} `));
  return named.length === 1 ? named[0] : undefined;
}

/** The details in a type cell: `overturned bedding`, `Normal fault, inferred`. */
export function detailsNamedIn(text: string): (readonly [AttributeKey, string])[] {
  return DETAIL_KEYS.flatMap((key) => {
    const choice = choiceIn(key, text);
    return choice ? [[key, choice] as const] : [];
  });
}

/** Ours is from the right-hand end. A file's is from its own strike, or from the end it names. */
function rakeOf(text: string, { dipDirection = 0, strike }: PlaneReading): number {
  const [angle = text, side] = splitSide(text) ?? [];
  const rake = parseAngle(angle) ?? NaN;
  const rightEnd = strikeOf(dipDirection);
  const from = side ? (endToward(rightEnd, parseSide(side) ?? NaN) ?? NaN) : (strike ?? rightEnd);
  if (Number.isNaN(from)) return NaN;
  return angleBetween(from, rightEnd) > 90 ? 180 - rake : rake;
}

/** `looseColumns` are those that fill nothing else, and the notes: any of them may give the way up. */
export function createDetailReader(
  table: Table,
  columns: RecordColumns,
  looseColumns: readonly number[],
) {
  const keys = DETAIL_KEYS.filter((key) => columns[key] !== undefined);
  const choiceReaders = new Map(keys.map((key) => [key, memoised((text) => choiceIn(key, text))]));
  const hasOtherSources = columns.overturned !== undefined || looseColumns.length > 0;
  const { wayUpOf, isMinus } = createWayUpCodes(table, columns.wayUp);
  // Among rakes such as `80E`, a bare number is by custom a trend. 0 and 90 need no end.
  const rakesNameEnds = mostOf(sampleOf(table, columns.rake), (text) => !!splitSide(text));
  const lacksEnd = (text: string) =>
    rakesNameEnds && !splitSide(text) && ![0, 90].includes(parseAngle(text) ?? NaN);

  function valueOf(key: AttributeKey, text: string, plane: PlaneReading) {
    const attribute = ATTRIBUTES[key];
    if (attribute.kind === "choice")
      return (
        choiceReaders.get(key)?.(text) ??
        (key === "wayUp" ? wayUpOf(text, plane.dipDirection) : undefined)
      );
    const angle = key === "rake" ? rakeOf(text, plane) : parseAngle(text);
    return isWithin(angle, 0, attribute.maxDeg) ? angle : undefined;
  }

  function textOf(row: CurrentRow, key: AttributeKey): string {
    if (key === "rake") return `${row.value(key)} ${row.value("rakeSide")}`.trim();
    return key === "wayUp" && isMinus(row.text(key)) ? "-" : row.value(key);
  }

  function readColumn(row: CurrentRow, key: AttributeKey, type: RecordType, plane: PlaneReading) {
    const attribute = ATTRIBUTES[key];
    const { label } = attribute;
    const text = textOf(row, key);
    if (!text) return undefined;
    const value = valueOf(key, text, plane);
    if (key === "rake" && lacksEnd(text))
      row.keepUnread(label, text, "Rake must name its end, as the others do");
    else if (value === undefined) {
      const allowed =
        attribute.kind === "angle" ? `0–${attribute.maxDeg}` : attribute.choices.join(" or ");
      row.keepUnread(label, text, `${label} must be ${allowed}`);
    } else if (!takesDetail(type, key, plane)) row.keep(label, text);
    else {
      // `Normal, 2 m of throw` says more than the choice.
      if (typeof value === "string" && /[ ,].*[ ,]/.test(text.slice(0, 80))) row.keep(label, text);
      return value;
    }
    row.unreadKeys.push(key);
    return undefined;
  }

  function wayUpElsewhere(row: CurrentRow, isTaken: boolean): string | undefined {
    const flag = row.value("overturned");
    const flagged = flagsOverturned(flag) ? "overturned" : /^upright$/i.test(flag) && "upright";
    if (flagged && isTaken) return flagged;
    if (flagged) row.keep("Overturned", flag);
    else if (flag && !NO.test(flag)) row.keepUnread("Overturned", flag);
    if (flag || !isTaken) return undefined;

    for (const column of looseColumns) {
      const text = row.cells[column] ?? "";
      if (!MENTIONS_WAY_UP.test(text)) continue;
      const [, stated] = STATES_WAY_UP.exec(text) ?? [];
      if (stated) return choiceIn("wayUp", stated);
      if (choiceIn("wayUp", text) === "overturned")
        row.warnings.push(`It was not marked overturned, but says: ${quoted(text.trim())}`);
    }
    return undefined;
  }

  /** Adds the row's details to `values`, which hold any that its type cell named. */
  return (row: CurrentRow, type: RecordType, plane: PlaneReading, values: Values): void => {
    if (keys.length === 0 && !hasOtherSources) return;
    for (const key of keys) {
      const value = readColumn(row, key, type, plane);
      if (value === undefined || value === values[key]) continue;
      if (values[key] === undefined) values[key] = value;
      else row.keepUnread(ATTRIBUTES[key].label, row.text(key), `The type says ${values[key]}`);
    }
    if (!hasOtherSources) return;
    const isTaken = takesDetail(type, "wayUp", plane);
    if (values.wayUp === "upright" && flagsOverturned(row.value("overturned")))
      row.keepUnread("Overturned", row.value("overturned"), "Way up says upright");
    values.wayUp ??= wayUpElsewhere(row, isTaken);
  };
}
