import { textWidthOf } from "@outcrop/geology";
import { element, type Attributes, type Markup } from "./svg";

export const INK = "#141414";
export const FONT_FAMILY = "'Source Sans 3', 'Source Sans Pro', Arial, Helvetica, sans-serif";
const LINE_SPACING = 1.25;

export function text(words: string, x: number, y: number, size: number, more?: Attributes): Markup {
  return element("text", { x, y, "font-size": size, ...more }, [words]);
}

/** SVG wraps no text. A word is broken only if it is longer than a line. */
function wrapped(words: string, size: number, width: number): string[] {
  const fits = (line: string) => textWidthOf(line.trim(), { fontDp: size }) <= width;
  const pieces = words.split(/(?= )/).flatMap((word) => (fits(word) ? word : [...word]));
  const lines = [""];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim());
}

/** Something of a known height, to be drawn with its top left corner at a point. */
export interface Block {
  readonly height: number;
  draw(x: number, y: number): Markup[];
}

export function paragraph(words: string, size: number, width: number, more?: Attributes): Block {
  const lines = wrapped(words, size, width);
  return {
    height: lines.length * size * LINE_SPACING,
    draw: (x, y) =>
      lines.map((line, index) => text(line, x, y + size * (1 + index * LINE_SPACING), size, more)),
  };
}

/** Blocks one below another. */
export function stack(gap: number, blocks: readonly Block[]): Block {
  return {
    height: blocks.reduce((sum, { height }) => sum + gap + height, -gap),
    draw(x, top) {
      let y = top;
      return blocks.flatMap((block) => {
        const drawn = block.draw(x, y);
        y += block.height + gap;
        return drawn;
      });
    },
  };
}
