export { mapSheetSvg } from "./map-sheet";
export { PAPERS, SCALES, formatScale, scaleToFit, sheetFrameOf, type Paper } from "./sheet-frame";
