import { Svg } from "react-native-svg";
import { SymbolShape, type SymbolShapeProps } from "./symbol-shape";

const SPAN_DP = 62;

interface SymbolIconProps extends SymbolShapeProps {
  readonly width?: number;
  readonly height?: number;
}

export function SymbolIcon({ width = 48, height, ...shape }: SymbolIconProps) {
  const tallDp = (SPAN_DP * (height ?? width)) / width;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height ?? width}
      viewBox={`${-SPAN_DP / 2} ${-tallDp / 2} ${SPAN_DP} ${tallDp}`}
    >
      <SymbolShape {...shape} />
    </Svg>
  );
}
