import { createToast } from "@gluestack-ui/core/toast/creator";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { FrostedPanel } from "../frosted-panel";
import { Icon, type IconName } from "../icon";
import { Text } from "../text";

/** A status, where gluestack would have an alert that cuts a screen reader short. */
function Status({ children }: { readonly children: string }) {
  return (
    <Text role="status" variant="label">
      {children}
    </Text>
  );
}

const BaseToast = createToast({ Root: FrostedPanel, Title: Status, Description: Text });
/** It is read out on every render. */
const Title = memo(BaseToast.Title);

interface BannerProps {
  readonly icon: IconName;
  readonly text: string;
  readonly detail?: string;
  /** Buttons. With none, touches go through to what is beneath. */
  readonly children?: ReactNode;
}

/** A line of text that floats over a screen. */
export function Banner({ icon, text, detail, children }: BannerProps) {
  return (
    <BaseToast
      pointerEvents={children ? "auto" : "none"}
      className={`max-w-full flex-row items-center gap-2 border-line pl-4 dark:border ${children ? "pr-2" : "pr-4"}`}
    >
      <Icon name={icon} size={16} />
      <View className="shrink py-2">
        <Title>{text}</Title>
        {detail ? (
          <BaseToast.Description variant="caption" tone="muted">
            {detail}
          </BaseToast.Description>
        ) : null}
      </View>
      {children}
    </BaseToast>
  );
}
