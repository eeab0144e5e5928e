import type { Repository } from "@outcrop/mobile/storage";
import { AppState } from "react-native";
import { messageOf } from "../../../lib/error-message";
import { entrySchema, isChanged, type Entry } from "../draft";
import type { FormStore } from "./form-state";

const KEEP_WITHIN_MS = 250;

export type DraftKeeper = ReturnType<typeof createDraftKeeper>;

/**
 * Keeps a changed form on disk, so that a crash or a force-quit loses nothing. An untouched form
 * is not kept: it would come back later with the place and time of another outcrop.
 */
export function createDraftKeeper(form: FormStore, repository: Repository, areaId: string) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let kept: Entry | undefined;

  async function keepNow({ evenIfUntouched = false } = {}): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const { entry } = form.getState();
    const isKeptAlready = kept?.draft.recordId === entry?.draft.recordId;
    const wanted =
      entry && (evenIfUntouched || isKeptAlready || isChanged(entry)) ? entry : undefined;
    if (wanted === kept) return;
    const before = kept;
    kept = wanted;
    try {
      if (wanted)
        await repository.drafts.save(areaId, {
          form: wanted,
          photoUris: wanted.draft.photos.map(({ localUri }) => localUri),
        });
      else await repository.drafts.delete(areaId);
    } catch (error) {
      if (kept === wanted) kept = before;
      if (wanted && !form.getState().error)
        form.setState({ error: `This form is not being kept as you type. ${messageOf(error)}` });
    }
  }

  return {
    keepNow,

    /** The form that was open when the app last stopped, unless its Save had gone through. */
    async recover(): Promise<Entry | undefined> {
      const stored = await repository.drafts.get(areaId);
      if (!stored) return undefined;
      const entry = entrySchema.parse(stored.form);
      const record = await repository.records.get(areaId, entry.draft.recordId);
      if (record === undefined || record.updatedAt === entry.draft.editing?.updatedAt)
        return (kept = entry);
      await repository.drafts.delete(areaId);
      return undefined;
    },

    /** Keeps the draft until the returned function is called. */
    connect(): () => void {
      const appState = AppState.addEventListener("change", () => void keepNow());
      const unsubscribe = form.subscribe(({ entry }, before) => {
        if (entry !== before.entry) timer ??= setTimeout(keepNow, KEEP_WITHIN_MS);
      });
      return () => {
        appState.remove();
        unsubscribe();
        void keepNow();
      };
    },
  };
}
