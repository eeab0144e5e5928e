import { customSymbolOf, firstProblem, typeProblems, type RecordType } from "@outcrop/geology";

export interface TypeFit {
  /** From their id to the id of the equal type of mine. */
  readonly matchedIds: ReadonlyMap<string, string>;
  readonly added: readonly RecordType[];
  /** There is no room for these, or a different type of mine has their name, mark or id. */
  readonly unfitted: readonly RecordType[];
}

const NOT_COMPARED = new Set(["id", "typeId", "areaId"]);

/** All that a type says but its ids, in an order that does not depend on how it was built. */
function fingerprintOf(type: RecordType): string {
  const plain = { ...type, symbol: customSymbolOf(type), mark: type.mark || undefined };
  const keys = [plain, ...type.fields].flatMap(Object.keys).filter((key) => !NOT_COMPARED.has(key));
  return JSON.stringify(plain, keys.sort());
}

/** Matches their types that equal mine, and adds the others while there is room. */
export function fitTypes(mine: readonly RecordType[], theirs: readonly RecordType[]): TypeFit {
  const myIds = new Map(mine.map((type) => [fingerprintOf(type), type.id]));
  const matchedIds = new Map<string, string>();
  const added: RecordType[] = [];
  const unfitted: RecordType[] = [];
  for (const type of theirs) {
    const all = [...mine, ...added];
    const myId = myIds.get(fingerprintOf(type));
    if (myId !== undefined) matchedIds.set(type.id, myId);
    else if (all.some(({ id }) => id === type.id) || firstProblem(typeProblems(type, all)))
      unfitted.push(type);
    else added.push(type);
  }
  return { matchedIds, added, unfitted };
}
