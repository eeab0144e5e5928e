import type { LatLon } from "@outcrop/geology";
import { fitAxes, groupedBySeries, netPointsOf } from "@outcrop/geology/stereonet";
import { useDeferredValue, useMemo } from "react";
import { createStore, useStore } from "zustand";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";

interface NetChoices {
  readonly scope?: "area" | "view";
  readonly seriesKey?: string;
}

/** By area id. They outlast the panel, which closes each time a record is corrected. */
const choicesStore = createStore<Readonly<Record<string, NetChoices | undefined>>>(() => ({}));

export function useStereonetController(isInView: (place: LatLon) => boolean) {
  const areaId = useOpenArea().area.id;
  const choices = useStore(choicesStore, (all) => all[areaId]);
  const scope = choices?.scope ?? "area";
  const { typeOf } = useRecordTypes();
  const shown = useAreaData("shown");
  const isWanted = useDeferredValue(scope === "view" ? isInView : undefined);

  const allPoints = useMemo(() => netPointsOf(shown, typeOf), [shown, typeOf]);
  const points = useMemo(
    () => (isWanted ? allPoints.filter(({ record }) => isWanted(record)) : allPoints),
    [allPoints, isWanted],
  );
  const groups = useMemo(() => groupedBySeries(points), [points]);
  const chosen = groups.find(({ series }) => series.key === choices?.seriesKey) ?? groups[0];
  const fit = useMemo(() => fitAxes(chosen?.points ?? []), [chosen]);

  return {
    scope,
    points,
    groups,
    chosen,
    fit,
    choose: (change: NetChoices) => choicesStore.setState({ [areaId]: { ...choices, ...change } }),
  };
}
