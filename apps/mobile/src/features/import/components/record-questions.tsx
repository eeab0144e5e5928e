import type { RecordChoices, RecordSurvey } from "@outcrop/csv";
import { BUILT_IN, nameKey } from "@outcrop/geology";
import { RowGroup, Section } from "@outcrop/ui/rows";
import { Segments } from "@outcrop/ui/segments";
import { Select } from "@outcrop/ui/select";
import { Checkbox } from "@outcrop/ui/toggles";
import { Paged } from "../../../components/paged";
import { useAreaData } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { SelectGrid } from "./select-grid";

const DATE_ORDERS = [
  { value: "day-first", label: "Day first" },
  { value: "month-first", label: "Month first" },
] as const;

interface QuestionProps {
  readonly survey: RecordSurvey;
  readonly choices: RecordChoices;
  readonly onChoose: (change: Partial<RecordChoices>) => void;
}

interface Named {
  readonly id: string;
  readonly name: string;
}

const optionOf = ({ id, name }: Named) => ({ value: id, label: name });

/** What the file does not say, and only the user knows. */
export function RecordQuestions({ survey, choices, onChoose }: QuestionProps) {
  const { types } = useRecordTypes();
  if (survey.problem) return null;
  return (
    <>
      {survey.needsRightHandRule && (
        <RowGroup>
          <Checkbox
            label="Right-hand rule"
            detail="Looking along each strike in this file, the plane dips to the right."
            isOn={choices.isRightHandRule === true}
            onChange={(isRightHandRule) => onChoose({ isRightHandRule })}
          />
        </RowGroup>
      )}
      {survey.ambiguousDate !== undefined && (
        <Section title={`Dates such as ${survey.ambiguousDate}`}>
          <Segments
            label="Date order"
            options={DATE_ORDERS}
            value={choices.dateOrder}
            onChange={(dateOrder) => onChoose({ dateOrder })}
          />
        </Section>
      )}
      {choices.columns.type === undefined && (
        <Select
          label="Type of every row"
          options={types.map(optionOf)}
          value={choices.typeIdForAll ?? BUILT_IN.bedding.id}
          onChange={(typeIdForAll) => onChoose({ typeIdForAll })}
        />
      )}
    </>
  );
}

interface MatchesProps {
  readonly title: string;
  readonly words: readonly string[];
  /** What becomes of a word that is matched to nothing. */
  readonly fallback: string;
  readonly candidates: readonly Named[];
  readonly matches: ReadonlyMap<string, string> | undefined;
  readonly onChange: (matches: ReadonlyMap<string, string>) => void;
}

function Matches({ title, words, fallback, candidates, matches, onChange }: MatchesProps) {
  if (words.length === 0) return null;
  const options = [{ value: "", label: fallback }, ...candidates.map(optionOf)];
  return (
    <Section title={title}>
      <Paged items={words} noun="names">
        {(page) => (
          <SelectGrid>
            {page.map((word) => (
              <Select
                key={word}
                label={word}
                options={options}
                value={matches?.get(nameKey(word)) ?? ""}
                onChange={(id) => onChange(new Map(matches).set(nameKey(word), id))}
              />
            ))}
          </SelectGrid>
        )}
      </Paged>
    </Section>
  );
}

/** Lets the user say that a word in the file is a type or formation that they already have. */
export function NameMatching({ survey, choices, onChoose }: QuestionProps) {
  return (
    <>
      <Matches
        title="Types not known here"
        words={survey.unknownTypeWords}
        fallback="Other, with a note"
        candidates={useRecordTypes().types}
        matches={choices.typeIdByWord}
        onChange={(typeIdByWord) => onChoose({ typeIdByWord })}
      />
      <Matches
        title="Formations not in this area"
        words={survey.unknownFormationNames}
        fallback="Add as new"
        candidates={useAreaData("formations")}
        matches={choices.formationIdByName}
        onChange={(formationIdByName) => onChoose({ formationIdByName })}
      />
    </>
  );
}
