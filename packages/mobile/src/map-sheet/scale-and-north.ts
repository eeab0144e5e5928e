import type { DistanceUnit } from "@outcrop/geology";
import { scaleBarOf } from "../map/camera";
import { INK, text, type Block } from "./lettering";
import { formatScale, MM_PER_DP, type SheetFrame } from "./sheet-frame";
import { element, placed, type Markup } from "./svg";

const HEIGHT_MM = 13;
const ARROW_ROOM_MM = 14;
const OUTLINE = { stroke: INK, "stroke-width": 0.2, "stroke-linejoin": "round" };

function scaleBarSvg({ camera, column, scale }: SheetFrame, unit: DistanceUnit): Markup[] {
  const { label, lengthM } = scaleBarOf(camera, (column.width - ARROW_ROOM_MM) / MM_PER_DP, unit);
  const lengthMm = (lengthM * 1000) / scale;
  const parts = /^[0.]*2/.test(label) ? 4 : 5;
  const width = lengthMm / parts;
  return [
    ...Array.from({ length: parts }, (_, part) => {
      const fill = part % 2 ? "#FFFFFF" : INK;
      return element("rect", { x: part * width, width, height: 1.4, fill, ...OUTLINE });
    }),
    text("0", 0, 4.6, 2.6, { "text-anchor": "middle" }),
    text(label, lengthMm, 4.6, 2.6, { "text-anchor": "middle" }),
  ];
}

const NORTH_ARROW = [
  text("N", 0, 2.8, 3.4, { "text-anchor": "middle", "font-weight": "bold" }),
  element("path", { d: "M0 3.8L-2.3 12.6L0 10.6Z", fill: INK, ...OUTLINE }),
  element("path", { d: "M0 3.8L2.3 12.6L0 10.6Z", fill: "#FFFFFF", ...OUTLINE }),
];

export function scaleAndNorthOf(frame: SheetFrame, unit: DistanceUnit): Block {
  return {
    height: HEIGHT_MM,
    draw: (x, y) => [
      text(formatScale(frame.scale), x, y + 5, 4, { "font-weight": "bold" }),
      element("g", { id: "scale-bar" }, [placed(x, y + 8, 1, scaleBarSvg(frame, unit))]),
      element("g", { id: "north-arrow" }, [placed(x + frame.column.width - 3, y, 1, NORTH_ARROW)]),
    ],
  };
}
