import {
  ATTRIBUTES,
  capitalised,
  compassPointOf,
  describeType,
  senseWordsOf,
  strikeOf,
  type AttributeKey,
  type ChoiceKey,
  type Measurement,
  type Sense,
} from "@outcrop/geology";
import { OptionalSegments } from "@outcrop/ui/segments";
import { Switch } from "@outcrop/ui/toggles";
import { View } from "react-native";
import type { Draft } from "../draft";
import { draftAttitude, sideQuestion, trueMeasurement } from "../reading";
import { isChoiceKey } from "../shown-inputs";
import { useDraft, useDraftType, useFormSession, useShownInputs } from "../use-form";

function planeOf(draft: Draft) {
  const { dipAmount, dipDirection } = trueMeasurement(draft);
  return { dipAmount, dipDirection };
}

/** For the choices that name a side of a vertical plane. */
const CHOICE_WORDS: {
  readonly [Key in ChoiceKey]?: (choice: string, plane: Measurement) => string;
} = {
  sense: (sense, plane) => senseWordsOf(sense as Sense, plane),
  wayUp: (wayUp, { dipDirection = 0 }) =>
    `top to the ${compassPointOf(dipDirection + (wayUp === "upright" ? 0 : 180))}`,
};

function ChoiceInput({ detail }: { readonly detail: ChoiceKey }) {
  const { setValue } = useFormSession();
  const { label, choices } = ATTRIBUTES[detail];
  const labels = useDraft((draft) =>
    choices.map((choice) => capitalised(CHOICE_WORDS[detail]?.(choice, planeOf(draft)) ?? choice)),
  );
  const value = useDraft((draft) => (sideQuestion(draft, detail) ? "" : draft[detail]));
  return (
    <OptionalSegments<string>
      label={label}
      className="max-w-full grow"
      options={choices.map((choice, index) => ({ value: choice, label: labels[index] ?? choice }))}
      value={value || undefined}
      onChange={(choice = "") => setValue(detail, choice)}
    />
  );
}

const SWITCH_CLASS = "grow basis-40 rounded-large bg-surface px-3.5";

function WayUpInput() {
  const { setValue, setTopKnown } = useFormSession();
  const wayUp = useDraft((draft) => draft.wayUp);
  const attitude = useDraft(draftAttitude);
  const namesSides = !!useDraft((draft) => sideQuestion(draft, "wayUp")) || attitude === "vertical";
  // An upper and a lower formation tell the top already, so there the switch shows only while it is on.
  const asksIfKnown =
    describeType(useDraftType()).formationRoles.length === 1 ||
    (wayUp === "upright" && !namesSides);
  const isDisabled = attitude === "horizontal" && wayUp === "";
  return (
    <View className="flex-1 basis-full flex-row flex-wrap gap-1.5">
      {asksIfKnown && (
        <View className={SWITCH_CLASS}>
          <Switch
            label="Top known"
            isOn={wayUp !== ""}
            disabled={isDisabled}
            onChange={setTopKnown}
          />
        </View>
      )}
      {namesSides ? (
        <ChoiceInput detail="wayUp" />
      ) : (
        <View className={SWITCH_CLASS}>
          <Switch
            label="Overturned"
            isOn={wayUp === "overturned"}
            disabled={isDisabled}
            onChange={(isOn) => setValue("wayUp", isOn ? "overturned" : "")}
          />
        </View>
      )}
    </View>
  );
}

/** The rake itself is typed on the keypad. */
function RakeEnds() {
  const { setRakeEnd } = useFormSession();
  const { dipAmount, dipDirection } = useDraft(planeOf);
  const end = useDraft((draft) => (draft.isRakeFromLeft ? "left" : "right"));
  const isAsking = useDraft((draft) => sideQuestion(draft, "rake") !== undefined);
  if (!dipAmount || dipDirection === undefined) return null;
  const strike = strikeOf(dipDirection);
  return (
    <OptionalSegments
      label="End of the rake"
      className="grow basis-full"
      options={[
        { value: "right", label: `from ${compassPointOf(strike)}` },
        { value: "left", label: `from ${compassPointOf(strike + 180)}` },
      ]}
      value={isAsking ? undefined : end}
      onChange={(picked = end) => setRakeEnd(picked === "left")}
    />
  );
}

export function DetailInput({ detail }: { readonly detail: AttributeKey }) {
  if (detail === "wayUp") return <WayUpInput />;
  if (detail === "rake") return <RakeEnds />;
  return isChoiceKey(detail) ? <ChoiceInput detail={detail} /> : null;
}

/** Where a type's details would overflow their row, the one that is read off the rose goes under it. */
export function detailUnderRose(details: readonly AttributeKey[]): AttributeKey | undefined {
  return details.length > 2 ? details.find((key) => key === "rake" || key === "wayUp") : undefined;
}

export function DetailInputs({ isWide }: { readonly isWide: boolean }) {
  const { details } = useShownInputs();
  const inRow = details.filter((key) => !isWide || key !== detailUnderRose(details));
  if (!inRow.some(isChoiceKey)) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {inRow.map((key) => (
        <DetailInput key={key} detail={key} />
      ))}
    </View>
  );
}
