import { countOf, isFiltering } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
import { Checkbox } from "@outcrop/ui/toggles";
import { router } from "expo-router";
import { useAreaData } from "../../state/open-area-context";
import { useExportController } from "./use-export-controller";

const SCOPES = [
  { value: "all", label: "All records" },
  { value: "filter", label: "Current filter" },
] as const;

export function ExportScreen() {
  const { choices, choose, records, outcome, task, start } = useExportController();
  const formationCount = useAreaData("formations").length;
  const hasFilter = isFiltering(useAreaData("filter"));
  const photoCount = records.reduce((sum, { photos }) => sum + (photos?.length ?? 0), 0);

  return (
    <Screen
      title="Export"
      onBack={router.back}
      footer={
        <>
          <Notice tone="accent" text={outcome} />
          <Notice tone="danger" text={task.error} />
          {task.progress ? (
            <Progress {...task.progress} onCancel={task.cancel} />
          ) : (
            <Button
              label="Export CSV"
              icon="share"
              variant="primary"
              disabled={!choices.records && !choices.formations}
              onPress={start}
            />
          )}
        </>
      }
    >
      <Section title="What to export">
        <RowGroup>
          <Checkbox
            label="Records"
            detail={`${countOf(records.length, "record")}, for a GIS, a stereonet program or a spreadsheet`}
            isOn={choices.records}
            onChange={(isOn) => choose({ records: isOn })}
          />
          <Checkbox
            label="Formations"
            detail={`${countOf(formationCount, "formation")}, with colours and order, for your team`}
            isOn={choices.formations}
            onChange={(isOn) => choose({ formations: isOn })}
          />
          <Checkbox
            label="Photos"
            detail={`${countOf(photoCount, "photo")}, as separate files named by record id`}
            isOn={choices.records && choices.photos}
            disabled={!choices.records}
            onChange={(isOn) => choose({ photos: isOn })}
          />
        </RowGroup>
      </Section>
      {hasFilter && choices.records && (
        <Section title="Which records">
          <Segments
            label="Which records"
            options={SCOPES}
            value={choices.scope}
            onChange={(scope) => choose({ scope })}
          />
        </Section>
      )}
    </Screen>
  );
}
