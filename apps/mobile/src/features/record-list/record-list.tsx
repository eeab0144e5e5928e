import {
  countOf,
  formatCount,
  searchFor,
  type OutcropRecord,
  type Timeline,
} from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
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
import { toggled } from "./toggled";

/** The rows come a moment after the rest, so that the map shows its symbols first. */
const MAP_FIRST_FRAMES = 3;

interface SearchProps {
  readonly query: string;
  readonly onQueryChange: (query: string) => void;
}

function SearchBox({ query, onQueryChange }: SearchProps) {
  return (
    <View className="mx-4 mb-1 flex-row items-center rounded-large bg-surface pl-3.5">
      <Icon name="search" tone="muted" size={18} />
      <TextInput
        aria-label="Search records"
        placeholder="Name, note, type or formation"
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
  );
}

interface TickingProps {
  /** The list has tick boxes for as long as this is set. */
  readonly tickedIds?: ReadonlySet<string>;
  readonly onTickedChange: (ids: ReadonlySet<string> | undefined) => void;
}

function TickingHeader({
  found,
  tickedIds,
  onTickedChange,
}: Required<TickingProps> & { readonly found: Timeline }) {
  const areAllTicked = tickedIds.size > 0 && found.every(({ id }) => tickedIds.has(id));
  return (
    <PanelHeader title={`${formatCount(tickedIds.size)} selected`}>
      <Button
        label={areAllTicked ? "Select none" : "Select all"}
        variant="link"
        onPress={() =>
          onTickedChange(new Set(areAllTicked ? [] : [...tickedIds, ...found.map(({ id }) => id)]))
        }
      />
      <Button label="Cancel" variant="link" onPress={() => onTickedChange(undefined)} />
    </PanelHeader>
  );
}

interface RecordListProps extends SearchProps, TickingProps {
  readonly selected?: OutcropRecord;
  readonly onOpen: (record: OutcropRecord) => void;
  /** For the list as a sheet. */
  readonly onClose?: () => void;
}

export function RecordList(props: RecordListProps) {
  const { query, onQueryChange, tickedIds, onTickedChange, selected, onOpen, onClose } = props;
  const isAreaEmpty = useAreaData("records").length === 0;
  const shown = useAreaData("shown");
  const formations = useAreaData("formations");
  const { types } = useRecordTypes();
  const settledQuery = useDeferredValue(query);
  const areRowsDue = useAfterFrames(MAP_FIRST_FRAMES);
  const matches = searchFor(settledQuery, types, formations);
  const found = matches ? shown.filter(matches) : shown;

  return (
    <View className={onClose ? "flex-1" : "flex-1 pt-2"}>
      {tickedIds ? (
        <TickingHeader found={found} tickedIds={tickedIds} onTickedChange={onTickedChange} />
      ) : (
        <PanelHeader title="Records">
          <Text tone="muted" className="pr-2">
            {countOf(found.length, "record")}
          </Text>
          {onClose && <IconButton label="Close" icon="x" onPress={onClose} />}
        </PanelHeader>
      )}
      <SearchBox query={query} onQueryChange={onQueryChange} />
      {areRowsDue && found.length > 0 && (
        <RecordRows
          key={settledQuery}
          records={found}
          isListed={matches}
          selected={selected}
          tickedIds={tickedIds}
          onPress={tickedIds ? ({ id }) => onTickedChange(toggled(tickedIds, id)) : onOpen}
        />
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
