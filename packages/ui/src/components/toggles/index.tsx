import { createCheckbox } from "@gluestack-ui/core/checkbox/creator";
import { createSwitch } from "@gluestack-ui/core/switch/creator";
import { View, type ViewProps } from "react-native";
import { Pressable } from "../pressable";
import { ChoiceRoot } from "../pressable/choice-root";
import { Text } from "../text";
import { INDICATOR_CLASS, Tick, TICK_ROW_CLASS, TickLabel, type TickLabelProps } from "./tick-row";

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly disabled?: boolean;
}

const BaseCheckbox = createCheckbox<ViewProps, ViewProps, object, TickLabelProps, ViewProps>({
  Root: ChoiceRoot,
  Indicator: View,
  Icon: Tick,
  Label: TickLabel,
  Group: View,
});

/** A row to tick. */
export function Checkbox({ isOn, onChange, disabled, ...text }: ToggleProps & TickLabelProps) {
  return (
    <BaseCheckbox
      aria-label={text.label}
      value={text.label}
      isChecked={isOn}
      isDisabled={disabled}
      onChange={onChange}
      className={TICK_ROW_CLASS}
    >
      <BaseCheckbox.Indicator className={`${INDICATOR_CLASS} rounded-small`}>
        <BaseCheckbox.Icon />
      </BaseCheckbox.Indicator>
      <BaseCheckbox.Label {...text} />
    </BaseCheckbox>
  );
}

interface LabelledTrackProps extends Pick<ToggleProps, "label" | "disabled"> {
  readonly value: boolean;
  readonly onValueChange?: (value: boolean) => void;
}

/** The system's switch is too small for a glove, so the label and the track are one target. */
function LabelledTrack({ label, value, onValueChange, disabled }: LabelledTrackProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange?.(!value)}
      className="flex-row items-center justify-between gap-3 self-stretch"
    >
      <Text className="shrink">{label}</Text>
      <View
        className={`h-8 w-13 rounded-full p-1 ${value ? "items-end bg-accent" : "items-start bg-muted-ink/50"}`}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}

const BaseSwitch = createSwitch({ Root: LabelledTrack });

export function Switch({ label, isOn, onChange, disabled }: ToggleProps) {
  return <BaseSwitch label={label} value={isOn} isDisabled={disabled} onToggle={onChange} />;
}
