import { MapCanvas, useTiles, type MapCanvasProps, type SpriteSheet } from "@outcrop/mobile/map";
import { useThemeColor } from "@outcrop/ui/theme";
import { impactAsync } from "expo-haptics";
import { useState } from "react";
import { View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { positions, tileCache, tileSource } from "../../../state/services";
import { tileTemplateOf, useSettings } from "../../../state/settings";
import { latLonOfPlace, previewOf } from "../../record-form/draft-values";
import { useFormState } from "../../record-form/use-form";
import type { MapLayout } from "../map-layout";
import { useCameraController } from "../use-camera-controller";
import { useMapSession, useMapState } from "../use-map-session";
import { useStore } from "zustand";
import { MapControls } from "./map-controls";

/** The record in the form, as far as it can be drawn, or else the selected one. */
function useHighlighted(): MapCanvasProps["highlighted"] {
  const { typeOf } = useRecordTypes();
  const draft = useFormState("entry")?.draft;
  const selected = useMapState("selected");
  if (!draft) return selected && { plotted: selected, replacesId: selected.id, isDraft: false };
  if (!latLonOfPlace(draft.place)) return undefined;
  return {
    plotted: previewOf(draft, typeOf(draft.typeId)),
    replacesId: draft.editing && draft.recordId,
    isDraft: true,
  };
}

type AreaCanvasProps = Pick<
  MapCanvasProps,
  | "sheet"
  | "camera"
  | "restingCamera"
  | "viewport"
  | "canvasSize"
  | "tiles"
  | "colors"
  | "onThinningChange"
>;

/** On its own, so that a fix or a key press renders the canvas and not the controls. */
function AreaCanvas(props: AreaCanvasProps) {
  const { selectOnMap, form } = useMapSession();
  return (
    <MapCanvas
      {...props}
      records={useAreaData("shown")}
      formations={useAreaData("formations")}
      types={useRecordTypes().types}
      highlighted={useHighlighted()}
      fix={useStore(positions.tracking, ({ fix }) => fix)}
      onTap={selectOnMap}
      onLongPress={(place) => {
        void impactAsync();
        form.placeAt(place);
      }}
    />
  );
}

interface MapViewProps {
  readonly sheet: SpriteSheet;
  readonly layout: MapLayout;
  /** A page lies over the whole map. */
  readonly isCovered: boolean;
}

export function MapView({ sheet, layout, isCovered }: MapViewProps) {
  const { viewport } = layout;
  const settings = useSettings();
  const controller = useCameraController(layout);
  const style = settings.mapStyle;
  const baseMap = {
    source: tileSource,
    cache: tileCache,
    style,
    template: tileTemplateOf(settings, style),
  };
  const { tiles, credit, isOffline } = useTiles(baseMap, controller.camera, viewport);
  const colors = {
    ground: useThemeColor("map-ground"),
    gridLine: useThemeColor("map-grid"),
    accent: useThemeColor("accent"),
  };
  const [isThinned, setIsThinned] = useState(false);

  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <AreaCanvas
        sheet={sheet}
        camera={controller.camera}
        restingCamera={controller.resting}
        viewport={viewport}
        canvasSize={layout.canvasSize}
        tiles={tiles}
        colors={colors}
        onThinningChange={setIsThinned}
      />
      <View
        pointerEvents="box-none"
        className={isCovered ? "hidden" : "absolute"}
        style={layout.controls}
      >
        <MapControls
          layout={layout}
          controller={controller}
          credit={credit}
          isOffline={isOffline}
          isThinned={isThinned}
        />
      </View>
    </View>
  );
}
