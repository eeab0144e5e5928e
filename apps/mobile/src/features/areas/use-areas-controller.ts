import type { AreaSummary } from "@outcrop/mobile/storage";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTask } from "../../lib/use-task";
import {
  createArea,
  deleteArea,
  findOrCreateSampleArea,
  listAreas,
  renameArea,
  type AreaListing,
} from "../../state/areas";
import { pickBackups } from "../../state/backups";
import { openRestoreScreen } from "../backup/picked-backups";

function open(areaId: string): void {
  router.navigate({ pathname: "/areas/[areaId]", params: { areaId } });
}

export function useAreasController() {
  const [listing, setListing] = useState<AreaListing>();
  const { run, ...task } = useTask();
  const refresh = useCallback(async () => setListing(await listAreas()), []);
  useFocusEffect(useCallback(() => void run(refresh), [run, refresh]));

  return {
    listing,
    task,
    open,
    retry: () => run(refresh),
    create: (name: string) => createArea(name).then(open),
    openSample: () => run(() => findOrCreateSampleArea().then(open)),
    openSettings: () => router.navigate("/settings"),
    rename: (area: AreaSummary, name: string) => renameArea(area, name).then(refresh),
    remove: (area: AreaSummary) => deleteArea(area.id).then(refresh),
    restore: () =>
      run(async (stage) => {
        const found = await pickBackups(stage);
        if (found) openRestoreScreen(found);
      }),
  };
}
