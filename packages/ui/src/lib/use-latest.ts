import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the component's life, which calls whatever `callback` is by then. */
export function useLatest<Args extends unknown[]>(callback: ((...args: Args) => void) | undefined) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current?.(...args), []);
}
