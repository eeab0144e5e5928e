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
import { useIsFormOpen } from "../../record-form/use-form";
import type { MapLayout } from "../map-layout";
import type { CameraController } from "../use-camera-controller";
import { useMapSession } from "../use-map-session";
import { Legend } from "./legend";
import { MapCover } from "./map-cover";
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

function CameraButtons({
  controller,
  isRow,
}: {
  readonly controller: CameraController;
  readonly isRow: boolean;
}) {
  const { camera, isFollowing, showAllRecords, followOwnPosition } = controller;
  return (
    <FrostedPanel className={isRow ? "flex-row" : ""}>
      <IconButton isRepeatable label="Zoom in" icon="zoom-in" onPress={() => camera.zoomBy(1)} />
      <IconButton isRepeatable label="Zoom out" icon="zoom-out" onPress={() => camera.zoomBy(-1)} />
      <IconButton label="Show all records" icon="maximize" onPress={showAllRecords} />
      <View className={isFollowing ? "rounded-full bg-accent" : ""}>
        <IconButton
          label="Go to my position"
          icon="navigation"
          tone={isFollowing ? "white" : "ink"}
          aria-pressed={isFollowing}
          accessibilityState={{ selected: isFollowing }}
          onPress={followOwnPosition}
        />
      </View>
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
  const { form, openSheet } = useMapSession();
  const isFormOpen = useIsFormOpen();
  const unlessCramped = layout.isCramped ? "hidden" : "";
  const isRow = layout.isCramped || !layout.isTall;

  return (
    <>
      <View pointerEvents="box-none" className="flex-row items-start justify-between gap-2">
        <MapCover className="shrink flex-row">
          <AreaTitle />
        </MapCover>
        <MapCover isHidden={isFormOpen} className={isFormOpen ? "absolute right-0" : ""}>
          <FrostedPanel className="min-h-14 flex-row items-center px-1">
            {layout.hasRoomForToolbar ? (
              <Toolbar />
            ) : (
              <IconButton label="Tools" icon="more-horizontal" onPress={() => openSheet("tools")} />
            )}
          </FrostedPanel>
        </MapCover>
      </View>
      <View pointerEvents="box-none" className="z-10 flex-1 items-center pt-2">
        <MapCover className="max-w-full items-center gap-2">
          <MapMessages {...messages} />
        </MapCover>
      </View>
      <View pointerEvents="box-none" className="flex-row items-end gap-2">
        <View pointerEvents="box-none" className={`shrink items-start gap-2 ${unlessCramped}`}>
          <MapCover isHidden={isFormOpen} className="max-w-full items-start gap-2">
            <Legend {...layout.legend} />
            {!layout.isSplit && <ListButton />}
          </MapCover>
          <MapCover>
            <ScaleBar camera={controller.camera} resting={controller.resting} />
          </MapCover>
        </View>
        <MapCover className={`ml-auto min-w-18 items-center gap-4 ${isRow ? "flex-row" : ""}`}>
          <CameraButtons controller={controller} isRow={isRow} />
          <View pointerEvents="box-none" className={`size-18 ${unlessCramped}`}>
            <Pressable
              aria-label="New record"
              onPress={() => form.openNew()}
              style={FLOATING_SHADOW}
              className={`flex-1 items-center justify-center rounded-full bg-accent ${isFormOpen ? "hidden" : ""}`}
            >
              <Icon name="plus" tone="white" size={34} />
            </Pressable>
          </View>
        </MapCover>
      </View>
      <MapCover
        pointerEvents="none"
        className="mt-1 max-w-full self-end rounded-small bg-raised/90 px-1.5"
      >
        <Text variant="tiny">{credit}</Text>
      </MapCover>
    </>
  );
}
