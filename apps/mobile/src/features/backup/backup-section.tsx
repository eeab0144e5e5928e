import { Button } from "@outcrop/ui/button";
import { Icon } from "@outcrop/ui/icon";
import { Notice } from "@outcrop/ui/notice";
import { Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { lastBackupText, notBackedUpText } from "./backup-wording";
import { LongProgress } from "./components/long-progress";
import { useBackupController } from "./use-backup-controller";

export function BackupSection() {
  const { summary, lastFolder, outcome, task, backUp, backUpElsewhere } = useBackupController();
  const warning = summary && notBackedUpText(summary);

  return (
    <Section title="Backup">
      <View className="gap-3 rounded-large bg-surface p-4">
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="shrink grow-[100] basis-72 flex-row items-center gap-3">
            <Icon name="hard-drive" tone="accent" size={22} />
            <View className="flex-1">
              <Text variant="strong">{summary ? lastBackupText(summary) : " "}</Text>
              <Text variant="small" tone="muted">
                The whole area with its types and photos, for Restore to bring back on any device.
              </Text>
              {warning !== undefined && (
                <Text variant="label" tone="caution">
                  {warning}
                </Text>
              )}
            </View>
          </View>
          <Button
            label="Back up"
            variant="primary"
            disabled={task.isBusy}
            onPress={backUp}
            className="min-w-32 grow"
          />
        </View>
        {lastFolder && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="small" tone="muted" className="shrink">
              {`Goes to ${lastFolder.name || "the same folder as last time"}`}
            </Text>
            <Button
              label="Use another folder"
              variant="link"
              disabled={task.isBusy}
              onPress={backUpElsewhere}
            />
          </View>
        )}
      </View>
      {task.progress && <LongProgress {...task.progress} onCancel={task.cancel} />}
      <Notice tone="accent" text={outcome?.done} />
      <Notice tone="caution" text={outcome?.missing} />
      <Notice tone="danger" text={task.error} />
    </Section>
  );
}
