export const BACKSPACE = "⌫";
const LONGEST_ANGLE = 6;

/** As on a calculator, the first key after an angle gets the focus replaces what it held. */
export function afterKey(text: string, key: string, isFirstKey: boolean): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  const kept = isFirstKey ? "" : text;
  if (key === ".") return /[.,]/.test(kept) ? kept : `${kept || "0"}.`;
  return kept.length < LONGEST_ANGLE ? kept + key : kept;
}
