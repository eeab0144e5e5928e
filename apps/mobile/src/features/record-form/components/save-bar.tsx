import { countOf, LIMITS } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clearMapTiles } from "../../../state/base-maps";
import { pointerToProblems } from "../draft-problems";
import type { FormLayout } from "../form-layout";
import { isInDoubt } from "../locating";
import { currentPlace } from "../place";
import { useDraft, useDraftType, useFormSession, useOpenForm } from "../use-form";
import { PlaceInputs, usePlaceInputsSpot } from "./location-card";
import { PlaceNotices } from "./place-notices";
import { ValueNotices } from "./value-notices";

function PhotoNotices() {
  const { undoPhotoRemoval } = useFormSession();
  const error = useOpenForm(({ photoError }) => photoError);
  const removedCount = useOpenForm(({ removedPhotos }) => removedPhotos.length);
  const isFull = useDraft(({ photos }) => photos.length >= LIMITS.photosPerRecord);
  return (
    <>
      {removedCount > 0 && (
        <Notice tone="accent" text={`Removed ${countOf(removedCount, "photo")}.`}>
          <Button label="Undo" variant="link" disabled={isFull} onPress={undoPhotoRemoval} />
        </Notice>
      )}
      <Notice tone="danger" text={error} />
    </>
  );
}

function WaitNotice() {
  const { keepPlace } = useFormSession();
  const { isBusy, hasQuestion, hasPlace } = useOpenForm(({ busyInputs, locating, draft }) => ({
    isBusy: busyInputs.length > 0,
    hasQuestion: isInDoubt(locating),
    hasPlace: currentPlace(draft) !== undefined,
  }));
  if (isBusy) return <Notice tone="accent" text="Saving in a moment…" />;
  if (hasQuestion) return <Notice tone="danger" text="Not saved yet. Your answer saves it." />;
  return (
    <Notice tone="accent" text="Waiting a few seconds for a better position, then saving.">
      {hasPlace && <Button label="Save now" variant="link" onPress={keepPlace} />}
    </Notice>
  );
}

function SaveNotice() {
  const { freeStorageAndSave } = useFormSession();
  const type = useDraftType();
  const phase = useOpenForm((form) => form.phase);
  const trouble = useOpenForm(
    (form) => (form.refusals > 0 && pointerToProblems(form, type)) || form.draftError,
  );
  if (phase.name === "waiting") return <WaitNotice />;
  if (phase.name !== "not-saved") return <Notice tone="danger" text={trouble} />;
  return (
    <Notice tone="danger" text={phase.reason}>
      {phase.retry && (
        <Button
          label="Clear map tiles and save"
          variant="link"
          onPress={() => freeStorageAndSave(clearMapTiles)}
        />
      )}
    </Notice>
  );
}

/** Messages stand here, where they are always in sight and move no control. */
export function SaveBar({ layout }: { readonly layout: FormLayout }) {
  const { save, saveAndAddAnother } = useFormSession();
  const isNew = useDraft(({ editing }) => !editing);
  const news = useOpenForm((form) => form.news);
  const hasPlaceInputs = usePlaceInputsSpot(layout) === "above-save";

  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      <View className="gap-1 bg-ground px-4 pb-2 pt-1">
        <Notice tone="accent" text={news} />
        <PhotoNotices />
        <ValueNotices />
        <PlaceNotices hasInputsInSight={hasPlaceInputs} />
        <SaveNotice />
        {hasPlaceInputs && <PlaceInputs layout={layout} />}
        <View className="flex-row gap-1.5">
          {isNew && (
            <Button
              label="Save and add another"
              variant="tonal"
              className="flex-1 px-2"
              onPress={saveAndAddAnother}
            />
          )}
          <Button label="Save" variant="primary" className="flex-1 px-2" onPress={save} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
