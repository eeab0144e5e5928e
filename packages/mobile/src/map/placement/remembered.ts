/** Works out each key's value once, or once more after it has been forgotten. */
export function remembered<Key, Value extends NonNullable<unknown> | null>(
  workOut: (key: Key) => Value,
) {
  const known = new Map<Key, Value>();

  function recall(key: Key): Value {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = workOut(key)));
    return value;
  }

  /** Gives what it has forgotten. */
  function forget(isStale: (key: Key) => boolean): Map<Key, Value> {
    const forgotten = new Map<Key, Value>();
    known.forEach((value, key) => isStale(key) && forgotten.set(key, value));
    forgotten.forEach((_, key) => known.delete(key));
    return forgotten;
  }

  return Object.assign(recall, { forget });
}
