import type { LatLon } from "@outcrop/geology";
import {
  clampZoom,
  eastOf,
  latLonOf,
  panned,
  toScreen,
  toWorld,
  worldPointOf,
  worldSizeDp,
  type Camera,
  type Viewport,
} from "./camera-math";

export const WHOLE_WORLD: Camera = { x: 0.5, y: 0.45, zoom: 2.5 };
/** About a metre to the dp. */
const OUTCROP_ZOOM = 17;
/** Further out than this, a tablet shows more ground than anyone maps on foot. */
const MAPPING_AREA_ZOOM = 13;
/** Keeps what is framed clear of the floating controls. */
const FRAME_DP = { x: 88, y: 112 };

function frameOf({ width, height }: Viewport): Viewport {
  return {
    width: Math.max(width - 2 * FRAME_DP.x, width * 0.75),
    height: Math.max(height - 2 * FRAME_DP.y, height / 2),
  };
}

export function cameraOn(place: LatLon, current: Camera): Camera {
  return {
    ...worldPointOf(place),
    zoom: current.zoom < MAPPING_AREA_ZOOM ? OUTCROP_ZOOM : current.zoom,
  };
}

export function isFramed(place: LatLon, camera: Camera, viewport: Viewport): boolean {
  const frame = frameOf(viewport);
  const { x, y } = toScreen(worldPointOf(place), camera, frame);
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height;
}

/** The middle and size of the world's box round some places, across the 180° meridian if shorter. */
function extentOf(places: readonly LatLon[]) {
  let [south, west, pacificWest] = [Infinity, Infinity, Infinity];
  let [north, east, pacificEast] = [-Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of places) {
    const pacificLon = lon < 0 ? lon + 360 : lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (pacificLon < pacificWest) pacificWest = pacificLon;
    if (pacificLon > pacificEast) pacificEast = pacificLon;
  }
  if (pacificEast - pacificWest < east - west) [west, east] = [pacificWest, pacificEast];
  const top = worldPointOf({ lat: north, lon: (west + east) / 2 });
  const bottom = worldPointOf({ lat: south, lon: (west + east) / 2 });
  return {
    x: top.x,
    y: (top.y + bottom.y) / 2,
    width: (east - west) / 360,
    height: bottom.y - top.y,
  };
}

/** The closest view of all the places with none under `legend`, the screen's bottom left corner. */
export function cameraOnAll(
  places: readonly LatLon[],
  viewport: Viewport,
  legend?: Viewport,
): Camera | undefined {
  if (places.length === 0) return undefined;
  const extent = extentOf(places);
  const frame = frameOf(viewport);

  function fitted(lessLeftDp: number, lessBottomDp: number): Camera {
    const sizeDp = Math.min(
      (frame.width - lessLeftDp) / extent.width,
      (frame.height - lessBottomDp) / extent.height,
    );
    const zoom = clampZoom(
      Math.min(Math.log2(Math.max(1, sizeDp) / worldSizeDp(0)), OUTCROP_ZOOM + 1),
    );
    return panned({ x: extent.x, y: extent.y, zoom }, lessLeftDp / 2, -lessBottomDp / 2);
  }

  const whole = fitted(0, 0);
  if (!legend) return whole;
  const corner = latLonOf(
    toWorld({ x: legend.width, y: viewport.height - legend.height }, whole, viewport),
  );
  if (!places.some(({ lat, lon }) => lat < corner.lat && eastOf(lon / 360, corner.lon / 360) < 0))
    return whole;
  const beside = fitted(legend.width - (viewport.width - frame.width) / 2, 0);
  const above = fitted(0, legend.height - (viewport.height - frame.height) / 2);
  return beside.zoom >= above.zoom ? beside : above;
}
