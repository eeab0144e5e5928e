import { useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { useIsFormOpen } from "../record-form/use-form";
import { useMapSession } from "./use-map-session";

/** No way of going back drops a changed form without asking. */
export function useBackGuard(): void {
  const { form, stepBack } = useMapSession();
  // The map is the first screen of its area, so it is the stack above that removes it.
  const areaStack = useNavigation().getParent();
  usePreventRemove(useIsFormOpen(), ({ data }) =>
    form.cancel(() => areaStack?.dispatch(data.action)),
  );

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", stepBack);
      return () => subscription.remove();
    }, [stepBack]),
  );
}
