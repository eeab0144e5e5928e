import { customKeyOf, FIELD_SLOTS, slotLabelOf, type RecordType } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Draft } from "../draft";
import { draftProblems } from "../draft-values";
import { useDraft, useDraftType, useFormSession, useFormState } from "../use-form";
import { LocationNotice } from "./location-card";

/** Each problem stands beside its input, which may be scrolled out of sight. This points to them. */
function pointerToProblems(draft: Draft, type: RecordType): string | undefined {
  const names: Record<string, string> = {
    lat: "position",
    lon: "position",
    dipAmount: "dip",
    dipDirection: "dip direction",
    ...Object.fromEntries(FIELD_SLOTS.map((slot) => [customKeyOf(slot), slotLabelOf(type, slot)])),
  };
  const inputs = new Set(
    Object.keys(draftProblems(draft, type)).map((input) => names[input] ?? input),
  );
  return inputs.size > 0 ? `Not saved yet. Check the ${[...inputs].join(" and the ")}.` : undefined;
}

export function SaveBar() {
  const { save, saveAndAddAnother, saveNow } = useFormSession();
  const type = useDraftType();
  const hasTriedSaving = useFormState("hasTriedSaving");
  const isWaiting = useFormState("waitingSave") !== undefined;
  const error = useFormState("error");
  const pointer = useDraft((draft) =>
    hasTriedSaving && !isWaiting ? pointerToProblems(draft, type) : undefined,
  );
  const isNew = useDraft(({ editing }) => !editing);
  const hasPlace = useDraft(({ place }) => place.source !== "pending");

  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      <View className="gap-1.5 bg-ground px-4 pb-2 pt-1.5">
        <LocationNotice />
        <Notice tone="danger" text={pointer ?? error} />
        <Notice
          tone="accent"
          text={isWaiting ? "Waiting a few seconds for a better position, then saving." : undefined}
        >
          {hasPlace && <Button label="Save now" variant="link" onPress={saveNow} />}
        </Notice>
        <View className="min-h-13 flex-row gap-1.5">
          {isNew && (
            <Button
              label="Save and add another"
              variant="tonal"
              className="flex-1 px-2"
              onPress={({ timeStamp }) => saveAndAddAnother(timeStamp)}
            />
          )}
          <Button label="Save" variant="primary" className="flex-1 px-2" onPress={save} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
