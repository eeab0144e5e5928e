import { BUILT_IN, BUILT_IN_TYPES, type SymbolSize } from "@outcrop/geology";
import type { SkPicture } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { worldPointOf, type Viewport } from "../camera/camera-math";
import { drawMap, type MapFrame } from "./draw-map";
import { createSymbolKit } from "./draw-sprites";
import { StandbySurface } from "./map-surface";
import { createMapPaints } from "./paints";
import { recordPicture } from "./record-picture";
import type { SpriteSheet } from "./sprite-sheet";
import { colorsOf, createTabulator } from "./symbol-table";
import { useSpriteSheet } from "./use-symbol-scene";
import { useSharedPicture } from "./use-shared-picture";

/** The first screen is drawn by then, and the user is still reading it. */
const REHEARSE_AFTER_MS = 250;
const SPECK = { width: 1, height: 1 };

/** A map one dp across with something on every layer, so that it needs each of the map's shaders. */
function rehearsalOf(sheet: SpriteSheet): SkPicture {
  const plotted = { lat: 0, lon: 0, typeId: BUILT_IN.other.id };
  const table = createTabulator(BUILT_IN_TYPES, []).tableOfOne(plotted);
  const kit = createSymbolKit(sheet, colorsOf([]));
  const frame: MapFrame = {
    camera: { ...worldPointOf(plotted), zoom: 0 },
    isZooming: false,
    paints: createMapPaints({ ground: "transparent", gridLine: "#FFFFFF", accent: "#FFFFFF" }),
    tiles: [{ z: 0, x: 0, y: 0, image: sheet.image }],
    ownPosition: worldPointOf(plotted),
    scene: { table, kit, viewport: SPECK, highlightedRow: -1 },
    highlight: { table, isDraft: true },
  };
  return recordPicture(SPECK, (canvas) => drawMap(canvas, frame, { pool: [] }));
}

interface MapStandbyProps {
  readonly sheet?: SpriteSheet;
  readonly symbolSize?: SymbolSize;
  /** The `canvasSize` that a map would have now. */
  readonly canvasSize: Viewport;
}

/** Lies under the screens from launch, so that no map waits for the GPU to compile its shaders. */
export function MapStandby({ canvasSize }: MapStandbyProps) {
  const sheet = useSpriteSheet(BUILT_IN_TYPES);
  const picture = useSharedPicture();
  const [hasBegun, setHasBegun] = useState(false);
  useEffect(() => {
    if (!sheet) return;
    const timer = setTimeout(() => {
      picture.set(rehearsalOf(sheet));
      setHasBegun(true);
    }, REHEARSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [picture, sheet]);
  return <StandbySurface picture={hasBegun ? picture : undefined} {...canvasSize} />;
}
