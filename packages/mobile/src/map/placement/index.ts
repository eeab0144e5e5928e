/* Where each record shows on the map. Drawing, tapping and the map sheet share it. No Skia or React. */
export { stationLeaderDp } from "./fan";
export { DRAFT_RADIUS_DP, type MapFocus } from "./focus";
export { createSymbolLayout, placeRecords, type MapContents, type SymbolLayout } from "./layout";
export type { PlacedSpeck, PlacedSymbol, PlacedText, Placement } from "./placement";
export { runSteps, type Steps } from "./steps";
