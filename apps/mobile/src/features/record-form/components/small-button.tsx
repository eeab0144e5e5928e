import { Icon, type IconName } from "@outcrop/ui/icon";
import { Pressable, type PressableProps } from "@outcrop/ui/pressable";
import { Text } from "@outcrop/ui/text";

interface SmallButtonProps extends Pick<PressableProps, "className" | "disabled" | "onPress"> {
  readonly label: string;
  /** The word of the label that shows under the icon. */
  readonly shortLabel?: string;
  readonly icon: IconName;
}

export function SmallButton({
  label,
  shortLabel,
  icon,
  className = "",
  ...props
}: SmallButtonProps) {
  return (
    <Pressable
      aria-label={label}
      className={`items-center justify-center rounded-large px-1 ${className}`}
      {...props}
    >
      <Icon name={icon} tone="accent" />
      <Text variant="caption" tone="accent">
        {shortLabel ?? label}
      </Text>
    </Pressable>
  );
}
