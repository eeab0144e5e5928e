import { looksLikeFormations, tableOf, type ImportContext, type ImportPlan } from "@outcrop/csv";
import type { OnProgress } from "@outcrop/geology";
import { pickFiles } from "@outcrop/mobile/sharing";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { useTask } from "../../lib/use-task";
import { useOpenArea } from "../../state/open-area-context";
import { currentRecordTypes } from "../../state/record-types";
import { newId } from "../../state/services";
import { importHistoryOf } from "./import-history";
import { readPickedFiles, type ImportFile } from "./picked-files";

export type ImportKind = "records" | "formations";
export type ImportController = ReturnType<typeof useImportController>;

export interface StepProps {
  readonly controller: ImportController;
  readonly file: ImportFile;
}

/** The steps that both kinds of import share: file, preview, report. */
export function useImportController() {
  const opened = useOpenArea();
  const { area, data } = opened;
  const task = useTask();
  const history = importHistoryOf(opened);
  const { last, undo } = useStore(history.state);
  const [chosenKind, setChosenKind] = useState<ImportKind>();
  /** A new `id` starts the preview's choices afresh. */
  const [file, setFile] = useState<ImportFile & { id: string; kind: ImportKind }>();
  const [showsReport, setShowsReport] = useState(false);

  const contextNow = useCallback((): ImportContext => {
    const { formations, records } = data.getState();
    const { types } = currentRecordTypes();
    return { area, formations, records, types, newId, now: new Date().toISOString() };
  }, [area, data]);

  function preview(next: ImportFile): void {
    const kind = looksLikeFormations(next.table) ? "formations" : "records";
    setFile({ ...next, id: newId(), kind });
  }

  const chooseFile = () =>
    task.run(async (stage) => {
      const picked = await pickFiles();
      if (picked.length === 0) return;
      setFile(undefined);
      preview(await readPickedFiles(picked, opened, stage));
    });

  const chooseHeader = (index: number) =>
    task.run(async (stage) => {
      if (!file) return;
      const table = await tableOf(file.table.fileRows, index, stage(`Reading ${file.name}`));
      preview({ ...file, table });
    });

  async function commit(
    { name, pictures }: ImportFile,
    { report, photoSources, ...change }: ImportPlan,
    onProgress: OnProgress,
  ): Promise<void> {
    const readPhoto = async (localUri: string) =>
      pictures.get(photoSources?.get(localUri) ?? "")?.bytes();
    const isArrival = change.records.length > 0;
    const applied =
      report.importedCount > 0
        ? await opened.applyChange(change, { onProgress, isArrival, readPhoto })
        : undefined;
    history.add(name, report, applied?.undo);
    setFile(undefined);
    setShowsReport(true);
  }

  return {
    task,
    kind: chosenKind ?? file?.kind ?? "records",
    chooseKind: setChosenKind,
    file,
    chooseFile,
    chooseHeader,
    closeFile: () => setFile(undefined),
    contextNow,
    commit,
    last,
    showsReport,
    openReport: () => setShowsReport(true),
    undoImport: undo && (() => task.run(history.undoLast)),
  };
}
