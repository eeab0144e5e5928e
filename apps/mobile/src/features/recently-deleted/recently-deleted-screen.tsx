import {
  countOf,
  formatDay,
  formationPhraseOf,
  formatReading,
  observedTimeOf,
  typeNameOf,
  type Notation,
} from "@outcrop/geology";
import { DAYS_KEPT, type DeletedRecord } from "@outcrop/mobile/storage";
import { Button } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Notice } from "@outcrop/ui/notice";
import { Row, RowGroup } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Paged } from "../../components/paged";
import { TaskDialog } from "../../components/task-dialog";
import { useSettings } from "../../state/settings";
import { useRecentlyDeletedController } from "./use-recently-deleted-controller";

const RULE = `A deleted record stays here with its photos for at least ${DAYS_KEPT} days.`;

function detailOf({ record, type, formations, deletedAt }: DeletedRecord, notation: Notation) {
  const formationsById = new Map(formations.map((formation) => [formation.id, formation]));
  return [
    `Deleted ${formatDay(observedTimeOf(new Date(deletedAt)))}`,
    `${typeNameOf(type, record)} ${formatReading(record, notation)}`.trim(),
    record.photos?.length && countOf(record.photos.length, "photo"),
    formationPhraseOf(record, formationsById),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function RecentlyDeletedScreen() {
  const { deleted, report, error, isRestoring, restore, erase } = useRecentlyDeletedController();
  const { notation } = useSettings();
  const [isAsking, setIsAsking] = useState(false);
  const hasAny = deleted !== undefined && deleted.length > 0;

  return (
    <Screen
      title="Recently deleted"
      onBack={router.back}
      footer={
        (hasAny || report || error) && (
          <>
            <Notice tone="danger" text={error} />
            <Notice tone="accent" text={isRestoring ? "Restoring…" : report} />
            {hasAny && (
              <View className="flex-row gap-2">
                <Button
                  label="Delete all"
                  tone="danger"
                  className="flex-1"
                  onPress={() => setIsAsking(true)}
                />
                <Button
                  label="Restore all"
                  variant="primary"
                  className="flex-1"
                  onPress={() => restore(deleted)}
                />
              </View>
            )}
          </>
        )
      }
    >
      {deleted?.length === 0 && (
        <EmptyState icon="trash-2" title="No deleted records" advice={RULE} />
      )}
      {hasAny && (
        <>
          <Text tone="muted">{RULE}</Text>
          <Paged items={deleted} noun="records">
            {(page) => (
              <RowGroup>
                {page.map((each) => (
                  <Row
                    key={each.record.id}
                    title={each.record.name}
                    detail={detailOf(each, notation)}
                  >
                    <Button
                      label="Restore"
                      aria-label={`Restore ${each.record.name}`}
                      variant="link"
                      onPress={() => restore([each])}
                    />
                  </Row>
                ))}
              </RowGroup>
            )}
          </Paged>
        </>
      )}
      {isAsking && deleted && (
        <TaskDialog
          title={`Delete ${countOf(deleted.length, "record")} for good?`}
          actionLabel="Delete"
          isDestructive
          action={() => erase(deleted)}
          onClose={() => setIsAsking(false)}
        >
          {() => <Text>Any photos go too. This cannot be undone.</Text>}
        </TaskDialog>
      )}
    </Screen>
  );
}
