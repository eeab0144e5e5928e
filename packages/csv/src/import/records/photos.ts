import { countOf, LIMITS, type Instant, type Photo } from "@outcrop/geology";
import { originalIdOf } from "@outcrop/geology/merge";
import { listOf } from "../../text/words";
import type { ImportContext } from "../import-plan";
import type { CurrentRow } from "./current-row";

/** A picture that was picked together with the file. */
export interface PickedPhoto extends Pick<Photo, "width" | "height"> {
  readonly name: string;
  readonly size: number;
}

export interface PickedPhotos {
  readonly files: readonly PickedPhoto[];
  /** The size of each photo in the area. An export renames them, so this is how one is known again. */
  readonly sizesInArea: ReadonlyMap<Photo, number | undefined>;
}

const keyOf = (name: string) =>
  name.slice(-255).normalize("NFC").toLowerCase().split(/[/\\]/).at(-1);

/** Attaches the picked pictures to the rows that name them. */
export function createPhotoReader(
  { newId }: ImportContext,
  picked: PickedPhotos | undefined,
  isOwnExport: boolean,
) {
  const byName = new Map(picked?.files.map((file) => [keyOf(file.name), file]));
  const known = new Map<string, Photo>();
  for (const [photo, size] of picked?.sizesInArea ?? [])
    known.set(`${size} ${originalIdOf(photo.recordId)}`, photo).set(`${size} `, photo);
  const unused = new Set(picked?.files);
  const sources = new Map<string, string>();
  let notPickedCount = 0;

  /** `hasOwnId` is false when the record's id was made up here, and so matches none in the area. */
  function read(row: CurrentRow, recordId: string, hasOwnId: boolean, takenAt: Instant) {
    const cell = row.value("photos");
    if (!cell) return undefined;
    const photos: Photo[] = [];
    const names = cell.split(";", 1000).map((name) => name.trim());
    for (const name of names) {
      const file = byName.get(keyOf(name));
      if (!file || photos.length === LIMITS.photosPerRecord) continue;
      const fileId = newId();
      const localUri = `${fileId}.${/\.(\w{1,5})$/.exec(name)?.[1] ?? "jpg"}`;
      const id = known.get(`${file.size} ${hasOwnId ? originalIdOf(recordId) : ""}`)?.id ?? fileId;
      photos.push({ id, recordId, localUri, takenAt, width: file.width, height: file.height });
      sources.set(localUri, file.name);
      unused.delete(file);
    }
    if (isOwnExport) notPickedCount += names.length - photos.length;
    else if (photos.length < names.length) row.keep("Photos", cell);
    return photos.length > 0 ? photos : undefined;
  }

  const leftOut = () => [
    notPickedCount > 0
      ? `${countOf(notPickedCount, "photo")} not picked together with this file`
      : "",
    unused.size > 0 ? `${listOf([...unused].map(({ name }) => name))}, which no row names` : "",
  ];

  return { read, sources, leftOut };
}
