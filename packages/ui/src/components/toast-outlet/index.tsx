import { createContext, use, useEffect, useId, useState } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";
import { Banner } from "../banner";
import { Button, IconButton } from "../button";
import {
  dismissToasts,
  removeToast,
  toastStore,
  type ShownToast,
  type ToastAction,
} from "../toast";

function PassingToast({ toast }: { readonly toast: ShownToast }) {
  useEffect(() => {
    const timer = setTimeout(() => removeToast(toast), toast.endMs - performance.now());
    return () => clearTimeout(timer);
  }, [toast]);
  return <Banner icon={toast.icon ?? "info"} text={toast.text} />;
}

function ActionToast({
  toast,
  action,
}: {
  readonly toast: ShownToast;
  readonly action: ToastAction;
}) {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function run(): Promise<void> {
    setIsRunning(true);
    try {
      await action.run();
      removeToast(toast);
    } catch (error) {
      setFailure(error instanceof Error ? error.message : String(error));
      setIsRunning(false);
    }
  }

  return (
    <Banner icon={failure ? "alert-circle" : (toast.icon ?? "info")} text={failure ?? toast.text}>
      <Button label={action.label} variant="link" disabled={isRunning} onPress={run} />
      <IconButton
        label="Dismiss"
        icon="x"
        tone="muted"
        onPress={() => (toast.topic ? dismissToasts(toast.topic) : removeToast(toast))}
      />
    </Banner>
  );
}

/** False on a screen that stays mounted under another. */
export const IsInFrontContext = createContext(true);

/** A page that covers the map has an outlet of its own, so the newest is the one in sight. */
const outletIds = createStore<readonly string[]>(() => []);

function useIsNewestOutlet(): boolean {
  const id = useId();
  const isInFront = use(IsInFrontContext);
  useEffect(() => {
    if (!isInFront) return;
    outletIds.setState((ids) => [...ids, id], true);
    return () => outletIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, isInFront]);
  return useStore(outletIds, (ids) => ids.at(-1) === id);
}

interface ToastOutletProps {
  /** Takes no room, and shows the toasts over whatever is above it. */
  readonly isFloating?: boolean;
}

/** Where a screen shows toasts, so that they cover none of its main controls. */
export function ToastOutlet({ isFloating }: ToastOutletProps) {
  const toasts = useStore(toastStore);
  if (!useIsNewestOutlet() || toasts.length === 0) return null;
  const lasting = toasts.findLast(({ action }) => action);
  const passing = toasts.find(({ action }) => !action);
  const shown = (
    <>
      {lasting?.action && <ActionToast key={lasting.id} toast={lasting} action={lasting.action} />}
      {passing && <PassingToast key={passing.id} toast={passing} />}
    </>
  );
  if (!isFloating) return shown;
  return (
    <View pointerEvents="box-none" className="z-10 h-0">
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 bottom-3 flex-col-reverse items-center gap-2"
      >
        {shown}
      </View>
    </View>
  );
}
