/* The map's marks in dp about the origin, from the same geometry and style as the screen's. */
import {
  coatsOf,
  COUNT_STYLE,
  LABEL_STYLE,
  LEADER,
  NAME_STYLE,
  SPECK,
  type Coat,
  type Glyph,
  type MapTextStyle,
  type SymbolGeometry,
  type TurnedGlyph,
} from "@outcrop/geology";
import type { Point } from "../map/camera";
import { INK, text } from "./lettering";
import { element, numbers, type Markup } from "./svg";

const CENTRED_BOLD = { "text-anchor": "middle", "font-weight": "bold" };
const ROUNDED = { "stroke-linecap": "round", "stroke-linejoin": "round" };

/** Two texts, since not every drawing program knows `paint-order`. */
function haloed(words: string, x: number, y: number, style: MapTextStyle): Markup[] {
  const halo = { fill: style.haloColor, stroke: style.haloColor, "stroke-width": 2 * style.haloDp };
  return [{ ...halo, ...ROUNDED }, { fill: style.color }].map((paint) =>
    text(words, x, y + style.baselineDp, style.fontDp, { ...CENTRED_BOLD, ...paint }),
  );
}

function coatSvg({ strokes, fillPath }: Glyph, { color, opacity, spreadDp }: Coat): Markup {
  return element("g", { stroke: color, opacity: opacity < 1 ? opacity : undefined }, [
    ...strokes.map(({ path, widthDp }) =>
      element("path", { d: path, fill: "none", "stroke-width": widthDp + 2 * spreadDp }),
    ),
    fillPath && element("path", { d: fillPath, fill: color, "stroke-width": 2 * spreadDp }),
  ]);
}

function glyphSvg({ glyph, rotationDeg }: TurnedGlyph, color: string): Markup {
  const coats = coatsOf(color).map((coat) => coatSvg(glyph, coat));
  return element("g", { transform: `rotate(${numbers(rotationDeg)})`, ...ROUNDED }, coats);
}

export function symbolSvg(symbol: SymbolGeometry, color: string): Markup[] {
  return [
    ...[symbol.slipLine, symbol].flatMap((turned) => (turned ? glyphSvg(turned, color) : [])),
    ...[symbol.dipLabel, symbol.typeLabel].flatMap((label) =>
      label ? haloed(label.text, label.xDp, label.yDp, LABEL_STYLE) : [],
    ),
  ];
}

export function nameSvg(name: string): Markup[] {
  return haloed(name, 0, 0, NAME_STYLE);
}

export function speckSvg(color: string): Markup[] {
  const r = SPECK.radiusDp + SPECK.casingDp / 2;
  return [element("circle", { r, fill: color, stroke: INK, "stroke-width": SPECK.casingDp })];
}

export function countSvg(count: { text: string; widthDp: number; heightDp: number }): Markup[] {
  const { widthDp: width, heightDp: height } = count;
  const { fill, color, fontDp, baselineDp } = COUNT_STYLE;
  return [
    element("rect", { x: -width / 2, y: -height / 2, width, height, rx: height / 2, fill }),
    text(count.text, 0, baselineDp, fontDp, { ...CENTRED_BOLD, fill: color }),
  ];
}

/** Its ends may be in any unit, of which a dp is `dpLength`. */
export function leaderSvg(from: Point, to: Point, dpLength: number): Markup {
  const { color, widthDp, dashDp, underlay } = LEADER;
  const d = `M${numbers(from.x, from.y)}L${numbers(to.x, to.y)}`;
  const line = (stroke: string, lineDp: number) => ({
    d,
    stroke,
    "stroke-width": lineDp * dpLength,
  });
  const dash = dashDp * dpLength;
  return element("g", {}, [
    element("path", { ...line(underlay.color, underlay.widthDp), opacity: underlay.opacity }),
    element("path", { ...line(color, widthDp), "stroke-dasharray": numbers(dash, dash / 2) }),
  ]);
}
