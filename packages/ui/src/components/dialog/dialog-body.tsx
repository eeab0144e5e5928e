import { useMemo, useRef, type ReactNode } from "react";
import { ScrollView, View, type Text } from "react-native";
import { RevealErrorContext } from "./dialog-contexts";

/** Room above an error for the input that it is about. */
const INPUT_DP = 112;

interface Span {
  readonly top: number;
  readonly bottom: number;
}

export interface DialogBodyProps {
  /** How often the user has tried the dialog's action. Each try shows the first error again. */
  readonly attempts?: number;
  readonly children: ReactNode;
}

/** Scrolls, and brings an error inside it into view: the topmost, of several that appear together. */
export function DialogBody({ attempts, children }: DialogBodyProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });
  const topmost = useRef<Span>(undefined);

  const errors = useMemo(() => {
    function scrollToTopmost(): void {
      const { top, height } = view.current;
      const span = topmost.current;
      topmost.current = undefined;
      if (span && (span.top < top || span.bottom > top + height))
        scroller.current?.scrollTo({ y: Math.max(0, span.top - INPUT_DP, span.bottom - height) });
    }
    function reveal(error: Text): void {
      if (!content.current) return;
      error.measureLayout(content.current, (_left, top, _width, height) => {
        if (top < (topmost.current?.top ?? Infinity))
          topmost.current = { top, bottom: top + height };
        requestAnimationFrame(scrollToTopmost);
      });
    }
    return { reveal, attempts };
  }, [attempts]);

  return (
    <ScrollView
      ref={scroller}
      className="shrink grow-0"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className="gap-3 px-6">
        <RevealErrorContext value={errors}>{children}</RevealErrorContext>
      </View>
    </ScrollView>
  );
}
