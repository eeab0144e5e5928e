import { MapStandby } from "@outcrop/mobile/map";
import { TapWatcher } from "@outcrop/ui/double-tap";
import { EmptyState } from "@outcrop/ui/empty-state";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useLoaded } from "../../lib/use-loaded";
import { useSettings } from "../../state/settings";
import { useMapLayout } from "../map/use-map-layout";
import { launch } from "./launch";
import { ScreenStack } from "./screen-stack";

void SplashScreen.preventAutoHideAsync();

/** The router would load this only once an area has been read, with the user waiting. */
function loadMapScreen(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle
  require("../map/map-screen");
}

function Standby() {
  return (
    <MapStandby
      canvasSize={useMapLayout().canvasSize}
      symbolSize={useSettings().symbolSize}
      onWarmUp={loadMapScreen}
    />
  );
}

function Routes() {
  return (
    <>
      <Standby />
      <ScreenStack>
        <Stack.Screen name="index" />
        {/* A swipe from the edge pans the map. */}
        <Stack.Screen name="areas/[areaId]" options={{ gestureEnabled: false }} />
      </ScreenStack>
    </>
  );
}

function Launcher() {
  const [isInOtherTab, setIsInOtherTab] = useState(false);
  const { value: isReady, error } = useLoaded(
    useCallback(() => launch(() => setIsInOtherTab(true)), []),
  );

  useEffect(() => {
    if (isReady || error) void SplashScreen.hideAsync();
  }, [isReady, error]);

  if (isReady) return <Routes />;
  if (error)
    return (
      <EmptyState
        icon="alert-circle"
        title="The notebook could not start"
        advice={`${error} Close the app and open it again.`}
      />
    );
  if (!isInOtherTab) return null;
  return (
    <EmptyState
      icon="copy"
      title="The notebook is open in another tab"
      advice="Close that tab, and it will open here by itself."
    />
  );
}

export function AppShell() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <TapWatcher role="main" className="flex-1 bg-ground">
          <Launcher />
        </TapWatcher>
        <StatusBar style="auto" />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
