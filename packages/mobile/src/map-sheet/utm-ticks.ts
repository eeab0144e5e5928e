import { utmOf, type UtmZone } from "@outcrop/geology";
import { INK, text } from "./lettering";
import type { SheetFrame } from "./sheet-frame";
import { element, numbers, type Markup } from "./svg";

/** A wider map lies far outside any one zone. */
const WIDEST_GROUND_M = 800_000;
const LEAST_SPACING_MM = 30;
const TICK_MM = 1.6;
const LABEL_MM = 2.3;
/** A label nearer than this to a corner would run past it. */
const CORNER_MM = 7;

/** Each runs from the corner `start`, in fractions of the map, the way that its metres rise. */
const EDGES = [
  { axis: "eastingM", start: [0, 0], along: [1, 0], outward: -1 },
  { axis: "eastingM", start: [0, 1], along: [1, 0], outward: 1 },
  { axis: "northingM", start: [0, 1], along: [0, -1], outward: -1 },
  { axis: "northingM", start: [1, 1], along: [0, -1], outward: 1 },
] as const;

/** The zone of the map's middle, if one zone's grid can serve all of it. */
export function zoneOfSheet({ placeAt, map, scale }: SheetFrame): UtmZone | undefined {
  const isOnGrid = utmOf(placeAt(0.5, 0)) && utmOf(placeAt(0.5, 1));
  const isNarrow = (map.width * scale) / 1000 <= WIDEST_GROUND_M;
  return isOnGrid && isNarrow ? utmOf(placeAt(0.5, 0.5))?.zone : undefined;
}

function spacingMOf(scale: number): number {
  const leastM = (LEAST_SPACING_MM * scale) / 1000;
  const decade = 10 ** Math.floor(Math.log10(leastM));
  return decade * ([1, 2, 5].find((step) => step * decade >= leastM) ?? 10);
}

/** Where from 0 to 1 a rising function reaches a value. */
function crossingOf(valueAt: (fraction: number) => number, value: number): number {
  let fraction = 0.5;
  for (let step = 0.25; step > 1e-6; step /= 2)
    fraction += valueAt(fraction) < value ? step : -step;
  return fraction;
}

/** Grid north is not true north, so each edge has its own crossings, and opposite ticks pair up. */
export function utmTicksSvg({ map, scale, placeAt }: SheetFrame, zone: UtmZone): Markup[] {
  const spacingM = spacingMOf(scale);
  return EDGES.flatMap(({ axis, start, along, outward }) => {
    const pointAt = (fraction: number) =>
      [start[0] + along[0] * fraction, start[1] + along[1] * fraction] as const;
    const metresAt = (fraction: number) =>
      utmOf(placeAt(...pointAt(fraction)), zone)?.[axis] ?? NaN;
    const isSide = axis === "northingM";
    // Turned a quarter to the left, the left edge is lettered as the top is, and the right as the bottom.
    const baseline = outward < 0 ? -TICK_MM - 0.7 : TICK_MM + LABEL_MM;

    const ticks: Markup[] = [];
    for (let m = Math.ceil(metresAt(0) / spacingM) * spacingM; m < metresAt(1); m += spacingM) {
      const fraction = crossingOf(metresAt, m);
      const [across, down] = pointAt(fraction);
      const at = numbers(map.x + across * map.width, map.y + down * map.height);
      const cornerMm = Math.min(fraction, 1 - fraction) * (isSide ? map.height : map.width);
      ticks.push(
        element("g", { transform: `translate(${at}) rotate(${isSide ? -90 : 0})` }, [
          element("path", { d: `M0 ${-TICK_MM}V${TICK_MM}`, stroke: INK, "stroke-width": 0.2 }),
          cornerMm > CORNER_MM &&
            text(`${m} ${isSide ? "N" : "E"}`, 0, baseline, LABEL_MM, { "text-anchor": "middle" }),
        ]),
      );
    }
    return ticks;
  });
}
