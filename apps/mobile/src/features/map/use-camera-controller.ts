import { stationAt, type LatLon } from "@outcrop/geology";
import { logging } from "@outcrop/mobile/errors";
import {
  frameAll,
  stationLeaderDp,
  useLiveCamera,
  WHOLE_WORLD,
  type MapWindow,
} from "@outcrop/mobile/map";
import { showToast } from "@outcrop/ui/toast";
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { useBaseMapCorners } from "../../state/base-maps";
import { lastView } from "../../state/last-view";
import { useOpenArea } from "../../state/open-area-context";
import { positions } from "../../state/services";
import { settingsStore } from "../../state/settings";
import { NO_FIX_CAUSES } from "../record-form/location-advice";
import { useFormPlace } from "../record-form/use-form";
import { isAtUser, moveToFocus, moveToFollow, moveToPlace } from "./camera-moves";
import { MapCoversContext } from "./components/map-cover";
import type { MapLayout } from "./map-layout";
import type { Focus } from "./map-state";
import { useMapSession, useMapState } from "./use-map-session";

/** Typed coordinates pass through other places on the way, and the map does not visit them. */
const TYPING_PAUSE_MS = 600;

/** Decides where the map looks. A move waits until the map is in sight, with its controls over it. */
export function useCameraController({ viewport, canvasSize }: MapLayout, isInSight: boolean) {
  const { area, data, savedView } = useOpenArea();
  const { form, showPlaces } = useMapSession();
  const covers = use(MapCoversContext);
  const corners = useBaseMapCorners(area.id);
  const screen = (): MapWindow => ({ viewport, covered: covers.measure() });

  const [opening] = useState(() => {
    const { records } = data.getState();
    const places = savedView ? [] : records.length > 0 ? records : corners;
    const focus: Focus = { kind: "all", places: () => places };
    return { focus, corners, view: savedView ?? frameAll(places, { viewport, covered: [] }) };
  });
  const [camera, resting] = useLiveCamera(opening.view ?? WHOLE_WORLD);
  const [isFollowing, setIsFollowing] = useState(false);
  const awaitsFix = useRef(opening.view === undefined);

  function goTo(focus: Focus): void {
    const fanned = "places" in focus ? [] : stationAt(data.getState().stations, focus.place);
    const leaderDp = stationLeaderDp(fanned.length, settingsStore.getState().symbolSize);
    const target = moveToFocus(focus, camera.live.get(), { ...screen(), canvasSize, leaderDp });
    if (!target) return;
    // If the user has asked to look elsewhere, the next fix must not pull the map back.
    if (!isAtUser(focus, positions.tracking.getState().fix)) setIsFollowing(false);
    awaitsFix.current = false;
    camera.moveTo(target);
  }

  const focus = useMapState("focus") ?? opening.focus;
  const visitedFocus = useRef<Focus>(undefined);
  const onFocus = useEffectEvent(goTo);
  useLayoutEffect(() => {
    if (!isInSight || focus === visitedFocus.current) return;
    visitedFocus.current = focus;
    onFocus(focus);
  }, [focus, isInSight]);

  const onFix = useEffectEvent((fix: LatLon) => {
    if (awaitsFix.current) return goTo({ kind: "centre", place: fix });
    // The form's own place has the map, and so do fingers that are pinching it.
    if (!isFollowing || form.isOpen() || camera.holds.get() > 0) return;
    const target = moveToFollow(fix, camera.live.get(), screen());
    if (target) camera.moveTo(target);
  });
  useEffect(() => positions.tracking.subscribe(({ fix }) => fix && onFix(fix)), []);

  const formPlace = useFormPlace();
  useEffect(() => {
    if (!formPlace) return;
    const timer = setTimeout(
      () => onFocus({ kind: "approach", place: formPlace }),
      formPlace.isTyped ? TYPING_PAUSE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [formPlace]);

  useEffect(() => {
    if (corners !== opening.corners && data.getState().records.length === 0) showPlaces(corners);
  }, [corners, opening, data, showPlaces]);

  useEffect(() => {
    if (resting.zoom === WHOLE_WORLD.zoom) return;
    // Once the user has gone somewhere, a late first fix must not pull the map away.
    awaitsFix.current = false;
    lastView(area.id).write(resting).catch(logging("Remembering the map's view"));
  }, [area.id, resting]);

  return {
    camera,
    resting,
    isFollowing,
    stopFollowing: () => setIsFollowing(false),

    showAllRecords(): void {
      const { shown } = data.getState();
      if (shown.length > 0) goTo({ kind: "all", places: () => shown });
      else showToast({ text: "There are no records to show." });
    },

    followOwnPosition(): void {
      const fix = positions.currentFix();
      setIsFollowing(true);
      if (fix) return goTo({ kind: "centre", place: fix });
      awaitsFix.current = true;
      showToast({ text: NO_FIX_CAUSES[positions.tracking.getState().trouble ?? "no-fix"] });
      positions.retry();
    },

    /** Says whether it had to. */
    zoomInToPlace(pressed: LatLon): boolean {
      const target = moveToPlace(pressed, camera.live.get(), screen());
      if (!target) return false;
      setIsFollowing(false);
      camera.moveTo(target);
      return true;
    },
  };
}

export type CameraController = ReturnType<typeof useCameraController>;
