import type { BaseMap } from "./base-map";

/** How the view lies on a map that has bounds and a shallowest zoom. */
export type ViewFit = "covered" | "outside" | "too-far-out";

export interface BaseMapBanner {
  readonly icon: "wifi-off" | "alert-circle" | "map" | "zoom-in";
  readonly text: string;
  readonly cause?: string;
}

interface BaseMapStatus {
  readonly trouble: string | undefined;
  readonly fit: ViewFit;
  readonly isConnected: boolean | undefined;
}

const OFFLINE = { icon: "wifi-off", text: "Offline – showing cached map" } as const;

export function bannerOf(
  { source, name }: BaseMap,
  { trouble, fit, isConnected }: BaseMapStatus,
): BaseMapBanner | undefined {
  // A warm cache makes no request that could fail, so the device's own word counts too.
  if (source.cache && isConnected === false) return OFFLINE;
  if (fit === "outside") return { icon: "map", text: `This ground is outside the map “${name}”` };
  if (fit === "too-far-out") return { icon: "zoom-in", text: `Zoom in to see the map “${name}”` };
  if (!trouble) return undefined;
  if (source.cache) return { ...OFFLINE, cause: trouble };
  return {
    icon: "alert-circle",
    text: `Part of the map “${name}” cannot be shown`,
    cause: trouble,
  };
}
