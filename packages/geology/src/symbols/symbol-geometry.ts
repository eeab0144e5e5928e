import type { Measurement } from "../attributes";
import { RADIANS_PER_DEGREE } from "../distance";
import { angleBetween, attitudeOf, lineAttitudeOf, strikeOf } from "../orientation";
import { slipLineOf } from "../slip";
import { describeType, type DescribedType, type TypeDescription } from "../type-descriptions";
import { glyphOf, SLIP_GLYPHS } from "./glyphs";
import type { Glyph } from "./ink";
import { CASING_DP, LABEL_STYLE, textWidthOf } from "./map-style";

const DIGIT_WIDTH_DP = textWidthOf("0", LABEL_STYLE);
const LABEL_HEIGHT_DP = 2 * LABEL_STYLE.baselineDp;
const LABEL_GAP_DP = CASING_DP + LABEL_STYLE.haloDp;

/** Text whose ink fills a box centred this far from the record's position, with y down. */
export interface SymbolLabel {
  readonly text: string;
  readonly xDp: number;
  readonly yDp: number;
  readonly widthDp: number;
  readonly heightDp: number;
}

export interface TurnedGlyph {
  readonly glyph: Glyph;
  /** Clockwise on a north-up map. It turns the glyph, never the labels. */
  readonly rotationDeg: number;
}

export interface SymbolGeometry extends TurnedGlyph {
  /** A fault's slip line, drawn beneath its glyph. */
  readonly slipLine?: TurnedGlyph;
  /** The dip, or a line's plunge. */
  readonly dipLabel?: SymbolLabel;
  readonly typeLabel?: SymbolLabel;
}

/** A slip line further than this from the dip direction lies among the fault's own marks. */
const SLIP_ALONG_STRIKE_DEG = 50;

function labelToward(
  text: string,
  widthDp: number,
  azimuthDeg: number,
  clearDp: number,
): SymbolLabel {
  const east = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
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

function numberToward(angleDeg: number, azimuthDeg: number, clearDp: number): SymbolLabel {
  const text = String(Math.round(angleDeg));
  return labelToward(text, text.length * DIGIT_WIDTH_DP, azimuthDeg, clearDp);
}

function markToward(mark: string | undefined, azimuthDeg: number, clearDp: number) {
  return mark ? labelToward(mark, textWidthOf(mark, LABEL_STYLE), azimuthDeg, clearDp) : undefined;
}

/** The arrow, and how far down dip the number must lie to be clear of it. */
function slipOf({ details }: TypeDescription, measurement: Measurement) {
  const line = slipLineOf(measurement);
  if (!line || !details.includes("rake")) return undefined;
  const fromDipDeg = angleBetween(line.trend, measurement.dipDirection ?? 0);
  const isAlongStrike = fromDipDeg > SLIP_ALONG_STRIKE_DEG;
  const glyph = isAlongStrike ? SLIP_GLYPHS.long : SLIP_GLYPHS.short;
  return {
    arrow: { glyph, rotationDeg: line.trend },
    downDipDp: isAlongStrike ? 0 : glyph.radiusDp * Math.cos(fromDipDeg * RADIANS_PER_DEGREE),
  };
}

function planeSymbol(
  description: TypeDescription,
  measurement: Measurement,
  mark?: string,
): SymbolGeometry {
  const { dipAmount = 0, dipDirection = 0 } = measurement;
  const attitude = attitudeOf(measurement);
  const isOriented = attitude === "inclined" || attitude === "vertical";
  const glyph = glyphOf(description, attitude, measurement);
  const slip = slipOf(description, measurement);
  return {
    glyph,
    rotationDeg: isOriented ? strikeOf(dipDirection) : 0,
    slipLine: slip?.arrow,
    dipLabel:
      attitude === "inclined"
        ? numberToward(dipAmount, dipDirection, Math.max(glyph.downDipDp, slip?.downDipDp ?? 0))
        : undefined,
    typeLabel: markToward(mark, isOriented ? dipDirection + 180 : 180, glyph.upDipDp),
  };
}

function lineSymbol(
  description: TypeDescription,
  measurement: Measurement,
  mark?: string,
): SymbolGeometry {
  const { plunge = 0, trend = 0 } = measurement;
  const attitude = lineAttitudeOf(measurement);
  const rotationDeg = attitude === "inclined" || attitude === "horizontal" ? trend : 0;
  const glyph = glyphOf(description, attitude, measurement);
  const markDeg = rotationDeg + (attitude === "horizontal" ? 90 : 180);
  return {
    glyph,
    rotationDeg,
    dipLabel:
      attitude === "inclined" || attitude === "vertical"
        ? numberToward(plunge, rotationDeg, glyph.radiusDp)
        : undefined,
    typeLabel: markToward(mark, markDeg, glyph.downDipDp),
  };
}

/**
 * The one source of a record's symbol, for the map, the form, the list and the detail.
 * `mark` is a custom type's, from `typeMarks`.
 */
export function symbolOf(
  type: DescribedType,
  measurement: Measurement,
  mark?: string,
): SymbolGeometry {
  const description = describeType(type);
  if (description.shape === "plane") return planeSymbol(description, measurement, mark);
  if (description.shape === "line") return lineSymbol(description, measurement, mark);
  const glyph = glyphOf(description, "unmeasured", measurement);
  return { glyph, rotationDeg: 0, typeLabel: markToward(mark, 180, glyph.downDipDp) };
}
