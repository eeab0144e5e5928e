export { ALL_GLYPHS, HALO_DP } from "./glyphs";
export type { Glyph, InkDisc } from "./ink";
export * from "./symbol-geometry";
export * from "./type-marks";
