import type { OutcropRecord } from "../entities";

/** Records grouped by a key. Like the timeline it never changes: a save makes another. */
export interface RecordIndex<Key> {
  get(key: Key): readonly OutcropRecord[];
  /** Either may be absent. */
  replacing(before: OutcropRecord | undefined, after: OutcropRecord | undefined): RecordIndex<Key>;
}

type Groups<Key> = ReadonlyMap<Key, readonly OutcropRecord[]>;

/** Later indexes share the first one's groups, so a save copies only those changed since. */
export function indexRecords<Key>(
  records: readonly OutcropRecord[],
  keyOf: (record: OutcropRecord) => Key,
): RecordIndex<Key> {
  const first = new Map<Key, OutcropRecord[]>();
  for (const record of records) {
    const key = keyOf(record);
    const group = first.get(key);
    if (group) group.push(record);
    else first.set(key, [record]);
  }

  const groupOf = (changed: Groups<Key>, key: Key) => changed.get(key) ?? first.get(key) ?? [];

  const indexWith = (changed: Groups<Key>): RecordIndex<Key> => ({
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
