import {
  countOf,
  detailFactsOf,
  formatDay,
  formationPhraseOf,
  formatOrigin,
  formatReading,
  formatTimeOfDay,
  symbolColorOf,
  typeNameOf,
  type Origin,
  type OutcropRecord,
} from "@outcrop/geology";
import { Icon, type IconName } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { SymbolIcon } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { useSettings } from "../../state/settings";

export const ROW_HEIGHT_DP = 68;

const ORIGIN_ICONS: Readonly<Record<Origin["kind"], IconName>> = {
  import: "download",
  merge: "users",
};

function Badge({ icon, label }: { readonly icon: IconName; readonly label: string }) {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} tone="muted" size={14} />
    </View>
  );
}

function RecordSummary({ record, showsDay }: Pick<RecordRowProps, "record" | "showsDay">) {
  const { typeOf, symbolFor } = useRecordTypes();
  const { notation } = useSettings();
  const formationsById = useAreaData("formationsById");
  const type = typeOf(record.typeId);
  const typeName = typeNameOf(type, record);
  const details = detailFactsOf(type, record, notation)
    // "Overturned bedding" has said it already.
    .filter(({ text }) => !typeName.startsWith(text))
    .map(({ key, label, text }) => (typeof record[key] === "number" ? `${label} ${text}` : text));
  const photoCount = record.photos?.length ?? 0;

  return (
    <>
      <View className="rounded-[12px] bg-paper">
        <SymbolIcon symbol={symbolFor(record)} color={symbolColorOf(record, formationsById)} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {record.name}
          </Text>
          <Text variant="strong" className="shrink">
            {formatReading(record, notation)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Text variant="small" tone="muted" numberOfLines={1} className="flex-1">
            {[typeName, formationPhraseOf(record, formationsById)].filter(Boolean).join(" · ")}
          </Text>
          {photoCount > 0 && <Badge icon="camera" label={countOf(photoCount, "photo")} />}
          {record.origin && (
            <Badge icon={ORIGIN_ICONS[record.origin.kind]} label={formatOrigin(record.origin)} />
          )}
          <Text variant="small" tone="muted">
            {showsDay && record.observedAt ? formatDay(record) : formatTimeOfDay(record)}
          </Text>
        </View>
        {details.length > 0 && (
          <Text variant="caption" tone="muted">
            {details.join(" · ")}
          </Text>
        )}
      </View>
    </>
  );
}

interface RecordRowProps {
  readonly record: OutcropRecord;
  readonly isSelected?: boolean;
  /** True or false makes the row a tick box. */
  readonly isTicked?: boolean;
  /** The card's own margin stands in for part of the row's, which keeps the columns straight. */
  readonly isInCard?: boolean;
  /** For a reading that its station has brought under the heading of a later day. */
  readonly showsDay?: boolean;
  readonly onPress: (record: OutcropRecord) => void;
}

export function RecordRow({
  record,
  isSelected,
  isTicked,
  isInCard,
  showsDay,
  onPress,
}: RecordRowProps) {
  const padding = isInCard ? "pl-[3px] pr-[7px]" : "pl-3 pr-4";
  const wash = isSelected || isTicked ? "bg-accent-wash" : "";
  return (
    <Pressable
      role={isTicked === undefined ? "button" : "checkbox"}
      aria-checked={isTicked}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(record)}
      style={{ minHeight: ROW_HEIGHT_DP }}
      className={`flex-row items-center gap-3 border-l-4 py-2 ${padding} ${wash} ${isSelected ? "border-accent" : "border-transparent"}`}
    >
      {isTicked !== undefined && (
        <Icon
          name={isTicked ? "check-square" : "square"}
          tone={isTicked ? "accent" : "muted"}
          size={24}
        />
      )}
      <RecordSummary record={record} showsDay={showsDay} />
    </Pressable>
  );
}
