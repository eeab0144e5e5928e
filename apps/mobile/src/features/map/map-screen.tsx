import type { SpriteSheet } from "@outcrop/mobile/map";
import { Waiting } from "@outcrop/ui/progress";
import { useFocusEffect } from "expo-router";
import { use, useCallback, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOpenArea } from "../../state/open-area-context";
import { recordTypesStore } from "../../state/record-types";
import { newId, positions, repository } from "../../state/services";
import { SpriteSheetContext } from "../../state/sprite-sheet-context";
import { DiscardDialog } from "../record-form/components/discard-dialog";
import { FormSessionContext, useFormState } from "../record-form/use-form";
import { MapPanel } from "./components/map-panel";
import { MapSheets } from "./components/map-sheets";
import { MapView } from "./components/map-view";
import { mapLayoutOf } from "./map-layout";
import { createMapSession } from "./map-session";
import { useBackGuard } from "./use-back-guard";
import { MapSessionContext, useIsFormOpen, useMapState } from "./use-map-session";
import { useWhileMapping } from "./use-while-mapping";

const typeOf = (typeId: string) => recordTypesStore.getState().typeOf(typeId);

function MapAndPanels({ sheet }: { readonly sheet: SpriteSheet }) {
  const isFormOpen = useIsFormOpen();
  const isPlacing = useFormState("isPlacing");
  const isDetailOpen = useMapState("panel").kind === "detail";
  const layout = mapLayoutOf(useWindowDimensions(), useSafeAreaInsets(), isFormOpen);
  const isCovered = !layout.isSplit && (isFormOpen ? !isPlacing : isDetailOpen);
  useWhileMapping();
  useBackGuard();

  return (
    <View className="flex-1 overflow-hidden bg-map-ground">
      <MapView sheet={sheet} layout={layout} isCovered={isCovered} />
      <MapPanel layout={layout} isShown={layout.isSplit || isCovered} />
      <MapSheets layout={layout} />
      <DiscardDialog />
    </View>
  );
}

export function MapScreen() {
  const opened = useOpenArea();
  const sheet = use(SpriteSheetContext);
  const [session] = useState(() =>
    createMapSession(opened, { repository, positions, newId, typeOf }),
  );
  useEffect(() => session.connect(), [session]);
  // Other screens can delete a formation or a type that an undone record would need.
  useFocusEffect(useCallback(() => session.forgetDeleted, [session]));

  return (
    <MapSessionContext value={session}>
      <FormSessionContext value={session.form}>
        {sheet ? <MapAndPanels sheet={sheet} /> : <Waiting label="Opening the map" />}
      </FormSessionContext>
    </MapSessionContext>
  );
}
