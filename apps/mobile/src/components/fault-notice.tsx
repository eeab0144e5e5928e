import { countOf } from "@outcrop/geology";
import type { FileFault } from "@outcrop/mobile/storage";
import { IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { useState } from "react";

function reportOf(faults: readonly FileFault[]): string | undefined {
  if (faults.some(({ kind }) => kind === "newer")) {
    return "Part of the notebook was saved by a newer version of the app. It cannot be shown or changed until you update.";
  }
  const [first] = faults;
  if (!first) return undefined;
  return `${countOf(faults.length, "file")} could not be read, so something may be missing. The rest is open, and nothing was overwritten. See ${first.path}`;
}

export function FaultNotice({ faults }: { readonly faults: readonly FileFault[] }) {
  const [dismissed, setDismissed] = useState<string>();
  const report = reportOf(faults);
  return (
    <Notice tone="danger" text={report === dismissed ? undefined : report}>
      <IconButton label="Dismiss" icon="x" tone="danger" onPress={() => setDismissed(report)} />
    </Notice>
  );
}
