import { DEFAULT_PROVIDERS, templateProblem, type MapStyle } from "@outcrop/mobile/tiles";
import { Button } from "@outcrop/ui/button";
import { TextBox } from "@outcrop/ui/text-box";
import { useState } from "react";
import { View } from "react-native";

interface TileAddressProps {
  readonly style: MapStyle;
  readonly label: string;
  readonly template: string;
  /** Gets `undefined` for the default. */
  readonly onChange: (template: string | undefined) => void;
}

/** An address takes effect only when applied, so that no half-typed host is ever asked for tiles. */
export function TileAddress({ style, label, template, onChange }: TileAddressProps) {
  const [text, setText] = useState(template);
  const [problem, setProblem] = useState<string>();
  const standard = DEFAULT_PROVIDERS[style].template;

  function apply(address: string): void {
    const found = templateProblem(address);
    setText(address);
    setProblem(found);
    if (!found) onChange(address === standard ? undefined : address);
  }

  return (
    <View className="gap-1">
      <TextBox
        label={label}
        inputMode="url"
        autoCapitalize="none"
        value={text}
        error={problem}
        onChangeText={setText}
        onSubmitEditing={() => apply(text.trim())}
      />
      <View className="flex-row justify-end gap-2">
        {text !== standard && (
          <Button label="Use the default" variant="link" onPress={() => apply(standard)} />
        )}
        {text !== template && (
          <Button label="Apply" variant="primary" onPress={() => apply(text.trim())} />
        )}
      </View>
    </View>
  );
}
