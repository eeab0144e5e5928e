/* What a header says by its words alone. */
import { FORMATION_COLUMNS } from "../../export/tables";
import { CSV_LIMITS } from "../../limits";
import { MAIN_COLUMNS } from "../../record-columns";
import { wordsOf } from "../../text/words";
import { FORMATION_TARGETS, RECORD_TARGETS, type Target } from "./targets";

/** They tell how a value is written, and not what it is. */
const UNITS = new Set(
  "deg degs degree degrees o dd decimal wgs 84 rhr true angle amount m metres meters".split(" "),
);
/** With one of these, a column is not the value as we take it: `dip_error`, `pole_lat`, `dip_rad`. */
const DISQUALIFIERS = new Set(
  "error err uncertainty sigma sd std precision accuracy quality confidence source method corr corrected min max range count apparent slip rate pole vgp paleo ft feet km rad radians gon grads percent not modified updated edited created entered".split(
    " ",
  ),
);
/** A shapefile cuts its headers to 10 characters, and older programs to 8. */
const SHORTEST_CUT_HEADER = 8;
const SHORTEST_CUT_NAME = 5;
const MOST_WORDS = 12;

/** Words that get run together with no capital to part them: `beddip`, `latdd`. */
const PREFIX = /^(?:bed(?:ding)?(?=dip|strike)|decimal)/i;
const SUFFIX = /(?:deg(?:rees)?|dd|wgs84|angle|amount)$/i;
const YES_OR_NO = /\(?\b(?:y|yes) ?\/ ?(?:n|no)\)?$/i;

export function headerWords(header: string): string[] {
  const parted = header
    .slice(0, CSV_LIMITS.nameLength)
    .replace(YES_OR_NO, "")
    .replace(PREFIX, "$& ")
    .replace(SUFFIX, " $&");
  const words = wordsOf(parted.replace("±", " error ").replace("%", " percent "));
  const telling = words.filter((word) => !UNITS.has(word));
  return (telling.length > 0 ? telling : words).slice(0, MOST_WORDS);
}

/** `Dip Direction (°)` and `dip_direction_deg` are both `dipdirection`. */
export function headerKey(header: string): string {
  return headerWords(header).join("");
}

const KNOWN_NAMES = new Set(
  [RECORD_TARGETS, FORMATION_TARGETS].flatMap((targets) =>
    Object.values<Target>(targets).flatMap(({ names }) => names),
  ),
);

export function isKnownHeader(header: string): boolean {
  return KNOWN_NAMES.has(headerKey(header));
}

const OWN_HEADERS = Object.values(MAIN_COLUMNS).map(({ header }) => header);

/** Our own export, also after a spreadsheet has moved, added or removed a few columns. */
export function isOwnHeader(header: readonly string[]): boolean {
  if (header.join() === Object.keys(FORMATION_COLUMNS).join()) return true;
  return OWN_HEADERS.filter((name) => header.includes(name)).length >= OWN_HEADERS.length * 0.7;
}

export interface Candidate<Key extends string> {
  readonly target: Key;
  readonly column: number;
  /** Lower is likelier. */
  readonly rank: number;
  /** The header is just a known name. */
  readonly isExact: boolean;
  /** The header's other words, which columns that belong together share: the `bed` of `bed_dip`. */
  readonly qualifier: string;
}

interface Name<Key> {
  readonly target: Key;
  readonly name: string;
  readonly rank: number;
  readonly isInner: boolean;
}

interface Hit<Key> extends Name<Key> {
  readonly start: number;
  readonly end: number;
}

/** `dipdirect` is `dipdirection` cut short, but `azimuth` is a word, and no cut `azimuthofdip`. */
function isCutFrom(run: string, name: string): boolean {
  return name.startsWith(run) && !KNOWN_NAMES.has(name.slice(run.length).replace(/^of/, ""));
}

/** The known names in a header, from left to right, each as long as it can be. */
function hitsIn<Key>(header: string, names: readonly Name<Key>[]): Hit<Key>[] {
  const words = headerWords(header);
  function nameAt(start: number, end: number): Name<Key> | undefined {
    const run = words.slice(start, end).join("");
    const allowed = names.filter(({ isInner }) => isInner || end - start === words.length);
    const mayBeCut =
      end === words.length &&
      header.length >= SHORTEST_CUT_HEADER &&
      run.length >= SHORTEST_CUT_NAME;
    return (
      allowed.find(({ name }) => name === run) ??
      allowed.find(({ name }) => mayBeCut && isCutFrom(run, name))
    );
  }
  const hits: Hit<Key>[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = words.length; end > start; end--) {
      const name = nameAt(start, end);
      if (!name) continue;
      hits.push({ ...name, start, end });
      start = end - 1;
      break;
    }
  }
  return hits;
}

function namesOf<Key extends string>(targets: Readonly<Record<Key, Target>>): Name<Key>[] {
  return (Object.entries(targets) as [Key, Target][])
    .flatMap(([target, { names, innerNames }]) =>
      names.map((name, rank) => ({ target, name, rank, isInner: innerNames.includes(name) })),
    )
    .sort((a, b) => a.name.length - b.name.length);
}

/** The targets that a header names, in its order: `strike` and `dipAmount` for `Strike/Dip`. */
export function targetsNamedIn(header: string) {
  return hitsIn(header, namesOf(RECORD_TARGETS)).map(({ target }) => target);
}

/** What each column may fill, the likeliest first. */
export function candidatesOf<Key extends string>(
  header: readonly string[],
  targets: Readonly<Record<Key, Target>>,
): Candidate<Key>[] {
  const names = namesOf(targets);
  const candidates = header.flatMap((text, column): Candidate<Key> | [] => {
    const key = headerKey(text);
    const exact = names.find(({ name }) => name === key);
    if (exact) return { ...exact, column, isExact: true, qualifier: "" };

    const words = headerWords(text);
    // `21/06/03` would be read with its year last.
    if (words.some((word) => DISQUALIFIERS.has(word)) || /[^y]yy\W?mm/i.test(text)) return [];
    // `Station latitude` is a latitude and `Field notes` are notes, but `Formation age` is neither.
    const hits = hitsIn(text, names);
    const numeric = hits.filter(({ target }) => targets[target].isNumeric);
    const [hit, ...others] =
      numeric.length > 0 ? numeric : hits.filter(({ end }) => end === words.length);
    if (!hit || others.some(({ target }) => target !== hit.target)) return [];
    const rest = [...words.slice(0, hit.start), ...words.slice(hit.end)];
    // Of several structures side by side, the bed is the one that a map needs.
    const isOfBed = rest.some((word) => word === "bed" || word === "bedding");
    const rank = 100 * (isOfBed ? rest.length : rest.length + 1) + hit.rank;
    return { target: hit.target, column, rank, isExact: false, qualifier: rest.join(" ") };
  });
  return candidates.sort((a, b) => a.rank - b.rank || a.column - b.column);
}
