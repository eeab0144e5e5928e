import type { OutcropRecord, Photo } from "@outcrop/geology";

const LONGEST_STEM = 60;

/** Text as part of a file name that every system accepts. Letters of any script stay. */
function safeStem(text: string, fallback: string): string {
  const words = text.normalize("NFC").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*/gu) ?? [fallback];
  return Array.from(words.join("-")).slice(0, LONGEST_STEM).join("");
}

/** `North-Ridge_2027-06-14`. */
export function exportStem(areaName: string, isoDay: string): string {
  return `${safeStem(areaName, "area")}_${isoDay}`;
}

/** Names each photo `<record id>_<n>.<ext>`, distinct even on a disk that ignores case. */
export function photoFileNames(records: readonly OutcropRecord[]): Map<Photo, string> {
  const timesUsed = new Map<string, number>();
  const names = new Map<Photo, string>();
  for (const { id, photos } of records) {
    if (!photos?.length) continue;
    const safeId = safeStem(id, "record");
    const use = (timesUsed.get(safeId.toLowerCase()) ?? 0) + 1;
    timesUsed.set(safeId.toLowerCase(), use);
    // A safe stem has no point in it, so the numbered ones cannot clash with any other.
    const stem = use === 1 ? safeId : `${safeId}.${use}`;
    photos.forEach((photo, index) =>
      names.set(photo, `${stem}_${index + 1}.${photo.localUri.split(".").at(-1)}`),
    );
  }
  return names;
}
