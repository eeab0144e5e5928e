import { countOf, searchFor, type OutcropRecord } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Icon } from "@outcrop/ui/icon";
import { Text } from "@outcrop/ui/text";
import { useDeferredValue } from "react";
import { TextInput, View } from "react-native";
import { PanelHeader } from "../../components/panel-header";
import { useAfterFrames } from "../../lib/use-after-frames";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { RecordRows } from "./record-rows";

/** The rows come a moment after the rest, so that the map shows its symbols first. */
const MAP_FIRST_FRAMES = 3;

interface RecordListProps {
  readonly query: string;
  readonly onQueryChange: (query: string) => void;
  readonly selected?: OutcropRecord;
  readonly onPress: (record: OutcropRecord) => void;
  /** For the list as a sheet. */
  readonly onClose?: () => void;
}

export function RecordList({ query, onQueryChange, selected, onPress, onClose }: RecordListProps) {
  const isAreaEmpty = useAreaData("records").length === 0;
  const settledQuery = useDeferredValue(query);
  const areRowsDue = useAfterFrames(MAP_FIRST_FRAMES);
  const shown = useAreaData("shown");
  const matches = searchFor(settledQuery, useRecordTypes().types, useAreaData("formations"));
  const found = matches ? shown.filter(matches) : shown;

  return (
    <View className={onClose ? "flex-1" : "flex-1 pt-2"}>
      <PanelHeader title="Records">
        <Text tone="muted" className="pr-2">
          {countOf(found.length, "record")}
        </Text>
        {onClose && <IconButton label="Close" icon="x" onPress={onClose} />}
      </PanelHeader>
      <View className="mx-4 mb-1 flex-row items-center rounded-large bg-surface pl-3.5">
        <Icon name="search" tone="muted" size={18} />
        <TextInput
          aria-label="Search records"
          placeholder="Search names and notes"
          placeholderTextColorClassName="accent-muted-ink"
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          value={query}
          onChangeText={onQueryChange}
          className="min-h-12 min-w-0 flex-1 px-2 font-plain text-[17px] text-ink web:outline-none"
        />
        {query !== "" && (
          <IconButton
            label="Empty the search"
            icon="x-circle"
            tone="muted"
            onPress={() => onQueryChange("")}
          />
        )}
      </View>
      {areRowsDue && found.length > 0 && (
        <RecordRows key={settledQuery} records={found} selected={selected} onPress={onPress} />
      )}
      {isAreaEmpty && (
        <EmptyState
          icon="edit-3"
          title="Nothing recorded yet"
          advice="Press + to record where you stand, or long-press the map to record somewhere else."
        />
      )}
      {!isAreaEmpty && found.length === 0 && (
        <EmptyState
          icon="search"
          title="Nothing matches"
          advice="Try other words, or clear the filter."
        />
      )}
    </View>
  );
}
