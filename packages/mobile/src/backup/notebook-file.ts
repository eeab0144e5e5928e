/*
 * The notebook file, which every later release must read. docs/backup.md describes it, and a
 * committed backup guards it. Entities go in whole, so a new optional field needs no change here.
 */
import type { Formation, Instant, MappingArea, OutcropRecord, RecordType } from "@outcrop/geology";
import { z } from "zod";
import { sha256 } from "../files/sha256";
import type { ReadableFile } from "../sharing/folder";

const KIND = "outcrop-notebook-backup";
const FORMAT_VERSION = 1;
const MAX_FILE_MEGABYTES = 100;
/** For a notebook file and for each photo. 50,000 records take about a fifth of it. */
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1e6;

export interface Notebook {
  readonly backedUpAt: Instant;
  readonly area: MappingArea;
  readonly formations: readonly Formation[];
  /** The custom ones. */
  readonly types: readonly RecordType[];
  /** In the order first saved. */
  readonly records: readonly OutcropRecord[];
  /** Of this backup's CSV files and photos, in bytes, by name. A lost photo is not listed. */
  readonly fileSizes: Readonly<Record<string, number>>;
}

/** The file was read, and cannot be restored. */
export class RefusedBackup extends Error {}
/** What an interrupted backup leaves. */
export class CutShortBackup extends RefusedBackup {}

export function damaged(fileName: string, cause: string): RefusedBackup {
  return new RefusedBackup(`${fileName} is damaged: ${cause}.`);
}

/** Its only line break is its last byte, so a file that has none was cut short. */
export async function encodeNotebook(notebook: Notebook): Promise<Uint8Array> {
  const content = JSON.stringify(notebook);
  const header = `"kind":"${KIND}","format":${FORMAT_VERSION},"sha256":"${await sha256(content)}"`;
  return new TextEncoder().encode(`{${header},"content":${content}}\n`);
}

const envelopeSchema = z.looseObject({ kind: z.literal(KIND), format: z.int().positive() });

function parseJson(fileName: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw text.includes("\n")
      ? damaged(fileName, "it cannot be read")
      : new CutShortBackup(`${fileName} is damaged: it is cut short.`);
  }
}

export function refuseIfTooLarge({ name, size }: Pick<ReadableFile, "name" | "size">): void {
  if (size > MAX_FILE_BYTES)
    throw new RefusedBackup(`${name} is over the limit of ${MAX_FILE_MEGABYTES} MB.`);
}

/** The content as it was written. `checkedNotebook` says whether it obeys the rules. */
export async function decodeNotebook(file: ReadableFile): Promise<unknown> {
  refuseIfTooLarge(file);
  const text = new TextDecoder().decode(await file.bytes());
  const envelope = envelopeSchema.safeParse(parseJson(file.name, text)).data;
  if (!envelope) throw new RefusedBackup(`${file.name} is not a backup made by this app.`);
  if (envelope.format > FORMAT_VERSION) {
    throw new RefusedBackup(
      `${file.name} was made by a newer version of the app. Update the app to restore it.`,
    );
  }
  // Only a file that an editor has laid out afresh needs its content written out again.
  const asWritten = text.slice(text.indexOf("{", 1), text.lastIndexOf("}"));
  const matches = async (content: string) => envelope.sha256 === (await sha256(content));
  if (!(await matches(asWritten)) && !(await matches(JSON.stringify(envelope.content ?? null))))
    throw damaged(file.name, "it has changed since it was written");
  return envelope.content;
}
