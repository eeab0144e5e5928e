import { formatCount } from "@outcrop/geology";
import {
  differencesOf,
  type Comparison,
  type RecordPair,
  type Wording,
} from "@outcrop/geology/merge";
import { Text, type TextProps } from "@outcrop/ui/text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSettings } from "../state/settings";
import { Paged } from "./paged";

const LONGEST_SHOWN = 300;
const SHOWN_BEFORE_DIFFERENCE = 40;

/** `3 new, 28 the same, 8 differ`. */
export function mergeCounts({ added, same, differing }: Comparison): string {
  const verb = differing.length === 1 ? "differs" : "differ";
  return `${formatCount(added.length)} new, ${formatCount(same.length)} the same, ${formatCount(differing.length)} ${verb}`;
}

/** Of a long note, the part where it begins to differ from the other. */
function excerptOf(text: string, other: string): string {
  if (text.length <= LONGEST_SHOWN) return text;
  let same = 0;
  while (same < text.length && text[same] === other[same]) same++;
  const start = Math.max(0, same - SHOWN_BEFORE_DIFFERENCE);
  const end = start + LONGEST_SHOWN;
  return `${start > 0 ? "…" : ""}${text.slice(start, end)}${end < text.length ? "…" : ""}`;
}

function Cell(props: TextProps) {
  return <Text variant="small" className="min-w-0 flex-1" {...props} />;
}

function ValueCell({ text, other }: { readonly text: string; readonly other: string }) {
  return text === "" ? <Cell tone="muted">(blank)</Cell> : <Cell>{excerptOf(text, other)}</Cell>;
}

interface MergeDifferencesProps extends Pick<Wording, "types" | "formations"> {
  readonly pairs: readonly RecordPair[];
  /** Heads the column of the incoming values. */
  readonly theirsLabel?: string;
  /** A control under each record's differences. */
  readonly children?: (pair: RecordPair) => ReactNode;
}

/** The values in which records differ, side by side, for a backup and a CSV file alike. */
export function MergeDifferences({
  pairs,
  theirsLabel = "Theirs",
  children,
  ...names
}: MergeDifferencesProps) {
  const wording = { ...names, notation: useSettings().notation };
  return (
    <Paged items={pairs} noun="records">
      {(page) =>
        page.map((pair) => (
          <View
            key={pair.theirs.id}
            role="group"
            aria-label={`Differences in ${pair.mine.name}`}
            className="gap-2 rounded-large border border-line p-3"
          >
            <View className="flex-row items-end gap-3">
              <Cell variant="strong">{pair.mine.name}</Cell>
              <Cell variant="label" tone="muted">
                Mine
              </Cell>
              <Cell variant="label" tone="muted">
                {theirsLabel}
              </Cell>
            </View>
            {differencesOf(pair, wording).map(({ label, mine, theirs }, index) => (
              <View key={index} className="flex-row gap-3 border-t border-line pt-2">
                <Cell tone="muted">{label}</Cell>
                <ValueCell text={mine} other={theirs} />
                <ValueCell text={theirs} other={mine} />
              </View>
            ))}
            {children?.(pair)}
          </View>
        ))
      }
    </Paged>
  );
}
