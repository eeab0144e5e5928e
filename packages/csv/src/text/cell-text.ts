/*
 * A spreadsheet runs a cell that begins with = + - or @, so such text is written behind an
 * apostrophe. Text that already begins with apostrophes and then one of those gets one more,
 * which lets reading take exactly one off.
 */
const LOOKS_LIKE_FORMULA = /^['\s]*[=+\-@]/;
const NEEDS_QUOTES = /[",;\t\r\n]/;
const NO_VALUE = /^(?:#?n[/.]?a\.?|n\.d\.|nan|<?null>?|none|[-–—]{1,3})$/i;

export function writeTextCell(text: string | undefined): string {
  if (!text) return "";
  const inert = LOOKS_LIKE_FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export function readTextCell(cell: string | undefined): string {
  if (!cell) return "";
  const text = cell.trim();
  return text[0] === "'" && LOOKS_LIKE_FORMULA.test(text) ? text.slice(1) : text;
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

export function startsWithDigit(text: string): boolean {
  const code = text.charCodeAt(0);
  return code >= 48 && code <= 57;
}

/** How statistics programs and hands write "no value". */
export function meansBlank(text: string): boolean {
  return text === "" || (text.length < 7 && !startsWithDigit(text) && NO_VALUE.test(text));
}
