import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { MAP_DRAWN_FRAMES, useAfterFrames } from "../../lib/use-after-frames";
import { useOpenArea } from "../../state/open-area-context";
import { currentRecordTypes, useRecordTypes } from "../../state/record-types";
import { newId, positions } from "../../state/services";
import { CorrectionDialog } from "../corrections/correction-dialog";
import { DiscardDialog } from "../record-form/components/discard-dialog";
import { FormSessionContext, useIsPlacing } from "../record-form/use-form";
import { createMapCovers, MapCoversContext } from "./components/map-cover";
import { MapPanel } from "./components/map-panel";
import { BottomSheets } from "./components/bottom-sheets";
import { MapView } from "./components/map-view";
import { keepIndexesReady } from "./keep-indexes-ready";
import { createMapSession } from "./map-session";
import { useBackGuard } from "./use-back-guard";
import { useCameraController } from "./use-camera-controller";
import { useMapLayout } from "./use-map-layout";
import { MapSessionContext, useMapSession, useMapState, useTopPanel } from "./use-map-session";
import { useWhileMapping } from "./use-while-mapping";

const typeOf = (typeId: string) => currentRecordTypes().typeOf(typeId);

/** Apart from the list, which a turn of the tablet mounts afresh. */
function OpenCorrection() {
  const { correct, setCorrecting } = useMapSession();
  const request = useMapState("correcting");
  if (!request) return null;
  return (
    <CorrectionDialog {...request} onCorrect={correct} onClose={() => setCorrecting(undefined)} />
  );
}

function MapAndPanels() {
  const { setSplit } = useMapSession();
  const panel = useTopPanel();
  const isPlacing = useIsPlacing();
  const layout = useMapLayout(panel);
  const isPage = layout.panel.place === "page";
  const isCovered = isPage && panel !== "list" && !isPlacing;
  const controller = useCameraController(layout, useIsFocused() && !isCovered);
  // The symbols come first, unless the map has yet to be framed between its controls.
  const isWhole = useAfterFrames(useOpenArea().savedView ? MAP_DRAWN_FRAMES : 0);
  useEffect(() => setSplit(layout.isSplit), [setSplit, layout.isSplit]);
  useWhileMapping();
  useBackGuard();

  return (
    <View className="flex-1 overflow-hidden bg-map-ground">
      <MapView
        layout={layout}
        controller={controller}
        isCovered={isCovered}
        hasControls={isWhole}
      />
      <MapPanel
        layout={layout}
        view={controller.resting}
        isShown={!isPage || isCovered}
        isFilled={isWhole}
      />
      <BottomSheets layout={layout} />
      <OpenCorrection />
      <DiscardDialog />
    </View>
  );
}

export function MapScreen() {
  const opened = useOpenArea();
  const { types } = useRecordTypes();
  const [covers] = useState(createMapCovers);
  const [session] = useState(() => createMapSession(opened, { positions, newId, typeOf }));
  useEffect(() => session.connect(), [session]);
  useEffect(() => keepIndexesReady(opened.data), [opened]);
  useEffect(() => session.limitFilterTo(types), [session, types]);

  return (
    <MapSessionContext value={session}>
      <FormSessionContext value={session.form}>
        <MapCoversContext value={covers}>
          <MapAndPanels />
        </MapCoversContext>
      </FormSessionContext>
    </MapSessionContext>
  );
}
