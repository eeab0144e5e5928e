import type { FieldDef, FieldKind, Problems } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { Segments, type Option } from "@outcrop/ui/segments";
import { TextBox } from "@outcrop/ui/text-box";
import { View } from "react-native";

const KINDS: readonly Option<FieldKind>[] = [
  { value: "text", label: "Text" },
  { value: "number", label: "Number" },
  { value: "choice", label: "Choice" },
];

interface FieldEditorProps {
  readonly field: FieldDef;
  readonly problems: Problems<"label" | "choices">;
  readonly onChange: (field: FieldDef) => void;
  readonly onRemove: () => void;
}

export function FieldEditor({ field, problems, onChange, onRemove }: FieldEditorProps) {
  const name = `Field ${field.slot}`;
  return (
    <View className="gap-2 rounded-panel border border-line p-2">
      <View className="flex-row items-start gap-1">
        <TextBox
          label={`${name} label`}
          className="flex-1"
          value={field.label}
          error={problems.label?.message}
          onChangeText={(label) => onChange({ ...field, label })}
        />
        <IconButton
          label={`Remove ${name.toLowerCase()}`}
          icon="trash-2"
          tone="muted"
          onPress={onRemove}
        />
      </View>
      <Segments
        label={`${name} kind`}
        options={KINDS}
        value={field.kind}
        onChange={(kind) => onChange({ ...field, kind })}
      />
      {field.kind === "choice" && (
        <TextBox
          label={`${name} choices, one to a line`}
          multiline
          className="min-h-32"
          value={field.choices?.join("\n") ?? ""}
          error={problems.choices?.message}
          onChangeText={(text) => onChange({ ...field, choices: text.split("\n") })}
        />
      )}
    </View>
  );
}
