import { customKeyOf, fieldInSlot, slotLabelOf, type FieldSlot } from "@outcrop/geology";
import { Select } from "@outcrop/ui/select";
import { SIGNED_NUMBER_KEYBOARD, TextBox } from "@outcrop/ui/text-box";
import { customText } from "../draft-values";
import { useDraft, useDraftType, useFormSession, useProblem } from "../use-form";

export function CustomInput({ slot }: { readonly slot: FieldSlot }) {
  const { setCustom } = useFormSession();
  const type = useDraftType();
  const value = useDraft((draft) => customText(draft, slot));
  const problem = useProblem(customKeyOf(slot));
  const field = fieldInSlot(type, slot);
  const label = slotLabelOf(type, slot);
  const setValue = (text: string) => setCustom(slot, text);

  if (field?.kind === "choice") {
    // An imported value may be none of the choices. It is offered too, so that it is not lost.
    const values = [...new Set(["", ...(field.choices ?? []), value])];
    return (
      <Select
        label={label}
        options={values.map((each) => ({ value: each, label: each || "Not set" }))}
        value={value}
        onChange={setValue}
      />
    );
  }
  return (
    <TextBox
      label={label}
      keyboardType={field?.kind === "number" ? SIGNED_NUMBER_KEYBOARD : "default"}
      value={value}
      error={problem}
      onChangeText={setValue}
    />
  );
}
