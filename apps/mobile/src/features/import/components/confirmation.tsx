import { RowGroup } from "@outcrop/ui/rows";
import { Checkbox } from "@outcrop/ui/toggles";

interface ConfirmationProps {
  readonly label: string;
  readonly detail: string;
  readonly isOn: boolean | undefined;
  readonly onChange: (isOn: boolean) => void;
}

/** Something that the file does not say, for the user to vouch for. */
export function Confirmation({ isOn = false, ...checkbox }: ConfirmationProps) {
  return (
    <RowGroup>
      <Checkbox isOn={isOn} {...checkbox} />
    </RowGroup>
  );
}
