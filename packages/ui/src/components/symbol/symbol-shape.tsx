import {
  DARK_HALO,
  HALO_DP,
  haloColorOf,
  LABEL_BASELINE_DP,
  LABEL_FONT_DP,
  LABEL_HALO_DP,
  LIGHT_HALO,
  type Glyph,
  type SymbolGeometry,
  type SymbolLabel,
  type TurnedGlyph,
} from "@outcrop/geology";
import { G, Path, Text } from "react-native-svg";
import { LABEL_FONT_FAMILY } from "../../theme";

function Label({ text, xDp, yDp }: SymbolLabel) {
  const setting = {
    x: xDp,
    y: yDp + LABEL_BASELINE_DP,
    fontFamily: LABEL_FONT_FAMILY,
    fontSize: LABEL_FONT_DP,
    textAnchor: "middle",
  } as const;
  return (
    <>
      <Text {...setting} stroke={LIGHT_HALO} strokeWidth={2 * LABEL_HALO_DP} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...setting} fill={DARK_HALO}>
        {text}
      </Text>
    </>
  );
}

export interface SymbolShapeProps {
  readonly symbol: SymbolGeometry;
  readonly color: string;
  readonly hasHalo?: boolean;
  readonly hasNumber?: boolean;
}

function Coat({ glyph, paint, spreadDp }: { glyph: Glyph; paint: string; spreadDp: number }) {
  return (
    <>
      {glyph.strokes.map(({ path, widthDp }) => (
        <Path
          key={widthDp}
          d={path}
          fill="none"
          stroke={paint}
          strokeWidth={widthDp + 2 * spreadDp}
        />
      ))}
      {glyph.fillPath ? (
        <Path d={glyph.fillPath} fill={paint} stroke={paint} strokeWidth={2 * spreadDp} />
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
  const draw = ({ glyph, rotationDeg }: TurnedGlyph) => (
    <G transform={`rotate(${rotationDeg})`} strokeLinecap="round" strokeLinejoin="round">
      {hasHalo && <Coat glyph={glyph} paint={haloColorOf(color)} spreadDp={HALO_DP} />}
      <Coat glyph={glyph} paint={color} spreadDp={0} />
    </G>
  );
  return (
    <>
      {symbol.slipLine && draw(symbol.slipLine)}
      {draw(symbol)}
      {hasNumber && symbol.dipLabel && <Label {...symbol.dipLabel} />}
      {symbol.typeLabel && <Label {...symbol.typeLabel} />}
    </>
  );
}
