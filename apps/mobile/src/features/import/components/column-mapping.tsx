import type { ColumnMap, Target } from "@outcrop/csv";
import { Section } from "@outcrop/ui/rows";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { SelectGrid } from "./select-grid";

interface ColumnMappingProps<Key extends string> {
  readonly header: readonly string[];
  readonly targets: Readonly<Record<Key, Target>>;
  readonly columns: ColumnMap<Key>;
  readonly onChange: (columns: ColumnMap<Key>) => void;
}

export function ColumnMapping<Key extends string>({
  header,
  targets,
  columns,
  onChange,
}: ColumnMappingProps<Key>) {
  const inFile = header.map((name, index) => ({
    value: index,
    label: name || `Column ${index + 1}`,
  }));
  const used = new Set(Object.values(columns));
  const leftOut = header.filter((name, index) => name !== "" && !used.has(index));

  /** A column fills one thing, so choosing it here takes it from wherever it was. */
  function assign(key: Key, column: number | undefined): void {
    const others = Object.entries(columns).filter(([, other]) => other !== column);
    onChange({ ...Object.fromEntries(others), [key]: column } as ColumnMap<Key>);
  }

  return (
    <Section title="Columns">
      <SelectGrid>
        {(Object.keys(targets) as Key[]).map((key) => (
          <Select
            key={key}
            label={targets[key].label}
            options={[{ value: undefined, label: "None" }, ...inFile]}
            value={columns[key]}
            onChange={(column) => assign(key, column)}
          />
        ))}
      </SelectGrid>
      {leftOut.length > 0 && (
        <Text variant="small" tone="muted">{`Left out: ${leftOut.join(", ")}`}</Text>
      )}
    </Section>
  );
}
