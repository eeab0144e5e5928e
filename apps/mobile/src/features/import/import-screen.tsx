import { CSV_LIMITS } from "@outcrop/csv";
import { formatCount } from "@outcrop/geology";
import { EmptyState } from "@outcrop/ui/empty-state";
import { ImportFrame } from "./components/import-frame";
import { ReportStep } from "./components/report-step";
import { FormationsStep } from "./formations-step";
import { RecordsStep } from "./records-step";
import { useImportController } from "./use-import-controller";

const NEEDS = {
  records: "Each row needs a latitude and a longitude.",
  formations: "Each row needs a name, and may have a colour, a description and an order.",
} as const;

export function ImportScreen() {
  const controller = useImportController();
  const { file, report, kind, chooseFile } = controller;

  if (report) return <ReportStep {...report} />;
  if (file) {
    const Step = kind === "records" ? RecordsStep : FormationsStep;
    return <Step key={file.id} controller={controller} sheet={file.sheet} />;
  }
  return (
    <ImportFrame controller={controller} actionLabel="Choose file" onAction={chooseFile}>
      <EmptyState
        icon="download"
        title="Import a CSV file"
        advice={`${NEEDS[kind]} You will see a preview before anything changes. Up to ${formatCount(CSV_LIMITS.rows)} rows.`}
      />
    </ImportFrame>
  );
}
