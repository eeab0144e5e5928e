import type { ReactNode } from "react";
import { View } from "react-native";
import { useRevealedError } from "../dialog/dialog-contexts";
import { Icon } from "../icon";
import { Text } from "../text";

const LOOKS = {
  danger: { icon: "alert-circle", wash: "bg-danger-wash" },
  caution: { icon: "alert-triangle", wash: "bg-caution-wash" },
  accent: { icon: "info", wash: "bg-accent-wash" },
} as const;

interface NoticeProps {
  readonly tone: keyof typeof LOOKS;
  /** With none, nothing shows. */
  readonly text: string | undefined;
  /** Buttons. They go below the text where it would be squeezed. */
  readonly children?: ReactNode;
}

export function Notice({ tone, text, children }: NoticeProps) {
  const ref = useRevealedError(tone === "danger" && !!text);
  if (!text) return null;
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded-large px-3 ${LOOKS[tone].wash}`}
    >
      <Icon name={LOOKS[tone].icon} tone={tone} size={18} />
      <Text
        ref={ref}
        role={tone === "accent" ? "status" : "alert"}
        aria-live="polite"
        variant="small"
        tone={tone}
        className="min-w-40 flex-1 py-2"
      >
        {text}
      </Text>
      {children}
    </View>
  );
}
