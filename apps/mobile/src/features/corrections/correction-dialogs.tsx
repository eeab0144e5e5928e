import {
  countOf,
  formatReading,
  isWithin,
  NO_FORMATION,
  parseTypedNumber,
  roundToTenth,
  turnedBy,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { ROLE_LABELS } from "@outcrop/geology/retype";
import { Notice } from "@outcrop/ui/notice";
import { RadioGroup, RadioRow } from "@outcrop/ui/radio";
import { Select } from "@outcrop/ui/select";
import { Swatch } from "@outcrop/ui/swatch";
import { ErrorText, Text } from "@outcrop/ui/text";
import { SIGNED_NUMBER_KEYBOARD, TextBox } from "@outcrop/ui/text-box";
import { useState, type ComponentProps } from "react";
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
  const [formation, setFormation] = useState<typeof NO_FORMATION>();
  const options = [...useAreaData("formations"), NO_FORMATION].map((value) => ({
    value,
    label: value.name,
    picture: <Swatch color={value.colorHex} />,
  }));

  return (
    <Question
      {...props}
      verb="Set the formation of"
      correction={role && formation && (() => formationChange(records, role, formation))}
    >
      {({ showsProblems }) => (
        <>
          <Select label="Formation" options={options} value={formation} onChange={setFormation} />
          <ErrorText>{showsProblems && !formation ? "Choose a formation" : undefined}</ErrorText>
          {roleCounts.length > 1 && (
            <RadioGroup label="Set it as" value={role} onChange={setRole}>
              {roleCounts.map(([each, count]) => (
                <RadioRow
                  key={each}
                  value={each}
                  label={`As the ${ROLE_LABELS[each].toLowerCase()}`}
                  detail={`Applies to ${countOf(count, "record")}`}
                />
              ))}
            </RadioGroup>
          )}
        </>
      )}
    </Question>
  );
}

export function SetTypeDialog(props: CorrectionDialogProps) {
  const { types, typeOf } = useRecordTypes();
  const formations = useAreaData("formationsById");
  const [type, setType] = useState<RecordType>();
  const options = types.map((value) => ({
    value,
    label: value.name,
    picture: <TypeSymbol typeId={value.id} />,
  }));

  return (
    <Question
      {...props}
      verb="Set the type of"
      correction={type && (() => typeChange(props.records, type, typeOf, formations))}
    >
      {({ showsProblems }) => (
        <>
          <Select label="Type" options={options} value={type} onChange={setType} />
          <ErrorText>{showsProblems && !type ? "Choose a type" : undefined}</ErrorText>
          <Text variant="small" tone="muted">
            A value that has no place in the new type goes into the notes, under its old label.
          </Text>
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
