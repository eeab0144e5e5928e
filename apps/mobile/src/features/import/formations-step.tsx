import {
  FORMATION_TARGETS,
  guessFormationColumns,
  leftOutSentence,
  looksLikeRecords,
  planFormationImport,
  spareColumnsOf,
  type ColumnChoices,
  type FormationTarget,
} from "@outcrop/csv";
import { useMemo, useState } from "react";
import { ColumnMapping } from "./components/column-mapping";
import { Confirmation } from "./components/confirmation";
import { ImportFrame } from "./components/import-frame";
import { SpareColumns } from "./components/spare-columns";
import type { StepProps } from "./use-import-controller";

const IS_IT_RECORDS =
  "This file has positions or angles, as records do. Choose Records above, or confirm that each row is a formation.";
const WHICH_NAMES = "Choose the column that holds the formations' names.";

export function FormationsStep({ controller, file }: StepProps) {
  const { task, contextNow, commit } = controller;
  const { table } = file;
  const [choices, setChoices] = useState<ColumnChoices<FormationTarget>>(() => ({
    columns: guessFormationColumns(table),
  }));
  const { columns } = choices;
  const [isDoubtful] = useState(() => looksLikeRecords(table));
  const [isConfirmed, setIsConfirmed] = useState(!isDoubtful);
  const spare = useMemo(() => spareColumnsOf(table, choices), [table, choices]);
  const columnQuestion = columns.name === undefined ? WHICH_NAMES : undefined;

  const start = () =>
    task.run(async (stage) => {
      const onProgress = stage("Checking the rows");
      const plan = await planFormationImport(table, choices, contextNow(), onProgress);
      await commit(file, plan, stage("Saving"));
    });

  return (
    <ImportFrame
      controller={controller}
      question={isConfirmed ? columnQuestion : IS_IT_RECORDS}
      leftOut={leftOutSentence(table, spare)}
      actionLabel="Import formations"
      onAction={start}
      questions={
        isDoubtful && (
          <Confirmation
            label="Each row is a formation"
            detail="Positions and angles will not be imported."
            isOn={isConfirmed}
            onChange={setIsConfirmed}
          />
        )
      }
    >
      <ColumnMapping
        table={table}
        targets={FORMATION_TARGETS}
        rareTargets={["red", "green", "blue"]}
        columns={columns}
        onChange={(columns) => setChoices({ ...choices, columns })}
      />
      <SpareColumns
        spare={spare}
        keptIn="description"
        keptColumns={choices.keptColumns}
        onChange={(keptColumns) => setChoices({ ...choices, keptColumns })}
      />
    </ImportFrame>
  );
}
