import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mapLayoutOf, type MapLayout } from "./map-layout";
import type { Panel } from "./map-state";

/** The map places its symbols again for a new size, so a change of panel alone must not give one. */
function useSteadySize({ width, height }: MapLayout["viewport"]) {
  return useMemo(() => ({ width, height }), [width, height]);
}

export function useMapLayout(panel?: Panel): MapLayout {
  const layout = mapLayoutOf(useWindowDimensions(), useSafeAreaInsets(), panel);
  return {
    ...layout,
    viewport: useSteadySize(layout.viewport),
    canvasSize: useSteadySize(layout.canvasSize),
  };
}
