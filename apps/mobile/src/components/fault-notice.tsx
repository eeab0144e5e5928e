import type { FileFault } from "@outcrop/mobile/storage";
import { Button, IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { useState } from "react";
import { View } from "react-native";
import { faultReportOf } from "../lib/fault-report";
import { useTask } from "../lib/use-task";
import { acceptDamage } from "../state/areas";

export function FaultNotice({ faults }: { readonly faults: readonly FileFault[] }) {
  const [dismissed, setDismissed] = useState<string>();
  const task = useTask();
  const report = faultReportOf(faults);
  const dismiss = () => setDismissed(report);
  if (report === undefined || report === dismissed) return null;
  return (
    <Notice tone="danger" text={task.error ?? report}>
      <IconButton label="Dismiss" icon="x" tone="danger" onPress={dismiss} />
      {faults.every(({ kind }) => kind === "damaged") && (
        <View className="basis-full items-end">
          <Button
            label={task.isBusy ? "Saving…" : "Don't show again"}
            variant="link"
            tone="danger"
            onPress={() => task.run(() => acceptDamage(faults).then(dismiss))}
          />
        </View>
      )}
    </Notice>
  );
}
