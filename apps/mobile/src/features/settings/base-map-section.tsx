import { DEFAULT_PROVIDERS, formatSize, MAP_STYLES, type MapFile } from "@outcrop/mobile/tiles";
import { Button, IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { RadioGroup, RadioRow } from "@outcrop/ui/radio";
import { RowGroup, Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { useState } from "react";
import { View } from "react-native";
import { TaskDialog } from "../../components/task-dialog";
import { removeMapFile } from "../../state/base-maps";
import { useBaseMapController } from "./use-base-map-controller";

const NOTES = {
  area: "For this area. Each area remembers its own.",
  home: "For new areas. To change an existing area’s, open Settings from its map.",
};

function detailOf({ sizeBytes, shallowestZoom, deepestZoom }: MapFile): string {
  const zooms =
    shallowestZoom === deepestZoom
      ? `zoom ${deepestZoom}`
      : `zooms ${shallowestZoom}–${deepestZoom}`;
  return `${formatSize(sizeBytes)} · ${zooms}`;
}

export function BaseMapSection({ areaId }: { readonly areaId: string | undefined }) {
  const { files, chosen, choose, add, task } = useBaseMapController(areaId);
  const [toRemove, setToRemove] = useState<MapFile>();
  return (
    <Section title="Base map">
      <Text variant="small" tone="muted">
        {areaId ? NOTES.area : NOTES.home}
      </Text>
      <RadioGroup label="Map style" value={chosen} onChange={choose}>
        <RowGroup>
          {MAP_STYLES.map((style) => (
            <RadioRow
              key={style}
              value={style}
              label={DEFAULT_PROVIDERS[style].name}
              detail="Offline only where you have looked"
            />
          ))}
          {files.map((file) => (
            <View key={file.style} className="flex-row items-center pr-2">
              <View className="flex-1">
                <RadioRow value={file.style} label={file.name} detail={detailOf(file)} />
              </View>
              <IconButton
                label={`Remove ${file.name}`}
                icon="trash-2"
                tone="muted"
                onPress={() => setToRemove(file)}
              />
            </View>
          ))}
        </RowGroup>
      </RadioGroup>
      {task.progress ? (
        <Progress {...task.progress} onCancel={task.cancel} />
      ) : (
        <Button label="Add map file" icon="plus" variant="tonal" onPress={add} />
      )}
      <Notice tone="danger" text={task.error} />
      <Text variant="small" tone="muted">
        Your own topographic sheet or air photo, as raster MBTiles from QGIS or GDAL. It needs no
        network.
      </Text>
      {toRemove && (
        <TaskDialog
          title={`Remove ${toRemove.name}?`}
          actionLabel="Remove"
          isDestructive
          action={() => removeMapFile(toRemove)}
          onClose={() => setToRemove(undefined)}
        >
          {() => (
            <Text>
              {`This frees ${formatSize(toRemove.sizeBytes)}, and you will need the file to add it again. Areas that use it go back to Satellite. Your records are not touched.`}
            </Text>
          )}
        </TaskDialog>
      )}
    </Section>
  );
}
