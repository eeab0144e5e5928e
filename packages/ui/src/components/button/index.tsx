import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { GestureResponderEvent } from "react-native";
import { Icon, type IconName } from "../icon";
import { Pressable, type PressableProps } from "../pressable";
import { Text, type Tone } from "../text";

const buttonClass = tva({
  base: "flex-row items-center justify-center gap-2 rounded-large px-4",
  variants: {
    variant: {
      primary: "bg-accent",
      danger: "bg-danger",
      tonal: "bg-accent-wash",
      plain: "bg-surface",
      link: "px-2",
    },
  },
});

const TONE_OF = {
  primary: "white",
  danger: "white",
  tonal: "accent",
  plain: "ink",
  link: "accent",
} as const;

interface BaseProps extends Omit<PressableProps, "children" | "onPress"> {
  readonly label: string;
  readonly tone?: Tone;
  readonly onPress: (event: GestureResponderEvent) => unknown;
}

export interface ButtonProps extends BaseProps {
  readonly variant?: keyof typeof TONE_OF;
  readonly icon?: IconName;
}

export function Button({ label, variant = "plain", icon, tone, className, ...props }: ButtonProps) {
  return (
    <Pressable className={buttonClass({ variant, class: className })} {...props}>
      {icon && <Icon name={icon} tone={tone ?? TONE_OF[variant]} />}
      <Text variant="strong" tone={tone ?? TONE_OF[variant]} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  ...props
}: BaseProps & { readonly icon: IconName }) {
  return (
    <Pressable aria-label={label} className="items-center justify-center rounded-full" {...props}>
      <Icon name={icon} tone={tone} size={22} />
    </Pressable>
  );
}
