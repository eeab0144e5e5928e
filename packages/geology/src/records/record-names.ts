import { LIMITS } from "../limits";

function initialsOf(areaName: string): string {
  const words = areaName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? ["R"];
  return words
    .slice(0, 3)
    .map(([first]) => first)
    .join("")
    .toUpperCase();
}

/** `NR-009` is followed by `NR-010`, `NR-009b` too, and `Quarry` by `Quarry-2`. */
export function nextRecordName(previousName: string | undefined, areaName: string): string {
  if (previousName === undefined) return `${initialsOf(areaName)}-001`;
  const name = previousName.trim();
  const [, stem = `${name}-`, digits = "1"] = /^(.*?)(\d{1,15})\D*$/.exec(name) ?? [];
  const number = String(Number(digits) + 1).padStart(digits.length, "0");
  return stem.slice(0, LIMITS.recordNameLength - number.length) + number;
}

/** Each call of the returned function gives the area's next numbered name that no record has. */
export function unusedRecordNames(
  records: readonly { readonly name: string }[],
  areaName: string,
): () => string {
  let taken: ReadonlySet<string> | undefined;
  let name: string | undefined;
  return () => {
    const names = (taken ??= new Set(records.map((record) => record.name)));
    return (name = nextUnusedName(name, areaName, (next) => names.has(next)));
  };
}

/** The next name of the series that is not in use. */
export function nextUnusedName(
  previousName: string | undefined,
  areaName: string,
  isInUse: (name: string) => boolean,
): string {
  let name = previousName;
  do name = nextRecordName(name, areaName);
  while (isInUse(name));
  return name;
}

/** A station is named after its first record: `NR-017`, also when only `NR-017b` is left. */
export function stationNameOf(firstRecordName: string): string {
  return firstRecordName.trim().replace(/(\d)[a-z]$/, "$1");
}

/** a to z, then aa, counting from 0. */
function lettersOf(index: number): string {
  const last = String.fromCharCode("a".charCodeAt(0) + (index % 26));
  return index < 26 ? last : lettersOf(Math.floor(index / 26) - 1) + last;
}

/** `NR-017b`, then `NR-017c`. After a name with no number, `Quarry-b`. */
export function nextNameInStation(stationName: string, isInUse: (name: string) => boolean): string {
  for (let index = 1; ; index++) {
    const ending = (/\d$/.test(stationName) ? "" : "-") + lettersOf(index);
    const name = stationName.slice(0, LIMITS.recordNameLength - ending.length) + ending;
    if (!isInUse(name)) return name;
  }
}
