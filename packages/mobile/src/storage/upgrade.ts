/* From format 1 to format 2. It runs on a file's content as it is read, and the file stays as it is. */
import type { OutcropRecord, Photo } from "@outcrop/geology";

type Format1Record = OutcropRecord & { readonly overturned?: boolean };

/** Format 1 named a photo by its path in the notebook. */
export function bareName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

function upgradedPhoto(photo: Photo): Photo {
  return { ...photo, localUri: bareName(photo.localUri) };
}

export function upgradedRecord({ overturned, ...record }: Format1Record): OutcropRecord {
  return {
    ...record,
    ...(overturned && { wayUp: "overturned" }),
    ...(record.locationSource === "none" && { origin: { kind: "import" } }),
    ...(record.photos && { photos: record.photos.map(upgradedPhoto) }),
  };
}
