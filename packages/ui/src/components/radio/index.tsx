/*
 * gluestack's radio keeps the first name and callbacks that it is given. So a new name makes a new
 * radio, and the callbacks never change.
 */
import { createRadio } from "@gluestack-ui/core/radio/creator";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useLatest } from "../../lib/use-latest";
import { ChoiceRoot } from "../pressable/choice-root";
import {
  INDICATOR_CLASS,
  Tick,
  TICK_ROW_CLASS,
  TickLabel,
  type TickLabelProps,
} from "../toggles/tick-row";

type RootProps = ViewProps & { readonly onPress?: () => void };

const BaseRadio = createRadio<RootProps, ViewProps, object, ViewProps, TickLabelProps>({
  Root: ChoiceRoot,
  Group: View,
  Icon: Tick,
  Indicator: View,
  Label: TickLabel,
});

/** Beneath gluestack, `null` is a group with none on, and `undefined` one that keeps its own value. */
const BLANK = null as unknown as string;

interface RadioGroupProps<Value> {
  readonly label: string;
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  readonly className?: string;
  readonly children: ReactNode;
}

export function RadioGroup<Value extends string>({
  label,
  value,
  onChange,
  ...props
}: RadioGroupProps<Value>) {
  return (
    <BaseRadio.Group
      aria-label={label}
      value={value ?? BLANK}
      onChange={useLatest(onChange)}
      {...props}
    />
  );
}

interface RadioProps extends Pick<ViewProps, "className" | "style" | "children"> {
  readonly value: string;
  readonly label: string;
  /** A tap, Space or Enter, also while it is on. Arrow keys change the group's value without it. */
  readonly onPress?: () => void;
}

/** One choice of the group round it, with any look. */
export function Radio({ label, onPress, ...props }: RadioProps) {
  const press = useLatest(onPress);
  return <BaseRadio key={label} aria-label={label} onPress={onPress && press} {...props} />;
}

export function RadioRow({
  value,
  onPress,
  ...text
}: TickLabelProps & Pick<RadioProps, "value" | "onPress">) {
  return (
    <Radio value={value} label={text.label} onPress={onPress} className={TICK_ROW_CLASS}>
      <BaseRadio.Indicator className={`${INDICATOR_CLASS} rounded-full`}>
        <BaseRadio.Icon />
      </BaseRadio.Indicator>
      <BaseRadio.Label {...text} />
    </Radio>
  );
}
