import { countOf } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { Row, RowGroup } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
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
  readonly actionLabel: string;
  readonly onAction: () => void;
  readonly children: ReactNode;
}

export function ImportFrame({
  controller,
  question,
  actionLabel,
  onAction,
  children,
}: ImportFrameProps) {
  const { task, kind, setKind, file, chooseFile } = controller;
  return (
    <Screen
      title="Import"
      onBack={router.back}
      footer={
        <>
          <Notice tone="danger" text={task.error && `${task.error} Nothing was changed.`} />
          <Notice tone="caution" text={question} />
          {task.progress ? (
            <Progress {...task.progress} onCancel={task.cancel} />
          ) : (
            <Button
              label={actionLabel}
              variant="primary"
              disabled={question !== undefined}
              onPress={onAction}
            />
          )}
        </>
      }
    >
      <View className="gap-2">
        <Segments label="What the file holds" options={KINDS} value={kind} onChange={setKind} />
        {file && (
          <RowGroup>
            <Row title={file.name} detail={countOf(file.sheet.rows.length, "row")}>
              <Button label="Choose file" variant="link" onPress={chooseFile} />
            </Row>
          </RowGroup>
        )}
      </View>
      {file && <PreviewTable sheet={file.sheet} />}
      {children}
    </Screen>
  );
}
