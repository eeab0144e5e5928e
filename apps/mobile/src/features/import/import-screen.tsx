import { CSV_LIMITS } from "@outcrop/csv";
import { formatCount } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Row, RowGroup, Section } from "@outcrop/ui/rows";
import { ImportFrame } from "./components/import-frame";
import { countsOf, ReportStep } from "./components/report-step";
import { FormationsStep } from "./formations-step";
import { RecordsStep } from "./records-step";
import { useImportController } from "./use-import-controller";

const NEEDS = {
  records: "Each row needs a position. Pick its photos together with the file.",
  formations: "Each row needs a name, and may have a colour, a description and an order.",
} as const;

export function ImportScreen() {
  const controller = useImportController();
  const { file, last, kind, chooseFile } = controller;

  if (last && controller.showsReport) return <ReportStep report={last} controller={controller} />;
  if (file) {
    const Step = kind === "records" ? RecordsStep : FormationsStep;
    return <Step key={file.id} controller={controller} file={file} />;
  }
  return (
    <ImportFrame controller={controller} actionLabel="Choose file" onAction={chooseFile}>
      {last && (
        <Section title="Last import">
          <RowGroup>
            <Row title={last.fileName} detail={last.undone ?? countsOf(last).join(", ")}>
              <Button label="Open report" variant="link" onPress={controller.openReport} />
            </Row>
          </RowGroup>
        </Section>
      )}
      <EmptyState
        icon="download"
        title="Import a CSV file"
        advice={`${NEEDS[kind]} You will see a preview before anything changes. Up to ${formatCount(CSV_LIMITS.rows)} rows.`}
      />
    </ImportFrame>
  );
}
