import { logging } from "@outcrop/mobile/errors";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useIsForeground } from "../../lib/use-is-foreground";
import { positions } from "../../state/services";

const KEEP_AWAKE_TAG = "mapping";

/** Runs the GPS and keeps the screen on, but only while the map is in front. */
export function useWhileMapping(): void {
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      positions.start();
      // A browser may refuse to keep the screen on, and mapping goes on without that.
      const awake = activateKeepAwakeAsync(KEEP_AWAKE_TAG).then(
        () => true,
        () => false,
      );
      return () => {
        positions.stop();
        void awake
          .then((isOn) => (isOn ? deactivateKeepAwake(KEEP_AWAKE_TAG) : undefined))
          .catch(logging("Letting the screen sleep"));
      };
    }, [isForeground]),
  );
}
