import {
  guessColumns,
  openQuestion,
  readRecords,
  RECORD_TARGETS,
  surveyRecords,
  type DuplicateChoice,
  type ReadRecords,
  type RecordChoices,
  type Sheet,
} from "@outcrop/csv";
import { customKeyOf, FIELD_SLOTS, fieldInSlot, type RecordType } from "@outcrop/geology";
import { useCallback, useState } from "react";
import { cancellableProgress } from "../../lib/cancellable-progress";
import { useLoaded } from "../../lib/use-loaded";
import { useRecordTypes } from "../../state/record-types";
import { ColumnMapping } from "./components/column-mapping";
import { DuplicatesDialog } from "./components/duplicates-dialog";
import { ImportFrame } from "./components/import-frame";
import { NameMatching, RecordQuestions } from "./components/record-questions";
import type { ImportController } from "./use-import-controller";

/** The targets, with each custom column under the labels that it has on this tablet. */
function labelledTargets(types: readonly RecordType[]) {
  const targets = { ...RECORD_TARGETS };
  for (const slot of FIELD_SLOTS) {
    const target = targets[customKeyOf(slot)];
    const labels = types.flatMap((type) => fieldInSlot(type, slot)?.label ?? []).join(", ");
    if (labels) targets[customKeyOf(slot)] = { ...target, label: `${target.label} (${labels})` };
  }
  return targets;
}

export function RecordsStep({
  controller,
  sheet,
}: {
  readonly controller: ImportController;
  readonly sheet: Sheet;
}) {
  const { task, contextNow, commit } = controller;
  const { types } = useRecordTypes();
  const [choices, setChoices] = useState<RecordChoices>(() => ({
    columns: guessColumns(sheet.header, RECORD_TARGETS),
  }));
  const [withDuplicates, setWithDuplicates] = useState<ReadRecords>();
  const { columns } = choices;
  const { value: survey, error } = useLoaded(
    useCallback(
      (signal: AbortSignal) =>
        surveyRecords(sheet, columns, contextNow(), cancellableProgress(signal)),
      [sheet, columns, contextNow],
    ),
  );
  const question = survey ? openQuestion(survey, choices) : (error ?? "Looking through the rows…");
  const choose = (change: Partial<RecordChoices>) => setChoices({ ...choices, ...change });

  const start = () =>
    task.run(async (stage) => {
      const settled = { ...choices, dateOrder: survey?.dateOrder ?? choices.dateOrder };
      const read = await readRecords(sheet, settled, contextNow(), stage("Checking the rows"));
      if (read.duplicateCount > 0) setWithDuplicates(read);
      else await commit(read.plan("skip"), sheet, stage("Saving"));
    });

  function finish(read: ReadRecords, choice: DuplicateChoice): void {
    setWithDuplicates(undefined);
    void task.run((stage) => commit(read.plan(choice), sheet, stage("Saving")));
  }

  return (
    <ImportFrame
      controller={controller}
      question={question}
      actionLabel="Import records"
      onAction={start}
    >
      {survey && <RecordQuestions survey={survey} choices={choices} onChoose={choose} />}
      <ColumnMapping
        header={sheet.header}
        targets={labelledTargets(types)}
        columns={columns}
        onChange={(next) => choose({ columns: next })}
      />
      {survey && <NameMatching survey={survey} choices={choices} onChoose={choose} />}
      {withDuplicates && (
        <DuplicatesDialog
          {...withDuplicates}
          onChoose={(choice) => finish(withDuplicates, choice)}
          onCancel={() => setWithDuplicates(undefined)}
        />
      )}
    </ImportFrame>
  );
}
