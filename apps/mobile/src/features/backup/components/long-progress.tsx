import { Progress } from "@outcrop/ui/progress";
import { useKeepAwake } from "expo-keep-awake";
import type { ComponentProps } from "react";

/** A season's photos take minutes, and a tablet that falls asleep stops the work. */
export function LongProgress(props: ComponentProps<typeof Progress>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Progress {...props} />;
}
