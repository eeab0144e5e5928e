import { formatScale, PAPERS, SCALES } from "@outcrop/mobile/map-sheet";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { Section } from "@outcrop/ui/rows";
import { Segments } from "@outcrop/ui/segments";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useMapSheetController } from "./use-map-sheet-controller";

const PAPER_OPTIONS = PAPERS.map((paper) => ({ value: paper, label: paper }));

function SheetControls(controller: NonNullable<ReturnType<typeof useMapSheetController>>) {
  const { paper, setPaper, scale, fittingScale, setScale, outcome, task, start } = controller;
  const scaleOptions = SCALES.map((value) => ({
    value,
    label: formatScale(value) + (value === fittingScale ? " (fits the view)" : ""),
  }));
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-60 flex-1">
          <Segments label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
        </View>
        <View className="min-w-60 flex-1">
          <Select label="Scale" options={scaleOptions} value={scale} onChange={setScale} />
        </View>
      </View>
      <Notice tone="accent" text={outcome} />
      <Notice tone="danger" text={task.error} />
      {task.progress ? (
        <Progress {...task.progress} onCancel={task.cancel} />
      ) : (
        <Button label="Export map sheet" icon="map" variant="tonal" onPress={start} />
      )}
    </>
  );
}

export function MapSheetSection() {
  const controller = useMapSheetController();
  return (
    <Section title="Map sheet">
      <Text variant="small" tone="muted">
        The map’s current view and filter as one SVG, to print or to finish in a drawing program.
        {!controller && " First move the map to the ground that you want on it."}
      </Text>
      {controller && <SheetControls {...controller} />}
    </Section>
  );
}
