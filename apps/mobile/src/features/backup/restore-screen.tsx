import { countOf, formatDayAndTime } from "@outcrop/geology";
import type { FoundBackup } from "@outcrop/mobile/backup";
import { Button } from "@outcrop/ui/button";
import { Icon } from "@outcrop/ui/icon";
import { Notice } from "@outcrop/ui/notice";
import { Row, RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { Redirect, router } from "expo-router";
import { contentsText, formatMoment, restoreNotes } from "./backup-wording";
import { LongProgress } from "./components/long-progress";
import { MissingPhotosNotice } from "./components/missing-photos-notice";
import { SummaryCard } from "./components/summary-card";
import { openMergeScreen, usePicked } from "./picked-backups";
import { useRestoreController } from "./use-restore-controller";

function labelOf({ areaLabel, time }: FoundBackup): string {
  return time.observedAt === undefined ? areaLabel : `${formatDayAndTime(time)} · ${areaLabel}`;
}

function RestorePreview({ found }: { readonly found: readonly FoundBackup[] }) {
  const { chosen, plan, refusals, areas, task, choose, restore } = useRestoreController(found);

  return (
    <Screen
      title="Restore"
      onBack={router.back}
      footer={
        <>
          <Notice tone="danger" text={task.error} />
          {task.progress ? (
            <LongProgress {...task.progress} onCancel={task.cancel} />
          ) : (
            <Button
              label="Restore area"
              variant="primary"
              disabled={!plan}
              onPress={() => plan && restore(plan)}
            />
          )}
        </>
      }
    >
      {found.length > 1 && (
        <Select
          label={`${countOf(found.length, "backup")}, newest first`}
          options={found.map((value) => ({ value, label: labelOf(value) }))}
          value={chosen}
          onChange={choose}
        />
      )}
      {refusals.length > 0 && (
        <Notice
          tone="danger"
          text={refusals.join("\n") + (plan ? " An older backup is shown in its place." : "")}
        />
      )}
      {!plan && !task.isBusy && chosen && (
        <Text tone="muted">Nothing was changed. Go back to pick again, or use another backup.</Text>
      )}
      {plan && (
        <>
          <SummaryCard
            title={plan.backup.notebook.area.name}
            subtitle={`Backed up ${formatMoment(plan.backup.notebook.backedUpAt)}`}
            lines={[contentsText(plan), ...restoreNotes(plan)]}
          />
          <MissingPhotosNotice backup={plan.backup} />
        </>
      )}
      {plan && areas.length > 0 && !task.isBusy && (
        <Section title="Or add it to an area that you have">
          <RowGroup>
            {areas.map(({ id, name, recordCount }) => (
              <Row
                key={id}
                title={`Merge into ${name}`}
                detail={`${countOf(recordCount, "record")}. You see the differences first.`}
                picture={<Icon name="git-merge" tone="accent" size={22} />}
                onPress={() => openMergeScreen(plan.backup, id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

export function RestoreScreen() {
  const found = usePicked("toRestore");
  return found ? <RestorePreview found={found} /> : <Redirect href="/" />;
}
