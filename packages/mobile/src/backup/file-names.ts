/*
 * North-Ridge_backup_3f2a9c1e/
 *   North-Ridge_2027-06-14_183000-0600_notebook.json    one of each for every backup
 *   North-Ridge_2027-06-14_183000-0600_records.csv
 *   North-Ridge_2027-06-14_183000-0600_formations.csv
 *   North-Ridge_2027-06-14_183000-0600_unchecked.txt    only until its photos are all written
 *   <photo id>.jpg                                      shared by all the backups
 *
 * The folder is flat, since a browser can pick files from only one folder at a time.
 */
import {
  formatIsoTime,
  observedTimeFromClock,
  type ObservedTime,
  type Photo,
} from "@outcrop/geology";
import type { ReadableFile } from "../sharing/folder";

export const TABLES = ["records", "formations"] as const;
export type Table = (typeof TABLES)[number];

const DATED_NOTEBOOK =
  /^((.+)_(\d{4}-\d\d-\d\d)_(\d\d)(\d\d)(\d\d)([+-])(\d\d)(\d\d))_notebook.*\.json$/;

/** A notebook file, with what its name says. */
export interface NamedNotebook<File extends ReadableFile = ReadableFile> {
  readonly file: File;
  /** What its name shares with its CSV files. */
  readonly stem: string;
  readonly areaLabel: string;
  readonly time: ObservedTime;
}

/** It stays the same when the area is renamed. */
export const folderSuffixOf = (areaId: string) => `backup_${areaId.slice(0, 8)}`;
export const isBackupFolderName = (name: string) => name.includes("_backup_");
export const notebookName = (stem: string) => `${stem}_notebook.json`;
export const tableName = (stem: string, table: Table) => `${stem}_${table}.csv`;
export const uncheckedListName = (stem: string) => `${stem}_unchecked.txt`;
export const isUncheckedList = (file: ReadableFile) =>
  file.name.endsWith(uncheckedListName("")) && !isHidden(file);

export function photoName({ id, localUri }: Photo): string {
  return id + (/\.[^.]+$/.exec(localUri)?.[0] ?? "");
}

/** A browser numbers a download whose name is taken: `a (1).jpg`. */
export function withoutDownloadNumber(name: string): string {
  return name.replace(/ ?\(\d+\)(?=\.\w+$)/, "");
}

/** `2027-06-14_183000-0600`. */
export function timeStampOf(time: ObservedTime): string {
  return formatIsoTime(time).replace("T", "_").replaceAll(":", "");
}

export function instantMsOf({ observedAt }: ObservedTime): number {
  return observedAt === undefined ? 0 : Date.parse(observedAt);
}

export function newestFirst(a: NamedNotebook, b: NamedNotebook): number {
  return instantMsOf(b.time) - instantMsOf(a.time);
}

/** macOS leaves a hidden `._` twin beside each file on a stick. */
export const isHidden = ({ name }: ReadableFile) => name.startsWith(".");

export function datedNotebooks<File extends ReadableFile>(
  files: readonly File[],
): NamedNotebook<File>[] {
  return files
    .flatMap((file) => {
      const [, stem, area, day, hour, minute, second, sign, offsetHours, offsetMinutes] =
        DATED_NOTEBOOK.exec(file.name) ?? [];
      if (!stem || !area || isHidden(file)) return [];
      const clockMs = Date.parse(`${day}T${hour}:${minute}:${second}Z`);
      if (Number.isNaN(clockMs)) return [];
      const offset = Number(offsetHours) * 60 + Number(offsetMinutes);
      const time = observedTimeFromClock(clockMs, sign === "-" ? -offset : offset);
      return [{ file, stem, areaLabel: area.replaceAll("-", " "), time }];
    })
    .sort(newestFirst);
}
