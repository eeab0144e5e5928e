/* Lets the user say what the file's unknown types and formations are. */
import {
  newTypeFor,
  OVERTURNED_BEDDING_ID,
  quoted,
  withTypeForWord,
  type UnknownType,
} from "@outcrop/csv";
import {
  BUILT_IN,
  LIMITS,
  nameKey,
  NO_FORMATION,
  OVERTURNED_BEDDING_NAME,
  TYPE_LIMIT_MESSAGE,
  type RecordType,
} from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Section } from "@outcrop/ui/rows";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { Paged } from "../../../components/paged";
import type { ChoiceControlProps } from "../use-records-controller";
import { SelectGrid } from "./select-grid";

const MAKE_TYPE = "Make this a type";

function optionOf({ id, name }: { readonly id: string; readonly name: string }) {
  return { value: id, label: name };
}

export function typeOptions(types: readonly RecordType[]) {
  const overturned = { id: OVERTURNED_BEDDING_ID, name: OVERTURNED_BEDDING_NAME };
  return types
    .flatMap((type) => (type.id === BUILT_IN.bedding.id ? [type, overturned] : type))
    .map(optionOf);
}

function TypeMatch({
  unknown,
  read,
  choices,
  onChoose,
}: ChoiceControlProps & { readonly unknown: UnknownType }) {
  const { word } = unknown;
  const chosenId = choices.typeIdByWord?.get(nameKey(word));
  const newType = newTypeFor(unknown, choices, read.context);
  const made = (choices.newTypes ?? []).map(({ id, name }) => ({ id, name: `New: ${name}` }));
  const options = [
    { value: undefined, label: "Other, with a note" },
    ...(newType ? [{ value: newType.id, label: MAKE_TYPE }] : []),
    ...made.map(optionOf),
    ...typeOptions(read.context.types.filter(({ id }) => id !== BUILT_IN.other.id)),
  ];
  const choose = (typeId: string | undefined) =>
    onChoose(withTypeForWord(choices, word, typeId, newType));

  return (
    <View role="group" aria-label={quoted(word)} className="gap-1">
      <Select label={quoted(word)} options={options} value={chosenId} onChange={choose} />
      {newType && chosenId === undefined && (
        <Button
          label={MAKE_TYPE}
          variant="tonal"
          className="px-2"
          onPress={() => choose(newType.id)}
        />
      )}
    </View>
  );
}

export function TypeMatching(control: ChoiceControlProps) {
  const { unknownTypes, context } = control.read;
  if (unknownTypes.length === 0) return null;
  const custom = context.types
    .filter(({ builtIn }) => !builtIn)
    .concat(control.choices.newTypes ?? []);
  return (
    <Section title="Types not known here">
      <Paged items={unknownTypes} noun="names">
        {(page) => (
          <SelectGrid>
            {page.map((unknown) => (
              <TypeMatch key={unknown.word} unknown={unknown} {...control} />
            ))}
          </SelectGrid>
        )}
      </Paged>
      {custom.length >= LIMITS.customTypes && (
        <Text variant="small" tone="muted">
          {TYPE_LIMIT_MESSAGE}
        </Text>
      )}
    </Section>
  );
}

export function FormationMatching({ read, choices, onChoose }: ChoiceControlProps) {
  if (read.unknownFormations.length === 0) return null;
  const options = [
    { value: undefined, label: "Add as new" },
    ...[NO_FORMATION, ...read.context.formations].map(optionOf),
  ];
  const choose = (name: string, id: string | undefined) =>
    onChoose({ formationIdByName: new Map(choices.formationIdByName).set(nameKey(name), id) });
  return (
    <Section title="Formations not in this area">
      <Paged items={read.unknownFormations} noun="names">
        {(page) => (
          <SelectGrid>
            {page.map((name) => (
              <Select
                key={name}
                label={quoted(name)}
                options={options}
                value={choices.formationIdByName?.get(nameKey(name))}
                onChange={(id) => choose(name, id)}
              />
            ))}
          </SelectGrid>
        )}
      </Paged>
    </Section>
  );
}
