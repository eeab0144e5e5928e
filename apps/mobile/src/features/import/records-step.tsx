import { RECORD_TARGETS, type RecordTarget } from "@outcrop/csv";
import { customKeyOf, FIELD_SLOTS, fieldInSlot, type RecordType } from "@outcrop/geology";
import { useRecordTypes } from "../../state/record-types";
import { ColumnMapping } from "./components/column-mapping";
import { DuplicatesDialog } from "./components/duplicates-dialog";
import { ImportFrame } from "./components/import-frame";
import { FormationMatching, TypeMatching } from "./components/name-matching";
import { RecordQuestion } from "./components/record-question";
import { SpareColumns } from "./components/spare-columns";
import type { StepProps } from "./use-import-controller";
import { useRecordsController } from "./use-records-controller";

const RARE_TARGETS: readonly RecordTarget[] = [
  "reading",
  "point",
  "utmZone",
  "elevation",
  "rakeSide",
  "lineType",
  "day",
  "month",
  "year",
  "photos",
];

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

export function RecordsStep({ controller, file }: StepProps) {
  const { types } = useRecordTypes();
  const step = useRecordsController({ controller, file });
  const { choices, choose, shown, comparison } = step;
  const control = shown && { read: shown.read, choices, onChoose: choose };

  return (
    <ImportFrame
      controller={controller}
      question={step.question}
      summary={shown?.summary}
      leftOut={shown?.read.leftOut}
      fractionRead={step.fractionRead}
      actionLabel="Import records"
      onAction={step.start}
      questions={
        control &&
        shown.questions.map((question) => (
          <RecordQuestion key={question.kind} question={question} {...control} />
        ))
      }
    >
      {control && <TypeMatching {...control} />}
      <ColumnMapping
        table={file.table}
        targets={labelledTargets(types)}
        rareTargets={RARE_TARGETS}
        columns={choices.columns}
        onChange={(columns) => choose({ columns })}
      />
      {shown && (
        <SpareColumns
          spare={shown.read.spareColumns}
          keptIn="notes"
          keptColumns={choices.keptColumns}
          onChange={(keptColumns) => choose({ keptColumns })}
        />
      )}
      {control && <FormationMatching {...control} />}
      {shown && comparison && (
        <DuplicatesDialog
          read={shown.read}
          comparison={comparison}
          onChoose={step.finish}
          onCancel={step.cancelMerge}
        />
      )}
    </ImportFrame>
  );
}
