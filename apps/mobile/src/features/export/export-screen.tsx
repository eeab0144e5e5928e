import { countOf, isFiltering } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
import { Text } from "@outcrop/ui/text";
import { Checkbox } from "@outcrop/ui/toggles";
import { router } from "expo-router";
import { useAreaData } from "../../state/open-area-context";
import { BackupSection } from "../backup/backup-section";
import { MapSheetSection } from "../map-sheet/map-sheet-section";
import { useExportController } from "./use-export-controller";

const SCOPES = [
  { value: "all", label: "All records" },
  { value: "filter", label: "Current filter" },
] as const;

const DETAILS = "Slip, lines, way up, certainty, declination, elevation and UTM";
const DETAILS_NEEDED = `${DETAILS}. Without them, some of these records lose a detail`;

export function ExportScreen() {
  const { choices, choose, records, needsDetails, hasDetailColumns, outcome, task, start } =
    useExportController();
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
      <BackupSection />
      <Section title="What to export as CSV">
        <RowGroup>
          <Checkbox
            label="Records"
            detail={`${countOf(records.length, "record")}, for a GIS, a stereonet program or a spreadsheet`}
            isOn={choices.records}
            onChange={(isOn) => choose({ records: isOn })}
          />
          <Checkbox
            label="Detail columns"
            detail={needsDetails ? DETAILS_NEEDED : DETAILS}
            isOn={choices.records && hasDetailColumns}
            disabled={!choices.records}
            onChange={(isOn) => choose({ details: isOn })}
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
          <Text variant="small" tone="muted">
            The current filter is the map’s. A search in the list does not narrow it.
          </Text>
        </Section>
      )}
      <MapSheetSection />
    </Screen>
  );
}
