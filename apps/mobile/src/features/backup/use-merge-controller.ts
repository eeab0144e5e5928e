import type { MergeChoice, RecordPair } from "@outcrop/geology/merge";
import {
  fitMergeTypes,
  mergeChangeOf,
  previewMerge,
  type Backup,
  type MergePreview,
  type TypeQuestion,
} from "@outcrop/mobile/backup";
import { showToast } from "@outcrop/ui/toast";
import { router } from "expo-router";
import { useCallback, useState } from "react";
import { offerUndo } from "../../components/offer-undo";
import { cancellableProgress } from "../../lib/cancellable-progress";
import { useLoaded } from "../../lib/use-loaded";
import { useTask } from "../../lib/use-task";
import { useOpenArea } from "../../state/open-area-context";
import { mergedText } from "./backup-wording";

interface Choices {
  readonly forAll: MergeChoice;
  /** By the id of their record. */
  readonly exceptions: ReadonlyMap<string, MergeChoice>;
}

/** Compares the backup with the open area, again whenever the user matches a type. */
function useMergePreview(backup: Backup) {
  const { snapshot, photos } = useOpenArea();
  const [matches, setMatches] = useState<ReadonlyMap<string, string>>(new Map());
  const matchOf = useCallback(
    ({ type, suggestedId }: TypeQuestion) => matches.get(type.id) ?? suggestedId,
    [matches],
  );

  const fitted = useLoaded(
    useCallback(async () => {
      const mine = await snapshot();
      return { mine, types: fitMergeTypes(mine, backup.notebook) };
    }, [snapshot, backup]),
  );
  const fit = fitted.value;
  const compared = useLoaded(
    useCallback(
      async (signal: AbortSignal) => {
        if (!fit?.types.questions.every(matchOf)) return undefined;
        const answers = new Map(fit.types.questions.map((each) => [each.type.id, matchOf(each)]));
        return previewMerge(
          { ...fit, backup, answers, sizeOf: photos.sizeOf },
          cancellableProgress(signal),
        );
      },
      [fit, backup, matchOf, photos],
    ),
  );

  return {
    questions: fit?.types.questions ?? [],
    matchOf,
    match: ({ type }: TypeQuestion, myTypeId: string) =>
      setMatches(new Map(matches).set(type.id, myTypeId)),
    preview: compared.value,
    previewError: fitted.error ?? compared.error,
  };
}

export function useMergeController(backup: Backup) {
  const { area, applyChange } = useOpenArea();
  const task = useTask();
  const [{ forAll, exceptions }, setChoices] = useState<Choices>({
    forAll: "mine",
    exceptions: new Map(),
  });
  const choiceOf = ({ theirs }: RecordPair) => exceptions.get(theirs.id) ?? forAll;

  const merge = (preview: MergePreview) =>
    task.run(async (stage) => {
      const { change, readPhoto } = mergeChangeOf(preview, choiceOf, new Date().toISOString());
      const text = mergedText(change);
      if (text === undefined) showToast({ text: "Nothing was changed" });
      else {
        const options = { readPhoto, onProgress: stage("Merging"), isArrival: true };
        offerUndo(text, (await applyChange(change, options)).undo);
      }
      router.dismissTo({ pathname: "/areas/[areaId]", params: { areaId: area.id } });
    });

  return {
    ...useMergePreview(backup),
    task,
    merge,
    /** Absent once some record has a choice of its own. */
    choiceForAll: [...exceptions.values()].every((each) => each === forAll) ? forAll : undefined,
    chooseForAll: (choice: MergeChoice) => setChoices({ forAll: choice, exceptions: new Map() }),
    choiceOf,
    choose: ({ theirs }: RecordPair, choice: MergeChoice) =>
      setChoices({ forAll, exceptions: new Map(exceptions).set(theirs.id, choice) }),
  };
}
