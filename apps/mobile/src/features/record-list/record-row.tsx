import {
  countOf,
  formationPhraseOf,
  formatReading,
  formatTimeOfDay,
  symbolColorOf,
  typeNameOf,
  type OutcropRecord,
} from "@outcrop/geology";
import { Icon } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { SymbolIcon } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { useSettings } from "../../state/settings";

export const ROW_HEIGHT_DP = 68;

interface RecordRowProps {
  readonly record: OutcropRecord;
  readonly isSelected?: boolean;
  readonly onPress: (record: OutcropRecord) => void;
}

export function RecordRow({ record, isSelected, onPress }: RecordRowProps) {
  const { typeOf, symbolFor } = useRecordTypes();
  const formationsById = useAreaData("formationsById");
  const reading = formatReading(record, useSettings().notation);
  const kind = [
    typeNameOf(typeOf(record.typeId), record),
    formationPhraseOf(record, formationsById),
  ]
    .filter(Boolean)
    .join(" · ");
  const photoCount = record.photos?.length ?? 0;

  return (
    <Pressable
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(record)}
      style={{ minHeight: ROW_HEIGHT_DP }}
      className={`flex-row items-center gap-3 border-l-4 py-2 pl-3 pr-4 ${isSelected ? "border-accent bg-accent-wash" : "border-transparent"}`}
    >
      <View className="rounded-[12px] bg-paper">
        <SymbolIcon symbol={symbolFor(record)} color={symbolColorOf(record, formationsById)} />
      </View>
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {record.name}
          </Text>
          <Text variant="strong">{reading}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="small" tone="muted" numberOfLines={1} className="flex-1">
            {kind}
          </Text>
          {photoCount > 0 && (
            <View role="img" aria-label={countOf(photoCount, "photo")}>
              <Icon name="camera" tone="muted" size={14} />
            </View>
          )}
          <Text variant="small" tone="muted">
            {formatTimeOfDay(record)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
