import { countOf, NO_FORMATION } from "@outcrop/geology";
import { ROLE_LABELS } from "@outcrop/geology/retype";
import { RadioGroup, RadioRow } from "@outcrop/ui/radio";
import { Segments } from "@outcrop/ui/segments";
import { Swatch } from "@outcrop/ui/swatch";
import { ErrorText, Text } from "@outcrop/ui/text";
import { useState } from "react";
import { Paged } from "../../components/paged";
import { useAreaData } from "../../state/open-area-context";
import { formationChange, roleCountsOf } from "./corrections";
import { Question, type QuestionProps } from "./question";

export function SetFormationDialog(props: QuestionProps) {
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
