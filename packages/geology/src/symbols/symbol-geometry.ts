import { RADIANS_PER_DEGREE } from "../distance";
import type { Measurement, RecordKind, RecordType } from "../entities";
import { attitudeOf, canBeOverturned, strikeOf } from "../orientation";
import { DOT_GLYPH, HALO_DP, OVERTURNED_GLYPH, PLANAR_GLYPHS, type Glyph } from "./glyphs";

/** Labels are set upright in Source Sans 3 Bold, dark with a white halo. */
export const LABEL_FONT_DP = 15;
export const LABEL_HALO_DP = 2;
/** How far the baseline lies below the middle of a label. */
export const LABEL_BASELINE_DP = 5;
const DIGIT_WIDTH_DP = 8;
const LETTER_WIDTH_DP = 10;
const LABEL_HEIGHT_DP = 2 * LABEL_BASELINE_DP;
const LABEL_GAP_DP = HALO_DP + LABEL_HALO_DP;

/** Text whose ink fills a box centred this far from the record's position, with y down. */
export interface SymbolLabel {
  readonly text: string;
  readonly xDp: number;
  readonly yDp: number;
  readonly widthDp: number;
  readonly heightDp: number;
}

export interface SymbolGeometry {
  readonly glyph: Glyph;
  /** Clockwise on a north-up map. It turns the glyph, never the labels. */
  readonly rotationDeg: number;
  readonly dipLabel?: SymbolLabel;
  readonly typeLabel?: SymbolLabel;
}

/** Where symbols overlap, the higher rank lies on top and keeps its number. */
export const SYMBOL_RANK: Readonly<Record<RecordKind, number>> = {
  other: 0,
  joint: 1,
  custom: 2,
  contact: 3,
  fault: 4,
  bedding: 5,
};

function labelToward(
  text: string,
  characterDp: number,
  azimuthDeg: number,
  clearDp: number,
): SymbolLabel {
  const east = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
  const widthDp = text.length * characterDp;
  const halfDepthDp = (Math.abs(east) * widthDp + Math.abs(north) * LABEL_HEIGHT_DP) / 2;
  const distanceDp = clearDp + LABEL_GAP_DP + halfDepthDp;
  return {
    text,
    xDp: east * distanceDp,
    yDp: -north * distanceDp,
    widthDp,
    heightDp: LABEL_HEIGHT_DP,
  };
}

/**
 * The one source of a record's symbol, for the map, the form, the list and the detail.
 * `initial` is a custom type's mark, from `typeInitials`.
 */
export function symbolOf(
  type: Pick<RecordType, "kind" | "planar">,
  measurement: Measurement,
  initial?: string,
): SymbolGeometry {
  if (type.kind === "other" || !type.planar) return { glyph: DOT_GLYPH, rotationDeg: 0 };
  const { dipAmount = 0, dipDirection = 0, overturned } = measurement;
  const attitude = attitudeOf(measurement);
  const isOriented = attitude === "inclined" || attitude === "vertical";
  const glyph =
    overturned && canBeOverturned(type.kind, measurement)
      ? OVERTURNED_GLYPH
      : PLANAR_GLYPHS[type.kind][attitude];
  return {
    glyph,
    rotationDeg: isOriented ? strikeOf(dipDirection) : 0,
    dipLabel:
      attitude === "inclined"
        ? labelToward(String(Math.round(dipAmount)), DIGIT_WIDTH_DP, dipDirection, glyph.downDipDp)
        : undefined,
    typeLabel: initial
      ? labelToward(initial, LETTER_WIDTH_DP, isOriented ? dipDirection + 180 : 180, glyph.upDipDp)
      : undefined,
  };
}
