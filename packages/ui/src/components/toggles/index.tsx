import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { Pressable } from "../pressable";
import { Text } from "../text";

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly disabled?: boolean;
}

interface CheckboxProps extends ToggleProps {
  readonly role?: "checkbox" | "radio";
  readonly detail?: string;
  readonly picture?: ReactNode;
}

/** A row to tick. With the role `radio` it is one of a set. */
export function Checkbox({
  label,
  detail,
  picture,
  isOn,
  onChange,
  disabled,
  role = "checkbox",
}: CheckboxProps) {
  const shape = role === "radio" ? "rounded-full" : "rounded-small";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View
        className={`size-6 items-center justify-center ${shape} ${isOn ? "bg-accent" : "border-2 border-muted-ink"}`}
      >
        {isOn && <Icon name="check" tone="white" size={16} />}
      </View>
      {picture}
      <View className="flex-1">
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function Switch({ label, isOn, onChange, disabled }: ToggleProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center justify-between gap-3 self-stretch"
    >
      <Text>{label}</Text>
      <View
        className={`h-8 w-13 rounded-full p-1 ${isOn ? "items-end bg-accent" : "items-start bg-muted-ink/50"}`}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
