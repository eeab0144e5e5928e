import { createContext, use, useEffect, useRef, type RefObject } from "react";
import type { Text, TextInput } from "react-native";

/** Where an input with `autoFocus` tells its dialog that it is the one to focus. */
export const FirstInputContext = createContext<RefObject<TextInput | null> | null>(null);

export const RevealErrorContext = createContext<{ readonly reveal: (error: Text) => void } | null>(
  null,
);

/** A ref for an error's text. In a dialog, it is scrolled into view as it appears. */
export function useRevealedError(isShown: boolean) {
  const ref = useRef<Text>(null);
  const dialog = use(RevealErrorContext);
  useEffect(() => {
    if (isShown && ref.current) dialog?.reveal(ref.current);
  }, [dialog, isShown]);
  return ref;
}
