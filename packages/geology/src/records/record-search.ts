import { ATTRIBUTE_KEYS, ATTRIBUTES } from "../attributes";
import { formatAttribute } from "../details";
import { customKeyOf, FIELD_SLOTS, type OutcropRecord } from "../entities";
import { searchKey } from "../text";
import { formationIdsOf } from "./record-formations";

interface Named {
  readonly id: string;
  readonly name: string;
}

const TEXT_KEYS = ["name", "notes", ...FIELD_SLOTS.map(customKeyOf)] as const;
const CHOICE_KEYS = ATTRIBUTE_KEYS.filter((key) => ATTRIBUTES[key].kind === "choice");

const textCache = new WeakMap<OutcropRecord, string>();

function textOf(record: OutcropRecord): string {
  let text = textCache.get(record);
  if (text === undefined) {
    text = "";
    for (const key of TEXT_KEYS) if (record[key]) text += ` ${record[key]}`;
    // As the list words them: a vertical fault that is stored as reverse is no reverse fault.
    for (const key of CHOICE_KEYS)
      if (record[key]) text += ` ${formatAttribute(key, record, "strike-dip")}`;
    textCache.set(record, (text = searchKey(text)));
  }
  return text;
}

/** Does the work of the first search among these records now. */
export function prepareSearch(records: readonly OutcropRecord[]): void {
  records.forEach(textOf);
}

/**
 * Tells whether every word of the query is in a record's name, notes, fields, details, type or
 * formations. A blank query gives no test.
 */
export function searchFor(
  query: string,
  types: readonly Named[],
  formations: readonly Named[],
): ((record: OutcropRecord) => boolean) | undefined {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return undefined;

  const tests = words.map((word) => {
    const idsIn = (list: readonly Named[]) =>
      new Set(list.filter(({ name }) => searchKey(name).includes(word)).map(({ id }) => id));
    const [typeIds, formationIds] = [idsIn(types), idsIn(formations)];
    return (record: OutcropRecord) =>
      typeIds.has(record.typeId) ||
      textOf(record).includes(word) ||
      (formationIds.size > 0 && formationIdsOf(record).some((id) => formationIds.has(id)));
  });
  return (record) => tests.every((test) => test(record));
}
