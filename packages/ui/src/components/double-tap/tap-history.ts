/*
 * A double tap is one tap. By the time the second lands, the first has often put another control
 * under the finger, so taps are compared across the whole window and not control by control.
 */

/** From one tap's lift to the next one's touch. A gloved double tap leaves up to 400 ms. */
const LONGEST_GAP_MS = 450;
/** Half the smallest target. */
const SAME_SPOT_DP = 24;
/** A key's neighbour, hit on its near edge, is not the same spot. */
const SAME_KEY_DP = 12;

export interface Touch {
  readonly x: number;
  readonly y: number;
  /** When the finger made it. A busy tablet hears of it much later. */
  readonly timeMs: number;
}

let began: Touch | undefined;
let firstTap: Touch | undefined;
/** How far the latest touch fell from a tap just before it. */
let apartDp = Infinity;

const distanceDp = (a: Touch, b: Touch) => Math.hypot(a.x - b.x, a.y - b.y);

export function noteTouchStart(touch: Touch): void {
  began = touch;
  apartDp =
    firstTap && touch.timeMs - firstTap.timeMs <= LONGEST_GAP_MS
      ? distanceDp(firstTap, touch)
      : Infinity;
  // An ignored tap starts no new wait, so tapping on is never ignored for long.
  if (!isSecondTap()) firstTap = touch;
}

export function noteTouchEnd(touch: Touch): void {
  if (!began || distanceDp(began, touch) > SAME_SPOT_DP) noteOtherInput();
  else if (firstTap === began) firstTap = touch;
}

/** After typing, dragging or scrolling, the next tap is meant. */
export function noteOtherInput(): void {
  firstTap = undefined;
  apartDp = Infinity;
}

/** Whether the latest touch is the second of a double tap. */
export function isSecondTap(): boolean {
  return apartDp <= SAME_SPOT_DP;
}

/**
 * Whether a control acts on the latest touch. A repeatable one takes any number of taps, but not
 * the second half of a double tap that began on something else.
 */
export function acceptTap(isRepeatable = false): boolean {
  if (!isRepeatable) return !isSecondTap();
  if (apartDp <= SAME_KEY_DP) return false;
  noteOtherInput();
  return true;
}
