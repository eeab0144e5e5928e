/* Where the camera goes. A move gives nothing if it should stay. */
import { distanceM, type LatLon } from "@outcrop/geology";
import {
  boundsOf,
  frameAll,
  framePlace,
  isInBounds,
  isUncovered,
  metresPerDp,
  toScreen,
  visibleBounds,
  worldPointOf,
  zoomedAbout,
  type Camera,
  type MapWindow,
  type Viewport,
} from "@outcrop/mobile/map/camera";
import type { Focus } from "./map-state";

/** On a coarser map a fingertip covers some 400 m. */
const COARSEST_PLACING_M_PER_DP = 10;
const PLACING_M_PER_DP = 1;
/** A fix wanders while the user stands still, and the map should not. */
const FOLLOWING_SLACK_DP = 24;
const AT_USER_WITHIN_M = 50;

function zoomedAt(place: LatLon, camera: Camera, levels: number, { viewport }: MapWindow): Camera {
  return zoomedAbout(camera, levels, toScreen(worldPointOf(place), camera, viewport), viewport);
}

function framedAtSameZoom(place: LatLon, current: Camera, screen: MapWindow): Camera {
  const target = framePlace(place, current, screen);
  return { ...zoomedAt(place, target, current.zoom - target.zoom, screen), zoom: current.zoom };
}

interface PanelledWindow extends MapWindow {
  /** The viewport with no panel open. */
  readonly canvasSize: Viewport;
}

function keepingAll(places: readonly LatLon[], current: Camera, screen: PanelledWindow) {
  const before = visibleBounds(current, screen.canvasSize);
  if (!places.every((place) => isInBounds(place, before))) return undefined;
  const { south, west, north, east } = boundsOf(places);
  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
  const areInSight = corners.every((corner) => isUncovered(corner, current, screen));
  return areInSight ? undefined : frameAll(places, screen, current.zoom);
}

export function moveToFocus(
  focus: Focus,
  current: Camera,
  screen: PanelledWindow,
): Camera | undefined {
  if ("places" in focus) {
    const places = focus.places();
    return focus.kind === "all" ? frameAll(places, screen) : keepingAll(places, current, screen);
  }
  const isInSight = isUncovered(focus.place, current, screen);
  if (focus.kind === "reveal")
    return isInSight ? undefined : framedAtSameZoom(focus.place, current, screen);
  const target = framePlace(focus.place, current, screen);
  const isReadable = isInSight && target.zoom === current.zoom;
  return focus.kind === "approach" && isReadable ? undefined : target;
}

export function isAtUser(focus: Focus, fix: LatLon | undefined): boolean {
  return "place" in focus && !!fix && distanceM(focus.place, fix) <= AT_USER_WITHIN_M;
}

export function moveToFollow(fix: LatLon, current: Camera, screen: MapWindow): Camera | undefined {
  const target = framedAtSameZoom(fix, current, screen);
  const { x, y } = toScreen(target, current, { width: 0, height: 0 });
  return Math.hypot(x, y) > FOLLOWING_SLACK_DP ? target : undefined;
}

/** Zooms in on a press that is far too coarse to place an outcrop, keeping it under the finger. */
export function moveToPlace(
  pressed: LatLon,
  current: Camera,
  screen: MapWindow,
): Camera | undefined {
  const scale = metresPerDp(worldPointOf(pressed).y, current.zoom);
  if (scale <= COARSEST_PLACING_M_PER_DP) return undefined;
  // Five levels enlarge a fingertip to a screen; any more could leave the meant place out of sight.
  return zoomedAt(
    pressed,
    current,
    Math.min(5, Math.round(Math.log2(scale / PLACING_M_PER_DP))),
    screen,
  );
}
