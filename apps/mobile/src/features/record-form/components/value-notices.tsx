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
import { useSettings } from "../../../state/settings";
import { draftHints } from "../draft-problems";
import { displacedOf } from "../draft-values";
import { northOffer } from "../north";
import { looksLikeDirection } from "../reading";
import { useBlunderHint } from "../use-blunder-hint";
import { useDraft, useDraftType, useFormSession, useOpenForm, useShownInputs } from "../use-form";

const LONGEST_QUOTE = 24;

function SwapQuestion({ pair }: { readonly pair: AnglePair }) {
  const { swapAngles, setValue } = useFormSession();
  const [steepness] = pair;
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
        <Button label="Swap" variant="link" onPress={() => swapAngles(pair)} />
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

function formatDeclination(angleDeg: number): string {
  return angleDeg === 0 ? "none" : `${Math.abs(angleDeg)}° ${angleDeg < 0 ? "west" : "east"}`;
}

function NorthHint() {
  const { setNorth } = useFormSession();
  const { north } = useSettings();
  const offer = useOpenForm((form) => northOffer(form, north === "magnetic"));
  if (!offer) return null;
  const [stored, offered] = [offer.storedDeg, offer.offeredDeg].map(formatDeclination);
  return (
    <Notice
      tone="caution"
      text={`Declination added: ${stored}. A new reading here would get ${offered}.`}
    >
      <Button label={`Use ${offered}`} variant="link" onPress={() => setNorth(offer.isMagnetic)} />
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
      <NorthHint />
      <BlunderHint />
    </>
  );
}
