import {
  coatsOf,
  LABEL_STYLE,
  type Coat,
  type Glyph,
  type SymbolGeometry,
  type SymbolLabel,
  type TurnedGlyph,
} from "@outcrop/geology";
import { G, Path, Text } from "react-native-svg";
import { LABEL_FONT_FAMILY } from "../../theme";

/** With a `plainColor` it is set in that, and has no halo. */
function Label({ text, xDp, yDp, plainColor }: SymbolLabel & { readonly plainColor?: string }) {
  const { fontDp, baselineDp, color, haloDp, haloColor } = LABEL_STYLE;
  const setting = {
    x: xDp,
    y: yDp + baselineDp,
    fontFamily: LABEL_FONT_FAMILY,
    fontSize: fontDp,
    textAnchor: "middle",
  } as const;
  return (
    <>
      {!plainColor && (
        <Text {...setting} stroke={haloColor} strokeWidth={2 * haloDp} strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...setting} fill={plainColor ?? color}>
        {text}
      </Text>
    </>
  );
}

export interface SymbolShapeProps {
  readonly symbol: SymbolGeometry;
  readonly color: string;
  /** Without its casing and halos, a symbol and its labels are all in `color`, like text. */
  readonly hasHalo?: boolean;
  readonly hasNumber?: boolean;
}

function CoatOfGlyph({ glyph, color, opacity, spreadDp }: Coat & { readonly glyph: Glyph }) {
  const pen = { stroke: color, strokeOpacity: opacity };
  return (
    <>
      {glyph.strokes.map(({ path, widthDp }) => (
        <Path key={widthDp} d={path} fill="none" strokeWidth={widthDp + 2 * spreadDp} {...pen} />
      ))}
      {glyph.fillPath ? (
        <Path d={glyph.fillPath} fill={color} strokeWidth={2 * spreadDp} {...pen} />
      ) : null}
    </>
  );
}

/** A symbol in SVG about the origin, from the same geometry as the map's. */
export function SymbolShape({
  symbol,
  color,
  hasHalo = true,
  hasNumber = false,
}: SymbolShapeProps) {
  const coats = coatsOf(color).slice(hasHalo ? 0 : -1);
  const plainColor = hasHalo ? undefined : color;
  const draw = ({ glyph, rotationDeg }: TurnedGlyph) => (
    <G transform={`rotate(${rotationDeg})`} strokeLinecap="round" strokeLinejoin="round">
      {coats.map((coat) => (
        <CoatOfGlyph key={coat.spreadDp} glyph={glyph} {...coat} />
      ))}
    </G>
  );
  return (
    <>
      {symbol.slipLine && draw(symbol.slipLine)}
      {draw(symbol)}
      {hasNumber && symbol.dipLabel && <Label {...symbol.dipLabel} plainColor={plainColor} />}
      {symbol.typeLabel && <Label {...symbol.typeLabel} plainColor={plainColor} />}
    </>
  );
}
