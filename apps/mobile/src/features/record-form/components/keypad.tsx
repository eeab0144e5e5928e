import type { SymbolGeometry } from "@outcrop/geology";
import { Icon } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { SymbolIcon } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { useThemeColor } from "@outcrop/ui/theme";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BACKSPACE } from "../keypad-keys";

interface KeyProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly isRepeatable?: boolean;
  readonly className?: string;
  readonly children: ReactNode;
}

/** Tab skips the keys: whoever has a Tab key has digits too. */
function Key({
  label,
  onPress,
  isRepeatable,
  className = "flex-1 bg-surface",
  children,
}: KeyProps) {
  function press(): void {
    void selectionAsync();
    onPress();
  }
  return (
    <Pressable
      aria-label={label}
      tabIndex={-1}
      isRepeatable={isRepeatable}
      onPress={press}
      className={`items-center justify-center rounded-large ${className}`}
    >
      {children}
    </Pressable>
  );
}

const DIGIT_ROWS = ["123", "456", "789", "0."];

interface KeypadProps {
  readonly horizontalSymbol: SymbolGeometry;
  readonly onKey: (key: string) => void;
  readonly onHorizontal: () => void;
  readonly onNext: () => void;
}

export function Keypad({ horizontalSymbol, onKey, onHorizontal, onNext }: KeypadProps) {
  return (
    <View role="group" aria-label="Keypad" className="min-h-[204px] grow flex-row gap-1">
      <View className="grow-[3] basis-2 gap-1">
        {DIGIT_ROWS.map((row) => (
          <View key={row} className="flex-1 flex-row gap-1">
            {[...row].map((key) => (
              <Key
                key={key}
                label={key === "." ? "Decimal point" : key}
                isRepeatable
                onPress={() => onKey(key)}
                className={key === "0" ? "grow-[2] basis-1 bg-surface" : undefined}
              >
                <Text variant="key">{key}</Text>
              </Key>
            ))}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1">
        <Key label="Backspace" isRepeatable onPress={() => onKey(BACKSPACE)}>
          <Icon name="delete" size={22} />
        </Key>
        <Key label="Horizontal" onPress={onHorizontal}>
          <SymbolIcon
            symbol={horizontalSymbol}
            color={useThemeColor("ink")}
            hasHalo={false}
            width={48}
            height={22}
          />
          <Text variant="tiny" numberOfLines={1} adjustsFontSizeToFit>
            Horizontal
          </Text>
        </Key>
        <Key label="Next" onPress={onNext} className="grow-[2] basis-1 bg-accent-wash">
          <Text variant="strong" tone="accent" numberOfLines={1} adjustsFontSizeToFit>
            Next
          </Text>
        </Key>
      </View>
    </View>
  );
}
