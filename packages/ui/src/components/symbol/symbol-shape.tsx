import {
  DARK_HALO,
  HALO_DP,
  haloColorOf,
  LABEL_BASELINE_DP,
  LABEL_FONT_DP,
  LABEL_HALO_DP,
  LIGHT_HALO,
  type SymbolGeometry,
  type SymbolLabel,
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

/** A symbol in SVG about the origin, from the same geometry as the map's. */
export function SymbolShape({
  symbol,
  color,
  hasHalo = true,
  hasNumber = false,
}: SymbolShapeProps) {
  const { strokePath, fillPath, strokeDp } = symbol.glyph;
  const coat = (paint: string, spreadDp: number) => (
    <>
      {strokePath ? (
        <Path d={strokePath} fill="none" stroke={paint} strokeWidth={strokeDp + 2 * spreadDp} />
      ) : null}
      {fillPath ? (
        <Path d={fillPath} fill={paint} stroke={paint} strokeWidth={2 * spreadDp} />
      ) : null}
    </>
  );
  return (
    <>
      <G transform={`rotate(${symbol.rotationDeg})`} strokeLinecap="round" strokeLinejoin="round">
        {hasHalo && coat(haloColorOf(color), HALO_DP)}
        {coat(color, 0)}
      </G>
      {hasNumber && symbol.dipLabel && <Label {...symbol.dipLabel} />}
      {symbol.typeLabel && <Label {...symbol.typeLabel} />}
    </>
  );
}
