import { cellAt, cutToFit, type Sheet } from "@outcrop/csv";
import { Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { FlatList, View } from "react-native";

const PREVIEW_ROWS = 10;
const LONGEST_CELL = 28;

export function PreviewTable({ sheet }: { readonly sheet: Sheet }) {
  const rows = sheet.rows.slice(0, PREVIEW_ROWS);
  const columns = [
    ["Row", ...rows.map((_, index) => String(index + 1))],
    ...sheet.header.map((name, column) => [name, ...rows.map((row) => cellAt(row, column))]),
  ];
  return (
    <Section title={rows.length < sheet.rows.length ? `The first ${PREVIEW_ROWS} rows` : "Preview"}>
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
    </Section>
  );
}
