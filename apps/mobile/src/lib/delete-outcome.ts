import { countOf } from "@outcrop/geology";
import type { DeleteOutcome } from "@outcrop/mobile/storage";

export function refuseIfInUse(name: string, outcome: DeleteOutcome): void {
  if (outcome.status === "in-use") {
    throw new Error(
      `${name} is used by ${countOf(outcome.recordCount, "record")}, so it cannot be deleted.`,
    );
  }
}
