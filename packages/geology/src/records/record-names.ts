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
    taken ??= new Set(records.map((record) => record.name));
    do name = nextRecordName(name, areaName);
    while (taken.has(name));
    return name;
  };
}
