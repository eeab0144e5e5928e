import { formatCount, isFiltering, NO_FILTER } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { FrostedPanel } from "@outcrop/ui/frosted-panel";
import { Icon, type IconName } from "@outcrop/ui/icon";
import { Text } from "@outcrop/ui/text";
import { useEffect, useState, type ReactNode } from "react";
import { FaultNotice } from "../../../components/fault-notice";
import { useTask } from "../../../lib/use-task";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { repository } from "../../../state/services";
import { useFormState } from "../../record-form/use-form";
import { useMapSession, useMapState } from "../use-map-session";

const TOAST_MS = 4000;

interface MessageProps {
  readonly icon: IconName;
  readonly text: string;
  /** Buttons. With none, touches go through to the map. */
  readonly children?: ReactNode;
}

function Message({ icon, text, children }: MessageProps) {
  return (
    <FrostedPanel
      pointerEvents={children ? "auto" : "none"}
      className={`max-w-full flex-row items-center gap-2 pl-4 ${children ? "pr-2" : "pr-4"}`}
    >
      <Icon name={icon} size={16} />
      <Text role="status" aria-live="polite" variant="label" className="shrink py-2">
        {text}
      </Text>
      {children}
    </FrostedPanel>
  );
}

function FilterMessage() {
  const { setFilter } = useOpenArea();
  const counts = `${formatCount(useAreaData("shown").length)} of ${formatCount(useAreaData("records").length)}`;
  if (!isFiltering(useAreaData("filter"))) return null;
  return (
    <Message icon="filter" text={counts}>
      <Button label="Clear" variant="link" onPress={() => setFilter(NO_FILTER)} />
    </Message>
  );
}

/** It has no time limit: a wrong tap in the sun may not be noticed at once. */
function UndoMessage() {
  const { undoDelete, forgetDeleted } = useMapSession();
  const { run, error } = useTask();
  const record = useMapState("undoable").at(-1);
  if (!record) return null;
  return (
    <Message icon="trash-2" text={error ?? `Deleted ${record.name}`}>
      <Button label="Undo" variant="link" onPress={() => run(() => undoDelete(record))} />
      <IconButton label="Dismiss" icon="x" tone="muted" onPress={forgetDeleted} />
    </Message>
  );
}

function Toast() {
  const { store } = useMapSession();
  const toast = useMapState("toast");
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => store.setState({ toast: undefined }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);
  return toast ? <Message icon="info" text={toast.text} /> : null;
}

export interface MapMessagesProps {
  readonly isOffline: boolean;
  readonly isThinned: boolean;
}

export function MapMessages({ isOffline, isThinned }: MapMessagesProps) {
  const { area } = useOpenArea();
  const { form } = useMapSession();
  const [faults] = useState(() => repository.faults().filter(({ path }) => path.includes(area.id)));
  return (
    <>
      {useFormState("isPlacing") && (
        <Message icon="map-pin" text="Long-press the map where the record belongs">
          <Button
            label="Back to form"
            variant="link"
            onPress={() => form.store.setState({ isPlacing: false })}
          />
        </Message>
      )}
      <FaultNotice faults={faults} />
      <FilterMessage />
      <UndoMessage />
      {isOffline && <Message icon="wifi-off" text="Offline – showing cached map" />}
      {isThinned && <Message icon="zoom-in" text="Zoom in to see all" />}
      <Toast />
    </>
  );
}
