import {
  ATTRIBUTES,
  formatAzimuth,
  formatPlainNumber,
  parseTypedNumber,
  type AnglePair,
} from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { draftHints } from "../draft-problems";
import { displacedOf } from "../draft-values";
import { looksLikeDirection } from "../reading";
import { useBlunderHint } from "../use-blunder-hint";
import { useDraft, useDraftType, useFormSession, useOpenForm, useShownInputs } from "../use-form";

const LONGEST_QUOTE = 24;

function SwapQuestion({ pair }: { readonly pair: AnglePair }) {
  const { swap, setValue } = useFormSession();
  const [steepness, azimuth] = pair;
  const text = useDraft((draft) => looksLikeDirection(draft[steepness]) && draft[steepness]);
  if (!text) return null;
  const angleDeg = parseTypedNumber(text) ?? 0;
  const [own, other] = pair.map((key) => ATTRIBUTES[key].label.toLowerCase());
  return (
    <Notice tone="caution" text={`Was ${text} the ${other}?`}>
      <View className="flex-row">
        {angleDeg <= ATTRIBUTES[steepness].maxDeg && (
          <Button
            label={`No, a ${own} of ${angleDeg}`}
            variant="link"
            onPress={() => setValue(steepness, formatPlainNumber(angleDeg))}
          />
        )}
        <Button label="Swap" variant="link" onPress={() => swap([steepness, azimuth])} />
      </View>
    </Notice>
  );
}

function BlunderHint() {
  const { setValue } = useFormSession();
  const hint = useBlunderHint();
  if (!hint) return null;
  const direction = formatAzimuth(hint.directionDeg);
  const text =
    hint.turnDeg === 180
      ? "Beds nearby dip the other way. Wrong end of the needle?"
      : "Beds nearby dip at right angles to this. Is it the strike?";
  return (
    <Notice tone="caution" text={text}>
      <Button
        label={`Use ${direction}`}
        variant="link"
        onPress={() => setValue("dipDirection", direction)}
      />
    </Notice>
  );
}

function DisplacedNotice() {
  const { dropDisplaced } = useFormSession();
  const lookups = {
    typeOf: useRecordTypes().typeOf,
    formationsById: useAreaData("formationsById"),
  };
  const values = useDraft((draft) =>
    displacedOf(draft, lookups).map(
      ({ label, text }) =>
        `${label}: ${text.slice(0, LONGEST_QUOTE)}${text.length > LONGEST_QUOTE ? "…" : ""}`,
    ),
  );
  if (values.length === 0) return null;
  return (
    <Notice
      tone="accent"
      text={`With no place here, this goes into the notes. ${values.join(" · ")}`}
    >
      <Button label="Leave out" variant="link" onPress={dropDisplaced} />
    </Notice>
  );
}

export function ValueNotices() {
  const type = useDraftType();
  const recordsByName = useAreaData("recordsByName");
  const hints = useOpenForm((form) => draftHints(form, type, recordsByName));
  return (
    <>
      <DisplacedNotice />
      {hints.map((hint) => (
        <Notice key={hint} tone="caution" text={hint} />
      ))}
      {useShownInputs().pairs.map((pair) => (
        <SwapQuestion key={pair[0]} pair={pair} />
      ))}
      <BlunderHint />
    </>
  );
}
