import { symbolExtent } from "@outcrop/geology";
import { Svg } from "react-native-svg";
import { SymbolShape, type SymbolShapeProps } from "./symbol-shape";

/** The icon's width shows this much, unless the symbol needs more. */
const SPAN_DP = 54;
/** Letters reach a little beyond the box of a digit. */
const MARGIN_DP = 1;

interface SymbolIconProps extends SymbolShapeProps {
  readonly width?: number;
  readonly height?: number;
}

/** A whole symbol in the middle of a box, made smaller if it would not fit. */
export function SymbolIcon({ width = 48, height = width, ...shape }: SymbolIconProps) {
  const { symbol, hasNumber } = shape;
  const { xDp, yDp, widthDp, heightDp } = symbolExtent(
    hasNumber ? symbol : { ...symbol, dipLabel: undefined },
  );
  const wideDp = Math.max(
    SPAN_DP,
    widthDp + 2 * MARGIN_DP,
    ((heightDp + 2 * MARGIN_DP) * width) / height,
  );
  const tallDp = (wideDp * height) / width;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${xDp - wideDp / 2} ${yDp - tallDp / 2} ${wideDp} ${tallDp}`}
    >
      <SymbolShape {...shape} />
    </Svg>
  );
}
