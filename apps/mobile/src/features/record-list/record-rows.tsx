import { LegendList } from "@legendapp/list/react-native";
import { formatDay, observedTimeOf, type OutcropRecord, type Timeline } from "@outcrop/geology";
import { SectionTitle } from "@outcrop/ui/rows";
import { useState } from "react";
import { Platform } from "react-native";
import { RecordRow, ROW_HEIGHT_DP } from "./record-row";

/** The list is given its records a page at a time, so that it costs the same for any number. */
const PAGE = 50;

interface Item {
  readonly record: OutcropRecord;
  /** Set on the first record of each day. */
  readonly day?: string;
}

function newestItems(records: Timeline, count: number): Item[] {
  const today = formatDay(observedTimeOf(new Date()));
  const newest = records.slice(-count).reverse();
  const days = newest.map(formatDay);
  return newest.map((record, index) => {
    const day = days[index] === today ? "Today" : days[index];
    return { record, day: days[index] === days[index - 1] ? undefined : day };
  });
}

interface RecordRowsProps {
  readonly records: Timeline;
  /** The list opens at this record. */
  readonly selected?: OutcropRecord;
  readonly onPress: (record: OutcropRecord) => void;
}

/** Newest first, by day. */
export function RecordRows({ records, selected, onPress }: RecordRowsProps) {
  const [startIndex] = useState(() => {
    const index = selected ? records.lastIndexOf(selected) : -1;
    return index < 0 ? 0 : Math.max(0, records.length - index - 4);
  });
  const [count, setCount] = useState(startIndex + PAGE);

  return (
    <LegendList
      data={newestItems(records, count)}
      extraData={selected}
      keyExtractor={({ record }) => record.id}
      itemsAreEqual={(a, b) => a.record === b.record && a.day === b.day}
      estimatedItemSize={ROW_HEIGHT_DP}
      initialScrollIndex={startIndex || undefined}
      maintainVisibleContentPosition={false}
      onEndReached={() => count < records.length && setCount(2 * count)}
      onEndReachedThreshold={1}
      recycleItems
      {...(Platform.OS !== "web" && { keyboardShouldPersistTaps: "handled" })}
      style={{ flex: 1 }}
      renderItem={({ item: { record, day } }) => (
        <>
          {day !== undefined && <SectionTitle className="px-4 pb-1 pt-3">{day}</SectionTitle>}
          <RecordRow record={record} isSelected={record.id === selected?.id} onPress={onPress} />
        </>
      )}
    />
  );
}
