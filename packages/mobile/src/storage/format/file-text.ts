/*
 * The text of a stored file. It is JSON with a line for each field and for each item of a list,
 * so that the other lines can still be read when one is spoiled:
 *
 *   {"format":2,"checksum":"5d0e41c7a3b2f980","content":{
 *   "header":{…},
 *   "records":[
 *   {"id":…},
 *   {"id":…}
 *   ]
 *   }}
 */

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

/**
 * Fletcher's two sums over 32-bit words, which any change within one word alters. A library's CRC
 * goes byte by byte, and with no JIT would cost more than parsing the file.
 */
function checksumOf(text: string): string {
  // The spaces fill the last word.
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = 0;
  let sumOfSums = 0;
  for (let index = 0, count = words.length; index < count; index++) {
    sum = (sum + words[index]!) | 0;
    sumOfSums = (sumOfSums + sum) | 0;
  }
  return [sum, sumOfSums].map((value) => (value >>> 0).toString(16).padStart(8, "0")).join("");
}

function openingOf(body: string): string {
  return `{"format":${FORMAT_VERSION},"checksum":"${checksumOf(body)}","content":`;
}

const OPENING_LENGTH = openingOf("").length;

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function linesOf(value: unknown): string {
  return Array.isArray(value) && isFields(value[0])
    ? `[\n${value.map((item) => JSON.stringify(item)).join(",\n")}\n]`
    : JSON.stringify(value);
}

export function fileTextOf(content: object): string {
  const fields = Object.entries(content)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `"${key}":${linesOf(value)}`);
  const body = `{\n${fields.join(",\n")}\n}}`;
  return openingOf(body) + body;
}

/** Whether the text is just as `fileTextOf` gave it. */
export function isIntact(text: string): boolean {
  return (
    text.startsWith(`{"format":${FORMAT_VERSION},`) &&
    text.startsWith(openingOf(text.slice(OPENING_LENGTH)))
  );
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
