import { BUILT_IN, NO_FORMATION_COLOR, symbolOf, type SymbolSize } from "@outcrop/geology";
import type { SkPicture } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import type { Viewport } from "../camera/camera-math";
import { drawMap, type MapFrame } from "./draw-map";
import { StandbySurface } from "./map-surface";
import { createMapPaints } from "./paints";
import { recordPicture } from "./record-picture";
import type { SpriteAtlas } from "./sprite-atlas";
import { spritesOfSymbol } from "./symbol-scene";
import { useSharedPicture } from "./use-shared-picture";
import { useSpriteAtlas } from "./use-sprite-atlas";

/** The first screen is drawn by then, and the user is still reading it. */
const WARM_UP_AFTER_MS = 250;
const ONE_DP = { width: 1, height: 1 };
const CORNER = { x: 0, y: 0 };

/** A map one dp across with something on every layer, so that it needs each of the map's shaders. */
function warmUpPictureOf(atlas: SpriteAtlas): SkPicture {
  // Nearly every map needs most of the dips.
  for (let dip = 0; dip <= 90; dip++) atlas.label(String(dip));
  const sprites = spritesOfSymbol(atlas, symbolOf(BUILT_IN.other, {}), NO_FORMATION_COLOR);
  const camera = { x: 0.5, y: 0.5, zoom: 0 };
  const frame: MapFrame = {
    camera,
    viewport: ONE_DP,
    paints: createMapPaints({ ground: "transparent", gridLine: "#FFFFFF", accent: "#FFFFFF" }),
    tiles: [{ z: 0, x: 0, y: 0, image: sprites[0]!.image }],
    ownPosition: camera,
    scene: {
      camera,
      size: ONE_DP,
      viewport: ONE_DP,
      isZoomingOut: false,
      pixelsPerDp: atlas.screenPixelsPerDp,
      specks: sprites,
      symbols: sprites,
      ring: { ...CORNER, anchor: CORNER, radiusDp: 40 },
    },
    draft: sprites,
  };
  const memory = { pool: [] };
  return recordPicture(ONE_DP, (canvas) => {
    drawMap(canvas, frame, memory);
    // A recording that is moved or stretched needs another shader.
    drawMap(canvas, { ...frame, camera: { ...camera, zoom: 0.1 } }, memory);
    // So do discs with no ring among them.
    drawMap(canvas, { ...frame, scene: undefined }, memory);
  });
}

interface MapStandbyProps {
  readonly symbolSize: SymbolSize;
  /** The `canvasSize` that a map would have now. */
  readonly canvasSize: Viewport;
  /** For whatever else is best done before the first map. */
  readonly onWarmUp: () => void;
}

/** Lies under the screens from launch, so that no map waits for the GPU to compile its shaders. */
export function MapStandby({ symbolSize, canvasSize, onWarmUp }: MapStandbyProps) {
  const atlas = useSpriteAtlas(symbolSize);
  const picture = useSharedPicture();
  const [hasBegun, setHasBegun] = useState(false);
  useEffect(() => {
    if (!atlas) return;
    const timer = setTimeout(() => {
      picture.set(warmUpPictureOf(atlas));
      setHasBegun(true);
      onWarmUp();
    }, WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [picture, atlas, onWarmUp]);
  return <StandbySurface picture={hasBegun ? picture : undefined} {...canvasSize} />;
}
