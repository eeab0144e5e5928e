import {
  FORMATION_TARGETS,
  formationColumnsProblem,
  guessColumns,
  planFormationImport,
  type Sheet,
} from "@outcrop/csv";
import { useState } from "react";
import { ColumnMapping } from "./components/column-mapping";
import { ImportFrame } from "./components/import-frame";
import type { ImportController } from "./use-import-controller";

export function FormationsStep({
  controller,
  sheet,
}: {
  readonly controller: ImportController;
  readonly sheet: Sheet;
}) {
  const { task, contextNow, commit } = controller;
  const [columns, setColumns] = useState(() => guessColumns(sheet.header, FORMATION_TARGETS));
  const question = formationColumnsProblem(columns);

  const start = () =>
    task.run(async (stage) => {
      const plan = await planFormationImport(
        sheet,
        columns,
        contextNow(),
        stage("Checking the rows"),
      );
      await commit(plan, sheet, stage("Saving"));
    });

  return (
    <ImportFrame
      controller={controller}
      question={question}
      actionLabel="Import formations"
      onAction={start}
    >
      <ColumnMapping
        header={sheet.header}
        targets={FORMATION_TARGETS}
        columns={columns}
        onChange={setColumns}
      />
    </ImportFrame>
  );
}
