import { columnName, quoted, READING_ORDERS, type Question, type ReadingOrder } from "@outcrop/csv";
import { Section } from "@outcrop/ui/rows";
import { Segments } from "@outcrop/ui/segments";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { View } from "react-native";
import type { ChoiceControlProps } from "../use-records-controller";
import { Confirmation } from "./confirmation";
import { typeOptions } from "./name-matching";

const DATE_ORDERS = [
  { value: "day-first", label: "Day first" },
  { value: "month-first", label: "Month first" },
] as const;
const DIRECTIONS = [
  { value: "dipDirection", label: "Dip direction" },
  { value: "strike", label: "Strike" },
] as const;
const READINGS = (Object.keys(READING_ORDERS) as ReadingOrder[]).map((value) => ({
  value,
  label: value,
}));

/** The control that answers a question. */
export function RecordQuestion({
  question,
  read,
  choices,
  onChoose,
}: ChoiceControlProps & { readonly question: Question }) {
  const { columns } = choices;
  switch (question.kind) {
    case "columns":
      return null;
    case "zone":
      return (
        <View className="gap-1">
          <TextBox
            label="UTM zone"
            placeholder="36 north"
            autoCapitalize="none"
            value={choices.utmZone ?? ""}
            onChangeText={(utmZone) => onChoose({ utmZone })}
          />
          <Text variant="small" tone="muted" className="px-3">
            {question.where
              ? `The records would be ${question.where}.`
              : "WGS 84, with the word north or south. Convert any other grid in your GIS."}
          </Text>
        </View>
      );
    case "degrees":
      return (
        <Confirmation
          label="The positions are degrees"
          detail={`They would be ${question.where}.`}
          isOn={choices.isInDegrees}
          onChange={(isInDegrees) => onChoose({ isInDegrees })}
        />
      );
    case "type":
      return (
        <Select
          label="Type of every row"
          options={[{ value: undefined, label: "Not chosen" }, ...typeOptions(read.context.types)]}
          value={choices.typeIdForAll}
          onChange={(typeIdForAll) => onChoose({ typeIdForAll })}
        />
      );
    case "azimuth": {
      const title = `What ${quoted(columnName(read.table, question.column))} holds`;
      const cleared = { ...columns, dipDirection: undefined, strike: undefined };
      return (
        <Section title={title}>
          <Segments
            label={title}
            options={DIRECTIONS}
            value={DIRECTIONS.find(({ value }) => columns[value] === question.column)?.value}
            onChange={(target) => onChoose({ columns: { ...cleared, [target]: question.column } })}
          />
        </Section>
      );
    }
    case "angles":
      return (
        <Confirmation
          label="Import without angles"
          detail="No record will have a dip or a plunge."
          isOn={choices.isWithoutAngles}
          onChange={(isWithoutAngles) => onChoose({ isWithoutAngles })}
        />
      );
    case "reading":
      return (
        <Select
          label={`How to read ${question.example}`}
          options={READINGS}
          value={choices.readingOrder ?? question.order}
          onChange={(readingOrder) => onChoose({ readingOrder })}
        />
      );
    case "right-hand":
      return (
        <Confirmation
          label="Right-hand rule"
          detail="Looking along each strike in this file, the plane dips to the right."
          isOn={choices.isRightHandRule}
          onChange={(isRightHandRule) => onChoose({ isRightHandRule })}
        />
      );
    case "rake":
      return (
        <Confirmation
          label="Rake from the strike direction"
          detail="0 to 180, measured downward; not Aki–Richards"
          isOn={choices.isRakeFromStrike}
          onChange={(isRakeFromStrike) => onChoose({ isRakeFromStrike })}
        />
      );
    case "date":
      return (
        <Section title={`Dates such as ${question.example}`}>
          <Segments
            label="Date order"
            options={DATE_ORDERS}
            value={choices.dateOrder}
            onChange={(dateOrder) => onChoose({ dateOrder })}
          />
        </Section>
      );
  }
}
