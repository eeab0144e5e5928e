import { BUILT_IN_TYPES } from "@outcrop/geology";
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { readFileSync } from "node:fs";
import { drawMap } from "../../render/draw-map";
import { createSymbolKit } from "../../render/draw-sprites";
import { createMapPaints } from "../../render/paints";
import { createSpriteSheet } from "../../render/sprite-sheet";
import { colorsOf, createTabulator, labelsOf } from "../../render/symbol-table";

export const GREEN = "#2E9E5B";
export const PURPLE = "#8E4EC6";
export const YELLOW = "#F2C12E";
export const OFF_PALETTE = "#2E6E7B";
export const TEXT = "#141414";
export const FORMATIONS = [GREEN, PURPLE, YELLOW, OFF_PALETTE].map((colorHex) => ({
  id: colorHex,
  colorHex,
}));
const TYPES = [...BUILT_IN_TYPES, { id: "vein", name: "Vein", kind: "custom", planar: true }];

const font = readFileSync(
  require.resolve("@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf"),
);
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(font)));
export const DENSITY = 2;
const kit = createSymbolKit(
  createSpriteSheet(labelsOf(TYPES), typeface, DENSITY),
  colorsOf(FORMATIONS),
);
const paints = createMapPaints({ ground: "#FFC8C8", gridLine: "#FFC8C8", accent: "#0000FF" });

/** The slippy-map formula as OpenStreetMap publishes it, apart from the app's own projection. */
export function cameraAt({ lat, lon }, zoom) {
  const latitude = (lat * Math.PI) / 180;
  return {
    x: (lon + 180) / 360,
    y: (1 - Math.log(Math.tan(latitude) + 1 / Math.cos(latitude)) / Math.PI) / 2,
    zoom,
  };
}

/** Gives a function that draws frame after frame of these records, as the app does. */
export function mapOf(records, sideDp = 100) {
  const viewport = { width: sideDp, height: sideDp };
  const scene = {
    table: createTabulator(TYPES, FORMATIONS).tableOf(records),
    kit,
    viewport,
    highlightedRow: -1,
  };
  const memory = { pool: [] };
  return (camera, more) => {
    const size = { width: sideDp * DENSITY, height: sideDp * DENSITY };
    const surface = Skia.Surface.Make(size.width, size.height);
    const canvas = surface.getCanvas();
    canvas.scale(DENSITY, DENSITY);
    drawMap(canvas, { camera, isZooming: false, paints, tiles: [], scene, ...more }, memory);
    const data = canvas.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    surface.dispose();
    return { ...size, data };
  };
}
