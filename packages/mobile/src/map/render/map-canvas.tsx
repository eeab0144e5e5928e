import type { LatLon, OutcropRecord } from "@outcrop/geology";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { latLonOf, worldPointOf, type Viewport } from "../camera/camera-math";
import type { MapCamera } from "../camera/use-live-camera";
import { useMapGestures } from "../camera/use-map-gestures";
import { useWheelZoom } from "../camera/use-wheel-zoom";
import { MapSurface } from "./map-surface";
import { createMapPaints, type MapColors } from "./paints";
import { useMapPicture, type MapLayers } from "./use-map-picture";
import { useSymbolScene, type MapSymbols } from "./use-symbol-scene";

export interface MapCanvasProps extends MapSymbols {
  readonly camera: MapCamera;
  /** The part in view, from the top left. */
  readonly viewport: Viewport;
  /** The largest that the viewport gets, so that no panel resizes the canvas. */
  readonly canvasSize: Viewport;
  readonly tiles: MapLayers["tiles"];
  readonly colors: MapColors;
  readonly fix?: LatLon & { readonly accuracyM?: number };
  /** Gets the record tapped, and after it the rest of its crowd; none for bare ground. */
  readonly onTap: (records: OutcropRecord[]) => void;
  readonly onLongPress: (place: LatLon) => void;
  /** The user has begun to drag the map. */
  readonly onPan: () => void;
}

export function MapCanvas(props: MapCanvasProps) {
  const { camera, viewport, tiles, colors, fix, onTap, onLongPress, onPan } = props;
  const { scene, draft, recordsAt } = useSymbolScene(props, camera, viewport);
  const paints = useMemo(() => createMapPaints(colors), [colors]);
  const ownPosition = useMemo(
    () => fix && { ...worldPointOf(fix), accuracyM: fix.accuracyM },
    [fix],
  );
  const picture = useMapPicture(camera, { viewport, paints, tiles, ownPosition, scene, draft });

  const touchArea = useRef<View>(null);
  useWheelZoom(touchArea, camera, viewport);
  const gestures = useMapGestures(camera, viewport, {
    onTap: (touch) => onTap(recordsAt(touch)),
    onLongPress: (touch) => onLongPress(latLonOf(touch)),
    onPan,
  });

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
