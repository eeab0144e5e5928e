import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Pressable } from "../pressable";
import { Swatch } from "../swatch";
import { Text } from "../text";
import { LockHint } from "./lock-hint";
import { useWheelLock } from "./use-wheel-lock";
import { WHEEL_HEIGHT_DP, type WheelProps } from "./wheel-props";

const ROW_DP = 48;
const END_DP = (WHEEL_HEIGHT_DP - ROW_DP) / 2;
const SETTLE_MS = 150;
/** Only the rows this near the chosen one are rendered, so a list of hundreds opens at once. */
const NEAR_ROWS = 20;

/**
 * A snapping wheel, for the platforms where the system's picker is a drop-down. The value follows
 * the middle row while the wheel turns, so that what shows is always what a Save would store.
 */
export function Wheel({ label, options, value, needsTap, onChange }: WheelProps) {
  const { isLocked, keepFree } = useWheelLock(needsTap);
  const scroller = useRef<ScrollView>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDragged = useRef(false);
  const shownIndex = useRef(0);
  const [contentDp, setContentDp] = useState(0);
  const index = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const first = Math.max(0, index - NEAR_ROWS);

  useEffect(() => {
    if (contentDp === 0) shownIndex.current = 0;
    else if (shownIndex.current !== index) {
      clearTimeout(settling.current);
      scroller.current?.scrollTo({ y: index * ROW_DP, animated: false });
    }
  }, [index, contentDp]);
  useEffect(() => () => clearTimeout(settling.current), []);

  function follow(offsetDp: number): void {
    // A browser reports the end of a scroll even after the wheel has gone, and then as offset 0.
    if (!scroller.current) return;
    const middle = Math.max(0, Math.min(options.length - 1, Math.round(offsetDp / ROW_DP)));
    if (middle !== shownIndex.current && middle !== index) onChange(options[middle]!.value);
    shownIndex.current = middle;
    if (!isLocked) keepFree();
    clearTimeout(settling.current);
    // A browser has no `snapToInterval`.
    settling.current = setTimeout(() => {
      if (!isDragged.current && Math.abs(offsetDp - middle * ROW_DP) > 1)
        scroller.current?.scrollTo({ y: middle * ROW_DP });
    }, SETTLE_MS);
  }

  return (
    <View style={{ height: WHEEL_HEIGHT_DP }}>
      <View
        className={`absolute inset-x-2 rounded-[12px] border bg-raised ${needsTap && !isLocked ? "border-accent" : "border-line"}`}
        style={{ top: END_DP + 2, height: ROW_DP - 4 }}
      />
      <ScrollView
        ref={scroller}
        role="radiogroup"
        aria-label={label}
        nestedScrollEnabled
        scrollEnabled={!isLocked}
        // In a browser, a list that cannot scroll would keep the page from scrolling too.
        className="web:touch-pan-y!"
        keyboardShouldPersistTaps="handled"
        snapToInterval={ROW_DP}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={(_, height) => setContentDp(height)}
        onScrollBeginDrag={() => (isDragged.current = true)}
        onScrollEndDrag={() => (isDragged.current = false)}
        onScroll={(event) => follow(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={{ height: options.length * ROW_DP + 2 * END_DP }}
      >
        {options.slice(first, index + NEAR_ROWS).map((option, offset) => {
          const isOn = first + offset === index;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isOn}
              // Tabbing through the other rows would scroll them to the middle, and choose them.
              tabIndex={isOn ? 0 : -1}
              onPress={() => {
                keepFree();
                onChange(option.value);
              }}
              className="absolute inset-x-0 flex-row items-center justify-center gap-2 px-4"
              style={{ top: END_DP + (first + offset) * ROW_DP, height: ROW_DP }}
            >
              <Swatch color={option.color} className="size-3.5" />
              <Text
                variant={isOn ? "strong" : "small"}
                tone={isOn ? "ink" : "muted"}
                numberOfLines={isOn ? 2 : 1}
                className="shrink"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
      {isLocked && options.length > 2 && <LockHint />}
    </View>
  );
}
