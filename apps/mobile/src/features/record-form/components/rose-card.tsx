import { formatReading, symbolColorOf, type AttributeKey } from "@outcrop/geology";
import { CompassRose } from "@outcrop/ui/symbol";
import { ErrorText, Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { useSettings } from "../../../state/settings";
import { previewOf } from "../draft-values";
import type { FormLayout } from "../form-layout";
import { captionsOf } from "../reading-captions";
import { useDraft, useDraftType, useProblems, useShownInputs } from "../use-form";
import { DetailInput, detailUnderRose } from "./detail-inputs";

/** The reading and two lines below it. */
const WORDS_DP = 68;
const CONTROL_DP = 48;
const PADDING_DP = 10;

/** The symbol as it will be drawn, its reading in words, and what is wrong with the angles beside it. */
export function RoseCard({ layout }: { readonly layout: FormLayout }) {
  const { isWide, anglesDp, widestRoseDp } = layout;
  const { notation } = useSettings();
  const { symbolFor } = useRecordTypes();
  const formationsById = useAreaData("formationsById");
  const type = useDraftType();
  const { pairs, details } = useShownInputs();
  const observed = useDraft((draft) => previewOf(draft, type));
  const captions = useDraft((draft) => captionsOf(draft, type, notation));
  const keys: AttributeKey[] = [...pairs.flat(), ...details];
  const problems = useProblems(keys);
  const reading = formatReading(observed, notation);
  const control = isWide && detailUnderRose(details);
  const roomDp = anglesDp - WORDS_DP - PADDING_DP - (control ? CONTROL_DP : 0);

  return (
    <View
      className={`grow items-center rounded-large border border-line p-1 ${isWide ? "" : "flex-row-reverse gap-3 px-3"}`}
    >
      <View
        className={isWide ? "items-center justify-center" : "flex-1"}
        style={isWide && { minHeight: WORDS_DP }}
      >
        {(reading !== "" || problems.length === 0) && (
          <Text
            variant={isWide ? "reading" : "title"}
            aria-live="polite"
            tone={reading ? "ink" : "muted"}
          >
            {reading || "Not measured"}
          </Text>
        )}
        {problems.map((problem) => (
          <ErrorText key={problem}>{problem}</ErrorText>
        ))}
        {problems.length === 0 &&
          captions.map((caption, line) => (
            <Text key={line} variant="caption" tone="muted">
              {caption}
            </Text>
          ))}
      </View>
      <View className={isWide ? "grow justify-center" : ""}>
        <CompassRose
          size={isWide ? Math.min(roomDp, widestRoseDp) : widestRoseDp}
          symbol={symbolFor(observed)}
          color={symbolColorOf(observed, formationsById)}
        />
      </View>
      {control && (
        <View className="min-h-12 flex-row self-stretch">
          <DetailInput detail={control} />
        </View>
      )}
    </View>
  );
}
