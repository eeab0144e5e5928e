import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mapLayoutOf, type MapLayout } from "./map-layout";
import type { Panel } from "./map-state";

export function useMapLayout(panel?: Panel): MapLayout {
  return mapLayoutOf(useWindowDimensions(), useSafeAreaInsets(), panel);
}
