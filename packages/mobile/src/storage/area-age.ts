import type { Instant } from "@outcrop/geology";
import type { Age } from "./format/contents";

const MS_PER_DAY = 86_400_000;
/** A longer gap between two readings of the clock may be a wrong date, so it counts as this. */
const MOST_DAYS_PER_STEP = 7;

export function daysSince(instant: Instant): number {
  return (Date.now() - Date.parse(instant)) / MS_PER_DAY;
}

/** An area's age follows the device's clock, but never backward and never in a leap. */
export function ageNow(age: Age | undefined): Age {
  const step = age ? Math.min(Math.max(daysSince(age.at), 0), MOST_DAYS_PER_STEP) : 0;
  return { days: (age?.days ?? 0) + step, at: new Date().toISOString() };
}
