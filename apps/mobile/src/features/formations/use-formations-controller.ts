import type { Formation } from "@outcrop/geology";
import { useState } from "react";
import { useListEditing } from "../../components/list-editing";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { useRowFollowing } from "./use-row-following";

/** The formations whose order changes when one is moved, with their new order. */
function afterMove(formations: readonly Formation[], from: number, to: number): Formation[] {
  const moved = [...formations];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap((formation, sortOrder) =>
    formation.sortOrder === sortOrder ? [] : { ...formation, sortOrder },
  );
}

export function useFormationsController() {
  const { applyChange } = useOpenArea();
  const formations = useAreaData("formations");
  const { run, runUndoable, ...editing } = useListEditing<Formation>();
  const { followAdded, followMoved, stopFollowing, ...scrolling } = useRowFollowing();
  const [failedMoves, setFailedMoves] = useState(0);

  return {
    ...editing,
    ...scrolling,
    formations,
    /** A dragged row stays where it was dropped until its list is made afresh. */
    failedMoves,
    edit(formation?: Formation): void {
      stopFollowing();
      editing.edit(formation);
    },
    showAdded: () => followAdded(formations.length),
    async move(from: number, to: number): Promise<void> {
      if (from === to) return;
      stopFollowing();
      let isStored = false;
      await run(async () => {
        await applyChange({ formations: afterMove(formations, from, to) });
        isStored = true;
      });
      if (isStored) followMoved(from, to);
      else setFailedMoves((count) => count + 1);
    },
    remove({ id, name }: Formation): Promise<void> {
      stopFollowing();
      return runUndoable(`Deleted ${name}`, () => applyChange({ deletedFormationIds: [id] }));
    },
  };
}
