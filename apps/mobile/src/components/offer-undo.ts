import { logError } from "@outcrop/mobile/errors";
import { showToast } from "@outcrop/ui/toast";
import { messageOf } from "../lib/error-message";

/** Says what was done, with Undo. An undo that had to leave something alone gives a `notice`. */
export function offerUndo(
  text: string,
  undo: () => void | Promise<void | { readonly notice?: string }>,
  topic?: string,
): void {
  async function run(): Promise<void> {
    try {
      const outcome = await undo();
      if (outcome && outcome.notice) showToast({ text: outcome.notice });
    } catch (error) {
      logError("Undoing a change", error);
      throw new Error(`Not undone. ${messageOf(error)}`);
    }
  }
  showToast({ text, icon: "check", topic, action: { label: "Undo", run } });
}
