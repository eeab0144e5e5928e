import type { OutcropRecord } from "@outcrop/geology";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { View } from "react-native";
import { ToolButton } from "../../components/tool-button";
import { useTask } from "../../lib/use-task";
import { deletion, type CorrectionRequest, type OnCorrect } from "./corrections";

const TOOLS = [
  { label: "Set formation", icon: "layers", tool: "formation" },
  { label: "Set type", icon: "tag", tool: "type" },
  { label: "Turn", icon: "rotate-cw", tool: "turn" },
] as const;

interface CorrectionBarProps {
  readonly records: readonly OutcropRecord[];
  readonly onAsk: (request: CorrectionRequest) => void;
  readonly onCorrect: OnCorrect;
}

export function CorrectionBar({ records, onAsk, onCorrect }: CorrectionBarProps) {
  const { run, cancel, progress, error } = useTask();
  const disabled = records.length === 0;

  return (
    <View className="gap-1 px-2 py-1">
      <Notice tone="danger" text={error && `Nothing was deleted. ${error}`} />
      {progress ? (
        <View className="min-h-14 justify-center px-2">
          <Progress {...progress} onCancel={cancel} />
        </View>
      ) : (
        <View className="min-h-14 flex-row">
          {TOOLS.map(({ tool, label, icon }) => (
            <ToolButton
              key={tool}
              label={label}
              icon={icon}
              disabled={disabled}
              onPress={() => onAsk({ tool, records })}
            />
          ))}
          <ToolButton
            label="Delete"
            icon="trash-2"
            tone="danger"
            disabled={disabled}
            onPress={() =>
              run((stage) => onCorrect(deletion(records), stage("Deleting the records")))
            }
          />
        </View>
      )}
    </View>
  );
}
