import { countOf, currentDay, isFiltering, NO_FILTER, type RecordFilter } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { SectionTitle } from "@outcrop/ui/rows";
import { Swatch } from "@outcrop/ui/swatch";
import { Checkbox } from "@outcrop/ui/toggles";
import { useState } from "react";
import { SectionList } from "react-native";
import { PanelHeader } from "../../../components/panel-header";
import { TypeSymbol } from "../../../components/type-symbol";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { toggled } from "../../record-list/toggled";
import { filterGroupsOf, type FilterChoice } from "../filter-groups";

function pictureOf(key: keyof RecordFilter, { id, colorHex }: FilterChoice) {
  if (colorHex) return <Swatch color={colorHex} />;
  return key === "typeIds" ? <TypeSymbol typeId={id} /> : undefined;
}

export function FilterChoices({ onDone }: { readonly onDone: () => void }) {
  const { data, setFilter } = useOpenArea();
  const { types } = useRecordTypes();
  const filter = useAreaData("filter");
  // Worked out once, so that a tick moves no row.
  const [groups] = useState(() => filterGroupsOf(data.getState(), types, currentDay()));
  const [unfolded, setUnfolded] = useState(() => groups.filter(({ key }) => filter[key].size > 0));

  const sections = groups.map((group) => {
    const { key, choices, foldedCount = Infinity } = group;
    const isFolded = choices.length > foldedCount + 1 && !unfolded.includes(group);
    return { key, group, isFolded, data: isFolded ? choices.slice(0, foldedCount) : choices };
  });

  return (
    <>
      <PanelHeader title="Filter">
        {isFiltering(filter) && (
          <Button label="Show everything" variant="link" onPress={() => setFilter(NO_FILTER)} />
        )}
        <Button label="Done" variant="tonal" className="mr-2" onPress={onDone} />
      </PanelHeader>
      <SectionList
        sections={sections}
        extraData={filter}
        initialNumToRender={32}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ id }) => `id:${id}`}
        renderSectionHeader={({ section: { group } }) => (
          <SectionTitle className="px-4 pt-3">{`Only these ${group.noun}s`}</SectionTitle>
        )}
        renderItem={({ item, section: { key } }) => (
          <Checkbox
            label={item.name}
            picture={pictureOf(key, item)}
            isOn={filter[key].has(item.id)}
            onChange={() => setFilter({ ...filter, [key]: toggled(filter[key], item.id) })}
          />
        )}
        renderSectionFooter={({ section: { group, isFolded } }) =>
          isFolded ? (
            <Button
              label={`All ${countOf(group.choices.length, group.noun)}`}
              icon="chevron-down"
              variant="link"
              className="ml-2 self-start"
              onPress={() => setUnfolded([...unfolded, group])}
            />
          ) : null
        }
      />
    </>
  );
}
