import { Waiting } from "@outcrop/ui/progress";
import { Stack, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useLoaded } from "../../lib/use-loaded";
import { lastView } from "../../state/last-view";
import { openArea } from "../../state/open-area";
import { OpenAreaContext } from "../../state/open-area-context";
import { loadRecordTypes, loadRecordTypesOf } from "../../state/record-types";
import { repository } from "../../state/services";
import { NotFoundScreen } from "../shell/not-found-screen";
import { useStackOptions } from "../shell/use-stack-options";

async function load(areaId: string, closing: AbortSignal) {
  const opened = await openArea(repository, areaId, loadRecordTypes);
  await loadRecordTypesOf(opened, closing);
  return { ...opened, savedView: await lastView(areaId).read() };
}

/** Opens the area for the map and the screens pushed over it. */
export function AreaLayout() {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  const { value: opened, error } = useLoaded(
    useCallback((closing: AbortSignal) => load(areaId, closing), [areaId]),
  );
  const stackOptions = useStackOptions();

  if (error !== undefined) return <NotFoundScreen reason={error} />;
  if (!opened) return <Waiting label="Opening the area" />;
  return (
    <OpenAreaContext value={opened}>
      <Stack screenOptions={stackOptions} />
    </OpenAreaContext>
  );
}
