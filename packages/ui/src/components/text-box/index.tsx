import { tva } from "@gluestack-ui/utils/nativewind-utils";
import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { Platform, TextInput, useWindowDimensions, View, type TextInputProps } from "react-native";
import { FirstInputContext } from "../dialog/dialog-contexts";
import { noteOtherInput } from "../double-tap";
import { ErrorText, Text } from "../text";

/** The number pads of iOS and of browsers have no minus key. */
export const SIGNED_NUMBER_KEYBOARD = Platform.select<TextInputProps["keyboardType"]>({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "default",
});

const boxClass = tva({
  base: "min-h-14 grow rounded-large border-2",
  variants: {
    state: {
      idle: "border-transparent bg-surface",
      active: "border-accent bg-ground",
      wrong: "border-danger bg-ground",
    },
  },
});

interface FieldBoxProps {
  readonly label: string;
  readonly state?: "idle" | "active" | "wrong";
  readonly children: ReactNode;
}

/** The label lies over the control, so that the whole box takes a tap. */
export function FieldBox({ label, state = "idle", children }: FieldBoxProps) {
  return (
    <View className={boxClass({ state })}>
      {children}
      <View aria-hidden className="pointer-events-none absolute inset-x-3 top-1">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The padding that keeps a control's content below its box's label, at any text size. */
export function useLabelClearance() {
  return { paddingTop: 4 + 18 * useWindowDimensions().fontScale };
}

export interface TextBoxProps extends TextInputProps {
  readonly label: string;
  readonly error?: string;
  /** Sets the value large, as a reading. */
  readonly isReading?: boolean;
  /** Overrides the outline that focus and errors give. */
  readonly state?: FieldBoxProps["state"];
  readonly ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  error,
  isReading,
  state,
  className = "",
  ref,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const clearance = useLabelClearance();
  const input = useRef<TextInput>(null);
  const firstInput = use(FirstInputContext);
  useImperativeHandle(ref, () => input.current!, []);
  useImperativeHandle(props.autoFocus ? firstInput : null, () => input.current!, []);
  const outline = state ?? (error ? "wrong" : isFocused ? "active" : "idle");
  const type = isReading ? "font-display text-[26px]" : "font-plain text-[18px]";
  return (
    <View className={`gap-1 ${className}`}>
      <FieldBox label={label} state={outline}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={outline === "wrong"}
          className={`w-full grow px-3 pb-1 text-ink web:outline-none ${type} ${props.multiline ? "web:resize-none" : ""}`}
          style={clearance}
          placeholderTextColorClassName="accent-muted-ink"
          textAlignVertical={props.multiline ? "top" : "center"}
          autoCorrect={props.multiline === true}
          autoComplete="off"
          onChangeText={(text) => {
            noteOtherInput();
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </FieldBox>
      <ErrorText className="px-3">{error}</ErrorText>
    </View>
  );
}
