import type { LatLon, OutcropRecord, SymbolSize } from "@outcrop/geology";
import { useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { latLonOf, worldPointOf, type Camera, type Viewport } from "../camera/camera-math";
import type { MapCamera } from "../camera/use-live-camera";
import { useMapGestures } from "../camera/use-map-gestures";
import { useWheelZoom } from "../camera/use-wheel-zoom";
import type { MapFrame } from "./draw-map";
import { MapSurface } from "./map-surface";
import { createMapPaints, type MapColors } from "./paints";
import { hidesSymbols, rowsUnder } from "./symbols-in-view";
import { useMapPicture } from "./use-map-picture";
import { useSpriteSheet, useSymbolScene, type MapSymbols } from "./use-symbol-scene";

export interface MapCanvasProps extends Omit<MapSymbols, "sheet"> {
  readonly sheet?: MapSymbols["sheet"];
  readonly symbolSize?: SymbolSize;
  readonly showsNames?: boolean;
  readonly justSaved?: OutcropRecord;
  readonly onPan?: () => void;
  readonly camera: MapCamera;
  readonly restingCamera: Camera;
  /** The part in view, from the top left. */
  readonly viewport: Viewport;
  /** The largest that the viewport gets, so that no panel resizes the canvas. */
  readonly canvasSize: Viewport;
  readonly tiles: Pick<SharedValue<MapFrame["tiles"]>, "get">;
  readonly colors: MapColors;
  readonly fix?: LatLon & { readonly accuracyM?: number };
  /** Gets the records under the finger, nearest first; none for a tap on bare ground. */
  readonly onTap: (records: OutcropRecord[]) => void;
  readonly onLongPress: (place: LatLon) => void;
  readonly onThinningChange?: (hidesSome: boolean) => void;
}

export function MapCanvas(props: MapCanvasProps) {
  const sheet = useSpriteSheet(props.types);
  return sheet && <ReadyCanvas {...props} sheet={sheet} />;
}

function ReadyCanvas(props: MapCanvasProps & MapSymbols) {
  const {
    camera,
    restingCamera,
    viewport,
    records,
    colors,
    fix,
    onTap,
    onLongPress,
    onThinningChange,
  } = props;
  const { scene, highlight } = useSymbolScene(props, viewport);
  const { table } = scene;
  const paints = useMemo(() => createMapPaints(colors), [colors]);
  const ownPosition = useMemo(
    () => fix && { ...worldPointOf(fix), accuracyM: fix.accuracyM },
    [fix],
  );
  const picture = useMapPicture(camera, props.tiles, { scene, highlight, paints, ownPosition });

  const touchArea = useRef<View>(null);
  useWheelZoom(touchArea, camera, viewport);
  const gestures = useMapGestures(camera, viewport, {
    onTap: (touch) => onTap(rowsUnder(table, touch).map((row) => records[row]!)),
    onPan: () => props.onPan?.(),
    onLongPress: (touch) => onLongPress(latLonOf(touch)),
  });

  useEffect(() => {
    onThinningChange?.(hidesSymbols(table, restingCamera, viewport));
  }, [onThinningChange, table, restingCamera, viewport]);

  return (
    <>
      <MapSurface picture={picture} {...props.canvasSize} />
      <GestureDetector gesture={gestures}>
        <View
          ref={touchArea}
          accessible
          role="img"
          aria-label="Map"
          collapsable={false}
          style={[styles.touchArea, viewport]}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: "absolute", left: 0, top: 0 },
});
