import { createSelect } from "@gluestack-ui/core/select/creator";
import { useState } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { Pressable } from "../pressable";
import type { ChoiceProps } from "../segments";
import { Text } from "../text";
import { FieldBox, useLabelClearance } from "../text-box";
import { OptionDialog } from "./option-dialog";

const BaseSelect = createSelect(
  { Root: View, Trigger: Pressable, Input: Text, Icon },
  // In a browser gluestack's own list is the system's menu, with no pictures and small rows.
  {} as Parameters<typeof createSelect>[1],
);

/** A field that opens a list of any length to choose from. */
export function Select<Value>(props: ChoiceProps<Value>) {
  const { label, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const clearance = useLabelClearance();
  const chosen = options.find((option) => option.value === value)?.label ?? "";

  return (
    <BaseSelect onOpen={() => setIsOpen(true)}>
      <FieldBox label={label}>
        <BaseSelect.Trigger
          aria-label={`${label}: ${chosen}`}
          tabIndex={0}
          className="grow flex-row items-center gap-2 px-3"
        >
          <Text
            numberOfLines={1}
            tone={value === undefined || value === "" ? "muted" : "ink"}
            style={clearance}
            className="flex-1 pb-1"
          >
            {chosen}
          </Text>
          <BaseSelect.Icon name="chevron-down" tone="muted" />
        </BaseSelect.Trigger>
      </FieldBox>
      {isOpen && <OptionDialog {...props} onClose={() => setIsOpen(false)} />}
    </BaseSelect>
  );
}
