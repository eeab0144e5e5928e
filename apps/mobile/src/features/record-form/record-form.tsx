import { describeType } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { ScrollingForm } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PanelHeader } from "../../components/panel-header";
import { useRecordTypes } from "../../state/record-types";
import { AngleInputs } from "./components/angle-inputs";
import { CustomInput } from "./components/custom-input";
import { DetailInputs } from "./components/detail-inputs";
import { FormationWheels } from "./components/formation-wheels";
import { LocationCard } from "./components/location-card";
import { MoreSign } from "./components/more-sign";
import { PhotoButtons, PhotoStrip, useCameraAccess } from "./components/photo-inputs";
import { NameInput, NotesInput, TimeInput, TypePicker } from "./components/plain-inputs";
import { RoseCard } from "./components/rose-card";
import { SaveBar } from "./components/save-bar";
import { StationMoveDialog } from "./components/station-move-dialog";
import { inputProblems } from "./draft-problems";
import { formLayoutOf, type FormLayout } from "./form-layout";
import { useDraftType, useFormSession, useOpenForm, useShownInputs } from "./use-form";

/** This much of an input can be cut off with none of its text. */
const BLANK_EDGE_DP = 6;

interface InputsProps {
  readonly layout: FormLayout;
  readonly formScrolls: boolean;
}

function Measurements({ layout }: Pick<InputsProps, "layout">) {
  const { unfoldAngles } = useFormSession();
  const { optionalAngles } = describeType(useDraftType());
  const { isWide, anglesDp } = layout;
  if (useShownInputs().pairs.length === 0) {
    return (
      optionalAngles && (
        <Button label="Add a measurement" icon="plus" variant="tonal" onPress={unfoldAngles} />
      )
    );
  }
  return (
    <View
      className={`gap-1.5 ${isWide ? "flex-row" : ""}`}
      style={isWide && { minHeight: anglesDp }}
    >
      <View className={isWide ? "flex-[47]" : ""}>
        <RoseCard layout={layout} />
      </View>
      <View className={isWide ? "min-w-69 flex-[53]" : ""}>
        <AngleInputs />
      </View>
    </View>
  );
}

function Inputs({ layout, formScrolls }: InputsProps) {
  const { roles, slots } = useShownInputs();
  const camera = useCameraAccess();
  const { isWide, hasTimeBesideName, wheelsDp } = layout;
  const hasRoomBesideWheel = isWide && roles.length === 1;
  const row = isWide ? "flex-row gap-1.5" : "gap-1.5";

  return (
    <View className="gap-1.5 px-4">
      <TypePicker perRow={layout.typesPerRow} />
      <View className="flex-row items-start gap-1.5">
        <NameInput />
        {hasTimeBesideName && <TimeInput className="w-52" />}
        <PhotoButtons camera={camera} />
      </View>
      <PhotoStrip camera={camera} />
      <Measurements layout={layout} />
      <DetailInputs isWide={isWide} />
      <View className={row} style={isWide && { minHeight: wheelsDp }}>
        <View className={isWide ? "flex-[47]" : ""}>
          <FormationWheels isWide={isWide} needsTap={formScrolls} />
        </View>
        {hasRoomBesideWheel && <NotesInput className="min-w-69 flex-[53]" />}
      </View>
      {slots.map((slot) => (
        <CustomInput key={slot} slot={slot} />
      ))}
      <View className={row}>
        {!hasRoomBesideWheel && <NotesInput className={isWide ? "flex-[2]" : "min-h-24"} />}
        <LocationCard layout={layout} />
      </View>
      {!hasTimeBesideName && <TimeInput />}
    </View>
  );
}

function ScrollingInputs({ layout }: Pick<InputsProps, "layout">) {
  const { store } = useFormSession();
  const type = useDraftType();
  const refusals = useOpenForm((form) => form.refusals);
  const scroller = useRef<ScrollView>(null);
  const [roomDp, setRoomDp] = useState(Infinity);
  const [contentDp, setContentDp] = useState(0);
  const [offsetDp, setOffsetDp] = useState(0);
  const hiddenDp = contentDp - roomDp;
  const formScrolls = hiddenDp > 1;
  const showTop = () => scroller.current?.scrollTo({ y: 0 });
  const showEnd = () => scroller.current?.scrollToEnd();

  // The name and the angles are at the top, and the notes and custom fields at the end.
  const revealProblem = useEffectEvent(() => {
    const form = store.getState();
    const problems = form ? Object.entries(inputProblems(form, type)) : [];
    const [input] = problems.find(([, problem]) => problem) ?? [];
    if (input === "notes" || input?.startsWith("custom")) showEnd();
    else if (input) showTop();
  });
  useEffect(() => {
    if (refusals > 0) revealProblem();
  }, [refusals]);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoomDp(nativeEvent.layout.height)}>
      <ScrollingForm
        scrollRef={scroller}
        onScroll={({ nativeEvent }) => setOffsetDp(nativeEvent.contentOffset.y)}
      >
        <View onLayout={({ nativeEvent }) => setContentDp(nativeEvent.layout.height)}>
          <Inputs layout={layout} formScrolls={formScrolls} />
        </View>
      </ScrollingForm>
      {formScrolls && offsetDp > BLANK_EDGE_DP && <MoreSign side="above" onPress={showTop} />}
      {hiddenDp - offsetDp > BLANK_EDGE_DP && <MoreSign side="below" onPress={showEnd} />}
    </View>
  );
}

export function RecordForm({ widthDp }: { readonly widthDp: number }) {
  const { cancel } = useFormSession();
  const { recordId, isEdit, savedName } = useOpenForm(({ draft, ...form }) => ({
    recordId: draft.recordId,
    isEdit: draft.editing !== undefined,
    savedName: form.savedName,
  }));
  const { top, bottom } = useSafeAreaInsets();
  const heightDp = useWindowDimensions().height - top - bottom;
  const layout = formLayoutOf(widthDp, heightDp, useRecordTypes().types.length);

  return (
    <View role="form" aria-label="Record" className="flex-1">
      <PanelHeader title={isEdit ? "Edit record" : "New record"}>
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
      <ScrollingInputs key={recordId} layout={layout} />
      <SaveBar layout={layout} />
      <StationMoveDialog />
    </View>
  );
}
