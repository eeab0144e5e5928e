import { useEffect, useRef, useState } from "react";

const LOCKS_AFTER_MS = 4000;

/** A wheel that needs a tap is free from that tap until it has been left alone for a while. */
export function useWheelLock(needsTap = false) {
  const [isFreed, setIsFreed] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function keepFree(): void {
    if (!needsTap) return;
    setIsFreed(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsFreed(false), LOCKS_AFTER_MS);
  }

  return { isLocked: needsTap && !isFreed, keepFree };
}
