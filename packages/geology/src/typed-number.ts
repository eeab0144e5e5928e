const DECIMAL = /^[-+−]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

/**
 * Reads a number as people type it, with a point or a comma as the decimal mark. Blank is
 * `undefined`, never 0. Anything else is `NaN`, which every range check refuses.
 */
export function parseTypedNumber(text: string): number | undefined {
  const trimmed = text.trim();
  if (trimmed === "") return undefined;
  if (!DECIMAL.test(trimmed)) return NaN;
  const plain = Number(trimmed);
  const value = Number.isNaN(plain) ? Number(trimmed.replace(",", ".").replace("−", "-")) : plain;
  // Adding 0 turns −0 into 0.
  return Number.isFinite(value) ? value + 0 : NaN;
}

const LONGEST_NUMBER = 60;
const WITH_EXPONENT = /^[-+]?\d+(?:[.,]\d*)?e[-+]?\d{1,2}$/i;
/** Only where the mark cannot be a decimal one: `7,499,029`, `535.257,6`, `535 257`. */
const GROUPED = /^[-+]?\d{1,3}([ '.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** Full-width digits, letters and signs, odd spaces and every kind of minus, as ASCII. */
export function withPlainDigits(text: string): string {
  return text
    .replace(/[！-～]/g, (wide) => wide.normalize("NFKC"))
    .replace(/[−–]/g, "-")
    .replace(/\s/g, " ");
}

/** As `parseTypedNumber`, and also as files write them: `3.94E+01`, `３３`, `7,499,029.6`. */
export function parseWrittenNumber(text: string): number | undefined {
  if (text === "") return undefined;
  // Most cells are plain, and a pattern is slow with no JIT. A letter second would be `0x1F`.
  const quick = Number(text);
  if (quick !== 0 && Number.isFinite(quick) && text.charAt(1) <= "9" && text[0] !== " ")
    return quick;
  const typed = parseTypedNumber(text);
  if (!Number.isNaN(typed) || text.length > LONGEST_NUMBER) return typed;
  // A spreadsheet keeps the zero of `030` by an apostrophe.
  const plain = withPlainDigits(text).trim().replace(/^'/, "");
  if (WITH_EXPONENT.test(plain)) return Number(plain.replace(",", ".")) + 0;
  const groupMark = DECIMAL.test(plain) ? undefined : GROUPED.exec(plain)?.[1];
  return parseTypedNumber(groupMark ? plain.replaceAll(groupMark, "") : plain) ?? NaN;
}

/** A number as `parseTypedNumber` reads it back: with a point, and never as `1e-7`. */
export function formatPlainNumber(value: number | undefined): string {
  if (value === undefined) return "";
  const text = String(value);
  if (!text.includes("e")) return text;
  const [, sign = "", digits = "", exponent = "0"] =
    /^(-?)(.*)e(.*)$/.exec(text.replace(".", "")) ?? [];
  const places = Number(exponent);
  return places < 0
    ? `${sign}0.${"0".repeat(-places - 1)}${digits}`
    : sign + digits.padEnd(places + 1, "0");
}
