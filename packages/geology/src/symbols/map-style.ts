/* How things are inked, alike on the map, in its key and on a map sheet. Lengths are in dp. */
import { DARK_INK, LIGHT_INK } from "../colors";

export const SYMBOL_SCALES = { small: 0.8, medium: 1, large: 1.3 } as const;
export type SymbolSize = keyof typeof SYMBOL_SCALES;

/** One pass over a glyph, reaching this far beyond its ink on each side. */
export interface Coat {
  readonly color: string;
  readonly opacity: number;
  readonly spreadDp: number;
}

export const CASING_DP = 1.3;

/**
 * From the bottom up. Every colour has the same casing: a dark hairline, which shows a pale symbol
 * on snow, in a faint pale rim, which shows a dark one on forest.
 */
export function coatsOf(color: string): Coat[] {
  return [
    { color: LIGHT_INK, opacity: 0.7, spreadDp: CASING_DP },
    { color: DARK_INK, opacity: 1, spreadDp: 0.6 },
    { color, opacity: 1, spreadDp: 0 },
  ];
}

/** All text is upright, in Source Sans 3 Bold. Its baseline lies `baselineDp` below its middle. */
export interface MapTextStyle {
  readonly fontDp: number;
  readonly baselineDp: number;
  readonly color: string;
  readonly haloDp: number;
  readonly haloColor: string;
}

/** Dips, plunges and the marks of custom types. */
export const LABEL_STYLE = {
  fontDp: 15,
  baselineDp: 5,
  color: DARK_INK,
  haloDp: 1.6,
  haloColor: LIGHT_INK,
};
export const NAME_STYLE = { ...LABEL_STYLE, fontDp: 11.5, baselineDp: 3.5, color: "#3A3A3A" };
/** On a pill of the colour `fill`. */
export const COUNT_STYLE = { fontDp: 11, baselineDp: 3.6, color: LIGHT_INK, fill: "#505050" };

/** A disc of its formation's colour, in a casing. */
export const SPECK = { radiusDp: 1.5, casingDp: 0.5 };
/** Dashes, with gaps half as long, on a pale line: one of the two shows on any ground. */
export const LEADER = {
  color: "#5A5A5A",
  widthDp: 0.9,
  dashDp: 3,
  underlay: { color: LIGHT_INK, opacity: 0.6, widthDp: 1.5 },
};

/** Rounded up from the font's own widths. Any other character is taken as a whole em. */
const EMS_BY_CHARACTER: readonly (readonly [RegExp, number])[] = [
  [/[\d+]/, 0.53],
  [/[-ijlI.,:;'|!/() ]/, 0.35],
  [/[mwMW]/, 0.86],
  [/[a-z_]/, 0.58],
  [/[A-Z]/, 0.69],
];

/** The room to keep for a text, known with no font at hand. */
export function textWidthOf(text: string, { fontDp }: { readonly fontDp: number }): number {
  let ems = 0;
  for (const character of text)
    ems += EMS_BY_CHARACTER.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
  return ems * fontDp;
}
