import { countOf } from "@outcrop/geology";
import type { DeletedRecord } from "@outcrop/mobile/storage";
import { dismissToasts } from "@outcrop/ui/toast";
import { useEffect, useState } from "react";
import { useTask } from "../../lib/use-task";
import { useAreaData, useOpenArea } from "../../state/open-area-context";

const idsOf = (deleted: readonly DeletedRecord[]) => deleted.map(({ record }) => record.id);

export function useRecentlyDeletedController() {
  const { recentlyDeleted } = useOpenArea();
  const [deleted, setDeleted] = useState<readonly DeletedRecord[]>();
  const [report, setReport] = useState<string>();
  const listing = useTask();
  const restoring = useTask();

  // An Undo that is still on offer can bring a record back too.
  const records = useAreaData("records");
  const { run } = listing;
  useEffect(
    () => void run(() => recentlyDeleted.list().then(setDeleted)),
    [run, recentlyDeleted, records],
  );

  return {
    deleted,
    report,
    error: restoring.error ?? listing.error,
    isRestoring: restoring.isBusy,
    restore: (chosen: readonly DeletedRecord[]) =>
      restoring.run(async () => {
        setReport(undefined);
        const { records: back, notice = "" } = await recentlyDeleted.restore(idsOf(chosen));
        if (chosen.length === deleted?.length) dismissToasts();
        const what = back.length === 1 ? back[0]?.name : countOf(back.length, "record");
        setReport(`Restored ${what}. ${notice}`.trim());
      }),
    async erase(chosen: readonly DeletedRecord[]): Promise<void> {
      await recentlyDeleted.erase(idsOf(chosen));
      dismissToasts();
      setReport(undefined);
      setDeleted(await recentlyDeleted.list());
    },
  };
}
