import { useState } from "react";
import { FlatList, View } from "react-native";
import { Button } from "../button";
import { DialogFrame } from "../dialog";
import { Icon } from "../icon";
import { Pressable } from "../pressable";
import type { ChoiceProps } from "../segments";
import { Text } from "../text";
import { FieldBox, useLabelClearance } from "../text-box";
import { Checkbox } from "../toggles";

/** A field that opens a list of any length to choose from. */
export function Select<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const clearance = useLabelClearance();
  const chosen = options.find((option) => option.value === value)?.label ?? "";
  const close = () => setIsOpen(false);

  return (
    <View>
      <FieldBox label={label}>
        <Pressable
          aria-label={`${label}: ${chosen}`}
          onPress={() => setIsOpen(true)}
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
          <Icon name="chevron-down" tone="muted" />
        </Pressable>
      </FieldBox>
      {isOpen && (
        <DialogFrame
          title={label}
          onClose={close}
          actions={<Button label="Cancel" onPress={close} />}
        >
          <FlatList
            role="radiogroup"
            aria-label={label}
            className="shrink grow-0 px-2"
            data={options}
            initialNumToRender={30}
            renderItem={({ item }) => (
              <Checkbox
                role="radio"
                label={item.label}
                picture={item.picture}
                isOn={item.value === value}
                onChange={() => {
                  close();
                  onChange(item.value);
                }}
              />
            )}
          />
        </DialogFrame>
      )}
    </View>
  );
}
