import { formatCount } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import { View } from "react-native";
import { Paged } from "../../../components/paged";
import type { LastImport } from "../../../state/last-import";
import type { ImportController } from "../use-import-controller";

function RowMessages({
  title,
  messages,
}: {
  readonly title: string;
  readonly messages: readonly string[];
}) {
  if (messages.length === 0) return null;
  return (
    <Section title={title}>
      <Paged items={messages} noun="rows">
        {(page) => (
          <RowGroup>
            {page.map((message, index) => (
              <Text key={index} selectable variant="small" className="px-4 py-3">
                {message}
              </Text>
            ))}
          </RowGroup>
        )}
      </Paged>
    </Section>
  );
}

export function countsOf({ importedCount, skippedCount, errorCount }: LastImport): string[] {
  return [
    `${formatCount(importedCount)} imported`,
    `${formatCount(skippedCount)} skipped`,
    `${formatCount(errorCount)} with errors`,
  ];
}

interface ReportStepProps {
  readonly report: LastImport;
  readonly controller: ImportController;
}

export function ReportStep({ report, controller: { task, undoImport } }: ReportStepProps) {
  return (
    <Screen
      title="Import"
      onBack={router.back}
      footer={
        <>
          <Notice tone="danger" text={task.error && `Not undone. ${task.error}`} />
          <Notice tone="accent" text={task.isBusy ? "Undoing the import…" : report.undone} />
          <View className="flex-row gap-2">
            <View className="flex-1">
              {undoImport && (
                <Button label="Undo import" disabled={task.isBusy} onPress={undoImport} />
              )}
            </View>
            <View className="flex-1">
              <Button label="Done" variant="primary" onPress={router.back} />
            </View>
          </View>
        </>
      }
    >
      <View className="gap-2">
        <Text variant="strong">{report.fileName}</Text>
        <View role="status" className="flex-row flex-wrap gap-2">
          {countsOf(report).map((count) => (
            <View key={count} className="grow rounded-large bg-surface p-4">
              <Text
                variant="title"
                tone={report.undone ? "muted" : "ink"}
                className={report.undone ? "line-through" : ""}
              >
                {count}
              </Text>
            </View>
          ))}
        </View>
        {report.remarks.map((remark) => (
          <Text key={remark}>{remark}</Text>
        ))}
      </View>
      <RowMessages title="Rows left out" messages={report.errors} />
      <RowMessages title="Worth a look" messages={report.warnings} />
    </Screen>
  );
}
