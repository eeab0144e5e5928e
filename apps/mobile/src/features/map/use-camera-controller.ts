import type { LatLon } from "@outcrop/geology";
import { cameraOn, cameraOnAll, isFramed, useLiveCamera, WHOLE_WORLD } from "@outcrop/mobile/map";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "zustand";
import { lastView } from "../../state/last-view";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { positions } from "../../state/services";
import { latLonOfPlace } from "../record-form/draft-values";
import { NO_FIX_CAUSES } from "../record-form/location-advice";
import { legendCornerOf, type MapLayout } from "./map-layout";
import { useMapSession, useMapState } from "./use-map-session";

/** Typed coordinates pass through other places on the way, and the map does not visit them. */
const TYPING_PAUSE_MS = 600;

/** Decides where the map looks. */
export function useCameraController(layout: MapLayout) {
  const { viewport } = layout;
  const { area, data, savedView } = useOpenArea();
  const session = useMapSession();
  const framing = (places: readonly LatLon[]) =>
    cameraOnAll(places, viewport, legendCornerOf(layout, data.getState().formations.length));
  const [opening] = useState(() => savedView ?? framing(data.getState().records));
  const [camera, resting] = useLiveCamera(opening ?? WHOLE_WORLD);
  const awaitsFix = useRef(opening === undefined);

  function goTo(place: LatLon, isCentred = true): void {
    const current = camera.live.get();
    const target = cameraOn(place, current);
    awaitsFix.current = false;
    if (isCentred || target.zoom !== current.zoom || !isFramed(place, current, viewport))
      camera.moveTo(target);
  }

  function showAll(places: readonly LatLon[]): boolean {
    const target = framing(places);
    if (!target) return false;
    awaitsFix.current = false;
    camera.moveTo(target);
    return true;
  }

  const onFocus = useEffectEvent(goTo);
  const focus = useMapState("focus");
  useEffect(() => {
    if (focus) onFocus(focus.place, focus.isCentred);
  }, [focus]);

  useEffect(
    () => positions.tracking.subscribe(({ fix }) => fix && awaitsFix.current && onFocus(fix)),
    [],
  );

  const formPlace = useStore(session.form.store, ({ entry }) => entry?.draft.place);
  useEffect(() => {
    const place = formPlace && latLonOfPlace(formPlace);
    if (!place) return;
    const timer = setTimeout(
      () => onFocus(place, false),
      formPlace.source === "manual" ? TYPING_PAUSE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [formPlace]);

  const onArrivals = useEffectEvent(showAll);
  const arrivals = useAreaData("arrivals");
  useEffect(() => {
    if (arrivals && onArrivals(arrivals)) {
      session.clearSelection();
      session.setQuery("");
    }
  }, [arrivals, session]);

  useEffect(() => {
    if (resting.zoom === WHOLE_WORLD.zoom) return;
    // Once the user has gone somewhere, a late first fix must not pull the map away.
    awaitsFix.current = false;
    // Failing to note the view costs the user one press of "Show all records".
    lastView(area.id)
      .write(resting)
      .catch(() => {});
  }, [area.id, resting]);

  return {
    camera,
    resting,
    showAllRecords(): void {
      if (!showAll(data.getState().shown)) session.say("There are no records to show.");
    },
    goToOwnPosition(): void {
      const fix = positions.currentFix();
      if (fix) return goTo(fix);
      awaitsFix.current = true;
      session.say(NO_FIX_CAUSES[positions.tracking.getState().trouble ?? "no-fix"]);
      positions.retry();
    },
  };
}

export type CameraController = ReturnType<typeof useCameraController>;
