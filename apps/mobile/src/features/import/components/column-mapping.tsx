import { columnName, withColumn, type ColumnMap, type Table, type Target } from "@outcrop/csv";
import { Button } from "@outcrop/ui/button";
import { Section } from "@outcrop/ui/rows";
import { Select } from "@outcrop/ui/select";
import { useState } from "react";
import { SelectGrid } from "./select-grid";

interface ColumnMappingProps<Key extends string> {
  readonly table: Table;
  readonly targets: Readonly<Record<Key, Target>>;
  /** Shown when the file fills them, or on request. */
  readonly rareTargets: readonly NoInfer<Key>[];
  readonly columns: ColumnMap<NoInfer<Key>>;
  readonly onChange: (columns: ColumnMap<Key>) => void;
}

export function ColumnMapping<Key extends string>({
  table,
  targets,
  rareTargets,
  columns,
  onChange,
}: ColumnMappingProps<Key>) {
  const [hidden, setHidden] = useState(() =>
    rareTargets.filter((key) => columns[key] === undefined),
  );
  const shown = (Object.keys(targets) as Key[]).filter((key) => !hidden.includes(key));
  const options = [
    { value: undefined, label: "None" },
    ...table.header.map((_, column) => ({ value: column, label: columnName(table, column) })),
  ];
  return (
    <Section title="Columns">
      <SelectGrid>
        {shown.map((key) => (
          <Select
            key={key}
            label={targets[key].label}
            options={options}
            value={columns[key]}
            onChange={(column) => onChange(withColumn(columns, key, column))}
          />
        ))}
      </SelectGrid>
      {hidden.length > 0 && (
        <Button
          label="More columns"
          variant="link"
          className="self-start"
          onPress={() => setHidden([])}
        />
      )}
    </Section>
  );
}
