import { Waiting } from "@outcrop/ui/progress";
import { dismissToasts } from "@outcrop/ui/toast";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect } from "react";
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
  // An Undo shows its result through this opening of the area, so it must not outlast it.
  useEffect(() => () => dismissToasts(), [areaId]);

  if (error !== undefined) return <NotFoundScreen reason={error} />;
  if (!opened) return <Waiting label="Opening the area" />;
  return (
    <OpenAreaContext value={opened}>
      <ScreenStack />
    </OpenAreaContext>
  );
}
