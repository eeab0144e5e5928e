import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the component's whole life, which calls the latest that it was given. */
export function useSteadyCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
