import type { RecordType } from "../entities";

/** Each planar custom type's mark on the map, by type id: its initial, or two letters in a clash. */
export function typeInitials(types: readonly RecordType[]): ReadonlyMap<string, string> {
  const names = types
    .filter((type) => type.kind === "custom" && type.planar)
    .map(({ id, name }) => {
      const [first = "", ...rest] = name.replace(/\s/g, "").toLowerCase();
      return { id, first: first.toUpperCase(), rest };
    });
  const marks = new Map<string, string>();
  for (const { id, first, rest } of names) {
    const clashes = names.some((other) => other.id !== id && other.first === first);
    const taken = [...marks.values()];
    const pairs = clashes ? [...rest, ..."12345"].map((second) => first + second) : [];
    marks.set(id, pairs.find((pair) => !taken.includes(pair)) ?? first);
  }
  return marks;
}
