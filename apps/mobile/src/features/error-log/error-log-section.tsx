import { countOf, formatDayAndTime, observedTimeOf } from "@outcrop/geology";
import { clearErrorLog, errorLog, type LoggedError } from "@outcrop/mobile/errors";
import { exportFiles } from "@outcrop/mobile/sharing";
import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Notice } from "@outcrop/ui/notice";
import { Row, RowGroup, Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import Constants from "expo-constants";
import { useState } from "react";
import { Platform, View } from "react-native";
import { useStore } from "zustand";
import { useTask } from "../../lib/use-task";

function titleOf({ doing, count }: LoggedError): string {
  return count > 1 ? `${doing} (${countOf(count, "time")})` : doing;
}

function timeOf({ at }: LoggedError): string {
  return formatDayAndTime(observedTimeOf(new Date(at)));
}

function share(errors: readonly LoggedError[]) {
  const heading = `${Constants.expoConfig?.name} ${Constants.expoConfig?.version} on ${Platform.OS}`;
  const paragraphs = errors.map((error) => `${error.at} ${titleOf(error)}\n${error.message}`);
  const text = `${[heading, ...paragraphs].join("\n\n")}\n`;
  return exportFiles({ files: [{ name: "error-log.txt", mimeType: "text/plain", text }] });
}

interface LogDialogProps {
  readonly errors: readonly LoggedError[];
  readonly onClose: () => void;
}

function LogDialog({ errors, onClose }: LogDialogProps) {
  const task = useTask();
  function clear(): void {
    clearErrorLog();
    onClose();
  }
  return (
    <Dialog
      title="Error log"
      onClose={onClose}
      actions={
        <>
          <Button label="Clear log" variant="link" onPress={clear} />
          <Button label="Close" onPress={onClose} />
          <Button label="Share" variant="primary" onPress={() => task.run(() => share(errors))} />
        </>
      }
    >
      <Notice tone="danger" text={task.error} />
      <Text variant="small" tone="muted">
        It stays on this device unless you share it.
      </Text>
      {errors.map((error, index) => (
        <View key={index} className="border-t border-line pt-3">
          <Text variant="strong">{titleOf(error)}</Text>
          <Text variant="small">{error.message}</Text>
          <Text variant="small" tone="muted">
            {timeOf(error)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

export function ErrorLogSection() {
  const { errors } = useStore(errorLog);
  const [isOpen, setIsOpen] = useState(false);
  const [latest] = errors;
  return (
    <Section title="Troubleshooting">
      <RowGroup>
        <Row
          title="Error log"
          detail={
            latest
              ? `${countOf(errors.length, "error")}, the latest on ${timeOf(latest)}`
              : "No errors so far"
          }
        >
          <Button
            label="Show log"
            variant="link"
            disabled={!latest}
            onPress={() => setIsOpen(true)}
          />
        </Row>
      </RowGroup>
      {isOpen && <LogDialog errors={errors} onClose={() => setIsOpen(false)} />}
    </Section>
  );
}
