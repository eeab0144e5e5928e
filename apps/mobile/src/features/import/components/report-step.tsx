import { countOf, formatCount } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import { View } from "react-native";
import { Paged } from "../../../components/paged";
import type { ImportReport } from "../use-import-controller";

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

export function ReportStep({
  importedCount,
  skippedCount,
  newFormationCount,
  errors,
  warnings,
}: ImportReport) {
  const counts = [
    `${formatCount(importedCount)} imported`,
    `${formatCount(skippedCount)} skipped`,
    `${formatCount(errors.length)} with errors`,
  ];
  return (
    <Screen
      title="Import"
      onBack={router.back}
      footer={
        <Button
          label="Done"
          variant="primary"
          className="min-w-40 self-end"
          onPress={router.back}
        />
      }
    >
      <View role="status" className="flex-row flex-wrap gap-2">
        {counts.map((count) => (
          <View key={count} className="grow rounded-large bg-surface p-4">
            <Text variant="title">{count}</Text>
          </View>
        ))}
      </View>
      {newFormationCount > 0 && (
        <Text>{`${countOf(newFormationCount, "formation")} added to this area.`}</Text>
      )}
      <RowMessages title="Rows left out" messages={errors} />
      <RowMessages title="Worth a look" messages={warnings} />
    </Screen>
  );
}
