import type { ReactNode } from "react";
import { Radio, RadioGroup } from "../radio";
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

const TRACK_CLASS = "flex-row flex-wrap rounded-large bg-surface";
const SEGMENT_CLASS =
  "items-center justify-center border-2 border-transparent data-[checked=true]:border-accent data-[checked=true]:bg-raised";

/** A few choices side by side, of which one is on. */
export function Segments<Value extends string>({
  options,
  perRow = 5,
  ...group
}: ChoiceProps<Value> & { readonly perRow?: number }) {
  const inRow = Math.min(options.length, perRow);
  const width = `${100 / inRow - 0.01}%` as const;
  const underPicture = inRow > 7 ? "tiny" : "label";
  return (
    <RadioGroup {...group} className={`${TRACK_CLASS} p-1`}>
      {options.map(({ value, label, picture }) => (
        <Radio
          key={value}
          value={value}
          label={label}
          style={{ width }}
          className={`${SEGMENT_CLASS} rounded-[12px]`}
        >
          {picture}
          <Text
            variant={picture ? underPicture : "strong"}
            tone={value === group.value ? "accent" : "ink"}
            // One long word is cut short, not broken in two.
            numberOfLines={label.includes(" ") ? 2 : 1}
            className="max-w-full text-center"
          >
            {label}
          </Text>
        </Radio>
      ))}
    </RadioGroup>
  );
}

interface OptionalSegmentsProps<Value> extends Omit<ChoiceProps<Value>, "onChange"> {
  readonly onChange: (value: Value | undefined) => void;
  readonly className?: string;
}

/** One low row of choices that may all be off. A tap on the one that is on clears it. */
export function OptionalSegments<Value extends string>({
  options,
  className = "",
  ...group
}: OptionalSegmentsProps<Value>) {
  return (
    <RadioGroup {...group} className={`${TRACK_CLASS} ${className}`}>
      {options.map(({ value, label, picture }) => (
        <Radio
          key={value}
          value={value}
          label={label}
          onPress={value === group.value ? () => group.onChange(undefined) : undefined}
          className={`${SEGMENT_CLASS} grow rounded-large px-0.5`}
        >
          {picture}
          <Text variant="label" tone={value === group.value ? "accent" : "ink"}>
            {label}
          </Text>
        </Radio>
      ))}
    </RadioGroup>
  );
}
