import { countOf, formatCount } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Text } from "@outcrop/ui/text";
import { useFormSession, usePhase } from "../use-form";

const MOST_NAMED = 5;

export function StationMoveDialog() {
  const { answerMove, keepEditing } = useFormSession();
  const phase = usePhase();
  if (phase?.name !== "asking-to-move") return null;
  const count = phase.others.length;
  const names = phase.others.slice(0, MOST_NAMED).map(({ name }) => name);
  return (
    <Dialog
      title="Move the whole station?"
      onClose={keepEditing}
      actions={
        <>
          <Button label="Keep editing" variant="link" onPress={keepEditing} />
          <Button label="Only this one" onPress={() => answerMove(false)} />
          <Button
            label={count === 1 ? "Move both" : `Move all ${formatCount(count + 1)}`}
            variant="primary"
            onPress={() => answerMove(true)}
          />
        </>
      }
    >
      <Text>
        {`This record shared its position with ${countOf(count, "other")}: ${names.join(", ")}${count > MOST_NAMED ? "…" : "."}`}
      </Text>
    </Dialog>
  );
}
