import type { FileFault } from "@outcrop/mobile/storage";
import { IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { useState } from "react";
import { faultReportOf } from "../lib/fault-report";

export function FaultNotice({ faults }: { readonly faults: readonly FileFault[] }) {
  const [dismissed, setDismissed] = useState<string>();
  const report = faultReportOf(faults);
  return (
    <Notice tone="danger" text={report === dismissed ? undefined : report}>
      <IconButton label="Dismiss" icon="x" tone="danger" onPress={() => setDismissed(report)} />
    </Notice>
  );
}
