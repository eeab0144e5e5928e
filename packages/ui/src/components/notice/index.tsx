import type { ReactNode } from "react";
import { View } from "react-native";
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
  /** A button. */
  readonly children?: ReactNode;
}

export function Notice({ tone, text, children }: NoticeProps) {
  if (!text) return null;
  return (
    <View className={`flex-row items-center gap-2 rounded-large px-3 ${LOOKS[tone].wash}`}>
      <Icon name={LOOKS[tone].icon} tone={tone} size={18} />
      <Text
        role={tone === "accent" ? "status" : "alert"}
        aria-live="polite"
        variant="small"
        tone={tone}
        className="shrink grow py-2"
      >
        {text}
      </Text>
      {children}
    </View>
  );
}
