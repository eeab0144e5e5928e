import {
  countOf,
  formatReading,
  isWithin,
  NO_FORMATION,
  parseTypedNumber,
  roundToTenth,
  turnedBy,
  type OutcropRecord,
} from "@outcrop/geology";
import { ROLE_LABELS } from "@outcrop/geology/retype";
import { Notice } from "@outcrop/ui/notice";
import { RadioGroup, RadioRow } from "@outcrop/ui/radio";
import { Segments } from "@outcrop/ui/segments";
import { Swatch } from "@outcrop/ui/swatch";
import { ErrorText, Text } from "@outcrop/ui/text";
import { SIGNED_NUMBER_KEYBOARD, TextBox } from "@outcrop/ui/text-box";
import { useState, type ComponentProps } from "react";
import { Paged } from "../../components/paged";
import { TaskDialog } from "../../components/task-dialog";
import { TypeSymbol } from "../../components/type-symbol";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { useSettings } from "../../state/settings";
import { formationChange, roleCountsOf, turn, typeChange, type Correction } from "./corrections";

interface CorrectionDialogProps {
  readonly records: readonly OutcropRecord[];
  readonly onAnswer: (correction: Correction) => void;
  readonly onClose: () => void;
}

interface QuestionProps
  extends CorrectionDialogProps, Pick<ComponentProps<typeof TaskDialog>, "children"> {
  /** The title, before the count of records. */
  readonly verb: string;
  /** Absent until the inputs are right. */
  readonly correction?: () => Correction;
}

function Question({ records, onAnswer, onClose, verb, correction, children }: QuestionProps) {
  return (
    <TaskDialog
      title={`${verb} ${countOf(records.length, "record")}`}
      actionLabel="Apply"
      hasProblems={!correction}
      action={async () => correction && onAnswer(correction())}
      onClose={onClose}
    >
      {children}
    </TaskDialog>
  );
}

export function SetFormationDialog(props: CorrectionDialogProps) {
  const { records } = props;
  const roleCounts = roleCountsOf(records);
  const [role, setRole] = useState(roleCounts[0]?.[0]);
  const [formationId, setFormationId] = useState<string>();
  const formations = [NO_FORMATION, ...useAreaData("formations")];
  const formation = formations.find(({ id }) => id === formationId);

  return (
    <Question
      {...props}
      verb="Set the formation of"
      correction={role && formation && (() => formationChange(records, role, formation))}
    >
      {({ showsProblems }) => (
        <>
          {roleCounts.length > 1 && (
            <>
              <Segments
                label="Which formation"
                options={roleCounts.map(([value]) => ({ value, label: ROLE_LABELS[value] }))}
                value={role}
                onChange={setRole}
              />
              <Text variant="small" tone="muted">
                {`It applies to ${countOf(roleCounts.find(([each]) => each === role)?.[1] ?? 0, "record")}.`}
              </Text>
            </>
          )}
          <ErrorText>{showsProblems && !formation ? "Choose a formation" : undefined}</ErrorText>
          <Paged items={formations} noun="choices">
            {(page) => (
              <RadioGroup
                label="Formation"
                value={formationId}
                onChange={setFormationId}
                className="-mx-4"
              >
                {page.map(({ id, name, colorHex }) => (
                  <RadioRow
                    key={id}
                    value={id}
                    label={name}
                    picture={<Swatch color={colorHex} />}
                  />
                ))}
              </RadioGroup>
            )}
          </Paged>
        </>
      )}
    </Question>
  );
}

export function SetTypeDialog(props: CorrectionDialogProps) {
  const { types, typeOf } = useRecordTypes();
  const formations = useAreaData("formationsById");
  const [typeId, setTypeId] = useState<string>();

  return (
    <Question
      {...props}
      verb="Set the type of"
      correction={
        typeId ? () => typeChange(props.records, typeOf(typeId), typeOf, formations) : undefined
      }
    >
      {({ showsProblems }) => (
        <>
          <Text variant="small" tone="muted">
            A value that has no place in the new type goes into the notes, under its old label.
          </Text>
          <ErrorText>{showsProblems && !typeId ? "Choose a type" : undefined}</ErrorText>
          <RadioGroup label="Type" value={typeId} onChange={setTypeId} className="-mx-4">
            {types.map(({ id, name }) => (
              <RadioRow key={id} value={id} label={name} picture={<TypeSymbol typeId={id} />} />
            ))}
          </RadioGroup>
        </>
      )}
    </Question>
  );
}

export function TurnDialog(props: CorrectionDialogProps) {
  const { records } = props;
  const { notation } = useSettings();
  const [typed, setTyped] = useState("");
  const angleDeg = roundToTenth(parseTypedNumber(typed) ?? NaN);
  const isValid = isWithin(angleDeg, -360, 360);
  const readingAfter = (record: OutcropRecord, byDeg: number) =>
    formatReading(turnedBy(record, byDeg), notation);
  const example = records.findLast(
    (record) => readingAfter(record, 90) !== readingAfter(record, 0),
  );
  const correctedCount = records.filter(({ declinationDeg }) => declinationDeg).length;

  return (
    <Question
      {...props}
      verb="Turn"
      correction={isValid ? () => turn(records, angleDeg) : undefined}
    >
      {({ showsProblems, submit }) => (
        <>
          <TextBox
            autoFocus
            label="Degrees clockwise"
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            error={showsProblems && !isValid ? "Degrees must be −360 to 360" : undefined}
          />
          <Text variant="small" tone="muted">
            Dip directions and trends turn; rake and sense stay. For a declination, east is positive
            and west negative.
          </Text>
          {example && (
            <Text variant="strong">
              {`${example.name}: ${readingAfter(example, 0)} becomes ${isValid ? readingAfter(example, angleDeg) : "…"}`}
            </Text>
          )}
          {correctedCount > 0 && (
            <Notice
              tone="caution"
              text={`Among these, ${countOf(correctedCount, "record")} already had the declination added.`}
            />
          )}
        </>
      )}
    </Question>
  );
}
