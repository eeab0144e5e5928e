import { DARK_HALO, haloColorOf } from "@outcrop/geology";
import {
  BlendMode,
  Skia,
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkRect,
  type SkRSXform,
} from "@shopify/react-native-skia";
import { onWholePixel } from "../camera/camera-math";
import type { Sprite, SpriteSheet } from "./sprite-sheet";
import type { Placement } from "./symbol-placement";
import { LOOK, type SymbolTable } from "./symbol-table";

/** What turns a table's rows into ink. */
export interface SymbolKit {
  readonly sheet: SpriteSheet;
  readonly paint: SkPaint;
  readonly inkTints: readonly SkColor[];
  readonly hasDarkHalo: readonly boolean[];
  readonly readyInked: readonly (readonly (Sprite | undefined)[])[];
  readonly noTint: SkColor;
}

export function createSymbolKit(sheet: SpriteSheet, colors: readonly string[]): SymbolKit {
  return {
    sheet,
    paint: Skia.Paint(),
    inkTints: colors.map((color) => Skia.Color(color)),
    hasDarkHalo: colors.map((color) => haloColorOf(color) === DARK_HALO),
    readyInked: colors.map((color) => sheet.readyInked[color] ?? []),
    noTint: Skia.Color("#FFFFFF"),
  };
}

/**
 * Draws placed symbols in one call, each with its halo under it, and then all their numbers.
 * `pool` keeps the transforms from one call to the next, since each is a native object.
 */
export function drawSprites(
  canvas: SkCanvas,
  { looks }: SymbolTable,
  { rows, x, y, isNumbered }: Placement,
  kit: SymbolKit,
  pool: SkRSXform[],
): void {
  "worklet";
  if (rows.length === 0) return;
  const { inks, whiteHalos, darkHaloedInks, labels, pixelsPerDp, screenPixelsPerDp } = kit.sheet;
  const scale = 1 / pixelsPerDp;
  const rects: SkRect[] = [];
  const transforms: SkRSXform[] = [];
  const tints: SkColor[] = [];
  let pooled = 0;

  const transformOf = (cos: number, sin: number, left: number, top: number) => {
    const transform = (pool[pooled++] ??= Skia.RSXform(1, 0, 0, 0));
    transform.set(cos, sin, left, top);
    return transform;
  };

  const add = (rect: SkRect, transform: SkRSXform, tint: SkColor) => {
    rects.push(rect);
    transforms.push(transform);
    tints.push(tint);
  };

  const addLabel = (index: number, column: number) => {
    const at = rows[index]! * LOOK.stride + column;
    const { rect, originX, originY } = labels[looks[at]!]!;
    const left = onWholePixel(x[index]! + looks[at + 1]! - originX * scale, screenPixelsPerDp);
    const top = onWholePixel(y[index]! + looks[at + 2]! - originY * scale, screenPixelsPerDp);
    add(rect, transformOf(scale, 0, left, top), kit.noTint);
  };

  for (let index = 0; index < rows.length; index++) {
    const at = rows[index]! * LOOK.stride;
    const glyph = looks[at + LOOK.glyph]!;
    const color = looks[at + LOOK.color]!;
    const cos = looks[at + LOOK.cos]! * scale;
    const sin = looks[at + LOOK.sin]! * scale;
    const hasDarkHalo = kit.hasDarkHalo[color];
    const ready = kit.readyInked[color]![glyph];
    const { rect, originX, originY } = ready ?? (hasDarkHalo ? darkHaloedInks : inks)[glyph]!;
    const transform = transformOf(
      cos,
      sin,
      x[index]! - cos * originX + sin * originY,
      y[index]! - sin * originX - cos * originY,
    );
    if (!ready && !hasDarkHalo) add(whiteHalos[glyph]!.rect, transform, kit.noTint);
    add(rect, transform, ready ? kit.noTint : kit.inkTints[color]!);
    if (looks[at + LOOK.typeLabel] !== 0) addLabel(index, LOOK.typeLabel);
  }
  for (let index = 0; index < rows.length; index++) {
    if (isNumbered[index]) addLabel(index, LOOK.dipLabel);
  }
  canvas.drawAtlas(kit.sheet.image, rects, transforms, kit.paint, BlendMode.Modulate, tints);
}
