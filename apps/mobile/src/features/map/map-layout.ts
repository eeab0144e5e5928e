import type { Viewport } from "@outcrop/mobile/map";
import type { EdgeInsets } from "react-native-safe-area-context";
import type { Panel } from "./map-state";

const SPLIT_FROM_DP = 940;
export const LIST_WIDTH_DP = 360;
/** A panel grows from its least width to its greatest only while the map keeps `mapDp`. */
const WIDE_PANELS: { readonly [Each in Panel]?: Record<"leastDp" | "mostDp" | "mapDp", number> } = {
  form: { leastDp: 520, mostDp: 600, mapDp: 480 },
  stereonet: { leastDp: LIST_WIDTH_DP, mostDp: 440, mapDp: 740 },
};
/** A docked panel takes this much of the window, up to its greatest size. */
const DOCKED_PANELS: { readonly [Each in Panel]?: Record<"share" | "mostDp", number> } = {
  stereonet: { share: 0.6, mostDp: 500 },
  crowd: { share: 0.42, mostDp: 400 },
};
/** The toolbar, and enough of the area's name to know it by. */
const TOOLBAR_FROM_DP = 620;
/** Below this the zoom buttons, stacked over +, would run into the toolbar. */
const TALL_FROM_DP = 440;
const MARGIN_DP = 16;

export interface MapLayout {
  /** Whether every panel stands beside the map. Otherwise they are pages, sheets and docked panels. */
  readonly isSplit: boolean;
  /** The panel lies in the window's bottom right corner. */
  readonly panel: Viewport & { readonly place: "side" | "bottom" | "page" };
  /** The part of the window that is the map's. Its middle is the camera's. */
  readonly viewport: Viewport;
  /** The largest that the viewport gets. */
  readonly canvasSize: Viewport;
  /** The distance from each edge of the window to the floating controls. */
  readonly controls: EdgeInsets;
  readonly hasRoomForToolbar: boolean;
  readonly isTall: boolean;
  /** A docked panel leaves so little map that most controls step aside. */
  readonly isCramped: boolean;
  readonly legend: { readonly startsOpen: boolean; readonly tallestDp: number };
}

function panelFrameOf(
  window: Viewport,
  rightDp: number,
  isSplit: boolean,
  panel: Panel,
): MapLayout["panel"] {
  const { width, height } = window;
  if (isSplit) {
    const wide = WIDE_PANELS[panel];
    const ownDp = wide
      ? Math.max(wide.leastDp, Math.min(wide.mostDp, width - wide.mapDp))
      : LIST_WIDTH_DP;
    return { place: "side", width: ownDp + rightDp, height };
  }
  const docked = DOCKED_PANELS[panel];
  if (!docked) return { place: "page", width, height };
  const sizeDp = Math.round(Math.min(docked.mostDp, docked.share * Math.max(width, height)));
  return width > height
    ? { place: "side", width: sizeDp, height }
    : { place: "bottom", width, height: sizeDp };
}

export function mapLayoutOf(window: Viewport, insets: EdgeInsets, open: Panel = "list"): MapLayout {
  const { width, height } = window;
  const isSplit = width > height && width >= SPLIT_FROM_DP;
  const panel = panelFrameOf(window, insets.right, isSplit, open);
  const sideDp = panel.place === "side" ? panel.width : 0;
  const bottomDp = panel.place === "bottom" ? panel.height : 0;
  const canvasSize = { width: isSplit ? width - LIST_WIDTH_DP - insets.right : width, height };
  const controls = {
    top: insets.top + MARGIN_DP,
    left: insets.left + MARGIN_DP,
    right: (sideDp || insets.right) + MARGIN_DP,
    bottom: Math.max(insets.bottom, bottomDp + MARGIN_DP / 4),
  };
  // The form only hides the toolbar, so that Save does not have to build it again.
  const hasRoomForToolbar =
    open === "form"
      ? mapLayoutOf(window, insets).hasRoomForToolbar
      : width - controls.left - controls.right >= TOOLBAR_FROM_DP;
  const isTall = height - controls.top - controls.bottom >= TALL_FROM_DP;
  return {
    isSplit,
    panel,
    // A crowd's list lies over the map, so that the ground stays put under the finger that tapped it.
    viewport: open === "crowd" ? canvasSize : { width: width - sideDp, height: height - bottomDp },
    canvasSize,
    controls,
    hasRoomForToolbar,
    isTall,
    isCramped: !isSplit && panel.place !== "page" && !hasRoomForToolbar,
    legend: {
      startsOpen: (isSplit || hasRoomForToolbar) && isTall,
      tallestDp: (height - bottomDp) * (isTall ? 0.33 : 0.2),
    },
  };
}
