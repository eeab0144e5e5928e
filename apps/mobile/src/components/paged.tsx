import { formatCount } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { Text } from "@outcrop/ui/text";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

const PAGE = 50;

interface PagedProps<Item> {
  readonly items: readonly Item[];
  /** In the plural. */
  readonly noun: string;
  readonly children: (page: Item[], start: number) => ReactNode;
}

/** Shows a long list fifty at a time. A short one gets no pager. */
export function Paged<Item>({ items, noun, children }: PagedProps<Item>) {
  const [wantedStart, setStart] = useState(0);
  const start = Math.max(0, Math.min(wantedStart, Math.floor((items.length - 1) / PAGE) * PAGE));
  const end = Math.min(items.length, start + PAGE);
  return (
    <>
      {items.length > PAGE && (
        <View className="flex-row items-center justify-between">
          <IconButton
            label={`Earlier ${noun}`}
            icon="chevron-left"
            disabled={start === 0}
            onPress={() => setStart(start - PAGE)}
          />
          <Text tone="muted">{`${formatCount(start + 1)}–${formatCount(end)} of ${formatCount(items.length)} ${noun}`}</Text>
          <IconButton
            label={`Later ${noun}`}
            icon="chevron-right"
            disabled={end === items.length}
            onPress={() => setStart(end)}
          />
        </View>
      )}
      {children(items.slice(start, end), start)}
    </>
  );
}
