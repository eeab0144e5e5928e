import { useState } from "react";
import { useLabelClearance } from "../text-box";
import type { DateTimeProps } from "./date-time-props";

export function DateTimeControl({ label, clock, onChange }: DateTimeProps) {
  // While a part is being retyped the input holds no date. The record keeps its own meanwhile.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      min="1000-01-01T00:00"
      max="9999-12-31T23:59"
      value={typed ?? clock?.slice(0, 16) ?? ""}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value && target.validity.valid) onChange(target.valueAsNumber);
      }}
      onBlur={() => setTyped(undefined)}
      style={useLabelClearance()}
      className="w-full min-w-0 grow bg-transparent pb-1 pl-3 pr-2 font-plain text-[17px] text-ink scheme-light-dark outline-none"
    />
  );
}
