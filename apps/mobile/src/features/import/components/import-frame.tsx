import { countOf } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { Row, RowGroup } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ImportController } from "../use-import-controller";
import { PreviewTable } from "./preview-table";

const KINDS = [
  { value: "records", label: "Records" },
  { value: "formations", label: "Formations" },
] as const;

interface ImportFrameProps {
  readonly controller: ImportController;
  /** What the user has yet to settle. */
  readonly question?: string;
  /** The controls that settle such things. */
  readonly questions?: ReactNode;
  /** What the import would give. */
  readonly summary?: string;
  readonly leftOut?: string;
  /** Set while a long file's rows are being read for the preview. */
  readonly fractionRead?: number;
  readonly actionLabel: string;
  /** Absent until the action is ready. */
  readonly onAction: (() => unknown) | undefined;
  readonly children: ReactNode;
}

export function ImportFrame({
  controller,
  question,
  questions,
  summary,
  leftOut,
  fractionRead,
  actionLabel,
  onAction,
  children,
}: ImportFrameProps) {
  const { task, kind, chooseKind, file, chooseFile, chooseHeader, closeFile } = controller;
  const progress = task.progress
    ? { ...task.progress, onCancel: task.cancel }
    : fractionRead !== undefined && {
        label: "Checking the rows",
        fraction: fractionRead,
        onCancel: closeFile,
      };
  return (
    <Screen
      title="Import"
      onBack={router.back}
      footer={
        <>
          <Notice tone="danger" text={task.error && `${task.error} Nothing was changed.`} />
          {question ? (
            <Notice tone="caution" text={question} />
          ) : (
            <Notice tone="accent" text={summary} />
          )}
          {leftOut !== undefined && (
            <Text variant="small" tone="muted" numberOfLines={3} className="px-3">
              {leftOut}
            </Text>
          )}
          {progress ? (
            <Progress {...progress} />
          ) : (
            <Button
              label={actionLabel}
              variant="primary"
              disabled={question !== undefined || !onAction}
              onPress={() => onAction?.()}
            />
          )}
        </>
      }
    >
      <View className="gap-2">
        <Segments label="What the file holds" options={KINDS} value={kind} onChange={chooseKind} />
        {file && (
          <RowGroup>
            <Row title={file.name} detail={countOf(file.table.rows.length, "row")}>
              <Button label="Choose file" variant="link" onPress={chooseFile} />
            </Row>
          </RowGroup>
        )}
      </View>
      {questions}
      {file && <PreviewTable table={file.table} onChooseHeader={chooseHeader} />}
      {children}
    </Screen>
  );
}
