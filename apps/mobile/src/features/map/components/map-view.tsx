import type { LatLon } from "@outcrop/geology";
import { MapCanvas, type MapCanvasProps } from "@outcrop/mobile/map";
import { isSecondTap } from "@outcrop/ui/double-tap";
import { useThemeColor } from "@outcrop/ui/theme";
import { dismissToasts, showToast } from "@outcrop/ui/toast";
import { impactAsync } from "expo-haptics";
import { View } from "react-native";
import { useStore } from "zustand";
import { outOfSightIf } from "../../../components/out-of-sight";
import { useAreaTiles } from "../../../state/base-maps";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { positions } from "../../../state/services";
import { useSettings } from "../../../state/settings";
import { useFormPreview, useIsFormOpen } from "../../record-form/use-form";
import type { MapLayout } from "../map-layout";
import type { CameraController } from "../use-camera-controller";
import { useMapSession, useShownRecord } from "../use-map-session";
import { MapControls } from "./map-controls";

const PLACING_TOPIC = "placing";

/** The record in the form, as far as it can be drawn, or else the selected one. */
function useHighlighted(): MapCanvasProps["highlighted"] {
  const preview = useFormPreview();
  const selected = useShownRecord("selectedId");
  if (useIsFormOpen()) return preview && { ...preview, isDraft: true };
  return selected && { plotted: selected, replacesId: selected.id, isDraft: false };
}

interface AreaCanvasProps extends Pick<MapCanvasProps, "tiles" | "colors"> {
  readonly layout: MapLayout;
  readonly controller: CameraController;
}

/** On its own, so that a fix or a key press renders the canvas and not the controls. */
function AreaCanvas({ layout, controller, tiles, colors }: AreaCanvasProps) {
  const { tapMap, form } = useMapSession();
  const { symbolSize, showsNames } = useSettings();

  function onLongPress(place: LatLon): void {
    const advise = (text: string) => showToast({ text, topic: PLACING_TOPIC });
    if (!form.takesLongPress())
      return advise("To move this record, first press “On map” in the form.");
    void impactAsync();
    if (controller.zoomInToPlace(place))
      return advise("Zoomed in. Long-press again on the exact place.");
    dismissToasts(PLACING_TOPIC);
    form.placeAt(place);
  }

  return (
    <MapCanvas
      camera={controller.camera}
      viewport={layout.viewport}
      canvasSize={layout.canvasSize}
      tiles={tiles}
      colors={colors}
      symbolSize={symbolSize}
      showsNames={showsNames}
      records={useAreaData("shown")}
      formations={useAreaData("formations")}
      types={useRecordTypes().types}
      highlighted={useHighlighted()}
      justSaved={useShownRecord("justSavedId")}
      fix={useStore(positions.tracking, ({ fix }) => fix)}
      onTap={(records) => isSecondTap() || tapMap(records)}
      onLongPress={onLongPress}
      onPan={controller.stopFollowing}
    />
  );
}

interface MapViewProps {
  readonly layout: MapLayout;
  readonly controller: CameraController;
  /** A page lies over the whole map. */
  readonly isCovered: boolean;
  readonly hasControls: boolean;
}

export function MapView({ layout, controller, isCovered, hasControls }: MapViewProps) {
  const { area } = useOpenArea();
  const { tiles, credit, banner } = useAreaTiles(area.id, controller.camera, layout.viewport);
  const colors = {
    ground: useThemeColor("map-ground"),
    gridLine: useThemeColor("map-grid"),
    accent: useThemeColor("accent"),
  };

  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <AreaCanvas layout={layout} controller={controller} tiles={tiles} colors={colors} />
      <View
        pointerEvents="box-none"
        {...outOfSightIf(isCovered, "absolute")}
        style={layout.controls}
      >
        {hasControls && (
          <MapControls
            layout={layout}
            controller={controller}
            credit={credit}
            banner={banner}
            isCovered={isCovered}
          />
        )}
      </View>
    </View>
  );
}
