import { countOf } from "@outcrop/geology";
import type { Backup } from "@outcrop/mobile/backup";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Waiting } from "@outcrop/ui/progress";
import { Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { Redirect, router } from "expo-router";
import { mergeCounts, MergeDifferences } from "../../components/merge-differences";
import { useOpenArea } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { formatMoment, mergeNotes } from "./backup-wording";
import { LongProgress } from "./components/long-progress";
import { MissingPhotosNotice } from "./components/missing-photos-notice";
import { SummaryCard } from "./components/summary-card";
import { usePicked } from "./picked-backups";
import { useMergeController } from "./use-merge-controller";

const CHOICES = [
  { value: "mine", label: "Keep mine" },
  { value: "theirs", label: "Take theirs" },
  { value: "both", label: "Keep both" },
] as const;

function MergeReview({ backup }: { readonly backup: Backup }) {
  const { questions, matchOf, match, preview, previewError, task, merge, ...choices } =
    useMergeController(backup);
  const myTypes = useRecordTypes().types.map(({ id, name }) => ({ value: id, label: name }));
  const myName = useOpenArea().area.name;
  const differing = preview?.comparison.differing ?? [];
  const { area, backedUpAt } = backup.notebook;

  return (
    <Screen
      title="Merge a backup"
      onBack={router.back}
      footer={
        <>
          <Notice tone="danger" text={task.error ?? previewError} />
          {task.progress ? (
            <LongProgress {...task.progress} onCancel={task.cancel} />
          ) : (
            <Button
              label="Merge"
              variant="primary"
              disabled={!preview}
              onPress={() => preview && merge(preview)}
            />
          )}
        </>
      }
    >
      {questions.length > 0 && (
        <Section title="Match their types">
          <Text variant="small" tone="muted">
            These differ from yours, or there is no room for them. Choose which of your types each
            becomes. A value with no place there goes into the notes, under its label.
          </Text>
          {questions.map((question) => (
            <Select
              key={question.type.id}
              label={`Their ${question.type.name}, ${countOf(question.recordCount, "record")}`}
              options={myTypes}
              value={matchOf(question)}
              onChange={(myTypeId) => match(question, myTypeId)}
            />
          ))}
        </Section>
      )}
      {!preview && !previewError && questions.every(matchOf) && (
        <Waiting label="Comparing the records" />
      )}
      {preview && (
        <SummaryCard
          title={mergeCounts(preview.comparison)}
          subtitle={`From ${area.name}, backed up ${formatMoment(backedUpAt)}, into ${myName}. Nothing is deleted.`}
          lines={mergeNotes(preview)}
        />
      )}
      <MissingPhotosNotice backup={backup} />
      {preview && differing.length > 0 && (
        <Section
          title={
            differing.length > 1 ? "For all that differ, or for each below" : "The one that differs"
          }
        >
          <Segments
            label="All that differ"
            options={CHOICES}
            value={choices.choiceForAll}
            onChange={choices.chooseForAll}
          />
          <MergeDifferences pairs={differing} types={preview.types} formations={preview.formations}>
            {(pair) =>
              differing.length > 1 && (
                <Segments
                  label={pair.mine.name}
                  options={CHOICES}
                  value={choices.choiceOf(pair)}
                  onChange={(choice) => choices.choose(pair, choice)}
                />
              )
            }
          </MergeDifferences>
        </Section>
      )}
    </Screen>
  );
}

export function MergeScreen() {
  const backup = usePicked("toMerge");
  return backup ? <MergeReview backup={backup} /> : <Redirect href="/" />;
}
