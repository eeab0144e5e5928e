import { countOf, formatCount, type OutcropRecord, type Timeline } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Icon } from "@outcrop/ui/icon";
import { Text } from "@outcrop/ui/text";
import { useEffect, useRef } from "react";
import { TextInput, View } from "react-native";
import { PanelHeader } from "../../components/panel-header";
import { MAP_DRAWN_FRAMES, useAfterFrames } from "../../lib/use-after-frames";
import { useAreaData } from "../../state/open-area-context";
import type { ScrollMemory } from "./list-rows";
import { RecordRows } from "./record-rows";
import { toggled } from "./toggled";
import type { Search } from "./use-search";

interface SearchProps {
  readonly query: string;
  readonly onQueryChange: (query: string) => void;
  /** Under the form, the search box must not keep the keyboard. */
  readonly isCovered?: boolean;
}

function SearchBox({
  query,
  onQueryChange,
  isCovered,
  onFocus,
}: SearchProps & { readonly onFocus: () => void }) {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (isCovered) input.current?.blur();
  }, [isCovered]);
  return (
    <View className="mx-4 mb-1 flex-row items-center rounded-large bg-surface pl-3.5">
      <Icon name="search" tone="muted" size={18} />
      <TextInput
        ref={input}
        aria-label="Search records"
        placeholder="Name, note, type or formation"
        placeholderTextColorClassName="accent-muted-ink"
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        value={query}
        onChangeText={onQueryChange}
        onFocus={onFocus}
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
  /** Of the rows that are listed. */
  readonly tickedCount: number;
  readonly onTickedChange: (ids: ReadonlySet<string> | undefined) => void;
}

function TickingHeader({
  found,
  tickedIds,
  tickedCount,
  onTickedChange,
}: Required<TickingProps> & { readonly found: Timeline }) {
  const areAllTicked = tickedCount > 0 && tickedCount === found.length;
  return (
    <PanelHeader title={`${formatCount(tickedCount)} selected`}>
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
  readonly search: Search;
  readonly scrollMemory: ScrollMemory;
  readonly selected?: OutcropRecord;
  readonly justSavedId?: string;
  readonly onOpen: (record: OutcropRecord) => void;
  /** For the list as a sheet. */
  readonly onClose?: () => void;
}

export function RecordList(props: RecordListProps) {
  const { query, onQueryChange, search, tickedIds, onTickedChange, selected, onOpen, onClose } =
    props;
  const isAreaEmpty = useAreaData("records").length === 0;
  // The map shows a change first. Until then, rows from before the form opened wait unseen.
  const areRowsDue = useAfterFrames(MAP_DRAWN_FRAMES, !props.isCovered);
  const { found } = search;

  return (
    <View className={onClose ? "flex-1" : "flex-1 pt-2"}>
      {tickedIds ? (
        <TickingHeader
          found={found}
          tickedIds={tickedIds}
          tickedCount={props.tickedCount}
          onTickedChange={onTickedChange}
        />
      ) : (
        <PanelHeader title="Records">
          <Text tone="muted" className="pr-2">
            {countOf(found.length, "record")}
          </Text>
          {onClose && <IconButton label="Close" icon="x" onPress={onClose} />}
        </PanelHeader>
      )}
      <SearchBox
        query={query}
        onQueryChange={onQueryChange}
        isCovered={props.isCovered}
        onFocus={search.prepare}
      />
      {found.length > 0 && (
        <RecordRows
          key={search.query}
          isPaused={!areRowsDue}
          records={found}
          isListed={search.matches}
          scrollMemory={props.scrollMemory}
          selected={selected}
          justSavedId={props.justSavedId}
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
