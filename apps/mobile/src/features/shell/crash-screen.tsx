import { Button } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { router, type ErrorBoundaryProps } from "expo-router";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <EmptyState
      icon="alert-circle"
      title="This screen stopped working"
      advice={`Everything that you saved is safe. The cause was: ${error.message}`}
    >
      <Button label="Try again" variant="primary" onPress={retry} />
      {router.canGoBack() && <Button label="Back" onPress={router.back} />}
    </EmptyState>
  );
}
