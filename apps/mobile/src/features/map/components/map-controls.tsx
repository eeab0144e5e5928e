import { countOf } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { FrostedPanel } from "@outcrop/ui/frosted-panel";
import { Icon } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { Text } from "@outcrop/ui/text";
import { FLOATING_SHADOW } from "@outcrop/ui/theme";
import { router } from "expo-router";
import { View } from "react-native";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import type { MapLayout } from "../map-layout";
import type { CameraController } from "../use-camera-controller";
import { useIsFormOpen, useMapSession } from "../use-map-session";
import { Legend } from "./legend";
import { MapMessages, type MapMessagesProps } from "./map-messages";
import { ScaleBar } from "./scale-bar";
import { Toolbar } from "./toolbar";

function AreaTitle() {
  return (
    <FrostedPanel className="min-h-14 shrink flex-row items-center pl-1 pr-5">
      <IconButton label="Back" icon="chevron-left" onPress={() => router.dismissTo("/")} />
      <Text role="heading" variant="title" numberOfLines={1} className="shrink">
        {useOpenArea().area.name}
      </Text>
    </FrostedPanel>
  );
}

function ListButton() {
  const { openSheet } = useMapSession();
  return (
    <FrostedPanel>
      <Button
        label={countOf(useAreaData("shown").length, "record")}
        icon="list"
        variant="link"
        tone="ink"
        className="px-4"
        onPress={() => openSheet("list")}
      />
    </FrostedPanel>
  );
}

interface MapControlsProps extends MapMessagesProps {
  readonly layout: MapLayout;
  readonly controller: CameraController;
  readonly credit: string;
}

/** All that floats over the map. While the form is open, only what helps to place a record. */
export function MapControls({ layout, controller, credit, ...messages }: MapControlsProps) {
  const { camera, resting } = controller;
  const { form, openSheet } = useMapSession();
  const unlessForm = useIsFormOpen() ? "hidden" : "";

  return (
    <>
      <View pointerEvents="box-none" className="flex-row items-start justify-between gap-2">
        <AreaTitle />
        <FrostedPanel className={`min-h-14 flex-row items-center px-1 ${unlessForm}`}>
          {layout.hasRoomForToolbar ? (
            <Toolbar />
          ) : (
            <IconButton label="Tools" icon="more-horizontal" onPress={() => openSheet("tools")} />
          )}
        </FrostedPanel>
      </View>
      <View pointerEvents="box-none" className="z-10 flex-1 items-center gap-2 pt-2">
        <MapMessages {...messages} />
      </View>
      <View pointerEvents="box-none" className="flex-row items-end justify-between gap-2">
        <View pointerEvents="box-none" className="shrink items-start gap-2">
          <View pointerEvents="box-none" className={`max-w-full items-start gap-2 ${unlessForm}`}>
            <Legend {...layout.legend} />
            {!layout.isSplit && <ListButton />}
          </View>
          <ScaleBar camera={camera} resting={resting} />
        </View>
        <View
          pointerEvents="box-none"
          className={`min-w-18 items-center gap-4 ${layout.isTall ? "" : "flex-row"}`}
        >
          <FrostedPanel className={layout.isTall ? "" : "flex-row"}>
            <IconButton label="Zoom in" icon="zoom-in" onPress={() => camera.zoomBy(1)} />
            <IconButton label="Zoom out" icon="zoom-out" onPress={() => camera.zoomBy(-1)} />
            <IconButton
              label="Show all records"
              icon="maximize"
              onPress={controller.showAllRecords}
            />
            <IconButton
              label="Go to my position"
              icon="navigation"
              onPress={controller.goToOwnPosition}
            />
          </FrostedPanel>
          <View pointerEvents="box-none" className="size-18">
            <Pressable
              aria-label="New record"
              onPress={() => form.openNew()}
              style={FLOATING_SHADOW}
              className={`flex-1 items-center justify-center rounded-full bg-accent ${unlessForm}`}
            >
              <Icon name="plus" tone="white" size={34} />
            </Pressable>
          </View>
        </View>
      </View>
      <View
        pointerEvents="none"
        className="mt-1 max-w-full self-end rounded-small bg-raised/90 px-1.5"
      >
        <Text variant="tiny">{credit}</Text>
      </View>
    </>
  );
}
