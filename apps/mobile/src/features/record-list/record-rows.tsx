import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import {
  countOf,
  dayOf,
  formatCount,
  formatDayOrToday,
  passesFilter,
  stationAt,
  stationNameOf,
  type OutcropRecord,
  type Timeline,
} from "@outcrop/geology";
import { Icon } from "@outcrop/ui/icon";
import { SectionTitle } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { useIsFocused } from "expo-router";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { outOfSightIf } from "../../components/out-of-sight";
import type { AreaData } from "../../state/area-data";
import { useAreaData } from "../../state/open-area-context";
import { listRowsOf, looksSame, startIndexOf, type ListRow, type ScrollMemory } from "./list-rows";
import { RecordRow, ROW_HEIGHT_DP } from "./record-row";
import { useToday } from "./use-today";

/** The list is given its records a page at a time, so that it costs the same for any number. */
const PAGE = 50;

/** One row's slice of its station's card. A card drawn whole could hold thousands of rows. */
function CardSlice({
  record,
  station,
  wholeStation,
  children,
}: ListRow & { readonly children: ReactNode }) {
  const isCard = station.length > 1;
  const isFirst = isCard && record === station[0];
  const listedOf = station.length < wholeStation.length ? `${formatCount(station.length)} of ` : "";
  const top = isFirst ? "mt-1 rounded-t-large border-t" : "";
  const bottom = record === station.at(-1) ? "mb-1 rounded-b-large border-b" : "";
  return (
    <View className={isCard ? `mx-2 overflow-hidden border-x border-line ${top} ${bottom}` : ""}>
      {isFirst && (
        <View className="flex-row items-center gap-2 bg-surface px-3 py-1.5">
          <Icon name="map-pin" tone="muted" size={14} />
          <Text variant="label" numberOfLines={1} className="flex-1">
            {`Station ${stationNameOf((wholeStation[0] ?? record).name)}`}
          </Text>
          <Text variant="small" tone="muted">
            {listedOf + countOf(wholeStation.length, "reading")}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

interface RecordRowsProps {
  readonly records: Timeline;
  /** Which of those that pass the filter are among `records`. Absent: all. */
  readonly isListed?: (record: OutcropRecord) => boolean;
  readonly scrollMemory?: ScrollMemory;
  readonly selected?: OutcropRecord;
  /** Each new one takes the list back to its top. */
  readonly justSavedId?: string;
  /** The rows are unseen, and stay as they were. */
  readonly isPaused?: boolean;
  /** With these, each row is a tick box. */
  readonly tickedIds?: ReadonlySet<string>;
  readonly onPress: (record: OutcropRecord) => void;
}

type RowsProps = RecordRowsProps & Pick<AreaData, "stations" | "filter">;

function Rows({ stations, filter, ...props }: RowsProps) {
  const { records, isListed, scrollMemory, selected, justSavedId, tickedIds, onPress } = props;
  const today = useToday();
  const isIn = (record: OutcropRecord) =>
    passesFilter(record, filter) && (isListed?.(record) ?? true);
  const stationOf = (record: OutcropRecord) => stationAt(stations, record);
  const [startIndex] = useState(() => {
    const left = scrollMemory?.get();
    const selectedIndex =
      selected && selected.id !== left?.selectedId && isIn(selected)
        ? listRowsOf(records, stationOf, isIn, (record) => record === selected).length
        : undefined;
    return startIndexOf(Math.min(left?.topIndex ?? 0, records.length - 1), selectedIndex);
  });
  const [count, setCount] = useState(startIndex + PAGE);
  const list = useRef<LegendListRef>(null);
  const [firstSavedId] = useState(justSavedId);
  useEffect(() => {
    if (justSavedId && justSavedId !== firstSavedId)
      void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSavedId, firstSavedId]);

  return (
    <LegendList
      ref={list}
      data={listRowsOf(records, stationOf, isIn, (_, index) => index === count)}
      extraData={[tickedIds ?? selected, today]}
      keyExtractor={({ record }) => record.id}
      itemsAreEqual={looksSame}
      estimatedItemSize={ROW_HEIGHT_DP}
      initialScrollIndex={startIndex || undefined}
      onFirstVisibleItemChanged={({ index }) =>
        scrollMemory?.set({ topIndex: index, selectedId: selected?.id })
      }
      maintainVisibleContentPosition={false}
      onEndReached={() => count < records.length && setCount(2 * count)}
      onEndReachedThreshold={1}
      recycleItems
      {...(Platform.OS !== "web" && { keyboardShouldPersistTaps: "handled" })}
      style={{ flex: 1 }}
      renderItem={({ item }) => (
        <View>
          {item.day !== undefined && (
            <SectionTitle className="px-4 pb-1 pt-3">
              {formatDayOrToday(item.day, today)}
            </SectionTitle>
          )}
          <CardSlice {...item}>
            <RecordRow
              record={item.record}
              isInCard={item.station.length > 1}
              showsDay={dayOf(item.record) !== dayOf(item.station.at(-1) ?? item.record)}
              isSelected={!tickedIds && item.record === selected}
              isTicked={tickedIds?.has(item.record.id)}
              onPress={onPress}
            />
          </CardSlice>
        </View>
      )}
    />
  );
}

const PausableRows = memo(Rows, (_, next) => !!next.isPaused);

/**
 * Newest first, by day. There are none while another screen hides this one: each would measure 0
 * high, and the list would go on adding rows to fill its height.
 */
export function RecordRows(props: RecordRowsProps) {
  const stations = useAreaData("stations");
  const filter = useAreaData("filter");
  const isFocused = useIsFocused();
  const [hasBegun, setHasBegun] = useState(false);
  if (!hasBegun && !props.isPaused) setHasBegun(true);
  if (!isFocused || !hasBegun) return null;
  return (
    <View {...outOfSightIf(props.isPaused, "flex-1")}>
      <PausableRows {...props} stations={stations} filter={filter} />
    </View>
  );
}
