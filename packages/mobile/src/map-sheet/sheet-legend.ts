import {
  formatCount,
  NO_FORMATION,
  symbolExtent,
  type Formation,
  type KeyRow,
} from "@outcrop/geology";
import { INK, paragraph, stack, type Block } from "./lettering";
import { MM_PER_DP } from "./sheet-frame";
import { element, placed, type Markup } from "./svg";
import { countSvg, leaderSvg, speckSvg, symbolSvg } from "./symbol-svg";

const FONT_MM = 2.9;
const PICTURE_WIDTH_MM = 10;
const INDENT_MM = 12.5;
const SYMBOL_ROW_MM = 4.4;
const ROW_GAP_MM = 0.8;
/** A long legend is set smaller, down to text of five points, and only then cut short. */
const SIZES = [1, 0.9, 0.8, 0.7, 0.6];
const KEY_COLOR = "#4A4A4A";

export interface LegendContent {
  readonly formations: readonly Pick<Formation, "name" | "colorHex">[];
  readonly key: readonly KeyRow[];
  readonly hasLeaders: boolean;
  readonly hasSpecks: boolean;
  readonly hasCounts: boolean;
}

/** With no picture it is a heading. A picture is in dp about the origin. */
interface LegendRow {
  readonly label: string;
  readonly picture?: readonly Markup[];
  readonly leastHeightMm?: number;
}

function swatchSvg(fill: string): Markup[] {
  const box = { x: -20, y: -8, width: 40, height: 16 };
  return [element("rect", { ...box, fill, stroke: INK, "stroke-width": 0.8 })];
}

function keyRowOf({ label, symbol }: KeyRow): LegendRow {
  const { yDp, heightDp } = symbolExtent(symbol);
  return {
    label,
    picture: [placed(0, -yDp, 1, symbolSvg(symbol, KEY_COLOR))],
    leastHeightMm: Math.max(SYMBOL_ROW_MM, heightDp * MM_PER_DP),
  };
}

function rowsOf({ formations, key, hasLeaders, hasSpecks, hasCounts }: LegendContent): LegendRow[] {
  const symbols = [
    ...key.map(keyRowOf),
    hasLeaders && {
      label: "Leader from a symbol to its outcrop",
      picture: [leaderSvg({ x: -20, y: 0 }, { x: 20, y: 0 }, 1)],
    },
    hasSpecks && {
      label: "Record with no room for its symbol",
      picture: speckSvg(NO_FORMATION.colorHex),
    },
    hasCounts && {
      label: "More records at this place",
      picture: countSvg({ text: "+4", widthDp: 22, heightDp: 15 }),
    },
  ].filter((row) => row !== false);
  const units = formations.map(({ name, colorHex }) => ({
    label: name,
    picture: swatchSvg(colorHex),
  }));
  const headed = (label: string, rows: LegendRow[]) =>
    rows.length > 0 ? [{ label }, ...rows] : [];
  return [...headed("Symbols", symbols), ...headed("Formations", units)];
}

function blockOf({ label, picture, leastHeightMm = 0 }: LegendRow, width: number): Block {
  if (!picture) {
    const heading = paragraph(label, 3.2, width, { "font-weight": "bold" });
    return { height: heading.height + 3.5, draw: (x, y) => heading.draw(x, y + 3) };
  }
  const words = paragraph(label, FONT_MM, width - INDENT_MM);
  const height = Math.max(words.height, leastHeightMm);
  return {
    height,
    draw: (x, y) => [
      placed(x + PICTURE_WIDTH_MM / 2, y + height / 2, MM_PER_DP, picture),
      ...words.draw(x + INDENT_MM, y + (height - words.height) / 2),
    ],
  };
}

/** As many of the blocks as fit, and a line that counts the rest. */
function cutShort(blocks: readonly Block[], width: number, height: number): Block[] {
  let room = height - 3 * FONT_MM;
  const kept = blocks.filter((block) => (room -= block.height + ROW_GAP_MM) >= 0);
  const rest = `and ${formatCount(blocks.length - kept.length)} more, for which there is no room`;
  return [...kept, paragraph(rest, FONT_MM, width)];
}

export function legendOf(content: LegendContent, width: number, height: number): Block {
  const rows = rowsOf(content);
  const blocksAt = (size: number) => rows.map((row) => blockOf(row, width / size));
  const fitting = SIZES.find((size) => stack(ROW_GAP_MM, blocksAt(size)).height * size <= height);
  const size = fitting ?? Math.min(...SIZES);
  const blocks = fitting ? blocksAt(size) : cutShort(blocksAt(size), width / size, height / size);
  return { height, draw: (x, y) => [placed(x, y, size, stack(ROW_GAP_MM, blocks).draw(0, 0))] };
}
