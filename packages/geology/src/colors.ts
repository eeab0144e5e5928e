export const NO_FORMATION_COLOR = "#808080";
export const DARK_INK = "#141414";
export const LIGHT_INK = "#FFFFFF";

/** Strong colours that stand out on imagery, ordered so that neighbours differ most. */
export const FORMATION_PALETTE = [
  { name: "Vermilion", hex: "#E4502A" },
  { name: "Yellow", hex: "#F2C12E" },
  { name: "Green", hex: "#2E9E5B" },
  { name: "Purple", hex: "#8E4EC6" },
  { name: "Sky blue", hex: "#45C4F0" },
  { name: "Pink", hex: "#F58FC2" },
  { name: "Navy", hex: "#1F3FA8" },
  { name: "Lime", hex: "#B2E03C" },
  { name: "Maroon", hex: "#8F1D35" },
  { name: "Orange", hex: "#FF9429" },
  { name: "Teal", hex: "#0B7C85" },
  { name: "Magenta", hex: "#D6219B" },
  { name: "Mint", hex: "#7DF0C5" },
  { name: "Brown", hex: "#7A4A1E" },
  { name: "Lavender", hex: "#B9A6FF" },
  { name: "Forest", hex: "#1D5A24" },
] as const;

export type Rgb = readonly [red: number, green: number, blue: number];

function rgbOf(colorHex: string): Rgb {
  const value = Number.parseInt(colorHex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function hexOfRgb(rgb: Rgb): string {
  return `#${rgb.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
}

/** Reads `#2e9e5b`, `2E9E5B` or `#fc0` as `#RRGGBB`. */
export function parseColorHex(text: string): string | undefined {
  const [, long, short] =
    /^(?:#?([0-9A-F]{6})|#([0-9A-F]{3}))$/.exec(text.trim().toUpperCase()) ?? [];
  const digits = long ?? short?.replace(/./g, "$&$&");
  return digits && `#${digits}`;
}

/** WCAG relative luminance. */
function luminanceOf(colorHex: string): number {
  const linear = (channel: number) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = rgbOf(colorHex);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

/** White while white gives a contrast of 3:1, and dark for lighter colours. */
export function contrastColorOf(colorHex: string): string {
  return luminanceOf(colorHex) > 0.3 ? DARK_INK : LIGHT_INK;
}

/** Steps hue, brightness and saturation by irrational fractions, so the series spreads evenly. */
function spreadColor(step: number): string {
  const hueSixths = ((step * 0.618034) % 1) * 6;
  const brightness = 255 * (0.6 + 0.4 * ((step * 0.414214) % 1));
  const saturation = 0.55 + 0.4 * ((step * 0.732051) % 1);
  const channel = (shift: number) => {
    const sector = (shift + hueSixths) % 6;
    return Math.round(brightness * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1))));
  };
  return hexOfRgb([channel(5), channel(3), channel(1)]);
}

const LOOKALIKE_DISTANCE = 40;

function looksLike([red, green, blue]: Rgb, other: Rgb): boolean {
  return Math.hypot(red - other[0], green - other[1], blue - other[2]) < LOOKALIKE_DISTANCE;
}

/** Each call of the returned function gives a colour that is not yet in use, and never a grey. */
export function autoColors(usedColors: readonly string[]): () => string {
  const used = new Set(usedColors.map((color) => color.toUpperCase()));
  const usedRgb = [...used].map(rgbOf);
  const palette = FORMATION_PALETTE.map(({ hex }): string => hex).filter(
    (hex) => !usedRgb.some((other) => looksLike(rgbOf(hex), other)),
  );
  let step = 0;
  return () => {
    let color = palette.shift();
    while (color === undefined || used.has(color)) color = spreadColor(++step);
    used.add(color);
    return color;
  };
}
