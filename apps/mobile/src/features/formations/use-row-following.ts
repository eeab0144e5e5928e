import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { pageStartOf } from "../../components/paged";

/** Keeps a row in sight when it is added at the end of a paged list, or moved off its page. */
export function useRowFollowing() {
  const scrollRef = useAnimatedRef<ScrollView>();
  const [start, setStart] = useState(0);
  /** The rows measure themselves over several frames, so the end is followed until the next change. */
  const isAtEnd = useRef(false);

  function scroll(): void {
    if (isAtEnd.current) scrollRef.current?.scrollToEnd({ animated: false });
  }

  function showPageOf(index: number, end: "top" | "bottom"): void {
    setStart(pageStartOf(index));
    isAtEnd.current = end === "bottom";
    if (end === "top") scrollRef.current?.scrollTo({ y: 0, animated: false });
    scroll();
  }

  return {
    scrollRef,
    page: { start, onTurn: (index: number) => showPageOf(index, "top") },
    onListLayout: scroll,
    stopFollowing(): void {
      isAtEnd.current = false;
    },
    followAdded: (index: number) => showPageOf(index, "bottom"),
    followMoved(from: number, to: number): void {
      if (pageStartOf(from) !== pageStartOf(to)) showPageOf(to, to > from ? "top" : "bottom");
    },
  };
}
