import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Text } from "@outcrop/ui/text";
import { useFormSession, usePhase } from "../use-form";

export function DiscardDialog() {
  const { keepEditing, discard } = useFormSession();
  if (usePhase()?.name !== "asking-to-discard") return null;
  return (
    <Dialog
      title="Discard your changes?"
      onClose={keepEditing}
      actions={
        <>
          <Button label="Keep editing" variant="primary" onPress={keepEditing} />
          <Button label="Discard" tone="danger" onPress={discard} />
        </>
      }
    >
      <Text>What you entered in this form has not been saved.</Text>
    </Dialog>
  );
}
