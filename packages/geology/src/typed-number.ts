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
