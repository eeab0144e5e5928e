import { cellAt, cutToFit, HEADER_WITHIN_ROWS, rowText, type Table } from "@outcrop/csv";
import { Section } from "@outcrop/ui/rows";
import { Select } from "@outcrop/ui/select";
import { Text } from "@outcrop/ui/text";
import { FlatList, View } from "react-native";

const PREVIEW_ROWS = 10;
const LONGEST_CELL = 28;
const LONGEST_ROW = 80;

interface PreviewTableProps {
  readonly table: Table;
  readonly onChooseHeader: (index: number) => void;
}

export function PreviewTable({ table, onChooseHeader }: PreviewTableProps) {
  const headerOptions = table.fileRows
    .slice(0, Math.min(HEADER_WITHIN_ROWS, table.fileRows.length - 1))
    .map((row, index) => ({
      value: index,
      label: cutToFit(`Line ${row.line}: ${rowText(row)}`, LONGEST_ROW),
    }));
  const rows = table.rows.slice(0, PREVIEW_ROWS);
  const columns = [
    ["Row", ...rows.map((_, index) => String(index + 1))],
    ...table.header.map((name, column) => [name, ...rows.map((row) => cellAt(row, column))]),
  ];
  return (
    <Section title={rows.length < table.rows.length ? `The first ${PREVIEW_ROWS} rows` : "Preview"}>
      <FlatList
        horizontal
        role="group"
        aria-label="Preview"
        tabIndex={0}
        className="rounded-large border border-line"
        data={columns}
        renderItem={({ item: cells }) => (
          <View>
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant={index === 0 ? "label" : "small"}
                numberOfLines={1}
                className={index === 0 ? "border-b border-line px-3 py-2" : "px-3 py-0.5"}
              >
                {cutToFit(cell, LONGEST_CELL) || "\u00A0"}
              </Text>
            ))}
          </View>
        )}
      />
      <Select
        label="Header row"
        options={headerOptions}
        value={table.headerIndex}
        onChange={onChooseHeader}
      />
    </Section>
  );
}
