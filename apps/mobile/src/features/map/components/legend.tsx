import { formatCount, isFiltering, NO_FORMATION } from "@outcrop/geology";
import { FrostedPanel } from "@outcrop/ui/frosted-panel";
import { Icon } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { Swatch } from "@outcrop/ui/swatch";
import { Text } from "@outcrop/ui/text";
import { memo, useState } from "react";
import { FlatList, View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";

/** In a regional list of hundreds, the unused formations would bury those on the map. */
const MOST_LISTED_UNUSED = 30;

const Entry = memo(function Entry({
  name,
  color,
  count,
}: {
  name: string;
  color: string;
  count: number;
}) {
  return (
    <View className="min-h-7.5 flex-row items-center gap-2 px-4">
      <Swatch color={color} />
      <Text variant="small" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text variant="small" tone="muted">
        {formatCount(count)}
      </Text>
    </View>
  );
});

interface LegendProps {
  readonly startsOpen: boolean;
  readonly tallestDp: number;
}

export function Legend({ startsOpen, tallestDp }: LegendProps) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const counts = useAreaData("shownCounts");
  const formations = useAreaData("formations");
  const isFiltered = isFiltering(useAreaData("filter"));
  const onMap = [...formations, NO_FORMATION].filter(({ id }) => counts.get(id));
  const hidesUnused = isFiltered || (formations.length > MOST_LISTED_UNUSED && onMap.length > 0);
  const listed = hidesUnused ? onMap : [...new Set([...formations, ...onMap])];

  return (
    <FrostedPanel
      role="region"
      aria-label="Legend"
      className={isOpen ? "w-60 max-w-full pb-3" : ""}
    >
      <Pressable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center justify-between gap-2 px-4"
      >
        <Text variant="strong">Legend</Text>
        <Icon name={isOpen ? "chevron-down" : "chevron-up"} />
      </Pressable>
      {isOpen && (
        <FlatList
          tabIndex={0}
          data={listed}
          style={{ maxHeight: tallestDp }}
          renderItem={({ item }) => (
            <Entry name={item.name} color={item.colorHex} count={counts.get(item.id) ?? 0} />
          )}
          ListEmptyComponent={
            <Text variant="small" tone="muted" className="px-4">
              {isFiltered ? "Nothing matches" : "No formations yet"}
            </Text>
          }
        />
      )}
    </FrostedPanel>
  );
}
