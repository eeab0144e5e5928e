/* Every shape that a record can have, each made when it is first asked for. */
import type { Measurement } from "../attributes";
import type { Attitude } from "../orientation";
import type { SymbolName, TypeDescription } from "../type-descriptions";
import { dot, fill, glyphFrom, type Glyph, type Ink } from "./ink";
import { LINE_SHAPES, slipArrow } from "./line-shapes";
import { PLANE_SHAPES, regular, type Shapes } from "./plane-shapes";

function point(ink: Ink): Shapes {
  const shape = () => [ink];
  return { unmeasured: shape, horizontal: shape, inclined: shape, vertical: shape };
}

const SHAPES: Readonly<Record<SymbolName, Shapes>> = {
  ...PLANE_SHAPES,
  ...LINE_SHAPES,
  sample: point(fill(...regular(3, 8))),
  dot: point(dot(5.5)),
};

/** They point north. The long one shows beyond the end of a fault that it lies along. */
export const SLIP_GLYPHS = {
  short: glyphFrom("slip-short", slipArrow(22)),
  long: glyphFrom("slip-long", slipArrow(32)),
};

const made = new Map<string, Glyph>();

export function glyphOf(
  { symbol, shape, details }: TypeDescription,
  attitude: Attitude,
  measurement: Measurement,
): Glyph {
  let key = shape === "point" ? symbol : `${symbol}-${attitude}`;
  for (const detail of details) {
    if (typeof measurement[detail] === "string") key += `-${measurement[detail]}`;
  }
  let glyph = made.get(key);
  if (!glyph) {
    const own = Object.fromEntries(details.map((detail) => [detail, measurement[detail]]));
    made.set(key, (glyph = glyphFrom(key, SHAPES[symbol][attitude](own))));
  }
  return glyph;
}
