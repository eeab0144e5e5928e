import { logError } from "@outcrop/mobile/errors";
import { Button } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { messageOf } from "../../lib/error-message";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => logError("Showing a screen", error), [error]);
  return (
    <EmptyState
      icon="alert-circle"
      title="This screen stopped working"
      advice={`Everything that you saved is safe. The cause was: ${messageOf(error)}`}
    >
      <Button label="Try again" variant="primary" onPress={retry} />
      {router.canGoBack() && <Button label="Back" onPress={router.back} />}
    </EmptyState>
  );
}
