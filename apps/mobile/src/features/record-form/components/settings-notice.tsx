import { openAppSettings } from "@outcrop/mobile/photos";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { useTask } from "../../../lib/use-task";

/** For what only the system's settings can put right. */
export function SettingsNotice({ text }: { readonly text: string }) {
  const { run, error } = useTask();
  return (
    <>
      <Notice tone="caution" text={text}>
        <Button label="Open settings" variant="link" onPress={() => run(openAppSettings)} />
      </Notice>
      <Notice tone="danger" text={error} />
    </>
  );
}
