import { countOf, formatCount, formatDayAndTime, observedTimeOf } from "@outcrop/geology";
import type { BackupOutcome, MergePreview, RestorePlan } from "@outcrop/mobile/backup";
import type { AreaChange, AreaSummary } from "@outcrop/mobile/storage";

const namesOf = (named: readonly { readonly name: string }[]) =>
  named.map(({ name }) => name).join(", ");

export function formatMoment(instant: string): string {
  return formatDayAndTime(observedTimeOf(new Date(instant)));
}

/** `14 records not backed up`. Nothing when all are. */
export function notBackedUpText({ notBackedUpCount }: AreaSummary): string | undefined {
  return notBackedUpCount > 0 ? `${countOf(notBackedUpCount, "record")} not backed up` : undefined;
}

export function lastBackupText({ backedUpAt }: AreaSummary): string {
  return backedUpAt === undefined ? "No backup yet" : `Last backup ${formatMoment(backedUpAt)}`;
}

export function outcomeText(outcome: BackupOutcome, isDownload: boolean): string {
  const { recordCount, photoCount, newPhotoCount } = outcome;
  const news = newPhotoCount < photoCount ? ` (${formatCount(newPhotoCount)} new)` : "";
  const done = `Backed up ${countOf(recordCount, "record")} and ${countOf(photoCount, "photo")}${news}`;
  return isDownload
    ? `${done} as downloads. Check that all ${formatCount(outcome.fileCount)} files arrived, and keep them together, away from this device.`
    : `${done}, and checked what was written.`;
}

export function contentsText({ backup: { notebook, photoFiles } }: RestorePlan): string {
  return [
    countOf(notebook.records.length, "record"),
    countOf(photoFiles.size, "photo"),
    countOf(notebook.formations.length, "formation"),
    countOf(notebook.types.length, "custom type"),
  ].join(" · ");
}

/** What a restore will do that the user might not expect. */
export function restoreNotes({ backup: { notebook }, area, sharedTypes }: RestorePlan): string[] {
  const notes: string[] = [];
  if (notebook.records.length === 0)
    notes.push("This is a template: formations and types to start from, with no records.");
  if (area.name !== notebook.area.name)
    notes.push(
      `This device already has ${notebook.area.name}, so this one becomes ${area.name}. To join the two, merge it below.`,
    );
  if (!sharedTypes)
    notes.push(
      `The area keeps its own types in place of this device's: ${namesOf(notebook.types)}.`,
    );
  else if (sharedTypes.added.length > 0)
    notes.push(`Added to this device's types: ${namesOf(sharedTypes.added)}.`);
  return notes;
}

export function mergeNotes({ addedFormations, addedTypes, foundPhotos }: MergePreview): string[] {
  return [
    addedFormations.length > 0 &&
      `${countOf(addedFormations.length, "new formation")}, at the end of your list.`,
    addedTypes.length > 0 && `${countOf(addedTypes.length, "new type")}: ${namesOf(addedTypes)}.`,
    foundPhotos.length > 0 && `${countOf(foundPhotos.length, "photo")} that this device had lost.`,
  ].filter((note) => note !== false);
}

/** `Merged 3 records, 1 formation`. Nothing for a change that changes nothing. */
export function mergedText({ records, formations, types }: AreaChange): string | undefined {
  const parts = Object.entries({ record: records, formation: formations, type: types }).flatMap(
    ([noun, saved]) => (saved?.length ? countOf(saved.length, noun) : []),
  );
  return parts.length > 0 ? `Merged ${parts.join(", ")}` : undefined;
}
