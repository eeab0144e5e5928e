/*
 * The text of a stored file. It is JSON with a line for each field and for each item of a list,
 * so that the other lines can still be read when one is spoiled:
 *
 *   {"format":2,"checksum":"5d0e41c7","content":{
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

const BLOCK_BYTES = 32;
const CRC_32_POLYNOMIAL = 0x04c11db7;

/**
 * For each block, one step of a CRC's shift register, then XOR with the block's eight words. Any
 * change within one word alters it. A library's CRC goes byte by byte, and with no JIT would cost
 * several times as much as parsing the file.
 */
function checksumOf(text: string): string {
  // The spaces fill the last block.
  const bytes = new TextEncoder().encode(text + " ".repeat(BLOCK_BYTES - 1));
  const wordCount = (bytes.length - (bytes.length % BLOCK_BYTES)) / 4;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let sum = 0;
  for (let at = 0; at < wordCount; at += 8) {
    sum = (sum << 1) ^ ((sum >> 31) & CRC_32_POLYNOMIAL);
    sum ^= words[at]! ^ words[at + 1]! ^ words[at + 2]! ^ words[at + 3]!;
    sum ^= words[at + 4]! ^ words[at + 5]! ^ words[at + 6]! ^ words[at + 7]!;
  }
  return (sum >>> 0).toString(16).padStart(8, "0");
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
