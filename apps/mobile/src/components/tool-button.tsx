import { Icon, type IconName } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { Text, type Tone } from "@outcrop/ui/text";

interface ToolButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

/** An icon over its name, for a row of tools. */
export function ToolButton({ label, icon, tone, ...props }: ToolButtonProps) {
  return (
    <Pressable className="grow items-center justify-center self-stretch px-1.5" {...props}>
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}
