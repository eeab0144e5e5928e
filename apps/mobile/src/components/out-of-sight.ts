import type { ViewProps } from "react-native";

/**
 * Props that take a view out of sight and reach. Unlike `hidden` they leave it laid out, so it keeps
 * its scroll and its native views, and showing it again costs next to nothing.
 */
export function outOfSightIf(isHidden: boolean | undefined, className = ""): ViewProps {
  if (!isHidden) return { className };
  return {
    "aria-hidden": true,
    pointerEvents: "none",
    className: `${className} opacity-0 web:invisible`,
  };
}
