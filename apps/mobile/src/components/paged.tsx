import { formatCount } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { Text } from "@outcrop/ui/text";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

const PAGE = 50;

export function pageStartOf(index: number): number {
  return Math.max(0, Math.floor(index / PAGE) * PAGE);
}

interface PagedProps<Item> {
  readonly items: readonly Item[];
  /** In the plural. */
  readonly noun: string;
  /** With these two, the caller decides which page shows. */
  readonly start?: number;
  readonly onTurn?: (start: number) => void;
  readonly children: (page: Item[], start: number) => ReactNode;
}

/** Shows a long list fifty at a time. A short one gets no pager. */
export function Paged<Item>({ items, noun, children, ...chosen }: PagedProps<Item>) {
  const [ownStart, setOwnStart] = useState(0);
  const setStart = chosen.onTurn ?? setOwnStart;
  const start = Math.min(chosen.start ?? ownStart, pageStartOf(items.length - 1));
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
