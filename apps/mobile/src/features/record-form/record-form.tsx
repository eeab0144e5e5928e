import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { ScrollingForm } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { useEffect, useRef } from "react";
import { useWindowDimensions, View, type ScrollView } from "react-native";
import { PanelHeader } from "../../components/panel-header";
import { AngleEntry } from "./components/angle-entry";
import { CustomInput } from "./components/custom-input";
import { ContactWheels, FormationWheel } from "./components/formation-wheels";
import { LocationCard } from "./components/location-card";
import { PhotoStrip } from "./components/photo-strip";
import { NameInput, NotesInput, TimeInput, TypePicker } from "./components/plain-inputs";
import { SaveBar } from "./components/save-bar";
import { SymbolPreview } from "./components/symbol-preview";
import { shownInputs } from "./draft-values";
import { useDraft, useDraftType, useFormSession, useFormState, useProblem } from "./use-form";

const TWO_COLUMNS_FROM_DP = 480;

function Inputs({ widthDp }: { readonly widthDp: number }) {
  const { change } = useFormSession();
  const type = useDraftType();
  const shown = shownInputs(
    useDraft(({ held, wantsAngles }) => ({ held, wantsAngles })),
    type,
  );
  const isWide = widthDp >= TWO_COLUMNS_FROM_DP;
  const roseDp = Math.round(Math.min(widthDp * 0.33, useWindowDimensions().height * 0.3));
  const pair = isWide ? "flex-row gap-1.5" : "gap-1.5";
  const half = isWide ? "flex-1" : "";

  return (
    <View className="grow gap-1.5 px-4">
      <Notice tone="accent" text={useFormState("news")} />
      <TypePicker />
      <View className="flex-row items-start gap-1.5">
        <View className="flex-1">
          <NameInput />
        </View>
        <View className={isWide ? "flex-1" : "w-54"}>
          <TimeInput />
        </View>
      </View>
      {shown.angles && (
        <View className={`${pair} ${isWide ? "max-h-[480px] grow-[3]" : ""}`}>
          <View className={half}>
            <SymbolPreview roseDp={isWide ? roseDp : undefined} />
          </View>
          <View className={half}>
            <AngleEntry />
          </View>
        </View>
      )}
      {!shown.angles && type.kind === "other" && (
        <Button
          label="Add a measurement"
          icon="plus"
          variant="tonal"
          onPress={() => change({ wantsAngles: true })}
        />
      )}
      {shown.contact && <ContactWheels />}
      <View className={`${pair} ${isWide ? "max-h-[260px] grow" : ""}`}>
        {shown.formation && (
          <View className={half}>
            <FormationWheel />
          </View>
        )}
        <View className={half}>
          <NotesInput />
        </View>
      </View>
      {shown.slots.map((slot) => (
        <CustomInput key={slot} slot={slot} />
      ))}
      <LocationCard />
      <PhotoStrip />
    </View>
  );
}

export function RecordForm({ widthDp }: { readonly widthDp: number }) {
  const { cancel } = useFormSession();
  const { recordId, editing } = useDraft((draft) => ({
    recordId: draft.recordId,
    editing: draft.editing,
  }));
  const savedName = useFormState("savedName");
  const scroller = useRef<ScrollView>(null);
  const isPending = useDraft(({ place }) => place.source === "pending");
  const lacksPosition = useProblem("lat") !== undefined && isPending;

  useEffect(() => {
    if (lacksPosition) scroller.current?.scrollToEnd();
  }, [lacksPosition]);

  return (
    <View role="form" aria-label="Record" className="flex-1">
      <PanelHeader title={editing ? "Edit record" : "New record"}>
        {savedName !== undefined && (
          <Text
            role="status"
            variant="label"
            tone="muted"
            numberOfLines={1}
            className="max-w-[35%]"
          >
            {`Saved ${savedName}`}
          </Text>
        )}
        <Button label="Cancel" variant="link" onPress={() => cancel()} />
      </PanelHeader>
      <ScrollingForm key={recordId} scrollRef={scroller}>
        <Inputs widthDp={widthDp} />
      </ScrollingForm>
      <SaveBar />
    </View>
  );
}
