import { formatReading, symbolColorOf, takesDetail } from "@outcrop/geology";
import { CompassRose } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { Switch } from "@outcrop/ui/toggles";
import { View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { previewOf } from "../draft-values";
import { useDraft, useDraftType, useFormSession } from "../use-form";

const SMALL_ROSE_DP = 116;

/** With no `roseDp` it is a low card for a phone, with the reading beside the rose. */
export function SymbolPreview({ roseDp }: { readonly roseDp?: number }) {
  const { change } = useFormSession();
  const { symbolFor } = useRecordTypes();
  const formationsById = useAreaData("formationsById");
  const type = useDraftType();
  const plotted = previewOf(
    useDraft((draft) => draft),
    type,
  );

  return (
    <View
      className={`grow items-center justify-evenly rounded-large border border-line px-3 pt-1 ${roseDp ? "" : "flex-row gap-4 pb-1"}`}
    >
      <CompassRose
        size={roseDp ?? SMALL_ROSE_DP}
        symbol={symbolFor(plotted)}
        color={symbolColorOf(plotted, formationsById)}
      />
      <View className={roseDp ? "items-center self-stretch" : "flex-1"}>
        <Text
          variant={roseDp ? "reading" : "title"}
          aria-live="polite"
          tone={plotted.dipAmount === undefined ? "muted" : "ink"}
        >
          {formatReading(plotted, "strike-dip") || "Not measured"}
        </Text>
        <Text variant="caption" tone="muted">
          strike / dip, from true north
        </Text>
        {type.kind === "bedding" && (
          <Switch
            label="Overturned"
            isOn={plotted.wayUp === "overturned"}
            disabled={!takesDetail(type, "wayUp", plotted)}
            onChange={(overturned) => change({ overturned })}
          />
        )}
      </View>
    </View>
  );
}
