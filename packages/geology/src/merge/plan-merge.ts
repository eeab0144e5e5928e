import type { Instant, OutcropRecord, Photo } from "../entities";
import { LIMITS } from "../limits";
import type { Comparison, RecordPair } from "./compare-records";
import { copySuffix, originalIdOf } from "./copy-ids";

export type MergeChoice = "mine" | "theirs" | "both";

/** A photo whose file the area needs. `from` is the `localUri` that it had in their record. */
export interface PhotoCopy {
  readonly from: string;
  readonly photo: Photo;
}

/** What a merge saves. It deletes nothing: no record, and no photo. */
export interface MergePlan {
  readonly records: readonly OutcropRecord[];
  readonly photos: readonly PhotoCopy[];
}

/** The copy's photos have files of their own, so that deleting one record spares the other's. */
function copyOf({ mine, theirs }: RecordPair, takenIds: Set<string>): OutcropRecord {
  const originalId = originalIdOf(mine.id);
  let copyNumber = 1;
  while (takenIds.has(originalId + copySuffix(copyNumber))) copyNumber++;
  const suffix = copySuffix(copyNumber);
  const id = originalId + suffix;
  takenIds.add(id);
  const photos = theirs.photos?.map((photo) => ({
    ...photo,
    id: originalIdOf(photo.id) + suffix,
    recordId: id,
    localUri: photo.localUri.replace(/^[^.]*/, (stem) => originalIdOf(stem) + suffix),
  }));
  return { ...theirs, id, photos };
}

/** `choose` is asked about each pair that differs. */
export function planMerge(
  { added, differing, mine }: Comparison,
  choose: (pair: RecordPair) => MergeChoice,
  now: Instant,
): MergePlan {
  const records = added.slice();
  const photos: PhotoCopy[] = [];
  const copyFile = (photo: Photo) => void photos.push({ from: photo.localUri, photo });
  for (const record of added) record.photos?.forEach(copyFile);

  let takenIds: Set<string> | undefined;
  for (const pair of differing) {
    const { theirs, updated } = pair;
    const choice = choose(pair);
    if (choice === "mine") continue;
    // Where one record cannot hold the photos of both, keeping both is what loses none.
    if (choice === "theirs" && (updated.photos?.length ?? 0) <= LIMITS.photosPerRecord) {
      records.push({ ...updated, updatedAt: now });
      updated.photos?.slice(pair.mine.photos?.length).forEach(copyFile);
    } else {
      takenIds ??= new Set([...mine, ...added].map(({ id }) => id));
      const copy = copyOf(pair, takenIds);
      records.push(copy);
      copy.photos?.forEach((photo, index) =>
        photos.push({ from: theirs.photos?.[index]?.localUri ?? photo.localUri, photo }),
      );
    }
  }
  return { records, photos };
}
