import {
  compareWithArea,
  guessRecordColumns,
  planRecordImport,
  previewOf,
  questionsAbout,
  readRecords,
  type Question,
  type ReadRecords,
  type RecordChoices,
} from "@outcrop/csv";
import type { Comparison, MergeChoice } from "@outcrop/geology/merge";
import { useCallback, useState } from "react";
import { cancellableProgress } from "../../lib/cancellable-progress";
import { useLoaded } from "../../lib/use-loaded";
import type { StepProps } from "./use-import-controller";

interface Preview {
  readonly read: ReadRecords;
  readonly questions: readonly Question[];
  readonly summary: string;
}

export interface ChoiceControlProps {
  readonly read: ReadRecords;
  readonly choices: RecordChoices;
  readonly onChoose: (change: Partial<RecordChoices>) => void;
}

/** Reads the rows again after each choice, so that the preview shows just what Import will save. */
export function useRecordsController({ controller, file }: StepProps) {
  const { task, contextNow, commit } = controller;
  const [choices, setChoices] = useState<RecordChoices>(() => ({
    columns: guessRecordColumns(file.table, contextNow().types),
  }));
  /** It stays on screen while the next is read. */
  const [shown, setShown] = useState<Preview>();
  const [fractionRead, setFractionRead] = useState<number>();
  const [comparison, setComparison] = useState<Comparison>();

  const { value: current, error } = useLoaded(
    useCallback(
      async (signal: AbortSignal) => {
        const onProgress = cancellableProgress(signal, setFractionRead);
        const read = await readRecords(file, choices, contextNow(), onProgress);
        const preview = { read, questions: questionsAbout(read), summary: previewOf(read) };
        setShown(preview);
        setFractionRead(undefined);
        return preview;
      },
      [file, choices, contextNow],
    ),
  );

  const start = ({ read }: Preview) =>
    task.run(async (stage) => {
      const compared = await compareWithArea(read, stage("Comparing with this area"));
      if (compared.added.length < read.records.length) setComparison(compared);
      else await commit(file, planRecordImport(read, compared, "mine"), stage("Saving"));
    });

  function finish(choice: MergeChoice): void {
    if (!current || !comparison) return;
    setComparison(undefined);
    void task.run((stage) =>
      commit(file, planRecordImport(current.read, comparison, choice), stage("Saving")),
    );
  }

  return {
    choices,
    choose: (change: Partial<RecordChoices>) => setChoices((before) => ({ ...before, ...change })),
    shown,
    fractionRead: error ? undefined : fractionRead,
    question: error ?? shown?.questions.find(({ isAnswered }) => !isAnswered)?.prompt,
    start: current && (() => start(current)),
    comparison,
    finish,
    cancelMerge: () => setComparison(undefined),
  };
}
