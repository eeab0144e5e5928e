import { useThemeColor } from "@outcrop/ui/theme";
import { IsInFrontContext } from "@outcrop/ui/toast-outlet";
import { Stack, useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";

function StackedScreen({ children }: PropsWithChildren) {
  return <IsInFrontContext value={useIsFocused()}>{children}</IsInFrontContext>;
}

const layoutOf = ({ children }: PropsWithChildren) => <StackedScreen>{children}</StackedScreen>;

/** Each screen draws its own header, and shows toasts only while it is in front. */
export function ScreenStack({ children }: PropsWithChildren) {
  const contentStyle = { backgroundColor: useThemeColor("ground") };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }} screenLayout={layoutOf}>
      {children}
    </Stack>
  );
}
