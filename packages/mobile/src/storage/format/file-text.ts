/*
 * The text of a stored file. It is JSON with a line for each field and for each item of a list,
 * so that the other lines can still be read when one is spoiled. It ends with the SHA-256 of all
 * that comes before:
 *
 *   {"format":2,"content":{
 *   "header":{…},
 *   "records":[
 *   {"id":…},
 *   {"id":…}
 *   ]
 *   },"sha256":"5d0e…"}
 */
import { sha256 } from "../../files/sha256";

export const FORMAT_VERSION = 2;

export type Fields = Record<string, unknown>;

/** What can still be read of a damaged file. */
export interface Remains {
  readonly fields: Fields;
  /** The objects in all its lists. The name of a list may be what was spoiled. */
  readonly items: readonly Fields[];
  /** The names in the items that are past reading. */
  readonly lostNames: readonly string[];
}

const OPENING = `{"format":${FORMAT_VERSION},"content":{`;
const endingOf = (checksum: string) => `,"sha256":"${checksum}"}`;
const ENDING_LENGTH = endingOf("").length + 64;

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function linesOf(value: unknown): string {
  return Array.isArray(value) && isFields(value[0])
    ? `[\n${value.map((item) => JSON.stringify(item)).join(",\n")}\n]`
    : JSON.stringify(value);
}

export async function fileTextOf(content: object): Promise<string> {
  const fields = Object.entries(content)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `"${key}":${linesOf(value)}`);
  const body = `${OPENING}\n${fields.join(",\n")}\n}`;
  return body + endingOf(await sha256(body));
}

/** Whether the text is just as `fileTextOf` gave it. */
export async function isIntact(text: string): Promise<boolean> {
  return (
    text.startsWith(OPENING) && text.endsWith(endingOf(await sha256(text.slice(0, -ENDING_LENGTH))))
  );
}

/** Tells a spoiled format number from a newer format, whose checksum covers its own number. */
export function isIntactAfterOpening(text: string): Promise<boolean> {
  return isIntact(OPENING + text.slice(OPENING.length));
}

/** The object that the text is, if it is one. */
export function parseFields(text: string): Fields | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return isFields(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

function remainsOfLines(text: string): Remains {
  const fields: Fields = {};
  const items: Fields[] = [];
  const lostNames: string[] = [];
  for (const line of text.split(/,?\n/).slice(1)) {
    const item = parseFields(line);
    const field = item ? undefined : parseFields(`{${line}}`);
    if (item) items.push(item);
    else if (field) Object.assign(fields, field);
    else if (!line.startsWith('"header"'))
      for (const [, name] of line.matchAll(/"name":"([^"\\]{1,80})/g)) lostNames.push(name!);
  }
  return { fields, items, lostNames };
}

export function remainsOf(text: string): Remains {
  const content = parseFields(text)?.content;
  if (typeof content !== "object" || content === null) return remainsOfLines(text);
  const lists = Array.isArray(content) ? [content] : Object.values(content).filter(Array.isArray);
  return {
    fields: isFields(content) ? content : {},
    items: lists.flat().filter(isFields),
    lostNames: [],
  };
}
