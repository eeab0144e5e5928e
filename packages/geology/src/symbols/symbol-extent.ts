import { RADIANS_PER_DEGREE } from "../distance";
import type { InkDisc } from "./ink";
import { CASING_DP, LABEL_STYLE } from "./map-style";
import type { SymbolGeometry, SymbolLabel, TurnedGlyph } from "./symbol-geometry";

/** The upright box round a symbol, with its middle given from the record's position. */
export interface SymbolExtent extends Omit<SymbolLabel, "text"> {
  /** Of the circle about that middle which holds the symbol. */
  readonly radiusDp: number;
  /** The same about the record's position. */
  readonly reachDp: number;
}

function discsOfGlyph({ glyph, rotationDeg }: TurnedGlyph): InkDisc[] {
  const cos = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  return glyph.discs.map(({ xDp, yDp, radiusDp }) => ({
    xDp: xDp * cos - yDp * sin,
    yDp: xDp * sin + yDp * cos,
    radiusDp: radiusDp + CASING_DP,
  }));
}

function discsOfLabel({ xDp, yDp, widthDp, heightDp }: SymbolLabel): InkDisc[] {
  return [-0.5, 0.5].flatMap((right) =>
    [-0.5, 0.5].map((down) => ({
      xDp: xDp + right * widthDp,
      yDp: yDp + down * heightDp,
      radiusDp: LABEL_STYLE.haloDp,
    })),
  );
}

/** Takes in the casing, the slip line and whichever labels the symbol has. */
export function symbolExtent(symbol: SymbolGeometry): SymbolExtent {
  const discs = [
    ...[symbol, symbol.slipLine].flatMap((turned) => (turned ? discsOfGlyph(turned) : [])),
    ...[symbol.dipLabel, symbol.typeLabel].flatMap((label) => (label ? discsOfLabel(label) : [])),
  ];
  const reach = (along: (disc: InkDisc) => number) =>
    Math.max(...discs.map((disc) => along(disc) + disc.radiusDp));
  const [left, right] = [reach((disc) => -disc.xDp), reach((disc) => disc.xDp)];
  const [up, down] = [reach((disc) => -disc.yDp), reach((disc) => disc.yDp)];
  const [xDp, yDp] = [(right - left) / 2, (down - up) / 2];
  return {
    xDp,
    yDp,
    widthDp: left + right,
    heightDp: up + down,
    radiusDp: reach((disc) => Math.hypot(disc.xDp - xDp, disc.yDp - yDp)),
    reachDp: reach((disc) => Math.hypot(disc.xDp, disc.yDp)),
  };
}
