export { ALL_GLYPHS, HALO_DP } from "./glyphs";
export type { Glyph, InkDisc } from "./ink";
export * from "./map-style";
export * from "./symbol-geometry";
export * from "./type-marks";
