import { RefusedBackup, type FoundBackup, type RestorePlan } from "@outcrop/mobile/backup";
import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useLoaded } from "../../lib/use-loaded";
import { useTask } from "../../lib/use-task";
import { listAreas } from "../../state/areas";
import { previewRestore, restoreArea } from "../../state/backups";

interface Preview {
  readonly chosen?: FoundBackup;
  /** Absent while the chosen one is being read, and if it was refused. */
  readonly plan?: RestorePlan;
  readonly refusals: readonly string[];
}

export function useRestoreController(found: readonly FoundBackup[]) {
  const { run, ...task } = useTask();
  const [preview, setPreview] = useState<Preview>({ refusals: [] });
  const areas = useLoaded(listAreas).value?.areas ?? [];

  /** Shows the first that is sound, and names those before it. */
  const show = useCallback(
    (candidates: readonly FoundBackup[]) =>
      run(async (stage) => {
        let refusals: string[] = [];
        for (const chosen of candidates) {
          setPreview({ chosen, refusals });
          try {
            const plan = await previewRestore(chosen, stage("Reading the backup"));
            return setPreview({ chosen, plan, refusals });
          } catch (error) {
            if (!(error instanceof RefusedBackup)) throw error;
            refusals = [...refusals, error.message];
            setPreview({ chosen, refusals });
          }
        }
      }),
    [run],
  );
  useEffect(() => void show(found), [show, found]);

  return {
    ...preview,
    areas,
    task,
    choose: (chosen: FoundBackup) => show([chosen]),
    restore: (plan: RestorePlan) =>
      run(async (stage) => {
        await restoreArea(plan, stage("Restoring the area"));
        router.replace({ pathname: "/areas/[areaId]", params: { areaId: plan.area.id } });
      }),
  };
}
