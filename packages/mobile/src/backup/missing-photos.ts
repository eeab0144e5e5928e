import { countOf, formatCount, type OutcropRecord, type Photo } from "@outcrop/geology";
import { photoName } from "./file-names";

const MOST_NAMED = 5;

export interface RecordPhoto {
  readonly photo: Photo;
  /** In the backup. */
  readonly fileName: string;
  readonly recordName: string;
}

export function photosOf(records: readonly OutcropRecord[]): RecordPhoto[] {
  return records.flatMap(({ name, photos = [] }) =>
    photos.map((photo) => ({ photo, fileName: photoName(photo), recordName: name })),
  );
}

/** `2 photos are missing: 7c1e.jpg of NR-003, 90ab.jpg of NR-007.` Nothing for none. */
export function describePhotos(photos: readonly RecordPhoto[], state: string): string | undefined {
  if (photos.length === 0) return undefined;
  const names = photos
    .slice(0, MOST_NAMED)
    .map(({ fileName, recordName }) => `${fileName} of ${recordName}`);
  const rest = photos.length - names.length;
  const list = names.join(", ") + (rest > 0 ? ` and ${formatCount(rest)} more` : "");
  return `${countOf(photos.length, "photo")} ${photos.length === 1 ? "is" : "are"} ${state}: ${list}.`;
}
