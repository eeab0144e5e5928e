import {
  looksLikeFormations,
  readSheet,
  refusePastLimit,
  type ImportContext,
  type ImportPlan,
  type Sheet,
} from "@outcrop/csv";
import type { OnProgress } from "@outcrop/geology";
import { pickFile } from "@outcrop/mobile/sharing";
import { useCallback, useState } from "react";
import { useTask } from "../../lib/use-task";
import { useOpenArea } from "../../state/open-area-context";
import { recordTypesStore } from "../../state/record-types";
import { newId } from "../../state/services";

export type ImportKind = "records" | "formations";

export interface ImportReport extends Pick<ImportPlan, "importedCount" | "errors" | "warnings"> {
  readonly skippedCount: number;
  readonly newFormationCount: number;
}

export type ImportController = ReturnType<typeof useImportController>;

/** The steps that both kinds of import share: file, preview, report. */
export function useImportController() {
  const { area, data, saveImport } = useOpenArea();
  const task = useTask();
  const [kind, setKind] = useState<ImportKind>("records");
  const [file, setFile] = useState<{
    readonly id: string;
    readonly name: string;
    readonly sheet: Sheet;
  }>();
  const [report, setReport] = useState<ImportReport>();

  const contextNow = useCallback((): ImportContext => {
    const { formations, records } = data.getState();
    return {
      area,
      formations,
      records,
      types: recordTypesStore.getState().types,
      newId,
      now: new Date().toISOString(),
    };
  }, [area, data]);

  const chooseFile = () =>
    task.run(async (stage) => {
      const picked = await pickFile();
      if (!picked) return;
      setFile(undefined);
      refusePastLimit(picked.size, "bytes");
      const onProgress = stage(`Reading ${picked.name}`);
      const sheet = await readSheet(await picked.bytes(), onProgress);
      if (looksLikeFormations(sheet.header)) setKind("formations");
      setFile({ id: newId(), name: picked.name, sheet });
    });

  async function commit(
    { formations, records, ...counts }: ImportPlan,
    sheet: Sheet,
    onProgress: OnProgress,
  ): Promise<void> {
    const formationsBefore = data.getState().formations.length;
    if (counts.importedCount > 0) await saveImport({ formations, records }, onProgress);
    setFile(undefined);
    setReport({
      ...counts,
      skippedCount: sheet.rows.length - counts.importedCount,
      newFormationCount: data.getState().formations.length - formationsBefore,
    });
  }

  return { task, kind, setKind, file, report, contextNow, chooseFile, commit };
}
