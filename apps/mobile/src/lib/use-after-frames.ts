import { useEffect, useState } from "react";

/** False until this many frames have passed since the component mounted. */
export function useAfterFrames(count: number): boolean {
  const [havePassed, setHavePassed] = useState(false);
  useEffect(() => {
    let frame = 0;
    function wait(left: number): void {
      if (left === 0) setHavePassed(true);
      else frame = requestAnimationFrame(() => wait(left - 1));
    }
    wait(count);
    return () => cancelAnimationFrame(frame);
  }, [count]);
  return havePassed;
}
