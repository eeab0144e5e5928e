import type { OutcropRecord, Photo } from "../entities";
import { forEachWithProgress, type OnProgress } from "../progress";
import { originalIdOf } from "./copy-ids";
import { groupedBy, recognise } from "./recognise";
import { VALUE_KEYS, type ValueKey } from "./record-values";

export interface RecordPair {
  readonly mine: OutcropRecord;
  readonly theirs: OutcropRecord;
  /** What mine becomes if theirs is chosen. It has the photos of both. */
  readonly updated: OutcropRecord;
}

/** Each of their records is in exactly one list. */
export interface Comparison {
  readonly added: readonly OutcropRecord[];
  readonly same: readonly RecordPair[];
  readonly differing: readonly RecordPair[];
  /** The area's records that they were compared with. */
  readonly mine: readonly OutcropRecord[];
}

/** A source that says less than a whole record, as a CSV file may. */
export interface PartialSource {
  /** The values that it can give. */
  readonly keys: readonly ValueKey[];
  /** Those of its records that came with no id. They are recognised by their values, and may have no name. */
  readonly withoutIds: readonly OutcropRecord[];
  /** My record, changed in what the source says. */
  overlay(mine: OutcropRecord, theirs: OutcropRecord): OutcropRecord;
}

function photosOfBoth(mine: OutcropRecord, theirs: OutcropRecord): readonly Photo[] | undefined {
  if (!theirs.photos?.length) return mine.photos;
  const known = new Set(mine.photos?.map(({ id }) => originalIdOf(id)));
  const others = theirs.photos.filter(({ id }) => !known.has(originalIdOf(id)));
  if (others.length === 0) return mine.photos;
  return [...(mine.photos ?? []), ...others.map((photo) => ({ ...photo, recordId: mine.id }))];
}

function isSame({ mine, updated }: RecordPair): boolean {
  return mine.photos === updated.photos && VALUE_KEYS.every((key) => mine[key] === updated[key]);
}

/** Sorts their records into new, the same and differing. They must name my types and formations. */
export async function compareRecords(
  mine: readonly OutcropRecord[],
  theirs: readonly OutcropRecord[],
  onProgress?: OnProgress,
  partial?: PartialSource,
): Promise<Comparison> {
  if (mine.length === 0) return { added: theirs, same: [], differing: [], mine };
  const whileIndexing = onProgress && (() => onProgress(0));
  const versions = await groupedBy(mine, ({ id }) => originalIdOf(id), whileIndexing);
  const theirIds = new Set(theirs.map(({ id }) => id));
  const unclaimed = mine.filter(({ id }) => !theirIds.has(id));
  const recognised =
    partial && (await recognise(unclaimed, partial.withoutIds, partial.keys, whileIndexing));

  function pairOf(own: OutcropRecord, other: OutcropRecord): RecordPair {
    const values = partial ? partial.overlay(own, other) : other;
    const photos = photosOfBoth(own, other);
    return {
      mine: own,
      theirs: other,
      updated: { ...values, id: own.id, createdAt: own.createdAt, photos },
    };
  }

  const added: OutcropRecord[] = [];
  const same: RecordPair[] = [];
  const differing: RecordPair[] = [];
  await forEachWithProgress(theirs, onProgress, (record) => {
    const { id } = recognised?.get(record) ?? record;
    const pairs = versions.get(originalIdOf(id))?.map((own) => pairOf(own, record));
    const equal = pairs?.findLast(isSame);
    const namesake = pairs?.find((pair) => pair.mine.id === id);
    if (equal) same.push(equal);
    else if (namesake) differing.push(namesake);
    else added.push(record);
  });
  return { added, same, differing, mine };
}
