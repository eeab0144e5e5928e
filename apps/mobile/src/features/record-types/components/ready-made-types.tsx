import { CUSTOM_SYMBOLS, type CustomSymbol, type RecordType } from "@outcrop/geology";
import { Icon } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { isNameTaken } from "../type-edits";
import { NewTypeSymbol } from "../../../components/type-symbol";

/** These say nothing of what was seen, so a type that has one needs a name from the user. */
const UNNAMED: readonly CustomSymbol[] = ["lettered", "dot"];

interface ReadyMadeTypesProps {
  readonly types: readonly RecordType[];
  readonly onAdd: (symbol: CustomSymbol) => void;
}

export function ReadyMadeTypes({ types, onAdd }: ReadyMadeTypesProps) {
  const offered = Object.values(CUSTOM_SYMBOLS).filter(
    ({ symbol, name }) => !UNNAMED.includes(symbol) && !isNameTaken(name, types),
  );
  return (
    <Section title="Ready-made">
      <View className="flex-row flex-wrap gap-2">
        {offered.map(({ symbol, name, shape }) => (
          <Pressable
            key={symbol}
            aria-label={`Add ${name}`}
            onPress={() => onAdd(symbol)}
            className="flex-row items-center gap-0.5 rounded-large bg-accent-wash pl-1 pr-2"
          >
            <NewTypeSymbol type={{ kind: "custom", planar: shape === "plane", symbol }} />
            <Text variant="strong" tone="accent">
              {name}
            </Text>
            <Icon name="plus" tone="accent" size={16} />
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
