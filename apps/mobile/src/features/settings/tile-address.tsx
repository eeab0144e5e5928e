import { Button } from "@outcrop/ui/button";
import { TextBox } from "@outcrop/ui/text-box";
import { View } from "react-native";

interface TileAddressProps {
  readonly label: string;
  readonly text: string;
  readonly problem: string | undefined;
  readonly onType: (text: string) => void;
  readonly onApply?: () => void;
  readonly onReset?: () => void;
}

/** The buttons keep to their own ends, so that neither moves under a finger that pressed the other. */
export function TileAddress({ label, text, problem, onType, onApply, onReset }: TileAddressProps) {
  return (
    <View className="gap-1">
      <TextBox
        label={label}
        inputMode="url"
        autoCapitalize="none"
        value={text}
        error={problem}
        onChangeText={onType}
        onSubmitEditing={onApply}
      />
      <View className="flex-row">
        {onReset && <Button label="Use the default" variant="link" onPress={onReset} />}
        {onApply && (
          <Button label="Apply" variant="primary" className="ml-auto" onPress={onApply} />
        )}
      </View>
    </View>
  );
}
