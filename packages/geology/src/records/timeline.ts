import type { OutcropRecord } from "../entities";

/** Records, oldest first. Those with no time come before the rest; ties keep the order stored. */
export type Timeline = readonly OutcropRecord[];

function compareTimes(
  { observedAt: a = "" }: OutcropRecord,
  { observedAt: b = "" }: OutcropRecord,
): number {
  return a < b ? -1 : Number(a > b);
}

export function toTimeline(records: readonly OutcropRecord[]): Timeline {
  return records.slice().sort(compareTimes);
}

/** Adds a record. The search starts from the newest, which is where a new record belongs. */
function timelineWith(timeline: Timeline, record: OutcropRecord): Timeline {
  const next = timeline.slice();
  next.splice(timeline.findLastIndex((other) => compareTimes(other, record) <= 0) + 1, 0, record);
  return next;
}

/**
 * Replaces `before` with `after`; either may be absent. Every other record keeps its identity, so
 * `timelineChange` can tell what moved without reading any of them.
 */
export function timelineReplacing(
  timeline: Timeline,
  before: OutcropRecord | undefined,
  after: OutcropRecord | undefined,
): Timeline {
  const index = before ? timeline.lastIndexOf(before) : -1;
  if (!before || index < 0) return after ? timelineWith(timeline, after) : timeline;
  const next = timeline.slice();
  if (after && compareTimes(before, after) === 0) {
    next[index] = after;
    return next;
  }
  next.splice(index, 1);
  return after ? timelineWith(next, after) : next;
}

/** One splice that turns a timeline into another. */
export interface TimelineChange {
  readonly index: number;
  readonly removed: Timeline;
  readonly added: Timeline;
}

export function timelineChange(before: Timeline, after: Timeline): TimelineChange {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (
    head + tail < shorter &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  )
    tail++;
  return {
    index: head,
    removed: before.slice(head, before.length - tail),
    added: after.slice(head, after.length - tail),
  };
}
