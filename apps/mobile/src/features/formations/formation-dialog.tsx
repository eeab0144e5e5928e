import {
  autoColors,
  firstProblem,
  FORMATION_PALETTE,
  typedFormationProblems,
  formationsByName,
  contrastColorOf,
  parseColorHex,
  type Formation,
} from "@outcrop/geology";
import { Radio, RadioGroup } from "@outcrop/ui/radio";
import { Swatch } from "@outcrop/ui/swatch";
import { TextBox } from "@outcrop/ui/text-box";
import { useState } from "react";
import { View } from "react-native";
import { TaskDialog } from "../../components/task-dialog";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { newId } from "../../state/services";

/** A new formation goes to the bottom of the list, in a colour that the area does not have. */
function blankFormation(areaId: string, others: readonly Formation[]): Formation {
  const nextColor = autoColors(others.map(({ colorHex }) => colorHex));
  return {
    id: newId(),
    areaId,
    name: "",
    colorHex: nextColor(),
    sortOrder: (others.at(-1)?.sortOrder ?? -1) + 1,
  };
}

function Palette({
  value,
  onChange,
}: {
  readonly value: string;
  readonly onChange: (hex: string) => void;
}) {
  return (
    <RadioGroup
      label="Palette"
      value={FORMATION_PALETTE.find(({ hex }) => hex === value)?.hex}
      onChange={onChange}
      className="flex-row flex-wrap gap-2"
    >
      {FORMATION_PALETTE.map(({ name, hex }) => (
        <Radio
          key={hex}
          value={hex}
          label={name}
          style={{ backgroundColor: hex }}
          className="items-center justify-center rounded-large"
        >
          {hex === value && (
            <View
              className="size-4 rounded-full"
              style={{ backgroundColor: contrastColorOf(hex) }}
            />
          )}
        </Radio>
      ))}
    </RadioGroup>
  );
}

interface FormationDialogProps {
  /** Absent for a new one. */
  readonly formation?: Formation;
  readonly onSaved?: (formationId: string) => void;
  readonly onClose: () => void;
}

export function FormationDialog({ formation, onSaved, onClose }: FormationDialogProps) {
  const { area, applyChange } = useOpenArea();
  const formations = useAreaData("formations");
  const [typed, setTyped] = useState(() => formation ?? blankFormation(area.id, formations));
  const change = (values: Partial<Formation>) => setTyped({ ...typed, ...values });
  const tidy = {
    ...typed,
    colorHex: parseColorHex(typed.colorHex) ?? "",
    description: typed.description?.trim() || undefined,
  };
  const problems = typedFormationProblems(tidy, formationsByName(formations));

  async function save(): Promise<void> {
    await applyChange({ formations: [tidy] });
    onSaved?.(tidy.id);
  }

  return (
    <TaskDialog
      title={formation ? "Edit formation" : "New formation"}
      actionLabel="Save"
      hasProblems={firstProblem(problems) !== undefined}
      action={save}
      onClose={onClose}
    >
      {({ showsProblems, submit }) => (
        <>
          <TextBox
            label="Formation name"
            autoFocus={!formation}
            autoCapitalize="words"
            value={typed.name}
            error={showsProblems ? problems.name?.message : undefined}
            onChangeText={(name) => change({ name })}
            onSubmitEditing={submit}
          />
          <Palette value={tidy.colorHex} onChange={(colorHex) => change({ colorHex })} />
          <View className="flex-row items-start gap-2">
            <TextBox
              label="Colour"
              className="flex-1"
              autoCapitalize="characters"
              value={typed.colorHex}
              error={showsProblems ? problems.colorHex?.message : undefined}
              onChangeText={(colorHex) => change({ colorHex })}
              onSubmitEditing={submit}
            />
            <Swatch color={tidy.colorHex || "transparent"} className="size-14" />
          </View>
          <TextBox
            label="Description"
            multiline
            className="min-h-24"
            value={typed.description ?? ""}
            onChangeText={(description) => change({ description })}
          />
        </>
      )}
    </TaskDialog>
  );
}
