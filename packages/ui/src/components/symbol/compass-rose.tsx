import { DARK_INK, RADIANS_PER_DEGREE, symbolExtent } from "@outcrop/geology";
import { Circle, G, Path, Svg, Text } from "react-native-svg";
import { LABEL_FONT_FAMILY, useThemeColor } from "../../theme";
import { SymbolShape, type SymbolShapeProps } from "./symbol-shape";

const DIAL_DP = 40;
/** Inside the graduations. */
const FACE_DP = 37;
const LETTERS_DP = 46;

function pointAt(azimuthDeg: number, radius: number) {
  const angle = azimuthDeg * RADIANS_PER_DEGREE;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)].map((length) =>
    Number(length.toFixed(2)),
  );
}

const GRADUATIONS = Array.from(
  { length: 36 },
  (_, step) =>
    `M${pointAt(step * 10, DIAL_DP)}L${pointAt(step * 10, DIAL_DP - (step % 9 === 0 ? 5 : 2.5))}`,
).join("");

function Dial() {
  const [face, ink] = [useThemeColor("paper"), useThemeColor("ink")];
  return (
    <>
      <Circle r={DIAL_DP} fill={face} />
      <Path d={GRADUATIONS} stroke={DARK_INK} strokeWidth={0.4} />
      {[..."NESW"].map((letter, quarter) => {
        const [x, y = 0] = pointAt(quarter * 90, LETTERS_DP);
        return (
          <Text
            key={letter}
            x={x}
            y={y + 2.7}
            fill={ink}
            fontFamily={LABEL_FONT_FAMILY}
            fontSize={8}
            textAnchor="middle"
          >
            {letter}
          </Text>
        );
      })}
    </>
  );
}

/** A large symbol on a north-up dial. */
export function CompassRose({ size, ...shape }: SymbolShapeProps & { readonly size: number }) {
  const scale = Math.min(1, FACE_DP / symbolExtent(shape.symbol).reachDp);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Dial />
      <G transform={`scale(${scale})`}>
        <SymbolShape hasNumber {...shape} />
      </G>
    </Svg>
  );
}
