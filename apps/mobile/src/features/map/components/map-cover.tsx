import type { Rect } from "@outcrop/mobile/map";
import { createContext, use, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { outOfSightIf } from "../../../components/out-of-sight";

/** Knows the views that lie over the map, and measures them when the camera has to avoid them. */
export function createMapCovers() {
  const views = new Set<View>();
  return {
    add(view: View): () => void {
      views.add(view);
      return () => void views.delete(view);
    },
    /** The map begins at the window's top left corner, so these are in its coordinates too. */
    measure: (): Rect[] =>
      [...views]
        .map((view) => view.getBoundingClientRect())
        .map(({ x, y, width, height }) => ({ x, y, width, height })),
  };
}

export const MapCoversContext = createContext(createMapCovers());

/** A view that hides part of the map, unless it is hidden itself. */
export function MapCover({
  isHidden,
  className,
  ...props
}: ViewProps & { readonly isHidden?: boolean }) {
  const covers = use(MapCoversContext);
  const view = useRef<View>(null);
  useLayoutEffect(
    () => (view.current && !isHidden ? covers.add(view.current) : undefined),
    [covers, isHidden],
  );
  return (
    <View
      ref={view}
      collapsable={false}
      pointerEvents="box-none"
      {...props}
      {...outOfSightIf(isHidden, className)}
    />
  );
}
