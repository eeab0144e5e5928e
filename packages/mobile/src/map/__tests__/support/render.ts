import { SYMBOL_SCALES } from "@outcrop/geology";
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { readFileSync } from "node:fs";
import { createSymbolLayout, runSteps } from "../../placement";
import { drawMap } from "../../render/draw-map";
import { createMapPaints } from "../../render/paints";
import { createSpriteAtlas } from "../../render/sprite-atlas";
import { isOutOfDate, sceneOf, zoomsOutFrom } from "../../render/symbol-scene";
import { TYPES } from "./ground";

export const GREEN = "#2E9E5B";
export const PURPLE = "#8E4EC6";
export const YELLOW = "#F2C12E";
export const NAVY = "#1F3FA8";
export const TEXT = "#141414";
export const ACCENT = "#0000FF";
export const DENSITY = 2;

const font = readFileSync(
  require.resolve("@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf"),
);
export const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
  Skia.Data.fromBytes(new Uint8Array(font)),
);
const atlases = {};

/**
 * Gives a function that draws frame after frame of these records, as the app does. A record's
 * `formationId` is its colour.
 */
export function mapOf(
  records,
  { width = 100, height = width, ground = "#FFC8C8", symbolSize = "medium", ...more } = {},
) {
  const viewport = { width, height };
  const contents = {
    records,
    types: TYPES,
    formations: { get: (colorHex) => colorHex && { colorHex } },
    atlas: (atlases[symbolSize] ??= createSpriteAtlas(
      typeface,
      DENSITY,
      SYMBOL_SCALES[symbolSize],
    )),
    symbolSize,
    viewport,
    ...more,
  };
  const paints = createMapPaints({ ground, gridLine: ground, accent: ACCENT });
  const layout = createSymbolLayout();
  const memory = { pool: [] };
  let scene;
  return (camera, { isZooming = false, tiles = [] } = {}) => {
    if (!scene || isOutOfDate(scene, camera, isZooming))
      scene = runSteps(
        sceneOf(layout, contents, camera, {
          isZoomingOut: !!scene && zoomsOutFrom(scene, camera, isZooming),
        }),
      );
    const size = { width: width * DENSITY, height: height * DENSITY };
    const surface = Skia.Surface.Make(size.width, size.height);
    const canvas = surface.getCanvas();
    canvas.scale(DENSITY, DENSITY);
    drawMap(canvas, { camera, viewport, paints, tiles, scene }, memory);
    const data = canvas.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    surface.dispose();
    return { ...size, data };
  };
}
