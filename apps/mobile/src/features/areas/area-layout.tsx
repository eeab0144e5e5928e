import { Waiting } from "@outcrop/ui/progress";
import { useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useLoaded } from "../../lib/use-loaded";
import { enterArea } from "../../state/enter-area";
import { OpenAreaContext } from "../../state/open-area-context";
import { NotFoundScreen } from "../shell/not-found-screen";
import { ScreenStack } from "../shell/screen-stack";

/** Opens the area for the map and the screens pushed over it. */
export function AreaLayout() {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  const { value: opened, error } = useLoaded(
    useCallback((leaving: AbortSignal) => enterArea(areaId, leaving), [areaId]),
  );

  if (error !== undefined) return <NotFoundScreen reason={error} />;
  if (!opened) return <Waiting label="Opening the area" />;
  return (
    <OpenAreaContext value={opened}>
      <ScreenStack />
    </OpenAreaContext>
  );
}
