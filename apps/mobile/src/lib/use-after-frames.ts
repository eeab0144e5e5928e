import { startTransition, useEffect, useState } from "react";

/** A change has reached the map's canvas after this many frames. */
export const MAP_DRAWN_FRAMES = 4;

/** False until `isCounting` has been true for this many frames on end. */
export function useAfterFrames(count: number, isCounting = true): boolean {
  const [havePassed, setHavePassed] = useState(count === 0);
  if (havePassed && !isCounting) setHavePassed(false);
  useEffect(() => {
    if (!isCounting) return;
    let frame = 0;
    function wait(left: number): void {
      if (left === 0) startTransition(() => setHavePassed(true));
      else frame = requestAnimationFrame(() => wait(left - 1));
    }
    wait(count);
    return () => cancelAnimationFrame(frame);
  }, [count, isCounting]);
  return havePassed;
}
