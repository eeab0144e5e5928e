import { RadioGroup, RadioRow } from "@outcrop/ui/radio";
import { RowGroup } from "@outcrop/ui/rows";
import type { ChoiceProps } from "@outcrop/ui/segments";

/** Choices one below another, each with a line that shows or explains it. */
export function ChoiceRows<Value extends string>({
  options,
  detailOf,
  ...group
}: ChoiceProps<Value> & { readonly detailOf: (value: Value) => string }) {
  return (
    <RadioGroup {...group}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow key={option.value} {...option} detail={detailOf(option.value)} />
        ))}
      </RowGroup>
    </RadioGroup>
  );
}
