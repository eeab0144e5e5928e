import { describePhotos } from "@outcrop/mobile/backup";
import { logging } from "@outcrop/mobile/errors";
import { pickFolderToWrite, type Folder } from "@outcrop/mobile/sharing";
import type { AreaSummary } from "@outcrop/mobile/storage";
import { showToast } from "@outcrop/ui/toast";
import { useCallback, useEffect, useState } from "react";
import { Cancelled } from "../../lib/cancellable-progress";
import { useTask } from "../../lib/use-task";
import { getArea } from "../../state/areas";
import { backUpArea, lastBackupFolder } from "../../state/backups";
import { useOpenArea } from "../../state/open-area-context";
import { outcomeText } from "./backup-wording";

/** Leaving the screen cancels the work too, so this is said in a toast. */
function sayIfCancelled(error: unknown): never {
  if (error instanceof Cancelled) showToast({ text: "The backup was stopped before it finished" });
  throw error;
}

export function useBackupController() {
  const areaId = useOpenArea().area.id;
  const task = useTask();
  const [status, setStatus] = useState<{ summary?: AreaSummary; lastFolder?: Folder }>();
  const [outcome, setOutcome] = useState<{ done: string; missing?: string }>();

  const refresh = useCallback(
    () =>
      Promise.all([getArea(areaId), lastBackupFolder(areaId)]).then(
        ([summary, lastFolder]) => setStatus({ summary, lastFolder }),
        logging("Reading when the area was backed up"),
      ),
    [areaId],
  );
  useEffect(() => void refresh(), [refresh]);

  const backUpTo = (findFolder: () => Promise<Folder | undefined>) =>
    task.run(async (stage) => {
      const folder = await findFolder();
      if (!folder) return;
      setOutcome(undefined);
      const result = await backUpArea(areaId, folder, stage).catch(sayIfCancelled).finally(refresh);
      setOutcome({
        done: outcomeText(result, folder.uri === undefined),
        missing: describePhotos(result.missingPhotos, "missing from this device"),
      });
    });

  return {
    ...status,
    outcome,
    task,
    backUp: () => backUpTo(async () => (await lastBackupFolder(areaId)) ?? pickFolderToWrite()),
    backUpElsewhere: () => backUpTo(pickFolderToWrite),
  };
}
