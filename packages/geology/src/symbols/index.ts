export type { Glyph, InkDisc } from "./ink";
export * from "./map-style";
export * from "./symbol-extent";
export * from "./symbol-geometry";
export * from "./type-marks";
