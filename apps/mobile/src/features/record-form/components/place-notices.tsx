import { isSamePlace } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Platform, View } from "react-native";
import { useSettings } from "../../../state/settings";
import { accuracyWarning, formatSeparation, noFixAdvice, placeQuestion } from "../location-advice";
import { currentPlace } from "../place";
import { useDraft, useFormSession, useOpenForm } from "../use-form";
import { EnterButton, useLocationTrouble } from "./location-card";
import { SettingsNotice } from "./settings-notice";

interface PlaceNoticesProps {
  readonly hasInputsInSight: boolean;
}

function FixNotice({ hasInputsInSight }: PlaceNoticesProps) {
  const { pinPlaceInputs } = useFormSession();
  const { distanceUnit } = useSettings();
  const trouble = useLocationTrouble();
  const advice = useOpenForm(({ draft, locating }) => noFixAdvice(draft, locating, trouble));
  const warning = useDraft((draft) => accuracyWarning(currentPlace(draft), distanceUnit));
  const offersInputs = useDraft(({ place }) => !place && !hasInputsInSight);
  if (!advice) return <Notice tone="caution" text={warning} />;
  const text = offersInputs ? advice.cause : `${advice.cause} ${advice.remedy}`;
  const button = offersInputs && <EnterButton onPress={() => pinPlaceInputs(true)} />;
  if ((trouble === "denied" || trouble === "approximate") && Platform.OS !== "web")
    return <SettingsNotice text={text}>{button}</SettingsNotice>;
  return (
    <Notice tone="caution" text={text}>
      {button}
    </Notice>
  );
}

function PlaceQuestion() {
  const { acceptFix, keepPlace, startPlacing } = useFormSession();
  const { distanceUnit } = useSettings();
  const place = useDraft(currentPlace);
  const locating = useOpenForm((form) => form.locating);
  const hasFix = locating.state === "asking";
  return (
    <Notice tone="caution" text={placeQuestion(locating, place, distanceUnit)}>
      <View className="flex-row">
        {place && <Button label="Keep this position" variant="link" onPress={keepPlace} />}
        {hasFix && <Button label="Use the new fix" variant="link" onPress={acceptFix} />}
        {!(place && hasFix) && (
          <Button label="Pick on the map" variant="link" onPress={startPlacing} />
        )}
      </View>
    </Notice>
  );
}

function MoveNotice() {
  const { undoMove } = useFormSession();
  const { distanceUnit } = useSettings();
  const text = useOpenForm(({ draft, movedFrom }) => {
    const from = movedFrom && currentPlace(movedFrom);
    const to = from && currentPlace(draft);
    if (!to || isSamePlace(from, to)) return undefined;
    return `Moved ${formatSeparation(from, to, distanceUnit)}.`;
  });
  return (
    <Notice tone="accent" text={text}>
      <Button label="Undo" variant="link" onPress={undoMove} />
    </Notice>
  );
}

export function PlaceNotices(props: PlaceNoticesProps) {
  return (
    <>
      <MoveNotice />
      <FixNotice {...props} />
      <PlaceQuestion />
    </>
  );
}
