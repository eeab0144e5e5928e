import { useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import type { MapSession } from "./map-session";
import { useIsFormOpen, useMapSession } from "./use-map-session";

/** Closes whatever is on top, and says whether there was anything. */
function stepBack({ store, form, closeSheet, closePanel }: MapSession): boolean {
  const { sheet, panel } = store.getState();
  const { entry, isPlacing } = form.store.getState();
  if (sheet) closeSheet();
  else if (isPlacing) form.store.setState({ isPlacing: false });
  else if (entry) form.cancel();
  else if (panel.kind !== "list") closePanel();
  else return false;
  return true;
}

/** No way of going back drops a changed form without asking. */
export function useBackGuard(): void {
  const session = useMapSession();
  // The map is the first screen of its area, so it is the stack above that removes it.
  const areaStack = useNavigation().getParent();
  usePreventRemove(useIsFormOpen(), ({ data }) =>
    session.form.cancel(() => areaStack?.dispatch(data.action)),
  );

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
        stepBack(session),
      );
      return () => subscription.remove();
    }, [session]),
  );
}
