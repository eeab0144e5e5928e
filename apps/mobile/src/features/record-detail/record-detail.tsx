import {
  describeType,
  formatReading,
  stationAt,
  symbolColorOf,
  typeNameOf,
  type OutcropRecord,
} from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { RowGroup } from "@outcrop/ui/rows";
import { Swatch } from "@outcrop/ui/swatch";
import { CompassRose } from "@outcrop/ui/symbol";
import { Text, type TextProps } from "@outcrop/ui/text";
import { ToastOutlet } from "@outcrop/ui/toast-outlet";
import { ScrollView, View } from "react-native";
import { PanelHeader } from "../../components/panel-header";
import { useTask } from "../../lib/use-task";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { useSettings } from "../../state/settings";
import { PhotoGallery } from "./photo-gallery";
import { angleFacts, otherFacts, type Fact } from "./record-facts";

function FactRow({ label, value, color, variant }: Fact & Pick<TextProps, "variant">) {
  return (
    <View role="group" aria-label={label} className="px-3.5 py-2">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        {color !== undefined && <Swatch color={color} />}
        <Text selectable variant={variant} className="shrink">
          {value}
        </Text>
      </View>
    </View>
  );
}

interface RecordDetailProps {
  readonly record: OutcropRecord;
  /** The map's toasts are then out of sight. */
  readonly coversMap: boolean;
  readonly onAddHere: (record: OutcropRecord) => void;
  readonly onEdit: (record: OutcropRecord) => void;
  readonly onDuplicate: (record: OutcropRecord) => void;
  readonly onDelete: (record: OutcropRecord) => Promise<void>;
  readonly onClose: () => void;
}

export function RecordDetail({
  record,
  coversMap,
  onAddHere,
  onEdit,
  onDuplicate,
  onDelete,
  onClose,
}: RecordDetailProps) {
  const { typeOf, symbolFor } = useRecordTypes();
  const formationsById = useAreaData("formationsById");
  const settings = useSettings();
  const deletion = useTask();
  const type = typeOf(record.typeId);
  const station = stationAt(useAreaData("stations"), record);
  const reading = formatReading(record, settings.notation);

  return (
    <View role="region" aria-label="Record detail" className="flex-1 pt-2">
      <PanelHeader title={record.name}>
        <IconButton label="Close" icon="x" onPress={onClose} />
      </PanelHeader>
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-2 px-4 pb-2">
        <View className="items-center rounded-large border border-line p-3">
          <CompassRose
            size={184}
            symbol={symbolFor(record)}
            color={symbolColorOf(record, formationsById)}
          />
          {(reading !== "" || describeType(type).angles) && (
            <Text variant="reading">{reading || "Not measured"}</Text>
          )}
          <Text tone="muted">{typeNameOf(type, record)}</Text>
        </View>
        {angleFacts(record, settings.notation).map((row, index) => (
          <View key={index} className="flex-row flex-wrap gap-2">
            {row.map((fact) => (
              <View key={fact.label} className="min-w-20 grow rounded-large bg-surface">
                <FactRow {...fact} variant="title" />
              </View>
            ))}
          </View>
        ))}
        {record.photos && <PhotoGallery photos={record.photos} />}
        <RowGroup>
          {otherFacts(record, { type, station, formations: formationsById, settings }).map(
            (fact, index) => (
              <FactRow key={index} {...fact} />
            ),
          )}
        </RowGroup>
      </ScrollView>
      {coversMap && <ToastOutlet isFloating />}
      <View className="gap-2 px-4 py-2">
        <Notice tone="danger" text={deletion.error} />
        <View className="flex-row flex-wrap gap-1.5">
          <Button
            label="Delete"
            tone="danger"
            className="grow px-2"
            onPress={() => deletion.run(() => onDelete(record))}
          />
          <Button label="Duplicate" className="grow px-2" onPress={() => onDuplicate(record)} />
          <Button label="Add here" className="grow px-2" onPress={() => onAddHere(record)} />
          <Button
            label="Edit"
            variant="primary"
            className="grow-[2] px-2"
            onPress={() => onEdit(record)}
          />
        </View>
      </View>
    </View>
  );
}
