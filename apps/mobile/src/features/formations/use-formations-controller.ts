import type { Formation } from "@outcrop/geology";
import { refuseIfInUse } from "../../lib/delete-outcome";
import { useTask } from "../../lib/use-task";
import { useAreaData, useOpenArea } from "../../state/open-area-context";

/** The formations whose order changes when one is moved, with their new order. */
function afterMove(formations: readonly Formation[], from: number, to: number): Formation[] {
  const moved = [...formations];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap((formation, sortOrder) =>
    formation.sortOrder === sortOrder ? [] : { ...formation, sortOrder },
  );
}

export function useFormationsController() {
  const { saveFormations, deleteFormation } = useOpenArea();
  const formations = useAreaData("formations");
  const { run, error } = useTask();
  return {
    formations,
    error,
    move: (from: number, to: number) =>
      from !== to && run(() => saveFormations(afterMove(formations, from, to))),
    remove: ({ id, name }: Formation) =>
      run(async () => refuseIfInUse(name, await deleteFormation(id))),
  };
}
