import { sampleArea } from "@outcrop/geology";
import type { AreaSummary, FileFault } from "@outcrop/mobile/storage";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTask } from "../../lib/use-task";
import { lastView } from "../../state/last-view";
import { newId, repository } from "../../state/services";

function open(areaId: string): void {
  router.navigate({ pathname: "/areas/[areaId]", params: { areaId } });
}

async function create(name: string): Promise<void> {
  const now = new Date().toISOString();
  const id = newId();
  await repository.areas.save({ id, name, createdAt: now, updatedAt: now });
  open(id);
}

async function createSample(): Promise<void> {
  const { area, ...contents } = sampleArea(newId, new Date());
  await repository.areas.save(area);
  await repository.saveBatch(area.id, contents);
  open(area.id);
}

export function useAreasController() {
  const [listing, setListing] = useState<{ areas: AreaSummary[]; faults: readonly FileFault[] }>();
  const { run, error } = useTask();
  const refresh = useCallback(
    async () => setListing({ areas: await repository.areas.list(), faults: repository.faults() }),
    [],
  );
  useFocusEffect(useCallback(() => void run(refresh), [run, refresh]));

  return {
    listing,
    error,
    open,
    create,
    openSample: () => run(createSample),
    async rename(area: AreaSummary, name: string) {
      await repository.areas.save({ ...area, name, updatedAt: new Date().toISOString() });
      await refresh();
    },
    async remove(area: AreaSummary) {
      await repository.areas.delete(area.id);
      await lastView(area.id).remove();
      await refresh();
    },
  };
}
