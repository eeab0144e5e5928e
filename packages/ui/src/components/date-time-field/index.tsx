import { FieldBox } from "../text-box";
import { DateTimeControl } from "./date-time-control";
import type { DateTimeProps } from "./date-time-props";

export function DateTimeField(props: DateTimeProps) {
  return (
    <FieldBox label={props.label}>
      <DateTimeControl {...props} />
    </FieldBox>
  );
}
