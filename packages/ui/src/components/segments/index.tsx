import type { ReactNode } from "react";
import { View } from "react-native";
import { Pressable } from "../pressable";
import { Text } from "../text";

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly picture?: ReactNode;
}

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

const MOST_IN_A_ROW = 5;

/** A few choices side by side, of which one is on. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const width = `${100 / Math.min(options.length, MOST_IN_A_ROW) - 0.01}%` as const;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-large bg-surface p-1"
    >
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            style={{ width }}
            className={`items-center justify-center rounded-[12px] border-2 ${isOn ? "border-accent bg-raised" : "border-transparent"}`}
          >
            {option.picture}
            <Text
              variant={option.picture ? "label" : "strong"}
              tone={isOn ? "accent" : "ink"}
              numberOfLines={option.picture ? 1 : 2}
              className="max-w-full text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
