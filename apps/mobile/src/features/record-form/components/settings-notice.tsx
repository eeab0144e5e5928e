import { openAppSettings } from "@outcrop/mobile/photos";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import type { PropsWithChildren } from "react";
import { useTask } from "../../../lib/use-task";

/** For what only the system's settings can put right. */
export function SettingsNotice({ text, children }: PropsWithChildren<{ readonly text: string }>) {
  const { run, error } = useTask();
  return (
    <>
      <Notice tone="caution" text={text}>
        <Button label="Open settings" variant="link" onPress={() => run(openAppSettings)} />
        {children}
      </Notice>
      <Notice tone="danger" text={error} />
    </>
  );
}
