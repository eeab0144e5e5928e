import { Button } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { router } from "expo-router";

export function NotFoundScreen({
  reason = "There is no screen at this address.",
}: {
  readonly reason?: string;
}) {
  return (
    <EmptyState icon="compass" title="Nothing to open" advice={reason}>
      <Button label="Go to Mapping Areas" variant="primary" onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
}
