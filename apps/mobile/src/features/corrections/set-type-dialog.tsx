import { RadioGroup, RadioRow } from "@outcrop/ui/radio";
import { ErrorText, Text } from "@outcrop/ui/text";
import { useState } from "react";
import { TypeSymbol } from "../../components/type-symbol";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { typeChange } from "./corrections";
import { Question, type QuestionProps } from "./question";

export function SetTypeDialog(props: QuestionProps) {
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
