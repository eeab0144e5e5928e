import { startTransition, useEffect, useState } from "react";

/** A change has reached the map's canvas after this many frames. */
export const MAP_DRAWN_FRAMES = 4;

/** False until this many frames have passed since the component mounted. */
export function useAfterFrames(count: number): boolean {
  const [havePassed, setHavePassed] = useState(count === 0);
  useEffect(() => {
    let frame = 0;
    function wait(left: number): void {
      if (left === 0) startTransition(() => setHavePassed(true));
      else frame = requestAnimationFrame(() => wait(left - 1));
    }
    wait(count);
    return () => cancelAnimationFrame(frame);
  }, [count]);
  return havePassed;
}
