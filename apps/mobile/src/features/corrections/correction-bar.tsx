import type { OnProgress, OutcropRecord } from "@outcrop/geology";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { useState } from "react";
import { View } from "react-native";
import { ToolButton } from "../../components/tool-button";
import { useTask } from "../../lib/use-task";
import { SetFormationDialog, SetTypeDialog, TurnDialog } from "./correction-dialogs";
import { deletion, type Correction } from "./corrections";

const TOOLS = [
  { label: "Set formation", icon: "layers", Question: SetFormationDialog },
  { label: "Set type", icon: "tag", Question: SetTypeDialog },
  { label: "Turn", icon: "rotate-cw", Question: TurnDialog },
] as const;

interface CorrectionBarProps {
  readonly records: readonly OutcropRecord[];
  readonly onCorrect: (correction: Correction, onProgress: OnProgress) => Promise<void>;
}

export function CorrectionBar({ records, onCorrect }: CorrectionBarProps) {
  const [asking, setAsking] = useState<(typeof TOOLS)[number]>();
  const { run, cancel, progress, error } = useTask();
  const disabled = records.length === 0;
  const correct = (correction: Correction) =>
    void run((stage) => onCorrect(correction, stage("Changing the records")));

  return (
    <View className="gap-1 px-2 py-1">
      <Notice tone="danger" text={error && `Nothing was changed. ${error}`} />
      {progress ? (
        <View className="min-h-14 justify-center px-2">
          <Progress {...progress} onCancel={cancel} />
        </View>
      ) : (
        <View className="min-h-14 flex-row">
          {TOOLS.map((tool) => (
            <ToolButton
              key={tool.label}
              label={tool.label}
              icon={tool.icon}
              disabled={disabled}
              onPress={() => setAsking(tool)}
            />
          ))}
          <ToolButton
            label="Delete"
            icon="trash-2"
            tone="danger"
            disabled={disabled}
            onPress={() => correct(deletion(records))}
          />
        </View>
      )}
      {asking && (
        <asking.Question
          records={records}
          onAnswer={correct}
          onClose={() => setAsking(undefined)}
        />
      )}
    </View>
  );
}
