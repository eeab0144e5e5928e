import type { ReactNode, Ref } from "react";
import { View, type ScrollView, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../button";
import { Text } from "../text";
import { ToastOutlet } from "../toast-outlet";

interface ScrollingFormProps {
  readonly children: ReactNode;
  readonly scrollRef?: Ref<ScrollView>;
}

/** Scrolls, and keeps the focused input above the keyboard. */
export function ScrollingForm({
  children,
  scrollRef,
  onScroll,
}: ScrollingFormProps & Pick<ScrollViewProps, "onScroll">) {
  return (
    <KeyboardAwareScrollView
      ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={88}
      onScroll={onScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface ScreenProps extends ScrollingFormProps {
  readonly title: string;
  readonly onBack?: () => void;
  /** At the end of the title's row. */
  readonly headerAction?: ReactNode;
  /** Stays in reach below the scrolling content. */
  readonly footer?: ReactNode;
}

const COLUMN = "w-full max-w-[820px] self-center px-4";

export function Screen({ title, onBack, headerAction, footer, children, scrollRef }: ScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className={`${COLUMN} min-h-18 flex-row items-center`}>
        {onBack && (
          <View className="-ml-3">
            <IconButton label="Back" icon="chevron-left" onPress={onBack} />
          </View>
        )}
        <Text role="heading" variant="reading" className="flex-1">
          {title}
        </Text>
        {headerAction}
      </View>
      <ScrollingForm scrollRef={scrollRef}>
        {/* The last row can be scrolled clear of a toast. */}
        <View className={`${COLUMN} grow gap-6 pb-18`}>{children}</View>
      </ScrollingForm>
      <ToastOutlet isFloating />
      {footer && (
        <View className="border-t border-line">
          <View className={`${COLUMN} gap-2 py-3`}>{footer}</View>
        </View>
      )}
    </View>
  );
}
