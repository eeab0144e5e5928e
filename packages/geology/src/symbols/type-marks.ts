import type { RecordType } from "../entities";
import { customSymbolOf } from "../type-descriptions";

/** A generation at the end of a name: the `S1` of `Foliation S1`. */
const GENERATION = /(?:^|\s)(\p{L}?\d{1,2})$/u;

/** From the name: its generation, its initial, or two letters where a rival has that initial. */
function markFromName(name: string, rivals: readonly RecordType[], taken: Set<string>): string {
  // A mark begins with a letter, since digits alone would read as a dip.
  const [letter = "x", ...rest] = name.replace(/^\P{L}+|\s/gu, "").toLowerCase();
  const initial = letter.toUpperCase();
  const clashes = rivals.some((rival) => rival.name.trim().toUpperCase().startsWith(initial));
  const marks = [
    GENERATION.exec(name.trim())?.[1]
      ?.toUpperCase()
      .replace(/^(?=\d)/, initial),
    clashes ? undefined : initial,
    ...[...rest, ..."12345"].map((second) => initial + second),
  ];
  return marks.find((mark) => mark && !taken.has(mark)) ?? initial;
}

/**
 * The marks on the map, by type id. A custom type has one if the user gave it one, if it is a
 * lettered plane, or if another custom type has its symbol.
 */
export function typeMarks(types: readonly RecordType[]): ReadonlyMap<string, string> {
  const custom = types.filter((type) => !type.builtIn);
  const marks = new Map(custom.flatMap(({ id, mark }) => (mark ? [[id, mark] as const] : [])));
  for (const type of custom) {
    const symbol = customSymbolOf(type);
    const rivals = custom.filter((other) => other !== type && customSymbolOf(other) === symbol);
    if (!marks.has(type.id) && (symbol === "lettered" || rivals.length > 0))
      marks.set(type.id, markFromName(type.name, rivals, new Set(marks.values())));
  }
  return marks;
}
