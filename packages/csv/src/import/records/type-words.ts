/* What the words in a type cell say. */
import {
  BUILT_IN,
  nameKey,
  OVERTURNED_BEDDING_NAME,
  type CustomSymbol,
  type RecordType,
} from "@outcrop/geology";
import { CSV_LIMITS } from "../../limits";
import { memoised, wordsOf } from "../../text/words";

/** The structures that no built-in type is, by the words for them. Lines come first. */
const STRUCTURES: readonly (readonly [CustomSymbol, RegExp])[] = [
  ["hinge", /\b(?:hinge|axis|axes)\b/],
  [
    "lineation",
    /\b(?:lineation|linear|slicken(?:line|fib)|stria|groove|mullion|rodding|pala?eocurrent)|^(?:line|l\b)/,
  ],
  ["cleavage", /\bcleavage/],
  ["foliation", /\b(?:foliation|schistosity|gneissosity|banding)|^s [1-9]$/],
  ["vein", /\b(?:vein|dyke|dike)/],
  ["sample", /\b(?:sample|specimen)/],
  ["lettered", /\b(?:axial|foreset)|\bcross bed/],
];
const DOUBT = /\b(?:not|no|non|without|near|possibl[ey])\b/;
const LINE_WORDS = /^(?:l|lines?|linear|lineation)$/i;
const PLANE_WORDS = /^(?:pl?|planes?|planar)$/i;

/** With a space at each end, in the singular, and with `beds` as `bedding`. */
function phraseOf(text: string): string {
  const words = wordsOf(text).map((word) => word.replace(/([^sie])s$/, "$1"));
  return ` ${words.join(" ")} `.replace(/ bed /g, " bedding ");
}

function structureIn(text: string): CustomSymbol | undefined {
  const words = wordsOf(text).join(" ");
  return STRUCTURES.find(([, pattern]) => pattern.test(words))?.[0];
}

export function namesLine(text: string): boolean {
  const symbol = structureIn(text);
  return (symbol === "hinge" || symbol === "lineation") && !/plane|surface|\bwith\b/i.test(text);
}

/** The `L` that some programs put beside a line's type. */
export function marksLine(text: string): boolean {
  return LINE_WORDS.test(text);
}

export function marksShape(text: string): boolean {
  return marksLine(text) || PLANE_WORDS.test(text);
}

/** The symbol for a new type of that name, whose rows have that shape. */
export function fittingSymbol(word: string, shape: "plane" | "line" | "point"): CustomSymbol {
  const named = structureIn(word);
  if (shape === "line") return named === "hinge" || /fold/i.test(word) ? "hinge" : "lineation";
  if (shape === "point") return named ?? "dot";
  return named && named !== "sample" && named !== "hinge" && named !== "lineation"
    ? named
    : "lettered";
}

interface FoundType {
  readonly type: RecordType;
  /** The cell says no more than the type's name. */
  readonly isExact: boolean;
}

/**
 * Finds the type that a cell names, also among other words: `Bedding, measured in outcrop`. A cell
 * that names two structures, such as `Bedding-cleavage intersection`, is neither.
 */
export function createTypeFinder(types: readonly RecordType[]) {
  const byName = new Map([
    ["overturned", BUILT_IN.bedding],
    ["bedding, overturned", BUILT_IN.bedding],
    ["bedding (overturned)", BUILT_IN.bedding],
    [nameKey(OVERTURNED_BEDDING_NAME), BUILT_IN.bedding],
    ...types.map((type) => [nameKey(type.name), type] as const),
  ]);
  const phrases = types
    .filter(({ id }) => id !== BUILT_IN.other.id)
    .map((type) => ({ type, phrase: phraseOf(type.name) }))
    .filter(({ phrase }) => phrase.trim().length > 2)
    .sort((a, b) => b.phrase.length - a.phrase.length);

  return memoised((text): FoundType | undefined => {
    if (text.length > CSV_LIMITS.nameLength) return undefined;
    const exact = byName.get(nameKey(text));
    if (exact) return { type: exact, isExact: true };

    const whole = phraseOf(text);
    const named = phrases.find(({ phrase }) => whole.includes(phrase));
    if (!named) return undefined;
    const rest = whole.replace(named.phrase, " ");
    // A fault with slickenlines is a fault.
    const structure = structureIn(text.split(/\bwith\b/i, 1)[0] ?? "");
    const isRivalled =
      phrases.some(({ phrase }) => phrase !== named.phrase && rest.includes(phrase)) ||
      (structure !== undefined && structure !== structureIn(named.type.name)) ||
      DOUBT.test(whole.slice(0, whole.indexOf(named.phrase)));
    return isRivalled
      ? undefined
      : { type: named.type, isExact: rest === " " && !text.includes("?") };
  });
}
