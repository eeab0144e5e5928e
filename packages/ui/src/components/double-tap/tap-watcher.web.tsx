import { useEffect } from "react";
import { View, type ViewProps } from "react-native";
import {
  isSecondTap,
  noteOtherInput,
  noteTouchEnd,
  noteTouchStart,
  type Touch,
} from "./tap-history";

function touchOf({ clientX, clientY, timeStamp }: PointerEvent): Touch {
  return { x: clientX, y: clientY, timeMs: timeStamp };
}

/** A click by a keyboard or a screen reader has a count of 0. */
export function isTap({ nativeEvent }: { readonly nativeEvent: unknown }): boolean {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail > 0;
}

/** A double click still selects a word in the input that has the focus. */
function keepFocusOnSecondTap(event: MouseEvent): void {
  if (isSecondTap() && event.target !== document.activeElement) event.preventDefault();
}

function noteChosenFile({ target }: Event): void {
  if (target instanceof HTMLInputElement && target.type === "file") noteOtherInput();
}

/** The view round the whole app. It listens on the window, since controls stop their events. */
export function TapWatcher(props: ViewProps) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener("pointerdown", (event) => noteTouchStart(touchOf(event)), options);
    window.addEventListener("pointerup", (event) => noteTouchEnd(touchOf(event)), options);
    window.addEventListener("mousedown", keepFocusOnSecondTap, options);
    window.addEventListener("change", noteChosenFile, options);
    for (const type of ["keydown", "wheel", "pointercancel"])
      window.addEventListener(type, noteOtherInput, options);
    return () => listening.abort();
  }, []);
  return <View {...props} />;
}
