import { formatReading, symbolColorOf, typeNameOf, type OutcropRecord } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { RowGroup } from "@outcrop/ui/rows";
import { Swatch } from "@outcrop/ui/swatch";
import { CompassRose } from "@outcrop/ui/symbol";
import { Text, type TextProps } from "@outcrop/ui/text";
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
        <Text selectable variant={variant} className="flex-1">
          {value}
        </Text>
      </View>
    </View>
  );
}

interface RecordDetailProps {
  readonly record: OutcropRecord;
  readonly onEdit: (record: OutcropRecord) => void;
  readonly onDuplicate: (record: OutcropRecord) => void;
  readonly onDelete: (record: OutcropRecord) => Promise<void>;
  readonly onClose: () => void;
}

export function RecordDetail({
  record,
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
          {(type.planar || record.dipAmount !== undefined) && (
            <Text variant="reading">
              {formatReading(record, settings.notation) || "Not measured"}
            </Text>
          )}
          <Text tone="muted">{typeNameOf(type, record)}</Text>
        </View>
        <View className="flex-row gap-2">
          {angleFacts(record).map((fact) => (
            <View key={fact.label} className="flex-1 rounded-large bg-surface">
              <FactRow {...fact} variant="title" />
            </View>
          ))}
        </View>
        {record.photos && <PhotoGallery photos={record.photos} />}
        <RowGroup>
          {otherFacts(record, type, formationsById, settings).map((fact, index) => (
            <FactRow key={index} {...fact} />
          ))}
        </RowGroup>
      </ScrollView>
      <View className="gap-2 px-4 py-2">
        <Notice tone="danger" text={deletion.error} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Delete"
            tone="danger"
            className="grow"
            onPress={() => deletion.run(() => onDelete(record))}
          />
          <Button label="Duplicate" className="grow" onPress={() => onDuplicate(record)} />
          <Button
            label="Edit"
            variant="primary"
            className="grow-[2]"
            onPress={() => onEdit(record)}
          />
        </View>
      </View>
    </View>
  );
}
