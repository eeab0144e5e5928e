import { useState } from "react";
import { FlatList } from "react-native";
import { Button } from "../button";
import { DialogFrame } from "../dialog";
import { RadioGroup, RadioRow } from "../radio";
import type { ChoiceProps } from "../segments";

/** Arrow keys only move the tick. A tap, Space or Enter chooses. */
export function OptionDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { readonly onClose: () => void }) {
  const [ticked, setTicked] = useState(() =>
    String(options.findIndex((option) => option.value === value)),
  );
  return (
    <DialogFrame
      title={label}
      onClose={onClose}
      actions={<Button label="Cancel" onPress={onClose} />}
    >
      <RadioGroup label={label} value={ticked} onChange={setTicked} className="shrink">
        <FlatList
          className="shrink grow-0 px-2"
          data={options}
          initialNumToRender={30}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item, index }) => (
            <RadioRow
              value={String(index)}
              label={item.label}
              picture={item.picture}
              onPress={() => {
                onClose();
                onChange(item.value);
              }}
            />
          )}
        />
      </RadioGroup>
    </DialogFrame>
  );
}
