import type { OutcropRecord } from "../entities";

/** Records grouped by a key. Like the timeline it never changes: a save makes another. */
export interface RecordIndex<Key> {
  get(key: Key): readonly OutcropRecord[];
  /** Does the work of the first look-up now. */
  prepare(): void;
  /** Either may be absent. */
  replacing(before: OutcropRecord | undefined, after: OutcropRecord | undefined): RecordIndex<Key>;
}

type Groups<Key> = ReadonlyMap<Key, readonly OutcropRecord[]>;

type KeyOf<Key> = (record: OutcropRecord) => Key;

function groupsOf<Key>(records: readonly OutcropRecord[], keyOf: KeyOf<Key>): Groups<Key> {
  const groups = new Map<Key, OutcropRecord[]>();
  for (const record of records) {
    const key = keyOf(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}

/**
 * The records are grouped at the first look-up, so that opening an area does not wait for it.
 * Later indexes share those groups, so a save copies only the ones changed since.
 */
export function indexRecords<Key>(
  records: readonly OutcropRecord[],
  keyOf: KeyOf<Key>,
): RecordIndex<Key> {
  let first: Groups<Key> | undefined;
  const prepare = () => (first ??= groupsOf(records, keyOf));
  const groupOf = (changed: Groups<Key>, key: Key) => changed.get(key) ?? prepare().get(key) ?? [];

  const indexWith = (changed: Groups<Key>): RecordIndex<Key> => ({
    prepare,
    get: (key) => groupOf(changed, key),
    replacing(before, after) {
      const next = new Map(changed);
      for (const key of new Set([before, after].flatMap((each) => (each ? [keyOf(each)] : [])))) {
        const group = groupOf(changed, key).slice();
        const at = before ? group.indexOf(before) : -1;
        group.splice(
          at < 0 ? group.length : at,
          1,
          ...(after && keyOf(after) === key ? [after] : []),
        );
        next.set(key, group);
      }
      return indexWith(next);
    },
  });

  return indexWith(new Map());
}
