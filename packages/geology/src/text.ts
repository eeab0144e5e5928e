/** Two names are the same name when their keys are equal, whatever their case or spacing. */
export function nameKey(name: string): string {
  return name.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}

/** Letters and dashes that Unicode does not split into a plain one and an accent. */
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  "‐": "-",
  "–": "-",
  "—": "-",
  "−": "-",
};

const NEEDS_FOLDING = /[^ -~]|['"`]/;

/** Text as a search compares it: with no case, accents, apostrophes or quotation marks. */
export function searchKey(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return text
    .replace(/['"`´‘’ʻʼ“”„]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (character) => PLAIN_FORMS[character] ?? character);
}

/** `50,000`, in every locale. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** `1 record`, `3 records`. */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** `a, b, c`, or with more than `most`, `a, b, c and 20 more`. */
export function shortListOf(
  names: readonly string[],
  most: number,
  write = (name: string) => name,
): string {
  const listed = names
    .slice(0, most)
    .map((name) => write(name))
    .join(", ");
  return names.length > most ? `${listed} and ${formatCount(names.length - most)} more` : listed;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
