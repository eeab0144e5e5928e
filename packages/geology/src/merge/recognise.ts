import type { OutcropRecord } from "../entities";
import { forEachWithProgress, type OnProgress } from "../progress";
import { READING_KEYS } from "../rules/measurement-rules";
import type { ValueKey } from "./record-values";

type Fingerprint = (record: OutcropRecord) => string;

const PLACE_AND_TIME: readonly ValueKey[] = ["lat", "lon", "observedAt"];

export async function groupedBy(
  records: readonly OutcropRecord[],
  keyOf: Fingerprint,
  onProgress: OnProgress | undefined,
): Promise<Map<string, OutcropRecord[]>> {
  const groups = new Map<string, OutcropRecord[]>();
  await forEachWithProgress(records, onProgress, (record) => {
    const key = keyOf(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  });
  return groups;
}

/**
 * Finds which of mine each record with no id is, going by the values in `keys`. Each of mine is
 * found at most once, so three equal readings against two of mine leave one that is new.
 */
export async function recognise(
  mine: readonly OutcropRecord[],
  theirs: readonly OutcropRecord[],
  keys: readonly ValueKey[],
  onProgress: OnProgress | undefined,
): Promise<Map<OutcropRecord, OutcropRecord>> {
  const found = new Map<OutcropRecord, OutcropRecord>();
  const latitudes = new Set(theirs.map(({ lat }) => lat));
  const free = new Set(mine.filter(({ lat }) => latitudes.has(lat)));

  function fingerprintOf(wanted: readonly ValueKey[]): Fingerprint {
    const given = wanted.filter((key) => keys.includes(key));
    return (record) => JSON.stringify(given.map((key) => record[key]));
  }

  async function pairBy(fingerprint: Fingerprint, records = theirs): Promise<void> {
    if (free.size === 0 || records.length === 0) return;
    const groups = await groupedBy([...free].reverse(), fingerprint, onProgress);
    await forEachWithProgress(records, onProgress, (record) => {
      const match = found.has(record) ? undefined : groups.get(fingerprint(record))?.pop();
      if (!match) return;
      found.set(record, match);
      free.delete(match);
    });
  }

  const byReading = fingerprintOf([...PLACE_AND_TIME, ...READING_KEYS]);
  const byName = fingerprintOf([...PLACE_AND_TIME, "name", "typeId"]);
  await pairBy(
    fingerprintOf(keys),
    theirs.filter(({ name }) => name),
  );
  await pairBy(
    fingerprintOf(keys.filter((key) => key !== "name")),
    theirs.filter(({ name }) => !name),
  );
  await pairBy((record) =>
    READING_KEYS.some((key) => record[key] !== undefined) ? byReading(record) : byName(record),
  );
  // Another reading at a known station is a new record, unless the file has been here before.
  if (found.size > 0 && keys.includes("name")) await pairBy(byName);
  return found;
}
