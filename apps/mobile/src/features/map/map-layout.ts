import type { Viewport } from "@outcrop/mobile/map";
import type { EdgeInsets } from "react-native-safe-area-context";

const SPLIT_FROM_DP = 940;
const LIST_WIDTH_DP = 360;
const FORM_WIDTH_DP = 520;
/** The toolbar, and enough of the area's name to know it by. */
const TOOLBAR_FROM_DP = 620;
/** Below this the zoom buttons, stacked over +, would run into the toolbar. */
const TALL_FROM_DP = 440;
const MARGIN_DP = 16;
const LEGEND_ROW_DP = 30;
/** The corner that an open legend takes, with the scale bar below it and without its rows. */
const LEGEND_CORNER_DP = { width: 280, height: 150 };

export interface MapLayout {
  /** Whether panels stand beside the map. Otherwise they are pages and sheets over it. */
  readonly isSplit: boolean;
  readonly panelWidth: number;
  /** The part of the map that no side panel covers. */
  readonly viewport: Viewport;
  /** The viewport while the form is closed. */
  readonly canvasSize: Viewport;
  /** The distance from each edge of the window to the floating controls. */
  readonly controls: EdgeInsets;
  readonly hasRoomForToolbar: boolean;
  readonly isTall: boolean;
  readonly legend: { readonly startsOpen: boolean; readonly tallestDp: number };
}

export function mapLayoutOf(
  { width, height }: Viewport,
  insets: EdgeInsets,
  isFormOpen: boolean,
): MapLayout {
  const isSplit = width > height && width >= SPLIT_FROM_DP;
  const sideWidthOf = (panelDp: number) => (isSplit ? panelDp + insets.right : 0);
  const sideWidth = sideWidthOf(isFormOpen ? FORM_WIDTH_DP : LIST_WIDTH_DP);
  const controls = {
    top: insets.top + MARGIN_DP,
    left: insets.left + MARGIN_DP,
    right: (isSplit ? sideWidth : insets.right) + MARGIN_DP,
    bottom: Math.max(insets.bottom, MARGIN_DP / 4),
  };
  const hasRoomForToolbar = width - controls.left - controls.right >= TOOLBAR_FROM_DP;
  const isTall = height - controls.top - controls.bottom >= TALL_FROM_DP;
  return {
    isSplit,
    panelWidth: isSplit ? sideWidth : width,
    viewport: { width: width - sideWidth, height },
    canvasSize: { width: width - sideWidthOf(LIST_WIDTH_DP), height },
    controls,
    hasRoomForToolbar,
    isTall,
    legend: {
      startsOpen: (isSplit || hasRoomForToolbar) && isTall,
      tallestDp: height * (isTall ? 0.3 : 0.2),
    },
  };
}

export function legendCornerOf(
  { legend, isSplit }: MapLayout,
  rowCount: number,
): Viewport | undefined {
  if (!legend.startsOpen) return undefined;
  const rowsDp = Math.min(rowCount * LEGEND_ROW_DP, legend.tallestDp);
  const listButtonDp = isSplit ? 0 : 56;
  return { ...LEGEND_CORNER_DP, height: LEGEND_CORNER_DP.height + rowsDp + listButtonDp };
}
